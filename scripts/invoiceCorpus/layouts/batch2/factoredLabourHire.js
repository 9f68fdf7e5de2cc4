const {
  renderBox,
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Staffing',
  build: (data) => ({
    expected: { invoiceNumber: `${data.serial}0` },
    pages: [
      [
        renderColumns(
          renderLines(
            '<h1>TAX INVOICE</h1>',
            `Number ${data.serial}0`,
            `Dated ${data.formatIssued('d MMM yyyy')}`,
            `Week ending ${data.formatOffset(-3, 'd MMM yyyy')}`,
          ),
          renderRight(`<h2>${data.company}</h2>`, `A.B.N. ${data.abn}`, data.street, data.suburb),
        ),
        renderPairs({
          Client: data.payer.name,
          'Client ABN': data.payer.abn,
          'Trading terms': `${data.termDays} days nett`,
        }),
        renderItems(data.items, 'lined', ['Candidate / shift', 'Hours', 'Rate', 'Total']),
        renderTotals({
          'Total hours': `${data.items.reduce((sum, item) => sum + item.quantity, 0)}.00`,
          Total: data.subtotal,
          'GST payable': data.gst,
          'Total payable': data.total,
        }),
        renderBox(
          `<b>NOTICE OF ASSIGNMENT</b> This debt has been assigned to Pinnacle Debtor Finance Limited ABN ${data.drawAbn()}, and only payment to the following account will discharge it. ${data.bank} BSB ${data.bsb} Account ${data.account}. Disputes must be raised within 3 days.`,
        ),
      ],
    ],
  }),
};
