const {
  formatNumber,
  renderBox,
  renderCentred,
  renderColumns,
  renderFooter,
  renderItems,
  renderStrip,
} = require('../../markup');

module.exports = {
  trade: 'Seafoods',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: `S${data.serial}`,
      amountCents: data.subtotal + 1320,
      gstCents: 120,
    },
    style: 'font:9pt Liberation Mono',
    pages: [
      [
        renderCentred(
          `<h2>${data.name.toUpperCase()}</h2>`,
          `(A division of ${data.holdingCompany})`,
          `A.B.N. ${data.abn.replace(/ /g, '-')}  Food Authority Lic. ${data.drawDigits(6)}`,
        ),
        renderColumns(
          renderBox('CHARGE TO', data.payer.name.toUpperCase(), data.payer.address),
          renderBox('DELIVER TO', 'HARBOUR LANE CAFE', 'REAR DOCK BEFORE 7AM'),
        ),
        renderStrip(
          {
            'CUST CODE': 'HARB01',
            RUN: '12',
            'ORDER REF': data.drawDigits(6),
            'TAX INV #': `S${data.serial}`,
            DATE: data.formatIssued('dd/MM/yy'),
            TERMS: `${data.termDays} DAYS NETT`,
          },
          'grid centred',
        ),
        renderItems(data.items, 'lined', ['PRODUCT', 'KG', 'PER KG', 'EXT']),
        renderFooter(
          renderStrip(
            {
              'GST FREE': formatNumber(data.subtotal),
              TAXABLE: '12.00',
              'G.S.T.': '1.20',
              'THIS INVOICE': formatNumber(data.subtotal + 1320),
              'A/C BALANCE': formatNumber(data.subtotal + 1320 + data.previous),
            },
            'grid centred',
          ),
          `DIRECT CREDIT ${data.bank.toUpperCase()} ${data.bsb} ${data.account} QUOTE HARB01`,
          'CLAIMS MUST BE MADE WITHIN 24 HOURS OF DELIVERY',
        ),
      ],
    ],
  }),
};
