const { formatNumber, renderFooter, renderTable } = require('../../markup');

module.exports = {
  trade: 'Cleaning',
  build: (data) => {
    const invoiceNumber = `HL${data.formatIssued('ddMMyy')}`;
    const hourCounts = Array.from({ length: 7 }, () => data.drawInteger(6, 11) / 2);
    const totalHours = hourCounts.reduce((sum, hourCount) => sum + hourCount, 0);
    const gstCents = totalHours * 420;
    const amountCents = gstCents * 11 + 3850;
    const emptyRow = ['&nbsp;', '', '', '', ''];
    const rows = [
      [`<b>${data.name.toUpperCase()}</b>`, '', '', '<b>TAX INVOICE</b>', ''],
      [data.street, '', '', 'Inv #', invoiceNumber],
      [data.suburb, '', '', 'Date', data.formatIssued('d/M/yyyy')],
      [`ABN ${data.abn}`, '', '', 'Week ending', data.formatOffset(-1, 'd/M/yyyy')],
      emptyRow,
      ['Client', data.payer.name, '', '', ''],
      ['Client ABN', data.payer.abn, '', '', ''],
      emptyRow,
      ['<b>Day</b>', '<b>Area</b>', '<b>Hrs</b>', '<b>Rate</b>', '<b>Total</b>'],
      ...hourCounts.map((hourCount, index) => [
        data.formatOffset(index - 7, 'EEE d-MMM'),
        hourCount > 4 ? 'Bars, toilets, kitchen' : 'Bars, toilets',
        hourCount,
        '$ 42.00',
        `$ ${formatNumber(hourCount * 4200)}`,
      ]),
      ['', 'Mop heads and bin liners', '', '', '$ 35.00'],
      ['', '', '', '', '$ -'],
      ['', 'Total hours', totalHours, 'Sub total', `$ ${formatNumber(totalHours * 4200 + 3500)}`],
      ['', '', '', 'Plus 10% gst', `$ ${formatNumber(gstCents + 350)}`],
      [
        '',
        '',
        '',
        '<b>TO PAY</b>',
        `<b style="background:#ff0">$ ${formatNumber(amountCents)}</b>`,
      ],
      emptyRow,
      ['Bank', data.bank, '', '', ''],
      ['BSB', data.bsb, '', '', ''],
      ['Acount number', data.account, '', '', ''],
      ['Any problem call', data.mobile, '', '', ''],
    ];
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents: gstCents + 350,
        supplierName: [data.name],
        dueDate: null,
      },
      style: 'font:10pt Liberation Sans',
      pages: [
        [
          '<style>td{border:1px solid #ccc;padding:1px 4px}td:nth-child(n+3){text-align:right}</style><center>Sheet1</center>',
          renderTable('', [], rows),
          renderFooter('<center>Page 1</center>'),
        ],
      ],
    };
  },
};
