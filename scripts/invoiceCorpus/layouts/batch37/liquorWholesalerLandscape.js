const markup = require('../../markup');

const { formatNumber } = markup;

const PRODUCTS = `VODKA 37.5% 700ML, LONDON DRY GIN 700ML, BOURBON 40% 1L, DARK RUM UP 700ML,
  BLENDED SCOTCH 700ML, TEQUILA BLANCO 700ML, COFFEE LIQUEUR 700ML, APERITIVO 700ML, RTD COLA 375ML,
  MEXICAN LAGER 355ML, STOUT CAN 440ML, SELTZER LIME 330ML, SAUV BLANC 750ML, SHIRAZ 750ML,
  PROSECCO NV 750ML, PINOT GRIGIO 750ML, ROSE DRY 750ML, TAWNY 750ML`.split(/,\s+/);

module.exports = {
  trade: 'Liquor Marketers',
  build: (data) => {
    const invoiceNumber = `73${data.serial}`;
    const items = PRODUCTS.map((name, index) => {
      const [quantity, price] = [data.drawInteger(1, 4), data.drawInteger(4800, 29000)];
      const amount = quantity * price;
      const wineTax = index > 11 ? Math.round(amount * 0.29) : 0;
      return { name, quantity, price, amount, wineTax, gst: Math.round((amount + wineTax) / 10) };
    });
    const sumField = (field) => items.reduce((sum, item) => sum + item[field], 0);
    const gstCents = sumField('gst') + 385;
    const amountCents = sumField('amount') + sumField('wineTax') + 3850 + gstCents;
    const rows = items.map(({ name, quantity, price, amount, wineTax, gst }) => [
      `${data.drawDigits(6)} ${name}`,
      quantity,
      ...[price, amount, wineTax, gst, amount + wineTax + gst].map(formatNumber),
    ]);
    const headings = ['ITEM', 'CTNS', 'CTN COST', 'EXT COST', 'WET', 'GST', 'TOTAL INC'];
    const renderHeader = (pageNumber) =>
      markup.renderColumns(
        `<h2>${data.company.toUpperCase()}</h2>A.B.N. ${data.abn}<br>${data.street} ${data.suburb}<br>ORDERS ${data.phone}`,
        `SOLD TO: ${data.payer.name.toUpperCase()}<br>${data.payer.address}<br>ABN ${data.payer.abn}`,
        '<h2>TAX INVOICE</h2>CUSTOMER COPY',
      ) +
      markup.renderStrip(
        {
          'CUST NO': data.customerNumber,
          'LICENCE NO': 'LIQH400118262',
          'ORDER REF': `W${data.serial}4`,
          'RUN/DROP': '214/06',
          'INV DATE': data.formatIssued('ddMMMyy').toUpperCase(),
          'INVOICE NO': invoiceNumber,
          PAGE: pageNumber,
        },
        'grid',
      );
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      size: [297, 210],
      style: 'font:8.5pt Liberation Mono',
      pages: [
        [
          renderHeader(1),
          markup.renderTable('figures shaded', headings, rows.slice(0, 14)),
          markup.renderFooter('*** CONTINUED ON NEXT PAGE ***'),
        ],
        [
          renderHeader(2),
          markup.renderTable('figures shaded', headings, rows.slice(14)),
          markup.renderStrip(
            {
              'TOTAL CTNS': sumField('quantity'),
              'GOODS VALUE': formatNumber(sumField('amount')),
              'TOTAL WET': formatNumber(sumField('wineTax')),
              'FREIGHT/ADMIN': '38.50',
              'TOTAL GST': formatNumber(gstCents),
              'INVOICE TOTAL': formatNumber(amountCents),
            },
            'grid centred',
          ),
          `<p>PAYMENT MUST REACH US BY ${data.formatDue('dd/MM/yy')} OR A FINANCE FEE OF 0.75% APPLIES.<br>EFT TO ${data.bank.toUpperCase()} BSB ${data.bsb} A/C ${data.account} QUOTING CUST NO ${data.customerNumber}</p>`,
          markup.renderFooter(
            'CLAIMS FOR SHORTS OR BREAKAGES WITHIN 48 HRS. TITLE DOES NOT PASS UNTIL PAID IN FULL.',
          ),
        ],
      ],
    };
  },
};
