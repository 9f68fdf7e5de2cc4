const {
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Signs',
  build: (data) => ({
    expected: { invoiceNumber: `SG${data.serial}` },
    pages: [
      [
        `<canvas width="1800" height="330" style="width:100%"></canvas><script>{
          const context = document.querySelector('canvas').getContext('2d');
          context.fillStyle = '#143d59'; context.fillRect(0, 0, 1800, 330); context.fillStyle = '#fff';
          context.font = 'bold 84px Liberation Sans'; context.fillText(${JSON.stringify(data.company)}, 50, 130);
          context.font = '38px Liberation Sans'; context.fillText('ABN ${data.abn}', 50, 210);
          context.fillText('Direct deposit: BSB ${data.bsb} Account ${data.account}', 50, 275);}</script>`,
        renderColumns(
          renderLines('Attention: Accounts', data.payer.name),
          renderPairs({
            'Tax Invoice Nº': `SG${data.serial}`,
            Date: data.formatIssued(),
            'Please pay by': data.formatDue(),
          }),
        ),
        renderItems(data.items, 'lined'),
        renderTotals({
          'Sub-total': data.subtotal,
          'Tax (10%)': data.gst,
          'Grand total': data.total,
        }),
      ],
    ],
  }),
};
