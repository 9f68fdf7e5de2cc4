const { addMonths, format, setDate } = require('date-fns');

const { formatNumber, renderFooter } = require('../../markup');

const PARTS = [
  'COVER FR BUMPER',
  'RETAINER SIDE LH',
  'LINER FR FENDER',
  'GRILLE RAD LWR',
  'MOULDING W/ARCH',
];

module.exports = {
  trade: 'Motors',
  build(data) {
    const invoiceNumber = `PI${data.drawDigits(2)}${data.serial}`;
    const alignAmount = (cents, width = 11) => formatNumber(cents).replace(',', '').padStart(width);
    const rows = data.items.map(
      (item, index) =>
        `${`${item.quantity}`.padStart(3)}${`${item.quantity}`.padStart(5)}    0  52${data.drawDigits(3)}-0K${data.drawDigits(3)}  ${PARTS[index].padEnd(18)} ${data.drawDigits(2)}C${index}${alignAmount(Math.round(item.price / 0.85))}${alignAmount(item.price)}${alignAmount(item.amount)}`,
    );
    const rule = '-'.repeat(84);
    const addressRows = [data.payer.name, ...data.payer.address.split('<br>')].map(
      (line) => `  ${line.toUpperCase().padEnd(44)}${line.toUpperCase()}`,
    );
    const printLines = [
      `${'*** TAX INVOICE ***'.padStart(50)}${'CUSTOMER COPY'.padStart(34)}\n`,
      `${'CHARGE TO'.padEnd(44)}DELIVER TO`,
      ...addressRows,
      `  ABN ${data.payer.abn}\n${rule}`,
      'CUST NO    ORDER NO    SLSMN   PAY TYPE   DATE      TIME    DOCUMENT NO    PAGE',
      `${data.customerNumber.slice(0, 6)}     RO${data.drawDigits(5)}     0417    CHARGE     ${data.formatIssued('ddMMMyy').toUpperCase()}   09:42   ${invoiceNumber}      1`,
      `${rule}\nORD SUPP  B/O  PART NUMBER  DESCRIPTION        BIN        LIST       NETT     AMOUNT\n${rule}`,
      ...rows,
      `\n               VIN MR0BA3CD4001${data.drawDigits(5)}  REGO CXR52T\n               PRICE MATCH QUOTE ${data.drawDigits(7)}   RUN 2 AM${'\n'.repeat(14)}${rule}`,
      `${'NO CREDIT AFTER 14 DAYS OR ON ELECTRICAL,'.padEnd(60)}PARTS        ${alignAmount(data.subtotal)}`,
      `${'PAINTED OR EX JAPAN PARTS. 15% HANDLING FEE.'.padEnd(60)}FREIGHT      ${alignAmount(0)}`,
      `${'CHECK ALL PANELS BEFORE SIGNING.'.padEnd(60)}G.S.T.       ${alignAmount(data.gst)}`,
      `${'RECEIVED BY ______________________'.padEnd(60)}TOTAL        ${alignAmount(data.total)}\n${rule}`,
      'TRADE ACCOUNTS ARE PAYABLE BY THE 20TH OF THE MONTH FOLLOWING PURCHASE',
      `EFT: ${data.bank.toUpperCase()} ${data.bsb} ${data.account}   REF: CUST NO`,
    ];
    const dueDate = format(setDate(addMonths(data.issueDate, 1), 20), 'yyyy-MM-dd');
    return {
      expected: { invoiceNumber, supplierName: [data.name, data.holdingCompany], dueDate },
      pages: [
        [
          `<div style="display:flex;justify-content:space-between;border-bottom:5px solid #c00;padding-bottom:6px"><div><h1>${data.name.toUpperCase()}</h1>Genuine Parts - Trade Division</div><small>${data.street}, ${data.suburb}<br>Parts direct ${data.phone}<br>Parts fax (02) 5550 ${data.drawDigits(4)}<br>Dealer Lic. MD0${data.drawDigits(5)}</small></div>`,
          `<pre style="font:9.8pt/1.3 Liberation Mono">${printLines.join('\n')}</pre>`,
          renderFooter(
            `<center style="font-size:7pt">${data.holdingCompany} ABN ${data.abn} trading as ${data.name}. Title in goods does not pass until paid in full.</center>`,
          ),
        ],
      ],
    };
  },
};
