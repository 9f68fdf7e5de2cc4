const { renderLines } = require('../../markup');

module.exports = {
  trade: 'Music',
  build: (data) => {
    const dollars = Math.round(data.subtotal / 1000) * 10;
    return {
      expected: {
        supplierName: [data.person],
        invoiceNumber: data.serial.slice(4),
        amountCents: dollars * 100,
        gstCents: [null, 0],
      },
      style: 'font:12pt/1.5 Liberation Serif',
      pages: [
        [
          `<h2>Invoice ${data.serial.slice(4)}</h2>`,
          renderLines(
            `Name: ${data.person}`,
            `ABN: ${data.abn.replace(/ /g, '')}`,
            `Phone: ${data.mobile}`,
            `Date: ${data.formatIssued('do MMM yyyy')}`,
            '<br>',
            'To: Harbour Lane Cafe',
            '<br>',
          ),
          renderLines(
            `Acoustic sets on ${data.formatOffset(-8, 'd/M')} and ${data.formatOffset(-1, 'd/M')}, 2 x $${dollars / 2}`,
            `<b>Total = $${dollars}</b> (no GST)`,
            '<br>',
          ),
          renderLines(
            `Please pay in ${data.termDays} days to:`,
            data.bank,
            `Bsb# ${data.bsb.replace('-', '')}`,
            `Acc# ${data.account}`,
            `or PayID ${data.mobile}`,
          ),
        ],
      ],
    };
  },
};
