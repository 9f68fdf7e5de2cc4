const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderBlock,
  renderColumns,
  renderFilled,
  renderFooter,
  renderItems,
  renderPairs,
  renderRight,
  renderTotals,
} = require('../../markup');

const ITEM_NAMES = [
  'Window decal: flu vaccinations',
  'Scripts In / Out hanging signs',
  'Consult room frosting',
  'Gondola header cards',
  'Installation after hours',
];

module.exports = {
  trade: 'Signs',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('yy')}/SI/${data.serial}`;
    const depositCents = Math.min(data.deposit, data.subtotal);
    const amountCents = data.total - depositCents;
    const taxIdText = `Tax ID : ${data.abn}`;
    const items = data.items.map((item, index) => ({ ...item, name: ITEM_NAMES[index] }));
    return {
      expected: { invoiceNumber, amountCents },
      style: 'font:10.5pt/1.5 URW Gothic;--accent:#5b2a6e',
      pages: [
        [
          renderFilled(
            renderColumns(
              '<h1>Tax Invoice</h1>',
              renderRight(`<b>${data.company}</b>`, data.street, data.suburb, taxIdText),
            ),
          ),
          renderBlock(
            'background:#f1e9f4;padding:8px 18px;text-align:right',
            `OUTSTANDING &nbsp; <b style="font-size:15pt">A${formatMoney(amountCents)}</b>`,
          ),
          renderColumns(
            `<span class="muted">Client</span><br><b>${data.payer.name}</b><br>${data.payer.address}<br>Tax ID : ${data.payer.abn}`,
            renderPairs(
              {
                'Bill#': invoiceNumber,
                'Raised On': data.formatIssued('dd MMM yyyy'),
                'Settle By': data.formatDue('dd MMM yyyy'),
                'Estimate#': `EST-00${data.drawDigits(4)}`,
              },
              'figures',
            ),
          ),
          '<p>Subject :<br>Dispensary and shopfront signage refresh</p>',
          renderItems(items, 'banded lined', ['Item & Description', 'Qty', 'Rate', 'Amount']),
          renderTotals(
            {
              'Sub Total': data.subtotal,
              'GST on Income (10%)': data.gst,
              Total: `A${formatMoney(data.total)}`,
              'Retainer Applied': `(-) ${formatNumber(depositCents)}`,
              Outstanding: `A${formatMoney(amountCents)}`,
            },
            formatNumber,
          ),
          renderFooter(renderRight('<small>1</small>')),
        ],
        [
          `<h3>Notes</h3><p>Retainer invoice RET-000${data.drawDigits(2)} was paid on ${data.formatOffset(-18, 'dd MMM yyyy')}, thank you. Please transfer the remainder to our ${data.bank} account ${groupDigits(data.account, 4)} (BSB ${data.bsb.replace('-', '')}) and send your remittance to ${data.email}.</p>`,
          '<h3>Terms & Conditions</h3><p>Signs remain our property until paid in full. Vinyl is warranted for 36 months from installation. Do not clean new window film for 14 days. Council and centre management approvals are the responsibility of the client.</p>',
          renderFooter(renderRight('<small>2</small>')),
        ],
      ],
    };
  },
};
