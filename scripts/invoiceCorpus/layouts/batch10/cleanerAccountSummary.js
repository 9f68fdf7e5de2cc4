const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Commercial Cleaning',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 4);
    const payment = Math.floor(data.previous / 2000) * 1000;
    const amountCents = data.total + data.previous - payment;
    const renderTile = (label, value, style) =>
      renderBlock(
        `width:30mm;padding:18px 0;text-align:center;${style}`,
        label,
        `<br><b>${value}</b>`,
      );
    return {
      expected: { invoiceNumber, amountCents },
      style: 'font:9pt Liberation Sans;--accent:#e07b1a',
      pages: [
        [
          renderLines(
            `<b>${data.company}</b>`,
            data.street,
            data.suburb,
            `+61 ${data.mobile.slice(1).replace(/ /g, '')}`,
            data.email,
            `ABN ${data.abn.replace(/ /g, '')}`,
          ),
          `<p style="font-size:20pt;color:var(--accent);border-bottom:3px solid">Tax Invoice ${invoiceNumber}</p>`,
          renderColumns(
            renderLines('<b>INVOICE TO</b>', data.payer.name, data.payer.address),
            renderBlock(
              'display:flex',
              renderTile('DATE', data.formatIssued(), 'background:#fae5d1'),
              renderTile(
                'PLEASE PAY',
                `A${formatMoney(amountCents)}`,
                'background:var(--accent);color:#fff',
              ),
              renderTile('DUE DATE', data.formatDue(), 'background:#fae5d1'),
            ),
          ),
          renderTable(
            'banded',
            ['DATE', 'ACCOUNT SUMMARY', 'AMOUNT'],
            [
              [data.formatOffset(-30), 'Balance Forward', formatNumber(data.previous)],
              [
                '',
                `Other payments and credits between ${data.formatOffset(-30)} and ${data.formatIssued()}`,
                `-${formatNumber(payment)}`,
              ],
              ['', 'New charges (details below)', formatNumber(data.total)],
              ['', 'Total Amount Due', formatNumber(amountCents)],
            ],
          ),
          renderTable(
            'banded figures',
            ['ACTIVITY', 'GST', 'QTY', 'RATE', 'AMOUNT'],
            data.items.map((item) => [
              `<b>Services</b><br>${item.name}`,
              'GST',
              item.quantity,
              formatNumber(item.price),
              formatNumber(item.amount),
            ]),
          ),
          renderColumns(
            'Thank you for your business.',
            renderTotals(
              {
                SUBTOTAL: data.subtotal,
                'GST TOTAL': data.gst,
                TOTAL: data.total,
                'TOTAL OF NEW CHARGES': data.total,
                'TOTAL DUE': `<h2>A${formatMoney(amountCents)}</h2>`,
              },
              formatNumber,
            ),
          ),
          '<h3>BAS SUMMARY</h3>',
          renderStrip(
            { RATE: 'GST @ 10%', GST: formatNumber(data.gst), NET: formatNumber(data.subtotal) },
            'banded figures',
          ),
          renderFooter(
            renderCentred(
              `<small>EFT to ${data.company} - BSB: ${data.bsb} Acct: ${data.account}</small>`,
            ),
          ),
        ],
      ],
    };
  },
};
