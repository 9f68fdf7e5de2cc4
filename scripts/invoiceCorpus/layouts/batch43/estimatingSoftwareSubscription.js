const {
  formatMoney,
  renderColumns,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Estimating Systems',
  build(data) {
    const invoiceNumber = `${data.drawDigits(2)}C${data.drawDigits(2)}FA${data.drawDigits(1)}-00${data.drawInteger(11, 48)}`;
    const [seatCount, messageCount] = [data.drawInteger(2, 5), data.drawInteger(80, 400)];
    const subtotal = 28900 + seatCount * 4500 + messageCount * 10;
    const gst = subtotal / 10;
    const period = `<br><span class="muted">${data.formatIssued('MMM d')} – ${data.formatOffset(30, 'MMM d, yyyy')}</span>`;
    const formatAmount = (cents) => `A${formatMoney(cents)}`;
    const totalText = formatAmount(subtotal + gst);
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.company, data.name],
        amountCents: subtotal + gst,
        gstCents: gst,
        bsb: null,
        accountNumber: null,
      },
      size: [216, 279],
      style: 'font:9pt/1.5 Liberation Sans',
      pages: [
        [
          renderColumns('<h1>Tax invoice</h1>', `<h2 class="muted">${data.name}</h2>`),
          `<div style="margin-left:-8px">${renderPairs({ '<b>Invoice number</b>': `<b>${invoiceNumber}</b>`, 'Date of issue': data.formatIssued('MMMM d, yyyy'), 'Date due': data.formatDue('MMMM d, yyyy'), 'Site ID': data.drawDigits(6) })}</div>
          <div style="display:grid;grid-template-columns:1fr 1.3fr;margin:7mm 0"><div><b>${data.company}</b><br>${data.street}<br>${data.suburb}<br>Australia<br>+61 2 ${data.phone.slice(5)}<br>AU ABN ${data.abn.replace(/ /g, '')}</div>
          <div><b>Bill to</b><br>${data.payer.name}<br>${data.payer.address}<br>Australia<br>AU ABN ${data.payer.abn.replace(/ /g, '')}</div></div>
          <h2>${totalText} due ${data.formatDue('MMMM d, yyyy')}</h2><u style="color:#5548e0">Pay online</u>
          <p>We will debit your nominated bank account (BSB 082-${data.drawDigits(3)}, account ending ${data.drawDigits(4)}) on the due date under your Direct Debit Request. Debit user ID ${data.drawDigits(6)}.</p>`,
          renderTable(
            'figures lined',
            ['Description', 'Qty', 'Unit price', 'Tax', 'Amount'],
            [
              [
                `Bodyshop Pro, quoting and insurer messaging${period}`,
                1,
                'A$289.00',
                '10%',
                'A$289.00',
              ],
              [`Extra seat${period}`, seatCount, 'A$45.00', '10%', formatAmount(seatCount * 4500)],
              [
                'Customer SMS updates',
                messageCount,
                'A$0.10',
                '10%',
                formatAmount(messageCount * 10),
              ],
            ],
          ),
          renderTotals(
            {
              Subtotal: subtotal,
              'Total excluding tax': subtotal,
              [`GST - Australia (10% on ${formatAmount(subtotal)})`]: gst,
              Total: totalText,
              'Amount due': totalText,
            },
            formatAmount,
            'lined',
          ),
          `<div style="position:absolute;bottom:0;width:100%;border-top:1px solid #ddd;padding-top:8px;font-size:7.5pt">${invoiceNumber} · ${totalText} due ${data.formatDue('MMMM d, yyyy')}<span style="float:right">Page 1 of 1</span></div>`,
        ],
      ],
    };
  },
};
