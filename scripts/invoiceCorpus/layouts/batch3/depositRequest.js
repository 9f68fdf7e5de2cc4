const {
  renderCentred,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Joinery',
  build: (data) => ({
    expected: { invoiceNumber: `J${data.serial}-D`, amountCents: data.deposit },
    style: 'font-family:URW Bookman',
    pages: [
      [
        renderColumns(
          `<h1>${data.name}</h1>`,
          renderRight('Tax Invoice', `<b>J${data.serial}-D</b>`, data.formatIssued('d MMMM yyyy')),
        ),
        renderLines(`Customer: ${data.payer.name}`, `Quote: Q${data.drawDigits(4)}`),
        renderItems(data.items, 'lined', ['Scope', 'Price']),
        renderTotals({
          'Job value': data.subtotal,
          GST: data.gst,
          'Job total': data.total,
          'Balance on completion': data.total - data.deposit,
          'Deposit required now': data.deposit,
        }),
        `<p>We will book your job once the deposit arrives. Kindly pay before ${data.formatDue('d MMMM yyyy')}.</p>`,
        renderFooter(
          renderCentred(
            `${data.company} • ABN ${data.abn} • BSB ${data.bsb} • ACC ${data.account} • ${data.mobile}`,
          ),
        ),
      ],
    ],
  }),
};
