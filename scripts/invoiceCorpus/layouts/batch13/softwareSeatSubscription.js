const {
  formatMoney,
  renderBlock,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Software',
  build: (data) => {
    const seatCount = data.drawInteger(9, 38);
    const subtotal = seatCount * 900 + 4900;
    const discount = subtotal / 10;
    const gst = Math.round((subtotal - discount) / 10);
    const total = subtotal - discount + gst;
    const invoiceNumber = `${data.drawDigits(1)}F${data.drawDigits(2)}C${data.drawDigits(2)}A-00${data.drawInteger(10, 48)}`;
    const period = `<br><span class="muted">${data.formatIssued('MMM d')} – ${data.formatOffset(30, 'MMM d, yyyy')}</span>`;
    return {
      expected: { invoiceNumber, amountCents: total - 1260, gstCents: gst },
      size: [216, 279],
      style: 'font:9pt/1.5 Liberation Sans',
      pages: [
        [
          '<h1>Invoice</h1>',
          renderPairs({
            '<b>Invoice number</b>': `<b>${invoiceNumber}</b>`,
            'Date of issue': data.formatIssued('MMMM d, yyyy'),
            'Date due': data.formatDue('MMMM d, yyyy'),
          }),
          renderBlock(
            'display:grid;grid-template-columns:1fr 1fr;margin:20px 8px',
            renderLines(
              `<b>${data.company}</b>`,
              data.street,
              data.suburb,
              'Australia',
              `+61 2 5550 ${data.drawDigits(4)}`,
              `AU ABN ${data.abn.replace(/ /g, '')}`,
            ),
            renderLines(
              '<b>Bill to</b>',
              data.payer.name,
              data.payer.address,
              'Australia',
              `AU ABN ${data.payer.abn.replace(/ /g, '')}`,
            ),
          ),
          `<h2>A${formatMoney(total - 1260)} due ${data.formatDue('MMMM d, yyyy')}</h2><u style="color:#635bff">Pay online</u>`,
          renderTable(
            'figures lined',
            ['Description', 'Qty', 'Unit price', 'Tax', 'Amount'],
            [
              [
                `Rostering Pro (per active user)${period}`,
                seatCount,
                'A$9.00',
                '10%',
                `A${formatMoney(seatCount * 900)}`,
              ],
              [`Payroll export add-on${period}`, 1, 'A$49.00', '10%', 'A$49.00'],
            ],
          ),
          renderTotals(
            {
              Subtotal: subtotal,
              'HOSPO10 (10% off)': `-A${formatMoney(discount)}`,
              'Total excluding tax': subtotal - discount,
              [`GST - Australia (10% on A${formatMoney(subtotal - discount)})`]: gst,
              Total: total,
              'Applied balance': '-A$12.60',
              'Amount due': total - 1260,
            },
            (amount) => `A${formatMoney(amount)}`,
          ),
          '<b>Pay with a bank transfer</b><br>Bank transfers can take up to two business days.',
          renderPairs({
            'Bank name': data.bank,
            BSB: data.bsb.replace('-', ''),
            'Account number': data.account,
            Reference: invoiceNumber,
          }),
          renderFooter('<hr>', renderRight('<small>Page 1 of 1</small>')),
        ],
      ],
    };
  },
};
