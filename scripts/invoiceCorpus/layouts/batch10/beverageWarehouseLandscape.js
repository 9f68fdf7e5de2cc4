const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

const PRODUCTS = [
  'Ginger beer 24x330ml',
  'Tonic 24x200ml',
  'Kombucha 12x330ml',
  'Vanilla syrup 6x750ml',
  'Lemon soda 24x330ml',
  'Iced tea 12x500ml',
  'Cola 24x300ml',
];

module.exports = {
  trade: 'Beverage Distributors',
  build: (data) => {
    const invoiceNumber = `SI-000${data.serial}`;
    const items = data
      .drawItems(16)
      .map(({ quantity }, index) => ({
        name: PRODUCTS[index % PRODUCTS.length],
        quantity,
        price: data.drawInteger(28, 85) * 100,
      }));
    const subtotal = items.reduce((sum, item) => sum + (item.quantity * item.price * 9) / 10, 0);
    const gst = (subtotal + 1500) / 10;
    const rows = items.map((item, index) => [
      index + 1,
      `BV-${data.drawDigits(5)}`,
      item.name,
      data.drawDigits(6),
      item.quantity.toFixed(2),
      'CTN',
      formatNumber(item.price),
      '10%',
      formatNumber((item.quantity * item.price * 9) / 10),
      '10%',
    ]);
    const renderProducts = (pageRows) =>
      renderTable(
        'lined shaded',
        [
          'Ln',
          'Product Code',
          'Product Description',
          'Batch',
          'Qty',
          'UOM',
          'Price',
          'Disc',
          'Total',
          'Tax %',
        ],
        pageRows,
      );
    const header = renderColumns(
      `<h1>${data.company}</h1>`,
      `<h2>Tax Invoice&emsp;${invoiceNumber}</h2>`,
    );
    return {
      expected: { invoiceNumber, amountCents: subtotal + 1500 + gst, gstCents: gst },
      size: [297, 210],
      style: 'font:8pt Liberation Sans',
      pages: [
        [
          header,
          renderColumns(
            renderLines(
              data.street,
              data.suburb,
              `Phone: ${data.phone}`,
              `GST/ABN No: ${data.abn}`,
            ),
            renderLines(
              '<b>Deliver To:</b>',
              data.payer.name,
              data.payer.address,
              'Rear dock before 10am',
            ),
            renderPairs({
              'Customer Code:': data.customerNumber,
              'Customer ABN:': data.payer.abn,
              'Customer Ref:': `WEB${data.drawDigits(5)}`,
              'Order Number:': `SO-000${data.drawDigits(5)}`,
            }),
            renderPairs({
              'Order Date:': data.formatOffset(-2),
              'Required Date:': data.formatOffset(1),
              'Invoice Date:': data.formatIssued(),
              'Warehouse:': 'MAIN',
            }),
          ),
          renderProducts(rows.slice(0, 13)),
          renderFooter(renderRight('Page 1 of 2')),
        ],
        [
          header,
          renderProducts(rows.slice(13)),
          renderColumns(
            renderLines(
              `<b>Payment Terms:</b> ${data.termDays} Days`,
              `<b>Due Date:</b> ${data.formatDue()}`,
              '<br><b>Comments:</b> Prices include container deposit scheme levy.',
            ),
            renderPairs({
              'Bank Name:': data.bank,
              'Bank Branch:': data.bsb,
              'Account Name:': data.company,
              'Account Number:': data.account,
            }),
            renderTotals(
              {
                'Product Sub Total': subtotal,
                'Charge Sub Total (Freight)': 1500,
                'Sub Total': subtotal + 1500,
                'Tax Total': gst,
                'Total (AUD)': subtotal + 1500 + gst,
              },
              formatNumber,
              'lined',
            ),
          ),
          renderFooter(
            'Title in the goods does not pass until payment is received in full. A security interest may be registered on the PPSR.',
            renderRight('Page 2 of 2'),
          ),
        ],
      ],
    };
  },
};
