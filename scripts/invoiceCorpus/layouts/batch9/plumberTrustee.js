const {
  renderColumns,
  renderItems,
  renderLines,
  renderRight,
  renderSlip,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Plumbing',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: `0${data.serial}`,
      amountCents: data.total - data.deposit,
    },
    pages: [
      [
        renderColumns(
          renderLines(
            `<h1>${data.name}</h1>`,
            `${data.holdingCompany} ATF The ${data.brand} Unit Trust`,
            `Lic. 2${data.serial}C | A.B.N. ${data.abn}`,
          ),
          renderRight(data.street, data.suburb, data.phone),
        ),
        `<h2>Tax Invoice 0${data.serial}</h2>`,
        renderStrip(
          {
            'Job no.': `J${data.drawDigits(4)}`,
            'Order no.': 'Verbal',
            Date: data.formatIssued(),
            'Payment due': data.formatDue(),
          },
          'shaded',
        ),
        renderLines(data.payer.name, data.payer.address),
        renderItems(data.items, 'lined'),
        renderTotals({
          'Sub-total ex GST': data.subtotal,
          GST: data.gst,
          'Total inc GST': data.total,
          'Amount applied': data.deposit,
          'Balance due': data.total - data.deposit,
        }),
        renderSlip(
          '<h3>How to pay</h3>',
          renderColumns(
            renderLines('<b>Direct deposit</b>', `BSB ${data.bsb}`, `Acc. No. ${data.account}`),
            renderLines('<b>Credit card</b>', `Call ${data.phone}`),
            renderLines('<b>Mail</b>', data.street, data.suburb),
          ),
        ),
      ],
    ],
  }),
};
