const { addMonths, format, setDate } = require('date-fns');

const {
  formatNumber,
  renderCentred,
  renderColumns,
  renderItems,
  renderLines,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Meats',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: data.serial,
      dueDate: format(setDate(addMonths(data.issueDate, 1), 20), 'yyyy-MM-dd'),
    },
    pages: [
      [
        renderCentred(
          `<h1 style="color:#8b1a1a">${data.name.toUpperCase()}</h1>`,
          'Wholesale Butchers Since 1974',
          `${data.holdingCompany} ABN ${data.abn}`,
        ),
        renderColumns(
          renderLines('SOLD TO:', data.payer.name),
          renderTable(
            'grid centred',
            ['Date', 'Run', 'Inv #'],
            [[data.formatIssued('dd-MM-yy'), '4', data.serial]],
          ),
        ),
        renderItems(data.items, 'grid', ['Product', 'Kg', '$/Kg', 'Value']),
        renderTotals({ Nett: data.subtotal, Tax: data.gst, Gross: data.total }, formatNumber),
        `<p style="color:#c00"><b>WE HAVE CHANGED BANKS.</b> Do not use our old account (BSB 083-${data.drawDigits(3)} Acc ${data.drawDigits(8)}).</p>`,
        `<p>New details: BSB ${data.bsb} Acc ${data.account}</p><p>Accounts are payable by the 20th of the following month.</p>`,
      ],
    ],
  }),
};
