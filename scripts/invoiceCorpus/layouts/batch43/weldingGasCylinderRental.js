const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderPairs,
  renderSlip,
  renderTotals,
} = require('../../markup');

const CYLINDERS = ['Argon/CO2 shielding mix G', 'Oxygen industrial E', 'Acetylene dissolved D'];

module.exports = {
  trade: 'Industrial Gases',
  build(data) {
    const invoiceNumber = `50${data.drawDigits(3)}${data.serial}`;
    const holdings = CYLINDERS.map((name) => ({
      name,
      count: data.drawInteger(1, 4),
      dailyRate: data.drawInteger(58, 92),
    }));
    const subtotal = holdings.reduce(
      (sum, { count, dailyRate }) => sum + count * dailyRate * 30,
      0,
    );
    const gst = Math.round(subtotal / 10);
    const rows = holdings.map(
      ({ name, count, dailyRate }) =>
        `<tr><td>${name}<td>${count}<td>1<td>1<td>${count}<td>${count * 30}<td>${formatNumber(dailyRate)}<td>${formatNumber(count * dailyRate * 30)}`,
    );
    return {
      expected: { invoiceNumber, amountCents: subtotal + gst, gstCents: gst },
      style: 'font:8.5pt/1.35 Liberation Sans;--accent:#b3121b',
      pages: [
        [
          `<div style="background:var(--accent);color:#fff;padding:5mm;display:flex;justify-content:space-between"><h1>${data.name}</h1><h2>Tax Invoice<br><small>Cylinder service charge</small></h2></div>`,
          renderColumns(
            `<div style="margin:10mm 0 0 12mm"><small>00${data.drawDigits(4)} - 042</small><br>${data.payer.name.toUpperCase()}<br>${data.payer.address.toUpperCase()}</div>`,
            renderPairs(
              {
                'Account number': data.customerNumber,
                'Tax invoice number': invoiceNumber,
                'Date of issue': data.formatIssued('dd.MM.yyyy'),
                'Rental period': `${data.formatOffset(-30, 'dd.MM.yyyy')} - ${data.formatOffset(-1, 'dd.MM.yyyy')}`,
                Enquiries: `13 55 ${data.drawDigits(2)}`,
              },
              'lined',
            ),
          ),
          `<table class="table figures shaded"><tr><th>Cylinder type<th>Opening<th>Issued<th>Returned<th>Closing<th>Cyl. days<th>Daily rate<th>Charge${rows.join('')}</table>`,
          renderTotals({
            'Total excluding GST': subtotal,
            'GST payable': gst,
            'Total this invoice': subtotal + gst,
          }),
          `<p style="background:#f3f3f3;padding:4mm"><b>Save on rental.</b> Pay annually in advance from $219.00 per cylinder. Service charges will be revised from ${data.formatOffset(45, 'd MMMM yyyy')}. Please check your closing holdings and tell us of any difference within 30 days. Gas refills are invoiced separately.</p>`,
          renderSlip(
            `<b>Payment slip</b> &emsp; ${data.company} ABN ${data.abn}`,
            renderColumns(
              `<b>Electronic funds transfer</b><br>BSB: ${data.bsb}<br>Account: ${data.account}<br>Reference: ${data.customerNumber}`,
              `<div style="border:2px solid #124;padding:5px"><b>BPAY</b><br>Biller Code: ${data.drawDigits(4)}<br>Ref: ${data.customerNumber}${data.drawDigits(2)}</div>`,
              renderPairs(
                {
                  'Account no.': data.customerNumber,
                  'Payment due': data.formatDue('dd.MM.yyyy'),
                  'Amount payable': formatMoney(subtotal + gst),
                },
                'grid',
              ),
            ),
            `<center style="font:11pt DejaVu Sans Mono">&lt;00${data.customerNumber}&gt; &lt;${invoiceNumber}&gt; &lt;${`${subtotal + gst}`.padStart(10, '0')}&gt;</center>`,
          ),
        ],
      ],
    };
  },
};
