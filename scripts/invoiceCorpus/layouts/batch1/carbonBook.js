const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Handyman',
  build: (data) => {
    const renderHandwriting = (text) => `<span style="font:17pt Z003;color:#23368c">${text}</span>`;
    return {
      expected: { supplierName: [data.name], invoiceNumber: data.serial.slice(3), dueDate: null },
      size: [148, 210],
      pages: [
        [
          renderColumns(
            '<h2>TAX INVOICE / STATEMENT</h2>',
            `<h2 style="color:#c22">No. ${data.serial.slice(3)}</h2>`,
          ),
          renderPairs(
            {
              Date: renderHandwriting(data.formatIssued('d/M/yy')),
              To: renderHandwriting('Harbour Lane Cafe'),
              From: renderHandwriting(data.name),
              ABN: renderHandwriting(data.abn),
              'Order No.': '',
            },
            'lined',
          ),
          renderTable(
            'grid figures',
            ['Description', 'Price'],
            data.items.map((item) => [
              renderHandwriting(item.name),
              renderHandwriting(formatNumber(item.amount + item.gst)),
            ]),
          ),
          renderTotals({
            'TOTAL INCLUSIVE OF G.S.T.': renderHandwriting(formatMoney(data.total)),
            'Total includes G.S.T. of': renderHandwriting(formatMoney(data.gst)),
          }),
          `<p>${renderHandwriting(`BSB ${data.bsb} &nbsp; Acc ${data.account}`)}</p>`,
        ],
      ],
    };
  },
};
