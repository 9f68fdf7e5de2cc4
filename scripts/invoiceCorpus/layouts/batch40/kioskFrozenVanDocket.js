const {
  formatNumber,
  renderCentred,
  renderLines,
  renderTable,
  renderTotals,
} = require('../../markup');

const ITEM_NAMES = [
  'CHOC COATED STICK 24PK',
  'FROZEN PEAS 500G X12',
  'LEMONADE ICE POLE 36PK',
  'BEEF PIE 175G X24',
  'VANILLA TUB 1L X6',
];

module.exports = {
  trade: 'Frozen Distributors',
  build: (data) => {
    const invoiceNumber = `V07-${data.serial}`;
    const gstCents = data.gst - data.items[1].gst;
    const amountCents = data.subtotal + gstCents;
    const rows = data.items.map((item, index) => [
      `${index === 1 ? '' : '*'}${ITEM_NAMES[index]}<br>&nbsp;${item.quantity} @ ${formatNumber(item.price)}`,
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber, gstCents, amountCents },
      size: [80, 230],
      style: 'font:8pt/1.25 DejaVu Sans Mono',
      pages: [
        [
          renderCentred(
            `<b>${data.company.toUpperCase()}</b>`,
            data.suburb,
            `ABN${data.abn.replace(/ /g, '')}`,
            `ORDERS ${data.phone}`,
            '<p><b>DELIVERY TAX INVOICE</b><br>CUSTOMER COPY</p>',
          ),
          renderLines(
            `TAX INV: ${invoiceNumber}`,
            `${data.formatIssued('dd/MM/yy')} 09:42 ROUTE 07 CALL 12`,
            `OUTLET A/C: ${data.customerNumber}`,
            data.payer.name,
            data.payer.address,
            `CABINET ID: ${data.drawDigits(6)}`,
          ),
          '<hr>',
          renderTable('figures', ['PRODUCT', 'EX GST'], rows),
          '<hr>',
          renderTotals(
            {
              'NET SALES': data.subtotal,
              'GST ON * ITEMS': gstCents,
              'CASH COLLECTED': 0,
              'CHARGED TO A/C': amountCents,
            },
            formatNumber,
          ),
          `<p>PAY TYPE: CREDIT ${data.termDays} DAYS NETT<br>PRODUCT TEMP: -19.5C</p>`,
          `<p>EFT ${data.bsb} A/C ${data.account}<br>USE OUTLET A/C AS REFERENCE</p>`,
          '<p>RECEIVED BY ____________________</p>',
          renderCentred('NO CLAIMS ONCE SIGNED'),
        ],
      ],
    };
  },
};
