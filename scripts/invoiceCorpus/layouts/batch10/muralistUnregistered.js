const {
  formatMoney,
  groupDigits,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Murals',
  build: (data) => {
    const invoiceNumber = String(data.drawInteger(7, 180));
    const deposit = Math.floor(data.subtotal / 400) * 100;
    const amountCents = data.subtotal - deposit;
    const services = [
      'Concept sketches',
      'Wall preparation',
      'Painting',
      'Materials',
      'Anti-graffiti coat',
    ];
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents,
        gstCents: [0, null],
      },
      style: 'font:9.5pt/1.4 Liberation Sans;--accent:#b23a62',
      pages: [
        [
          renderRight(
            '<div style="font-size:30pt">INVOICE</div>',
            `<span class="muted">ABN ${data.abn}</span>`,
            `<br><b>${data.name}</b>`,
            data.suburb,
            'Australia',
            `<br>Mobile: ${data.mobile}`,
            data.domain,
          ),
          '<hr style="border:0;border-top:1px solid #ddd">',
          renderColumns(
            renderLines(
              '<span class="muted">BILL TO</span>',
              `<b>${data.payer.name}</b>`,
              data.payer.address,
            ),
            renderBlock(
              'font-weight:bold',
              renderPairs({
                'Invoice Number:': invoiceNumber,
                'P.O./S.O. Number:': data.drawDigits(4),
                'Invoice Date:': data.formatIssued('MMMM d, yyyy'),
                'Payment Due:': data.formatDue('MMMM d, yyyy'),
                'Amount Due (AUD):': formatMoney(amountCents),
              }),
            ),
          ),
          renderTable(
            'banded figures',
            ['Services', 'Quantity', 'Price', 'Amount'],
            data.items.map((item, index) => [
              `<b>${services[index]}</b><br>Courtyard wall`,
              item.quantity,
              formatMoney(item.price),
              formatMoney(item.amount),
            ]),
          ),
          '<hr>',
          renderTotals({
            '<b>Total:</b>': data.subtotal,
            [`Payment on ${data.formatOffset(1, 'MMMM d, yyyy')} using a bank payment:`]: deposit,
            'Amount Due (AUD):': amountCents,
          }),
          renderBlock(
            'margin-top:30px;color:#555',
            '<b>Notes / Terms</b>',
            'No GST has been charged.',
            `Bank transfer please :) ${data.person}`,
            `bsb ${data.bsb.replace('-', ' ')} / acc ${groupDigits(data.account, 3)}`,
            `or PayID ${data.mobile}`,
          ),
          renderFooter(
            renderCentred('<small class="muted">Thanks for supporting local artists!</small>'),
          ),
        ],
      ],
    };
  },
};
