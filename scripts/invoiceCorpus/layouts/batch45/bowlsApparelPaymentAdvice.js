const {
  formatNumber,
  renderPairs,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

const PRODUCTS = [
  'Sublimated pennant polo, pack',
  'Club vest with embroidered logo',
  'Broad brim hats, pack',
  'Bowls stickers, roll',
  'Wet weather jacket',
];

module.exports = {
  trade: 'Teamwear',
  build: (data) => {
    const invoiceNumber = `TW-${data.serial}`;
    const trustName = `The Trustee for ${data.brand} Unit Trust`;
    const amountCents = data.total - data.deposit;
    const rows = data.items.map((item, index) => [
      PRODUCTS[index],
      `${item.quantity}.00`,
      formatNumber(item.price),
      '10%',
      formatNumber(item.amount),
    ]);
    return {
      expected: {
        invoiceNumber,
        supplierName: [trustName, `${data.brand} Unit Trust`, data.name],
        amountCents,
      },
      style: 'font:9pt DejaVu Sans',
      pages: [
        [
          `<div style="display:grid;grid-template-columns:2fr 1fr 1.3fr;gap:16px;margin:18mm 0 12mm">
      <div><div style="font-size:22pt">TAX INVOICE</div><p style="margin-left:12mm">${data.payer.name}<br>${data.payer.address}<br>ABN ${data.payer.abn}</p></div>
      <div><b>Raised</b><br>${data.formatIssued('d MMM yyyy')}<p><b>Our Reference</b><br>${invoiceNumber}</p><p><b>Your Reference</b><br>PO-${data.drawDigits(4)}</p><b>ABN</b><br>${data.abn}</div>
      <div>${trustName} t/as ${data.name}<br>${data.street}<br>${data.suburb}<br>AUSTRALIA</div></div>`,
          renderTable(
            'lined figures',
            ['Description', 'Quantity', 'Unit Price', 'GST', 'Amount AUD'],
            rows,
          ),
          renderTotals(
            {
              Subtotal: data.subtotal,
              'TOTAL GST 10%': data.gst,
              'TOTAL AUD': data.total,
              'Less Prepayment': data.deposit,
              'LEFT TO PAY AUD': amountCents,
            },
            formatNumber,
          ),
          `<p>Garments are made to order and are not returnable for change of size.<br>Bank: ${data.bank} | BSB# ${data.bsb.replace('-', '')} | ACC# ${data.account}</p>`,
          renderSlip(`<div style="display:flex;justify-content:space-between"><div><div style="font-size:19pt">PAYMENT ADVICE</div><p>To: ${data.name}<br>${data.street}<br>${data.suburb}</p></div>
      ${renderPairs({ Customer: data.payer.name, 'Our Reference': invoiceNumber, 'Left to Pay': formatNumber(amountCents), 'Settle By': data.formatDue('d MMM yyyy'), 'Amount Enclosed': '' }, 'lined')}</div>`),
        ],
      ],
    };
  },
};
