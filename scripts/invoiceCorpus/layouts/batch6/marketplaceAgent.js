const {
  formatMoney,
  renderBox,
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Catering Equipment',
  build: (data) => ({
    expected: { invoiceNumber: `AU${data.serial}QX` },
    pages: [
      [
        renderColumns(
          '<h1>Tax invoice</h1>',
          renderBox(
            `<b>A${formatMoney(data.total)} due ${data.formatDue('MMM d, yyyy')}</b>`,
            `Sold by ${data.company}`,
            `GST registration no. ${data.abn.replace(/ /g, '')}`,
          ),
        ),
        renderPairs({
          'Purchase order number': `PO-${data.drawDigits(4)}`,
          'Order date / Invoice date': data.formatIssued('MMM d, yyyy'),
          'Invoice ID': `AU${data.serial}QX`,
        }),
        renderColumns(
          renderLines('<b>Business address</b>', data.payer.name, `ABN ${data.payer.abn}`),
          renderLines('<b>Delivery address</b>', data.payer.address),
        ),
        renderItems(data.items, 'lined'),
        renderTable(
          'figures lined',
          ['GST rate', 'Item subtotal (excl. GST)', 'GST subtotal'],
          [['10%', `A${formatMoney(data.subtotal)}`, `A${formatMoney(data.gst)}`]],
        ),
        renderTotals({ 'Invoice total': `A${formatMoney(data.total)}` }),
        renderLines(
          '<b>Pay by electronic funds transfer</b>',
          renderPairs({
            Beneficiary: data.company,
            'Bank code (BSB)': data.bsb.replace('-', ''),
            'Beneficiary account': data.account,
            'SWIFT code': 'CTBAAU2S',
          }),
        ),
      ],
    ],
  }),
};
