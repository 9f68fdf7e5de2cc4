const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderColumns,
  renderFooter,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'IP Lawyers',
  build: (data) => {
    const invoiceNumber = `B${data.serial}`;
    const unitCounts = [0, 1, 2].map(() => data.drawInteger(5, 22));
    const fees = unitCounts.reduce((sum, unitCount) => sum + unitCount * 4800, 0);
    const gstCents = fees / 10;
    const amountCents = fees + gstCents + 75000 - 50000;
    const narratives = [
      'Clearance searches and advice on registrability',
      'Settling specification and filing application',
      'Reviewing competition terms and talent release',
    ];
    return {
      expected: { invoiceNumber, amountCents, gstCents, supplierName: [data.name] },
      style: 'font:10.5pt/1.45 P052',
      pages: [
        [
          `<center><div style="font-size:20pt;font-variant:small-caps">${data.name}</div>Solicitors and Trade Marks Attorneys<br><small>${data.street}, ${data.suburb} &ensp; DX ${data.drawDigits(3)} &ensp; ABN ${data.abn}</small></center><hr>`,
          renderColumns(
            `The Directors<br>${data.payer.name}<br>${data.payer.address}`,
            renderPairs({
              Date: data.formatIssued('d MMMM yyyy'),
              'Our ref': `JM:${data.drawDigits(6)}`,
              'Bill no.': invoiceNumber,
            }),
          ),
          `<center><h3>TAX INVOICE</h3></center><p><b>Australian Trade Mark Application No. 2${data.drawDigits(6)} in classes 35, 41 and 44</b></p><p>TO OUR PROFESSIONAL COSTS of acting for you to ${data.formatOffset(-2, 'd MMMM yyyy')}, as itemised in the schedule overleaf.</p>`,
          renderTable(
            'figures lined',
            ['', 'Amount', 'GST', 'Total'],
            [
              ['Professional fees', ...[fees, gstCents, fees + gstCents].map(formatMoney)],
              ['Official filing fees (GST exempt)', '$750.00', '-', '$750.00'],
              [
                'Total this bill',
                ...[fees + 75000, gstCents, amountCents + 50000].map(formatMoney),
              ],
            ],
          ),
          renderTotals({
            'Less funds applied from trust': '($500.00)',
            'Balance now payable': amountCents,
          }),
          `<p>With compliments<br><br>${data.person}, Principal<br>E. &amp; O.E.</p>`,
          renderFooter(
            '<center><small>Liability limited by a scheme approved under Professional Standards Legislation</small></center>',
          ),
        ],
        [
          '<h3>Schedule</h3>',
          renderTable(
            'figures lined',
            ['Attendance', 'Units', 'Fee'],
            unitCounts.map((unitCount, index) => [
              `${data.formatOffset(index * 7 - 20, 'dd.MM.yy')} &ensp; ${narratives[index]}`,
              unitCount,
              formatNumber(unitCount * 4800),
            ]),
          ),
          `<h3>Payment</h3><p>This account is payable within ${data.termDays} days of its date, by transfer to the ${data.name} Office Account at ${data.bank}, BSB ${data.bsb}, account no. ${groupDigits(data.account, 4)}. Law firms are targeted by fraudsters: telephone ${data.phone} to verify these details.</p>
        <h3>Notification of rights</h3><p>If you dispute our costs you may discuss them with us, request an itemised bill within 30 days, or apply for a costs assessment within 12 months. Interest may be charged on costs unpaid for 30 days at the Cash Rate Target plus 2%.</p>`,
        ],
      ],
    };
  },
};
