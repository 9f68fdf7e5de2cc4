const {
  formatMoney,
  groupDigits,
  renderColumns,
  renderFilled,
  renderRight,
  renderSlip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'LP Gas',
  build: (data) => {
    const invoiceNumber = `4${data.drawDigits(9)}`;
    const litres = data.drawInteger(60, 190) * 10;
    const netCents = litres * 112 + 4500;
    const gstCents = netCents / 10;
    const paidCents = Math.floor(data.previous / 10000) * 5000 + 5000;
    const amountCents = data.previous - paidCents + netCents + gstCents;
    const dueDateText = data.formatDue('d MMM yy');
    return {
      expected: { invoiceNumber, amountCents, gstCents, bsb: null, accountNumber: null },
      style: 'font:9.5pt Liberation Sans;--accent:#c43d12',
      pages: [
        [
          renderColumns(
            `<h1 style="color:var(--accent)">${data.name}</h1><small>${data.company} ABN ${data.abn}</small>`,
            renderRight('Enquiries <b>131 555</b>', 'Leaks, 24 hours <b>1800 555 019</b>'),
          ),
          renderColumns(
            `<br>${data.payer.name}<br>${data.payer.address}`,
            `<table class="lined"><tr><td>Account no.</td><td>${groupDigits(data.customerNumber, 4)}</td></tr>
              <tr><td>Tax invoice ID</td><td>${invoiceNumber}</td></tr>
              <tr><td>Prepared on</td><td>${data.formatIssued('d MMM yy')}</td></tr></table>`,
          ),
          '<h2>Your bulk LPG tax invoice</h2>',
          `<table class="table banded lined centred"><tr><th>Last bill</th><th>You paid</th><th>Brought forward</th><th>This period</th><th>Closing balance</th></tr>
            <tr><td>${formatMoney(data.previous)}</td><td>${formatMoney(paidCents)} CR</td><td>${formatMoney(data.previous - paidCents)}</td><td>${formatMoney(netCents + gstCents)}</td><td>${formatMoney(amountCents)}</td></tr></table>`,
          renderFilled(
            `<h2>Please make sure ${formatMoney(amountCents)} reaches us by ${dueDateText}</h2>`,
            'A late fee of $15.00 may apply after this date.',
          ),
          `<p>We expect to fill your tank again around ${data.formatOffset(35, 'd MMM yy')}. Please keep vans and guest vehicles clear of the tanker bay. Charges are shown overleaf.</p>`,
          renderSlip(
            renderColumns(
              `<div style="border:1px solid;padding:8px"><b>BPAY</b><br>Biller Code: ${data.drawDigits(6)}<br>Ref: ${data.customerNumber}7</div>`,
              `<b>Post Billpay</b><br>Code: ${data.drawDigits(4)}<br>Pay at any Post Office`,
              `<table class="grid"><tr><td>Last day to pay</td><td>${dueDateText}</td></tr>
              <tr><td>Payment required</td><td>${formatMoney(amountCents)}</td></tr></table>`,
            ),
            `<tt>*${data.drawDigits(3)} ${data.customerNumber} &lt;${String(amountCents).padStart(10, '0')}&gt;</tt>`,
          ),
        ],
        [
          '<h2>Charges this period</h2>Supply point: amenities block, 4.5 kL tank',
          `<table class="table figures banded"><tr><th>Detail</th><th>Date</th><th>Docket</th><th>Litres</th><th>c/L</th><th>Ex GST</th></tr>
            <tr><td>Bulk propane</td><td>${data.formatOffset(-4)}</td><td>${data.drawDigits(7)}</td><td>${litres}</td><td>112.00</td><td>${formatMoney(litres * 112)}</td></tr>
            <tr><td>Facility fee</td><td>${data.formatIssued()}</td><td colspan="4">$45.00</td></tr></table>`,
          renderTotals({
            'Charges before tax': netCents,
            'GST component': gstCents,
            'This period': netCents + gstCents,
          }),
          '<p><small>Volumes are corrected to 15°C. The tank and regulator remain our property. If you are having trouble paying, call us to arrange a plan.</small></p>',
        ],
      ],
    };
  },
};
