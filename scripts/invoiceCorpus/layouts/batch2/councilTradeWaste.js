const {
  formatMoney,
  formatNumber,
  renderBox,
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
  trade: 'Shire Council',
  build: (data) => ({
    expected: {
      bsb: null,
      accountNumber: null,
      supplierName: [data.name],
      invoiceNumber: `${data.serial}3`,
      amountCents: data.subtotal,
      gstCents: [0, null],
    },
    pages: [
      [
        renderColumns(
          `<h1>${data.name}</h1>`,
          renderRight(
            `ABN ${data.abn}`,
            `Locked Bag 12, ${data.suburb}`,
            `Telephone ${data.phone}`,
          ),
        ),
        renderCentred('<h2>SUNDRY DEBTOR TAX INVOICE</h2>'),
        renderColumns(
          renderLines(data.payer.name, data.payer.address),
          renderPairs(
            {
              'Debtor No': data.customerNumber,
              'Assessment No': data.drawDigits(7),
              'Invoice No': `${data.serial}3`,
              'Date of Notice': data.formatIssued(),
              'Last Day to Pay': data.formatDue(),
            },
            'grid',
          ),
        ),
        renderTable(
          'figures grid shaded',
          ['Particulars', 'GST', 'Amount'],
          data.items.map((item) => [item.name, '0.00', formatNumber(item.amount)]),
        ),
        renderTotals({ 'Total GST': 0, 'TOTAL NOW PAYABLE': data.subtotal }),
        '<p><small>Interest accrues at 10.50% per annum on amounts unpaid 60 days after the due date.</small></p>',
        renderSlip(
          renderColumns(
            renderBox('BPAY', `Biller Code: ${data.drawDigits(6)}`, `Ref: ${data.customerNumber}`),
            renderBox('Post Billpay', `Billpay Code: ${data.drawDigits(4)}`),
            renderPairs({ Account: data.customerNumber, Amount: formatMoney(data.subtotal) }),
          ),
        ),
      ],
    ],
  }),
};
