const {
  formatNumber,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Dairy',
  build: (data) => ({
    expected: {
      supplierName: [`${data.name} Co-operative Ltd`, `${data.name} Co-operative`, data.name],
      invoiceNumber: `W${data.serial}`,
      amountCents: data.subtotal,
      gstCents: 0,
    },
    pages: [
      [
        renderCentred(
          `<h2>${data.name} Co-operative Ltd</h2>`,
          `${data.street}, ${data.suburb} &bull; ABN ${data.abn}`,
          '<b>WEEKLY TAX INVOICE</b>',
        ),
        renderColumns(
          renderLines('Customer', data.payer.name),
          renderLines(
            `Inv No W${data.serial}`,
            `Week ending ${data.formatOffset(-1)}`,
            `Printed ${data.formatIssued()}`,
          ),
        ),
        renderTable(
          'grid figures',
          ['Product', 'Mon', 'Wed', 'Fri', 'Total', 'Price', 'GST', 'Value'],
          data.items.map((item) => [
            item.name,
            0,
            item.quantity,
            0,
            item.quantity,
            formatNumber(item.price),
            '0.00',
            formatNumber(item.amount),
          ]),
        ),
        renderTotals({ 'GST included': 0, 'Total for week': data.subtotal }),
        `<p>Payment to reach us no later than ${data.formatDue('EEEE d MMMM')}.</p>`,
        renderFooter(
          renderColumns(
            renderLines('Driver: Col', data.mobile),
            renderLines(
              'Internet banking',
              `B.S.B. ${data.bsb.replace('-', ' ')} &nbsp; A/c # ${data.account}`,
            ),
          ),
        ),
      ],
    ],
  }),
};
