const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

const ACTIVITIES = [
  ['1.7t Excavator', 'Wet hire, trench for consumer mains'],
  ['Vac Truck', 'Pothole existing services'],
  ['Bedding Sand', 'Supply and place'],
  ['Tip Fees', 'Spoil removal'],
  ['Float', 'To and from site'],
];

module.exports = {
  trade: 'Trenching & Boring',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 4);
    const renderHeading = (text) => `<span style="color:#4f90bb;font-weight:normal">${text}</span>`;
    const renderTile = (color, ...lines) =>
      `<td style="background:${color};color:#fff;padding:18px 14px;text-align:center">${lines.join('<br><br>')}</td>`;
    return {
      expected: { invoiceNumber, supplierName: [data.name] },
      style: 'font-size:9.5pt',
      pages: [
        [
          `<div><b>${data.name}</b><br>${data.street}<br>${data.suburb}<br>+61 ${data.mobile.slice(1)}<br>${data.email}<br>
          ABN ${data.abn.replace(/ /g, '')}</div>`,
          `<p style="font-size:21pt">${renderHeading(`Tax Invoice ${invoiceNumber}`)}</p>`,
          renderColumns(
            renderLines('<b>INVOICE TO</b>', data.payer.name, data.payer.address),
            `<table><tr>${renderTile('#86b3d1', 'DATE', data.formatIssued())}${renderTile('#3d7ba5', 'PLEASE PAY', `<b>A${formatMoney(data.total)}</b>`)}${renderTile('#86b3d1', 'DUE DATE', data.formatDue())}</tr></table>`,
          ),
          '<hr style="border:0;border-top:1px solid #4f90bb">',
          renderColumns(
            renderLines('<b>ORDER NO.</b>', data.drawDigits(5)),
            renderLines('<b>DBYD SEQUENCE</b>', data.drawDigits(9)),
            renderLines('<b>OPERATOR</b>', data.person),
          ),
          renderTable(
            'figures',
            ['ACTIVITY', 'DATE', 'GST', 'QTY', 'RATE', 'AMOUNT'].map(renderHeading),
            data.items.map((item, index) => [
              `<b>${ACTIVITIES[index][0]}</b><br>${ACTIVITIES[index][1]}`,
              data.formatOffset(index - 6),
              'GST',
              item.quantity,
              formatNumber(item.price),
              formatNumber(item.amount),
            ]),
          ),
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div style="width:310px;font-size:8pt">
            Thanks for your business. Rock and unmarked services are charged as a variation. This is a payment claim made under the Building and Construction Industry Security of Payment Act.</div>
          <div>${renderTotals({ SUBTOTAL: data.subtotal, 'GST TOTAL': data.gst, TOTAL: data.total, 'TOTAL DUE': `<big>A${formatMoney(data.total)}</big>` }, formatNumber)}</div></div>`,
          renderRight(renderHeading('THANK YOU.')),
          '<b>BAS SUMMARY</b>',
          renderTable('figures', ['RATE', 'GST', 'NET'].map(renderHeading), [
            ['GST @ 10%', formatNumber(data.gst), formatNumber(data.subtotal)],
          ]),
          renderFooter(
            renderCentred(
              `<small>Direct deposit: ${data.name} BSB ${data.bsb.replace('-', ' ')} Account ${groupDigits(data.account, 4)}</small>`,
            ),
          ),
        ],
      ],
    };
  },
};
