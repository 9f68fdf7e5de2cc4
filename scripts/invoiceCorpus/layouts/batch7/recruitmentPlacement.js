const {
  formatMoney,
  renderColumns,
  renderFilled,
  renderFooter,
  renderLines,
  renderPairs,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Recruitment',
  build: (data) => ({
    expected: { invoiceNumber: `PERM-${data.serial}` },
    pages: [
      [
        renderFilled(renderColumns(`<h1>${data.name}</h1>`, '<h2>Tax Invoice</h2>')),
        renderColumns(
          renderLines(data.payer.name, data.payer.address, `ABN ${data.payer.abn}`),
          renderPairs({
            'Our Reference': `PERM-${data.serial}`,
            'Your Reference': `PO${data.drawDigits(5)}`,
            'Tax Point': data.formatIssued('dd MMM yyyy'),
            Settlement: `${data.termDays} days`,
          }),
        ),
        renderPairs({
          Candidate: data.person,
          'Start date': data.formatOffset(4, 'dd MMM yyyy'),
          'Total salary package': '$78,400.00',
          'Guarantee period': '90 days',
        }),
        renderTotals(
          {
            'Placement fee': data.subtotal,
            'GST @ 10%': data.gst,
            'Amount chargeable': data.total,
          },
          formatMoney,
          'lined',
        ),
        renderFooter(
          renderColumns(
            renderLines('<b>Domestic payments</b>', `BSB ${data.bsb}`, `Account ${data.account}`),
            renderLines(
              '<b>From overseas</b>',
              'SWIFT NATAAU3303M',
              `Account ${data.bsb.replace('-', '')}${data.account}`,
            ),
          ),
          `<small>${data.company} A.C.N. ${data.abn.slice(3)} A.B.N. ${data.abn}</small>`,
        ),
      ],
    ],
  }),
};
