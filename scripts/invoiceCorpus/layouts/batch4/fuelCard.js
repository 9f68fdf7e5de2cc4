const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Petroleum',
  build: (data) => ({
    expected: { invoiceNumber: `00${data.serial}913` },
    size: [297, 210],
    style: 'font-size:8.5pt;--accent:#00693e',
    pages: [
      [
        renderColumns(
          `<h1 style="color:var(--accent)">${data.brand}</h1>${data.company}<br>ABN ${data.abn}`,
          renderLines(data.payer.name, data.payer.address),
          renderPairs({
            'Tax Invoice/Statement No.': `00${data.serial}913`,
            'Account No.': data.customerNumber,
            'Period ending': data.formatIssued(),
            'Credit limit': '$20,000.00',
          }),
        ),
        renderStrip(
          {
            'Opening<br>balance': formatMoney(data.previous),
            'Payments<br>received': `-${formatMoney(data.previous)}`,
            'Purchases<br>excl. GST': formatMoney(data.subtotal),
            'GST<br>charged': formatMoney(data.gst),
            'Closing<br>balance': formatMoney(data.total),
            'Payment<br>due date': data.formatDue(),
          },
          'banded grid centred',
        ),
        renderFooter(
          renderColumns(
            renderLines(
              '<b>Electronic funds transfer</b>',
              `BSB No: ${data.bsb}`,
              `Account No: ${data.account}`,
            ),
            renderLines('<b>BPAY</b>', `Biller code: ${data.drawDigits(5)}`),
            renderLines('<b>Enquiries</b>', '1800 555 180'),
          ),
        ),
      ],
      [
        '<h2>Transactions by card</h2>',
        renderTable(
          'figures lined',
          ['Card', 'Docket no', 'Date', 'GST', 'Total'],
          [
            ...data.items.map((item) => [
              `7034 ${data.drawDigits(4)}`,
              data.drawDigits(6),
              data.formatOffset(-9),
              formatNumber(item.gst),
              formatNumber(item.amount + item.gst),
            ]),
            ['Card total', '', '', formatNumber(data.gst), formatNumber(data.total)],
          ],
        ),
      ],
    ],
  }),
};
