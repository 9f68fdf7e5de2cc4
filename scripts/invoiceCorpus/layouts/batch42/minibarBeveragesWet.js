const {
  formatNumber,
  renderCentred,
  renderColumns,
  renderPairs,
  renderStrip,
  renderTable,
} = require('../../markup');

const PRODUCTS = [
  ['SHIRAZ 187ML 24PK', 6840, true],
  ['SPARKLING BRUT 200ML 24PK', 9120, true],
  ['LAGER STUBBY 375ML 24PK', 4935, false],
  ['PALE ALE CAN 375ML 24PK', 5890, false],
  ['GIN & TONIC 250ML 24PK', 8875, false],
  ['COLA CAN 375ML 24PK', 2760, false],
];

module.exports = {
  trade: 'Liquor Wholesalers',
  build: (data) => {
    const invoiceNumber = `07-${data.serial}3`;
    const lines = PRODUCTS.map(([name, price, isWine]) => {
      const quantity = data.drawInteger(1, 4);
      const [amount, wet] = [quantity * price, isWine ? Math.round(quantity * price * 0.29) : 0];
      const gst = Math.round((amount + wet) / 10);
      const prices = [price, amount, wet, gst, amount + wet + gst].map(formatNumber);
      const cells = [`${data.drawDigits(6)} ${name}`, quantity, ...prices];
      return { quantity, amount, wet, gst, cells };
    });
    const sumField = (field) => lines.reduce((sum, line) => sum + line[field], 0);
    const gstCents = sumField('gst') + 120;
    const amountCents = sumField('amount') + sumField('wet') + 1200 + gstCents;
    return {
      expected: { invoiceNumber, amountCents, gstCents, bsb: null, accountNumber: null },
      style: 'font:7.5pt/1.35 DejaVu Sans Mono',
      pages: [
        [
          renderCentred(
            `<h1 style="font-family:URW Bookman">${data.company}</h1>`,
            `${data.street} ${data.suburb} PH ${data.phone}`,
            `ABN: ${data.abn} &nbsp; W/SALE LIC LIQW8800${data.drawDigits(5)}`,
          ),
          renderColumns(
            `<div style="border:1px solid #444;padding:8px 10px;text-transform:uppercase">Invoice to<br>${data.payer.name}<br>${data.payer.address}<br>ABN: ${data.payer.abn}<br>Licence: LIQO6240${data.drawDigits(5)}</div>`,
            renderPairs({
              '<b>TAX INVOICE</b>': `<b>${invoiceNumber}</b>`,
              DATE: data.formatIssued('ddMMMyy').toUpperCase(),
              CUSTOMER: data.customerNumber,
              'PICK SLIP': data.drawDigits(6),
              'CUST ORDER': 'MINIBAR',
            }),
          ),
          renderTable(
            'figures shaded',
            ['PRODUCT', 'CASES', 'CASE COST', 'EXT COST', 'WET', 'GST', 'INC TAX'],
            lines.map((line) => line.cells),
          ),
          '<p>** OUT OF STOCK, PLEASE REORDER ** SAUV BLANC 187ML 24PK</p><div style="height:180px"></div>',
          renderStrip(
            {
              CASES: sumField('quantity'),
              GOODS: formatNumber(sumField('amount')),
              'TOTAL WET': formatNumber(sumField('wet')),
              FREIGHT: '12.00',
              'TOTAL GST': formatNumber(gstCents),
              'INVOICE TOTAL': `<b>${formatNumber(amountCents)}</b>`,
            },
            'grid centred',
          ),
          `<p>THIS INVOICE WILL BE DIRECT DEBITED FROM YOUR NOMINATED ACCOUNT ENDING ${data.drawDigits(3)} ON ${data.formatDue('dd/MM/yy')}. DISHONOUR FEE $35.00.</p><p>PRICES INCLUDE CONTAINER DEPOSIT SCHEME CHARGES. BREAKAGES MUST BE NOTED ON THE CARRIER'S MANIFEST.</p><p>SIGNED ______________________ PRINT NAME ______________________</p>`,
        ],
      ],
    };
  },
};
