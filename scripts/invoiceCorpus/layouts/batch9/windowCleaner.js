const { formatMoney, renderItems, renderLines } = require('../../markup');

module.exports = {
  trade: 'Window Cleaning',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.person],
      invoiceNumber: data.serial.slice(2),
      amountCents: data.subtotal,
      gstCents: [0, null],
    },
    style: 'font:12pt Liberation Serif',
    pages: [
      [
        `<h2>Invoice #${data.serial.slice(2)}</h2>`,
        renderLines(
          `From: ${data.person} trading as ${data.name}`,
          `ABN ${data.abn.replace(/ /g, '')}`,
          `To: ${data.payer.name}`,
          `Sent: ${data.formatIssued('EEEE do MMMM yyyy')}`,
        ),
        renderItems(data.items, '', ['What', 'Cost']),
        `<p><b>All up: ${formatMoney(data.subtotal)}</b> (not registered for GST)</p>`,
        `<p>Could you please pay before ${data.formatDue('do MMMM')}. Thanks!</p>`,
        renderLines(
          'My bank details',
          data.person,
          `bsb - ${data.bsb.replace('-', '')}`,
          `acct - ${data.account}`,
          `PayID - ${data.mobile}`,
        ),
      ],
    ],
  }),
};
