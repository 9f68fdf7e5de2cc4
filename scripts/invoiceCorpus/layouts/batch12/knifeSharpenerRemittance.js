const {
  formatMoney,
  renderBox,
  renderCentred,
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Mobile Sharpening',
  build: (data) => {
    const sequence = data.drawInteger(2100, 4800);
    const invoiceNumber = `S${sequence}`;
    const items = [
      ['Chef knives', 1200],
      ['Serrated knives', 1400],
      ['Slicer blade', 3500],
      ['Scissors', 1000],
    ].map(([name, price]) => {
      const quantity = data.drawInteger(1, 7);
      return { name, price, quantity, amount: price * quantity };
    });
    const subtotal = items.reduce((sum, item) => sum + item.amount, 0);
    const gst = subtotal / 10;
    const arrears = data.drawInteger(70, 190) * 110;
    const amountCents = subtotal + gst + arrears;
    return {
      expected: { invoiceNumber, supplierName: [data.name], amountCents, gstCents: gst },
      style: 'font:10pt Liberation Mono',
      pages: [
        [
          renderColumns(
            renderBox(
              `<b>${data.name}</b>`,
              `Prop. ${data.person.split(' ')[0]}, ph ${data.mobile}`,
              `ABN ${data.abn}`,
            ),
            renderRight('<h2>Tax Invoice</h2>', invoiceNumber, data.formatIssued('dd/MM/yy')),
          ),
          renderPairs({
            'Account:': 'HARB01',
            'Sold to:': `${data.payer.name}<br>${data.payer.address}`,
            'Next visit:': data.formatOffset(42, 'dd/MM/yy'),
          }),
          renderItems(items, 'grid', ['Sharpened', 'No.', 'Each', '$']),
          renderTotals({
            'Work today': subtotal,
            'GST 10%': gst,
            'Invoice total': subtotal + gst,
            [`Still owing from inv S${sequence - 87}`]: arrears,
            'PLEASE PAY': amountCents,
          }),
          '<p>Blades are sharpened at owner’s risk. Please warn staff that the knives are VERY sharp.</p>',
          renderSlip(
            renderCentred('<b>REMITTANCE - please detach and return if paying by cheque</b>'),
            renderStrip(
              {
                Account: 'HARB01',
                Invoice: invoiceNumber,
                'Pay by': data.formatDue('dd/MM/yy'),
                Amount: formatMoney(amountCents),
                Enclosed: '$________',
              },
              'grid',
            ),
            renderColumns(
              renderLines('Post to:', data.street, data.suburb),
              renderLines(
                'Internet banking:',
                `${data.bank} (BSB/Acct)`,
                `${data.bsb} / ${data.account}`,
              ),
            ),
          ),
        ],
      ],
    };
  },
};
