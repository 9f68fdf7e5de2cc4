const {
  formatMoney,
  renderBox,
  renderColumns,
  renderFilled,
  renderItems,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
} = require('../../markup');

module.exports = {
  trade: 'Gas',
  build: (data) => ({
    expected: { invoiceNumber: `4${data.serial}018`, amountCents: data.total + data.previous },
    pages: [
      [
        renderColumns(
          `<h1>${data.name}</h1>`,
          renderRight('Emergencies 1800 555 019', 'Accounts 131 555'),
        ),
        renderColumns(
          renderLines(data.payer.name, data.payer.address),
          renderPairs({
            'Account number': data.customerNumber,
            'Tax invoice': `4${data.serial}018`,
            Issued: data.formatIssued('d MMM yy'),
          }),
        ),
        renderColumns(
          renderBox('Last bill', formatMoney(data.previous + 20000)),
          '−',
          renderBox('You paid', '$200.00'),
          '+',
          renderBox('New charges', formatMoney(data.total)),
          '=',
          renderFilled(
            'Please pay',
            `<b>${formatMoney(data.total + data.previous)}</b>`,
            `by ${data.formatDue('d MMM yy')}`,
          ),
        ),
        renderItems(data.items, 'lined'),
        `<p>New charges include GST of ${formatMoney(data.gst)}. A late fee of $15.00 applies to overdue accounts.</p>`,
        renderSlip(
          renderColumns(
            renderLines(
              '<b>BPAY</b>',
              `Biller Code: ${data.drawDigits(6)}`,
              `Ref: ${data.customerNumber}4`,
            ),
            renderLines(
              '<b>Bank transfer</b>',
              `BSB ${data.bsb}`,
              `Acct ${data.account}`,
              `Ref ${data.customerNumber}`,
            ),
            renderLines('<b>By phone</b>', 'Call 1300 555 210', `Account ${data.customerNumber}`),
          ),
          `<small>${data.company} ABN ${data.abn}</small>`,
        ),
      ],
    ],
  }),
};
