const { formatNumber, renderCentred, renderColumns, renderFooter } = require('../../markup');

module.exports = {
  trade: 'Window Cleaning',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 4);
    const price = data.drawInteger(9, 22) * 500;
    const [subtotal, gst] = [price * 4, (price * 4) / 10];
    const formatCell = (cents) => `$<span style="float:right">${formatNumber(cents)}</span>`;
    const blank = ['&nbsp;'];
    const rows = [
      [`<b>${data.name.toUpperCase()}</b>`, '', '', '<b>TAX INVOICE</b>'],
      ['ABN', data.abn, '', 'Inv #', invoiceNumber],
      ['Mob', data.mobile, '', 'Date', data.formatIssued('d-MMM-yy')],
      [
        'Post',
        `PO Box ${data.drawInteger(10, 900)} ${data.suburb}`,
        '',
        'Terms',
        `Net ${data.termDays}`,
      ],
      blank,
      ['Customer', data.payer.name, '', 'Run', 'City West 3'],
      blank,
      ['<b>Date cleaned</b>', '<b>Work done</b>', '<b>Price</b>', '<b>GST</b>', '<b>Total</b>'],
      ...[-22, -15, -8, -1].map((dayCount) => [
        data.formatOffset(dayCount, 'd-MMM'),
        'Shopfront in & out, doors, mirrors',
        formatCell(price),
        formatCell(price / 10),
        formatCell(price + price / 10),
      ]),
      blank,
      [
        '',
        '<b>Totals</b>',
        formatCell(subtotal),
        formatCell(gst),
        `<b>${formatCell(subtotal + gst)}</b>`,
      ],
      blank,
      ['Direct credit', data.bank],
      ['BSB', data.bsb],
      ['Account', data.account],
      ['Ref', `HARBOUR ${invoiceNumber}`],
    ];
    const renderSheetRow = (cells) =>
      `<tr>${[0, 1, 2, 3, 4].map((index) => `<td style="border:1px solid #ccc">${cells[index] ?? ''}</td>`).join('')}</tr>`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name],
        amountCents: subtotal + gst,
        gstCents: gst,
      },
      size: [297, 210],
      pages: [
        [
          renderCentred('Sheet1'),
          `<table class="table">${rows.map(renderSheetRow).join('')}</table>`,
          renderFooter(renderColumns('Harbour Lane invoice MASTER.xlsx', 'Page 1')),
        ],
      ],
    };
  },
};
