const {
  formatMoney,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Signs',
  build: (data) => {
    const invoiceNumber = `${data.serial.slice(0, 4)}A`;
    const jobs = [
      'Hand painted fascia, 5.2m x 0.6m, enamel',
      '23ct gold leaf lettering to front window',
      'Double sided timber A-frame',
    ].map((name) => ({ name, amount: data.drawInteger(20, 95) * 2000 }));
    const subtotal = jobs.reduce((sum, job) => sum + job.amount, 0);
    const total = subtotal + subtotal / 10;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents: total / 2,
        gstCents: subtotal / 20,
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      style: 'font:10.5pt URW Bookman;--accent:#8c1c13',
      pages: [
        [
          renderBlock(
            'border:6px double #8c1c13;padding:14px;text-align:center;color:#8c1c13',
            '★ EST. 1998 ★',
            `<h1>${data.name.toUpperCase()}</h1>`,
            '<i>Traditional Signwriting · Gilding · Murals</i>',
          ),
          renderColumns(
            renderLines('<u>Customer</u>', data.payer.name, data.payer.address),
            renderRight(
              '<h3>Deposit Tax Invoice</h3>',
              `Nº ${invoiceNumber}`,
              data.formatIssued('do MMM yyyy'),
              `Our quote ${data.drawInteger(300, 900)} accepted ${data.formatOffset(-2, 'd/M/yy')}`,
            ),
          ),
          renderItems(jobs, 'banded lined', ['The job', 'Price inc. materials']),
          renderTotals({ 'Job price before GST': subtotal, 'Total job price with GST': total }),
          renderBlock(
            'margin:22px 0;padding:12px;background:#f6e9d7;text-align:center',
            `<h2>50% deposit payable now: ${formatMoney(total / 2)}</h2>`,
            `(includes ${formatMoney(subtotal / 20)} GST)`,
          ),
          `<p>Deposit is due on receipt and holds your start date of ${data.formatOffset(18, 'do MMMM')}. The remaining ${formatMoney(total / 2)} will be invoiced on completion. Council approvals are the customer’s responsibility. Please check all spelling on the proof.</p>`,
          renderFooter(
            '<hr>',
            renderCentred(
              `Banking: ${data.bank} ★ BSB ${data.bsb} ★ No. ${data.account}`,
              `<small>${data.person} trading as ${data.name} ★ A.B.N. ${data.abn.replace(/ /g, '-')}</small>`,
              `<small>Rear ${data.street}, ${data.suburb} ★ ${data.mobile}</small>`,
            ),
          ),
        ],
      ],
    };
  },
};
