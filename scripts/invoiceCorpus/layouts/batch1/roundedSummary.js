const {
  formatMoney,
  renderColumns,
  renderItems,
  renderPairs,
  renderRight,
  renderStacked,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Bookkeeping',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.person],
      invoiceNumber: `INV${data.serial}`,
      amountCents: data.total - data.deposit,
    },
    style: '--accent:#2f7d5b',
    pages: [
      [
        renderColumns(
          '',
          renderRight(
            '<h1>TAX INVOICE</h1>',
            `<b>${data.name}</b>`,
            data.person,
            `ABN ${data.abn}`,
            data.mobile,
          ),
        ),
        renderColumns(
          renderStacked('BILL TO', `${data.payer.name}<br>${data.payer.address}`),
          renderPairs({
            'Invoice Number:': `INV${data.serial}`,
            'P.O./S.O. Number:': data.drawDigits(5),
            'Invoice Date:': data.formatIssued('MMMM d, yyyy'),
            'Payment Due:': data.formatDue('MMMM d, yyyy'),
            'Amount Due (AUD):': formatMoney(data.total - data.deposit),
          }),
        ),
        renderItems(data.items, 'banded', ['Services', 'Hours', 'Rate', 'Amount']),
        renderTotals({
          'Subtotal:': data.subtotal,
          [`GST 10% (${data.abn}):`]: data.gst,
          'Total:': data.total,
          [`Payment on ${data.formatIssued('MMMM d, yyyy')} using a bank payment:`]: data.deposit,
          'Amount Due (AUD):': data.total - data.deposit,
        }),
        `<p><b>Notes / Terms</b><br>${data.person}<br>BSB - ${data.bsb.replace('-', '')}<br>ACC - ${data.account}</p>`,
      ],
    ],
  }),
};
