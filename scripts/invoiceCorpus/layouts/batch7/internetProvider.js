const {
  formatMoney,
  groupDigits,
  renderColumns,
  renderFilled,
  renderLines,
  renderPairs,
  renderSlip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Broadband',
  build: (data) => ({
    expected: { invoiceNumber: `${data.serial}904`, bsb: null, accountNumber: null },
    pages: [
      [
        renderColumns(
          renderLines(`<h1>${data.name}</h1>`, `<small>${data.company} ABN ${data.abn}</small>`),
          renderPairs({
            'Bill period': `${data.formatOffset(-30, 'd MMM')} - ${data.formatOffset(-1, 'd MMM yyyy')}`,
            'Bill number': `${data.serial}904`,
            'Account number': groupDigits(`${data.customerNumber}1`, 3),
            'Bill issued': data.formatIssued('d MMM yyyy'),
          }),
        ),
        renderLines(data.payer.name, data.payer.address),
        renderColumns(
          renderTotals({
            'Previous balance': data.previous,
            'We received': `${formatMoney(data.previous)} cr`,
            Balance: 0,
            'This bill': data.total,
            'GST included in this bill': data.gst,
          }),
          renderFilled(
            'Total',
            `<h1>${formatMoney(data.total)}</h1>`,
            `Due ${data.formatDue('d MMM yyyy')}`,
          ),
        ),
        renderSlip(
          renderColumns(
            renderLines(
              '<b>BPAY</b>',
              `Biller code ${data.drawDigits(6)}`,
              `Ref ${data.customerNumber}15`,
            ),
            renderLines(
              '<b>Post Billpay</b>',
              'Billpay code 0880',
              `Ref ${groupDigits(data.customerNumber, 4)}`,
            ),
            renderLines('<b>Direct debit from your bank</b>', 'Call 132 200'),
          ),
        ),
      ],
    ],
  }),
};
