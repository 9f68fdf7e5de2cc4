const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFilled,
  renderItems,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Training Institute',
  build: (data) => ({
    expected: { invoiceNumber: `AR-${data.serial}`, amountCents: data.total - data.deposit },
    style: '--accent:#1d3f8f;font-family:DejaVu Sans Condensed',
    pages: [
      [
        renderColumns(
          `<h2>${data.company}</h2>RTO ${data.drawDigits(5)} | CRICOS ${data.drawDigits(5)}K | ABN ${data.abn}`,
          renderFilled(
            'Balance to pay',
            `<h1>${formatMoney(data.total - data.deposit)}</h1>`,
            `on or before ${data.formatDue('d MMM yyyy')}`,
          ),
        ),
        renderStrip(
          {
            'Transaction No.': `AR-${data.serial}`,
            'Transaction Date': data.formatIssued('dd-MMM-yyyy'),
            'Employer ID': data.customerNumber,
            Employer: data.payer.name,
          },
          'shaded',
        ),
        '<h3>Tax Invoice</h3>',
        renderItems(data.items, 'lined', ['Course', 'Fee']),
        renderTotals(
          {
            'Course fees': data.subtotal,
            'GST applicable': data.gst,
            'Total fees': data.total,
            'Government subsidy': `(${formatNumber(data.deposit)})`,
            'Employer contribution': data.total - data.deposit,
          },
          formatNumber,
        ),
        renderTable(
          'grid',
          ['Within Australia', 'From overseas'],
          [
            [
              `BSB: ${data.bsb}<br>Account: ${data.account}`,
              `SWIFT: EXAMAU2S<br>Account: ${data.bsb.replace('-', '')}${data.account}`,
            ],
          ],
        ),
      ],
    ],
  }),
};
