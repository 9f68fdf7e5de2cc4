const {
  formatMoney,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderStacked,
  renderStrip,
} = require('../../markup');

module.exports = {
  trade: 'Tea',
  build: (data) => ({
    expected: { invoiceNumber: `T-${data.serial}`, amountCents: data.total - data.deposit },
    pages: [
      [
        renderColumns(
          renderLines('<h1>INVOICE</h1>', `No. T-${data.serial}`, data.formatIssued('dd MMM yyyy')),
          renderRight('Invoiced to', `<b>${data.payer.name}</b>`, data.payer.address),
        ),
        renderItems(data.items, 'banded'),
        renderStrip(
          {
            Goods: formatMoney(data.subtotal),
            GST: formatMoney(data.gst),
            Total: formatMoney(data.total),
            Prepaid: formatMoney(data.deposit),
            'Left to pay': formatMoney(data.total - data.deposit),
          },
          'shaded centred',
        ),
        `<p>Trading terms are strictly ${data.termDays} days. A fee of $25.00 applies to overdue accounts.</p>`,
        renderFooter(
          renderColumns(
            renderLines(`<b>${data.company}</b>`, `ABN ${data.abn}`, data.email),
            renderStacked('BSB number', data.bsb),
            renderStacked('Bank account', data.account),
          ),
        ),
      ],
    ],
  }),
};
