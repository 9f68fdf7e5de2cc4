const {
  formatNumber,
  renderFooter,
  renderLines,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Couriers',
  build: (data) => ({
    expected: {
      invoiceNumber: `${data.serial}26`,
      amountCents: data.total + 1100,
      gstCents: data.gst + 100,
    },
    style: 'font-size:8.5pt',
    pages: [
      [
        renderTable(
          'grid',
          [],
          [
            [
              `<h2>${data.company}</h2>ABN ${data.abn}<br>Bookings 13 55 01`,
              `<b>Tax Invoice</b><br>${data.serial}26`,
              `<b>Account</b><br>${data.customerNumber}`,
              `<b>Invoice date</b><br>${data.formatIssued('dd/MM/yy')}`,
              `<b>Pay by</b><br>${data.formatDue('dd/MM/yy')}`,
            ],
          ],
        ),
        renderLines(data.payer.name, data.payer.address),
        renderTable(
          'figures striped',
          ['Date', 'Job no', 'From', 'To', 'Ref', 'Charge'],
          data.items.map((item, index) => [
            data.formatOffset(index - 7, 'dd/MM/yy'),
            data.drawDigits(6),
            'Mascot Cold Stores Pty Ltd',
            'Pyrmont',
            `INV ${data.drawDigits(4)}`,
            formatNumber(item.amount),
          ]),
        ),
        renderTotals(
          {
            'Total jobs': data.subtotal,
            'Fuel surcharge': 700,
            'Account keeping fee': 300,
            GST: data.gst + 100,
            'Total this week': data.total + 1100,
          },
          formatNumber,
        ),
        renderFooter(
          renderStrip(
            {
              Current: formatNumber(data.total + 1100),
              '7 days': '0.00',
              '14 days': '0.00',
              '21+ days': '0.00',
              'Please pay': formatNumber(data.total + 1100),
            },
            'grid centred',
          ),
          `Direct deposit (${data.bank}) BSB-Account: ${data.bsb}-${data.account}`,
        ),
      ],
    ],
  }),
};
