const {
  formatMoney,
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderSlip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Security',
  build: (data) => ({
    expected: { invoiceNumber: `M/${data.serial}` },
    pages: [
      [
        renderColumns(
          renderLines(`<h1>${data.name}</h1>`, `Master Licence ${data.drawDigits(9)}`),
          renderLines('<b>PLEASE PAY BY</b>', data.formatDue()),
          renderLines('<b>AMOUNT</b>', formatMoney(data.total)),
          renderLines('<b>INVOICE DATE</b>', data.formatIssued()),
        ),
        `<h2>TAX INVOICE NO. M/${data.serial}</h2>`,
        renderColumns(
          renderLines(data.payer.name, data.payer.address),
          renderPairs({ 'Job No.:': data.drawDigits(5), 'Panel account:': data.drawDigits(6) }),
        ),
        renderItems(data.items, 'banded'),
        renderTotals({
          'Sub-Total ex GST': data.subtotal,
          GST: data.gst,
          'Total inc GST': data.total,
          'Amount Applied': 0,
          'Balance Due': data.total,
        }),
        renderSlip(
          renderColumns(
            renderLines('<b>Mail</b>', 'Detach and mail cheque to:', data.company, data.street),
            renderLines(
              '<b>Direct Deposit</b>',
              renderPairs({
                Bank: data.bank,
                'Acc. Name': data.company,
                BSB: data.bsb,
                'Acc. No.': data.account,
              }),
            ),
            renderLines(
              '<b>Credit Card</b>',
              `Total with 1.5% fee: ${formatMoney(Math.round(data.total * 1.015))}`,
              'Card No. __________',
            ),
          ),
          `ABN ${data.abn}`,
        ),
      ],
    ],
  }),
};
