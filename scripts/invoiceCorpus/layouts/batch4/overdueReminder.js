const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Security',
  build: (data) => ({
    expected: { invoiceNumber: `SEC-${data.serial}`, amountCents: data.total - data.deposit },
    pages: [
      [
        renderBlock(
          'position:absolute;top:330px;left:130px;rotate:-28deg;font:bold 80pt Liberation Sans;color:#d002',
          'OVERDUE',
        ),
        renderColumns(
          renderLines(
            `<h2>${data.company}</h2>`,
            `Master Licence ${data.drawDigits(9)}`,
            `ABN ${data.abn}`,
          ),
          renderRight(
            '<h2>Copy Tax Invoice</h2>',
            `Printed ${data.formatOffset(data.termDays + 12)}`,
          ),
        ),
        renderColumns(
          renderLines('Customer', data.payer.name),
          renderPairs({
            'Invoice no.': `SEC-${data.serial}`,
            'Invoice date': data.formatIssued(),
            'Original due date': data.formatDue(),
            'Days overdue': '12',
          }),
        ),
        renderItems(data.items, 'lined'),
        renderTotals({
          'Total before GST': data.subtotal,
          GST: data.gst,
          'Original amount': data.total,
          [`Part payment ${data.formatOffset(5)}`]: `${formatMoney(data.deposit)}-`,
          'Amount now overdue': data.total - data.deposit,
        }),
        `<p>Pay immediately to avoid a $45.00 recovery fee.</p>`,
        renderPairs({ 'Bank / State / Branch': data.bsb, Account: data.account }),
      ],
    ],
  }),
};
