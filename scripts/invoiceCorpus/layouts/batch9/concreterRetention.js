const {
  formatMoney,
  renderItems,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Concreting',
  build: (data) => ({
    expected: { invoiceNumber: `PC-${data.serial}`, amountCents: data.total - data.deposit },
    pages: [
      [
        '<h1>Payment Claim / Tax Invoice</h1>',
        renderTable(
          'grid',
          ['Claimant', 'Respondent'],
          [
            [
              `${data.company}<br>ABN ${data.abn}<br>${data.street}`,
              `${data.payer.name}<br>ABN ${data.payer.abn}`,
            ],
          ],
        ),
        renderStrip(
          {
            'Invoice ref': `PC-${data.serial}`,
            'Reference date': data.formatIssued(),
            'Due date for payment': data.formatDue(),
            'Contract sum': formatMoney(data.total * 4),
          },
          'grid',
        ),
        renderItems(data.items, 'grid', ['Work completed', 'Value']),
        renderTotals({
          'Value of work': data.subtotal,
          'GST 10%': data.gst,
          'Gross claim': data.total,
          'Retention withheld': `(${formatMoney(data.deposit)})`,
          'Claimed amount': data.total - data.deposit,
        }),
        renderStrip(
          {
            Bank: data.bank,
            'Account name': data.company,
            BSB: data.bsb,
            'Account no': data.account,
          },
          'grid',
        ),
        '<p>This is a payment claim made under the Security of Payment Act 1999.</p>',
      ],
    ],
  }),
};
