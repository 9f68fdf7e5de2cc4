const {
  formatNumber,
  groupDigits,
  renderCentred,
  renderColumns,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Bakehouse',
  build: (data) => ({
    expected: {
      invoiceNumber: `BH${data.serial}`,
      amountCents: data.total - 1650,
      gstCents: data.gst - 150,
    },
    size: [148, 210],
    style: 'font:8pt Liberation Sans',
    pages: [
      [
        renderCentred(`<h2>${data.company}</h2>`, `ABN ${data.abn} Orders ${data.phone}`),
        renderColumns(
          renderLines('<b>Account:</b> 204-551', data.payer.name),
          renderRight(
            `<b>Tax Invoice: BH${data.serial}</b>`,
            `Delivered ${data.formatOffset(-1)}`,
            `Dated ${data.formatIssued()}`,
          ),
        ),
        renderItems(data.items, 'shaded'),
        renderTotals(
          {
            'Gross sales': data.subtotal,
            Returns: '15.00-',
            'Net sales': data.subtotal - 1500,
            'Plus GST': data.gst - 150,
            'NET TO PAY': data.total - 1650,
          },
          formatNumber,
        ),
        `<p>Trading terms ${data.termDays} days from invoice.</p><p>Bank details for payment<br>${data.bank}<br>${data.bsb}<br>${groupDigits(data.account, 3)}</p>`,
      ],
    ],
  }),
};
