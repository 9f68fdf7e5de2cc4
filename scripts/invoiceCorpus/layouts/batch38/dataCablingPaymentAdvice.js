const {
  formatNumber,
  renderBlock,
  renderLines,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

const DESCRIPTIONS = [
  'Cat6A outlets, rough-in and fit-off, Level 2',
  'Terminate and label 24 port patch panel',
  'Fluke test and certification report',
  'Mount wireless access points (supplied by others)',
  'Fibre splice OM4',
];

module.exports = {
  trade: 'Data & Comms',
  build: (data) => {
    const paid = Math.round(data.total * 0.3);
    const invoiceNumber = `INV-${data.serial.slice(1)}`;
    const renderField = (label, value) =>
      renderBlock('margin-bottom:9px', `<b>${label}</b>`, value);
    return {
      expected: { invoiceNumber, amountCents: data.total - paid },
      style: 'font-size:9pt',
      pages: [
        [
          renderBlock(
            'text-align:right;font:bold 24pt URW Gothic;color:#0b7a9e;height:85px',
            data.name.toLowerCase(),
          ),
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div style="width:290px"><span style="font-size:23pt">TAX INVOICE</span>
            <div style="margin:10px 0 0 50px">${data.payer.name}<br>${data.payer.address}<br>AUSTRALIA<br>ABN: ${data.payer.abn}</div></div>
          <div>${renderField('Invoice Date', data.formatIssued('d MMM yyyy'))}${renderField('Invoice Number', invoiceNumber)}
            ${renderField('Reference', `PO-${data.drawDigits(4)} Pyrmont fitout`)}${renderField('ABN', data.abn)}</div>
          <div style="width:150px">${data.company}<br>${data.street}<br>${data.suburb}<br>AUSTRALIA<br>Ph ${data.mobile}</div></div>`,
          renderTable(
            'figures lined',
            ['Description', 'Quantity', 'Unit Price', 'GST', 'Amount AUD'],
            data.items.map((item, index) => [
              DESCRIPTIONS[index],
              item.quantity.toFixed(2),
              formatNumber(item.price),
              '10%',
              formatNumber(item.amount),
            ]),
          ),
          renderTotals(
            {
              Subtotal: data.subtotal,
              'TOTAL GST 10%': data.gst,
              '<b>TOTAL AUD</b>': data.total,
              'Less Amount Paid': paid,
              'AMOUNT DUE AUD': data.total - paid,
            },
            formatNumber,
          ),
          renderLines(
            `<b>Due Date: ${data.formatDue('d MMM yyyy')}</b>`,
            'Please use the invoice number as your reference.',
            data.bank,
            `BSB: ${data.bsb}`,
            `Acc: ${data.account}`,
            '<br><u style="color:#07c">View and pay online now</u>',
          ),
          `<div style="position:absolute;bottom:0;width:100%;border-top:1px dashed #333;padding-top:10px">
          <div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
            <div><span style="font-size:22pt">PAYMENT ADVICE</span>
              ${renderPairs({ 'To:': renderLines(data.company, data.street, data.suburb, 'AUSTRALIA') })}</div>
            <div>
              ${renderPairs({ '<b>Customer</b>': data.payer.name, '<b>Invoice Number</b>': invoiceNumber, '<b>Amount Due</b>': formatNumber(data.total - paid), '<b>Due Date</b>': data.formatDue('d MMM yyyy'), '<b>Amount Enclosed</b>': '________________________' })}
              <small>Enter the amount you are paying above</small></div></div></div>`,
        ],
      ],
    };
  },
};
