const {
  formatMoney,
  renderBox,
  renderColumns,
  renderRight,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Franchising',
  build: (data) => ({
    expected: { invoiceNumber: `ROY_${data.serial}` },
    style: '--accent:#402218',
    pages: [
      [
        renderStrip(
          {
            Franchisee: `${data.payer.name}<br>ABN ${data.payer.abn}`,
            Franchisor: `${data.company}<br>ABN ${data.abn}`,
          },
          'banded',
        ),
        renderColumns(
          '<h1>Tax Invoice</h1>',
          renderRight(
            `Invoice ID: ROY_${data.serial}`,
            `Raised: ${data.formatIssued('yyyy/MM/dd')}`,
            `Payment deadline: ${data.formatDue('yyyy/MM/dd')}`,
          ),
        ),
        renderTotals(
          {
            'Total sales reported (incl. GST)': data.subtotal * 22,
            'GST collected on sales': data.subtotal * 2,
            'Net sales': data.subtotal * 20,
          },
          formatMoney,
          'lined',
        ),
        '<br>',
        renderTotals(
          {
            'Royalty at 5%': data.subtotal,
            'GST on royalty': data.gst,
            'Royalty payable': data.total,
          },
          formatMoney,
          'lined',
        ),
        renderBox(
          `Beneficiary: ${data.company}`,
          `Beneficiary BSB: ${data.bsb}`,
          `Beneficiary account: ${data.account}`,
        ),
      ],
    ],
  }),
};
