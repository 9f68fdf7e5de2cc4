const {
  formatNumber,
  renderBlock,
  renderColumns,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Coffee Roasters',
  build: (data) => ({
    expected: {
      invoiceNumber: `SO-000${data.serial}`,
      amountCents: data.subtotal + 1650 - 4000,
      gstCents: 150,
    },
    style: 'font-size:9pt',
    pages: [
      [
        renderColumns(
          renderBlock(
            'width:84px;height:84px;border-radius:50%;background:#222;color:#fff;text-align:center;font:bold 30pt/84px Liberation Serif',
            data.brand[0],
          ),
          renderRight(
            `<h2>Tax Invoice: SO-000${data.serial}</h2>`,
            data.company,
            `GST/ABN: ${data.abn}`,
          ),
        ),
        renderColumns(
          renderPairs({
            'Customer Name:': data.payer.name,
            'Customer Ref:': `PO ${data.drawDigits(4)}`,
            'Delivery Method:': 'Own van',
          }),
          renderPairs({
            'Order Date:': data.formatOffset(-2),
            'Required Date:': data.formatOffset(1),
            'Invoice Date:': data.formatIssued(),
            'Payment Terms:': `${data.termDays} Days`,
          }),
        ),
        renderTable(
          'figures lined',
          ['Product', 'Qty', 'Price', 'Total', 'Tax Total', 'Tax %'],
          [
            ...data.items.map((item) => [
              'House blend 1kg',
              item.quantity,
              formatNumber(item.price),
              formatNumber(item.amount),
              '0.00',
              '0%',
            ]),
            ['Freight', '1', '15.00', '15.00', '1.50', '10%'],
          ],
        ),
        renderTotals(
          {
            'SUBTOTAL (AUD)': data.subtotal,
            'CHARGE SUBTOTAL (AUD)': 1500,
            'TAX (AUD)': 150,
            'TOTAL INCL. TAX (AUD)': data.subtotal + 1650,
            'CREDIT NOTES (AUD)': 4000,
            'AMOUNT OUTSTANDING (AUD)': data.subtotal + 1650 - 4000,
          },
          formatNumber,
        ),
        renderPairs({ 'Bank Name:': data.bank, 'Bank Account:': `${data.bsb} ${data.account}` }),
      ],
    ],
  }),
};
