const {
  formatNumber,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const PRODUCTS =
  `Cup Hot 8oz Single Wall Kraft,Cup Hot 12oz Single Wall Kraft,Lid 90mm Bagasse,Cup Tray 4 Cell,Catering Box Medium,Catering Box Large,Window Lid Medium,Window Lid Large,Bag Paper Twist Handle,Bag 2 Square Greaseproof,Fork Wooden 160mm,Knife Wooden 165mm,Straw Paper Black,Bowl Salad 750ml,Bin Liner 82L H/D,Baking Paper 40cm x 120m,Thermal Roll 80x80,Hand Towel Slimfold,Sanitiser No Rinse 5L,Day Labels 24mm`.split(
    ',',
  );

module.exports = {
  trade: 'Packaging',
  build: (data) => {
    const invoiceNumber = `90${data.serial}14`;
    const items = PRODUCTS.map((name) => ({
      name,
      quantity: data.drawInteger(1, 3),
      price: data.drawInteger(180, 890) * 10,
    }));
    const subtotal = items.reduce((sum, item) => sum + item.price * item.quantity, 0);
    const gst = (subtotal + 850) / 10;
    const total = subtotal + 850 + gst;
    const renderHeader = (pageNumber) =>
      renderColumns(
        renderLines(
          `<h1 style="color:#18794e">${data.name}</h1>`,
          'Hospitality disposables and hygiene',
        ),
        renderLines(
          '<h2>Tax Invoice - Original</h2>',
          renderStrip(
            {
              'Document Number': invoiceNumber,
              'Document Date': data.formatIssued('dd.MM.yyyy'),
              Page: `${pageNumber}/2`,
            },
            'grid',
          ),
        ),
      );
    const renderProducts = (start, end) =>
      renderTable(
        'shaded lined',
        ['Item', 'Material', 'Description', 'Ord', 'B/O', 'Ship', 'Price/CTN', 'Net Value'],
        items
          .slice(start, end)
          .map(({ name, quantity, price }, index) => [
            (start + index + 1) * 10,
            data.drawDigits(7),
            name,
            quantity + Number(index === 3),
            Number(index === 3),
            quantity,
            formatNumber(price),
            formatNumber(price * quantity),
          ]),
      );
    const footer = renderFooter(
      renderCentred(
        `<small>${data.company} · ABN ${data.abn} · ${data.street}, ${data.suburb} · T ${data.phone}</small>`,
      ),
    );
    return {
      expected: { invoiceNumber, amountCents: total, gstCents: gst },
      style: 'font-size:8.5pt',
      pages: [
        [
          renderHeader(1),
          renderColumns(
            renderLines(
              '<b>Sold-to party</b>',
              data.payer.name,
              data.payer.address,
              `ABN ${data.payer.abn}`,
            ),
            renderPairs({
              'Payer account': data.customerNumber,
              'Purchase order / Date': `WEB${data.drawDigits(5)} / ${data.formatOffset(-2, 'dd.MM.yyyy')}`,
              'Delivery note / Date': `80${data.drawDigits(7)} / ${data.formatOffset(-1, 'dd.MM.yyyy')}`,
              Currency: 'AUD',
            }),
          ),
          renderProducts(0, 17),
          renderRight('Continued on next page'),
          footer,
        ],
        [
          renderHeader(2),
          renderProducts(17),
          renderTotals(
            {
              'Items total': subtotal,
              'Fuel levy': 850,
              'Output tax (GST) 10.000 %': gst,
              'Final amount': total,
            },
            formatNumber,
          ),
          `<p><b>Terms of payment:</b> Up to ${data.formatDue('dd.MM.yyyy')} without deduction</p>`,
          '<p>Back-ordered lines are invoiced on despatch. Returns require an RA number and attract a 15% restocking fee.</p>',
          renderStrip(
            {
              Bank: data.bank,
              'Account Name': data.company,
              BSB: data.bsb,
              'Account Number': data.account,
              Reference: data.customerNumber,
            },
            'grid shaded',
          ),
          footer,
        ],
      ],
    };
  },
};
