const {
  formatMoney,
  renderColumns,
  renderLines,
  renderPairs,
  renderSlip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Food Authority',
  build: (data) => ({
    expected: {
      supplierName: [data.name],
      invoiceNumber: `18000${data.serial}`,
      amountCents: data.subtotal + data.previous,
      gstCents: [0, null],
    },
    pages: [
      [
        renderColumns(
          `<h2>${data.name}</h2>Licensing and Accreditation Branch`,
          `<h1>Invoice</h1>ABN ${data.abn}`,
        ),
        renderColumns(
          renderLines(data.payer.name, data.payer.address),
          renderPairs({
            'Customer number': data.customerNumber,
            'Invoice number': `18000${data.serial}`,
            'Licence number': data.drawDigits(6),
            'Issue date': data.formatIssued('d MMMM yyyy'),
          }),
        ),
        renderTable(
          'grid figures',
          ['Item', 'Amount'],
          [
            ['Annual licence fee (exempt from GST under Division 81)', formatMoney(data.subtotal)],
            ['Unpaid from last year', formatMoney(data.previous)],
            ['<b>Amount to be paid</b>', `<b>${formatMoney(data.subtotal + data.previous)}</b>`],
          ],
        ),
        `<p><b>Your payment must be received by 5pm on ${data.formatDue('d MMMM yyyy')}</b>, or your licence will lapse on ${data.formatOffset(60, 'd MMMM yyyy')}. Trading without one carries a penalty of up to $55,000.</p>`,
        renderSlip(
          renderColumns(
            renderLines('<b>By phone</b>', 'Call 1300 555 406'),
            renderLines('<b>By EFT</b>', 'BSB', data.bsb, 'Account number', data.account),
            renderLines('<b>By BPAY</b>', 'Biller code', data.drawDigits(6)),
          ),
        ),
      ],
    ],
  }),
};
