const {
  formatMoney,
  renderCentred,
  renderColumns,
  renderFooter,
  renderItems,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Catering',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: `EV-${data.serial}`,
      amountCents: data.total - data.deposit,
    },
    pages: [
      [
        renderCentred(`<h1>${data.name}</h1>`, 'Final tax invoice'),
        renderColumns(
          renderStacked('Prepared for', data.payer.name),
          renderStacked('Event date', data.formatOffset(40)),
          renderStacked('Invoice ID', `EV-${data.serial}`),
          renderStacked('Issued on', data.formatIssued()),
        ),
        renderItems(data.items, 'lined'),
        renderTotals({ 'Event total': data.total, 'Includes GST of': data.gst }),
        '<h3>Payment schedule</h3>',
        renderTable(
          'lined',
          ['Payment', 'Due', 'Status', 'Amount'],
          [
            ['Booking fee', data.formatOffset(-20), 'Paid', formatMoney(data.deposit)],
            ['Final payment', data.formatDue(), 'Unpaid', formatMoney(data.total - data.deposit)],
          ],
        ),
        renderFooter(
          `BSB: ${data.bsb} | Account: ${data.account}`,
          `${data.holdingCompany} t/as ${data.name} | ABN ${data.abn}`,
        ),
      ],
    ],
  }),
};
