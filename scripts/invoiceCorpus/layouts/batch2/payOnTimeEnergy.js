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
  trade: 'Gas',
  build: (data) => ({
    expected: { invoiceNumber: `${data.serial}5518` },
    style: '--accent:#c8102e',
    pages: [
      [
        renderColumns(
          renderLines(`<h1>${data.name}</h1>`, 'Energy for small business'),
          renderPairs({
            'Your account no.': data.customerNumber,
            'Tax invoice': `${data.serial}5518`,
            'Issue date': data.formatIssued('d MMM yy'),
          }),
        ),
        renderColumns(
          renderLines(data.payer.name, data.payer.address),
          renderFilled(
            renderPairs({
              'DUE DATE': `<b>${data.formatDue('d MMM yy')}</b>`,
              'AMOUNT DUE': `<b>${formatMoney(data.total)}</b>`,
              'If paid after the due date': formatMoney(data.total + 1200),
            }),
          ),
        ),
        renderTotals(
          {
            'Opening balance': data.previous,
            'Payment received - thank you': `${formatMoney(data.previous)} CR`,
            'Balance carried forward': 0,
            [`New charges (incl. GST of ${formatMoney(data.gst)})`]: data.total,
            'Account balance': data.total,
          },
          formatMoney,
          'lined',
        ),
        renderSlip(
          renderColumns(
            renderLines(
              '<b>Bank transfer</b>',
              `BSB: ${data.bsb}`,
              `Acc no: ${data.account}`,
              `Ref: ${data.customerNumber}`,
            ),
            renderLines('<b>Mail</b>', 'Make cheques payable to', data.company),
            renderLines('<b>Card</b>', 'A 0.45% fee applies'),
          ),
          `<small>${data.company} ABN ${data.abn}</small>`,
        ),
      ],
    ],
  }),
};
