const { formatNumber, renderFooter } = require('../../markup');

module.exports = {
  trade: 'Cleaning',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 3);
    const hours = [0, 1, 2, 3].map(() => data.drawInteger(4, 8) / 2);
    const subtotal = hours.reduce((sum, hourCount) => sum + hourCount * 4500, 6000);
    const gstCents = subtotal / 10;
    const amountCents = subtotal + gstCents + 14850;
    const formatCell = (cents) => `$<span style="float:right">${formatNumber(cents)}</span>`;
    const rows = [
      [`<b>${data.name.toUpperCase()}</b>`, '', '', '<b>TAX INVOICE</b>'],
      [`ABN# ${data.abn.replace(/ /g, '-')}`, '', 'Inv #', invoiceNumber],
      [`Mob ${data.mobile}`, '', 'Date', data.formatIssued('d-MMM-yy')],
      [],
      [`To: ${data.payer.name}`],
      [data.payer.address],
      [],
      ['<b>Job</b>', '<b>Hrs</b>', '<b>Rate</b>', '<b>Total</b>'],
      ...hours.map((hourCount, index) => [
        `${data.formatOffset(index * 7 - 22, 'd-MMM')} floors, basins, mirrors`,
        hourCount,
        45,
        formatCell(hourCount * 4500),
      ]),
      ['Shop front windows in/out', '', '', formatCell(6000)],
      [],
      ['', '', 'Sub total', formatCell(subtotal)],
      ['', '', 'gst', formatCell(gstCents)],
      ['', '', 'This month', formatCell(subtotal + gstCents)],
      [`Still owing from inv ${invoiceNumber - 9}`, '', '', formatCell(14850)],
      [
        '',
        '',
        '<b>TO PAY</b>',
        `<div style="background:#ff0"><b>${formatCell(amountCents)}</b></div>`,
      ],
      [],
      ['<b style="color:red">PLS NOTE NEW BANK DETAILS</b>'],
      [data.bank, 'BSB', data.bsb.replace('-', '')],
      ['', 'ACC', data.account],
    ];
    const markup = rows.map(
      (cells) =>
        `<tr>${[0, 1, 2, 3].map((index) => `<td style="border:1px solid #ccc;height:17px">${cells[index] ?? ''}</td>`).join('')}</tr>`,
    );
    return {
      expected: { invoiceNumber, amountCents, gstCents, supplierName: [data.name], dueDate: null },
      pages: [
        [
          `<table style="width:92%">${markup.join('')}</table>`,
          renderFooter('<center>Sheet1</center>'),
        ],
      ],
    };
  },
};
