const { renderColumns, renderTable, renderTotals } = require('../../markup');

module.exports = {
  trade: 'Stems',
  build: (data) => {
    const invoiceNumber = `0${data.drawInteger(21, 98)}`;
    const studioName = `Stems by ${data.person.split(' ')[0]}`;
    const items = [
      'Studio prep + conditioning',
      'Arbour install, Saturday wedding',
      'Late night pack down',
    ].map((name, index) => ({
      name,
      hourCount: data.drawInteger(3, 9),
      rate: [45, 55, 70][index],
    }));
    const totalDollars = items.reduce((sum, item) => sum + item.hourCount * item.rate, 0);
    const renderHeading = (text) =>
      `<div style="letter-spacing:2px;font-size:8.5pt;font-weight:bold;margin-bottom:6px">${text}</div>`;
    return {
      expected: {
        invoiceNumber,
        amountCents: totalDollars * 100,
        gstCents: [0, null],
        supplierName: [studioName, data.person],
      },
      style: 'font:10.5pt/1.6 URW Gothic;color:#5b4238',
      pages: [
        [
          '<div style="background:#f8efe9;height:236mm;padding:14mm">',
          renderColumns(
            '<div style="font:italic 52pt/1 P052">invoice</div>',
            `<div style="text-align:right"><span style="font:17pt P052">${studioName}</span><br>freelance florist</div>`,
          ),
          '<br>',
          renderColumns(
            `${renderHeading('ISSUED TO')}${data.payer.name}<br>${data.payer.address}`,
            `<div style="text-align:right"><b>NO. ${invoiceNumber}</b><br>Issued ${data.formatIssued('dd.MM.yy')}<br>Due ${data.formatDue('dd.MM.yy')}</div>`,
          ),
          '<br>',
          renderTable(
            'figures lined',
            ['SERVICE', 'RATE', 'HRS', 'TOTAL'],
            items.map((item) => [
              item.name,
              `$${item.rate}`,
              item.hourCount,
              `$${item.rate * item.hourCount}`,
            ]),
          ),
          renderTotals({
            Subtotal: `$${totalDollars}`,
            'Tax (0%)': '$0',
            TOTAL: `$${totalDollars}`,
          }),
          '<br><br>',
          renderColumns(
            `${renderHeading('PAY TO')}${data.person}<br>${data.bank}<br>bsb ${data.bsb.replace('-', '')}<br>acc ${data.account}<br>PayID ${data.mobile}`,
            '<div style="font:italic 30pt P052;margin-top:60px">thank you!</div>',
          ),
          `<br><center><small>abn ${data.abn} &nbsp;·&nbsp; ${data.mobile} &nbsp;·&nbsp; @stemsby${data.person.split(' ')[0].toLowerCase()}</small></center></div>`,
        ],
      ],
    };
  },
};
