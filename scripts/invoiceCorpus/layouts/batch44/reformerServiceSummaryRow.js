const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderColumns,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

const DESCRIPTIONS = [
  'Reformer annual service',
  'Spring set, red / blue / yellow',
  'Re-upholster carriage',
  'Hi-lo plinth actuator test',
  'Ropes and padded loops',
];

module.exports = {
  trade: 'Studio Equipment',
  build: (data) => {
    const invoiceNumber = `SE-${data.serial}`;
    const rows = data.items.map((item, index) => [
      DESCRIPTIONS[index],
      item.quantity,
      formatNumber(item.price),
      '10%',
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber, supplierName: [data.name, data.holdingCompany] },
      style: 'font:9pt/1.5 DejaVu Sans;color:#10202e',
      pages: [
        [
          renderColumns(
            '<h1>Tax Invoice</h1>',
            '<div style="width:58px;height:58px;border:9px solid #d9774b;border-radius:50%"></div>',
          ),
          renderColumns(
            `<b>Bill to</b><br>${data.payer.name}<br>${data.payer.address}<br>ABN ${data.payer.abn}`,
            `<div style="text-align:right"><b>${data.name}</b><br>${data.street}<br>${data.suburb}<br>${data.email}<br>+61 ${data.mobile.slice(1)}<br>ABN: ${data.abn}</div>`,
          ),
          '<br>',
          renderColumns(
            renderStacked('Amount due', `<h2>${formatMoney(data.total)}</h2>`),
            renderStacked('Due date', `<h2>${data.formatDue('d MMM yyyy')}</h2>`),
            renderStacked('Issue date', data.formatIssued('d MMM yyyy')),
            renderStacked('Invoice number', invoiceNumber),
            renderStacked('Reference', `QU-${data.drawDigits(4)}`),
          ),
          '<p><u style="color:#0078c8">View and pay online</u></p>',
          renderTable('figures lined', ['Description', 'Quantity', 'Price', 'Tax', 'Amount'], rows),
          renderColumns(
            `<div style="width:320px">Direct deposit<br>Name: ${data.holdingCompany}<br>BSB ${data.bsb.replace('-', ' ')} | Account ${groupDigits(data.account, 4)}<p>Card payments attract a 1.8% processing fee. Your next service is due ${data.formatOffset(365, 'MMMM yyyy')}.</p></div>`,
            renderTotals(
              {
                Subtotal: data.subtotal,
                'Total GST 10%': data.gst,
                Total: data.total,
                'Amount due': formatMoney(data.total),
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
