const {
  formatMoney,
  renderBox,
  renderColumns,
  renderFilled,
  renderItems,
  renderSlip,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Forklifts',
  build: (data) => ({
    expected: { invoiceNumber: `W${data.serial}` },
    pages: [
      [
        renderFilled(
          `<h1>${data.name}</h1>`,
          `${data.company} ACN ${data.abn.slice(3)} ABN ${data.abn}`,
        ),
        renderColumns(
          renderBox('Account to', data.payer.name, data.payer.address),
          renderBox(
            `Service invoice W${data.serial}`,
            `Dated ${data.formatIssued()}`,
            `Next service due ${data.formatOffset(180)}`,
          ),
        ),
        renderItems(data.items, 'shaded'),
        renderTotals({
          'Total parts and labour': data.subtotal,
          'Total GST payable': data.gst,
          'Total payable': data.total,
        }),
        '<h3>Recommended repairs, not carried out</h3>',
        renderTotals({ 'Drive tyres': data.previous, 'Estimate total': data.previous }),
        renderSlip(
          renderStrip(
            {
              Customer: data.customerNumber,
              Invoice: `W${data.serial}`,
              'Remit by': data.formatDue(),
              Amount: formatMoney(data.total),
            },
            'grid',
          ),
          `Deposit to BSB/Account ${data.bsb} / ${data.account}`,
        ),
      ],
    ],
  }),
};
