const {
  formatNumber,
  renderPairs,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

const NAMES = [
  'Commercial pool service - test, balance, vacuum',
  'Liquid chlorine 15L drums',
  'Spa drain, degrease and refill',
  'Pump seal kit, supplied and fitted',
  'Filter backwash and log book update',
];

module.exports = {
  trade: 'Pool & Spa Care',
  build: (data) => {
    const invoiceNumber = `INV-${data.serial.slice(1)}`;
    const amountPaid = Math.min(data.deposit, data.subtotal);
    const amountCents = data.total - amountPaid;
    const dueDate = data.formatDue('d MMM yyyy');
    const renderField = (label, value) =>
      `<div style="margin-bottom:9px"><b>${label}</b><br>${value}</div>`;
    const rows = data.items.map((item, index) => [
      NAMES[index],
      item.quantity.toFixed(2),
      formatNumber(item.price),
      '10%',
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber, amountCents, supplierName: [data.name, data.holdingCompany] },
      style: 'font:9pt/1.3 Liberation Sans',
      pages: [
        [
          `<div style="text-align:right;font:bold 22pt URW Gothic;color:#1596c4;height:85px">${data.name}</div>
        <div style="display:grid;grid-template-columns:1fr 130px 160px;margin-bottom:40px">
        <div><div style="font-size:24pt">TAX INVOICE</div><p style="margin-left:50px">${data.payer.name}<br>Attention: Front Office<br>${data.payer.address}<br>AUSTRALIA<br>ABN: ${data.payer.abn}</p></div>
        <div>${renderField('Invoice Date', data.formatIssued('d MMM yyyy'))}${renderField('Invoice Number', invoiceNumber)}${renderField('Reference', `QU-0${data.drawDigits(3)} Guest pool`)}${renderField('ABN', data.abn)}</div>
        <div>${data.holdingCompany} t/as ${data.name}<br>${data.street}<br>${data.suburb.toUpperCase()}<br>${data.mobile}</div></div>`,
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
              'Less Amount Paid': amountPaid,
              'AMOUNT DUE AUD': amountCents,
            },
            formatNumber,
          ),
          `<h3 style="margin-top:26px">Due Date: ${dueDate}</h3>Please use your invoice number as the reference.<br>${data.bank}<br>BSB: ${data.bsb}<br>Acc: ${data.account}<p style="color:#07c"><u>View and pay online now</u></p>`,
          renderSlip(
            `<div style="display:grid;grid-template-columns:1fr 320px"><div><div style="font-size:22pt">PAYMENT ADVICE</div><p style="margin-left:30px">To: ${data.name}<br>${data.street}<br>${data.suburb.toUpperCase()}</p></div>
          ${renderPairs({ '<b>Customer</b>': data.payer.name, '<b>Invoice Number</b>': invoiceNumber, '<b>Amount Due</b>': formatNumber(amountCents), '<b>Due Date</b>': dueDate, '<b>Amount Enclosed</b>': '<br><small>Enter the amount you are paying above</small>' }, 'lined')}</div>`,
            `<p><small>ABN: ${data.abn}. Registered Office: ${data.street}, ${data.suburb}, Australia.</small></p>`,
          ),
        ],
      ],
    };
  },
};
