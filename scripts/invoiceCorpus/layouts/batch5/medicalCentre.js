const {
  formatNumber,
  renderColumns,
  renderLines,
  renderPairs,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Occupational Health',
  build: (data) => ({
    expected: { supplierName: [data.name, data.holdingCompany], invoiceNumber: `${data.serial}KT` },
    size: [210, 148],
    style: 'font:8.5pt Liberation Sans',
    pages: [
      [
        renderColumns(
          renderLines(
            `<h2>${data.name}</h2>`,
            `${data.holdingCompany} as trustee for the ${data.brand} Unit Trust`,
            `ABN ${data.abn}`,
          ),
          renderPairs({
            'Tax Invoice/Receipt': `${data.serial}KT`,
            'Printed on': data.formatIssued(),
            'Account holder': data.payer.name,
          }),
        ),
        renderTable(
          'figures lined',
          ['Service', 'Fee', 'GST', 'Payments', 'Balance'],
          [
            ...data.items.map((item) => [
              item.name,
              formatNumber(item.amount),
              formatNumber(item.gst),
              '0.00',
              formatNumber(item.amount + item.gst),
            ]),
            [
              '<b>Totals:</b>',
              formatNumber(data.subtotal),
              formatNumber(data.gst),
              '0.00',
              `<b>${formatNumber(data.total)}</b>`,
            ],
          ],
        ),
        `Kindly finalise by ${data.formatDue()}. EFT details - BSB: ${data.bsb} Acc #: ${data.account}`,
      ],
    ],
  }),
};
