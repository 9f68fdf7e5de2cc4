const {
  formatNumber,
  renderCentred,
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderSlip,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Hygiene',
  build: (data) => ({
    expected: { invoiceNumber: `9${data.serial}410` },
    style: 'font:8.5pt Liberation Sans',
    pages: [
      [
        renderColumns(`<h1>${data.brand.toUpperCase()}</h1>`, '<h2>TAX INVOICE</h2>'),
        renderTable(
          'grid',
          ['REMIT TO', 'SOLD TO', 'INVOICE INFORMATION'],
          [
            [
              `${data.company}<br>Locked Bag 7<br>${data.suburb}<br>ABN ${data.abn}`,
              `${data.payer.name}<br>${data.payer.address}`,
              renderPairs({
                Number: `9${data.serial}410`,
                Date: data.formatIssued('dd-MMM-yyyy').toUpperCase(),
                Account: data.customerNumber,
                'Net due date': data.formatDue('dd-MMM-yyyy').toUpperCase(),
              }),
            ],
          ],
        ),
        renderItems(data.items, 'shaded'),
        renderStrip(
          {
            Merchandise: formatNumber(data.subtotal),
            Freight: '0.00',
            'Tax Amt': formatNumber(data.gst),
            Currency: 'AUD',
            'Pay This Amount': formatNumber(data.total),
          },
          'grid centred',
        ),
        renderSlip(
          renderCentred('REMITTANCE'),
          renderColumns(
            renderLines(`Account: ${data.customerNumber}`, `Invoice: 9${data.serial}410`),
            renderLines(
              `Bank: ${data.bank}, Sydney`,
              `Bank/Branch: ${data.bsb}`,
              `Account: ${data.account}`,
            ),
            renderLines('Amount paid', '$ ____________'),
          ),
        ),
      ],
    ],
  }),
};
