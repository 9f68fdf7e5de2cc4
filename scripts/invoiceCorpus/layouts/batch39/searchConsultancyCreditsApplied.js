const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFooter,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

const DESCRIPTIONS = [
  'White-label SEO, monthly plan',
  'Link outreach placements',
  'Technical audit',
  'GA4 and tag set-up',
  'Citation building',
];

module.exports = {
  trade: 'Search',
  build: (data) => {
    const invoiceNumber = `INV-00${data.serial.slice(1)}`;
    const creditCents = Math.round(data.total / 800) * 100;
    const amountCents = data.total - creditCents;
    const rows = data.items.map((item, index) => [
      `${index + 1} &emsp; ${DESCRIPTIONS[index]}`,
      `${item.quantity}.00`,
      formatNumber(item.price),
      formatNumber(item.gst),
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber, amountCents, supplierName: [data.name, data.holdingCompany] },
      style: 'font:8.5pt/1.5 DejaVu Sans;--accent:#3c3d3a',
      pages: [
        [
          renderColumns(
            `<h3 style="margin-top:50px">${data.name}</h3>${data.street}<br>${data.suburb}<br>Australia<br>${data.email}`,
            `<div style="text-align:right"><span style="font-size:26pt">Tax Invoice</span><br><b># ${invoiceNumber}</b><br><br>Balance Due<h2>${formatMoney(amountCents)}</h2></div>`,
          ),
          renderColumns(
            `Bill To<br><b>${data.payer.name}</b><br>${data.payer.address}<br>ABN ${data.payer.abn}`,
            renderPairs(
              {
                'Invoice Date :': data.formatIssued('dd MMM yyyy'),
                'Terms :': `Net ${data.termDays}`,
                'Due Date :': data.formatDue('dd MMM yyyy'),
                'P.O.# :': `HL-${data.drawDigits(4)}`,
              },
              'figures',
            ),
          ),
          `<p>Subject :<br>Client delivery for ${data.formatIssued('MMMM yyyy')}, per estimate QT-000${data.drawDigits(3)}</p>`,
          renderTable(
            'figures banded lined',
            ['# &emsp; Item & Description', 'Qty', 'Rate', 'Tax', 'Amount'],
            rows,
          ),
          renderTotals(
            {
              'Sub Total': data.subtotal,
              'GST (10%)': data.gst,
              '<b>Total</b>': formatMoney(data.total),
              'Credits Applied': `<span style="color:red">(-) ${formatNumber(creditCents)}</span>`,
              'Balance Due': formatMoney(amountCents),
            },
            formatNumber,
          ),
          `<p>Notes<br><small>Thanks for your business.<br>Bank: ${data.bank}<br>Account Name: ${data.name}<br>Account Number: ${data.account}<br>BSB Number: ${data.bsb}</small></p>
        <p>Terms & Conditions<br><small>Campaigns are paused when an account is 10 days overdue. Cancellation requires 30 days written notice.</small></p>`,
          renderFooter(
            `<hr><small class="muted">${data.holdingCompany} t/a ${data.name} | ABN ${data.abn}</small>`,
          ),
        ],
      ],
    };
  },
};
