const {
  formatMoney,
  renderBox,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Lawyers',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: `B${data.serial}`,
      amountCents: data.total - data.deposit,
    },
    style: 'font:11pt/1.3 P052',
    pages: [
      [
        renderCentred(
          `<h1 style="letter-spacing:3px;font-weight:400">${data.name.toUpperCase()}</h1>`,
          `${data.street}, ${data.suburb} | DX ${data.drawDigits(4)}`,
        ),
        `<p>${data.formatIssued('d MMMM yyyy')}</p>`,
        renderColumns(
          renderLines('The Directors', data.payer.name, data.payer.address),
          renderPairs({ 'Our ref:': `JW:${data.drawDigits(6)}`, 'Bill no:': `B${data.serial}` }),
        ),
        '<h3>TAX INVOICE - Renewal of retail lease</h3>',
        renderTable(
          'figures lined',
          ['', 'Amount', 'GST', 'Total'],
          [
            [
              'Professional fees',
              formatMoney(data.subtotal - 3000),
              formatMoney(data.gst - 300),
              formatMoney(data.total - 3300),
            ],
            ['Disbursements', '$30.00', '$3.00', '$33.00'],
            [
              '<b>Total this bill</b>',
              formatMoney(data.subtotal),
              formatMoney(data.gst),
              formatMoney(data.total),
            ],
            ['Less monies held in trust', '', '', `(${formatMoney(data.deposit)})`],
            [
              '<b>Balance to be remitted</b>',
              '',
              '',
              `<b>${formatMoney(data.total - data.deposit)}</b>`,
            ],
          ],
        ),
        `<p>Our terms are ${data.termDays} days from the date of this bill. You may apply for a costs assessment within 12 months, or request an itemised bill within 30 days.</p>`,
        renderFooter(
          `<small>${data.holdingCompany} trading as ${data.name} ABN ${data.abn}. Liability limited by a scheme approved under Professional Standards Legislation.</small>`,
        ),
      ],
      [
        '<h2>Remittance</h2>',
        renderColumns(
          renderBox(
            '<b>Trust account (retainers only)</b>',
            `${data.name} Law Practice Trust`,
            `BSB: 062-${data.drawDigits(3)}`,
            `Account: ${data.drawDigits(8)}`,
          ),
          renderBox(
            '<b>Office account (to pay this bill)</b>',
            data.name,
            `BSB: ${data.bsb}`,
            `Account: ${data.account}`,
          ),
        ),
      ],
    ],
  }),
};
