const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderBlock,
  renderBox,
  renderColumns,
  renderLines,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Firewood',
  build: (data) => {
    const invoiceNumber = String(data.drawInteger(120, 890));
    const [bagCount, kindlingCount] = [data.drawInteger(30, 80), data.drawInteger(10, 25)];
    const loadCents = bagCount * 1320 + kindlingCount * 770;
    const arrearsCents = data.drawInteger(10, 30) * 1320;
    const amountCents = loadCents + arrearsCents;
    const rows = [
      [bagCount, 'bags red gum 20kg', '13.20', formatNumber(bagCount * 1320)],
      [kindlingCount, 'bags kindling', '7.70', formatNumber(kindlingCount * 770)],
    ];
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents: loadCents / 11,
        supplierName: [data.name, data.person],
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      size: [148, 210],
      style: 'font:10pt URW Bookman',
      pages: [
        [
          renderBlock(
            'border:4px double #6b3410;padding:8px;text-align:center;color:#6b3410',
            `<h2>${data.name.toUpperCase()}</h2>`,
            `Prop. ${data.person} ~ ${data.mobile}`,
            `A.B.N ${groupDigits(data.abn.replace(/ /g, ''), 3)}`,
          ),
          renderColumns(
            '<b>TAX INVOICE / STATEMENT</b>',
            `<b style="color:#c00;font-size:13pt">Nº ${invoiceNumber}</b>`,
          ),
          renderLines(
            `Date ..... ${data.formatIssued('d.M.yy')}`,
            `M/s ..... ${data.payer.name}`,
            data.payer.address.replace('<br>', ', '),
          ),
          renderTable('grid', ['Qty', 'Particulars', '@', '$'], rows),
          renderTotals({
            'This load': loadCents,
            'Still owing from last load': arrearsCents,
            'All up': amountCents,
          }),
          `<p>GST content of this load ${formatMoney(loadCents / 11)}</p>`,
          '<p>Stacked in the cage behind the kiosk. Payment on receipt please, and leave the empty bags out for me.</p>',
          renderBox(
            `Bank it to: ${data.person}`,
            `bsb ${data.bsb.replace('-', '')} &nbsp; acc ${data.account}`,
          ),
        ],
      ],
    };
  },
};
