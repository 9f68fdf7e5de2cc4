const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const PRODUCTS = [
  'Full cream milk 2L',
  '*Sparkling water 24x330ml',
  'Plain flour 12.5kg',
  'Fetta Danish 2kg',
  '*Choc brownie slab',
  'Olive oil EV 4L',
  'Free range eggs 15doz',
  '*Napkins 1ply ctn',
  'Haloumi 750g',
  'Caster sugar 15kg',
  'Cultured butter 1kg',
];

module.exports = {
  trade: 'Providores',
  build: (data) => {
    const items = data.drawItems(22).map((item, index) => {
      const product = PRODUCTS[index % PRODUCTS.length];
      const price = data.drawInteger(60, 900) * 10;
      const amount = price * item.quantity;
      return {
        ...item,
        name: `${data.formatOffset(index < 11 ? -7 : -3, 'dd/MM')} ${product.replace('*', '')}`,
        price,
        amount,
        gst: product.startsWith('*') ? amount / 10 : 0,
      };
    });
    const subtotal = items.reduce((sum, item) => sum + item.amount, 0);
    const gst = items.reduce((sum, item) => sum + item.gst, 0);
    const credit = data.drawInteger(12, 90) * 100;
    const invoiceNumber = `INV-${data.serial}`;
    const renderProducts = (pageItems) =>
      renderTable(
        'figures lined',
        ['Description', 'Quantity', 'Unit Price', 'GST', 'Amount AUD'],
        pageItems.map((item) => [
          item.name,
          item.quantity.toFixed(2),
          formatNumber(item.price),
          item.gst ? '10%' : 'GST Free',
          formatNumber(item.amount),
        ]),
      );
    const footer = renderFooter(
      `<small>ABN: ${data.abn}. Registered Office: ${data.street}, ${data.suburb}, Australia.</small>`,
    );
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.holdingCompany],
        amountCents: subtotal + gst - credit,
        gstCents: gst,
      },
      style: 'font:9pt DejaVu Sans',
      pages: [
        [
          renderColumns(
            '<h1 style="font-weight:400">Tax Invoice</h1>',
            renderRight(
              `<b>${data.holdingCompany} T/A ${data.name}</b>`,
              data.street,
              data.suburb,
              data.phone,
            ),
          ),
          renderLines('<b>Bill to</b>', data.payer.name, data.payer.address),
          renderStrip({
            'Amount due': `<h2>${formatMoney(subtotal + gst - credit)}</h2>`,
            'Due date': `<h2>${data.formatDue('d MMM yyyy')}</h2>`,
            'Issue date': data.formatIssued('d MMM yyyy'),
            'Invoice number': invoiceNumber,
            Reference: `W/E ${data.formatOffset(-1, 'dd.MM')}`,
          }),
          '<p><u style="color:#0a6cc2">View and pay online</u></p>',
          renderProducts(items.slice(0, 19)),
          footer,
        ],
        [
          renderProducts(items.slice(19)),
          renderTotals(
            {
              Subtotal: subtotal,
              'Total GST 10%': gst,
              'Invoice Total AUD': subtotal + gst,
              'Less Amount Credited': credit,
              'Amount Due AUD': subtotal + gst - credit,
            },
            formatNumber,
          ),
          renderBlock(
            'margin-top:30px',
            '<b>PLEASE NOTE OUR BANK DETAILS HAVE CHANGED</b>',
            `Account Name: ${data.holdingCompany}`,
            `BSB: ${data.bsb.replace('-', '')}`,
            `Account Number: ${data.account}`,
            `Remittances to ${data.email}`,
            '<br>Shortages must be reported within 24 hours of delivery. Accounts more than 14 days overdue will be placed on stop supply.',
          ),
          footer,
        ],
      ],
    };
  },
};
