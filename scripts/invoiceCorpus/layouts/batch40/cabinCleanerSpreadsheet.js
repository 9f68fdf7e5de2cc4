const { formatMoney, renderCentred, renderFooter, renderTable } = require('../../markup');

module.exports = {
  trade: 'Housekeeping',
  build: (data) => {
    const invoiceNumber = `HL${data.drawInteger(101, 199)}`;
    const cleanCounts = Array.from({ length: 7 }, () => [
      data.drawInteger(1, 6),
      data.drawInteger(0, 3),
    ]);
    const calculateFee = ([cabinCount, villaCount]) => cabinCount * 3850 + villaCount * 5500;
    const feeCents = cleanCounts.reduce((sum, counts) => sum + calculateFee(counts), 0);
    const gstCents = feeCents / 10;
    const amountCents = feeCents + gstCents - 4235;
    const rows = [
      [
        '<b>Contractor</b>',
        `${data.person} t/a ${data.name}`,
        '',
        '<b>Inv. ref</b>',
        invoiceNumber,
      ],
      [
        '<b>My ABN</b>',
        data.abn.replace(/ /g, ''),
        '',
        '<b>Sent</b>',
        data.formatIssued('d-MMM-yy'),
      ],
      ['<b>Work for</b>', data.payer.name, '', '<b>W/E</b>', data.formatOffset(-1, 'd-MMM-yy')],
      [
        '<b>Your ABN</b>',
        data.payer.abn.replace(/ /g, ''),
        '',
        '<b>Pls pay by</b>',
        data.formatDue('d-MMM-yy'),
      ],
      ['&nbsp;', '', '', '', ''],
      ['Day', 'Cabins @ $38.50', 'Villas @ $55', 'Notes', 'Day total'].map(
        (heading) => `<b>${heading}</b>`,
      ),
      ...cleanCounts.map((counts, index) => [
        data.formatOffset(index - 7, 'EEE d/M'),
        ...counts,
        index === 3 ? 'dog hair no. 6' : '',
        formatMoney(calculateFee(counts)),
      ]),
      ['', '', '', 'Week total', formatMoney(feeCents)],
      ['', '', '', 'add 10% gst', formatMoney(gstCents)],
      ['', '', '', 'less overpaid last wk', '-$42.35'],
      [
        '<b>Bank</b>',
        data.bank,
        '',
        '<b>Owed to me</b>',
        `<b style="background:#ff0">${formatMoney(amountCents)}</b>`,
      ],
      ['<b>BSB no</b>', data.bsb, '', '', ''],
      ['<b>Acc. no</b>', data.account, '', '', ''],
      ['<b>Mob</b>', data.mobile, '', '', ''],
    ];
    return {
      expected: { invoiceNumber, amountCents, gstCents, supplierName: [data.name, data.person] },
      size: [297, 210],
      style: 'font:10pt/1.2 Liberation Sans',
      pages: [
        [
          renderTable('grid', ['TAX INVOICE', '', '', '', ''], rows),
          renderFooter(renderCentred('Sheet1')),
        ],
      ],
    };
  },
};
