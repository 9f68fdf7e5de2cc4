const {
  formatNumber,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Workwear',
  build: (data) => ({
    expected: { invoiceNumber: `INV/2026/${data.serial}`, amountCents: data.total - data.deposit },
    pages: [
      [
        renderRight(data.company, data.street, data.suburb, 'Australia'),
        renderBlock(
          'margin:30px 0 20px 55%',
          data.payer.name,
          data.payer.address,
          `ABN: ${data.payer.abn.replace(/ /g, '')}`,
        ),
        `<h1>Tax Invoice INV/2026/${data.serial}</h1>`,
        renderColumns(
          renderLines('<b>Invoice Date:</b>', data.formatIssued()),
          renderLines('<b>Due Date:</b>', data.formatDue()),
          renderLines('<b>Source:</b>', `S0${data.drawDigits(4)}`),
        ),
        renderItems(data.items, 'lined'),
        renderTotals({
          'Untaxed Amount': `$ ${formatNumber(data.subtotal)}`,
          'GST 10%': `$ ${formatNumber(data.gst)}`,
          Total: `$ ${formatNumber(data.total)}`,
          [`<i>Paid on ${data.formatIssued()}</i>`]: `$ ${formatNumber(data.deposit)}`,
          'Amount Due': `$ ${formatNumber(data.total - data.deposit)}`,
        }),
        `<p>Payment communication: <b>INV/2026/${data.serial}</b><br>on this account: <b>${data.bsb} ${data.account} - ${data.bank}</b></p>`,
        renderFooter(
          renderCentred(`${data.phone} ${data.email} ABN: ${data.abn.replace(/ /g, '')}`),
        ),
      ],
    ],
  }),
};
