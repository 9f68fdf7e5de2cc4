const {
  formatMoney,
  renderBlock,
  renderFooter,
  renderItems,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Office Supplies',
  build: (data) => {
    const discount = Math.round(data.total / 10);
    const total = data.total - discount + 995;
    return {
      expected: {
        invoiceNumber: `1000${data.serial}`,
        amountCents: total,
        gstCents: Math.round(total / 11),
      },
      style: 'font-family:Nimbus Sans',
      pages: [
        [
          `<h1>${data.domain.replace('.example', '')}</h1>`,
          renderBlock(
            'background:#6b6b6b;color:#fff;padding:8px',
            `Invoice # 1000${data.serial}`,
            `Order # 2000${data.drawDigits(5)}`,
            `Order Date: ${data.formatIssued('d MMM yyyy')}`,
          ),
          renderStrip(
            {
              'Sold to:': `Rachel Dunn<br>${data.payer.name}<br>T: 0491 570 006`,
              'Ship to:': data.payer.address,
              'Payment Method:': `Bank Transfer<br>${data.company}<br>BSB: ${data.bsb}<br>Account: ${data.account}<br>Pay by ${data.formatDue('d MMM yyyy')}`,
            },
            'grid shaded',
          ),
          renderItems(
            data.items.map((item) => ({ ...item, amount: item.amount + item.gst })),
            'shaded',
            ['Products', 'Subtotal'],
          ),
          renderTotals({
            'Subtotal:': data.total,
            'Discount (TRADE10):': `-${formatMoney(discount)}`,
            'Shipping & Handling:': 995,
            'Grand Total:': total,
            'Tax included:': Math.round(total / 11),
          }),
          renderFooter(`<small>${data.company}, ABN ${data.abn}. 30 day returns.</small>`),
        ],
      ],
    };
  },
};
