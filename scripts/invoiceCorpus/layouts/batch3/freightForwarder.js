const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Logistics',
  build: (data) => ({
    expected: { invoiceNumber: `S000${data.serial}/A`, amountCents: data.total + data.previous },
    style: 'font-size:8pt',
    pages: [
      [
        renderRight(`<h2>${data.company.toUpperCase()}</h2>`, `ABN: ${data.abn}`),
        `<h1>TAX INVOICE S000${data.serial}/A</h1>`,
        renderColumns(
          renderLines(data.payer.name.toUpperCase(), 'ATTENTION: ACCOUNTS PAYABLE'),
          renderPairs(
            {
              'INVOICE DATE': data.formatIssued('dd-MMM-yy'),
              'CUSTOMER ID': 'HARLANSYD',
              SHIPMENT: `S000${data.drawDigits(5)}`,
              'DUE DATE': data.formatDue('dd-MMM-yy'),
              TERMS: `${data.termDays} days from Inv. Date`,
            },
            'grid',
          ),
        ),
        renderStrip(
          {
            SHIPPER: 'Andes Green Coffee Ltd',
            'COMMERCIAL INVOICE NO': `AG-${data.drawDigits(4)}`,
            'GOODS VALUE': 'USD 8,410.00',
            ETA: data.formatOffset(4, 'dd-MMM-yy'),
          },
          'grid shaded',
        ),
        renderTable(
          'figures shaded',
          ['CHARGES', 'GST IN AUD', 'CHARGES IN AUD'],
          [
            ...data.items.map((item) => [
              item.name,
              `10%=${formatNumber(item.gst)}`,
              formatNumber(item.amount),
            ]),
            ['Customs duty paid on your behalf', 'Exempt', formatNumber(data.previous)],
          ],
        ),
        renderFooter(
          renderTotals(
            {
              SUBTOTAL: data.subtotal + data.previous,
              'ADD GST': data.gst,
              'TOTAL AUD': data.total + data.previous,
            },
            formatNumber,
            'grid',
          ),
          renderTable(
            'grid',
            ['Transfer Funds To:', ''],
            [
              [
                `Bank ${data.bsb.replace('-', '')} &nbsp; SWIFT EXAMAU3M`,
                `Account ${data.account}`,
              ],
            ],
          ),
        ),
      ],
    ],
  }),
};
