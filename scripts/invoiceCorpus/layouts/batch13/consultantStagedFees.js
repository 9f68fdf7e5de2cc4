const {
  formatNumber,
  groupDigits,
  renderBlock,
  renderLines,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Consulting Engineers',
  build: (data) => {
    const stages = [
      ['01 Site investigation', 100, 100],
      ['02 Mechanical exhaust design', 40, 100],
      ['03 Hydraulic documentation', 0, 60],
      ['04 Construction phase', 0, 0],
    ].map(([name, priorPercent, currentPercent]) => {
      const fee = data.drawInteger(12, 68) * 10000;
      return {
        name,
        fee,
        currentPercent,
        prior: (fee * priorPercent) / 100,
        claim: (fee * (currentPercent - priorPercent)) / 100,
      };
    });
    const sumField = (field) => stages.reduce((sum, stage) => sum + stage[field], 0);
    const gst = sumField('claim') / 10;
    const total = sumField('claim') + gst;
    const projectNumber = `${data.formatIssued('yy')}${data.drawDigits(3)}`;
    const invoiceNumber = `${projectNumber}.03`;
    return {
      expected: { invoiceNumber, amountCents: total, gstCents: gst },
      style: 'font:10.5pt/1.3 Liberation Sans Narrow;--accent:#333',
      pages: [
        [
          '<div style="display:grid;grid-template-columns:42mm 1fr;gap:8mm;height:100%">',
          renderBlock(
            'border-right:1px solid #999;padding-right:10px;display:flex;flex-direction:column;gap:14px',
            `<h2>${data.name.toUpperCase()}</h2>`,
            renderStacked('INVOICE', invoiceNumber),
            renderStacked('ISSUED', data.formatIssued('dd.MM.yy')),
            renderStacked('DUE', data.formatDue('dd.MM.yy')),
            renderStacked('PROJECT', projectNumber),
            renderStacked('YOUR ORDER', `PO-${data.drawDigits(4)}`),
            renderStacked('DIRECTOR', data.person),
            `<small>${data.company}<br>ACN ${data.abn.slice(3)}<br>ABN ${data.abn}<br>${data.street}<br>${data.suburb}</small>`,
          ),
          renderLines(
            '<h1 style="font-weight:normal">tax invoice</h1>',
            `<p>${data.payer.name}<br>${data.payer.address}</p>`,
            `<p><b>Kitchen extension, building services</b><br>In accordance with our fee proposal dated ${data.formatOffset(-96, 'dd.MM.yy')}</p>`,
            renderTable(
              'figures lined',
              ['Stage', 'Agreed fee', '% complete', 'Previously invoiced', 'This invoice'],
              [
                ...stages.map((stage) => [
                  stage.name,
                  formatNumber(stage.fee),
                  `${stage.currentPercent}%`,
                  formatNumber(stage.prior),
                  formatNumber(stage.claim),
                ]),
                [
                  '<b>Total fee</b>',
                  formatNumber(sumField('fee')),
                  '',
                  formatNumber(sumField('prior')),
                  formatNumber(sumField('claim')),
                ],
              ],
            ),
            renderTotals({ 'GST @ 10%': gst, 'Total this invoice': total }),
            '<br><h3>Invoice history</h3>',
            renderTable(
              'figures',
              ['Number', 'Status', 'Inc GST'],
              [
                [`${projectNumber}.01`, 'Paid', formatNumber(Math.round(stages[0].prior * 1.1))],
                [`${projectNumber}.02`, 'Paid', formatNumber(Math.round(stages[1].prior * 1.1))],
              ],
            ),
            `<p>eft &nbsp; ${data.bank} &nbsp; bsb ${data.bsb.replace('-', ' ')} &nbsp; acc ${groupDigits(data.account, 3)}</p>`,
            '<small>Certificates will be released on payment. Copyright in all documents is retained.</small>',
          ),
          '</div>',
        ],
      ],
    };
  },
};
