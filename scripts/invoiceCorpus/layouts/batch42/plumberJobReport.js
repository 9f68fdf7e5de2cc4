const {
  groupDigits,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

const NAMES = [
  'Licensed plumber',
  'Tempering valve 20mm',
  'Drain machine and CCTV',
  'Cistern valves and flexi hoses',
  'TMV annual test',
];

module.exports = {
  trade: 'Plumbing & Gas',
  build: (data) => {
    const items = data.items.map((item, index) => ({ ...item, name: NAMES[index] }));
    const renderPageFooter = (pageNumber) =>
      renderFooter(
        `<hr><small>${data.company} | ABN ${data.abn} | Lic. 284117C<span style="float:right">Page ${pageNumber} of 2</span></small>`,
      );
    return {
      expected: { invoiceNumber: `${data.serial}A` },
      style: 'font:10pt/1.5 DejaVu Sans;--accent:#c2410c',
      pages: [
        [
          renderColumns(
            `<div style="font:italic bold 26pt Liberation Sans Narrow;color:var(--accent)">${data.brand.toUpperCase()}</div>PLUMBING &amp; GAS`,
            renderRight(data.street, data.suburb, `24/7 ${data.mobile}`, data.domain),
          ),
          renderColumns(
            renderLines(data.payer.name, data.payer.address),
            renderRight(
              '<h2>Tax Invoice</h2>',
              `Tax Invoice # ${data.serial}A`,
              data.formatIssued('do MMMM yyyy'),
              `Purchase Order # ${data.drawDigits(4)}`,
            ),
          ),
          `<h3 style="margin-top:30px">JOB ADDRESS:</h3>Units 9 to 14, ${data.payer.address.replace('<br>', ', ')}
          <h3 style="margin-top:20px">WORK COMPLETED:</h3>Attended ${data.formatOffset(-3, 'EEEE d/M')} after guests reported no hot water to the rear wing. Isolated the system and found the tempering valve seized. Replaced valve and tested at 49.5 degrees at the furthest outlet.
          <p>While on site the manager asked us to look at a slow shower waste in unit 11. Cleared hair and soap build-up at approx. 4.5m. Tree roots are present in the main line, see quote #${Number(data.serial) + 14} for relining ($4,850.00 + GST, not included below).</p>`,
          renderItems(items, 'banded lined', ['DESCRIPTION', 'QTY', 'UNIT PRICE', 'TOTAL PRICE']),
          renderTotals({
            'SUBTOTAL:': data.subtotal,
            'GST:': data.gst,
            'TOTAL:': data.total,
            'PAID:': 0,
            'BALANCE DUE:': data.total,
          }),
          renderPageFooter(1),
        ],
        [
          `<h2>How to Pay</h2><p>We accept payment by: Bank Transfer, Visa and Mastercard (1.9% surcharge). Payment is required within ${data.termDays} days of the invoice date.</p>`,
          renderColumns(
            renderLines(
              '<b>Bank Details</b>',
              `Name: ${data.company}`,
              `BSB: ${data.bsb}`,
              `Account Number: ${groupDigits(data.account, 4)}`,
            ),
            renderLines('<b>Credit Card</b>', `Call ${data.phone}`, `Quote job ${data.serial}`),
          ),
          '<h3>Warranty</h3><p>Workmanship is guaranteed for 12 months. Blocked drains carry no warranty. Materials remain our property until paid for in full.</p><p><small>This is a payment claim made under the Building and Construction Industry Security of Payment Act 1999 (NSW).</small></p>',
          renderPageFooter(2),
        ],
      ],
    };
  },
};
