const { formatNumber, groupDigits } = require('../../markup');

const PRODUCTS = {
  'YG BEEF BODY SIDES': 865,
  'LAMB CARCASE 20/22': 1040,
  'PORK SIDE FEMALE': 690,
  '*YG* RUMP IW/VAC': 1495,
  'BEEF TRIM 85CL': 920,
  'OX CHEEK PAP OFF': 1380,
};
const padAmount = (cents) => formatNumber(cents).replace(/,/g, '').padStart(12);

module.exports = {
  trade: 'Meat Wholesalers',
  build: (data) => {
    const items = Object.entries(PRODUCTS).map(([name, price]) => {
      const weight = data.drawInteger(180, 1400) / 10;
      return { name, price, weight, amount: Math.round(weight * price) };
    });
    const subtotal = items.reduce((sum, item) => sum + item.amount, 0);
    const lines = items.map(
      (item) =>
        `${data.drawDigits(5)}  ${item.name.padEnd(34)}${data.drawDigits(7)}  ${String(data.drawInteger(1, 6)).padStart(6)}${item.weight.toFixed(2).padStart(12)}${padAmount(item.price)}${padAmount(item.amount)}   F`,
    );
    const rule = '-'.repeat(104);
    return {
      expected: {
        invoiceNumber: `M${data.serial}4`,
        amountCents: subtotal + 4950,
        gstCents: 450,
        dueDate: data.formatOffset(7, 'yyyy-MM-dd'),
      },
      size: [280, 216],
      pages: [
        [
          `<pre style="font:10.5pt/1.35 Liberation Mono;color:#333;margin:0">
${data.company.toUpperCase().padEnd(66)}** TAX INVOICE **          PAGE   1
${`${data.street}, ${data.suburb}`.toUpperCase()}
A.B.N. ${data.abn}   EST NO 0${data.drawDigits(3)}   ORDERS ${data.phone}

CHARGE TO: ${data.payer.name.toUpperCase().padEnd(55)}DOC NO    : M${data.serial}4
           ${'14 HARBOUR LANE'.padEnd(55)}DOC DATE  : ${data.formatIssued('dd-MMM-yy').toUpperCase()}
           ${'PYRMONT NSW 2009'.padEnd(55)}DEBTOR A/C: ${data.customerNumber}
           ${`ABN ${data.payer.abn}`.padEnd(55)}RUN/DROP  : 04/17
${rule}
CODE   PRODUCT                           KILL LOT  PCS/CT       KILOS        $/KG   EXTENSION  TX
${rule}
${lines.join('\n')}
90010  ${'CARTAGE - HANGING MEAT'.padEnd(73)}${padAmount(4500)}   T
${rule}
        EXEMPT GOODS       TAXABLE VALUE          G.S.T.         NETT PAYABLE
        ${padAmount(subtotal)}        ${padAmount(4500)}    ${padAmount(450)}         ${padAmount(subtotal + 4950)}
${rule}
TRADING TERMS STRICTLY NETT 7 DAYS FROM DOC DATE. WEIGHT CLAIMS WITHIN 24 HRS.
BANKING: ${data.bank.toUpperCase()}  BSB ${data.bsb.replace('-', '')}  ACCT ${groupDigits(data.account, 4)}  QUOTE DEBTOR A/C AS REF

TEMP AT DELIVERY ______ C        RECEIVED IN GOOD ORDER ______________________      E.&amp; O.E.</pre>`,
        ],
      ],
    };
  },
};
