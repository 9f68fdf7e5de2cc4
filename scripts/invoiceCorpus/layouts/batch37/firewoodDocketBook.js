const { renderColumns, renderRight, renderTable } = require('../../markup');

module.exports = {
  trade: 'Firewood',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 4);
    const tonneCount = data.drawInteger(1, 4);
    const total = tonneCount * 385 + 66;
    const renderEntry = (text) =>
      `<span style="font:italic 12pt URW Bookman;color:#1a2f8a;border-bottom:1px dotted #555;padding:0 8px">${text}</span>`;
    const rows = [
      [`${tonneCount} t`, 'Split ironbark', '385', `${tonneCount * 385}.00`],
      ['4', 'Bags kindling', '11', '44.00'],
      ['', 'Stack in yard', '', '22.00'],
      ['', '', '', ''],
    ].map((cells) => cells.map(renderEntry));
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents: total * 100,
        gstCents: (total / 11) * 100,
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      size: [148, 210],
      style: 'font:8.5pt/1.6 Liberation Sans',
      pages: [
        [
          renderColumns(
            '<h3>TAX INVOICE / STATEMENT</h3>ORIGINAL',
            `<span style="font:18pt C059;color:#c22">No. ${invoiceNumber}</span>`,
          ),
          `<p>Date ${renderEntry(data.formatIssued('d.M.yy'))} Order No. ${renderEntry('phone')}</p>`,
          `<p>To ${renderEntry(data.payer.name)}<br>ABN (of recipient) ${renderEntry(data.payer.abn)}</p>`,
          `<div style="display:flex;gap:16px">From<div style="border:2px solid #538;color:#538;padding:6px 14px;text-align:center;transform:rotate(-1deg)"><b>${data.name.toUpperCase()}</b><br>Prop. ${data.person} Ph ${data.mobile}<br>A.B.N. ${data.abn}</div></div>`,
          renderTable('grid', ['QTY', 'DESCRIPTION', 'PRICE', 'TOTAL'], rows),
          renderRight(
            `<b>TOTAL INCLUSIVE OF G.S.T. $</b> ${renderEntry(`${total}.00`)}`,
            `Total includes G.S.T. of $ ${renderEntry(`${total / 11}.00`)}`,
          ),
          `<p>Terms ${renderEntry('C.O.D.')}</p><p>${renderEntry(`or bank it - BSB ${data.bsb}`)}<br>${renderEntry(`a/c ${data.account}`)}</p>`,
        ],
      ],
    };
  },
};
