const {
  formatMoney,
  renderFilled,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Shopfitting',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: `PC03-${data.serial}`,
    },
    pages: [
      [
        renderFilled('<h2>PAYMENT CLAIM AND TAX INVOICE</h2>'),
        renderTable(
          'grid',
          ['Respondent', 'Claimant'],
          [
            [data.payer.name, `${data.holdingCompany} ATF The ${data.brand} Unit Trust`],
            ['', `T/as ${data.name}`],
            [`ABN ${data.payer.abn}`, `ABN ${data.abn}`],
          ],
        ),
        renderPairs({
          'Claim / invoice ref': `PC03-${data.serial}`,
          'Reference date': data.formatIssued(),
          'Date for payment': data.formatDue(),
        }),
        renderTotals(
          {
            'Original contract sum': 4800000,
            'Approved variations': 215000,
            'Total completed to date': data.subtotal + 1500000 + 90000,
            'Less retention held': 90000,
            'Less previously certified': 1500000,
            'Net claim': data.subtotal,
            'Add GST': data.gst,
            'Claimed amount (incl GST)': data.total,
            'Balance to complete': 3425000 - data.subtotal,
          },
          formatMoney,
          'grid',
        ),
        `<p>EFT: ${data.name}, BSB/Account ${data.bsb} / ${data.account}</p><p>This is a payment claim made under the Building and Construction Industry Security of Payment Act 1999. A payment schedule is due within 10 business days.</p>`,
      ],
    ],
  }),
};
