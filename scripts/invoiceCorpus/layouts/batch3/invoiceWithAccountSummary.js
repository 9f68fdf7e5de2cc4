const {
  formatMoney,
  renderBox,
  renderColumns,
  renderItems,
  renderLines,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Laundry',
  build: (data) => ({
    expected: { invoiceNumber: `L-${data.serial}` },
    pages: [
      [
        renderColumns(
          renderLines(
            '<b>Invoice to</b>',
            data.payer.name,
            data.payer.address,
            `ABN ${data.payer.abn}`,
          ),
          renderLines('<b>Remit to</b>', data.company, data.street, `ABN ${data.abn}`),
          renderRight('<h2>Tax Invoice</h2>', `L-${data.serial}`, data.formatIssued('yyyy-MM-dd')),
        ),
        renderItems(data.items, 'striped'),
        renderTotals({
          'Taxable supplies': data.subtotal,
          'GST-free supplies': 0,
          'GST @ 10%': data.gst,
          'Due for this invoice': data.total,
        }),
        `<p>Pay by: ${data.formatDue('yyyy-MM-dd')}</p><h3>Other open invoices, for your information</h3>`,
        renderTable(
          'figures lined',
          ['Invoice', 'Due date', 'Outstanding'],
          [
            [
              `L-${data.drawDigits(5)}`,
              data.formatOffset(-9, 'yyyy-MM-dd'),
              formatMoney(data.previous),
            ],
            [
              `L-${data.drawDigits(5)}`,
              data.formatOffset(-2, 'yyyy-MM-dd'),
              formatMoney(data.deposit),
            ],
          ],
        ),
        renderBox(`Branch number: ${data.bsb}`, `Account number: ${data.account}`),
      ],
    ],
  }),
};
