const {
  formatNumber,
  renderColumns,
  renderPairs,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

const DESCRIPTIONS = [
  'Treatment towels - hire &amp; launder',
  'Face hole covers (bag)',
  'Fitted plinth sheets',
  'Patient gowns / shorts',
  'Lost linen replacement',
];

module.exports = {
  trade: 'Linen Service',
  build: (data) => {
    const invoiceNumber = `INV-${data.serial.slice(1)}`;
    const creditCents = Math.min(data.deposit, data.subtotal);
    const amountCents = data.total - creditCents;
    const dueDate = data.formatDue('d MMM yyyy');
    const rows = data.items.map((item, index) => [
      DESCRIPTIONS[index],
      `${item.quantity}.00`,
      formatNumber(item.price),
      '10%',
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber, amountCents },
      style: 'font-size:9pt',
      pages: [
        [
          `<div style="text-align:right;font:bold 20pt URW Gothic;color:#3b9bb3;height:80px">${data.brand.toLowerCase()} linen</div>`,
          renderColumns(
            `<div style="width:270px"><div style="font-size:23pt">TAX INVOICE</div><p style="margin-left:45px">${data.payer.name}<br>${data.payer.address}<br>AUSTRALIA</p></div>`,
            `<b>Invoice Date</b><br>${data.formatIssued('d MMM yyyy')}<p><b>Invoice Number</b><br>${invoiceNumber}</p><p><b>Reference</b><br>Run 4 W/E ${data.formatOffset(-2, 'dd.MM')}</p><b>ABN</b><br>${data.abn}`,
            `<div style="width:150px">${data.company}<br>${data.street}<br>${data.suburb}<br>AUSTRALIA</div>`,
          ),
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
              'Less Amount Credited': creditCents,
              'AMOUNT DUE AUD': amountCents,
            },
            formatNumber,
          ),
          `<p><b style="font-size:11pt">Due Date: ${dueDate}</b><br>Please note our preferred payment method is EFT<br>${data.bank}<br>BSB: ${data.bsb}<br>Acc: ${data.account}<br>All linen remains our property. Please bag wet items separately.</p><u style="color:#07c">View and pay online now</u>`,
          renderSlip(
            renderColumns(
              `<div style="font-size:22pt">PAYMENT ADVICE</div><p>To: ${data.company}<br>${data.street}<br>${data.suburb}</p>`,
              `${renderPairs({ '<b>Customer</b>': data.payer.name, '<b>Invoice Number</b>': invoiceNumber, '<b>Amount Due</b>': formatNumber(amountCents), '<b>Due Date</b>': dueDate, '<b>Amount Enclosed</b>': '' }, 'lined')}<small>Enter the amount you are paying above</small>`,
            ),
            `<small>ABN: ${data.abn}. Registered Office: ${data.street}, ${data.suburb}, Australia.</small>`,
          ),
        ],
      ],
    };
  },
};
