const {
  renderBox,
  renderColumns,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Meats',
  build: (data) => ({
    expected: { invoiceNumber: `${data.serial}8`, amountCents: data.subtotal + 550, gstCents: 50 },
    pages: [
      [
        renderColumns(
          renderLines(
            '<h1>Tax Invoice</h1>',
            `No: ${data.serial}8`,
            `Date: ${data.formatIssued()}`,
            `Payment terms: ${data.termDays} days from invoice date`,
          ),
          renderRight(
            `<h2>${data.company}</h2>`,
            `ABN ${data.abn}`,
            `Est. No. ${data.drawDigits(4)}`,
          ),
        ),
        renderLines('Sold to', data.payer.name),
        renderItems(data.items, 'lined', ['Cut', 'Kg', '$/kg', 'Value']),
        renderTotals({
          'Total kg': '42.65',
          'Total goods': data.subtotal,
          'Fuel levy*': 500,
          'GST on * items': 50,
          'Total value': data.subtotal + 550,
        }),
        renderBox(
          `This debt has been assigned to Keystone Debtor Finance Pty Ltd (ABN ${data.drawAbn()}), and only payment to it will discharge the debt.`,
          `Account name: Keystone Debtor Finance Pty Ltd`,
          `BSB: ${data.bsb}`,
          `Account: ${data.account}`,
        ),
      ],
    ],
  }),
};
