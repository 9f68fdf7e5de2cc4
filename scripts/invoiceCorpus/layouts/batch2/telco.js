const {
  formatMoney,
  groupDigits,
  renderBox,
  renderColumns,
  renderFilled,
  renderItems,
  renderLines,
  renderRight,
  renderStacked,
} = require('../../markup');

module.exports = {
  trade: 'Telecom',
  build: (data) => ({
    expected: { invoiceNumber: `T311${data.serial}07`, amountCents: data.total + data.previous },
    style: '--accent:#5b2a86',
    pages: [
      [
        renderColumns(
          `<h1 style="color:var(--accent)">${data.brand.toLowerCase()}</h1>`,
          renderRight('<b>Tax Invoice</b>', `<small>${data.company} ABN ${data.abn}</small>`),
        ),
        renderColumns(
          renderLines(data.payer.name.toUpperCase(), data.payer.address),
          renderLines(
            renderStacked('Account number', groupDigits(data.customerNumber, 4)),
            renderStacked('Bill number', `T311${data.serial}07`),
            renderStacked('Bill issued', data.formatIssued('dd MMM yy')),
          ),
        ),
        renderColumns(
          renderBox('Overdue', `<h2>${formatMoney(data.previous)}</h2>`, 'Pay now'),
          '<h1>+</h1>',
          renderBox(
            'New charges',
            `<h2>${formatMoney(data.total)}</h2>`,
            `Due ${data.formatDue('dd MMM yy')}`,
          ),
          '<h1>=</h1>',
          renderFilled('Total to pay', `<h2>${formatMoney(data.total + data.previous)}</h2>`),
        ),
        renderItems(
          data.items.map((item) => ({ ...item, amount: item.amount + item.gst })),
          'lined',
          ['Your services', 'incl. GST'],
        ),
        `GST included in new charges ${formatMoney(data.gst)}<p><small>A $15 late fee applies if we don't receive payment by the due date.</small></p>`,
      ],
      [
        '<h2>Ways to pay</h2>',
        renderColumns(
          renderLines(
            '<b>Direct debit</b>',
            'Set it up online and payments will be',
            'deducted on the due date.',
          ),
          renderLines(
            '<b>BPAY</b>',
            `Biller Code: ${data.drawDigits(6)}`,
            `Ref: ${data.customerNumber}4`,
          ),
          renderLines(
            '<b>EFT</b>',
            `BSB ${data.bsb.replace('-', ' ')}`,
            `Account ${groupDigits(data.account, 3)}`,
            `Reference ${data.customerNumber}`,
          ),
        ),
      ],
    ],
  }),
};
