const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderBlock,
  renderFooter,
} = require('../../markup');

const PRODUCE = [
  'TOMATO GOURMET 10KG',
  'AVOCADO HASS TRAY',
  'LEMON 15KG CTN',
  'MUSHROOM CUP 4KG',
  'ORANGE JUICING 18KG',
  'SPINACH BABY 1.5KG',
  'POTATO SEBAGO 20KG',
];

module.exports = {
  trade: 'Produce',
  build: (data) => {
    const items = PRODUCE.map((name) => ({
      name,
      quantity: data.drawInteger(1, 8),
      price: data.drawInteger(16, 58) * 100,
    }));
    const amountCents = items.reduce((sum, item) => sum + item.quantity * item.price, 0);
    const rows = items.map(
      ({ name, quantity, price }) =>
        `${data.drawDigits(5)} ${name.padEnd(22)}${String(quantity).padStart(4)}${formatNumber(price).padStart(9)}${formatNumber(quantity * price).padStart(11)}`,
    );
    return {
      expected: {
        invoiceNumber: data.serial,
        amountCents,
        gstCents: [0, null],
        supplierName: [data.name],
      },
      size: [148, 210],
      style: 'font:9.5pt/1.35 Liberation Mono;color:#34345e',
      pages: [
        [
          renderBlock(
            'font:9pt P052;color:#1c6b30;text-align:center;border-bottom:2px solid;padding-bottom:6px',
            `<h1>${data.name}</h1>`,
            'Fruit & Vegetable Merchants and Commission Agents',
            `Stands 114-116, B Shed &nbsp; Ph ${data.phone}`,
            `A.B.N. ${data.abn}`,
          ),
          `<pre style="font:inherit">
SALES INVOICE ${data.serial}              ${data.formatIssued('dd/MM/yy')}  04:38

BUYER ${data.drawDigits(4)}  ${data.payer.name.toUpperCase()}
PARK  K-27  SALESMAN ${data.person.split(' ')[0].toUpperCase()}

LOT   PRODUCE                PKGS    PRICE     AMOUNT
${'='.repeat(53)}
${rows.join('\n')}
${'='.repeat(53)}
TOTAL PKGS${String(items.reduce((sum, item) => sum + item.quantity, 0)).padStart(22)}    TOTAL${formatMoney(amountCents).padStart(11)}

ALL PRODUCE IS GST FREE
CRATES OUT 4  IN 2  HELD 11

TERMS STRICTLY ${data.termDays} DAYS NETT
BANK ${data.bank.toUpperCase()}
B/S/B ${data.bsb.replace('-', ' ')}   A/C ${groupDigits(data.account, 3)}
</pre>`,
          renderFooter(
            renderBlock(
              'font:7.5pt P052;color:#1c6b30',
              'No claims recognised unless made within 24 hours of sale. Goods left on the stand are at the risk of the buyer.',
            ),
          ),
        ],
      ],
    };
  },
};
