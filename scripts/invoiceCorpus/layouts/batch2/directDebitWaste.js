const {
  formatMoney,
  renderBox,
  renderColumns,
  renderFilled,
  renderItems,
  renderLines,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Waste Services',
  build: (data) => ({
    expected: { bsb: null, accountNumber: null, invoiceNumber: `WS/${data.serial}/26` },
    style: '--accent:#3d7a1f;font-family:DejaVu Sans Condensed',
    pages: [
      [
        renderColumns(
          renderFilled(`<h2>${data.company}</h2>`, `ABN ${data.abn}`),
          renderStrip(
            {
              'Tax Invoice': `WS/${data.serial}/26`,
              Date: data.formatIssued(),
              Customer: data.customerNumber,
            },
            'banded',
          ),
        ),
        renderLines('<b>Service address</b>', data.payer.name, data.payer.address),
        renderItems(data.items, 'banded striped'),
        renderTotals({
          'Charges excluding GST': data.subtotal,
          'Goods and Services Tax': data.gst,
          'Charges including GST': data.total,
        }),
        renderBox(
          '<b>No action needed</b>',
          `${formatMoney(data.total)} will be debited from your nominated account (BSB 062-${data.drawDigits(3)}, account ending ${data.drawDigits(3)}) on ${data.formatDue('d MMMM yyyy')}.`,
        ),
      ],
    ],
  }),
};
