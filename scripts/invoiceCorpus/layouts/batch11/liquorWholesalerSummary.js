const {
  formatNumber,
  renderBlock,
  renderBox,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const PRODUCTS = [
  'HILLCREST SHIRAZ 12X750ML',
  'ESTUARY SAUV BLANC 12X750ML',
  'KING VLY PROSECCO 6X750ML',
  'RIDGE PINOT NOIR 12X750ML',
  'COASTAL ROSE 12X750ML',
];

module.exports = {
  trade: 'Liquor Merchants',
  build: (data) => {
    const wineTax = data.items.reduce((sum, item) => sum + Math.round(item.amount * 0.29), 0);
    const cartonCount = data.items.reduce((sum, item) => sum + item.quantity, 0);
    const freight = cartonCount * 210;
    const taxable = data.subtotal + wineTax + freight + 650;
    const gstCents = Math.round(taxable / 10);
    const amountCents = taxable + gstCents;
    const renderHeader = (pageNumber) =>
      renderLines(
        renderBlock(
          'display:flex;justify-content:space-between;border-bottom:4px double;align-items:baseline',
          `<h1>${data.name}</h1>`,
          `ABN ${data.abn} &nbsp; Wholesale Lic. LIQW880010442`,
          '<h2>TAX INVOICE</h2>',
        ),
        renderStrip({
          Customer: `${data.payer.name}<br>${data.payer.address}`,
          'Licence No': 'LIQO660031187',
          'Cust No': data.customerNumber,
          'Load/Drop': '418/06',
          'Doc Date': data.formatIssued('ddMMMyy').toUpperCase(),
          'Doc No': `77${data.serial}`,
          Page: pageNumber,
        }),
      );
    return {
      expected: {
        invoiceNumber: `77${data.serial}`,
        amountCents,
        gstCents,
        bsb: null,
        accountNumber: null,
      },
      size: [297, 210],
      style: 'font:10pt Nimbus Sans Narrow',
      pages: [
        [
          renderHeader(1),
          renderTable(
            'lined figures',
            [
              'Product',
              'Ctns',
              'Btls',
              'Base Cost',
              'Allowance',
              'Net Value',
              'WET',
              'Value incl WET',
            ],
            data.items.map((item, index) => [
              `${data.drawDigits(6)} ${PRODUCTS[index]}`,
              item.quantity,
              0,
              ...[
                item.price + 400,
                400,
                item.amount,
                Math.round(item.amount * 0.29),
                item.amount + Math.round(item.amount * 0.29),
              ].map(formatNumber),
            ]),
          ),
          renderTotals({ 'PAGE TOTAL': data.subtotal + wineTax }, formatNumber),
          renderFooter(renderCentred('*** SEE LAST PAGE FOR INVOICE SUMMARY ***')),
        ],
        [
          renderHeader(2),
          renderColumns(
            renderPairs(
              {
                'Beer cartons': 0,
                'Wine cartons': cartonCount,
                'Spirit cartons': 0,
                'Pallets in/out': '0/0',
              },
              'grid',
            ),
            renderTotals(
              {
                'Net product value': data.subtotal,
                'WET @ 29%': wineTax,
                'Carton freight': freight,
                'Admin fee': 650,
                'Value subject to GST': taxable,
                'GST @ 10%': gstCents,
                'TOTAL PAYABLE': amountCents,
              },
              formatNumber,
              'lined',
            ),
          ),
          renderBox(
            `PAYMENT TO REACH US NO LATER THAN ${data.formatDue('ddMMMyy').toUpperCase()}`,
            `BPAY Biller Code ${data.drawDigits(6)} &nbsp; Customer Ref ${data.customerNumber}51. Card payments ${data.phone}, 1.2% surcharge.`,
          ),
          renderFooter(
            `${data.company}, ${data.street}, ${data.suburb}. Breakages must be noted on the carrier's manifest.`,
          ),
        ],
      ],
    };
  },
};
