const {
  formatMoney,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderItems,
  renderRight,
} = require('../../markup');

module.exports = {
  trade: 'Bakes',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('ddMMyy')}-HL`;
    const products = [
      ['Sourdough loaf', 750, false],
      ['Plain bagels, 6 pack', 1100, false],
      ['Carrot cake, whole *', 6050, true],
      ['Brownie slab *', 4400, true],
    ].map(([name, price, isTaxable]) => {
      const quantity = data.drawInteger(2, 12);
      return { name, price, isTaxable, quantity, amount: price * quantity };
    });
    const sumAmounts = (items) => items.reduce((sum, item) => sum + item.amount, 0);
    const total = sumAmounts(products);
    const gst = sumAmounts(products.filter((product) => product.isTaxable)) / 11;
    const renderCard = (...lines) =>
      renderBlock('background:#fbe4e6;border-radius:18px;padding:14px 20px;width:74mm', ...lines);
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents: total,
        gstCents: gst,
      },
      size: [216, 279],
      style: 'font:10pt/1.5 DejaVu Sans;color:#6b3a40;--accent:#c9737f',
      pages: [
        [
          renderBlock(
            'width:52mm;height:52mm;margin:auto;border-radius:50%;background:#fbe4e6;display:grid;place-content:center;text-align:center',
            renderBlock('font:italic 19pt/1.1 C059;padding:0 5mm', data.name),
            `<small>by ${data.person}</small>`,
          ),
          renderBlock(
            'text-align:center;margin:12px 0',
            `<b>TAX INVOICE ♡ ${invoiceNumber}</b>`,
            `Sent ${data.formatIssued('MMM do, yyyy')}`,
            'for the lovely team at Harbour Lane Cafe',
          ),
          renderItems(products, 'banded lined', ['Goodies', 'How many', 'Each', 'Total']),
          renderRight(
            `<h2>Grand total ${formatMoney(total)}</h2>`,
            `<small>* GST of ${formatMoney(gst)} is included in starred items. Bread is GST free.</small>`,
          ),
          renderColumns(
            renderCard(
              '<b>How to pay</b>',
              `Name: ${data.person}`,
              `BSB#: ${data.bsb.replace('-', '')}`,
              `Acc#: ${data.account}`,
              `PayID: ${data.mobile}`,
            ),
            renderCard(
              '<b>When to pay</b>',
              `On or before ${data.formatDue('MMM do, yyyy')}`,
              '<br><b>Next order</b>',
              `Text me by ${data.formatOffset(3, 'MMM do')} please!`,
            ),
          ),
          renderFooter(
            renderCentred(
              '<small>Baked in a council registered home kitchen that handles nuts, egg, dairy and gluten</small>',
              `<small>ABN ${data.abn} ♡ ${data.domain}</small>`,
            ),
          ),
        ],
      ],
    };
  },
};
