const { renderLines } = require('../../markup');

module.exports = {
  trade: 'Music',
  build: (data) => ({
    expected: {
      supplierName: [data.person],
      invoiceNumber: data.serial.slice(3),
      amountCents: data.deposit,
      gstCents: [null, 0],
    },
    style: 'font:12pt Liberation Sans',
    pages: [
      [
        `<h2>Invoice ${data.serial.slice(3)}</h2>`,
        renderLines(
          `Date: ${data.formatIssued('MMMM d, yyyy')}`,
          '<br>',
          `Attn: Rachel, ${data.payer.name}`,
          `ABN: ${data.payer.abn}`,
        ),
        `<p>Live acoustic set, Sunday ${data.formatOffset(-3, 'd/M')}, 2pm - 5pm</p><p><b>Fee: $${data.deposit / 100}</b> (not registered for GST)</p><p>Could you please pop it into the account below within ${{ 7: 'one week', 14: 'two weeks', 21: 'three weeks', 30: 'thirty days' }[data.termDays]}.</p>`,
        renderLines(
          `Name - ${data.person}`,
          `BSB - ${data.bsb.replace('-', '')}`,
          `Acc - ${data.account}`,
        ),
        renderLines('<br>Many thanks,', data.person, `ABN ${data.abn}`, data.mobile),
      ],
    ],
  }),
};
