const {
  renderBlock,
  renderColumns,
  renderItems,
  renderStacked,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Creative',
  build: (data) => ({
    expected: { invoiceNumber: `${data.formatIssued('yy')}-${data.serial.slice(2)}` },
    style: '--accent:#20252e;font-family:URW Gothic',
    pages: [
      [
        renderColumns(
          renderBlock(
            'width:190px;height:900px;background:var(--accent);color:#fff;padding:20px;line-height:1.6',
            `<h2>${data.name}</h2>`,
            `ABN ${data.abn}`,
            data.suburb,
            '<br><small>INVOICE NO</small>',
            `${data.formatIssued('yy')}-${data.serial.slice(2)}`,
            '<br><small>ISSUED</small>',
            data.formatIssued('dd.MM.yyyy'),
            '<br><small>DUE</small>',
            data.formatDue('dd.MM.yyyy'),
            '<br><small>BSB</small>',
            data.bsb,
            '<br><small>ACCOUNT</small>',
            data.account,
          ),
          renderBlock(
            'width:420px',
            '<h1 style="letter-spacing:8px">TAX INVOICE</h1>',
            renderStacked('PREPARED FOR', data.payer.name),
            renderItems(data.items, 'lined', ['Deliverable', 'Fee']),
            renderTotals({
              Fees: data.subtotal,
              'GST (10%)': data.gst,
              'Your investment': data.total,
            }),
          ),
        ),
      ],
    ],
  }),
};
