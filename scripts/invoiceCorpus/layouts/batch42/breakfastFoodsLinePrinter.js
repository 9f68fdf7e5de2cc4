const { formatNumber, renderBlock } = require('../../markup');

const PRODUCTS = [
  ['BACON SHORT CUT 2.5KG', 'PKT', 3385, false],
  ['EGGS 600G FREE RANGE 15DZ', 'CTN', 7420, false],
  ['MILK UHT PORTION 15MLX240', 'CTN', 3190, false],
  ['BISCUIT TWIN PACK X150', 'CTN', 4260, true],
  ['CEREAL VARIETY 30GX30', 'CTN', 2875, false],
  ['JAM P/C ASSTD 14GX300', 'CTN', 5110, false],
  ['BUTTER P/C 8GX200', 'CTN', 4635, false],
  ['MUFFIN BLUEBERRY IW X24', 'CTN', 3980, true],
  ['NAPKIN LUNCH 1PLY X3000', 'CTN', 2950, true],
];

module.exports = {
  trade: 'Foodservice',
  build: (data) => {
    const invoiceNumber = `I5${data.serial}82`;
    const padAmount = (cents) => formatNumber(cents).padStart(11);
    const lines = PRODUCTS.map(([name, unit, price, isTaxable]) => {
      const quantity = data.drawInteger(1, 5);
      const [amount, gst] = [quantity * price, isTaxable ? Math.round((quantity * price) / 10) : 0];
      return {
        amount,
        gst,
        text: `${data.drawDigits(6)} ${name.padEnd(28)}${quantity}.00 ${unit}${padAmount(price)}${padAmount(amount)}${padAmount(gst)}${padAmount(amount + gst)}`,
      };
    });
    const subtotal = lines.reduce((sum, line) => sum + line.amount, 550);
    const gstCents = lines.reduce((sum, line) => sum + line.gst, 55);
    const amountCents = subtotal + gstCents;
    const rule = '-'.repeat(87);
    const text = `${data.company.toUpperCase().padEnd(56)}*** TAX INVOICE ***
${`${data.street} ${data.suburb}`.toUpperCase().padEnd(56)}CUSTOMER COPY
${`ABN ${data.abn}  ORDERS 02 5550 ${data.drawDigits(4)}`.padEnd(56)}PAGE 1 OF 1

SOLD TO: ${data.payer.name.toUpperCase()}
         ${data.payer.address.replace('<br>', '\n         ').toUpperCase()}
DELIVER BEFORE 10AM. DO NOT BLOCK GUEST PARKING

CUST NO    INV NO      INV DATE   ORDER NO   RUN/DROP   TERMS
${data.customerNumber}   ${invoiceNumber}   ${data.formatIssued('dd/MM/yy')}   W${data.drawDigits(7)}   14/006     ${data.termDays} DAYS NETT
${rule}
CODE   DESCRIPTION                  QTY UOM      PRICE     EX GST        GST      VALUE
${rule}
${lines.map((line) => line.text).join('\n')}
${'999001 FUEL LEVY'.padEnd(35)}1.00 EA ${[550, 550, 55, 605].map(padAmount).join('')}
${'\n'.repeat(8)}${rule}
${'CHILLED TEMP ____  FROZEN TEMP ____'.padEnd(54)}     EX GST        GST  INV TOTAL
${'RECEIVED BY _______________________'.padEnd(54)}${[subtotal, gstCents, amountCents].map(padAmount).join('')}
${rule}
DIRECT CREDIT ${data.bank.toUpperCase()} BSB ${data.bsb} A/C ${data.account} QUOTE CUST NO
SHORTAGES MUST BE NOTIFIED WITHIN 24 HRS. NO RETURNS ON CHILLED GOODS. E&amp;OE`;
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      pages: [[renderBlock('white-space:pre;font:9.3pt/1.55 Liberation Mono;color:#333', text)]],
    };
  },
};
