const {
  formatMoney,
  groupDigits,
  renderBox,
  renderColumns,
  renderItems,
  renderPairs,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Pest Control',
  build: (data) => ({
    expected: { invoiceNumber: `000${data.serial}`, amountCents: data.total - data.deposit },
    style: 'font-family:Liberation Serif',
    pages: [
      [
        renderColumns(
          renderBox(
            `<h2>${data.company}</h2>`,
            data.street,
            data.suburb,
            `A.B.N. ${data.abn}`,
            `A.C.N. ${data.abn.slice(3)}`,
          ),
          '<h1><i>Tax Invoice</i></h1>',
        ),
        renderColumns(
          renderBox('Bill To:', data.payer.name, data.payer.address),
          renderBox('Ship To:', data.payer.name, data.payer.address),
          renderPairs({ 'Invoice No.:': `000${data.serial}` }),
        ),
        renderStrip(
          {
            SALESPERSON: data.person,
            'YOUR NO.': data.drawDigits(6),
            'SHIP VIA': 'Van',
            'SHIP DATE': data.formatOffset(-2),
            TERMS: `Net ${data.termDays}`,
            DATE: data.formatIssued(),
            'PG.': '1 of 1',
          },
          'grid centred',
        ),
        renderItems(data.items, 'grid', ['DESCRIPTION', 'QTY.', 'PRICE', 'EXTENDED']),
        renderColumns(
          renderTable(
            'grid figures',
            ['CODE', 'RATE', 'GST', 'SALE AMOUNT'],
            [
              ['GST', '10%', formatMoney(data.gst), formatMoney(data.subtotal)],
              ['FRE', '0%', '$0.00', '$0.00'],
            ],
          ),
          renderTotals(
            {
              'SALE AMT.': data.subtotal,
              FREIGHT: 0,
              GST: data.gst,
              'TOTAL AMT.': data.total,
              'PAID TODAY': data.deposit,
              'BALANCE DUE': data.total - data.deposit,
            },
            formatMoney,
            'grid',
          ),
        ),
        `<p>EFT: ${data.bank} B.S.B. ${data.bsb} A/C No. ${groupDigits(data.account, 4)}</p>`,
      ],
    ],
  }),
};
