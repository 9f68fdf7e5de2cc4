const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const NAMES = [
  'Steam clean:Guest rooms',
  'Steam clean:Hallways and stairs',
  'Upholstery:Tub chairs',
  'Odour treatment:Smoke',
  'Tile and grout:Ensuites',
];

module.exports = {
  trade: 'Carpet Care',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 4);
    const amountCents = data.previous + data.total;
    const renderTile = (label, value, background) =>
      `<div style="background:${background};padding:20px 12px;text-align:center">${label}<br><b>${value}</b></div>`;
    const rows = data.items.map((item, index) => [
      data.formatOffset(index - 5),
      `<div style="text-align:left">${NAMES[index]}</div>`,
      'GST',
      item.quantity,
      formatNumber(item.price),
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber, amountCents },
      style: 'font:9.5pt/1.45 Liberation Sans;--accent:#5a9a3c',
      pages: [
        [
          `<b>${data.company}</b><br>${data.street}<br>${data.suburb}<br>+61 ${data.mobile.slice(1)}<br>${data.email}<br>ABN ${data.abn.replace(/ /g, '')}`,
          `<p style="font-size:19pt;color:var(--accent)">Tax Invoice ${invoiceNumber}</p>`,
          renderColumns(
            `<b>INVOICE TO</b><br>${data.payer.name}<br>${data.payer.address}`,
            `<div style="display:flex">${renderTile('DATE', data.formatIssued(), '#dfeed8')}${renderTile('PLEASE PAY', `A${formatMoney(amountCents)}`, '#5a9a3c;color:#fff')}${renderTile('DUE DATE', data.formatDue(), '#dfeed8')}</div>`,
          ),
          `<table class="table"><tr style="background:#dfeed8"><td>DATE</td><td>ACCOUNT SUMMARY</td><td style="text-align:right">AMOUNT</td></tr>
        <tr><td>${data.formatOffset(-31)}</td><td>Balance Forward</td><td style="text-align:right">${formatNumber(data.previous)}</td></tr>
        <tr><td></td><td>Other payments and credits after ${data.formatOffset(-31)} through ${data.formatOffset(-1)}</td><td style="text-align:right">0.00</td></tr>
        <tr><td></td><td>New charges (details below)</td><td style="text-align:right">${formatNumber(data.total)}</td></tr>
        <tr><td></td><td>Total Amount Due</td><td style="text-align:right">${formatNumber(amountCents)}</td></tr></table>`,
          renderTable(
            'figures banded',
            ['DATE', '<div style="text-align:left">ACTIVITY</div>', 'GST', 'QTY', 'RATE', 'AMOUNT'],
            rows,
          ),
          renderColumns(
            'Please allow 4 hours drying time<br>before re-letting rooms.',
            renderTotals(
              {
                SUBTOTAL: data.subtotal,
                'GST TOTAL': data.gst,
                TOTAL: data.total,
                'TOTAL OF NEW CHARGES': data.total,
                'TOTAL DUE': `<big>A${formatMoney(amountCents)}</big>`,
              },
              formatNumber,
            ),
          ),
          '<b>BAS SUMMARY</b>',
          renderStrip(
            { RATE: 'GST @ 10%', GST: formatNumber(data.gst), NET: formatNumber(data.subtotal) },
            'figures banded',
          ),
          `<div style="position:absolute;bottom:0;width:100%;text-align:center;font-size:8pt">Bank details: ${data.bank} BSB ${data.bsb.replace('-', '')} ACC ${data.account}. Overdue accounts may incur a $25 admin fee.</div>`,
        ],
      ],
    };
  },
};
