const {
  formatMoney,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Electrical',
  build: (data) => ({
    expected: { supplierName: [data.name, data.holdingCompany], invoiceNumber: data.serial },
    style: '--accent:#d9661f;font-family:DejaVu Sans;font-size:9pt',
    pages: [
      [
        renderColumns(
          `<h1 style="color:var(--accent)">${data.brand.toUpperCase()}<br>ELECTRICAL</h1>`,
          renderRight(
            data.street,
            data.suburb,
            data.mobile,
            `Licence ${data.drawDigits(6)}C`,
            '<br><b>Tax Invoice</b>',
            `ABN: ${data.abn}`,
            `Tax Invoice # ${data.serial}`,
            data.formatIssued('do MMMM yyyy'),
          ),
        ),
        renderLines(data.payer.name, data.payer.address),
        '<p><b>WORK COMPLETED:</b><br>Attended site and traced a fault to the 32A oven circuit. Next test due in 12 months.</p>',
        renderItems(data.items, 'banded lined', [
          'DESCRIPTION',
          'QTY',
          'UNIT PRICE',
          'TOTAL PRICE',
        ]),
        renderTotals({
          'SUBTOTAL:': data.subtotal,
          'GST:': data.gst,
          'TOTAL:': data.total,
          'PAID:': 0,
          'BALANCE DUE:': data.total,
        }),
        renderFooter(
          '<h2>How to Pay</h2>',
          renderColumns(
            renderLines(
              '<b>Bank Details</b>',
              `Name: ${data.holdingCompany}`,
              `BSB: ${data.bsb}`,
              `Account Number: ${data.account}`,
            ),
            renderLines('<b>Cheque</b>', data.street, data.suburb),
            renderRight(
              `Tax Invoice # ${data.serial}`,
              `${formatMoney(data.total)} due by ${data.formatDue('do MMMM yyyy')}`,
            ),
          ),
        ),
      ],
    ],
  }),
};
