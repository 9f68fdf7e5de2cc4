const {
  formatMoney,
  renderColumns,
  renderFooter,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

const TASKS = [
  'Front-end: landing page build',
  'CMS: block templates',
  'QA: cross-browser fixes',
  'Meeting: WIP with account team',
  'Deploy: staging and DNS',
];

module.exports = {
  trade: 'Digital',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('yyyy')}-${data.serial.slice(2)}`;
    const hours = Array.from({ length: 19 }, () => data.drawInteger(1, 14) / 4);
    const subtotal = hours.reduce((sum, hourCount) => sum + hourCount * 14000, 0);
    const discount = subtotal / 20;
    const gstCents = Math.round((subtotal - discount) / 10);
    const amountCents = subtotal - discount + gstCents;
    const rows = hours.map((hourCount, index) => [
      'Service',
      `[HL-204] ${data.formatOffset(index - 20)} - ${TASKS[index % 5]}<br>${data.person}`,
      hourCount.toFixed(2),
      '$140.00',
      `<b>${formatMoney(hourCount * 14000)}</b>`,
    ]);
    const headings = ['Item Type', 'Description', 'Quantity', 'Unit Price', 'Amount'];
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font-size:9.5pt',
      pages: [
        [
          renderColumns(
            '<h1>TAX INVOICE</h1>',
            renderPairs({
              From: `<b>${data.company}</b><br>${data.street}<br>${data.suburb}<br>ABN ${data.abn}`,
            }),
          ),
          renderColumns(
            renderPairs({
              'Invoice ID': `<b>${invoiceNumber}</b>`,
              'PO Number': data.drawDigits(6),
              'Issue Date': data.formatIssued(),
              'Due Date': `${data.formatDue()} (Net ${data.termDays})`,
              Subject: 'Microsite build, sprints 3 and 4',
            }),
            renderPairs({ 'Invoice For': `<b>${data.payer.name}</b><br>${data.payer.address}` }),
          ),
          renderTable('striped', headings, rows.slice(0, 15)),
          renderFooter('<center class="muted">Page 1 of 2</center>'),
        ],
        [
          renderTable('striped', headings, rows.slice(15)),
          renderTotals({
            Subtotal: subtotal,
            'Discount (5%)': `-${formatMoney(discount)}`,
            'GST (10%)': gstCents,
            'Amount Due': amountCents,
          }),
          `<hr><b>Notes</b><p>Agency partner discount applied. Please transfer to our ${data.bank} account ${data.account} (BSB ${data.bsb}) and send the remittance to ${data.email}. There are 12.5 hours left in the approved budget of $9,800.00.</p>`,
          renderFooter('<center class="muted">Page 2 of 2</center>'),
        ],
      ],
    };
  },
};
