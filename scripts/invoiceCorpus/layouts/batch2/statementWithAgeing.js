const {
  formatNumber,
  renderBox,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Dairy',
  build: (data) => ({
    expected: {
      invoiceNumber: `ST${data.serial}`,
      amountCents: data.total + data.previous,
      gstCents: [null, data.gst],
    },
    style: 'font:9pt Nimbus Mono PS',
    pages: [
      [
        renderColumns(
          renderLines(`<h2>${data.company}</h2>`, `ABN ${data.abn}`),
          renderPairs({
            'STATEMENT NO': `ST${data.serial}`,
            'STATEMENT DATE': data.formatIssued(),
            'ACCOUNT NO': data.customerNumber,
          }),
        ),
        renderBox(data.payer.name, data.payer.address),
        renderTable(
          'figures shaded',
          ['Date', 'Invoice No', 'Debit', 'Balance'],
          [
            [data.formatOffset(-30), 'Opening balance', '', formatNumber(data.previous)],
            ...data.items.map((item, index) => [
              data.formatOffset(index * 4 - 25),
              data.drawDigits(6),
              formatNumber(item.amount + item.gst),
              formatNumber(
                data.items
                  .slice(0, index + 1)
                  .reduce((sum, row) => sum + row.amount + row.gst, data.previous),
              ),
            ]),
          ],
        ),
        renderFooter(
          renderStrip(
            {
              '90 Days': '0.00',
              '60 Days': '0.00',
              '30 Days': formatNumber(data.previous),
              Current: formatNumber(data.total),
              'Total Due': formatNumber(data.total + data.previous),
            },
            'grid centred',
          ),
          `PAYMENT IS DUE ON ${data.formatDue()}`,
          `BANK: ${data.bank} &nbsp; BSB: ${data.bsb.replace('-', '')} &nbsp; ACCT: ${data.account}`,
        ),
      ],
    ],
  }),
};
