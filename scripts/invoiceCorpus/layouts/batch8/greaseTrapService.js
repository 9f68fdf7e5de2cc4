const {
  formatMoney,
  renderBox,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Liquid Waste',
  build: (data) => ({
    expected: { invoiceNumber: `LW${data.serial}` },
    pages: [
      [
        renderColumns(
          renderLines(
            `<h2>${data.company}</h2>`,
            `EPA licence ${data.drawDigits(5)}`,
            `ABN ${data.abn}`,
          ),
          renderTable('grid', ['Date', 'Invoice No.'], [[data.formatIssued(), `LW${data.serial}`]]),
        ),
        renderColumns(
          renderBox('Invoice To', data.payer.name, data.payer.address),
          renderBox('Service Site', 'Rear lane, 1000 L trap'),
        ),
        renderStrip(
          {
            'P.O. No.': 'Verbal',
            Terms: `Net ${data.termDays}`,
            Rep: 'TG',
            'Waste docket': data.drawDigits(6),
          },
          'grid centred',
        ),
        renderItems(data.items, 'grid'),
        renderFooter(
          renderColumns(
            renderBox(
              'Please remit to:',
              `${data.bank} Bank`,
              `BSB ${data.bsb} A/C ${data.account}`,
            ),
            renderTotals(
              {
                Subtotal: data.subtotal,
                Tax: data.gst,
                Total: data.total,
                'Payments/Credits': 0,
                'Balance Due': data.total,
                'Customer Total Balance': data.total + data.previous,
              },
              formatMoney,
              'grid',
            ),
          ),
        ),
      ],
    ],
  }),
};
