const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderBlock,
  renderColumns,
  renderLines,
  renderRight,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Event Hire',
  build: (data) => {
    const invoiceNumber = `INV-0${data.serial.slice(0, 3)}`;
    const items = [
      ['Trestle table 2.4m', 1800],
      ['Chafing dish with fuel', 2800],
      ['Hot box, 16 tray', 12000],
      ['Linen cloth, white', 1650],
    ].map(([name, price]) => ({ name, price, quantity: data.drawInteger(3, 12) }));
    const subtotal = items.reduce((sum, item) => sum + item.price * item.quantity, 0);
    const [gst, deposit] = [subtotal / 10, Math.round(subtotal * 0.33)];
    const balance = subtotal + gst - deposit;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.holdingCompany],
        amountCents: balance,
        gstCents: gst,
      },
      style: 'font:9pt/1.5 DejaVu Sans;color:#00102a',
      pages: [
        [
          renderColumns(
            '<h1>Tax Invoice</h1>',
            '<div style="width:64px;height:64px;border-radius:50%;background:#e2795b"></div>',
          ),
          renderColumns(
            renderLines(
              '<b>Bill to</b>',
              data.payer.name,
              data.payer.address,
              `ABN: ${data.payer.abn}`,
            ),
            renderRight(
              `<b>${data.name}</b>`,
              data.street,
              data.suburb,
              data.email,
              `ABN: ${data.abn}`,
            ),
          ),
          '<br>',
          renderColumns(
            renderStacked('Amount due', `<h2>${formatMoney(balance)}</h2>`),
            renderStacked('Due date', `<h2>${data.formatDue('d MMM yyyy')}</h2>`),
            renderStacked('Issue date', data.formatIssued('d MMM yyyy')),
            renderStacked('Invoice number', invoiceNumber),
            renderStacked('Reference', `Function ${data.formatOffset(-3, 'd/M')}`),
          ),
          '<u style="color:#0b62d6">View and pay online</u>',
          renderTable(
            'figures lined',
            ['Description', 'Quantity', 'Price', 'Tax', 'Amount'],
            items.map(({ name, quantity, price }) => [
              name,
              quantity,
              formatNumber(price),
              '10%',
              formatNumber(quantity * price),
            ]),
          ),
          renderColumns(
            renderBlock(
              'width:320px',
              'Bank transfer (no fee):',
              `Account name: ${data.holdingCompany}`,
              `BSB ${data.bsb.replace('-', ' ')}`,
              `Account ${groupDigits(data.account, 4)}`,
              '<p>Card payments attract a 1.7% surcharge. Breakages and missing items are invoiced separately within 10 days of return.</p>',
            ),
            renderTotals(
              {
                Subtotal: subtotal,
                'Total GST 10%': gst,
                Total: subtotal + gst,
                'Less amount paid': deposit,
                'Amount due': formatMoney(balance),
              },
              formatNumber,
              'lined',
            ),
          ),
        ],
      ],
    };
  },
};
