const {
  formatNumber,
  renderPairs,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

const DESCRIPTIONS = [
  'Spring campaign stills, on location',
  'High-end retouching',
  'Digi operator',
];

module.exports = {
  trade: 'Photo Studio',
  build: (data) => {
    const invoiceNumber = `INV-${data.serial.slice(1)}`;
    const depositCents = Math.round(data.total * 0.3);
    const amountCents = data.total - depositCents;
    const rows = data.items.map((item, index) => [
      DESCRIPTIONS[index] ?? 'Usage licence, 12 months digital ANZ',
      `${item.quantity}.00`,
      formatNumber(item.price),
      '10%',
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber, amountCents, supplierName: [data.company, data.brand] },
      style: 'font-size:9pt',
      pages: [
        [
          `<div style="text-align:right;font:24pt URW Gothic;margin-bottom:40px">${data.brand.toLowerCase()}.</div>
        <div style="display:grid;grid-template-columns:1fr 135px 175px;margin-bottom:50px">
        <div><div style="font-size:23pt">TAX INVOICE</div><p style="margin-left:50px">${data.payer.name}<br>Attention: Production<br>${data.payer.address}<br>ABN: ${data.payer.abn}</p></div>
        <div><b>Invoice Date</b><br>${data.formatIssued('d MMM yyyy')}<p><b>Invoice Number</b><br>${invoiceNumber}</p><p><b>Reference</b><br>PO-${data.drawDigits(4)} / Spring</p><b>ABN</b><br>${data.abn}</div>
        <div>${data.company}<br>${data.street}<br>${data.suburb}<br>AUSTRALIA</div></div>`,
          renderTable(
            'figures lined',
            ['Description', 'Quantity', 'Unit Price', 'GST', 'Amount AUD'],
            rows,
          ),
          renderTotals(
            {
              Subtotal: data.subtotal,
              'TOTAL GST 10%': data.gst,
              '<b>TOTAL AUD</b>': data.total,
              'Less Amount Paid': depositCents,
              'AMOUNT DUE AUD': amountCents,
            },
            formatNumber,
          ),
          `<p><b style="font-size:11pt">Due Date: ${data.formatDue('d MMM yyyy')}</b><br>Direct deposit to ${data.bank}<br>BSB: ${data.bsb.replace('-', '')}<br>Acc: ${data.account}<br>No usage rights are granted until this invoice is paid in full.</p><u style="color:#07c">View and pay online now</u>`,
          renderSlip(`<div style="font-size:21pt">PAYMENT ADVICE</div><div style="display:flex;justify-content:space-between"><p>To: ${data.company}<br>${data.street}<br>${data.suburb}</p>
        <div>${renderPairs({ Customer: data.payer.name, 'Invoice Number': invoiceNumber, 'Amount Due': formatNumber(amountCents), 'Due Date': data.formatDue('d MMM yyyy'), 'Amount Enclosed': '' }, 'lined')}<small>Enter the amount you are paying above</small></div></div>`),
        ],
      ],
    };
  },
};
