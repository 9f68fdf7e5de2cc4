const { formatMoney, groupDigits, renderCentred, renderLines } = require('../../markup');

module.exports = {
  trade: 'Painting',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.person],
      invoiceNumber: `${data.serial.slice(2)}B`,
      amountCents: data.total - data.deposit,
    },
    style: 'font:12pt/1.4 URW Bookman',
    pages: [
      [
        renderCentred(
          `<h1 style="color:#2456a6">${data.name}</h1>`,
          'Interior ~ Exterior ~ Free Quotes',
          `${data.person} &nbsp; ${data.mobile} &nbsp; ABN ${data.abn}`,
        ),
        `<p><b><u>FINAL TAX INVOICE - ${data.serial.slice(2)}B</u></b></p><p>${data.formatIssued('d/M/yyyy')}</p><p>Job: Harbour Lane Cafe, dining room walls and ceiling.</p>`,
        renderLines(
          `Price as quoted: ${formatMoney(data.subtotal)} + GST ${formatMoney(data.gst)} = ${formatMoney(data.total)}`,
          `You paid ${formatMoney(data.deposit)} up front, thank you.`,
          `<b>That leaves ${formatMoney(data.total - data.deposit)} to be paid within ${data.termDays} days.</b>`,
        ),
        `<p>My bank details are<br>${data.bank}<br>BSB No ${data.bsb.replace('-', ' ')}<br>Acc No ${groupDigits(data.account, 3)}</p>`,
      ],
    ],
  }),
};
