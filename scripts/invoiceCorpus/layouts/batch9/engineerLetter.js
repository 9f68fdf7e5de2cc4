const {
  formatNumber,
  renderFooter,
  renderLines,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Engineering',
  build: (data) => ({
    expected: { invoiceNumber: `27-${data.serial}` },
    pages: [
      [
        renderRight(`<h2>${data.company}</h2>`, `ABN ${data.abn}`),
        renderLines(data.formatIssued('d MMMM yyyy'), '<br>', data.payer.name, data.payer.address),
        `<p><b>RE: MEZZANINE CERTIFICATION - TAX INVOICE NO. 27-${data.serial}</b></p>`,
        renderTable(
          'figures lined',
          ['Phase', 'Agreed fee', 'Billed before', 'Billed now'],
          [
            ['Design', formatNumber(data.previous), formatNumber(data.previous), '0.00'],
            ['Inspections', formatNumber(data.subtotal * 2), '0.00', formatNumber(data.subtotal)],
            [
              'Total',
              formatNumber(data.subtotal * 2 + data.previous),
              formatNumber(data.previous),
              formatNumber(data.subtotal),
            ],
          ],
        ),
        renderTotals({
          'Fees this period': data.subtotal,
          'Add GST': data.gst,
          'Now due and payable': data.total,
        }),
        renderFooter('Continued overleaf'),
      ],
      [
        '<h3>Settlement</h3>',
        `<p>We would appreciate settlement within ${data.termDays} days of the date of this invoice. Funds may be transferred to our ${data.bank} account, number ${data.account}, at branch (BSB) ${data.bsb}.</p>`,
        renderLines('Yours faithfully', data.person),
      ],
    ],
  }),
};
