const { addMonths, endOfMonth, format } = require('date-fns');

const { formatNumber } = require('../../markup');

const PRODUCTS = [
  'RHS 75X50X3.0 DURAGAL 8M',
  'FLAT BAR 50X6 GR300 6M',
  'ANGLE EQ 40X40X5 6M',
  'SHS 40X40X2.0 BLUE 8M',
  'MESH SL72 6.0X2.4',
];
const formatCell = (cents) => formatNumber(cents).replace(',', '').padStart(11);

module.exports = {
  trade: 'Steel',
  build: (data) => ({
    expected: {
      invoiceNumber: `04-${data.serial}7`,
      dueDate: format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd'),
    },
    size: [241, 279],
    style: 'font:10.5pt/1.3 Liberation Mono;color:#3a3a55;text-transform:uppercase',
    pages: [
      [
        `<pre style="font:inherit">
${data.company.padEnd(54)}** TAX INVOICE **
A.B.N. ${data.abn}
${data.street.padEnd(54)}NUMBER  : 04-${data.serial}7
${data.suburb.padEnd(54)}DATE    : ${data.formatIssued('dd/MM/yy')}
PH ${data.phone.padEnd(51)}ACCOUNT : ${data.customerNumber}
FX (02) 5550 ${data.drawDigits(4).padEnd(41)}PAGE    : 1

CHARGE TO:                              DELIVER TO:
${data.payer.name.padEnd(40)}SITE - REAR LANE ACCESS
14 HARBOUR LANE                         RING 1/2 HR PRIOR 0491 570 156
PYRMONT NSW 2009

CUST ORDER    OUR ORDER   DEL DKT    REP   VIA          TERMS
PO${data.drawDigits(4)}        ${data.drawDigits(6)}      ${data.drawDigits(6)}     12    OUR TRUCK    30 DAYS EOM
${'-'.repeat(84)}
PRODUCT   DESCRIPTION                     QTY UOM   KGS            PRICE      VALUE
${'-'.repeat(84)}
${data.items.map((item, index) => `${data.drawDigits(6)}    ${PRODUCTS[index].padEnd(34)}${item.quantity} LEN   ${String(item.quantity * 37).padEnd(9)}${formatCell(item.price)}${formatCell(item.amount)}\n          HEAT NO ${data.drawDigits(7)}`).join('\n')}
${'\n'.repeat(9)}${'-'.repeat(84)}
${'GOODS REMAIN OUR PROPERTY UNTIL PAID IN FULL.'.padEnd(58)}GOODS VALUE   ${formatCell(data.subtotal)}
${'CUT MATERIAL IS NOT RETURNABLE.  E.& O.E.'.padEnd(58)}CUTTING       ${formatCell(0)}
${''.padEnd(58)}G.S.T.        ${formatCell(data.gst)}
${`EFT ${data.bank} ${data.bsb} ${data.account}`.padEnd(74)}=========
${'PLEASE FAX REMITTANCE ADVICE'.padEnd(58)}INV TOTAL     ${formatCell(data.total)}
</pre>`,
      ],
    ],
  }),
};
