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
    const write = (text) => `<span style="font:17pt Z003;color:#23368c">${text}</span>`;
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
              Date: write(data.formatIssued('d/M/yy')),
              To: write('Harbour Lane Cafe'),
              From: write(data.name),
              ABN: write(data.abn),
              'Order No.': '',
            },
            'lined',
          ),
          renderTable(
            'grid figures',
            ['Description', 'Price'],
            data.items.map((item) => [
              write(item.name),
              write(formatNumber(item.amount + item.gst)),
            ]),
          ),
          renderTotals({
            'TOTAL INCLUSIVE OF G.S.T.': write(formatMoney(data.total)),
            'Total includes G.S.T. of': write(formatMoney(data.gst)),
          }),
          `<p>${write(`BSB ${data.bsb} &nbsp; Acc ${data.account}`)}</p>`,
        ],
      ],
    };
  },
};
