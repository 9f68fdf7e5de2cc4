const {
  formatMoney,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
} = require('../../markup');

module.exports = {
  trade: 'Florist',
  build: (data) => ({
    expected: { supplierName: [data.name], invoiceNumber: `0${data.serial}` },
    pages: [
      [
        renderColumns(
          renderLines(
            `<b>${data.name}</b>`,
            `${data.street}, ${data.suburb}`,
            `${data.email} | ${data.mobile}`,
            `ABN: ${data.abn}`,
          ),
          renderRight(
            `<b>Invoice #0${data.serial}</b>`,
            '<br><b>Issue date</b>',
            data.formatIssued('d MMM yyyy'),
          ),
        ),
        '<hr style="border:3px solid #999"><h1>Window display for spring</h1>We appreciate your business.',
        renderColumns(
          renderLines('<b>Customer</b>', data.person, data.payer.name),
          renderLines(
            '<b>Invoice details</b>',
            `PDF created ${data.formatOffset(2, 'd MMMM yyyy')}`,
            formatMoney(data.total),
            `Service date ${data.formatOffset(-4, 'd MMMM yyyy')}`,
          ),
          renderLines(
            '<b>Payment</b>',
            `Due ${data.formatDue('d MMMM yyyy')}`,
            formatMoney(data.total),
          ),
        ),
        renderItems(data.items, 'lined', ['Items', 'Quantity', 'Price', 'Amount']),
        renderColumns(
          renderLines('Subtotal', 'GST'),
          renderRight(formatMoney(data.subtotal), formatMoney(data.gst)),
        ),
        renderColumns('<h2>Total Due</h2>', `<h2>${formatMoney(data.total)}</h2>`),
        renderFooter(`Prefer EFT? ${data.bsb} / ${data.account} (${data.bank})`),
      ],
    ],
  }),
};
