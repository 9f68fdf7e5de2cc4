const {
  groupDigits,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'First Aid',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: `FA${data.serial}`,
      amountCents: data.total - 1500,
    },
    pages: [
      [
        renderColumns(
          renderLines(`<h1>${data.name}</h1>`, '<i>Ready When It Matters</i>'),
          renderRight(
            '<h2>Copy Tax Invoice</h2>',
            `Ref. FA${data.serial}`,
            data.formatIssued('EEEE, d MMMM yyyy'),
          ),
        ),
        renderLines(data.payer.name, data.payer.address),
        renderItems(data.items, 'shaded'),
        renderTotals({
          'Total (excl. GST)': data.subtotal,
          'GST amount': data.gst,
          'Total (incl. GST)': data.total,
          'Overpayment carried over': 1500,
          'Nett amount': data.total - 1500,
        }),
        `<p>This account falls due ${data.termDays} days after the date shown above.</p>`,
        renderFooter(
          renderColumns(
            renderLines('<small>Registered office</small>', data.holdingCompany, `ABN ${data.abn}`),
            renderLines('<small>Contact</small>', `T ${data.phone}`, `E ${data.email}`),
            renderLines(
              '<small>Bank</small>',
              `BSB ${data.bsb}`,
              `A/C ${groupDigits(data.account, 3)}`,
            ),
          ),
        ),
      ],
    ],
  }),
};
