const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderLines,
  renderPairs,
  renderSlip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Self Storage',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: data.serial,
      amountCents: data.total - 1550,
    },
    pages: [
      [
        renderColumns(
          renderLines(`<b>${data.name}</b>`, data.street, data.suburb),
          '<h1>TAX INVOICE</h1>',
        ),
        renderColumns(
          renderLines('Rachel Dunn', data.payer.name, data.payer.address),
          renderPairs({
            Unit: `B${data.drawDigits(3)}`,
            Agreement: data.drawDigits(6),
            Invoice: data.serial,
            'Notice Date': data.formatIssued('d/MM/yyyy'),
            'Paid Thru': data.formatOffset(data.termDays - 1, 'd/MM/yyyy'),
          }),
        ),
        renderTable(
          'figures shaded',
          ['Charge date', 'Item', 'Charges', 'Tax', 'Payments', 'Amount'],
          [
            ['', 'Balance forward', '', '', '', '-15.50'],
            [
              data.formatDue('d/MM/yyyy'),
              'Storage fee',
              formatNumber(data.subtotal),
              formatNumber(data.gst),
              '0.00',
              formatNumber(data.total),
            ],
          ],
        ),
        renderSlip(
          'Please detach and return with your payment',
          renderColumns(
            renderPairs({
              'Due Date': data.formatDue('d/MM/yyyy'),
              'Balance Due': formatMoney(data.total - 1550),
              'Amount Enclosed': '____________',
            }),
            renderLines(
              `${data.holdingCompany}`,
              `ABN: ${data.abn}`,
              `BSB: ${data.bsb} Account: ${data.account}`,
            ),
          ),
        ),
      ],
    ],
  }),
};
