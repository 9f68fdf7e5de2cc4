const { addMonths, endOfMonth, format } = require('date-fns');

const { formatNumber } = require('../../markup');

const PRODUCTS = [
  'FOIL EMBOSSED 12CMX250M CTN',
  'NITRILE GLOVE BLK MED CTN',
  'BASIN SHAMPOO 5LT',
  'CLIPPER BLADE SET',
  'TINT BRUSH/BOWL KIT',
];

module.exports = {
  trade: 'Hair & Beauty Supplies',
  build: (data) => {
    const invoiceNumber = `4${data.serial}7`;
    const [gstCents, amountCents] = [data.gst + 150, data.total + 1650];
    const formatCell = (cents) => formatNumber(cents).padStart(12);
    const lines = data.items.map(
      (item, index) =>
        `${data.drawDigits(6)}    ${PRODUCTS[index].padEnd(32)}${String(item.quantity).padStart(4)}${String(item.quantity).padStart(6)}     0  EA ${formatCell(item.price)}${formatCell(item.amount)}`,
    );
    const separator = '-'.repeat(87);
    const text = `<b>${data.company.toUpperCase().padEnd(66)}** TAX INVOICE **</b>
${`${data.street} ${data.suburb}`.toUpperCase()}
A.B.N. ${data.abn}   PH ${data.phone}   FAX 02 5550 ${data.drawDigits(4)}

CHARGE TO:                              DELIVER TO:
${data.payer.name.toUpperCase().padEnd(40)}AS ABOVE - CLOSED MONDAYS
${data.payer.address.toUpperCase()}
${separator}
ACCOUNT    CUST REF     REP  WHSE  PICK SLIP   DATE         INVOICE    PAGE
${data.customerNumber}   PHONE ORDER  07   SYD   ${data.drawDigits(6)}      ${data.formatIssued('dd-MMM-yy').toUpperCase()}    ${invoiceNumber}    1
${separator}
ITEM      DESCRIPTION                      ORD  SUPP   B/O  UOM    PRICE EX    VALUE EX
${separator}
${lines.join('\n')}
${data.drawDigits(6)}    DRYER IONIC 2200W                  1     0     1  EA       129.00        0.00
          * BACK ORDER ETA ${data.formatOffset(18, 'dd/MM/yy')} *${'\n'.repeat(16)}${separator}
CARTONS  WEIGHT                               GOODS     FREIGHT         GST   INV TOTAL
      2   11.40                        ${[data.subtotal, 1500, gstCents, amountCents].map(formatCell).join('')}
${separator}
TERMS: 30 DAYS EOM.  NO RETURNS ON ELECTRICAL OR OPENED COLOUR.  E.&amp;O.E.
EFT TO ${data.bank.toUpperCase()} BSB ${data.bsb} ACCT ${data.account}  QUOTE ${data.customerNumber}
GOODS REMAIN OUR PROPERTY UNTIL PAID FOR IN FULL.

     CURRENT     30 DAYS    60+ DAYS  ACCT TOTAL
${[amountCents, data.previous, 0, amountCents + data.previous].map(formatCell).join('')}    (FOR INFORMATION ONLY)`;
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        dueDate: format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd'),
      },
      pages: [[`<pre style="font:9.5pt/1.4 Liberation Mono">${text}</pre>`]],
    };
  },
};
