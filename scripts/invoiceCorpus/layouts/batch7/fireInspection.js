const {
  formatNumber,
  renderColumns,
  renderItems,
  renderLines,
  renderStacked,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Fire Protection',
  build: (data) => ({
    expected: { invoiceNumber: `FP ${data.serial}` },
    pages: [
      [
        renderColumns(
          renderLines('<h1>TAX INVOICE</h1>', data.payer.name, data.payer.address),
          renderLines(
            renderStacked('Invoice Date', data.formatIssued('d MMM yyyy')),
            renderStacked('Account Number', data.customerNumber),
            renderStacked('Invoice Number', `FP ${data.serial}`),
            renderStacked('ABN', data.abn),
          ),
          renderLines(data.company, data.street, data.suburb, 'AUSTRALIA'),
        ),
        `<p>Six-monthly inspection. Your annual fire safety statement is due on ${data.formatOffset(70, 'd MMM yyyy')}.</p>`,
        renderItems(data.items, 'lined'),
        renderTotals(
          { Subtotal: data.subtotal, 'TOTAL GST 10%': data.gst, 'TOTAL AUD': data.total },
          formatNumber,
        ),
        renderLines(
          `<b>Due Date: ${data.formatDue('d MMM yyyy')}</b>`,
          'Direct deposit to',
          `BSB: ${data.bsb.replace('-', '')} Acc#: ${data.account}`,
          'Overdue invoices incur an administration fee of $55.00.',
        ),
      ],
    ],
  }),
};
