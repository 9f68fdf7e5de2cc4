const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderColumns,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Architects',
  build: (data) => ({
    expected: { invoiceNumber: `${data.serial.slice(1)}.05` },
    style: 'font:9pt/1.6 Nimbus Sans',
    pages: [
      [
        renderColumns(
          renderBlock(
            'width:150px;font-size:8pt;color:#666',
            `<h2 style="color:#000">${data.brand}<br>Architects</h2>`,
            data.company,
            `abn ${data.abn}`,
            `nominated architect<br>${data.person} ${data.drawDigits(4)}`,
          ),
          renderBlock(
            'width:480px',
            renderPairs({
              'tax invoice': `${data.serial.slice(1)}.05`,
              project: 'Cafe extension',
              client: data.payer.name,
              issued: data.formatIssued('dd.MM.yy'),
              'payable by': data.formatDue('dd.MM.yy'),
            }),
            renderTable(
              'figures lined',
              ['stage', 'agreed fee', 'complete', 'previously billed', 'this invoice'],
              [
                [
                  'Concept',
                  formatNumber(data.previous),
                  '100%',
                  formatNumber(data.previous),
                  '0.00',
                ],
                [
                  'Documentation',
                  formatNumber(data.subtotal * 2),
                  '50%',
                  '0.00',
                  formatNumber(data.subtotal),
                ],
                [
                  'total',
                  formatNumber(data.previous + data.subtotal * 2),
                  '',
                  formatNumber(data.previous),
                  formatNumber(data.subtotal),
                ],
              ],
            ),
            renderTotals({ gst: data.gst, 'this invoice inc gst': data.total }),
            `<p>fee remaining ${formatMoney(data.subtotal)} + gst</p>`,
            renderPairs({ bank: data.bank, bsb: data.bsb, account: data.account }),
          ),
        ),
      ],
    ],
  }),
};
