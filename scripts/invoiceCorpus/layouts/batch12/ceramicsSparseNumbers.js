const {
  formatNumber,
  renderBlock,
  renderFooter,
  renderLines,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Ceramics',
  build: (data) => {
    const invoiceNumber = `W.${data.drawInteger(101, 399)}`;
    const products = [
      ['latte cup', 'oatmeal', 2200],
      ['saucer', 'oatmeal', 1650],
      ['breakfast bowl', 'tenmoku', 3300],
      ['side plate', 'celadon', 2750],
    ].map(([name, glaze, price]) => ({ name, glaze, price, quantity: data.drawInteger(2, 6) * 6 }));
    const total = products.reduce((sum, product) => sum + product.price * product.quantity, 4400);
    const deposit = Math.floor(total / 20000) * 10000;
    const renderSection = (label, ...lines) =>
      renderBlock(
        'display:grid;grid-template-columns:42mm 1fr;border-top:1px solid #b9a48e;padding:12px 0',
        `<i style="color:#8a6a4a">${label}</i>`,
        renderLines(...lines),
      );
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name],
        amountCents: total - deposit,
        gstCents: total / 11,
      },
      style: 'font:9.5pt/1.45 P052;color:#40362d',
      pages: [
        [
          renderBlock(
            'font-size:15pt;letter-spacing:2px;margin:6mm 0 14mm',
            data.name.toLowerCase(),
          ),
          renderSection('tax invoice', invoiceNumber),
          renderSection('date', data.formatIssued('d MMMM yyyy').toLowerCase()),
          renderSection('made for', data.payer.name, `abn ${data.payer.abn}`),
          renderSection(
            'pieces',
            renderTable(
              'figures',
              ['', 'glaze', 'no.', 'wholesale', ''],
              [
                ...products.map((product) => [
                  product.name,
                  product.glaze,
                  product.quantity,
                  formatNumber(product.price),
                  formatNumber(product.price * product.quantity),
                ]),
                ['packing + courier', '', '', '', '44.00'],
              ],
            ),
            renderTotals(
              {
                'order total': total,
                'gst included': total / 11,
                [`received with thanks ${data.formatOffset(-42, 'd.M')}`]: deposit,
                'remaining (aud)': total - deposit,
              },
              formatNumber,
            ),
          ),
          renderSection(
            'payment',
            `kindly settle by ${data.formatDue('d MMMM yyyy').toLowerCase()}`,
            `bsb ${data.bsb} &emsp; account ${data.account}`,
          ),
          renderSection(
            'care',
            'each piece is thrown by hand, so size and glaze will vary. dishwasher safe. please report breakages within 48 hours of delivery.',
          ),
          renderFooter(`<small>studio 4, ${data.street}, ${data.suburb} — abn ${data.abn}</small>`),
        ],
      ],
    };
  },
};
