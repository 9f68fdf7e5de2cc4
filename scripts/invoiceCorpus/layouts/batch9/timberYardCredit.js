const {
  formatNumber,
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderSlip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Timber',
  build: (data) => ({
    expected: { invoiceNumber: `${data.serial}/01`, amountCents: data.total - data.deposit },
    style: 'font:9pt Liberation Mono',
    pages: [
      [
        renderColumns(
          renderLines(`<b>${data.company.toUpperCase()}</b>`, data.street, `A.B.N ${data.abn}`),
          renderPairs({
            'TAX INV NO': `${data.serial}/01`,
            DATE: data.formatIssued('dd/MM/yy'),
            'DEBTOR NO': data.customerNumber,
            'PAY BY': data.formatDue('dd/MM/yy'),
          }),
        ),
        renderLines(data.payer.name.toUpperCase(), data.payer.address),
        renderItems(data.items, 'lined'),
        renderTotals(
          {
            GOODS: data.subtotal,
            'G.S.T.': data.gst,
            'INVOICE TOTAL': data.total,
            [`C/N ${data.drawDigits(4)} PALLETS`]: `${formatNumber(data.deposit)}-`,
            'TO REMIT': data.total - data.deposit,
          },
          formatNumber,
        ),
        renderSlip(
          `BANKING: ${data.bank.toUpperCase()} B.S.B. ${data.bsb} ACCT# ${data.account}`,
          `CREDIT LIMIT 10,000.00 AVAILABLE ${formatNumber(1000000 - data.previous)}`,
        ),
      ],
    ],
  }),
};
