const {
  formatNumber,
  renderBlock,
  renderColumns,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Garden Care',
  build: (data) => {
    const invoiceNumber = `INV-${data.serial.slice(1)}`;
    const dueDate = data.formatDue('d MMM yyyy');
    return {
      expected: { invoiceNumber },
      style: 'font:9pt/1.3 Liberation Sans',
      pages: [
        [
          renderRight(
            `<h2 style="color:#3f7d3a;margin-bottom:40px">${data.brand.toLowerCase()}<br><small>garden care</small></h2>`,
          ),
          renderColumns(
            renderBlock(
              'width:85mm',
              '<h1 style="font-weight:400">TAX INVOICE</h1>',
              renderBlock(
                'margin-left:14mm',
                data.payer.name,
                data.payer.address,
                'AUSTRALIA',
                `ABN: ${data.payer.abn}`,
              ),
            ),
            renderLines(
              ...Object.entries({
                'Invoice Date': data.formatIssued('d MMM yyyy'),
                'Invoice Number': invoiceNumber,
                Reference: `QU-${data.drawDigits(4)}`,
                ABN: data.abn,
              }).map(([label, value]) => `<b>${label}</b><br>${value}<br><br>`),
            ),
            renderBlock('width:36mm', data.company, data.street, data.suburb, 'AUSTRALIA'),
          ),
          renderTable(
            'figures lined',
            ['Description', 'Quantity', 'Unit Price', 'GST', 'Amount AUD'],
            data.items.map((item) => [
              item.name,
              item.quantity.toFixed(2),
              formatNumber(item.price),
              '10%',
              formatNumber(item.amount),
            ]),
          ),
          renderTotals(
            { Subtotal: data.subtotal, 'TOTAL GST 10%': data.gst, 'TOTAL AUD': data.total },
            formatNumber,
          ),
          renderBlock(
            'margin-top:24px',
            `<h3>Due Date: ${dueDate}</h3>`,
            'Please use the invoice number as your reference.',
            data.bank,
            `BSB ${data.bsb.replace('-', ' ')}`,
            `Acc ${data.account}`,
            '<br><u style="color:#0a7bc2">View and pay online now</u>',
          ),
          renderSlip(
            renderColumns(
              renderLines(
                '<h1 style="font-weight:400">PAYMENT ADVICE</h1>',
                renderPairs({
                  'To:': `${data.company}<br>${data.street}<br>${data.suburb}<br>AUSTRALIA`,
                }),
              ),
              renderLines(
                renderPairs(
                  {
                    '<b>Customer</b>': data.payer.name,
                    '<b>Invoice Number</b>': invoiceNumber,
                    '<b>Amount Due</b>': `<b>${formatNumber(data.total)}</b>`,
                    '<b>Due Date</b>': dueDate,
                    '<b>Amount Enclosed</b>': '',
                  },
                  'lined',
                ),
                renderRight('<small>Enter the amount you are paying above</small>'),
              ),
            ),
            `<small>ABN: ${data.abn}. Registered Office: Attention: ${data.person}, ${data.street}, ${data.suburb}, Australia.</small>`,
          ),
        ],
      ],
    };
  },
};
