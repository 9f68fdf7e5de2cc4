const {
  formatMoney,
  renderColumns,
  renderFilled,
  renderItems,
  renderLines,
  renderPairs,
  renderSlip,
  renderStacked,
} = require('../../markup');

module.exports = {
  trade: 'Water',
  build: (data) => ({
    expected: {
      bsb: null,
      accountNumber: null,
      supplierName: [data.name, `${data.name} Corporation`],
      invoiceNumber: `77${data.serial}01`,
      amountCents: data.subtotal,
      gstCents: [0, null],
    },
    style: '--accent:#0a79b8',
    pages: [
      [
        renderColumns(
          `<h1 style="color:var(--accent)">${data.name}</h1>`,
          renderPairs({ Faults: '13 20 90', Enquiries: '1300 555 012' }),
        ),
        renderColumns(
          renderStacked('Last bill', formatMoney(data.previous)),
          renderStacked('Payments', formatMoney(data.previous)),
          renderStacked('Balance', '$0.00'),
          renderStacked('This bill', formatMoney(data.subtotal)),
          renderFilled(
            'Please pay',
            `<h1>${formatMoney(data.subtotal)}</h1>`,
            'by',
            `<h2>${data.formatDue('dd/MM/yy')}</h2>`,
          ),
        ),
        renderLines(
          data.payer.name,
          data.payer.address,
          `<br>Tax invoice no. 77${data.serial}01 &nbsp; Date of issue ${data.formatIssued('d MMMM yyyy')}`,
          `Account number ${data.customerNumber}`,
        ),
        renderItems(data.items, 'lined', ['Fixed and usage charges - GST free', '$']),
        `<p>Next meter reading due ${data.formatOffset(90, 'd MMM yyyy')}. Average daily cost $6.12.</p>`,
        renderSlip(
          `BPAY Biller code: ${data.drawDigits(5)} Ref no: ${data.customerNumber}`,
          `<small>${data.name} Corporation ABN ${data.abn}</small>`,
        ),
      ],
    ],
  }),
};
