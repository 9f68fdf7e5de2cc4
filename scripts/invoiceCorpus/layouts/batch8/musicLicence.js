const {
  formatMoney,
  groupDigits,
  renderColumns,
  renderFilled,
  renderLines,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Rights',
  build: (data) => ({
    expected: {
      supplierName: [`${data.name} Limited`, data.name],
      invoiceNumber: `0${data.serial}33`,
    },
    pages: [
      [
        renderColumns(
          renderLines(data.payer.name, data.payer.address),
          renderRight(`<h2>${data.name} Limited</h2>`, `ABN ${data.abn}`),
        ),
        '<h2>Time to renew your licence</h2>',
        `<p>Your licence ${data.customerNumber} expires on ${data.formatOffset(40, 'd MMMM yyyy')}. This document will be a tax invoice for GST when you make payment.</p>`,
        renderColumns(
          renderFilled(
            'How much?',
            `<h2>${formatMoney(data.total)}</h2>`,
            `includes ${formatMoney(data.gst)} GST`,
          ),
          renderFilled('When?', `<h2>${data.formatDue('d MMMM yyyy')}</h2>`),
          renderFilled('Invoice number', `<h2>0${data.serial}33</h2>`),
        ),
        `<p>Last year you paid ${formatMoney(data.total - 1100)}. Date of issue ${data.formatIssued('d MMMM yyyy')}.</p>`,
        renderTotals({
          'Annual licence': data.subtotal,
          GST: data.gst,
          'Renewal total': data.total,
        }),
      ],
      [
        '<h2>Paying is easy</h2>',
        renderTable(
          'lined',
          ['Method', 'Details'],
          [
            ['Card', 'Call 1300 555 162'],
            ['BPAY', `Biller code ${data.drawDigits(6)}, reference ${data.customerNumber}7`],
            [
              'EFT',
              `BSB ${data.bsb.replace('-', ' ')}, account number ${groupDigits(data.account, 3)}, reference ${data.customerNumber}`,
            ],
          ],
        ),
      ],
    ],
  }),
};
