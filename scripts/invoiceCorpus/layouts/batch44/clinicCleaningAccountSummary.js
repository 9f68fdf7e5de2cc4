const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFooter,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const DESCRIPTIONS = `Treatment rooms and reception, after hours; Rehab gym floor machine scrub;
  Curtain and touch point disinfection; Hand towel and soap restock; Internal glass`.split(/;\s+/);

module.exports = {
  trade: 'Medical Cleaning',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 4);
    const amountCents = data.total + data.previous;
    const rows = data.items.map((item, index) => [
      data.formatOffset(index * 5 - 24),
      `<b>Cleaning</b><br>${DESCRIPTIONS[index]}`,
      'GST',
      item.quantity,
      formatNumber(item.price),
      formatNumber(item.amount),
    ]);
    const summaryRows = [
      [data.formatOffset(-30), 'Balance Forward', formatNumber(data.previous + data.deposit)],
      [
        '',
        `Other payments and credits after ${data.formatOffset(-30)} through ${data.formatOffset(-1)}`,
        `-${formatNumber(data.deposit)}`,
      ],
      ['', 'New charges (details below)', formatNumber(data.total)],
      ['', 'Total Amount Due', formatNumber(amountCents)],
    ];
    const renderTile = (label, value, background) =>
      `<td style="background:${background};padding:22px 14px;text-align:center">${label}<br><b>${value}</b></td>`;
    return {
      expected: { invoiceNumber, amountCents },
      style: 'font-size:9.5pt;--accent:#5a9b4a',
      pages: [
        [
          renderColumns(
            `<b>${data.company}</b><br>${data.street}<br>${data.suburb}<br>${data.email}<br>ABN ${data.abn.replace(/ /g, '')}`,
            `<h2 style="color:#5a9b4a">Tax Invoice ${invoiceNumber}</h2>`,
          ),
          renderColumns(
            `<b>INVOICE TO</b><br>${data.payer.name}<br>${data.payer.address}`,
            `<table><tr>${renderTile('DATE', data.formatIssued(), '#deebdb')}${renderTile('PLEASE PAY', `A${formatMoney(amountCents)}`, '#5a9b4a;color:#fff')}${renderTile('DUE DATE', data.formatDue(), '#deebdb')}</tr></table>`,
          ),
          renderTable('banded', ['DATE', 'ACCOUNT SUMMARY', 'AMOUNT'], summaryRows),
          renderTable('banded', ['DATE', 'ACTIVITY', 'GST', 'QTY', 'RATE', 'AMOUNT'], rows),
          renderColumns(
            'Thanks for choosing a local family business.',
            renderTotals(
              {
                SUBTOTAL: data.subtotal,
                'GST TOTAL': data.gst,
                TOTAL: data.total,
                'TOTAL OF NEW CHARGES': data.total,
                'TOTAL DUE': `A${formatMoney(amountCents)}`,
              },
              formatNumber,
            ),
          ),
          '<b>BAS SUMMARY</b>',
          `<section>${renderStrip({ RATE: 'GST @ 10%', GST: formatNumber(data.gst), NET: formatNumber(data.subtotal) }, 'figures banded')}</section>`,
          renderFooter(
            `<center>Bank details: ${data.name}, BSB ${data.bsb}, Account No. ${data.account}<br>Please use your invoice number as the reference.</center>`,
          ),
        ],
      ],
    };
  },
};
