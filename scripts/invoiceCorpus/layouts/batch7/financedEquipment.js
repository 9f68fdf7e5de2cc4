const {
  formatMoney,
  groupDigits,
  renderBox,
  renderColumns,
  renderLines,
  renderPairs,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Coffee Machines',
  build: (data) => ({
    expected: {
      supplierName: [data.company],
      invoiceNumber: `${data.serial}`,
      amountCents: data.total - 10000 - data.deposit,
    },
    pages: [
      [
        renderColumns(
          renderLines('<b>Supplier</b>', data.company, `ABN ${data.abn}`),
          renderLines('<b>Purchaser</b>', data.payer.name, `ABN ${data.payer.abn}`),
          renderLines('<b>Tax invoice</b>', data.serial, data.formatIssued()),
        ),
        renderPairs({
          Model: 'Linea 2 group',
          'Serial no': data.drawDigits(8),
          'Recommended retail': '$14,900.00',
        }),
        renderTotals(
          {
            'Sale price': data.subtotal,
            GST: data.gst,
            'Total purchase price': data.total,
            'Trade-in allowance': 10000,
            [`Holding deposit ${data.formatOffset(-9)}`]: data.deposit,
            Changeover: data.total - 10000 - data.deposit,
          },
          formatMoney,
          'lined',
        ),
        `<p>Cleared funds are required on or before ${data.formatDue()}.</p>`,
        renderBox(
          'Beware of scams. We will never change our bank details by email.',
          renderPairs({
            'Financial institution': data.bank,
            'B.S.B. number': data.bsb,
            'Account number': groupDigits(data.account, 3).replace(/ /g, '-'),
          }),
        ),
      ],
    ],
  }),
};
