const { addDays, addMonths, endOfMonth, format } = require('date-fns');

const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Linen',
  build: (data) => ({
    expected: {
      invoiceNumber: `70${data.serial}`,
      dueDate: [
        addDays(endOfMonth(data.issueDate), 30),
        endOfMonth(addMonths(data.issueDate, 1)),
      ].map((date) => format(date, 'yyyy-MM-dd')),
    },
    pages: [
      [
        renderColumns(
          renderLines('<h2>Tax Invoice / Adjustment Note</h2>', 'Original'),
          renderRight(`<b>${data.company}</b>`, `ACN ${data.abn.slice(3)}`, `ABN ${data.abn}`),
        ),
        renderColumns(
          renderPairs({
            'Sold-to party': data.customerNumber,
            Name: data.payer.name,
            'Customer ABN': data.payer.abn,
          }),
          renderPairs({
            'Document No.': `70${data.serial}`,
            'Document Date': data.formatIssued('dd.MM.yyyy'),
            'Delivery No.': data.drawDigits(8),
            'Payment terms': '30 days from end of month',
          }),
        ),
        renderItems(data.items, 'shaded'),
        renderTotals(
          {
            'Items total': data.subtotal,
            'Output Tax 10.00 %': data.gst,
            'Final amount AUD': data.total,
          },
          formatNumber,
        ),
        renderFooter(
          renderTable(
            'lined',
            ['Bank', 'Branch No.', 'Bank Account', 'SWIFT'],
            [[data.bank, data.bsb, data.account, 'WPACAU2S']],
          ),
          'Page 1 of 1',
        ),
      ],
    ],
  }),
};
