const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Packaging',
  build: (data) => ({
    expected: { invoiceNumber: `90${data.serial}114` },
    size: [297, 210],
    style: 'font-family:Liberation Sans Narrow',
    pages: [
      [
        renderColumns(
          renderLines(
            `<h2>${data.company.toUpperCase()}</h2>`,
            `ABN ${data.abn} · ${data.street}, ${data.suburb}`,
          ),
          '<h1>TAX INVOICE</h1>',
        ),
        renderStrip(
          {
            'Sold-to party': data.customerNumber,
            'Sales<br>order': data.drawDigits(9),
            'Delivery<br>number': data.drawDigits(9),
            'Document<br>number': `90${data.serial}114`,
            'Document<br>date': data.formatIssued('dd.MM.yyyy'),
            'Net due<br>date': data.formatDue('dd.MM.yyyy'),
            Currency: 'AUD',
          },
          'grid shaded',
        ),
        renderLines(data.payer.name.toUpperCase(), `ABN ${data.payer.abn}`),
        renderTable(
          'figures lined',
          ['Material', 'Description', 'Qty', 'Net value', 'GST', 'Gross value'],
          [
            ...data.items.map((item) => [
              data.drawDigits(7),
              item.name,
              item.quantity,
              formatNumber(item.amount),
              formatNumber(item.gst),
              formatNumber(item.amount + item.gst),
            ]),
            [
              '',
              '<b>Totals</b>',
              '',
              formatNumber(data.subtotal),
              formatNumber(data.gst),
              `<b>${formatNumber(data.total)}</b>`,
            ],
          ],
        ),
        renderFooter(
          renderStrip(
            {
              Bank: data.bank,
              'Branch (BSB)': data.bsb,
              'Bank account': data.account,
              SWIFT: 'EXAMAU2S',
              Remittances: data.email,
            },
            'grid',
          ),
        ),
      ],
    ],
  }),
};
