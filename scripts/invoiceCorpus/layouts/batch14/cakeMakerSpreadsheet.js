const { formatNumber, renderCentred, renderFooter, renderTable } = require('../../markup');

module.exports = {
  trade: 'Cakes',
  build: (data) => {
    const invoiceNumber = `HLC${data.formatIssued('yyMM')}-${data.drawInteger(1, 4)}`;
    const items = [
      ['Carrot cake 10"', 5500],
      ['Brownie tray (GF)', 4400],
      ['Lemon tarts x 12', 3850],
      ['Friands x 12', 3300],
      ['Vegan banana loaf', 2750],
    ].map(([name, price]) => ({ name, price, quantity: data.drawInteger(1, 5) }));
    const total = items.reduce((sum, item) => sum + item.price * item.quantity, 0) - 3850;
    const formatCell = (cents) => `$<span style="float:right">${formatNumber(cents)}</span>`;
    const rows = [
      [`<h2>${data.name}</h2>`, '', '', '', '<b>TAX INVOICE</b>'],
      [`ABN # ${data.abn}`, '', '', 'Inv #', invoiceNumber],
      [`${data.person} ${data.mobile}`, '', '', 'Date', data.formatIssued('d-MMM-yy')],
      ['', '', '', 'Pay by', data.formatDue('d-MMM-yy')],
      ['Customer: Harbour Lane Cafe', '', '', '', ''],
      ['&nbsp;', '', '', '', ''],
      ['Item', 'Delivered', 'Qty', 'Price inc GST', 'Total'].map((label) => `<b>${label}</b>`),
      ...items.map(({ name, quantity, price }, index) => [
        name,
        data.formatOffset(index * 2 - 10, 'd-MMM'),
        quantity,
        formatCell(price),
        formatCell(price * quantity),
      ]),
      [
        'Credit - tarts damaged last wk',
        '',
        -1,
        formatCell(3850),
        '$<span style="float:right">(38.50)</span>',
      ],
      ...Array.from({ length: 4 }, () => ['', '', '', '', '$<span style="float:right">-</span>']),
      [
        '',
        '',
        '',
        '<b>TO PAY</b>',
        `<div style="background:#ff0"><b>${formatCell(total)}</b></div>`,
      ],
      ['', '', '', 'GST included', formatCell(total / 11)],
      ['<b>Bank details</b>', '', '', '', ''],
      ['Name', data.person, '', '', ''],
      ['BSB', data.bsb, '', '', ''],
      ['Account', data.account, '', '', ''],
    ];
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents: total,
        gstCents: total / 11,
      },
      pages: [
        [
          '<style>td { border:1px solid #ccc; padding:1px 4px; }</style>',
          renderCentred('Sheet1'),
          renderTable('', [], rows),
          renderFooter(renderCentred('Page 1')),
        ],
      ],
    };
  },
};
