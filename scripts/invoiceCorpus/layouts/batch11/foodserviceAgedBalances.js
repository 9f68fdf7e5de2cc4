const {
  formatNumber,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderStrip,
  renderTable,
} = require('../../markup');

const GROCERIES = [
  'CHIPS 10MM S/CUT 6X2KG',
  'BACON RINDLESS 5KG',
  'CHEESE TASTY SLICED 1.5KG',
  'FLOUR BAKERS 12.5KG',
  'OIL CANOLA 20LT',
  'TOMATO CRUSHED A10',
  'BUTTER UNSALTED 5KG',
  'CHICKEN BREAST S/OFF 5KG',
  '*COLA CANS 24X375ML',
  '*BANANA BREAD SLICED 2KG',
  '*FOIL CATERING 44CMX150M',
];

module.exports = {
  trade: 'Foodservice',
  build: (data) => {
    const items = GROCERIES.map((name) => {
      const [quantity, price] = [data.drawInteger(1, 4), data.drawInteger(180, 790) * 10];
      return {
        name,
        quantity,
        price,
        amount: quantity * price,
        gst: name.startsWith('*') ? (quantity * price) / 10 : 0,
      };
    });
    const subtotal = items.reduce((sum, item) => sum + item.amount, 0);
    const gstCents = items.reduce((sum, item) => sum + item.gst, 0);
    const amountCents = subtotal + gstCents;
    return {
      expected: { invoiceNumber: `I${data.serial}08.SYD`, amountCents, gstCents },
      style: 'font:8pt DejaVu Sans Mono',
      pages: [
        [
          renderCentred(
            `<h2>${data.company.toUpperCase()}</h2>`,
            `${data.street} ${data.suburb} ABN ${data.abn}`,
            `ORDERS ${data.phone} &nbsp; FOOD AUTHORITY LIC ${data.drawDigits(5)}`,
          ),
          renderColumns(
            renderLines(
              `CUST ${data.customerNumber}`,
              data.payer.name.toUpperCase(),
              data.payer.address.toUpperCase(),
              'KEY 114 - GOODS IN COOLROOM',
            ),
            renderLines('RUN 07 DROP 12', 'TEMP CHL ____ FRZ ____'),
            renderRight(
              `<b>TAX INVOICE I${data.serial}08.SYD</b>`,
              data.formatIssued('EEE dd/MM/yyyy').toUpperCase(),
              `${data.termDays} DAYS FROM INVOICE`,
            ),
          ),
          renderBlock(
            'border:dashed;border-width:1px 0;height:125mm',
            renderTable(
              'figures',
              ['CODE / DESCRIPTION', 'ORD', 'SUP', 'UNIT', 'PRICE', 'EXCL', 'GST', 'VALUE'],
              [
                ...items.map((item) => [
                  `${data.drawDigits(5)} ${item.name}`,
                  item.quantity,
                  item.quantity,
                  'EA',
                  ...[item.price, item.amount, item.gst, item.amount + item.gst].map(formatNumber),
                ]),
                ['40417 AVOCADO PULP 1KG - OUT OF STOCK', 2, 0, 'EA', '', '', '', ''],
                [
                  '<br><b>THIS INVOICE</b>',
                  '',
                  '',
                  '',
                  '',
                  ...[subtotal, gstCents, amountCents].map(
                    (cents) => `<br><b>${formatNumber(cents)}</b>`,
                  ),
                ],
              ],
            ),
            '* = TAXABLE SUPPLY',
          ),
          '<p>ACCOUNT POSITION - FOR INFORMATION ONLY, EXCLUDES THIS INVOICE</p>',
          renderStrip(
            {
              '28+ DAYS': '0.00',
              '21 DAYS': '0.00',
              '14 DAYS': '0.00',
              CURRENT: formatNumber(data.previous),
              'A/C BALANCE': formatNumber(data.previous),
            },
            'grid centred',
          ),
          renderLines(
            `DIRECT CREDIT: ${data.bank.toUpperCase()} BSB/ACCT ${data.bsb}/${data.account}`,
            'SHORTAGES MUST BE REPORTED WITHIN 24 HOURS. MIN ORDER $150.00',
          ),
          renderFooter('CUSTOMER SIGN ____________________ DRIVER ____________ TIME ______'),
        ],
      ],
    };
  },
};
