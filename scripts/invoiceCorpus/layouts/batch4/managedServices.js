const {
  formatMoney,
  renderColumns,
  renderItems,
  renderLines,
  renderRight,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'IT Solutions',
  build: (data) => ({
    expected: { invoiceNumber: `MS${data.serial}` },
    style: '--accent:#0d5c63;font-size:9pt',
    pages: [
      [
        renderColumns(
          renderLines(`<h2>${data.name}</h2>`, data.street, data.suburb, data.phone),
          renderStrip({ Date: data.formatIssued(), Invoice: `MS${data.serial}` }, 'banded grid') +
            renderStrip({ Account: 'HarbourLaneCafe' }, 'banded grid'),
        ),
        renderStrip(
          { 'Bill To:': `${data.payer.name}<br>Attn: Rachel Dunn<br>${data.payer.address}` },
          'banded',
        ),
        renderStrip(
          {
            Terms: `Net ${data.termDays} days`,
            'Due Date': data.formatDue(),
            'PO Number': data.drawDigits(5),
            Reference: `Ticket #${data.drawDigits(6)}`,
          },
          'banded grid',
        ),
        renderItems(data.items, 'banded', [
          'Products & Other Charges',
          'Quantity',
          'Price',
          'Amount',
        ]),
        renderRight(`<b>Total Products & Other Charges: ${formatMoney(data.subtotal)}</b>`),
        renderColumns(
          renderLines(
            `Make cheques payable to ${data.company}`,
            `ABN ${data.abn}`,
            `EFT Payments: BSB ${data.bsb} Account ${data.account}`,
          ),
          renderTotals(
            {
              'Invoice Subtotal:': data.subtotal,
              'Sales Tax:': data.gst,
              'Invoice Total:': data.total,
              'Payments:': 0,
              'Credits:': 0,
              'Balance Due:': data.total,
            },
            formatMoney,
            'grid',
          ),
        ),
      ],
    ],
  }),
};
