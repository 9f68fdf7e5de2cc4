const {
  formatNumber,
  renderColumns,
  renderPairs,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Draught Systems',
  build: (data) => {
    const invoiceNumber = `INV-${data.serial.slice(1)}`;
    const names = [
      'Beer line clean, public bar',
      'Replace keg coupler',
      'Glycol chiller service',
      'Rebuild FOB detector',
      'Supply and fit tap',
    ];
    const rows = data.items.map((item, index) => [
      names[index],
      `${item.quantity}.00`,
      formatNumber(item.price),
      '10%',
      formatNumber(item.amount),
    ]);
    const depositCents = Math.min(data.deposit, data.subtotal);
    const amountCents = data.total - depositCents;
    const dueText = data.formatDue('d MMM yyyy');
    return {
      expected: { invoiceNumber, amountCents },
      style: 'font:9pt/1.3 Liberation Sans',
      pages: [
        [
          `<div style="display:grid;grid-template-columns:3fr 1.1fr 1.3fr;gap:14px;margin:70px 0 40px">
          <div><div style="font-size:24pt">TAX INVOICE</div><p style="margin-left:50px">${data.payer.name}<br>${data.payer.address}<br>ABN: ${data.payer.abn}</p></div>
          <div><b>Invoice Date</b><br>${data.formatIssued('d MMM yyyy')}<p><b>Invoice Number</b><br>${invoiceNumber}</p><p><b>Reference</b><br>Cellar QU-${data.drawDigits(4)}</p><b>ABN</b><br>${data.abn}</div>
          <div>${data.company}<br>${data.street}<br>${data.suburb}<br>AUSTRALIA<br>${data.mobile}</div></div>`,
          renderTable(
            'figures lined',
            ['Description', 'Quantity', 'Unit Price', 'GST', 'Amount AUD'],
            rows,
          ),
          renderTotals(
            {
              Subtotal: data.subtotal,
              'TOTAL GST 10%': data.gst,
              'TOTAL AUD': data.total,
              'Less Amount Credited': depositCents,
              'AMOUNT DUE AUD': amountCents,
            },
            formatNumber,
          ),
          `<p><b style="font-size:11pt">Due Date: ${dueText}</b><br>Direct deposit preferred<br>${data.bank}<br>BSB ${data.bsb.replace('-', '')}<br>ACC ${data.account}<br>Lines should be cleaned every 7 days to keep your brewery warranty.</p><u style="color:#07c">View and pay online now</u>`,
          renderSlip(
            renderColumns(
              `<div style="font-size:22pt">PAYMENT ADVICE</div><p>To: ${data.company}<br>${data.street}<br>${data.suburb}</p>`,
              renderPairs(
                {
                  '<b>Customer</b>': data.payer.name,
                  '<b>Invoice Number</b>': invoiceNumber,
                  '<b>Amount Due</b>': formatNumber(amountCents),
                  '<b>Due Date</b>': dueText,
                  '<b>Amount Enclosed</b>': '<br>Enter the amount you are paying above',
                },
                'lined',
              ),
            ),
          ),
        ],
      ],
    };
  },
};
