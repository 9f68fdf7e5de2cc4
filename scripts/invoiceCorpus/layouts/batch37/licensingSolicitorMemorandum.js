const markup = require('../../markup');

const { formatNumber } = markup;

module.exports = {
  trade: 'Legal',
  build: (data) => {
    const invoiceNumber = `B${data.serial}`;
    const activities = [
      'Conference with licensee re extended trading authorisation',
      'Perusing police submission and acoustic report',
      'Drafting plan of management',
      'Letter to council re outdoor area',
      'Settling and lodging application',
    ];
    const unitCounts = activities.map(() => data.drawInteger(5, 24));
    const feeCents = unitCounts.reduce((sum, unitCount) => sum + unitCount * 4800, 0);
    const gstCents = feeCents / 10;
    const totalCents = feeCents + gstCents + 74500;
    const amountCents = totalCents - 150000;
    const rows = activities.map((activity, index) => [
      `${data.formatOffset(index * 5 - 26, 'dd.MM.yy')} &emsp;${activity}`,
      unitCounts[index],
      formatNumber(unitCounts[index] * 4800),
    ]);
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        dueDate: data.formatOffset(14, 'yyyy-MM-dd'),
      },
      style: 'font:10.5pt/1.4 P052',
      pages: [
        [
          markup.renderCentred(
            `<h1 style="font-weight:normal">${data.name.toUpperCase()}</h1>`,
            '<i>Liquor, Gaming and Hospitality Lawyers</i>',
          ),
          markup.renderColumns(
            `${data.formatIssued('d MMMM yyyy')}<p>The Directors<br>${data.payer.name}<br>${data.payer.address}</p>`,
            markup.renderPairs({
              'Our Ref:': `LG:${data.drawDigits(6)}`,
              'Contact:': data.person,
              'Bill Ref:': invoiceNumber,
            }),
          ),
          markup.renderCentred('<h3>MEMORANDUM OF COSTS AND DISBURSEMENTS</h3>', 'Tax Invoice'),
          '<p><b>Variation of hotel licence LIQH400118262</b></p>',
          markup.renderTable(
            'figures lined',
            ['', 'Amount', 'GST', 'Total'],
            [
              [
                'To our professional costs, as scheduled',
                ...[feeCents, gstCents, feeCents + gstCents].map(formatNumber),
              ],
              ['Application fee, paid as your agent', '745.00', '-', '745.00'],
              ['<b>Total</b>', ...[feeCents + 74500, gstCents, totalCents].map(formatNumber)],
            ],
          ),
          markup.renderTotals({
            'Less funds applied from trust': '($1,500.00)',
            'Balance now payable': amountCents,
          }),
          '<p>With compliments<br>E. & O.E.</p><p>Payment details and your rights are set out overleaf.</p>',
          markup.renderFooter(
            `<center><small>${data.company} ACN ${data.abn.slice(3)} ABN ${data.abn} | ${data.street}, ${data.suburb}<br>Liability limited by a scheme approved under Professional Standards Legislation</small></center>`,
          ),
        ],
        [
          markup.renderTable('figures lined', ['Schedule of attendances', 'Units', '$'], rows),
          `<h3>Payment</h3><p>This bill is payable within fourteen (14) days of its date. Funds may be transferred to our office account at ${data.bank} (BSB ${data.bsb}, account no. ${data.account}). Please telephone ${data.phone} to verify these details before paying.</p>`,
          '<h3>Notification of rights</h3><p>If you dispute our costs you may request an itemised bill within 30 days, or apply for a costs assessment within 12 months after this bill was given. Interest may be charged on costs unpaid after 30 days at the cash rate target plus 2%.</p>',
        ],
      ],
    };
  },
};
