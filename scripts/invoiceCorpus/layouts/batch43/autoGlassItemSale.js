const { addDays, addMonths, endOfMonth, format } = require('date-fns');

const { formatMoney, renderColumns, renderStrip } = require('../../markup');

const PRODUCTS = [
  ['WS-4417GN', 'Windscreen lam. rain sensor Ranger PX3'],
  ['RR-QTR', 'Remove &amp; refit 1/4 glass for paint'],
  ['MLD-220', 'Top mould'],
  ['DG-LHF', 'LHF door glass Corolla ZRE182'],
  ['URE', 'Urethane kit, fast cure'],
];

module.exports = {
  trade: 'Auto Glass',
  build(data) {
    const invoiceNumber = `000${data.serial}`;
    const rows = data.items.map(
      (item, index) =>
        `<tr><td>${item.quantity}<td>${PRODUCTS[index].join('<td>')}<td>${formatMoney(Math.round(item.price * 1.1))}<td><td>${formatMoney(item.quantity * Math.round(item.price * 1.1))}<td>GST`,
    );
    const total = data.items.reduce(
      (sum, item) => sum + item.quantity * Math.round(item.price * 1.1),
      0,
    );
    const gst = Math.round(total / 11);
    const dueDate = [
      endOfMonth(addMonths(data.issueDate, 1)),
      addDays(endOfMonth(data.issueDate), 30),
    ].map((date) => format(date, 'yyyy-MM-dd'));
    const address = `<div style="border:1px solid;border-radius:6px;padding:8px;width:75mm">${data.payer.name}<br>${data.payer.address}</div>`;
    return {
      expected: { invoiceNumber, amountCents: total, gstCents: gst, dueDate },
      style: 'font:8.5pt/1.4 Liberation Sans',
      pages: [
        [
          '<style>.sale td{border-left:1px solid;border-right:1px solid}.sale th{border:1px solid;background:#ddd}</style>',
          renderColumns(
            `<b style="font:bold 16pt Liberation Serif">${data.company}</b><br>${data.street}<br>${data.suburb}<br>Ph ${data.phone} &nbsp; MVRL ${data.drawDigits(5)}<br>A.B.N. ${data.abn} &nbsp; A.C.N. ${data.abn.slice(3)}`,
            '<i style="font:italic bold 20pt Liberation Serif">Tax Invoice</i>',
          ),
          renderColumns(`Bill To:${address}`, `Ship To:${address}`),
          renderStrip(
            {
              SALESPERSON: data.person,
              'YOUR NO.': `J${data.drawDigits(4)}`,
              'SHIP VIA': 'Mobile fit',
              'SHIP DATE': data.formatOffset(-1, 'd/MM/yyyy'),
              TERMS: 'Net 30 after EOM',
              DATE: data.formatIssued('d/MM/yyyy'),
              'INVOICE #': invoiceNumber,
              'PG.': '1 of 1',
            },
            'grid shaded centred',
          ),
          `<table class="table sale" style="border:1px solid;margin-bottom:0"><tr><th>QTY.<th>ITEM NO.<th>DESCRIPTION<th>PRICE (inc)<th>DISC %<th>EXTENDED<th>CODE${rows.join('')}<tr style="height:75mm">${'<td>'.repeat(7)}</table>
          <div style="display:flex;justify-content:space-between;border:1px solid;border-top:0;padding:8px"><div style="width:42mm">COMMENT<br>Do not wash vehicle for 48 hrs. We appreciate your business.</div>
          <table class="figures" style="align-self:start"><tr><th>CODE<th>RATE<th>GST<th>SALE AMOUNT<tr><td>GST<td>10%<td>${formatMoney(gst)}<td>${formatMoney(total - gst)}</table>
          <table class="figures"><tr><td>SALE AMOUNT<td>${formatMoney(total)}<tr><td>FREIGHT<td>$0.00<tr><td>GST<td>${formatMoney(gst)}<tr><td>TOTAL INC GST<td>${formatMoney(total)}<tr><td>PAID TODAY<td>$0.00<tr style="background:#ddd;font-weight:bold"><td>BALANCE DUE<td>${formatMoney(total)}</table></div>
          <p>Customer ABN: ${data.payer.abn}</p><p><b>Banking details:</b> ${data.bank} &nbsp; BSB: ${data.bsb} &nbsp; A/c No: ${data.account} &nbsp; Remittances to ${data.email}</p>`,
        ],
      ],
    };
  },
};
