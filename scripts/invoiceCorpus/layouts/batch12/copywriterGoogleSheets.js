const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderItems,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Words',
  build: (data) => {
    const invoiceNumber = `HLC-0${data.drawInteger(11, 40)}`;
    const bookingFee = Math.min(data.deposit, Math.floor(data.subtotal / 2));
    const amountCents = data.subtotal - bookingFee;
    const tasks = [
      'Menu copy',
      'Website pages',
      'Email newsletter',
      'Media release',
      'Extra round of edits',
    ];
    const items = data.items.map((item, index) => ({ ...item, name: tasks[index] }));
    const renderField = (label, value) =>
      renderBlock(
        'width:54mm;margin-bottom:12px',
        `<b style="font-size:12pt">${label}</b>`,
        `<span class="muted">${value}</span>`,
      );
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents,
        gstCents: [0, null],
      },
      pages: [
        [
          '<div style="height:3mm;background:#283592;margin-bottom:10mm"></div>',
          renderBlock(
            'color:#666',
            renderBlock('font-size:20pt;color:#6d64e8', data.name),
            data.street,
            data.suburb,
            data.mobile,
          ),
          renderBlock(
            'margin:10mm 0 6mm',
            '<b style="font-size:33pt;color:#283592">Invoice</b>',
            `<b style="font-size:12pt;color:#e01b84">Submitted on ${data.formatIssued()}</b>`,
          ),
          renderColumns(
            renderField(
              'Invoice for',
              `Elena Russo<br>${data.payer.name}<br>${data.payer.address}`,
            ),
            renderField('Payable to', `${data.person}<br>ABN ${data.abn}`) +
              renderField('Project', 'Winter relaunch'),
            renderField('Invoice #', invoiceNumber) + renderField('Due date', data.formatDue()),
          ),
          '<hr>',
          renderItems(items, 'striped', ['Description', 'Qty', 'Unit price', 'Total price']),
          renderColumns(
            renderBlock(
              'color:#777;width:95mm',
              'Notes:',
              `Adjustment is the booking fee received ${data.formatOffset(-24, 'd/M')}. I am not registered for GST.`,
              `BSB ${data.bsb} / ACC ${data.account}`,
            ),
            renderRight(
              renderTotals({ Subtotal: data.subtotal, Adjustments: `-${formatMoney(bookingFee)}` }),
              `<b style="font-size:20pt;color:#e01b84">${formatMoney(amountCents)}</b>`,
            ),
          ),
        ],
      ],
    };
  },
};
