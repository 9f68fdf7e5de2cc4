const { formatNumber, renderFooter, renderTable, renderTotals } = require('../../markup');

const ACTIVITIES = [
  '<b>1.7t Excavator wet hire</b><br>Trench for sewer, 22 Banksia Ave',
  '<b>Vac truck</b><br>Pothole services at boundary',
  '<b>Tipper</b><br>Cart spoil off site',
  '<b>Rock breaker</b><br>Attachment, hourly',
  '<b>Float</b><br>In and out',
];

module.exports = {
  trade: 'Excavations',
  build(data) {
    const invoiceNumber = data.serial.slice(0, 4);
    const deposit = Math.floor(data.total / 400) * 100;
    const balance = data.total - deposit;
    const rows = data.items.map((item, index) => [
      `<span style="display:inline-block;width:26mm;vertical-align:top">${data.formatOffset(index - 6)}</span><span style="display:inline-block">${ACTIVITIES[index]}</span>`,
      'GST',
      item.quantity,
      formatNumber(item.price),
      formatNumber(item.amount),
    ]);
    const renderTile = (label, value, colours) =>
      `<div style="width:31mm;padding:7mm 0;text-align:center;${colours}">${label}<br><b>${value}</b></div>`;
    const lightColours = 'background:#fde9d4;color:#b85c00';
    return {
      expected: { invoiceNumber, amountCents: balance },
      style: 'font:9.5pt/1.45 Liberation Sans;--accent:#d9730d',
      pages: [
        [
          `<b style="font-size:12pt">${data.company}</b><br>${data.street}<br>${data.suburb}<br>+61 ${data.mobile.slice(1).replace(/ /g, '')}<br>${data.email}<br>ABN ${data.abn.replace(/ /g, '')}
          <div style="display:flex;justify-content:space-between;margin:10mm 0"><div><b>INVOICE TO</b><br>${data.payer.name}<br>${data.payer.address}</div>
          <div><div style="font-size:17pt;color:var(--accent);margin-bottom:6px">Tax Invoice ${invoiceNumber}</div><div style="display:flex">
          ${renderTile('DATE', data.formatIssued(), lightColours)}${renderTile('PLEASE PAY', `A$${formatNumber(balance)}`, 'background:var(--accent);color:#fff')}${renderTile('DUE DATE', data.formatDue(), lightColours)}</div></div></div>
          <div style="display:flex;gap:30mm;border-top:1px solid var(--accent);padding-top:8px"><div><b>PURCHASE ORDER</b><br>${data.drawDigits(5)}</div><div><b>OPERATOR</b><br>${data.person}</div><div><b>DOCKET</b><br>${data.drawDigits(4)}</div></div>`,
          renderTable(
            'figures banded',
            [
              '<span style="display:inline-block;width:26mm">DATE</span>ACTIVITY',
              'GST',
              'QTY',
              'RATE',
              'AMOUNT',
            ],
            rows,
          ),
          '<div style="float:left;width:80mm;font-size:8pt">Thanks for your business. Min 4 hr hire. No responsibility taken for unmarked underground services.</div>',
          renderTotals(
            {
              SUBTOTAL: data.subtotal,
              'GST TOTAL': data.gst,
              TOTAL: data.total,
              DEPOSIT: deposit,
              'TOTAL DUE': `<big>A$${formatNumber(balance)}</big>`,
            },
            formatNumber,
          ),
          '<p style="text-align:right;color:var(--accent)">THANK YOU.</p><b>BAS SUMMARY</b>',
          renderTable(
            'figures banded',
            ['RATE', 'GST', 'NET'],
            [['GST @ 10%', formatNumber(data.gst), formatNumber(data.subtotal)]],
          ),
          renderFooter(
            `<center style="font-size:8pt">Bank: ${data.bank} BSB: ${data.bsb.replace('-', '')} ACC: ${data.account}<br>This is a payment claim made under the Building and Construction Industry Security of Payment Act 1999</center>`,
          ),
        ],
      ],
    };
  },
};
