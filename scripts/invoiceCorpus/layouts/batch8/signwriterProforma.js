const {
  renderFilled,
  renderItems,
  renderLines,
  renderPairs,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Signs',
  build: (data) => ({
    expected: {
      invoiceNumber: `${data.serial}-D`,
      amountCents: Math.round(data.total / 2),
      gstCents: [data.gst, Math.round(data.total / 22)],
    },
    pages: [
      [
        renderFilled(`<h1>${data.name}</h1>`, `${data.company} - ABN ${data.abn}`),
        `<h2>Deposit Invoice ${data.serial}-D</h2>`,
        renderPairs({ Client: data.payer.name, Issued: data.formatIssued('d MMM yyyy') }),
        renderItems(data.items, 'lined'),
        renderTotals({
          'Sub total': data.subtotal,
          GST: data.gst,
          'Project total': data.total,
          '50% deposit required now': Math.round(data.total / 2),
          'Balance due on installation': data.total - Math.round(data.total / 2),
        }),
        `<p>To hold your production slot we need the deposit by ${data.formatDue('d MMM yyyy')}.</p>`,
        renderLines('<b>EFT</b>', `BSB ${data.bsb}`, `Account ${data.account}`),
      ],
    ],
  }),
};
