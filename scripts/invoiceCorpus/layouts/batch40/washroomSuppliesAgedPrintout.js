const { addMonths, endOfMonth, format } = require('date-fns');

const { formatNumber, renderBlock } = require('../../markup');

const ITEM_NAMES = [
  'JUMBO ROLL 2PLY 300M',
  'DISINFECTANT 20L',
  'BIN LINER 240L',
  'DUMP POINT TREATMENT',
  'BBQ DEGREASER 15L',
];
const RULE = '-'.repeat(84);
const alignAmount = (cents) => formatNumber(cents).padStart(12);

module.exports = {
  trade: 'Washroom Supplies',
  build: (data) => {
    const invoiceNumber = `${data.serial}4/01`;
    const dueDate = format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd');
    const lines = data.items.map(
      (item, index) =>
        `${data.drawDigits(7)}   ${ITEM_NAMES[index].padEnd(28)}${item.quantity}    0  CTN${alignAmount(item.price)}${alignAmount(item.gst)}${alignAmount(item.amount)}`,
    );
    const printout = `${data.company.toUpperCase().padEnd(58)}** TAX INVOICE **
${data.street.toUpperCase().padEnd(58)}NUMBER : ${invoiceNumber}
${data.suburb.toUpperCase().padEnd(58)}DATE   : ${data.formatIssued('dd-MMM-yy').toUpperCase()}
${`TEL ${data.phone}  ABN ${data.abn.replace(/ /g, '-')}`.padEnd(58)}ACCOUNT: ${data.customerNumber}

DEBTOR:                                 DELIVER TO:
${data.payer.name.toUpperCase().padEnd(40)}PARK WORKSHOP VIA BOOM GATE
${data.payer.address.toUpperCase().replace('<BR>', '\n')}
ABN ${data.payer.abn}
${RULE}
OUR ORDER   YOUR ORDER   WHSE   TERR   CON NOTE      TRADING TERMS
${data.drawDigits(6)}      VERBAL       SYD1   22     ${data.drawDigits(10)}    30 DAYS EOM
${RULE}
ITEM      DESCRIPTION               SHP  B/O  UOM       PRICE         GST     EXT NET
${RULE}
${lines.join('\n')}
${'\n'.repeat(12)}${RULE}
${'GOODS VALUE'.padStart(71)} ${alignAmount(data.subtotal)}
${'PLUS G.S.T.'.padStart(71)} ${alignAmount(data.gst)}
${'NETT THIS INVOICE'.padStart(71)} ${alignAmount(data.total)}
${RULE}
MEMO ONLY - LEDGER POSITION, REFER TO MONTHLY STATEMENT
     CURRENT     30 DAYS     60 DAYS    90+ DAYS   A/C TOTAL
${[data.total, data.previous, 0, 0, data.total + data.previous].map(alignAmount).join('')}

DIRECT CREDITS: ${data.bank.toUpperCase()}  BRANCH ${data.bsb}  ACCT ${data.account}
TITLE DOES NOT PASS UNTIL PAID IN FULL. E.&amp;O.E.`;
    return {
      expected: { invoiceNumber, dueDate },
      pages: [
        [renderBlock('white-space:pre;font:9.5pt/1.3 DejaVu Sans Mono;color:#333', printout)],
      ],
    };
  },
};
