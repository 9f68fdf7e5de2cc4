const {
  formatMoney,
  renderCentred,
  renderColumns,
  renderFilled,
  renderItems,
  renderLines,
  renderStacked,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Gardens',
  build: (data) => ({
    expected: { supplierName: [data.name], invoiceNumber: `INV00${data.serial.slice(3)}` },
    size: [110, 210],
    style: '--accent:#188a6b',
    pages: [
      [
        renderFilled(renderCentred(`<h2>${data.name}</h2>`, `Business Number ${data.abn}`)),
        renderCentred('<br>BALANCE DUE', `<h1>AUD ${formatMoney(data.total)}</h1>`),
        renderColumns(
          renderStacked('INVOICE', `INV00${data.serial.slice(3)}`),
          renderStacked('DATE', data.formatIssued('MMM d, yyyy')),
          renderStacked('DUE', data.formatDue('MMM d, yyyy')),
        ),
        renderStacked('BILL TO', data.payer.name),
        renderItems(data.items, 'lined', ['DESCRIPTION', 'AMOUNT']),
        renderTotals({ SUBTOTAL: data.subtotal, 'TAX (10%)': data.gst, TOTAL: data.total }),
        renderLines('<b>Payment Info</b>', `Bsb ${data.bsb.replace('-', '')} acc ${data.account}`),
      ],
    ],
  }),
};
