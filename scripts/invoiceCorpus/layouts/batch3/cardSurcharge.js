const {
  renderBlock,
  renderColumns,
  renderItems,
  renderRight,
  renderStacked,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Catering Hire',
  build: (data) => ({
    expected: { invoiceNumber: `2026${data.serial}` },
    style: '--accent:#e9b949',
    pages: [
      [
        renderBlock(
          'background:var(--accent);padding:18px',
          renderColumns(
            `<h1>${data.name}</h1>`,
            renderRight('TAX INVOICE', `Ref. 2026${data.serial}`),
          ),
        ),
        renderColumns(
          renderStacked('Hirer', data.payer.name),
          renderStacked('Event date', data.formatOffset(35, 'EEE d MMM yyyy')),
          renderStacked('Invoiced', data.formatIssued('EEE d MMM yyyy')),
          renderStacked('Final payment', data.formatDue('EEE d MMM yyyy')),
        ),
        renderItems(data.items, 'lined'),
        renderTotals({
          'Hire charges': data.subtotal,
          'GST component': data.gst,
          'Total by bank transfer': data.total,
          'Card fee 1.5%': Math.round(data.total * 0.015),
          'Total by card': data.total + Math.round(data.total * 0.015),
        }),
        '<p>Replacement value of the goods on hire: $18,400.00</p>',
        renderColumns(
          renderStacked('Pay to', data.company),
          renderStacked('BSB / Account', `${data.bsb} / ${data.account}`),
          renderStacked('ABN', data.abn),
        ),
      ],
    ],
  }),
};
