const { formatNumber } = require('../../markup');

module.exports = {
  trade: 'Milk Distributors',
  build: (data) => {
    const invoiceNumber = `4${data.serial}7`;
    const products = [
      ['FULL CREAM 2L', 395],
      ['SKIM MILK 2L', 385],
      ['OAT BARISTA 1L', 310],
      ['THK CREAM 2L', 1420],
      ['ICED COFFEE 500ML*', 280],
    ].map(([name, price]) => {
      const quantities = Array.from({ length: 6 }, () =>
        data.drawInteger(1, price > 1000 ? 3 : 18),
      );
      const quantity = quantities.reduce((sum, count) => sum + count, 0);
      return { name, price, quantities, quantity, amount: price * quantity };
    });
    const subtotal = products.reduce((sum, product) => sum + product.amount, 0);
    const gst = products[4].amount / 10;
    const formatLine = (left, right = '') => left.toUpperCase().padEnd(54) + right;
    const formatTotal = (label, cents) => label.padStart(68) + formatNumber(cents).padStart(12);
    const rule = '-'.repeat(80);
    const lines = [
      formatLine(data.company, '*** TAX INVOICE ***'),
      formatLine(`${data.street} ${data.suburb}`),
      formatLine(`A.B.N. ${data.abn.replace(/ /g, '-')}`, `INVOICE NO : ${invoiceNumber}`),
      formatLine(`PH ${data.phone}`, `W/ENDING   : ${data.formatIssued('dd/MM/yy')}`),
      formatLine('', `ACCOUNT    : ${data.customerNumber.slice(0, 6)}`),
      formatLine(data.payer.name, `ROUND      : ${data.drawInteger(10, 48)}`),
      ...data.payer.address.toUpperCase().split('<BR>'),
      '',
      rule,
      'PRODUCT               MON  TUE  WED  THU  FRI  SAT   UNITS     PRICE       VALUE',
      rule,
      ...products.map(
        (product) =>
          product.name.padEnd(20) +
          product.quantities.map((count) => `${count}`.padStart(5)).join('') +
          `${product.quantity}`.padStart(8) +
          (product.price / 100).toFixed(4).padStart(10) +
          formatNumber(product.amount).padStart(12),
      ),
      rule,
      '* TAXABLE SUPPLY',
      formatTotal('GOODS', subtotal),
      formatTotal('G.S.T.', gst),
      formatTotal('TOTAL THIS INVOICE', subtotal + gst),
      '',
      `PLEASE PAY THIS INVOICE BY ${data.formatDue('dd/MM/yy')}`,
      `DIRECT CREDIT  BSB ${data.bsb}  A/C ${data.account}  REF ${data.customerNumber.slice(0, 6)}`,
      '',
      rule,
      'ACCOUNT POSITION (MEMO ONLY)',
      ['CURRENT', '7 DAYS', '14 DAYS', '21+ DAYS', 'BALANCE']
        .map((label) => label.padStart(16))
        .join(''),
      [subtotal + gst, data.previous, 0, 0, subtotal + gst + data.previous]
        .map((cents) => formatNumber(cents).padStart(16))
        .join(''),
      rule,
      'CRATES REMAIN THE PROPERTY OF THE DAIRY.   E.&amp; O.E.',
    ];
    return {
      expected: { invoiceNumber, amountCents: subtotal + gst, gstCents: gst },
      pages: [[`<pre style="font:10pt/1.45 Liberation Mono;color:#333">${lines.join('\n')}</pre>`]],
    };
  },
};
