const {
  formatMoney,
  groupDigits,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Telecom',
  build: (data) => {
    const planCount = data.drawInteger(5, 9);
    const plans = Array.from({ length: planCount }, () => data.drawInteger(4, 8) * 1100);
    const charges = plans.reduce((sum, amount) => sum + amount, 0);
    const total = charges + 1500;
    const invoiceNumber = `T${data.drawDigits(9)}`;
    const accountNumber = groupDigits(`${data.customerNumber}${data.drawDigits(4)}`, 4);
    const renderTile = (label, amount) =>
      `<div style="background:#e9f1fb;border-radius:8px;padding:12px;width:115px">${label}<h2>${amount}</h2></div>`;
    return {
      expected: {
        invoiceNumber,
        amountCents: total,
        gstCents: charges / 11,
        bsb: null,
        accountNumber: null,
      },
      style: 'font-size:9.5pt;--accent:#0d54b8',
      pages: [
        [
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><h1 style="color:#0d54b8">${data.name}</h1><small>${data.company} ABN ${data.abn}</small><br><br><br><br>
            ${data.payer.name.toUpperCase()}<br>${data.payer.address.toUpperCase()}</div>
          <div><h3>Tax Invoice</h3>${renderStacked('Account number', accountNumber)}${renderStacked('Bill number', invoiceNumber)}
            ${renderStacked('Bill issued', data.formatIssued('dd MMM yy'))}
            ${renderStacked('Billing period', `${data.formatOffset(-31, 'dd MMM')} - ${data.formatOffset(-1, 'dd MMM yy')}`)}</div></div>`,
          '<h1>Your business bill</h1>',
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div>${renderTile('Last bill', formatMoney(data.previous))}</div>
          <div>${renderTile('You paid', `${formatMoney(data.previous)}<small>CR</small>`)}</div>
          <div>${renderTile('New charges', formatMoney(total))}</div>
          <div style="background:var(--accent);color:#fff;padding:14px 18px">Total due<h2>${formatMoney(total)}</h2>
            by ${data.formatDue('dd MMM yy')}</div></div>`,
          `<table class="table figures lined"><tr><th colspan="2">Bill summary
          <tr><td>Balance carried forward<td>$0.00
          <tr><td>Mobile and tablet services (${plans.length})<td>${formatMoney(charges)}
          <tr><td>Late payment fee (no GST)<td>$15.00
          <tr><td><b>Total new charges</b><td>${formatMoney(total)}
          <tr><td>GST included in new charges<td>${formatMoney(charges / 11)}</table>`,
          '<p>A $15 fee may apply if you pay after the due date. Experiencing financial hardship? We can help. Call 1300 975 707, 8am to 7pm weekdays.</p>',
          `<div style="position:absolute;bottom:0;width:100%;border-top:1px dashed #333;padding-top:10px"><h2>Ways to pay</h2>
          <div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
            <div style="border:1px solid #444;padding:8px 10px"><b>BPAY</b><br>Biller Code: ${data.drawDigits(5)}<br>
              Ref: ${accountNumber}</div>
            <div><b>Direct debit</b><br>Set up in My Account</div><div><b>Card</b><br>Call 1800 975 708<br>Processing fees apply</div>
            <div><b>Post Billpay</b><br>*${data.drawDigits(3)} ${data.drawDigits(12)}</div></div></div>`,
        ],
        [
          `<p>Account number ${accountNumber}<span style="float:right">Page 2 of 2</span></p>`,
          '<h2>Your services in detail</h2>',
          renderTable(
            'figures banded striped',
            ['Service', 'Data used', 'Calls', 'Excl GST', 'Incl GST'],
            plans.map((amount, index) => [
              `0491 570 ${data.drawDigits(3)} &nbsp; Van ${index + 1} Business Mobile`,
              `${data.drawInteger(2, 60)}.${data.drawDigits(2)} GB`,
              data.drawInteger(20, 400),
              formatMoney((amount * 10) / 11),
              formatMoney(amount),
            ]),
          ),
          renderTotals({ 'Total for mobile services': charges }),
          `<p>Payment received ${data.formatOffset(-2, 'dd MMM')}, thank you: ${formatMoney(data.previous)} CR</p>`,
          '<p><small>Plan fees are billed in advance and usage in arrears. If we cannot resolve a complaint you may contact the Telecommunications Industry Ombudsman.</small></p>',
        ],
      ],
    };
  },
};
