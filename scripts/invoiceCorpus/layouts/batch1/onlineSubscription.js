const {
  formatMoney,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderPairs,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Cloud',
  build: (data) => ({
    expected: { invoiceNumber: `7F3A${data.serial}C-0007` },
    style: 'font-size:9pt;font-family:Nimbus Sans',
    pages: [
      [
        renderColumns('<h1>Invoice</h1>', `<h1 class="muted">${data.brand}</h1>`),
        renderPairs({
          'Invoice number': `7F3A${data.serial}C-0007`,
          'Date of issue': data.formatIssued('MMMM d, yyyy'),
          'Date due': data.formatDue('MMMM d, yyyy'),
        }),
        renderColumns(
          renderLines(
            `<b>${data.company}</b>`,
            data.street,
            data.suburb,
            'Australia',
            `AU ABN ${data.abn.replace(/ /g, '')}`,
          ),
          renderLines(
            '<b>Bill to</b>',
            data.payer.name,
            data.payer.address,
            `AU ABN ${data.payer.abn}`,
          ),
          '',
        ),
        `<h2>A${formatMoney(data.total)} due ${data.formatDue('MMMM d, yyyy')}</h2><u>Pay online</u>`,
        renderItems(data.items, 'lined'),
        renderTotals(
          {
            Subtotal: data.subtotal,
            'Total excluding tax': data.subtotal,
            [`GST - Australia (10% on A${formatMoney(data.subtotal)})`]: data.gst,
            Total: data.total,
            'Amount due': data.total,
          },
          (cents) => `A${formatMoney(cents)}`,
          'lined',
        ),
        `<p><b>Pay A${formatMoney(data.total)} with a bank transfer</b><br>Bank transfers can take up to 2 business days.</p>`,
        renderPairs({
          'Bank name': data.bank,
          'BSB code': data.bsb.replace('-', ''),
          'Account number': data.account,
          Reference: `7F3A${data.serial}C-0007`,
        }),
        renderFooter(
          `<small>7F3A${data.serial}C-0007 · A${formatMoney(data.total)} due ${data.formatDue('MMMM d, yyyy')}</small>`,
        ),
      ],
    ],
  }),
};
