const { formatNumber, renderSlip, renderTable, renderTotals } = require('../../markup');

const DESCRIPTIONS = [
  'Tilt tray, holding yard to workshop<br>Mazda CX-5 rego DKT41P, docket 20871',
  'Second tow to dealer for airbag module<br>Hyundai i30 rego EQB77L',
  'Storage, per day',
  'Winching and skates, locked wheels',
  'Waiting time',
];

module.exports = {
  trade: 'Towing',
  build(data) {
    const invoiceNumber = `INV-${data.serial}`;
    const dueText = data.formatDue('d MMM yyyy');
    const rows = data.items.map((item, index) => [
      DESCRIPTIONS[index],
      item.quantity.toFixed(2),
      formatNumber(item.price),
      '10%',
      formatNumber(item.amount),
    ]);
    const address = `${data.name}<br>Attention: ${data.person}<br>${data.street}<br>${data.suburb.toUpperCase()}<br>AUSTRALIA`;
    return {
      expected: { invoiceNumber, supplierName: [data.name, data.holdingCompany] },
      style: 'font:9pt/1.3 Liberation Sans',
      pages: [
        [
          `<div style="text-align:right;height:26mm"><b style="font:italic bold 26pt Liberation Sans Narrow;color:#c8102e">24 HOUR SERVICE</b><br>1300 555 ${data.drawDigits(3)}</div>
          <div style="display:grid;grid-template-columns:100mm 34mm 1fr;margin-bottom:14mm">
          <div><div style="font-size:23pt">TAX INVOICE</div><p style="margin-left:14mm">${data.payer.name}<br>${data.payer.address}<br>ABN: ${data.payer.abn}</p></div>
          <div><b>Invoice Date</b><br>${data.formatIssued('d MMM yyyy')}<p><b>Invoice Number</b><br>${invoiceNumber}</p><p><b>Reference</b><br>RO ${data.drawDigits(5)} / DKT41P</p><b>ABN</b><br>${data.abn}</div>
          <div>${address}</div></div>`,
          renderTable(
            'figures lined',
            ['Description', 'Quantity', 'Unit Price', 'GST', 'Amount AUD'],
            rows,
          ),
          renderTotals(
            { Subtotal: data.subtotal, 'TOTAL GST 10%': data.gst, 'TOTAL AUD': data.total },
            formatNumber,
          ),
          `<p style="margin-top:10mm"><b style="font-size:11pt">Due Date: ${dueText}</b><br>Direct deposit to ${data.holdingCompany} t/as ${data.name}<br>BSB ${data.bsb.replace('-', ' ')} Acc ${data.account}<br>Please quote rego or invoice no. Card payments by phone incur 1.6%.</p><u style="color:#0a74c4">View and pay online now</u>`,
          renderSlip(
            `<div style="display:grid;grid-template-columns:1fr 1fr"><div><span style="font-size:22pt">PAYMENT ADVICE</span><p style="display:flex;gap:8mm"><span>To:</span><span>${address}</span></p></div>
            <table><tr><th>Customer<td>${data.payer.name}<tr style="border-bottom:1px solid #ccc"><th>Invoice Number<td>${invoiceNumber}<tr><th>Amount Due<th>${formatNumber(data.total)}<tr style="border-bottom:1px solid #ccc"><th>Due Date<td>${dueText}<tr><th>Amount Enclosed<td style="border-bottom:1px solid"><tr><td><td><small>Enter the amount you are paying above</small></table></div>`,
          ),
        ],
      ],
    };
  },
};
