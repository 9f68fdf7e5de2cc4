const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Lawyers',
  build: (data) => {
    const entries = [
      'Conference with client regarding renewal of lease',
      'Perusing lessor’s disclosure statement',
      'Drafting letter of advice',
      'Telephone attendance on lessor’s solicitor',
      'Settling amendments to deed of variation',
      'Attending on execution',
    ].map((name, index) => ({
      name,
      date: data.formatOffset(index * 4 - 27, 'dd.MM.yy'),
      units: data.drawInteger(3, 16),
    }));
    const fees = entries.reduce((sum, entry) => sum + entry.units * 4800, 0);
    const gst = (fees + 4260) / 10;
    const total = fees + 4260 + gst + 17570;
    const invoiceNumber = `B${data.serial}`;
    return {
      expected: { invoiceNumber, amountCents: total - 75000, gstCents: gst },
      style: 'font:10.5pt/1.4 C059',
      pages: [
        [
          renderCentred(
            `<h1 style="font-weight:normal;font-variant:small-caps">${data.name}</h1>`,
            `<small>${data.company} ABN ${data.abn}<br>Level 6, ${data.street}, ${data.suburb}</small>`,
          ),
          renderColumns(
            renderLines(data.payer.name, data.payer.address),
            renderPairs({
              'Our Ref:': `KT:${data.drawDigits(6)}`,
              'Bill No:': invoiceNumber,
              'Date:': data.formatIssued('d MMMM yyyy'),
            }),
          ),
          renderCentred('<h3>TAX INVOICE</h3>', '<u>Memorandum of Costs and Disbursements</u>'),
          '<p><b>RE: Renewal of retail lease, 14 Harbour Lane</b></p>',
          renderTable(
            'figures lined',
            ['', 'Amount', 'GST', 'Total'],
            [
              ['To our professional costs, per schedule', fees, fees / 10],
              ['Disbursements: title searches', 4260, 426],
              ['Paid as your agent: registration fee', 17570, 0],
              ['<b>Total of this bill</b>', total - gst, gst],
            ].map(([name, amount, tax]) => [
              name,
              formatMoney(amount),
              formatMoney(tax),
              formatMoney(amount + tax),
            ]),
          ),
          renderTotals({
            'Less monies applied from trust': '($750.00)',
            'BALANCE DUE AND OWING': total - 75000,
          }),
          `<p>With compliments<br><br>${data.person}, Principal<br>E. &amp; O. E.</p>`,
          renderFooter(
            renderCentred(
              '<small>Liability limited by a scheme approved under Professional Standards Legislation</small>',
            ),
          ),
        ],
        [
          '<h3>Schedule of professional costs</h3>',
          renderTable(
            'figures',
            ['Date and narration', 'Units', 'Amount'],
            entries.map((entry) => [
              `${entry.date} &nbsp; ${entry.name}`,
              entry.units,
              formatNumber(entry.units * 4800),
            ]),
          ),
          `<h3>Payment</h3><p>This account is payable within ${data.termDays} days of its date. Funds may be deposited to our Office Account at ${data.bank}, BSB ${data.bsb.replace('-', ' ')}, Account No. ${groupDigits(data.account, 4)}. <b>Cyber fraud warning:</b> telephone us on ${data.phone} to confirm these details before transferring money.</p>`,
          '<h3>Notification of rights</h3><p style="font-size:9pt">If you dispute our legal costs you may request an itemised bill within 30 days after the costs become payable, make a complaint to the Legal Services Commissioner within 60 days, or apply for a costs assessment within 12 months. Interest may be charged at the Cash Rate Target plus 2% on costs unpaid for 30 days or more.</p>',
        ],
      ],
    };
  },
};
