const {
  formatMoney,
  renderBox,
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Electrical',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.person],
      invoiceNumber: `${data.serial}`,
      amountCents: data.total - data.deposit,
    },
    pages: [
      [
        renderColumns(
          renderLines(
            `<h1>${data.name.toUpperCase()}</h1>`,
            `${data.person}, REC ${data.drawDigits(5)}`,
            `ABN ${data.abn}`,
          ),
          renderPairs({
            'Tax Invoice N°': data.serial,
            Dated: data.formatIssued('d MMM yyyy'),
            'Quote N°': data.drawDigits(4),
          }),
        ),
        renderLines('<b>Client</b>', data.payer.name),
        renderItems(data.items, 'lined'),
        renderTotals({ Subtotal: data.subtotal, GST: data.gst, 'Job total': data.total }),
        '<h3>Payment schedule</h3>',
        renderTable(
          'lined',
          ['Stage', 'Due', 'Status', 'Amount'],
          [
            ['Deposit', data.formatOffset(-20), 'Paid', formatMoney(data.deposit)],
            ['Final payment', data.formatDue(), 'Unpaid', formatMoney(data.total - data.deposit)],
          ],
        ),
        renderBox(
          `Bank: ${data.bank} | BSB: ${data.bsb} | ACC: ${data.account} | REF: ${data.serial}`,
        ),
      ],
    ],
  }),
};
