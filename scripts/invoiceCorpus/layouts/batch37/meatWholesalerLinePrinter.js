const { formatNumber } = require('../../markup');

module.exports = {
  trade: 'Wholesale Meats',
  build: (data) => {
    const invoiceNumber = `4${data.serial}`;
    const products = Object.entries({
      'RUMP YG PORTION 250G': 2490,
      'SCOTCH FILLET MSA 300G': 4650,
      'CHICKEN BREAST S/OFF': 1120,
      'BEEF SAUSAGE THICK': 1195,
      'LAMB SHANK FRENCHED': 1680,
      'RAFFLE TRAY MIXED': 1850,
    });
    const items = products.map(([name, price]) => {
      const weight = data.drawInteger(400, 2600) / 100;
      return { name, price, weight, amount: Math.round(weight * price) };
    });
    const goodsCents = items.reduce((sum, item) => sum + item.amount, 0);
    const amountCents = goodsCents + 660;
    const formatLine = (name, weight, price, amount) =>
      name.padEnd(40) + weight.padStart(12) + price.padStart(12) + amount.padStart(14);
    const separator = '-'.repeat(78);
    const lines = [
      data.company.toUpperCase().padEnd(55) + '** TAX INVOICE **',
      `${data.street} ${data.suburb}`.toUpperCase(),
      `ABN ${data.abn.replace(/ /g, '-')}   PH ${data.phone}   FOOD AUTH LIC ${data.drawDigits(5)}`,
      '',
      data.payer.name.toUpperCase().padEnd(50) + `DOC NO  : ${invoiceNumber}`,
      ...data.payer.address
        .toUpperCase()
        .split('<BR>')
        .map(
          (line, index) =>
            line.padEnd(50) +
            [`DATE    : ${data.formatIssued('dd/MM/yy')}`, 'ACCOUNT : HARB02'][index],
        ),
      `ABN ${data.payer.abn}`.padEnd(50) + `ORDER   : ${data.drawDigits(5)}`,
      separator,
      formatLine('PRODUCT', 'KG', 'PER KG', 'VALUE'),
      separator,
      ...items.map((item) =>
        formatLine(
          `${data.drawDigits(4)} ${item.name}`,
          item.weight.toFixed(2),
          formatNumber(item.price),
          formatNumber(item.amount),
        ),
      ),
      formatLine('9000 FUEL LEVY (TAXABLE)', '', '', '6.00'),
      separator,
      formatLine('CARTONS: 7', 'SUB TOTAL', 'G.S.T.', 'TOTAL'),
      formatLine('', formatNumber(goodsCents + 600), '0.60', formatNumber(amountCents)),
      separator,
      `TERMS STRICTLY NETT ${data.termDays} DAYS. CHECK WEIGHTS ON DELIVERY. STORE BELOW 5C.`,
      `BANKING: ${data.bank.toUpperCase()} ${data.bsb} ${data.account}`,
      '',
      'DRIVER ...............   RECEIVED IN GOOD ORDER .....................',
    ];
    return {
      expected: { invoiceNumber, amountCents, gstCents: 60 },
      size: [216, 160],
      pages: [
        [
          `<pre style="margin:0;font:10pt/1.3 DejaVu Sans Mono;color:#334">${lines.join('\n')}</pre>`,
        ],
      ],
    };
  },
};
