const {
  formatMoney,
  groupDigits,
  renderSlip,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Energy',
  build: (data) => {
    const megajoules = data.drawInteger(900, 2600) * 10;
    const subtotal = megajoules * 4 + 3600;
    const gst = subtotal / 10;
    const amountCents = subtotal + gst + 6000;
    const invoiceNumber = `7${data.drawDigits(9)}`;
    return {
      expected: { invoiceNumber, amountCents, gstCents: gst, bsb: null, accountNumber: null },
      style: 'font:9.5pt Liberation Sans;--accent:#c9500e',
      pages: [
        [
          `<div style="display:flex;justify-content:space-between"><b style="font:bold 24pt URW Gothic;color:var(--accent)">${data.name.toLowerCase()}</b><div>Enquiries ${data.phone}<br>Leaks and emergencies 135 ${data.drawDigits(3)}</div></div>
      <p style="margin:16mm 0 12mm 12mm">${data.payer.name}<br>${data.payer.address}</p><h1>Your business gas account</h1>
      <div style="display:flex;gap:24px;margin-top:16px"><div style="flex:1.4">`,
          renderTable(
            'lined figures',
            ['Account activity', ''],
            [
              ['Opening balance', formatMoney(data.previous + 6000)],
              [
                `Paid ${data.formatOffset(-12, 'd MMM')}, thank you`,
                `${formatMoney(data.previous)} cr`,
              ],
              ['Arrears', '$60.00'],
              ['New charges (see over)', formatMoney(subtotal + gst)],
              ['<b>Closing balance</b>', `<b>${formatMoney(amountCents)}</b>`],
            ],
          ),
          `</div><div style="flex:1;border:3px solid var(--accent);border-radius:16px;padding:16px">Account number<h3>${groupDigits(data.customerNumber, 4)}</h3><br>To be paid<h1>${formatMoney(amountCents)}</h1><br>Last day to pay<h2>${data.formatDue('d MMM yy')}</h2></div></div>
      <p><b>Could you save money on another plan?</b> Based on your past usage you are on our best plan. A late fee of $12.00 may apply to overdue accounts.</p>`,
          renderSlip(
            `<p style="display:flex;justify-content:space-between"><span><b>BPAY</b><br>Biller Code ${data.drawDigits(5)}<br>Ref ${data.customerNumber}03</span>
            <span><b>Post Billpay</b><br>Code ${data.drawDigits(4)}<br>Ref ${data.customerNumber}03</span><span><b>To be paid</b><br>${formatMoney(amountCents)}</span></p>`,
            `<small>${data.company} ABN ${data.abn}</small>`,
            `<p style="font-family:Liberation Mono">+00${data.customerNumber}&gt; &lt;${String(amountCents).padStart(10, '0')}&gt; +444+</p>`,
          ),
        ],
        [
          '<h2 style="color:var(--accent)">Tax invoice: charges in detail</h2>',
          renderStrip(
            {
              'Bill ID': invoiceNumber,
              Prepared: data.formatIssued('d MMM yy'),
              MIRN: `524${data.drawDigits(8)}`,
              'Supply period': `${data.formatOffset(-32, 'd MMM')} to ${data.formatOffset(-3, 'd MMM yy')}`,
            },
            'shaded',
          ),
          renderTable(
            'banded lined figures',
            ['Charge', 'Quantity', 'Rate', 'Amount'],
            [
              [
                'Gas usage, actual read',
                `${megajoules} MJ`,
                '4.000 c/MJ',
                formatMoney(megajoules * 4),
              ],
              ['Service to property', '30 days', '120.00 c/day', '$36.00'],
            ],
          ),
          renderTotals({ Net: subtotal, 'GST component': gst, 'New charges': subtotal + gst }),
          '<h3>Payment assistance</h3><p>If you are having trouble paying, call us to arrange an extension or an instalment plan. Interpreter services are available.</p>',
        ],
      ],
    };
  },
};
