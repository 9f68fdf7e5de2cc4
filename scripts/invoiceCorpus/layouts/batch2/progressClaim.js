const {
  formatMoney,
  renderPairs,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Builders',
  build: (data) => {
    const retention = Math.round(data.subtotal / 20);
    const gst = Math.round((data.subtotal - retention) / 10);
    return {
      expected: {
        invoiceNumber: `PC-${data.serial}-04`,
        amountCents: data.subtotal - retention + gst,
        gstCents: gst,
      },
      pages: [
        [
          '<h1>Payment Claim and Tax Invoice</h1>',
          renderTable(
            'grid shaded',
            ['Respondent', 'Claimant'],
            [[`${data.payer.name}<br>ABN ${data.payer.abn}`, `${data.company}<br>ABN ${data.abn}`]],
          ),
          renderStrip(
            {
              'Claim no.': '4',
              'Invoice ref.': `PC-${data.serial}-04`,
              'Reference date': data.formatIssued(),
              'Due date for payment': data.formatDue(),
            },
            'grid',
          ),
          renderTotals(
            {
              'Original contract sum': data.subtotal * 6,
              'Approved variations': data.previous,
              'Revised contract sum': data.subtotal * 6 + data.previous,
              'Total works completed': data.subtotal * 4,
              'Less previously certified': data.subtotal * 3,
              'Value of this claim': data.subtotal,
              'Retention withheld (5%)': -retention,
              'Net claim': data.subtotal - retention,
              'Add 10% GST': gst,
              'Claimed amount': data.subtotal - retention + gst,
            },
            (cents) => (cents < 0 ? `-${formatMoney(-cents)}` : formatMoney(cents)),
            'lined',
          ),
          `<p>Balance to complete: ${formatMoney(data.subtotal * 2 + data.previous)}. A payment schedule must be served within 10 business days.</p>`,
          renderPairs(
            {
              'Financial institution': data.bank,
              'BSB number': data.bsb,
              'Account number': data.account,
            },
            'grid',
          ),
        ],
      ],
    };
  },
};
