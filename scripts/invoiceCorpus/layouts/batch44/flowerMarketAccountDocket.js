const { formatMoney, formatNumber, renderCentred } = require('../../markup');

const PRODUCTS = [
  'PEONY CORAL 5ST',
  'STOCK WHITE',
  'GUM SPINNING',
  'RANUNCULUS MIX',
  'DELPHINIUM BLUE',
  'WAX FLOWER PINK',
  'SWEET PEA',
];

module.exports = {
  trade: 'Market Blooms',
  build: (data) => {
    const invoiceNumber = `02-${data.serial}`;
    const items = PRODUCTS.map((name) => ({
      name,
      quantity: data.drawInteger(2, 10),
      price: data.drawInteger(14, 70) * 50,
    }));
    const amountCents = items.reduce((sum, item) => sum + item.quantity * item.price, 0);
    const gstCents = Math.round(amountCents / 11);
    const renderLine = (label, value) =>
      `<div style="display:flex;justify-content:space-between"><span>${label}</span><span>${value}</span></div>`;
    const rule = '<div style="border-top:1px dashed;margin:6px 0"></div>';
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        supplierName: [data.name],
        dueDate: data.formatOffset(7, 'yyyy-MM-dd'),
      },
      size: [80, 210],
      style: 'font:8pt/1.4 DejaVu Sans Mono',
      pages: [
        [
          renderCentred(
            `<h2>${data.name.toUpperCase()}</h2>`,
            'Stands 112-114 Flower Market',
            `Mob ${data.mobile}`,
            `ABN ${data.abn}`,
            '<br><b>TAX INVOICE - ACCOUNT SALE</b>',
          ),
          rule,
          renderLine(`Inv# ${invoiceNumber}`, data.formatIssued("dd/MM/yy '05:42'")),
          renderLine('Till 2', `Op: ${data.person.split(' ')[0]}`),
          `Cust ${data.customerNumber.slice(0, 4)} ${data.payer.name}`,
          rule,
          ...items.map(
            (item) =>
              `${item.name}${renderLine(`&nbsp; ${item.quantity} bun @ ${formatNumber(item.price)}`, formatNumber(item.quantity * item.price))}`,
          ),
          rule,
          `<b style="font-size:12pt">${renderLine('TOTAL', formatMoney(amountCents))}</b>`,
          renderLine('GST included in total', formatMoney(gstCents)),
          renderLine('Charged to account', formatMoney(amountCents)),
          renderLine('Change', '$0.00'),
          rule,
          renderCentred(
            'Accounts strictly 7 days',
            `${data.bank} BSB ${data.bsb.replace('-', ' ')}`,
            `ACC ${data.account}`,
            'Pay on invoice, no statement issued',
            '<br>Signed ____________________',
            '<br>Please check flowers before leaving',
            'CUSTOMER COPY',
          ),
        ],
      ],
    };
  },
};
