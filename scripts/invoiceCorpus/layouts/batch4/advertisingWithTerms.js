const {
  groupDigits,
  renderColumns,
  renderFilled,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Media',
  build: (data) => ({
    expected: { invoiceNumber: `AD${data.serial}` },
    style: '--accent:#7a1f5c',
    pages: [
      [
        renderFilled(
          renderColumns(
            `<h1>${data.name}</h1>`,
            renderRight('TAX INVOICE', `<h2>AD${data.serial}</h2>`),
          ),
        ),
        renderColumns(
          renderLines('<b>Advertiser</b>', data.payer.name, `ABN ${data.payer.abn}`),
          renderLines('<b>Publisher</b>', data.company, `ABN ${data.abn}`),
          renderLines('<b>Billing date</b>', data.formatIssued('d MMMM yyyy')),
        ),
        renderItems(data.items, 'striped', ['Placement', 'Inserts', 'Rate', 'Cost']),
        renderTotals({
          'Gross cost': data.subtotal + 5000,
          'Loyalty rebate': '($50.00)',
          'Net cost': data.subtotal,
          'Plus GST': data.gst,
          'Total cost': data.total,
        }),
        'See overleaf for how to pay.',
      ],
      [
        '<h2>Terms and conditions</h2>',
        `<ol><li>Errors must be reported within 48 hours, and credits claimed within 60 days.</li><li>The total on this invoice must reach us within ${data.termDays} days of the billing date.</li>
          <li>Pay by electronic transfer to BSB number ${data.bsb.replace('-', ' ')}, account number ${groupDigits(data.account, 3)}, held with ${data.bank}.</li><li>A dishonoured payment costs $35.00. Our total liability is capped at $5,000.00.</li></ol>`,
      ],
    ],
  }),
};
