const { formatMoney, formatNumber, renderTable, renderTotals } = require('../../markup');

const renderEntry = (text) => `<span style="font:italic 12pt C059;color:#1c3a94">${text}</span>`;

module.exports = {
  trade: 'Signs',
  build: (data) => {
    const nameCount = data.drawInteger(8, 24);
    const amountCents = nameCount * 2200 + 16500;
    const invoiceNumber = data.serial.slice(0, 2);
    const rows = [
      [nameCount, 'Names in gold leaf, honour boards', '22-', formatNumber(nameCount * 2200)],
      [1, 'Repaint rink numbers', '', '165.00'],
      ['', '&nbsp;', '', ''],
      ['', `Dir. dep. ${data.bank}`, '', ''],
      ['', `${data.bsb} &nbsp; acc ${data.account}`, '', ''],
      ['', 'C.O.D. thanks', '', ''],
    ];
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents,
        gstCents: amountCents / 11,
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      size: [148, 210],
      style: 'font:8.5pt Liberation Sans',
      pages: [
        [
          `<div style="display:flex;justify-content:space-between;align-items:baseline"><h2>TAX INVOICE / STATEMENT*</h2><span style="font:18pt Liberation Serif;color:#c22">${invoiceNumber}</span></div>
      <small>*Delete as appropriate</small><p>DATE ${renderEntry(data.formatIssued('d.M.yy'))} &emsp; ORDER No. ${renderEntry('per Sec.')}</p>
      <div style="border-bottom:1px dotted">TO ${renderEntry(data.payer.name)}</div>
      <div style="border-bottom:1px dotted">${renderEntry(data.payer.address.replace('<br>', ', '))}</div>
      <div style="border-bottom:1px dotted">ABN (of Recipient) ${renderEntry(data.payer.abn)}</div>
      <p>FROM <span style="display:inline-block;vertical-align:top;border:2px solid #54409a;color:#54409a;padding:4px 12px;text-align:center"><b>${data.name.toUpperCase()}</b><br>${data.person}, Prop.<br>${data.mobile}</span></p>
      <div style="border-bottom:1px dotted">ABN (of Supplier) ${renderEntry(data.abn)}</div>`,
          renderTable(
            'grid',
            ['QTY', 'PARTICULARS', '@', '$'],
            rows.map((cells) => cells.map(renderEntry)),
          ),
          renderTotals(
            {
              'TOTAL INCLUSIVE OF G.S.T.': renderEntry(formatMoney(amountCents)),
              'TOTAL INCLUDES G.S.T. OF': renderEntry(formatMoney(amountCents / 11)),
            },
            formatMoney,
            'grid',
          ),
        ],
      ],
    };
  },
};
