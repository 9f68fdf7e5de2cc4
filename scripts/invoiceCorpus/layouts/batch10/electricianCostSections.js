const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Electrical',
  build: (data) => {
    const invoiceNumber = `INV-${data.serial.slice(0, 4)}-2`;
    const labour = data.drawInteger(4, 12) * 11500;
    const subtotal = data.subtotal + labour - data.deposit;
    const gst = Math.round(subtotal / 10);
    const renderSection = (title, cents) =>
      renderBlock(
        'display:flex;justify-content:space-between;background:#fff3c4;padding:6px 8px;font-weight:bold',
        title,
        formatMoney(cents),
      );
    const materials = [
      '2.5mm TPS cable',
      'RCBO 20A 1P+N',
      'Weatherproof GPO',
      'LED batten 1200mm',
      'Isolator 3P 32A',
    ];
    return {
      expected: { invoiceNumber, amountCents: subtotal + gst, gstCents: gst },
      style: 'font:9pt/1.35 Liberation Sans',
      pages: [
        [
          renderColumns(
            renderBlock(
              'background:#111;color:#ffd21f;padding:18px',
              `<h2>⚡ ${data.name.toUpperCase()}</h2>`,
            ),
            renderRight(
              `<b>${data.company}</b>`,
              data.street,
              data.suburb,
              data.email,
              data.mobile,
            ),
          ),
          '<h1>Final Tax Invoice</h1>',
          renderColumns(
            renderLines(`<b>${data.payer.name}</b>`, data.payer.address),
            renderPairs({
              'Job Number': `JB${data.drawDigits(5)}`,
              'Quote Number': `QT${data.drawDigits(4)}`,
              Site: '14 Harbour Lane',
            }),
            renderPairs({
              'Invoice Number': invoiceNumber,
              'Invoice Date': data.formatIssued('d MMM yyyy'),
              ABN: data.abn,
            }),
          ),
          '<p>Supply and install new circuits for dishwasher and combi oven. Test, label switchboard and issue certificate of compliance.</p>',
          renderSection('Labour', labour),
          renderTable(
            'figures',
            ['Name', 'Quantity', 'Price', 'Total'],
            [
              [
                `Electrician - ${data.person}`,
                `${labour / 11500}.00`,
                '$115.00',
                formatMoney(labour),
              ],
            ],
          ),
          renderSection('Materials', data.subtotal),
          renderItems(
            data.items.map((item, index) => ({ ...item, name: materials[index] })),
            '',
            ['Name', 'Quantity', 'Price', 'Total'],
          ),
          renderTotals(
            {
              'Job total excl. GST': data.subtotal + labour,
              [`Less previously invoiced (INV-${data.serial.slice(0, 4)}-1)`]: `-${formatMoney(data.deposit)}`,
              Subtotal: subtotal,
              'GST Amount': gst,
              Total: subtotal + gst,
            },
            formatMoney,
            'lined',
          ),
          renderFooter(
            '<hr>',
            renderColumns(
              renderLines(
                `<b>Bank Account</b> ${data.bsb} ${data.account}`,
                `Please quote ${invoiceNumber} when paying`,
              ),
              `<b>Invoice due by ${data.formatDue('EEEE, d MMMM yyyy')}</b>`,
            ),
            '<small>Any disputes must be raised within 5 business days. Debt collection costs will be added to overdue accounts.</small>',
          ),
        ],
      ],
    };
  },
};
