const {
  formatMoney,
  renderCentred,
  renderItems,
  renderLines,
  renderRight,
} = require('../../markup');

module.exports = {
  trade: 'Chambers',
  build: (data) => ({
    expected: { supplierName: [data.person], invoiceNumber: `${data.serial.slice(2)}/2026` },
    style: 'font:11.5pt Liberation Serif',
    pages: [
      [
        renderCentred(`<h1>${data.person}</h1>`, 'Barrister and Mediator', `ABN ${data.abn}`),
        renderRight(`Level 9, ${data.street}`, data.suburb),
        renderLines(data.formatIssued('d MMMM yyyy'), '<br>', data.payer.name, data.payer.address),
        `<p><b>Tax invoice no ${data.serial.slice(2)}/2026</b><br>Re: Retail lease dispute, file 2026/${data.drawDigits(6)}</p>`,
        renderItems(data.items, '', ['Work', 'Fee']),
        `<p>My fees total ${formatMoney(data.subtotal)}, to which GST of ${formatMoney(data.gst)} is added, making ${formatMoney(data.total)} in all.</p><p>I ask that payment be made within ${data.termDays} days to: ${data.person}, ${data.bank}, BSB ${data.bsb}, a/c ${data.account}. Interest runs on fees unpaid after 60 days.</p><p>With compliments</p>`,
      ],
    ],
  }),
};
