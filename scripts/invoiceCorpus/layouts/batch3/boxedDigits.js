const {
  formatMoney,
  renderItems,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Fire Protection',
  build: (data) => {
    const renderDigitBoxes = (digits) =>
      `<table class="grid"><tr>${[...digits].map((digit) => `<td>${digit}</td>`).join('')}</tr></table>`;
    return {
      expected: { invoiceNumber: `FP ${data.serial}` },
      pages: [
        [
          '<h1>Tax invoice</h1>',
          renderTable(
            'grid',
            [],
            [
              ["Supplier's name", data.company],
              ["Supplier's ABN", data.abn],
              ["Recipient's name", data.payer.name],
              ["Recipient's ABN", data.payer.abn],
              ['Invoice identifier', `FP ${data.serial}`],
              ['Date of supply', data.formatOffset(-6)],
              ['Date of invoice', data.formatIssued()],
              ['Payment required by', data.formatDue()],
            ],
          ),
          renderItems(data.items, 'grid shaded'),
          renderTotals(
            {
              'Total price (excluding GST)': data.subtotal,
              'Total GST payable': data.gst,
              'Total price (including GST)': data.total,
            },
            formatMoney,
            'grid',
          ),
          '<h3>Electronic funds transfer</h3>',
          renderPairs({
            'BSB (must be 6 digits)': renderDigitBoxes(data.bsb.replace('-', '')),
            'Account number': renderDigitBoxes(data.account),
          }),
        ],
      ],
    };
  },
};
