const { addMonths, format, setDate } = require('date-fns');

const {
  formatNumber,
  renderBlock,
  renderBox,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

const PARTS = [
  'DISC PAD SET FRONT',
  'ROTOR VENTED 300MM',
  'FILTER SERVICE KIT',
  'ENGINE OIL 5W30 20L',
  'BATTERY N70ZZ',
];

module.exports = {
  trade: 'Auto Spares',
  build: (data) => ({
    expected: {
      invoiceNumber: `S${data.serial}42`,
      supplierName: [data.name],
      dueDate: format(setDate(addMonths(data.issueDate, 1), 20), 'yyyy-MM-dd'),
    },
    size: [210, 148],
    style: 'font:9pt/1.15 Nimbus Sans Narrow',
    pages: [
      [
        renderBlock(
          'display:flex;justify-content:space-between;border-bottom:3px solid',
          `<h1>${data.name.toUpperCase()}</h1>`,
          renderRight(
            `${data.street} ${data.suburb}`,
            `PARTS HOTLINE 5550 ${data.drawDigits(4)} &nbsp; ABN ${data.abn.replace(/ /g, '-')}`,
          ),
        ),
        renderColumns(
          renderLines(`<b>${data.payer.name.toUpperCase()}</b>`, data.payer.address),
          renderLines('Debtor: HARBLA', 'Order: HIACE CK42LP', 'Run: 10.30 CITY'),
          renderLines(
            `Date: ${data.formatIssued('dd/MM/yy')} 09:47`,
            `Served by: ${data.person.split(' ')[0]}`,
            'Sale type: CHARGE',
          ),
          renderBox('<b>Tax Invoice/Adjustment Note</b>', `<h2>S${data.serial}42</h2>`),
        ),
        renderTable(
          'shaded',
          [
            'Bin',
            'Part Number',
            'Description',
            'Ord',
            'Sup',
            'Retail Inc',
            'Nett Ex',
            'GST',
            'Extn Inc',
          ],
          data.items.map((item, index) => [
            `C${data.drawDigits(2)}A`,
            `DB${data.drawDigits(4)}`,
            PARTS[index],
            item.quantity,
            item.quantity,
            ...[Math.round(item.price * 1.6), item.price, item.gst, item.amount + item.gst].map(
              formatNumber,
            ),
          ]),
        ),
        renderFooter(
          renderBlock(
            'display:flex;justify-content:space-between;border-top:1px solid;padding-top:4px',
            renderLines(
              'ELECTRICAL PARTS ARE NOT RETURNABLE. CORES MUST BE BACK IN 14 DAYS.',
              'ACCOUNTS PAYABLE BY 20TH OF MONTH FOLLOWING PURCHASE',
              `Banking: BSB${data.bsb.replace('-', '')} ACC${data.account}`,
              '<br>Goods received ..............................',
            ),
            renderTotals(
              {
                'Total Ex': data.subtotal,
                'Total GST': data.gst,
                Tendered: 0,
                'Total Inc': data.total,
              },
              formatNumber,
            ),
          ),
        ),
      ],
    ],
  }),
};
