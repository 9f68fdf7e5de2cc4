const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFilled,
  renderFooter,
  renderLines,
  renderRight,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Pallet Pooling',
  build: (data) => {
    const openingCount = data.drawInteger(40, 120);
    const movements = Array.from({ length: 14 }, (_, index) => ({
      dayCount: 28 - index * 2,
      quantity: data.drawInteger(2, 9) * (index % 3 === 2 ? -1 : 1),
    }));
    const hireDays = movements.reduce(
      (sum, movement) => sum + movement.dayCount * movement.quantity,
      openingCount * 28,
    );
    const subtotal = hireDays * 19 + 2850;
    const gstCents = Math.round(subtotal / 10);
    const amountCents = subtotal + gstCents + data.previous;
    const invoiceNumber = `61-${data.serial}-${data.formatIssued('MM')}`;
    const renderHeader = (title, pageNumber) =>
      renderLines(
        renderFilled(`<h2>${data.name} &nbsp;|&nbsp; ${title}</h2>`),
        renderStrip({
          Account: data.customerNumber,
          'Invoice Ref': invoiceNumber,
          'Hire Period': `${data.formatOffset(-27)} - ${data.formatIssued()}`,
          Issued: data.formatIssued(),
          Page: `${pageNumber} of 3`,
        }),
      );
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:9pt DejaVu Sans;--accent:#8a2b1d',
      pages: [
        [
          renderHeader('Tax Invoice / Statement', 1),
          renderColumns(
            renderLines(data.payer.name, data.payer.address, `ABN ${data.payer.abn}`),
            renderRight(data.company, `ABN ${data.abn}`, data.street, data.suburb),
          ),
          renderTable(
            'figures lined',
            ['Charges this period', 'Units', 'Rate', 'AUD'],
            [
              ['Hardwood pallet daily hire', hireDays, '0.1900', formatNumber(hireDays * 19)],
              ['Account administration', 1, '28.5000', '28.50'],
              ['Goods and Services Tax', '', '10%', formatNumber(gstCents)],
              ['<b>Total current charges</b>', '', '', formatNumber(subtotal + gstCents)],
            ],
          ),
          renderStrip(
            {
              'Opening Balance': formatMoney(data.previous + 40000),
              Receipts: '$400.00-',
              'Current Charges': formatMoney(subtotal + gstCents),
              'Total Now Payable': `<b>${formatMoney(amountCents)}</b>`,
              'Payable By': data.formatDue(),
            },
            'grid shaded centred',
          ),
          renderFooter('Payment options are on page 3.'),
        ],
        [
          renderHeader('Movement Detail', 2),
          renderTable(
            'striped figures',
            ['Effective', 'Docket', 'Type', 'Trading Partner', 'Qty', 'Days', 'Hire Days'],
            [
              ['B/Fwd', '', '', '', openingCount, 28, openingCount * 28],
              ...movements.map(({ dayCount, quantity }) => [
                data.formatOffset(1 - dayCount),
                data.drawDigits(8),
                quantity > 0 ? 'TFR ON' : 'TFR OFF',
                data.drawDigits(6),
                quantity,
                dayCount,
                quantity * dayCount,
              ]),
              ['Total', '', '', '', '', '', hireDays],
            ],
          ),
        ],
        [
          renderHeader('How to Pay', 3),
          renderTable(
            'lined',
            ['Method', 'Biller / BSB', 'Account', 'Reference'],
            [
              ['EFT', data.bsb, data.account, data.customerNumber],
              ['BPAY', data.drawDigits(5), '', `${data.customerNumber}6`],
            ],
          ),
          `<p>Send remittances to ${data.email}. Enquiries ${data.phone}.</p>`,
          '<p>Equipment remains our property at all times. Lost equipment is charged at $46.00 per pallet plus GST. Transfers older than 90 days will not be accepted.</p>',
        ],
      ],
    };
  },
};
