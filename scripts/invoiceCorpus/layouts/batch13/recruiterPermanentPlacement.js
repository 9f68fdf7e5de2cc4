const {
  formatMoney,
  groupDigits,
  renderBlock,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Talent',
  build: (data) => {
    const salary = data.drawInteger(76, 110) * 100000;
    const superannuation = (salary * 12) / 100;
    const fee = ((salary + superannuation) * 15) / 100;
    const subtotal = fee - 250000;
    const gst = subtotal / 10;
    const invoiceNumber = String(data.drawInteger(112, 980)).padStart(4, '0');
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents: subtotal + gst,
        gstCents: gst,
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      style: 'font:11.5pt/1.45 Liberation Serif',
      pages: [
        [
          '<h1 style="font:30pt URW Gothic;letter-spacing:8px;color:#8a6f5c">TAX INVOICE</h1>',
          `<p>No. ${invoiceNumber}<br>${data.formatIssued('do MMMM, yyyy')}</p>`,
          `<p>To: ${data.payer.name} (ABN ${data.payer.abn})<br>For: Permanent placement of Elena Vasquez, Venue Manager<br>Commencement date: ${data.formatOffset(10, 'do MMMM, yyyy')}</p>`,
          renderBlock(
            'background:#f4eee9;padding:14px 20px',
            renderPairs(
              {
                'Base salary': formatMoney(salary),
                'Superannuation at 12%': formatMoney(superannuation),
                'Total remuneration package': formatMoney(salary + superannuation),
              },
              'figures',
            ),
          ),
          '<br>',
          renderTotals(
            {
              'Placement fee, 15% of package': fee,
              [`Less retainer paid ${data.formatOffset(-38, 'd/M/yy')}`]: '($2,500.00)',
              'Balance of fee': subtotal,
              '+ GST': gst,
              'To pay': subtotal + gst,
            },
            formatMoney,
            'lined',
          ),
          '<p>Payment is due on receipt. The 12 week replacement guarantee applies only where the fee is paid before the candidate commences.</p>',
          renderFooter(
            renderColumns(
              renderLines(
                '<b>Payable to</b>',
                `${data.person} T/A ${data.name}`,
                `ABN ${data.abn}`,
                `${data.mobile} / ${data.email}`,
              ),
              renderLines(
                `<b>${data.bank}</b>`,
                `BSB ${data.bsb.replace('-', '')}`,
                `ACC ${groupDigits(data.account, 4)}`,
              ),
            ),
          ),
        ],
      ],
    };
  },
};
