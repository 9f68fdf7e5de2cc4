const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderColumns,
  renderFooter,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Trivia',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 4);
    const showPrice = data.drawInteger(24, 38) * 1000;
    const gstCents = (showPrice * 4) / 10;
    const newCharges = gstCents * 11;
    const amountCents = newCharges * 1.5;
    const rows = [-22, -15, -8, -1].map((dayCount) => [
      data.formatOffset(dayCount),
      '<b>Hosted quiz</b><br>2 hr show, host and question pack',
      'GST',
      1,
      formatNumber(showPrice),
      formatNumber(showPrice),
    ]);
    const summaryRows = [
      [data.formatOffset(-28), 'Balance Forward', formatNumber(newCharges)],
      [
        '',
        `Other payments and credits after ${data.formatOffset(-28)} through ${data.formatOffset(-1)}`,
        formatNumber(-newCharges / 2),
      ],
      [data.formatIssued(), 'Other invoices from this date', '0.00'],
      ['', 'New charges (details below)', formatNumber(newCharges)],
      ['', 'Total Amount Due', formatNumber(amountCents)],
    ];
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:9pt/1.4 Liberation Sans;--accent:#7a3e9d',
      pages: [
        [
          `<b>${data.company}</b><br>${data.street}<br>${data.suburb}<br>${data.email}<br>ABN ${data.abn.replace(/ /g, '')}`,
          `<p style="font-size:20pt;color:var(--accent)">Tax Invoice ${invoiceNumber}</p>`,
          renderColumns(
            `<b>INVOICE TO</b><br>The Licensee<br>${data.payer.name}<br>${data.payer.address}`,
            `<div style="display:flex;text-align:center"><div style="padding:24px;background:#e6d9ee">DATE<br><b>${data.formatIssued()}</b></div><div style="padding:24px;background:var(--accent);color:#fff">PLEASE PAY<br><b>A${formatMoney(amountCents)}</b></div><div style="padding:24px;background:#e6d9ee">DUE DATE<br><b>${data.formatDue()}</b></div></div>`,
          ),
          renderTable('banded', ['DATE', 'ACCOUNT SUMMARY', 'AMOUNT'], summaryRows),
          renderTable('banded', ['DATE', 'ACTIVITY', 'GST', 'QTY', 'RATE', 'AMOUNT'], rows),
          renderColumns(
            'Thanks for having us! Shows cancelled inside 48 hours are charged in full.',
            renderTotals(
              {
                SUBTOTAL: showPrice * 4,
                'GST TOTAL': gstCents,
                TOTAL: newCharges,
                'TOTAL OF NEW CHARGES': newCharges,
                'TOTAL DUE': `A${formatMoney(amountCents)}`,
              },
              formatNumber,
            ),
          ),
          renderFooter(
            `<center><small>Bank details: ${data.name} | ${data.bank} | BSB ${data.bsb.replace('-', ' ')} | Account No. ${groupDigits(data.account, 4)}</small></center>`,
          ),
        ],
      ],
    };
  },
};
