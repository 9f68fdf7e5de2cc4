const {
  formatMoney,
  renderCentred,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Partners',
  build: (data) => ({
    expected: { supplierName: [data.name, data.company], invoiceNumber: `${data.serial}` },
    style: 'font:11pt Liberation Serif',
    pages: [
      [
        renderRight(`<h1>${data.name}</h1>`, 'Chartered Accountants', data.street, data.suburb),
        `<p>${data.formatIssued('d MMMM yyyy')}</p>`,
        renderLines('The Directors', data.payer.name, data.payer.address),
        renderCentred('<h3>MEMORANDUM OF FEES AND TAX INVOICE</h3>'),
        renderPairs({ 'Client code': 'HARB0002', 'Fee note no.': data.serial }),
        `<p>Preparation of the business activity statement for the quarter, showing GST payable to the ATO of ${formatMoney(data.previous)} due on ${data.formatOffset(45, 'd MMMM yyyy')}.</p>`,
        renderTotals({
          'Our fee': data.subtotal,
          'Plus: Goods and Services Tax': data.gst,
          'Total fee': data.total,
        }),
        renderFooter(
          '<small>Liability limited by a scheme approved under Professional Standards Legislation.</small>',
        ),
      ],
      [
        `<h3>Settling this account</h3><p>Our terms are strictly ${data.termDays} days from the date of this note. Funds may be remitted to our ${data.bank} account number ${data.account} (BSB ${data.bsb.replace('-', ' ')}), held in the name of ${data.company}. Please quote your client code.</p>`,
        renderFooter(`${data.company} | ABN ${data.abn} | Tax agent ${data.drawDigits(8)}`),
      ],
    ],
  }),
};
