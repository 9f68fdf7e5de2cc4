const {
  formatMoney,
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Coolrooms',
  build: (data) => ({
    expected: {
      invoiceNumber: `H-${data.serial}`,
      amountCents: data.total + data.previous - 10000,
    },
    pages: [
      [
        renderColumns(
          renderLines(`<h2>${data.company}</h2>`, `ABN ${data.abn}`),
          renderPairs({
            'Tax Invoice No': `H-${data.serial}`,
            'Hire Contract': data.drawDigits(6),
            'Invoice Date': data.formatIssued(),
            'Hired From': data.formatOffset(-28),
            'Hired To': data.formatIssued(),
          }),
        ),
        renderLines('Hirer:', data.payer.name, `ABN ${data.payer.abn}`),
        renderItems(data.items, 'banded'),
        renderTotals({
          'Hire charges': data.subtotal,
          GST: data.gst,
          'Current invoice': data.total,
        }),
        renderStrip(
          {
            'Brought forward': formatMoney(data.previous),
            Receipts: '$100.00',
            'Current invoice': formatMoney(data.total),
            'Amount now due': formatMoney(data.total + data.previous - 10000),
            'Due on': data.formatDue(),
          },
          'shaded grid',
        ),
        `<p>Replacement value of equipment: $18,500.00. Please deposit to ${data.company} at ${data.bank} (${data.bsb}), account ${data.account}.</p>`,
      ],
    ],
  }),
};
