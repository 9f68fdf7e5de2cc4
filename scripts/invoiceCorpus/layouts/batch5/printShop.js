const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderFilled,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
} = require('../../markup');

module.exports = {
  trade: 'Print',
  build: (data) => ({
    expected: { invoiceNumber: `${data.serial}-1` },
    style: '--accent:#e5007d;font-family:Nimbus Sans Narrow;font-size:11pt',
    pages: [
      [
        renderBlock(
          'position:absolute;right:0;top:0;writing-mode:vertical-rl;font-size:34pt;color:var(--accent)',
          'TAX INVOICE',
        ),
        renderBlock(
          'width:86%',
          `<h1>${data.brand}<span style="color:var(--accent)"> Print</span></h1>`,
          renderColumns(
            renderLines('<b>to</b>', data.payer.name),
            renderLines('<b>job / invoice</b>', `${data.serial}-1`),
            renderLines('<b>dated</b>', data.formatIssued('d MMM yy')),
            renderLines('<b>due</b>', data.formatDue('d MMM yy')),
          ),
          renderItems(data.items, 'lined'),
          renderRight(
            `ex gst ${formatMoney(data.subtotal)} &nbsp;|&nbsp; gst ${formatMoney(data.gst)} &nbsp;|&nbsp; <b>inc gst ${formatMoney(data.total)}</b>`,
          ),
        ),
        renderFooter(
          renderFilled(
            `${data.company} &nbsp; abn ${data.abn}`,
            `eft &nbsp; bsb ${data.bsb} &nbsp; a/c ${data.account} &nbsp; t ${data.phone}`,
          ),
        ),
      ],
    ],
  }),
};
