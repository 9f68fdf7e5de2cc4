const { addMonths, endOfMonth, format, setDate } = require('date-fns');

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
  trade: 'Refrigeration',
  build: (data) => ({
    expected: {
      invoiceNumber: `000${data.serial}`,
      dueDate: format(setDate(addMonths(endOfMonth(data.issueDate), 1), 20), 'yyyy-MM-dd'),
    },
    pages: [
      [
        renderColumns(
          renderLines(
            `<h2>${data.company}</h2>`,
            `ARC AU${data.drawDigits(5)}`,
            `A.B.N. ${data.abn}`,
          ),
          renderLines(
            '<h2>Tax Invoice</h2>',
            renderPairs({
              'Invoice #:': `000${data.serial}`,
              'Date:': data.formatIssued('d/MM/yyyy'),
              'Ship Via:': 'Van 2',
            }),
          ),
        ),
        renderBox('Bill To:', data.payer.name, data.payer.address),
        renderItems(data.items, 'grid'),
        renderColumns(
          renderLines(
            'Terms: Net 20th after EOM',
            renderTable(
              'grid figures',
              ['CODE', 'RATE', 'GST', 'SALE AMOUNT'],
              [['GST', '10%', formatMoney(data.gst), formatMoney(data.subtotal)]],
            ),
          ),
          renderTotals({
            'Sale Amt.:': data.subtotal,
            'Freight:': 0,
            'GST:': data.gst,
            'Total Amt.:': data.total,
            'Paid Today:': 0,
            'Balance Due:': data.total,
          }),
        ),
        `<p>Our previous account (BSB 062-118, account 10442871) is closed. Please pay to BSB ${data.bsb}, account ${data.account}.</p>`,
      ],
    ],
  }),
};
