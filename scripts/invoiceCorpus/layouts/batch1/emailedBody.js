const { formatMoney, renderLines, renderPairs } = require('../../markup');

module.exports = {
  trade: 'Window Cleaning',
  build: (data) => ({
    expected: { supplierName: [data.name, data.person], invoiceNumber: data.serial.slice(2) },
    style: 'font-size:11pt',
    pages: [
      [
        renderPairs({
          'From:': `${data.person} &lt;${data.email}&gt;`,
          'Sent:': data.formatIssued('EEEE, d MMMM yyyy'),
          'To:': data.payer.name,
          'Subject:': `Tax invoice ${data.serial.slice(2)}`,
        }),
        `<hr><p>Hi team,</p><p>The windows and awning are all done. That comes to ${formatMoney(data.total)} including ${formatMoney(data.gst)} GST.
         Could you pop it into ${data.bsb} ${data.account} with ${data.bank} by ${data.formatDue('EEEE d MMMM')}? Next visit is ${data.formatOffset(42, 'd MMMM')}.</p>`,
        renderLines('Thanks,', data.person, `<b>${data.name}</b>`, `ABN ${data.abn}`, data.mobile),
      ],
    ],
  }),
};
