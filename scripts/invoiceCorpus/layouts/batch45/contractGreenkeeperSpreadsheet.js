const { formatNumber, renderFooter, renderTable } = require('../../markup');

const TASKS = [
  'Mow and roll both greens',
  'Scarify No. 2 green',
  'Spray for dollar spot',
  'Top dress and level',
  'Clean ditches, mark rinks',
];

module.exports = {
  trade: 'Greenkeeping',
  build: (data) => {
    const hours = TASKS.map(() => data.drawInteger(3, 14));
    const subtotal = hours.reduce((sum, hourCount) => sum + hourCount * 5800, 0);
    const amountCents = subtotal + subtotal / 10 + data.previous;
    const invoiceNumber = `GK${data.serial.slice(0, 3)}`;
    const formatCell = (cents) =>
      `<span style="float:left">$</span><span style="float:right">${formatNumber(cents)}</span>`;
    const rows = [
      ['Contractor', `<b>${data.person} T/A ${data.name}</b>`, '', 'Inv.', invoiceNumber],
      ['Aust. Bus. No', data.abn.replace(/ /g, ''), '', 'Dated', data.formatIssued('d-MMM-yy')],
      ['Mob', data.mobile, '', 'Pay before', data.formatDue('d-MMM-yy')],
      ['Client', data.payer.name, '', '', ''],
      ['', data.payer.address.replace('<br>', ', '), '', '', ''],
      ['&nbsp;', '', '', '', ''],
      ['W/E', 'Work done', 'Hrs', 'Rate', 'Cost'].map((heading) => `<b>${heading}</b>`),
      ...TASKS.map((task, index) => [
        data.formatOffset(index * 7 - 29, 'd-MMM'),
        task,
        hours[index],
        formatCell(5800),
        formatCell(hours[index] * 5800),
      ]),
      ...Object.entries({
        Labour: subtotal,
        'Add 10% G.S.T': subtotal / 10,
        'This month': subtotal + subtotal / 10,
        'Unpaid last month': data.previous,
        '<b style="background:#ff0">ALL UP TO PAY</b>': amountCents,
      }).map(([label, cents]) => ['', '', '', label, formatCell(cents)]),
      ['Banking', data.bank, '', '', ''],
      ['Bsb', data.bsb, '', '', ''],
      ['Number', data.account, '', '', ''],
    ];
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents,
        gstCents: subtotal / 10,
      },
      size: [297, 210],
      style: 'font:10pt Liberation Sans',
      pages: [
        [
          '<style>td,th{border:1px solid #ccc}</style>',
          renderTable('', ['', 'TAX INVOICE', '', '', ''], rows),
          renderFooter('<center>Greens invoices.xlsx &emsp; Sheet1</center>'),
        ],
      ],
    };
  },
};
