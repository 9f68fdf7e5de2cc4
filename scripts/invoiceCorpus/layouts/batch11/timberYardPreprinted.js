const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderBlock,
  renderFooter,
  renderTable,
} = require('../../markup');

const PRODUCTS = [
  '90X45 MGP10 PINE PACK',
  '140X19 MERBAU DECKING',
  '2400X1200X17 FORMPLY',
  '200X50 H4 SLEEPER',
  '66X18 FJ PRIMED ARCH',
];
const renderField = (left, top, width, label, value, height = 12) =>
  renderBlock(
    `position:absolute;left:${left}mm;top:${top}mm;width:${width}mm;height:${height}mm;border:1px solid #28734a`,
    renderBlock(
      'background:#d9eddf;color:#28734a;font:bold 6.5pt Liberation Sans;padding:2px 4px',
      label,
    ),
    renderBlock('padding:5px', value),
  );

module.exports = {
  trade: 'Timber & Ply',
  build: (data) => ({
    expected: { invoiceNumber: `3${data.serial}` },
    style: 'font:10pt Liberation Mono',
    pages: [
      [
        renderBlock(
          'color:#28734a;font:9pt URW Bookman;width:125mm',
          `<h2>${data.company.toUpperCase()}</h2>`,
          '<i>Timber merchants since 1962</i>',
          `${data.street}, ${data.suburb}`,
          `Telephone ${data.phone}`,
          `A.C.N. ${data.abn.slice(3)} &nbsp; A.B.N. ${data.abn}`,
        ),
        renderField(135, 0, 44, 'TAX INVOICE No.', `3${data.serial}`),
        renderField(135, 13, 44, 'DATE', data.formatIssued('dd/MM/yy')),
        renderField(0, 34, 88, 'INVOICE TO', `${data.payer.name}<br>${data.payer.address}`, 26),
        renderField(91, 34, 88, 'DELIVERY INSTRUCTIONS', 'AS ABOVE. HAND UNLOAD<br>BEFORE 7AM', 26),
        renderField(0, 63, 44, 'ACCOUNT No.', 'HARB02'),
        renderField(44, 63, 44, 'YOUR ORDER No.', data.drawDigits(5)),
        renderField(88, 63, 47, 'PICKING SLIP', data.drawDigits(6)),
        renderField(135, 63, 44, 'TERMS', `NETT ${data.termDays} DAYS`),
        renderField(
          0,
          78,
          179,
          'PARTICULARS',
          renderTable(
            'figures',
            ['Product', 'Supplied', 'Price', 'GST', 'Amount'],
            data.items.map((item, index) => [
              PRODUCTS[index],
              `${item.quantity}.000`,
              formatNumber(item.price),
              formatNumber(item.gst),
              formatNumber(item.amount + item.gst),
            ]),
          ),
          130,
        ),
        renderField(0, 211, 44, 'RECEIVED BY', ''),
        renderField(44, 211, 44, 'NET', formatNumber(data.subtotal)),
        renderField(88, 211, 47, 'TOTAL INCLUDES G.S.T. OF', formatNumber(data.gst)),
        renderField(135, 211, 44, 'PLEASE PAY', `<b>${formatMoney(data.total)}</b>`),
        renderField(
          0,
          226,
          179,
          'MESSAGE',
          `We now accept EFT. ${data.bank} B.S.B. ${data.bsb.replace('-', ' ')} A/c No. ${groupDigits(data.account, 4)}<br>Account keeping fee of $15.00 applies to overdue accounts.`,
          22,
        ),
        renderFooter('<small>WHITE - Customer &nbsp; YELLOW - Yard &nbsp; PINK - Office</small>'),
      ],
    ],
  }),
};
