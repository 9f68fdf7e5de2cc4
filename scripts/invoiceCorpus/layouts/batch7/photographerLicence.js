const {
  groupDigits,
  renderBlock,
  renderItems,
  renderPairs,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Photography',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.person, `${data.person} trading as ${data.name}`],
      invoiceNumber: `HLC_${data.serial.slice(2)}`,
    },
    style: 'font:10pt/1.7 Liberation Serif',
    pages: [
      [
        renderBlock(
          'margin-left:35%',
          `<h1>${data.name.toLowerCase()}</h1>`,
          '<br>',
          renderPairs({
            'tax invoice': `HLC_${data.serial.slice(2)}`,
            for: data.payer.name,
            sent: data.formatIssued('d MMMM yyyy').toLowerCase(),
            due: data.formatDue('d MMMM yyyy').toLowerCase(),
          }),
          renderItems(data.items, '', ['', '']),
          renderTotals({ gst: data.gst, 'total including gst': data.total }),
          '<p>Images are licensed for 12 months from payment.</p>',
          renderPairs({
            name: data.person,
            bsb: data.bsb.replace('-', ' '),
            account: groupDigits(data.account, 4),
            abn: data.abn,
          }),
        ),
      ],
    ],
  }),
};
