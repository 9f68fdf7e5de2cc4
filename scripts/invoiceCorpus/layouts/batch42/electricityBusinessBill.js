const {
  formatMoney,
  groupDigits,
  renderColumns,
  renderSlip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Energy',
  build: (data) => {
    const invoiceNumber = `2${data.serial}${data.drawDigits(5)}`;
    const charges = [
      ['Peak', data.drawInteger(2400, 3900), 'kWh', 34.62],
      ['Off peak', data.drawInteger(1800, 3100), 'kWh', 21.08],
      ['Controlled load 1', data.drawInteger(600, 1400), 'kWh', 16.9],
      ['Daily supply', 30, 'days', 248.5],
    ];
    const amounts = charges.map(([, quantity, , rate]) => Math.round(quantity * rate));
    const subtotal = amounts.reduce((sum, cents) => sum + cents, 0);
    const rows = charges.map(
      ([name, quantity, unit, rate], index) =>
        `<tr><td>${name}</td><td>${quantity} ${unit}</td><td>${rate.toFixed(2)}c</td><td>${formatMoney(amounts[index])}</td></tr>`,
    );
    const gstCents = Math.round(subtotal / 10);
    const solarCredit = data.drawInteger(400, 1500) * 5;
    const amountCents = subtotal + gstCents - solarCredit;
    const [amount, dueDate] = [formatMoney(amountCents), data.formatDue('d MMM yyyy')];
    const account = groupDigits(data.customerNumber, 4);
    const renderBar = () =>
      `<div style="width:22px;height:${data.drawInteger(50, 110)}px;background:var(--accent)"></div>`;
    return {
      expected: { invoiceNumber, amountCents, gstCents, bsb: null, accountNumber: null },
      style: 'font:9.5pt/1.4 Liberation Sans;--accent:#5b2a86',
      pages: [
        [
          renderColumns(
            `<h1 style="color:var(--accent)">${data.name}</h1>`,
            `<div style="text-align:right"><h2>Your business electricity bill</h2>Tax invoice issued ${data.formatIssued('d MMM yyyy')}</div>`,
          ),
          renderColumns(
            `<p style="margin:40px">${data.payer.name}<br>${data.payer.address}</p>`,
            `<b>Account number</b><br>${account}<br><b>National Metering Identifier (NMI)</b><br>4103${data.drawDigits(7)}<br><b>Faults and emergencies</b><br>13 55 50 (24 hours)<br><b>Ombudsman</b><br>1800 555 014`,
          ),
          renderColumns(
            '<div style="border:1px solid;padding:10px"><h3>Could you save money on another plan?</h3>Based on your past usage, you are on our best plan.<br>The Australian Energy Regulator requires us to<br>include this information.</div>',
            `<div style="background:var(--accent);color:#fff;padding:14px 18px">Amount due<h1>${amount}</h1>Due date<h2>${dueDate}</h2></div>`,
          ),
          `<h3>Monthly usage</h3><div style="display:flex;gap:8px;align-items:end">${Array.from({ length: 12 }, renderBar).join('')}</div>`,
          renderSlip(
            renderColumns(
              `<b>BPAY</b><br>Biller Code: ${data.drawDigits(5)}<br>Ref: ${account} 0017`,
              `<b>Direct debit</b><br>Set up at<br>${data.domain}`,
              `<b>Card</b><br>Call 1300 555 ${data.drawDigits(3)}<br>A 0.45% fee applies`,
              `<b>Post Billpay</b><br>Code: ${data.drawDigits(4)}<br>Ref: ${account} 0017`,
            ),
            `<small>${data.company} ABN ${data.abn}</small><p style="font-family:Liberation Mono">&lt;${String(amountCents).padStart(10, '0')}&gt; &lt;0000${data.customerNumber}0017&gt; +444+</p>`,
          ),
        ],
        [
          `<div style="text-align:right">Account ${account} | Invoice number ${invoiceNumber} | Page 2 of 2</div>`,
          `<h2>Understand your bill</h2><p>Billing period ${data.formatOffset(-32, 'd MMM yyyy')} to ${data.formatOffset(-3, 'd MMM yyyy')} (30 days). Based on actual meter readings.</p>`,
          renderTotals({
            'Previous balance': data.previous,
            [`Payment received ${data.formatOffset(-12, 'd MMM')}`]: `${formatMoney(data.previous)} cr`,
            'Balance brought forward': 0,
          }),
          `<table class="table figures banded lined"><tr><th>New charges</th><th>Units</th><th>Price excl. GST</th><th>Amount</th></tr>${rows.join('')}</table>`,
          renderTotals({
            'Total charges': subtotal,
            'Solar feed-in (no GST)': `${formatMoney(solarCredit)} cr`,
            'Total GST': gstCents,
            'Total amount due': amount,
          }),
          '<p><b>Payment assistance.</b> If you are having trouble paying, call us to arrange an extension. A $12.00 late payment fee may apply.</p>',
        ],
      ],
    };
  },
};
