const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderColumns,
  renderFooter,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const ACTIVITIES = [
  ['Offline edit', '30s hero and 2 x 15s cutdowns'],
  ['Colour grade', 'Includes one round of changes'],
  ['Motion graphics', 'Supers and end frame'],
  ['Sound mix', 'Stereo, web levels'],
  ['Versioning', '9:16, 4:5 and 1:1'],
];

module.exports = {
  trade: 'Films',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 4);
    const rows = data.items.map((item, index) => [
      `<b>${ACTIVITIES[index][0]}</b><br>${ACTIVITIES[index][1]}`,
      item.quantity,
      formatNumber(item.price),
      'GST',
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber },
      style: '--accent:#3f9a94',
      pages: [
        [
          `<b>${data.company}</b><div style="line-height:1.6;font-size:9pt">${data.street}<br>${data.suburb}<br>+61 ${data.mobile.slice(1)}<br>${data.email}<br>ABN ${data.abn.replace(/ /g, '')}</div>
        <p style="font-size:21pt;color:var(--accent)">Tax Invoice ${invoiceNumber}</p>
        <div style="display:flex;align-items:start"><div style="flex:1"><b>INVOICE TO</b><br>${data.payer.name}<br>${data.payer.address}</div>
        <div style="padding:22px;text-align:center;background:#dcefed">DATE<br><b>${data.formatIssued()}</b></div>
        <div style="padding:22px;text-align:center;background:var(--accent);color:#fff">PLEASE PAY<br><b>A${formatMoney(data.total)}</b></div>
        <div style="padding:22px;text-align:center;background:#dcefed">DUE DATE<br><b>${data.formatDue()}</b></div></div>
        <hr><div style="display:flex;gap:130px"><div><b>P.O. NUMBER</b><br>${data.drawDigits(5)}</div><div><b>PRODUCER</b><br>${data.person}</div></div>`,
          renderTable('figures banded', ['ACTIVITY', 'QTY', 'RATE', 'GST', 'AMOUNT'], rows),
          renderColumns(
            '<small>Clean masters are released on payment.<br>Rushes are archived for 90 days.</small>',
            renderTotals(
              {
                SUBTOTAL: data.subtotal,
                'GST TOTAL': data.gst,
                TOTAL: data.total,
                'TOTAL DUE': `A${formatMoney(data.total)}`,
              },
              formatNumber,
            ),
          ),
          '<b>BAS SUMMARY</b>',
          renderStrip(
            { RATE: 'GST @ 10%', GST: formatNumber(data.gst), NET: formatNumber(data.subtotal) },
            'figures banded',
          ),
          renderFooter(
            `<center><small>EFT: ${data.bank} | BSB ${data.bsb.replace('-', ' ')} | A/c No. ${groupDigits(data.account, 4)} | Please use your invoice number as the reference</small></center>`,
          ),
        ],
      ],
    };
  },
};
