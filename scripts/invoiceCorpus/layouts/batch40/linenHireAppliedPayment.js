const { addMonths, format, setDate } = require('date-fns');

const {
  formatMoney,
  renderBlock,
  renderBox,
  renderColumns,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

const ITEM_NAMES = [
  'Queen sheet packs',
  'Bunk sheet packs',
  'Bath towels, bag',
  'Doona launder',
  'Mats and tea towels',
];

module.exports = {
  trade: 'Linen Hire',
  build: (data) => {
    const invoiceNumber = `000${data.serial}`;
    const depositCents = Math.min(data.deposit, data.subtotal);
    const amountCents = data.total - depositCents;
    const dueDate = format(setDate(addMonths(data.issueDate, 1), 20), 'yyyy-MM-dd');
    const supplierName = [data.name, data.holdingCompany];
    const rows = data.items.map((item, index) => [
      ITEM_NAMES[index],
      item.quantity,
      formatMoney(item.price),
      formatMoney(item.amount),
      'GST',
    ]);
    return {
      expected: { invoiceNumber, amountCents, dueDate, supplierName },
      style: 'font:10pt Liberation Serif',
      pages: [
        [
          `<div style="text-align:center"><h1><i>${data.name}</i></h1>${data.street}, ${data.suburb}<br>Ph ${data.phone}</div>`,
          renderColumns(
            renderBox('<b>Charge To:</b>', data.payer.name, data.payer.address),
            renderBox('<b>Ship To:</b>', 'Cabin linen store', 'Rear of amenities block'),
            renderRight('<h2>Tax Invoice</h2>', `Sale No.: ${invoiceNumber}`),
          ),
          `<table class="table grid shaded centred"><tr><th>SALESPERSON</th><th>YOUR NO.</th><th>SHIP VIA</th><th>TERMS</th><th>DATE</th><th>PG.</th></tr>
            <tr><td>${data.person}</td><td>${data.drawDigits(5)}</td><td>Run 4</td><td>Net 20th after EOM</td><td>${data.formatIssued('d/MM/yyyy')}</td><td>1 of 1</td></tr></table>`,
          renderBlock(
            'height:85mm',
            renderTable(
              'figures grid shaded',
              ['DESCRIPTION', 'QTY.', 'PRICE', 'EXTENDED', 'CODE'],
              rows,
            ),
          ),
          renderColumns(
            `Comment: Linen remains our property.${renderTable('grid', ['CODE', 'RATE', 'GST', 'SALE AMOUNT'], [['GST', '10%', formatMoney(data.gst), formatMoney(data.subtotal)]])}`,
            renderTotals(
              {
                'SALE AMT.': data.subtotal,
                FREIGHT: 0,
                GST: data.gst,
                'TOTAL AMT.': data.total,
                'APPLIED TO DATE': depositCents,
                'BAL. OWING': amountCents,
              },
              formatMoney,
              'grid',
            ),
          ),
          `<p><b>How to pay</b><br>Internet banking: ${data.bank}, Branch No. ${data.bsb.replace('-', ' ')}, Cheque A/c ${data.account}<br>Card by phone: ${data.phone} (1.2% surcharge)</p>`,
          `<small style="position:absolute;bottom:0;width:100%;text-align:center">${data.holdingCompany} A.B.N. ${data.abn} T/as ${data.name}</small>`,
        ],
      ],
    };
  },
};
