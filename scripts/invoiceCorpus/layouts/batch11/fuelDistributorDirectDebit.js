const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderBox,
  renderLines,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Petroleum',
  build: (data) => {
    const litres = data.drawInteger(600, 2400);
    const rate = data.drawInteger(15800, 19200);
    const subtotal = Math.round((litres * rate) / 100);
    const gstCents = Math.round(subtotal / 10);
    const invoiceTotal = subtotal + gstCents;
    const credit = data.drawInteger(40, 180) * 110;
    const amountCents = invoiceTotal - credit;
    return {
      expected: {
        invoiceNumber: `D ${data.serial}1`,
        amountCents,
        gstCents,
        bsb: null,
        accountNumber: null,
      },
      style: 'font:9.5pt URW Gothic;--accent:#0b5c4b',
      pages: [
        [
          renderBlock(
            'display:grid;grid-template-columns:52mm 1fr;gap:8mm',
            renderBlock(
              'border-right:3px solid var(--accent);height:250mm;padding-right:4mm',
              `<h1 style="color:var(--accent);font-size:19pt">${data.name}</h1>`,
              'Bulk fuel and lubricant distributors',
              `<p>${data.company}<br>ABN ${data.abn}</p>`,
              `<p>${data.street}<br>${data.suburb}<br>Depot ${data.phone}</p>`,
              ...Object.entries({
                'Invoice no': `D ${data.serial}1`,
                'Invoice date': data.formatIssued('dd MMM yyyy'),
                'Account no': data.customerNumber,
                'Meter ticket': data.drawDigits(6),
                'Tank ID': 'T1 - 4500L',
              }).map(([label, value]) => `<br>${renderStacked(label, `<b>${value}</b>`)}`),
            ),
            renderLines(
              '<h2>Bulk Delivery Tax Invoice</h2>',
              `<p>${data.payer.name}<br>${data.payer.address}</p>`,
              renderTable(
                'banded figures',
                ['Product', 'Litres @15C', 'CPL ex GST', 'Value'],
                [
                  [
                    'ULS Diesel 10ppm',
                    litres.toLocaleString('en-AU'),
                    (rate / 100).toFixed(2),
                    formatNumber(subtotal),
                  ],
                ],
              ),
              `<small>Price includes excise of 52.60 cpl (${formatMoney(Math.round(litres * 52.6))}). Dip before 610, dip after ${610 + litres}.</small><br><br>`,
              renderTotals(
                {
                  'Product value': subtotal,
                  GST: gstCents,
                  'Invoice value': invoiceTotal,
                  'Unallocated credit applied': `${formatNumber(credit)} CR`,
                  'Net to be debited': amountCents,
                },
                formatNumber,
                'lined',
              ),
              '<br>',
              renderBox(
                '<b>DIRECT DEBIT CUSTOMER</b>',
                `${formatMoney(amountCents)} will be drawn from your nominated account (BSB 062-XXX, A/C XXXXX${data.drawDigits(3)}) on ${data.formatDue('EEEE d MMMM yyyy')}. Debit User ID ${data.drawDigits(6)}. A $35.00 fee applies to dishonoured drawings.`,
              ),
              '<p><small>Retain this invoice to support any fuel tax credit claim.</small></p>',
            ),
          ),
        ],
      ],
    };
  },
};
