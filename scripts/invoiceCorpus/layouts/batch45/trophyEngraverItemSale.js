const { addMonths, endOfMonth, format } = require('date-fns');

const { formatMoney, renderTable, renderTotals } = require('../../markup');

const PRODUCTS = [
  'Pairs shield, walnut',
  'Champion medals, set',
  'Perpetual cup replate',
  'Pennant badges, pack',
  'Engraved plates, set',
];

module.exports = {
  trade: 'Trophies & Engraving',
  build: (data) => {
    const invoiceNumber = `000${data.serial}`;
    const [total, gst] = [data.total + 2200, data.gst + 200];
    const dueDate = format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-20');
    const rows = data.items.map((item, index) => [
      item.quantity,
      `TR-${data.drawDigits(3)}`,
      PRODUCTS[index],
      formatMoney(item.price),
      formatMoney(item.amount),
      'GST',
    ]);
    return {
      expected: { invoiceNumber, amountCents: total - data.deposit, gstCents: gst, dueDate },
      style: 'font:9pt Liberation Sans',
      pages: [
        [
          `<div style="display:flex;justify-content:space-between"><div><h2>${data.company}</h2>${data.street}<br>${data.suburb}<br>Ph ${data.phone}</div>
      <div style="text-align:right"><h2><i>Tax Invoice</i></h2>A.B.N. ${data.abn}<br>A.C.N. ${data.abn.slice(3)}</div></div>
      <div style="display:flex;gap:12px;margin-top:24px"><fieldset style="flex:1"><legend>Bill To:</legend>${data.payer.name}<br>${data.payer.address}</fieldset>
      <fieldset style="flex:1"><legend>Ship To:</legend>Attn Bowls Secretary<br>${data.payer.address}</fieldset></div>`,
          renderTable(
            'grid shaded centred',
            ['SALESPERSON', 'YOUR NO.', 'SHIP VIA', 'TERMS', 'DATE', 'SALE NO.', 'PG.'],
            [
              [
                data.person,
                data.drawDigits(4),
                'Courier',
                'Net 20th after EOM',
                data.formatIssued('d/MM/yyyy'),
                invoiceNumber,
                1,
              ],
            ],
          ),
          `<div style="height:110mm">${renderTable('grid shaded', ['QTY.', 'ITEM NO.', 'DESCRIPTION', 'PRICE', 'EXTENDED', 'CODE'], rows)}</div>
      <div style="display:flex;gap:40px;border:1px solid;padding:8px"><div style="flex:1">COMMENT: Engraved goods cannot be returned.
      ${renderTable('figures', ['CODE', 'RATE', 'GST', 'SALE AMOUNT'], [['GST', '10%', formatMoney(gst), formatMoney(total - gst)]])}
      Customer ABN: ${data.payer.abn}</div>`,
          renderTotals({
            'SALE AMT.': data.subtotal,
            FREIGHT: 2000,
            GST: gst,
            'TOTAL AMT.': total,
            'PAID TODAY': data.deposit,
            'BALANCE OWING': total - data.deposit,
          }),
          `</div><p>Direct credits to ${data.bank}, BSB/Acct ${data.bsb} / ${data.account}. Please show our sale number.</p>`,
        ],
      ],
    };
  },
};
