const {
  formatMoney,
  renderColumns,
  renderItems,
  renderLines,
  renderRight,
  renderStacked,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Gardens',
  build: (data) => ({
    expected: {
      supplierName: [data.name],
      invoiceNumber: `INV${data.serial.slice(1)}`,
      amountCents: data.total - data.deposit - 5000,
    },
    pages: [
      [
        renderColumns(
          renderLines(`<h2>${data.name}</h2>`, `Business Number ${data.abn}`, data.mobile),
          renderRight(
            renderStacked('INVOICE', `INV${data.serial.slice(1)}`),
            renderStacked('DATE', data.formatIssued('MMM d, yyyy')),
            renderStacked('DUE', `${data.termDays} Days`),
            renderStacked('BALANCE DUE', `AUD ${formatMoney(data.total - data.deposit - 5000)}`),
          ),
        ),
        renderStacked('BILL TO', `<b>${data.payer.name}</b>`),
        renderItems(data.items, 'lined', ['DESCRIPTION', 'QTY', 'RATE', 'AMOUNT']),
        renderColumns(
          renderLines(
            '<h3>Payment Info</h3>',
            '<small>PAYMENT INSTRUCTIONS</small>',
            `Bsb ${data.bsb.replace('-', '')}`,
            `Acc ${data.account}`,
          ),
          renderTotals({
            SUBTOTAL: data.subtotal,
            'GST (10%)': data.gst,
            TOTAL: data.total,
            [`Cash ${data.formatOffset(-9, 'MMM d')}`]: `-${formatMoney(5000)}`,
            [`Transfer ${data.formatOffset(-2, 'MMM d')}`]: `-${formatMoney(data.deposit)}`,
            'BALANCE DUE': `AUD ${formatMoney(data.total - data.deposit - 5000)}`,
          }),
        ),
      ],
    ],
  }),
};
