const JOBS = [
  'Re-glue hood lining, Commodore wagon',
  'Repair drivers seat bolster',
  'Restitch airbag seam cover',
  'Tonneau rope + loops',
];

module.exports = {
  trade: 'Motor Trimming',
  build(data) {
    const invoiceNumber = data.serial.slice(1);
    const prices = JOBS.map(() => data.drawInteger(9, 70) * 500);
    const subtotal = prices.reduce((sum, price) => sum + price, 0);
    const gst = subtotal / 10;
    const renderEntry = (text) =>
      `<span style="font:italic 11pt C059;color:#1a2f8f">${text}</span>`;
    const renderAmountCells = (cents) =>
      `<td style="text-align:right">${renderEntry(Math.floor(cents / 100))}<td>${renderEntry(`${cents % 100}`.padStart(2, '0'))}`;
    const renderField = (label, value) =>
      `<div style="border-bottom:1px dotted;margin-top:7px">${label} &nbsp; ${renderEntry(value)}</div>`;
    const rows = JOBS.map(
      (job, index) =>
        `<tr><td>${renderEntry(1)}<td>${renderEntry(job)}${renderAmountCells(prices[index])}`,
    );
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents: subtotal + gst,
        gstCents: gst,
        bsb: null,
        accountNumber: null,
        dueDate: data.formatOffset(14, 'yyyy-MM-dd'),
      },
      size: [148, 210],
      style: 'font:8pt Liberation Sans',
      pages: [
        [
          `<div style="display:flex;justify-content:space-between;align-items:baseline"><b style="font-size:12pt">TAX INVOICE / STATEMENT</b><span>ORIGINAL</span><span style="font:15pt Liberation Serif;color:#c11">No. ${invoiceNumber}</span></div>
          <div style="border:2px solid #4b3b8f;color:#4b3b8f;width:76mm;margin:8px 0;padding:4px;text-align:center"><b style="font-size:10pt">${data.name.toUpperCase()}</b><br>Prop. ${data.person}<br>${data.street}, ${data.suburb}<br>A.B.N. ${data.abn} &nbsp; Ph. ${data.phone.slice(5)}</div>`,
          renderField('Date', data.formatIssued('d . M . yy')),
          renderField('To', data.payer.name),
          renderField('Address', data.payer.address.replace('<br>', ', ')),
          renderField('Order No.', data.drawDigits(4)),
          `<table class="table grid"><tr><th>Qty<th>Description<th>$<th>c${rows.join('')}${'<tr style="height:22px"><td><td><td><td>'.repeat(4)}
          <tr><td><td style="text-align:right">SUB TOTAL${renderAmountCells(subtotal)}<tr><td><td style="text-align:right">G.S.T.${renderAmountCells(gst)}
          <tr><td><td style="text-align:right"><b>TOTAL INCLUSIVE OF G.S.T.</b>${renderAmountCells(subtotal + gst)}</table>`,
          renderEntry('Nett 14 days. Cheque or cash please.'),
        ],
      ],
    };
  },
};
