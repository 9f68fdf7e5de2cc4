const {
  formatMoney,
  groupDigits,
  renderBlock,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Flowers',
  build: (data) => {
    const invoiceNumber = `00${data.drawInteger(21, 98)}`;
    const products = [
      'Counter arrangement',
      'Bud vases, set of twelve',
      'Dried native install',
      'Window garland',
      'Function table flowers',
    ];
    const rows = data.items.map((item, index) => [
      products[index],
      item.quantity,
      formatMoney(item.price),
      formatMoney(item.amount),
    ]);
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.person],
        amountCents: data.subtotal,
        gstCents: [0, null],
      },
      style: 'font:10.5pt URW Gothic;background:#f5f2ea',
      pages: [
        [
          renderColumns(
            renderBlock('font:italic 58pt P052', data.person[0]),
            renderBlock('font:38pt C059;letter-spacing:3px;margin-top:14px', 'INVOICE'),
          ),
          renderColumns(
            renderLines(
              '<b>BILLED TO:</b>',
              'Harbour Lane Cafe',
              '+61 2 5550 1180',
              data.payer.address,
            ),
            renderRight(`Invoice No. ${invoiceNumber}`, data.formatIssued('d MMMM yyyy')),
          ),
          '<div style="height:14mm"></div>',
          renderTable('lined figures', ['Item', 'Quantity', 'Unit Price', 'Total'], rows),
          renderTotals({
            '<b>Subtotal</b>': data.subtotal,
            '<b>Tax (0%)</b>': '$0',
            '<h2>Total</h2>': `<h2>${formatMoney(data.subtotal)}</h2>`,
          }),
          renderFooter(
            renderBlock('font:italic 28pt P052;margin-bottom:12mm', 'Thank you!'),
            renderColumns(
              renderLines(
                '<b>PAYMENT INFORMATION</b>',
                data.bank,
                `Account Name: ${data.person}`,
                `BSB: ${data.bsb.replace('-', ' ')}`,
                `Account No.: ${groupDigits(data.account, 4)}`,
                `Pay by: ${data.formatDue('d MMMM yyyy')}`,
              ),
              renderRight(
                '<br><br>',
                renderBlock('font:17pt C059', data.person),
                `${data.street}, ${data.suburb}`,
                `ABN ${data.abn}`,
              ),
            ),
          ),
        ],
      ],
    };
  },
};
