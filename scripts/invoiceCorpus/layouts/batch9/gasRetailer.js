const {
  formatMoney,
  renderColumns,
  renderFilled,
  renderLines,
  renderPairs,
  renderSlip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Energy',
  build: (data) => ({
    expected: { invoiceNumber: `7${data.serial}0031`, amountCents: data.total + data.deposit },
    pages: [
      [
        renderColumns(
          `<h1>${data.name}</h1>`,
          renderPairs({
            'Account number': data.customerNumber,
            'Tax invoice': `7${data.serial}0031`,
            Issued: data.formatIssued('d MMM yy'),
            'Faults 24 hrs': '131 555',
          }),
        ),
        renderLines(data.payer.name, data.payer.address),
        renderColumns(
          renderTotals({
            'Last bill': data.previous + data.deposit,
            'You paid': `${formatMoney(data.previous)} CR`,
            'Carried over': data.deposit,
            'New charges': data.total,
            'GST included in new charges': data.gst,
          }),
          renderFilled(
            'You owe',
            `<h1>${formatMoney(data.total + data.deposit)}</h1>`,
            `Pay it by ${data.formatDue('d MMM yy')}`,
          ),
        ),
        renderSlip(
          renderColumns(
            renderLines('<b>BPAY</b>', 'Biller code 55501', `Ref ${data.customerNumber}4`),
            renderLines(
              '<b>Bank transfer</b>',
              `BSB ${data.bsb}`,
              `Account ${data.account}`,
              `Reference ${data.customerNumber}`,
            ),
          ),
          `<small>${data.company} ABN ${data.abn}</small>`,
        ),
      ],
    ],
  }),
};
