const {
  formatNumber,
  renderColumns,
  renderItems,
  renderLines,
  renderRight,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Beverages',
  build: (data) => {
    const items = data.drawItems(44);
    const sumAmounts = (part) => part.reduce((sum, item) => sum + item.amount, 0);
    const gst = Math.round((sumAmounts(items) + 2500) / 10);
    const total = sumAmounts(items) + 2500 + gst;
    const heading = renderColumns(
      `<h2>${data.company}</h2>ABN ${data.abn}`,
      renderRight(
        `Tax Invoice PSI-${data.serial}`,
        `Posted ${data.formatIssued('d-MMM-yy')}`,
        `Account ${data.customerNumber}`,
      ),
    );
    return {
      expected: { invoiceNumber: `PSI-${data.serial}`, amountCents: total, gstCents: gst },
      style: 'font-size:9pt',
      pages: [
        [
          heading,
          renderLines('Deliver to', data.payer.name),
          renderItems(items.slice(0, 32), 'striped'),
          renderTotals({ 'Carried forward': sumAmounts(items.slice(0, 32)) }),
        ],
        [
          heading,
          renderTotals({ 'Brought forward': sumAmounts(items.slice(0, 32)) }),
          renderItems(items.slice(32), 'striped'),
          renderStrip(
            {
              Goods: formatNumber(sumAmounts(items)),
              Freight: '25.00',
              'GST amount': formatNumber(gst),
              'Invoice value': formatNumber(total),
            },
            'grid centred',
          ),
          `<p>Settlement is required no later than ${data.formatDue('d-MMM-yy')}. Deposit to ${data.bank}, BSB No. ${data.bsb}, Account No. ${data.account}, quoting account ${data.customerNumber}.</p>`,
        ],
      ],
    };
  },
};
