const {
  formatMoney,
  renderColumns,
  renderFilled,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Real Estate',
  build: (data) => ({
    expected: {
      supplierName: [data.company, data.holdingCompany],
      invoiceNumber: `${data.serial}9`,
    },
    style: '--accent:#111',
    pages: [
      [
        renderFilled(`<h1>${data.brand}</h1>`, 'Commercial | Industrial | Retail'),
        renderColumns(
          renderLines(data.company, `ABN: ${data.abn}`, data.street, data.suburb),
          renderRight(
            '<h2>Tax Invoice</h2>',
            `Invoice ${data.serial}9`,
            `Created ${data.formatIssued('d/MM/yyyy')}`,
          ),
        ),
        renderPairs({
          Tenant: data.payer.name,
          Premises: 'Shop 2, 14 Harbour Lane, Pyrmont',
          Landlord: data.holdingCompany,
          'Rent paid to': data.formatOffset(data.termDays - 1),
        }),
        renderTable(
          'figures lined shaded',
          ['Details', 'Due', 'Ex GST', 'GST', 'Paid', 'Owing'],
          [
            [
              `Rent ${data.formatDue()} to ${data.formatOffset(data.termDays + 30)}`,
              data.formatDue(),
              formatMoney(data.subtotal - 4000),
              formatMoney(data.gst - 400),
              '$0.00',
              formatMoney(data.total - 4400),
            ],
            ['Outgoings', data.formatDue(), '$40.00', '$4.00', '$0.00', '$44.00'],
            [
              '',
              '',
              ...[data.subtotal, data.gst, 0, data.total].map(
                (cents) => `<b>${formatMoney(cents)}</b>`,
              ),
            ],
          ],
        ),
        renderSlip(
          '<b>Pay into our trust account</b>',
          renderStrip({
            'Account name': `${data.name} Trust`,
            BSB: data.bsb,
            'Account no.': data.account,
            'Tenant ref': data.customerNumber,
            'Total owing': formatMoney(data.total),
          }),
        ),
      ],
    ],
  }),
};
