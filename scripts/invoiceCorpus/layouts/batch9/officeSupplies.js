const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderStacked,
  renderStrip,
} = require('../../markup');

module.exports = {
  trade: 'Office Supplies',
  build: (data) => ({
    expected: { invoiceNumber: `SI${data.serial}88` },
    style: 'font:8.5pt Liberation Sans',
    pages: [
      [
        renderColumns(
          renderLines(`<h2>${data.company}</h2>`, `ABN: ${data.abn}`, `Tel ${data.phone}`),
          '<h1>Tax Invoice</h1>',
        ),
        renderColumns(
          renderStacked('Charge to', `${data.payer.name}<br>${data.payer.address}`),
          renderStacked('Customer ABN', data.payer.abn),
        ),
        renderStrip(
          {
            Account: data.customerNumber,
            'Sales order': `SO${data.drawDigits(6)}`,
            'Document no.': `SI${data.serial}88`,
            'Document date': data.formatIssued('dd.MM.yyyy'),
            'Payment terms': `${data.termDays} days from invoice`,
            Page: '1 of 1',
          },
          'banded',
        ),
        renderItems(data.items, 'striped'),
        renderFooter(
          renderStrip(
            {
              'Ex tax': formatNumber(data.subtotal),
              Rounding: '0.00',
              Tax: formatNumber(data.gst),
              'Inc tax': formatNumber(data.total),
            },
            'grid centred',
          ),
          `EFT remittances: ${data.bank} ${data.bsb} ${data.account}`,
          'Claims for shortages must be made within 3 days. Orders under $75.00 attract freight.',
        ),
      ],
    ],
  }),
};
