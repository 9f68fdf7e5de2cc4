const {
  formatMoney,
  formatNumber,
  renderBox,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderStrip,
  renderTable,
} = require('../../markup');

const PRODUCTS =
  `FLOUR BAKERS 12.5KG,OIL CANOLA 20LT,CHIPS 10MM S/CUT 6X2KG,*NAPKIN LUNCH 2PLY WHT,CHEESE TASTY SLICED 1.5KG,BUTTER UNSALTED 1.5KG,*WATER SPARKLING 24X330ML,TOMATO CRUSHED A10,MAYO WHOLE EGG 3.5KG,*FOIL H/DUTY 44CMX150M,SUGAR CASTER 15KG,BERRIES MIXED IQF 1KG,SALMON SMKD SLICED 1KG,*QUICHE MINI ASST 72S,RICE ARBORIO 10KG,HASH BROWN TRIANGLE 2KG,*GLOVES NITRILE MED 100S,FETTA DANISH 2KG,CHICKPEAS A10,*COLA CANS 24X375ML,HONEY PURE 3KG,TORTILLA 12IN 6X12S`.split(
    ',',
  );

module.exports = {
  trade: 'Foodservice',
  build: (data) => {
    const invoiceNumber = `I${data.drawDigits(3)}${data.serial}.SYD`;
    const items = PRODUCTS.map((name) => {
      const [quantity, price] = [data.drawInteger(1, 4), data.drawInteger(1200, 7400)];
      return {
        name,
        quantity,
        price,
        amount: quantity * price,
        gst: name.startsWith('*') ? Math.round((quantity * price) / 10) : 0,
      };
    });
    const sumField = (field, count) =>
      items.slice(0, count).reduce((sum, item) => sum + item[field], 0);
    const [subtotal, gst] = [sumField('amount'), sumField('gst')];
    const orderNumber = data.drawDigits(8);
    const renderHeader = (pageNumber) =>
      renderColumns(
        renderLines(
          `<h1>${data.name}</h1>`,
          `${data.holdingCompany} T/A ${data.name} &ensp; ABN ${data.abn}`,
          `${data.street} ${data.suburb} &ensp; Orders ${data.phone}`,
        ),
        renderBox(
          '<b>Deliver To</b>',
          data.payer.name.toUpperCase(),
          data.payer.address.toUpperCase(),
        ),
        renderRight(
          '<h2>TAX INVOICE</h2>',
          `<h2>${invoiceNumber}</h2>`,
          `Customer Copy - Page ${pageNumber} of 2`,
        ),
      ) +
      renderStrip(
        {
          'Account No': data.customerNumber,
          'Customer ABN': data.payer.abn,
          'Order No': orderNumber,
          'Cust Ref': 'KITCHEN',
          'Run/Drop': '212/14',
          'Inv Date': data.formatIssued('dd-MMM-yy'),
          Terms: `${data.termDays} DAYS FROM INV`,
        },
        'grid shaded',
      );
    const renderProducts = (start, end) =>
      renderTable(
        'shaded',
        [
          'Code',
          'Description',
          'Ordered',
          'Supplied',
          'Unit Price',
          'Excl Value',
          'GST',
          'Total Value',
        ],
        items
          .slice(start, end)
          .map((item) => [
            data.drawDigits(6),
            item.name,
            item.quantity,
            item.quantity,
            ...[item.price, item.amount, item.gst, item.amount + item.gst].map(formatNumber),
          ]),
      );
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.holdingCompany],
        amountCents: subtotal + gst,
        gstCents: gst,
      },
      size: [297, 210],
      style: 'font:9.5pt/1.15 Nimbus Sans Narrow',
      pages: [
        [
          renderHeader(1),
          renderProducts(0, 16),
          renderFooter(
            renderRight(
              `Carried forward ${formatNumber(sumField('amount', 16) + sumField('gst', 16))} &emsp; <b>CONTINUED...</b>`,
            ),
          ),
        ],
        [
          renderHeader(2),
          renderProducts(16),
          '* = GST applies',
          renderFooter(
            renderStrip(
              {
                Cartons: sumField('quantity'),
                'Temp °C': '',
                'Received By': '',
                'Total Excl GST': formatNumber(subtotal),
                'Total GST': formatNumber(gst),
                'Invoice Total': `<b>${formatMoney(subtotal + gst)}</b>`,
              },
              'grid centred',
            ),
            `EFT PAYMENTS: ${data.bank.toUpperCase()} BSB ${data.bsb} ACCT ${data.account}. QUOTE ACCOUNT ${data.customerNumber} AS REFERENCE.`,
            'Claims must be made within 24 hours of delivery. Chilled and frozen goods are not returnable once accepted. Title does not pass until paid in full.',
          ),
        ],
      ],
    };
  },
};
