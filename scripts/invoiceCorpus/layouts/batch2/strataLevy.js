const {
  formatMoney,
  formatNumber,
  renderCentred,
  renderColumns,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Strata',
  build: (data) => ({
    expected: {
      supplierName: [data.company],
      invoiceNumber: `LN${data.serial}`,
      amountCents: data.total - 2000,
    },
    pages: [
      [
        renderRight(`<h2>${data.company}</h2>`, `ABN ${data.abn}`, data.email),
        renderCentred('<h2>NOTICE OF LEVIES DUE</h2>', 'Tax Invoice'),
        renderColumns(
          renderLines(data.payer.name, data.payer.address),
          renderPairs({
            'Notice No.': `LN${data.serial}`,
            Issued: data.formatIssued(),
            Lot: '2',
            'Strata Plan': data.drawDigits(5),
          }),
        ),
        renderTable(
          'figures grid',
          ['Due Date', 'Details', 'Admin Fund', 'Capital Works', 'Total'],
          [
            [
              data.formatDue(),
              'Quarterly levy',
              formatNumber(data.total - data.deposit),
              formatNumber(data.deposit),
              formatNumber(data.total),
            ],
          ],
        ),
        renderTotals({
          'Total of this notice': data.total,
          Arrears: 0,
          'Interest on arrears': 0,
          Prepaid: '$20.00 CR',
          'Total amount payable': data.total - 2000,
        }),
        renderRight(`(Levies include GST of ${formatMoney(data.gst)})`),
        renderSlip(
          renderPairs(
            {
              '<b>BPAY</b>': `Biller code ${data.drawDigits(5)} Ref ${data.customerNumber}`,
              '<b>EFT</b>': `BSB ${data.bsb} Acct No ${data.account}`,
              '<b>Phone</b>': 'Call 1300 555 311',
            },
            'lined',
          ),
        ),
      ],
    ],
  }),
};
