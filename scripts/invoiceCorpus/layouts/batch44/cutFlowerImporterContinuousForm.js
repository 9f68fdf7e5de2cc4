const { formatNumber } = require('../../markup');

const PRODUCTS = `ROSE FREEDOM 60CM|COL; ROSE QUICKSAND 50CM|ECU; ROSE SPRAY WHITE|KEN;
  CHRYS DISBUD WHT|MAL; ORCHID DENDRO SONIA|THA; LISIANTHUS DBL PNK|VIC; LILY ORIENTAL 3-5|VIC;
  GYP XLENCE 250G|ECU; CARNATION SIM ASST|COL; HYDRANGEA BLUE|NZL; TULIP SINGLE ASST|TAS;
  GERBERA MINI MIX|NSW; SNAPDRAGON LEMON|VIC`.split(/;\s+/);

module.exports = {
  trade: 'Flower Imports',
  build: (data) => {
    const invoiceNumber = `7${data.serial}`;
    const items = [...PRODUCTS, ...PRODUCTS].map((product) => ({
      product,
      quantity: data.drawInteger(1, 8),
      price: data.drawInteger(80, 420) * 10,
    }));
    const sumItems = (selection) =>
      selection.reduce((sum, item) => sum + item.quantity * item.price, 0);
    const goodsCents = sumItems(items);
    const gstCents = (goodsCents + 2500) / 10;
    const amountCents = goodsCents + 2500 + gstCents;
    const formatColumn = (cents) => formatNumber(cents).padStart(12);
    const formatItem = ({ product, quantity, price }) =>
      `${data.drawDigits(6)}  ${product.split('|')[0].padEnd(28)}${product.split('|')[1]}${String(quantity).padStart(7)}  BCH ${formatColumn(price)}${formatColumn(quantity * price)}`;
    const formatTotal = (label, cents) => `${label.padStart(64)}${formatColumn(cents)}`;
    const rule = '-'.repeat(76);
    const formatHeader = (
      pageNumber,
    ) => `<b>${data.company.toUpperCase().padEnd(52)}</b> *** TAX INVOICE ***
${data.street.toUpperCase().padEnd(52)} DOCUMENT : ${invoiceNumber}
${data.suburb.toUpperCase().padEnd(52)} DATE     : ${data.formatIssued('ddMMMyy').toUpperCase()}
${`ABN ${data.abn}  TEL ${data.phone}`.padEnd(52)} PAGE     : ${pageNumber}

CHARGE TO: ${data.payer.name.toUpperCase().padEnd(41)} ACCOUNT  : ${data.customerNumber}
           ${data.payer.address.replace('<br>', ' ').toUpperCase().padEnd(41)} RUN/DROP : 06/14
           ${`ABN ${data.payer.abn}`.padEnd(41)} TERMS    : ${data.termDays} DAYS NETT
${rule}
CODE    DESCRIPTION                 ORG    QTY  UOM        PRICE       VALUE
${rule}`;
    const renderPage = (...lines) => [
      `<pre style="font:10.5pt/1.5 Liberation Mono;color:#333">${lines.join('\n')}</pre>`,
    ];
    const carriedCents = sumItems(items.slice(0, 21));
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      pages: [
        renderPage(
          formatHeader(1),
          'STANDING ORDER',
          ...items.slice(0, 13).map(formatItem),
          '',
          'ADD-ONS',
          ...items.slice(13, 21).map(formatItem),
          rule,
          formatTotal('CARRIED FORWARD', carriedCents),
        ),
        renderPage(
          formatHeader(2),
          formatTotal('BROUGHT FORWARD', carriedCents),
          ...items.slice(21).map(formatItem),
          rule,
          formatTotal('GOODS', goodsCents),
          formatTotal('CARTAGE/BOX CHG', 2500),
          formatTotal('G.S.T.', gstCents),
          formatTotal('INVOICE VALUE', amountCents),
          `\nBUCKETS OUT 9  RETURNED 6  ON HAND 14\n\nREMIT TO ${data.bank.toUpperCase()} BSB ${data.bsb} ACCT ${data.account}`,
          'PERISHABLE GOODS. NO CLAIMS RECOGNISED AFTER 24 HRS. PHOTO REQUIRED.\n\nPACKED BY ______   RECEIVED IN GOOD ORDER ________________      E&amp;OE',
        ),
      ],
    };
  },
};
