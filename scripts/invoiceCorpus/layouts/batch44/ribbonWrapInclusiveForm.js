const { addDays, addMonths, endOfMonth, format } = require('date-fns');

const {
  formatMoney,
  renderColumns,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const DESCRIPTIONS = `Satin D/F 25mm x 50m Ivory; Kraft roll 600mm 80gsm; Cello sheets 50x70 pk500;
  Hat box set/3 Blush; Raffia natural 1kg`.split(/;\s+/);

module.exports = {
  trade: 'Ribbon & Wrap',
  build: (data) => {
    const invoiceNumber = `000${data.serial}`;
    const gstCents = Math.round(data.subtotal / 11);
    const dueDates = [
      endOfMonth(addMonths(data.issueDate, 1)),
      addDays(endOfMonth(data.issueDate), 30),
    ];
    const dueDate = dueDates.map((date) => format(date, 'yyyy-MM-dd'));
    const rows = data.items.map((item, index) => [
      item.quantity,
      `RW${data.drawDigits(4)}`,
      DESCRIPTIONS[index],
      formatMoney(item.price),
      'CTN',
      '',
      formatMoney(item.amount),
      'GST',
    ]);
    return {
      expected: { invoiceNumber, amountCents: data.subtotal, gstCents, dueDate },
      style: 'font-size:8.5pt',
      pages: [
        [
          renderColumns(
            `<h2>${data.company}</h2>${data.street}<br>${data.suburb}<br>Ph ${data.phone}<br>A.B.N. ${data.abn} &nbsp; A.C.N. ${data.abn.slice(3)}`,
            `<h1><i>Tax Invoice</i></h1><b>Invoice No.: &nbsp; ${invoiceNumber}</b>`,
          ),
          `<section>${renderTable('grid', ['Bill To:', 'Ship To:'], [[`${data.payer.name}<br>${data.payer.address}`, `${data.payer.name}<br>Rear lane, before 10am<br>${data.payer.address}`]])}</section>`,
          `<section>${renderStrip({ SALESPERSON: data.person, 'YOUR NO.': 'Phone', 'SHIP VIA': 'Aramex', 'SHIP DATE': data.formatIssued('d/MM/yyyy'), TERMS: 'Net 30 after EOM', DATE: data.formatIssued('d/MM/yyyy'), 'PG.': '1 of 1' }, 'grid shaded centred')}</section>`,
          `<div style="height:370px;border:1px solid">${renderTable('shaded', ['QTY.', 'ITEM NO.', 'DESCRIPTION', 'PRICE', 'UNIT', 'DISC %', 'EXTENDED', 'CODE'], rows)}</div>`,
          renderColumns(
            '<div style="width:170px"><b>COMMENT</b><br>We appreciate your business. Dye lots may vary between orders.</div>',
            `${renderTable('figures', ['CODE', 'RATE', 'GST', 'SALE AMOUNT'], [['GST', '10%', formatMoney(gstCents), formatMoney(data.subtotal - gstCents)]])}Prices include GST`,
            renderTotals(
              {
                'SALE AMT.': data.subtotal,
                FREIGHT: 0,
                GST: gstCents,
                'TOTAL AMT.': data.subtotal,
                'PAID TODAY': 0,
                'BALANCE DUE': data.subtotal,
              },
              formatMoney,
              'grid',
            ),
          ),
          `<div style="border-top:2px solid"><p><b>How to pay</b></p></div>`,
          renderColumns(
            `<b>by direct deposit</b><br>Bank: ${data.bank}<br>BSB: ${data.bsb.replace('-', '')}<br>AC#: ${data.account}`,
            `<b>by BPAY</b><br>Biller code: 8${data.drawDigits(5)}<br>Ref: ${data.drawDigits(14)}`,
            `<b>by mail</b><br>Detach this section and mail your cheque to<br>${data.company}<br>${data.street}, ${data.suburb}`,
          ),
        ],
      ],
    };
  },
};
