const { addMonths, endOfMonth, format } = require('date-fns');

const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Hardware',
  build: (data) => ({
    expected: {
      invoiceNumber: `6402/00${data.serial}`,
      dueDate: format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd'),
    },
    style: 'font:9pt Liberation Sans',
    pages: [
      [
        renderColumns(
          renderLines(`<h2>${data.name} Trade</h2>`, `${data.company} ABN ${data.abn}`),
          renderRight(
            '<b>TAX INVOICE</b>',
            `Invoice No ......... 6402/00${data.serial}`,
            `Invoice Date ....... ${data.formatIssued()}`,
            `Trade Account ...... ${data.customerNumber}`,
          ),
        ),
        renderLines(data.payer.name, data.payer.address),
        renderTable(
          'figures lined',
          ['Item', 'Amount Excl GST', 'GST Payable', 'Total Price'],
          data.items.map((item) => [
            item.name,
            formatNumber(item.amount),
            formatNumber(item.gst),
            formatNumber(item.amount + item.gst),
          ]),
        ),
        renderFooter(
          renderColumns(
            renderLines(`You saved ${formatMoney(1840)} today`, 'Available credit $4,120.00'),
            renderStrip(
              {
                'AMOUNT EXCL GST': formatNumber(data.subtotal),
                'GST PAYABLE': formatNumber(data.gst),
                'TOTAL PRICE': formatNumber(data.total),
              },
              'grid',
            ),
          ),
          'Accounts are payable by the last day of the month following purchase.',
          `EFT to BSB No. ${data.bsb} Bank A/C No. ${data.account}`,
        ),
      ],
    ],
  }),
};
