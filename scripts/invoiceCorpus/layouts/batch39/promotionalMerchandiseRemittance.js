const {
  formatMoney,
  renderColumns,
  renderPairs,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

const PRODUCTS = [
  'Calico tote, 1 col screen print',
  'Drink bottle 600ml, laser engraved',
  'A5 notebook, debossed',
  'Lanyard 20mm, sublimated',
  'Cap, 6 panel embroidered',
];

module.exports = {
  trade: 'Promotional Products',
  build: (data) => {
    const invoiceNumber = `INAU1${data.serial}`;
    const depositCents = Math.round(data.total * 0.3);
    const amountCents = data.total - depositCents;
    const rows = data.items.map((item, index) => [
      `<b>PP${data.drawDigits(4)}</b> ${PRODUCTS[index]} (pack 25)`,
      item.quantity,
      formatMoney(item.price),
      formatMoney(item.amount),
      formatMoney(item.gst),
      formatMoney(item.amount + item.gst),
    ]);
    return {
      expected: { invoiceNumber, amountCents },
      style: 'font-size:8.5pt',
      pages: [
        [
          renderColumns(
            `<h2 style="color:#d3481c">${data.company}</h2>${data.street}<br>${data.suburb}<br>Australia<br>ABN: ${data.abn}`,
            `<div style="text-align:right"><span style="font-size:26pt">Tax Invoice</span><br><span style="font-size:15pt">#${invoiceNumber}</span><br>${data.formatIssued('d/M/yyyy')}</div>`,
          ),
          renderColumns(
            `<b>Bill To</b><br>${data.payer.name}<br>${data.payer.address}`,
            '<b>Ship To</b><br>Event loading dock, Stand 42<br>Darling Drive<br>Sydney NSW 2000',
            `<div style="background:#e3e3e3;padding:12px;width:230px"><b>TOTAL</b><div style="font-size:26pt;text-align:right">${formatMoney(data.total)}</div><div style="text-align:right"><b>Due Date:</b> ${data.formatDue('d/M/yyyy')}</div></div>`,
          ),
          `<table class="table shaded"><tr><th>Terms<th>PO #<th>Created From<th>Sales Rep<th>Tracking #
          <tr><td>Net ${data.termDays}<td>JOB${data.drawDigits(4)}<td>Sales Order #SO${data.drawDigits(6)}<td>${data.person}<td>${data.drawDigits(12)}</table>`,
          renderTable(
            'figures shaded',
            ['Item', 'Quantity', 'Rate', 'Amount', 'Tax Amt', 'Gross Amt'],
            rows,
          ),
          renderTotals({
            Subtotal: data.subtotal,
            'Tax Total (10%)': data.gst,
            Total: data.total,
            'Customer Deposit Applied': `(${formatMoney(depositCents)})`,
            'Amount Remaining': amountCents,
          }),
          '<p>Decorated goods are produced to the approved proof and cannot be returned. Overs or unders of up to 5% constitute a complete order.</p>',
          renderSlip(
            '<h2>Remittance Slip</h2>',
            renderColumns(
              `Bank: ${data.bank}<br>Branch (BSB): ${data.bsb}<br>Account No.: ${data.account}<br>Remittances: ${data.email}`,
              renderPairs({
                Customer: `${data.customerNumber} ${data.payer.name}`,
                'Invoice #': invoiceNumber,
                'Amount Due': formatMoney(amountCents),
                'Amount Paid': '______________',
              }),
            ),
          ),
        ],
      ],
    };
  },
};
