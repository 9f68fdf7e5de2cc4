const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Workspaces',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: `${data.serial}-2210`,
      amountCents: data.total - 5000,
    },
    pages: [
      [
        renderColumns(
          renderLines(data.payer.name, 'Attention: Accounts Payable', data.payer.address),
          renderLines(`<h1>${data.name}</h1>`, 'Level 4', data.street),
        ),
        renderPairs({
          'Account number:': data.customerNumber,
          'Invoice number:': `${data.serial}-2210`,
          'Invoice date:': data.formatIssued('d-MMM-yyyy'),
          'Payment is expected by:': data.formatDue('d-MMM-yyyy'),
        }),
        renderTable(
          'figures lined',
          ['Description of charges', 'Price', 'GST', 'Total'],
          [
            ...data.items.map((item) => [
              item.name,
              `$ ${formatNumber(item.amount)}`,
              `$ ${formatNumber(item.gst)}`,
              `$ ${formatNumber(item.amount + item.gst)}`,
            ]),
            [
              '<b>Total charges</b>',
              `$ ${formatNumber(data.subtotal)}`,
              `$ ${formatNumber(data.gst)}`,
              `$ ${formatNumber(data.total)}`,
            ],
          ],
        ),
        renderTotals({
          'Unallocated credit': '$ 50.00 CR',
          'Total payment due': `$ ${formatNumber(data.total - 5000)}`,
          'Security bond held': '$ 1,500.00',
        }),
        '<p>See the next page for ways to pay.</p>',
      ],
      [
        '<h2>Ways to pay</h2>',
        renderColumns(
          renderLines('<b>Direct debit</b>', 'Your nominated account: none'),
          renderPairs({
            'Account holder': data.holdingCompany,
            Bank: data.bank,
            'BSB &amp; account no.': `${data.bsb} ${data.account}`,
          }),
        ),
        renderFooter(`${data.holdingCompany} trading as ${data.name}. ABN ${data.abn}`),
      ],
    ],
  }),
};
