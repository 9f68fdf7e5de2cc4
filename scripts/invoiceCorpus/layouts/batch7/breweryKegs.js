const {
  formatMoney,
  renderCentred,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Brewing',
  build: (data) => ({
    expected: {
      supplierName: [data.name, `${data.name} Co.`, data.holdingCompany],
      invoiceNumber: `${data.serial}`,
      amountCents: data.total + 6000,
    },
    pages: [
      [
        renderColumns(
          renderLines(
            `<h1>${data.name} Co.</h1>`,
            `The Trustee for ${data.brand} Family Trust`,
            `ABN ${data.abn}`,
            `Producer licence LIQW${data.drawDigits(9)}`,
          ),
          renderRight(
            `<h2>Invoice # ${data.serial}</h2>`,
            `Order # ${data.drawDigits(5)}`,
            `Created ${data.formatIssued('yyyy-MM-dd')}`,
            `Due ${data.formatDue('yyyy-MM-dd')}`,
          ),
        ),
        renderLines('<b>Ship to</b>', data.payer.name),
        renderItems(data.items, 'striped'),
        renderTotals({
          Products: data.subtotal,
          'Excise (included)': Math.round(data.subtotal / 5),
          'Keg deposits': 12000,
          'Empty keg returns': '-$60.00',
          'Taxes (GST)': data.gst,
          'Order total': data.total + 6000,
          'Paid to date': 0,
        }),
        `<p>Pay within 2 days and take 2% off: ${formatMoney(Math.round((data.total + 6000) * 0.98))}.</p>`,
        renderFooter(
          renderCentred(
            `${data.holdingCompany} &middot; BSB ${data.bsb} &middot; ACCT ${data.account}`,
          ),
        ),
      ],
    ],
  }),
};
