const {
  formatMoney,
  groupDigits,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Accountants',
  build: (data) => ({
    expected: { invoiceNumber: `${data.serial}6` },
    style: 'font:11pt/1.4 Nimbus Roman',
    pages: [
      [
        renderRight(`<h2>${data.name}</h2>`, 'Chartered Accountants', data.street, data.suburb),
        `<p>${data.formatIssued('d MMMM yyyy')}</p>`,
        renderLines('Ms R Dunn', data.payer.name, data.payer.address),
        `<p>Dear Rachel,</p><p>We have lodged your activity statement. The ATO will issue its own notice for ${formatMoney(data.previous)} shortly. Our fee note is attached.</p><p>Yours sincerely,<br>${data.person}</p>`,
        renderFooter(`<small>${data.company} ABN ${data.abn}</small>`),
      ],
      [
        `<h2>Memorandum of Fees No. ${data.serial}6</h2>Tax invoice`,
        renderItems(data.items, '', ['For professional services', '']),
        renderTotals({
          'Our fee': data.subtotal,
          'Add: GST': data.gst,
          'WITH COMPLIMENTS': data.total,
        }),
        `<p>Payment would be appreciated within ${{ 7: 'seven', 14: 'fourteen', 21: 'twenty-one', 30: 'thirty' }[data.termDays]} (${data.termDays}) days. Funds may be transferred to our ${data.bank} account number ${groupDigits(data.account, 3)} (BSB ${data.bsb}).</p>`,
      ],
    ],
  }),
};
