const {
  formatNumber,
  renderBox,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderStrip,
} = require('../../markup');

module.exports = {
  trade: 'Foodservice',
  build: (data) => ({
    expected: { invoiceNumber: `I${data.serial}77.SYD` },
    style: 'font:8.5pt Liberation Sans',
    pages: [
      [
        renderColumns(
          renderLines(`<h2>${data.company}</h2>`, `ABN ${data.abn}`, data.street, data.suburb),
          renderBox('<h2>TAX INVOICE</h2>', `I${data.serial}77.SYD`),
        ),
        renderStrip(
          {
            'Account No': data.customerNumber.slice(2),
            'Invoice<br>Date': data.formatIssued('dd/MM/yy'),
            'Customer<br>Order No': data.drawDigits(6),
            'Route /<br>Drop': '14 / 220',
            'Payment<br>Due': data.formatDue('dd/MM/yy'),
          },
          'grid',
        ),
        renderLines(data.payer.name, data.payer.address),
        renderItems(data.items, 'lined'),
        renderFooter(renderRight('Continued on page 2')),
      ],
      [
        renderRight(`I${data.serial}77.SYD Page 2 of 2`),
        renderStrip(
          {
            Cartons: 14,
            'Total<br>Ex GST': formatNumber(data.subtotal),
            'Total<br>GST': formatNumber(data.gst),
            'Total<br>Incl GST': formatNumber(data.total),
          },
          'grid figures',
        ),
        renderStrip(
          {
            Current: formatNumber(data.total + data.previous),
            '7 Days': '0.00',
            '14 Days': '310.20',
            '21+ Days': '0.00',
            'Total Owing': formatNumber(data.total + data.previous + 31020),
          },
          'grid figures',
        ),
        `<p>EFT payments: BSB ${data.bsb} Account ${data.account}. Email remittances to ${data.email}</p>`,
      ],
    ],
  }),
};
