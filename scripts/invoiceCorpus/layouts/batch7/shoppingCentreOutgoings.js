const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFilled,
  renderLines,
  renderRight,
  renderSlip,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Property',
  build: (data) => ({
    expected: {
      supplierName: [data.holdingCompany, data.company, data.name],
      invoiceNumber: data.serial,
      amountCents: data.total + data.previous,
    },
    pages: [
      [
        renderColumns(
          `<h1>${data.name}</h1>`,
          renderRight(
            '<h2>Tenant Tax Invoice</h2>',
            `Number ${data.serial}`,
            `Date ${data.formatIssued()}`,
          ),
        ),
        renderColumns(
          renderLines(data.payer.name, data.payer.address),
          renderLines(
            `Landlord: ${data.holdingCompany}`,
            `Landlord ABN: ${data.abn}`,
            'Premises: Shop 4',
          ),
        ),
        renderTable(
          'figures lined',
          ['Date', 'Details', 'Net', 'GST', 'Debit', 'Credit', 'Balance'],
          [
            [data.formatOffset(-30), 'Arrears', '', '', '', '', formatNumber(data.previous)],
            [
              data.formatIssued(),
              'Outgoings',
              formatNumber(data.subtotal),
              formatNumber(data.gst),
              formatNumber(data.total),
              '',
              formatNumber(data.total + data.previous),
            ],
          ],
        ),
        renderFilled(`TOTAL NOW PAYABLE ${formatMoney(data.total + data.previous)}`),
        `<p>GST on this invoice ${formatMoney(data.gst)}</p>`,
        renderSlip(
          renderStrip(
            {
              'Tenant ref': data.drawDigits(6),
              'Pay on or before': data.formatDue(),
              'Pay to BSB': data.bsb,
              'Pay to account': data.account,
            },
            'grid',
          ),
          `${data.company} Trust Account`,
        ),
      ],
    ],
  }),
};
