const { addMonths, endOfMonth, format } = require('date-fns');

const { formatNumber } = require('../../markup');

const PRODUCTS = [
  'STRUT CHANNEL 41X41 GAL 3M',
  'ROD THREADED M10 ZP PK10',
  'ANCHOR DROP-IN M10 BX100',
  'CABLE TIE 300MM UV PK1000',
  'SCREW BUTTON 8GX25 BX1000',
];

module.exports = {
  trade: 'Fixings',
  build: (data) => {
    const invoiceNumber = `${data.drawInteger(11, 48)}${data.serial}`;
    const formatPair = (left, right) => `${left.padEnd(50)}${right}`;
    const formatTotal = (label, cents) =>
      `${label.padStart(66)}${formatNumber(cents).padStart(14)}`;
    const separator = '-'.repeat(80);
    const lines = [
      formatPair(data.company, '** TAX INVOICE **'),
      formatPair(`${data.street}, ${data.suburb}`, ''),
      formatPair(`A.B.N. ${data.abn}`, `Doc No   : ${invoiceNumber}`),
      formatPair(
        `Ph 5550 ${data.drawDigits(4)}  Fax 5550 ${data.drawDigits(4)}`,
        `Date     : ${data.formatIssued('dd-MMM-yy')}`,
      ),
      formatPair('', `Account  : HARB${data.drawDigits(2)}`),
      formatPair('Sold To:', `Our Ref  : ${data.drawDigits(6)}`),
      formatPair(`  ${data.payer.name}`, `Your Ref : ${data.drawDigits(4)}/VAN 3`),
      ...data.payer.address.split('<br>').map((line) => `  ${line}`),
      formatPair(`  Cust ABN ${data.payer.abn}`, 'Whse 01  Rep 14  Page 1'),
      separator,
      `${'Stock Code  Description'.padEnd(42)}   Qty UOM         Price     Extension`,
      separator,
      ...data.items.map(
        (item, index) =>
          `FX${data.drawDigits(5)}     ${PRODUCTS[index].padEnd(30)}${String(item.quantity).padStart(6)} EA ${formatNumber(item.price).padStart(14)}${formatNumber(item.amount).padStart(14)}`,
      ),
      '',
      '            ** Balance of order cancelled, nil stock **',
      '\n\n\n\n',
      separator,
      formatTotal('Ex Tax', data.subtotal),
      formatTotal('Tax', data.gst),
      formatTotal('Total Incl GST', data.total),
      separator,
      'Terms: Nett 30 days EOM',
      `Bank: ${data.bank}  ${data.bsb}  ${data.account}`,
      'Please quote account code with payment',
      '',
      'Goods remain the property of the seller until paid in full.   E.& O.E.',
      '',
      'Received by ____________________   Print name ____________________',
    ];
    return {
      expected: {
        invoiceNumber,
        dueDate: format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd'),
      },
      pages: [
        [`<pre style="font:10pt/1.4 Liberation Mono">${lines.join('\n').toUpperCase()}</pre>`],
      ],
    };
  },
};
