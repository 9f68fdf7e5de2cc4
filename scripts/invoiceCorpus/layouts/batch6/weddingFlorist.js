const {
  formatMoney,
  groupDigits,
  renderBlock,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Flowers',
  build: (data) => ({
    expected: {
      supplierName: [data.name],
      invoiceNumber: `2026-${data.serial.slice(2)}`,
      amountCents: data.total - data.deposit,
    },
    style: 'font:10pt/1.6 URW Gothic',
    pages: [
      [
        renderBlock('font-size:30pt;letter-spacing:9px;margin:30px 0', 'INVOICE'),
        renderColumns(
          renderLines('<b>ISSUED TO:</b>', 'Rachel Dunn', data.payer.name),
          renderRight(`<b>NO. 2026-${data.serial.slice(2)}</b>`, data.formatIssued('dd.MM.yyyy')),
        ),
        renderItems(data.items, 'lined', ['ITEM', 'TOTAL']),
        renderTotals({
          SUBTOTAL: data.subtotal,
          'TAX (10%)': data.gst,
          TOTAL: data.total,
          'BOOKING FEE RECEIVED': `(${formatMoney(data.deposit)})`,
          REMAINING: data.total - data.deposit,
        }),
        renderFooter(
          renderColumns(
            renderLines(
              '<b>PAYMENT INFO</b>',
              data.bank,
              `Account Name: ${data.name}`,
              `BSB: ${data.bsb.replace('-', '')}`,
              `Account No.: ${groupDigits(data.account, 4)}`,
              `Pay by: ${data.formatDue('do MMMM yyyy')}`,
            ),
            renderRight(`<h2>${data.name}</h2>`, `ABN ${data.abn}`, data.email),
          ),
        ),
      ],
    ],
  }),
};
