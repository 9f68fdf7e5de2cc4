const {
  formatMoney,
  groupDigits,
  renderColumns,
  renderFooter,
  renderItems,
  renderRight,
  renderStacked,
} = require('../../markup');

module.exports = {
  trade: 'Advisory',
  build: (data) => ({
    expected: {
      supplierName: [data.holdingCompany, data.name],
      invoiceNumber: `HLC/${data.formatIssued('yyyy')}/${data.serial.slice(3)}`,
    },
    style: 'font-family:URW Gothic',
    pages: [
      [
        renderColumns(
          '<h1 style="font-size:3.4em;font-weight:400">invoice.</h1>',
          renderRight(`<b>${data.name.toLowerCase()}</b>`, data.email),
        ),
        renderColumns(
          renderStacked('client', data.payer.name),
          renderStacked('number', `HLC/${data.formatIssued('yyyy')}/${data.serial.slice(3)}`),
          renderStacked('date', data.formatIssued('dd MMM yyyy')),
          renderStacked('terms', `${data.termDays} days`),
        ),
        renderItems(data.items, 'lined', ['task', 'days', 'rate', 'fee']),
        renderColumns(
          renderStacked('subtotal', formatMoney(data.subtotal)),
          renderStacked('gst', formatMoney(data.gst)),
          renderStacked('total', `<h1>${formatMoney(data.total)}</h1>`),
        ),
        renderFooter(
          renderColumns(
            renderStacked(
              'pay',
              `${data.holdingCompany}<br>bsb ${data.bsb}<br>acc ${groupDigits(data.account, 4)}`,
            ),
            renderStacked('abn', data.abn),
          ),
        ),
      ],
    ],
  }),
};
