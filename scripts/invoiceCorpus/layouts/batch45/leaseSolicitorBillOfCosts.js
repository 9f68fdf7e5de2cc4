const {
  formatNumber,
  renderFooter,
  renderPairs,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const ATTENDANCES = [
  'Perusing draft renewal of shop lease',
  'Attending you in conference',
  'Letter to lessor re grease trap and make good',
  'Attending to execution and registration',
];

module.exports = {
  trade: 'Legal',
  build: (data) => {
    const units = ATTENDANCES.map(() => data.drawInteger(5, 18));
    const costs = units.reduce((sum, unitCount) => sum + unitCount * 4200, 0);
    const gst = (costs + 3600) / 10;
    const total = costs + 3600 + 17570 + gst;
    const invoiceNumber = `B${data.serial}`;
    const rows = ATTENDANCES.map((text, index) => [
      `${data.formatOffset(index * 6 - 24, 'dd.MM.yy')} &emsp; ${text}`,
      units[index],
      formatNumber(units[index] * 4200),
    ]);
    return {
      expected: { invoiceNumber, amountCents: total - 50000, gstCents: gst },
      style: 'font:10.5pt Liberation Serif',
      pages: [
        [
          `<div style="text-align:right;border-right:6px solid #5a1a26;padding-right:10px"><h1 style="font-variant:small-caps">${data.name}</h1>Solicitors and Notaries<br>${data.street}, ${data.suburb}<br>DX ${data.drawDigits(4)} &nbsp; ABN ${data.abn}</div>
      <p>${data.payer.name}<br>${data.payer.address}</p><h2>Bill of Costs and Tax Invoice</h2>`,
          renderStrip(
            {
              'Matter No': `${data.formatIssued('yy')}${data.drawDigits(4)}`,
              'Bill No': invoiceNumber,
              'Date of Bill': data.formatIssued('d MMMM yyyy'),
              Acting: data.person,
            },
            'grid',
          ),
          renderTable('lined figures', ['Professional costs', 'Units', '$'], rows),
          renderTable(
            'lined figures',
            ['Outlays', '$'],
            [
              ['Title search', '36.00'],
              ['Registration fee paid as your agent (no GST)', '175.70'],
            ],
          ),
          renderTotals({
            'Costs and outlays': total - gst,
            'GST thereon, where taxable': gst,
            'Total of this bill': total,
            'Less monies held in trust and applied': 50000,
            'Balance required from you': total - 50000,
          }),
          `<p>With compliments. Kindly let us have your remittance by ${data.formatDue('d MMMM yyyy')}.</p>`,
          renderPairs({
            'Office account': data.company,
            Institution: data.bank,
            'BSB and account': `${data.bsb} &nbsp; ${data.account}`,
            Narration: invoiceNumber,
          }),
          renderFooter(
            '<small>Notification of rights: you may discuss this bill with us, request an itemised bill within 30 days, or apply for a costs assessment within 12 months under the Legal Profession Uniform Law. Interest may be charged on costs unpaid 30 days after this bill is given. Liability limited by a scheme approved under Professional Standards Legislation.</small>',
          ),
        ],
      ],
    };
  },
};
