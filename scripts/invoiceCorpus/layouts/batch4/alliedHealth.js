const {
  renderColumns,
  renderItems,
  renderLines,
  renderRight,
  renderStacked,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Physiotherapy',
  build: (data) => ({
    expected: {
      supplierName: [data.name],
      invoiceNumber: data.serial,
      amountCents: data.subtotal,
      gstCents: [0, null],
    },
    style: 'font-family:DejaVu Sans;font-size:9pt',
    pages: [
      [
        renderColumns(
          renderLines(`<b>${data.name}</b>`, data.street, data.suburb, `ABN: ${data.abn}`),
          renderRight(
            '<h1 class="muted">Tax Invoice</h1>',
            `<b>Invoice #</b> ${data.serial}`,
            `<b>Issue date</b> ${data.formatIssued('d MMM yyyy')}`,
          ),
        ),
        renderColumns(
          renderStacked('Invoice to', `${data.payer.name}<br>Claim number: ${data.drawDigits(8)}`),
          renderStacked('Patient', 'Sam Lee<br>DOB 14 Mar 1994'),
          renderStacked('Practitioner', `${data.person}<br>Provider # ${data.drawDigits(7)}K`),
        ),
        renderItems(data.items, 'lined', ['Item', 'Qty', 'Unit price', 'Total']),
        renderTotals({
          Subtotal: data.subtotal,
          Tax: 0,
          'Invoice total': data.subtotal,
          'Total payments': 0,
          'Outstanding on this invoice': data.subtotal,
        }),
        `<p>Payment terms are ${data.termDays} days.<br>Direct deposit details<br>${data.name}<br>BSB ${data.bsb.replace('-', '')}<br>A/N ${data.account}</p><p>Next appointment: ${data.formatOffset(9, 'd MMM yyyy')}</p>`,
      ],
    ],
  }),
};
