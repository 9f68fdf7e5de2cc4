const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderItems,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Bookkeeping',
  build: (data) => ({
    expected: { supplierName: [data.name, data.person], invoiceNumber: `${data.serial.slice(1)}` },
    pages: [
      [
        renderColumns(
          renderBlock(
            'background:#eee;padding:18px;width:190px;height:850px',
            `<h2>${data.name}</h2>`,
            `BAS agent ${data.drawDigits(8)}`,
            '<br><b>ABN</b>',
            data.abn,
            '<br><b>Transfer to</b>',
            data.person,
            '<br><b>BSB</b>',
            data.bsb,
            '<br><b>Account</b>',
            data.account,
            '<br><b>Please pay before</b>',
            data.formatDue('d MMMM yyyy'),
          ),
          renderBlock(
            'width:430px',
            `<h1>Tax invoice</h1>Number ${data.serial.slice(1)}, issued ${data.formatIssued('d MMMM yyyy')}`,
            `<p>Prepared for ${data.payer.name}</p>`,
            renderItems(data.items, 'lined', ['Service', 'Charge']),
            renderTotals({
              'Before GST': data.subtotal,
              GST: data.gst,
              'Your investment': data.total,
            }),
            `<p>Reminder: superannuation of ${formatMoney(data.previous)} is due to your fund by ${data.formatOffset(50, 'd MMMM yyyy')}.</p>`,
          ),
        ),
      ],
    ],
  }),
};
