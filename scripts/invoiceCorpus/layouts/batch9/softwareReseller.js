const {
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Systems',
  build: (data) => ({
    expected: { invoiceNumber: `AU-2027-${data.serial}` },
    pages: [
      [
        renderColumns('<h1>Tax invoice</h1>', `<h2>${data.brand}</h2>`),
        renderColumns(
          renderLines('<b>Customer</b>', data.payer.name, `Tax ID ${data.payer.abn}`),
          renderLines('<b>Supplier</b>', data.company, `Tax ID ${data.abn}`),
          renderPairs({
            'Invoice number': `AU-2027-${data.serial}`,
            'Billing ID': data.customerNumber,
            'Invoice date': data.formatIssued('MMM d, yyyy'),
            'Next renewal': data.formatOffset(365, 'MMM d, yyyy'),
            Terms: `NET${data.termDays}`,
          }),
        ),
        renderItems(data.items, 'lined'),
        renderTotals({
          'Subtotal in AUD': data.subtotal,
          'GST - Australia (10%)': data.gst,
          'Total in AUD': data.total,
        }),
      ],
      [
        '<h2>Remittance instructions</h2>',
        renderPairs({
          Beneficiary: data.company,
          'Beneficiary bank': data.bank,
          'SWIFT/BIC': 'EXAMAU2S',
          'Routing number (BSB)': data.bsb,
          'Beneficiary account': data.account,
        }),
      ],
    ],
  }),
};
