const {
  formatMoney,
  formatNumber,
  renderBox,
  renderFilled,
  renderFooter,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Constructions',
  build: (data) => {
    const trades = [
      ['Preliminaries', 70],
      ['Demolition', 100],
      ['Plumbing and drainage', 80],
      ['Electrical', 60],
      ['Joinery', 35],
      ['Tiling and finishes', 10],
      ['VO1 Grease arrestor (approved)', 100],
    ].map(([name, percent]) => {
      const value = data.drawInteger(30, 260) * 10000;
      return { name, percent, value, completed: (value * percent) / 100 };
    });
    const contractSum = trades.reduce((sum, trade) => sum + trade.value, 0);
    const completed = trades.reduce((sum, trade) => sum + trade.completed, 0);
    const retention = completed / 20;
    const priorClaims = Math.round(completed / 20000) * 10000;
    const netClaim = completed - retention - priorClaims;
    const gst = Math.round(netClaim / 10);
    const invoiceNumber = `J${data.drawDigits(3)}-PC03`;
    return {
      expected: {
        invoiceNumber,
        amountCents: netClaim + gst,
        gstCents: gst,
        dueDate: data.formatOffset(21, 'yyyy-MM-dd'),
      },
      style: 'font:8.5pt/1.3 DejaVu Sans;--accent:#c77700',
      pages: [
        [
          renderFilled('<h2>PROGRESS CLAIM No. 3 / TAX INVOICE</h2>'),
          renderTable(
            'grid shaded',
            ['Claimant', 'Respondent'],
            [
              [
                `<b>${data.company}</b><br>ABN ${data.abn}<br>Builder’s Lic. ${data.drawDigits(6)}C<br>${data.person} ${data.mobile}`,
                `<b>${data.payer.name}</b><br>ABN ${data.payer.abn}<br>${data.payer.address}`,
              ],
            ],
          ),
          renderStrip(
            {
              Contract: 'Cafe fitout, AS 4906',
              'Tax Inv. No.': invoiceNumber,
              'Claim date': data.formatIssued(),
              'Works to': data.formatOffset(-2),
              'Due date for payment': data.formatOffset(21),
            },
            'grid',
          ),
          renderTable(
            'figures grid shaded',
            ['Trade', 'Contract value', '% done', 'Value to date', 'Cost to complete'],
            [
              ...trades.map((trade) => [
                trade.name,
                formatNumber(trade.value),
                trade.percent,
                formatNumber(trade.completed),
                formatNumber(trade.value - trade.completed),
              ]),
              [
                '<b>Adjusted contract sum</b>',
                formatNumber(contractSum),
                '',
                formatNumber(completed),
                formatNumber(contractSum - completed),
              ],
            ],
          ),
          renderTotals(
            {
              'Total work completed to date': completed,
              'Less retention 5%': `-${formatMoney(retention)}`,
              'Less previously certified (claims 1-2)': `-${formatMoney(priorClaims)}`,
              'This claim excl. GST': netClaim,
              'GST on this claim': gst,
              'CLAIMED AMOUNT incl. GST': netClaim + gst,
            },
            formatMoney,
            'grid',
          ),
          `<p>Bank details: ${data.company}, ${data.bank}<br>B.S.B. ${data.bsb} &nbsp; A/C # ${data.account}</p>`,
          renderFooter(
            renderBox(
              '<b>This is a payment claim made under the Building and Construction Industry Security of Payment Act 1999 (NSW).</b> A payment schedule must be provided within 10 business days if you propose to pay less than the claimed amount.',
            ),
          ),
        ],
      ],
    };
  },
};
