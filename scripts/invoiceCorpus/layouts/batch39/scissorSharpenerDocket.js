const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderColumns,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Scissor Sharpening',
  build: (data) => {
    const invoiceNumber = `0${data.serial.slice(0, 3)}`;
    const [scissorCount, bladeCount] = [data.drawInteger(2, 8), data.drawInteger(1, 4)];
    const amountCents = scissorCount * 4400 + bladeCount * 1650;
    const gstCents = amountCents / 11;
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        supplierName: [data.name, data.person],
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      size: [148, 210],
      style: 'font:10pt URW Bookman',
      pages: [
        [
          `<div style="border:4px double;padding:8px;text-align:center"><h2>&#9986; ${data.name}</h2><i>Convex edge specialist - we come to your salon</i><br>${data.person} (Prop.) &ensp; ${data.mobile}<br>abn ${data.abn.replace(/ /g, '')}</div>`,
          renderColumns(
            '<b>TAX INVOICE/STATEMENT</b>',
            `No. <b style="color:#c00;font-size:13pt">${invoiceNumber}</b>`,
          ),
          `<p>Date: ${data.formatIssued('d.M.yy')}<br>Salon: ${data.payer.name}, Pyrmont</p>`,
          renderTable(
            'grid',
            ['Qty', 'Work done', '@', '$'],
            [
              [
                scissorCount,
                'Scissors honed and reset',
                '44.00',
                formatNumber(scissorCount * 4400),
              ],
              [bladeCount, 'Clipper blades', '16.50', formatNumber(bladeCount * 1650)],
              [1, 'Bumper + finger ring', '', 'n/c'],
              ['', '<b>TOTAL</b>', '', `<b>${formatNumber(amountCents)}</b>`],
            ],
          ),
          `<p>Total includes G.S.T. of ${formatMoney(gstCents)}</p><p>&#9744; Cash &ensp; &#9744; Card &ensp; &#9746; Transfer &emsp; Terms C.O.D.</p>
        <p>${data.bank}<br>bsb ${data.bsb.replace('-', ' ')}<br>acc ${groupDigits(data.account, 3)}</p><i>Next service due ${data.formatOffset(182, 'd.M.yy')}. Oil your pivots daily!</i>`,
        ],
      ],
    };
  },
};
