const {
  formatMoney,
  groupDigits,
  renderCentred,
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Eggs',
  build: (data) => ({
    expected: { invoiceNumber: `E${data.serial}`, amountCents: data.subtotal, gstCents: [0, null] },
    style: 'font:10pt Liberation Serif',
    pages: [
      [
        renderCentred(
          `<h2>${data.company}</h2>`,
          `${data.street}, ${data.suburb}`,
          `ABN ${data.abn}`,
          '<h3>INVOICE</h3>',
        ),
        renderColumns(
          renderLines('Deliver to:', data.payer.name, `ABN ${data.payer.abn}`),
          renderPairs({
            'Docket/Inv No': `E${data.serial}`,
            Delivered: data.formatIssued('dd/MM/yy'),
            'Cust A/C': data.customerNumber,
            Terms: `Nett ${data.termDays} days`,
          }),
        ),
        renderItems(data.items, 'grid'),
        renderTotals({ 'GST free goods': data.subtotal, GST: 0, 'This delivery': data.subtotal }),
        `<p>For your information, your account stands at ${formatMoney(data.subtotal + data.previous)} including this invoice.</p>`,
        `<p>Pay online to ${data.bank} BSB ${data.bsb.replace('-', ' ')} A/C ${groupDigits(data.account, 3)}</p>`,
      ],
    ],
  }),
};
