const {
  formatNumber,
  renderBlock,
  renderColumns,
  renderLines,
  renderPairs,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const PRODUCTS = [
  '6205-2RS deep groove bearing',
  'UCP207 pillow block',
  'SPA1250 wedge belt',
  'Taper lock bush 2012-35',
  'Roller chain 10B-1 5m',
];

module.exports = {
  trade: 'Bearings & Transmission',
  build: (data) => {
    const invoiceNumber = `IN00000${data.serial}`;
    const formatDate = (dayCount) => data.formatOffset(dayCount, 'MMM d, yyyy');
    return {
      expected: { invoiceNumber, bsb: null, accountNumber: null },
      style: 'font:9pt Liberation Serif',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h2>${data.company}</h2>`,
              data.street,
              data.suburb,
              `Phone: ${data.phone}`,
              `Tax Reg. No.: ${data.abn}`,
            ),
            '<h2>Tax Invoice</h2>',
            `<table class="grid centred"><tr><td><b>Date</b><br>${formatDate(0)}</td><td><b>Page</b><br>1</td></tr><tr><td colspan="2"><b>Invoice Number</b><br>${invoiceNumber}</td></tr></table>`,
          ),
          renderBlock(
            'display:grid;grid-template-columns:1fr 1fr;margin:12mm 8mm',
            renderLines('<b>Sold To:</b>', data.payer.name, data.payer.address),
            renderLines('<b>Ship To:</b>', 'Roastery - Attn Maintenance', data.payer.address),
          ),
          renderStrip(
            {
              'Order No.': `ORD0000${data.drawDigits(5)}`,
              'Order Date': formatDate(-3),
              'Customer No.': data.customerNumber,
              Salesperson: 'BB',
              'PO Number': 'VERBAL',
              'Ship Via': 'COURIER',
              Terms: `N${data.termDays}`,
            },
            'grid centred',
          ),
          renderBlock(
            'border:1px solid;height:115mm',
            renderTable(
              'lined',
              [
                'Qty.<br>Ord.',
                'Qty.<br>Shp.',
                'Qty.<br>B/O',
                'Item Number',
                'Description',
                'Unit Price',
                'UOM',
                'Extended Price',
              ],
              data.items.map((item, index) => [
                item.quantity,
                item.quantity,
                0,
                `A1-${data.drawDigits(3)}/0`,
                PRODUCTS[index],
                formatNumber(item.price),
                'Ea.',
                formatNumber(item.amount),
              ]),
            ),
            renderBlock(
              'margin-left:45mm',
              renderPairs({
                '<u>Due Date</u>': '<u>Amount Due</u>',
                [formatDate(data.termDays)]: formatNumber(data.total),
              }),
            ),
          ),
          renderBlock(
            'display:grid;grid-template-columns:2fr 1fr 1.5fr;gap:12px;border:1px solid;border-top:0;padding:6px',
            renderLines(
              '<b>Comments:</b>',
              'Bank details are shown on your monthly statement. No claims recognised after 7 days.',
            ),
            renderLines('<b>Tax summary:</b>', renderPairs({ GST: formatNumber(data.gst) })),
            renderTotals(
              {
                Subtotal: data.subtotal,
                'Total sales tax': data.gst,
                'Total amount': data.total,
                'Less payment': 0,
                'Less pmt. disc': 0,
                'Amount due': data.total,
              },
              formatNumber,
            ),
          ),
        ],
      ],
    };
  },
};
