const {
  formatNumber,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Hotel',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: `${data.serial}8`,
      amountCents: data.total - data.deposit,
    },
    style: 'font-family:C059',
    pages: [
      [
        renderCentred(
          `<h1 style="font-weight:400;letter-spacing:4px">${data.name.toUpperCase()}</h1>`,
          '<small>SYDNEY</small>',
        ),
        renderColumns(
          renderLines(data.payer.name, data.payer.address, '<br><b>TAX INVOICE</b>'),
          renderPairs({
            'Room No.': ': 412',
            Arrival: `: ${data.formatOffset(-3, 'dd-MM-yy')}`,
            Departure: `: ${data.formatIssued('dd-MM-yy')}`,
            'Conf. No.': `: ${data.drawDigits(8)}`,
            'Invoice No.': `: ${data.serial}8`,
            'A/R Number': `: ${data.customerNumber}`,
            Date: `: ${data.formatIssued('dd-MM-yy')}`,
          }),
        ),
        renderTable(
          'figures shaded',
          ['Text', 'Date', 'Charges AUD', 'Credits AUD'],
          [
            ['Advance deposit', data.formatOffset(-20, 'dd-MM-yy'), '', formatNumber(data.deposit)],
            ...data.items.map((item) => [
              item.name,
              data.formatOffset(-2, 'dd-MM-yy'),
              formatNumber(item.amount + item.gst),
              '',
            ]),
            ['<b>Total</b>', '', formatNumber(data.total), formatNumber(data.deposit)],
          ],
        ),
        renderTotals(
          {
            'Net Amount': data.subtotal,
            'GST 10%': data.gst,
            'Total incl. GST': data.total,
            Balance: data.total - data.deposit,
          },
          (cents) => `${formatNumber(cents)} AUD`,
        ),
        renderFooter(
          renderCentred(
            `<small>Account to be settled within ${data.termDays} days. ${data.bank}, BSB: ${data.bsb}, A/C: ${data.account}<br>${data.holdingCompany} trading as ${data.name}, ABN ${data.abn}</small>`,
          ),
        ),
      ],
    ],
  }),
};
