const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderFooter,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Carpentry',
  build: (data) => {
    const invoiceNumber = `${data.drawInteger(210, 690)}-2`;
    const stages = [
      ['Strip out and framing', 100, 100],
      ['Servery counter', 100, 0],
      ['Banquette seating', 50, 0],
      ['Doors, trims and final fix', 0, 0],
    ].map(([name, percent, previousPercent]) => ({
      name,
      percent,
      previousPercent,
      value: data.drawInteger(18, 70) * 10000,
    }));
    const sumStages = (getPercent) =>
      stages.reduce((sum, stage) => sum + (stage.value * getPercent(stage)) / 100, 0);
    const [contract, completed, claimed] = [
      sumStages(() => 100),
      sumStages((stage) => stage.percent),
      sumStages((stage) => stage.previousPercent),
    ];
    const retention = (completed - claimed) / 20;
    const net = completed - claimed - retention;
    const gst = net / 10;
    return {
      expected: { invoiceNumber, amountCents: net + gst, gstCents: gst },
      style: 'font:12pt Nimbus Sans Narrow',
      pages: [
        [
          renderBlock(
            'border-bottom:5px solid #d9731a',
            `<h1>${data.company.toUpperCase()}</h1>`,
            `Lic. ${data.drawDigits(6)}C &emsp; ACN ${data.abn.slice(3)} &emsp; ABN ${data.abn} &emsp; M ${data.mobile}`,
          ),
          '<br><h2>TAX INVOICE – PROGRESS CLAIM No. 2</h2>',
          renderColumns(
            renderPairs({ Client: data.payer.name, Site: data.payer.address }),
            renderPairs({
              'Inv. No.': invoiceNumber,
              Date: data.formatIssued('dd.MM.yyyy'),
              'Quote No.': `Q${data.serial}`,
            }),
          ),
          renderTable(
            'grid figures shaded',
            ['Stage', 'Quoted', '% done', 'Value to date'],
            stages.map((stage) => [
              stage.name,
              formatMoney(stage.value),
              `${stage.percent}%`,
              formatMoney((stage.value * stage.percent) / 100),
            ]),
          ),
          renderTotals(
            {
              'Contract total (ex GST)': contract,
              'Total works to date': completed,
              'Less previously claimed': `(${formatMoney(claimed)})`,
              'Less 5% retention on this claim': `(${formatMoney(retention)})`,
              'Nett claim': net,
              'Plus GST': gst,
              'THIS CLAIM INC GST': net + gst,
            },
            formatMoney,
            'grid',
          ),
          `<p>Balance of contract still to be claimed: ${formatMoney(contract - completed)} + GST</p>`,
          renderFooter(renderRight('Payment details next page')),
        ],
        [
          '<h3>PAYMENT</h3>',
          `<p>This claim falls due on ${data.formatDue('EEEE d MMMM yyyy')}. Final fix is booked for ${data.formatOffset(35, 'd MMMM yyyy')} subject to payment.</p>`,
          renderPairs({ 'A/C Name': data.company, 'B.S.B.': data.bsb, 'A/C No.': data.account }),
          '<p>All materials remain our property until paid for in full. Retention is to be released 13 weeks after practical completion.</p>',
          '<p><i>This is a payment claim made under the Building and Construction Industry Security of Payment Act 1999 (NSW).</i></p>',
        ],
      ],
    };
  },
};
