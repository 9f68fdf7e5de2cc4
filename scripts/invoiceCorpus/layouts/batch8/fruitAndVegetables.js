const {
  renderColumns,
  renderItems,
  renderLines,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Produce',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: `${data.serial}2`,
      amountCents: data.subtotal,
      gstCents: [0, null],
    },
    style: 'font:9pt Liberation Sans',
    pages: [
      [
        renderColumns(
          renderLines(
            `<h1>${data.name}</h1>`,
            `${data.holdingCompany} t/a ${data.name}`,
            `Stand 114, Sydney Markets`,
            `ABN: ${data.abn}`,
          ),
          renderLines(
            '<h3>Banking Details</h3>',
            `Name: ${data.holdingCompany}`,
            `BSB: ${data.bsb} &nbsp; No: ${data.account}`,
          ),
        ),
        renderColumns(
          renderLines('Deliver To:', data.payer.name),
          renderPairs({
            'TAX INVOICE': `${data.serial}2`,
            'Delivery Date': data.formatIssued('EEE dd/MM/yyyy'),
            'Payment Due': data.formatDue('EEE dd/MM/yyyy'),
          }),
        ),
        renderItems(data.items, 'striped'),
        renderTotals({ 'Total boxes': '11.00', 'Total (GST free)': data.subtotal }),
        '<h3>Outstanding invoices</h3>',
        renderTable(
          'lined',
          ['Invoice', 'Date', 'Due', 'Outstanding'],
          [
            [`${data.serial}0`, data.formatOffset(-14), data.formatOffset(-7), '$212.40'],
            [`${data.serial}1`, data.formatOffset(-7), data.formatOffset(0), '$188.15'],
          ],
        ),
      ],
    ],
  }),
};
