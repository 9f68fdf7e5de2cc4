const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderLines,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Rubbish Removal',
  build: (data) => {
    const amounts = [data.drawInteger(18, 45) * 1100, data.drawInteger(4, 12) * 1100];
    const total = amounts[0] + amounts[1];
    const invoiceNumber = data.serial.slice(0, 4);
    const renderEntry = (text) =>
      `<i style="font:italic 11pt URW Bookman;color:#1a2f8a">${text}</i>`;
    const renderField = (label, text) =>
      `<div style="border-bottom:1px dotted #555;margin:7px 0">${label} &nbsp; ${renderEntry(text)}</div>`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name],
        amountCents: total,
        gstCents: total / 11,
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      size: [148, 210],
      style: 'font-size:8.5pt',
      pages: [
        [
          renderColumns(
            renderLines('<h3>TAX INVOICE / STATEMENT</h3>', 'ORIGINAL'),
            `<span style="font:17pt Liberation Mono;color:#c22">No. ${invoiceNumber}</span>`,
          ),
          renderField('Date', data.formatIssued('d / M / yy')),
          renderField('To', data.payer.name),
          renderField('ABN (of recipient)', data.payer.abn),
          renderField('Order No.', 'Dave'),
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0"><div>From</div>
          <div style="border:2px solid #536;color:#536;padding:5px 16px;text-align:center"><b>${data.name.toUpperCase()}</b><br>
            ABN ${data.abn}<br>Ph ${data.mobile}</div>
          <div></div></div>`,
          renderTable(
            'grid',
            ['QTY', 'DESCRIPTION', 'GST', 'TOTAL'],
            [
              [
                '1',
                'Load old fittings + drums from yard',
                formatNumber(amounts[0] / 11),
                formatNumber(amounts[0]),
              ],
              [
                '1',
                'Box fluoro tubes to recycler',
                formatNumber(amounts[1] / 11),
                formatNumber(amounts[1]),
              ],
              ['', '&nbsp;', '', ''],
              ['', 'C.O.D. or transfer', '', ''],
              ['', `BSB ${data.bsb}`, '', ''],
              ['', `A/C ${data.account}`, '', ''],
            ].map((cells) => cells.map(renderEntry)),
          ),
          renderTotals(
            {
              'TOTAL INCLUSIVE OF G.S.T.': renderEntry(formatMoney(total)),
              'TOTAL INCLUDES G.S.T. OF': renderEntry(formatMoney(total / 11)),
            },
            formatMoney,
            'grid',
          ),
        ],
      ],
    };
  },
};
