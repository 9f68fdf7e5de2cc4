const {
  formatNumber,
  renderCentred,
  renderColumns,
  renderFooter,
  renderPairs,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Legal',
  build: (data) => {
    const invoiceNumber = `B${data.serial}`;
    const feeCents = data.drawInteger(18, 46) * 9500;
    const gstCents = (feeCents + 6400) / 10;
    const totalCents = feeCents + 6400 + 17570 + gstCents;
    const amountCents = totalCents - 100000;
    const footer = renderFooter(
      renderCentred(
        '<small>Liability limited by a scheme approved under Professional Standards Legislation</small>',
      ),
    );
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:11.5pt/1.4 Liberation Serif',
      pages: [
        [
          renderCentred(
            `<h1 style="font-variant:small-caps;font-weight:400">${data.name}</h1>`,
            `<small>${data.company} ABN ${data.abn}<br>${data.street}, ${data.suburb} · DX ${data.drawDigits(4)} · ${data.phone}</small><hr>`,
          ),
          renderColumns(
            `The Directors<br>${data.payer.name}<br>${data.payer.address}`,
            renderPairs({
              'Our ref': `RM:${data.drawDigits(6)}`,
              'Bill of costs no.': invoiceNumber,
              Rendered: data.formatIssued('d MMMM yyyy'),
            }),
          ),
          renderCentred(
            '<h3>MEMORANDUM OF COSTS AND DISBURSEMENTS</h3>',
            'Tax Invoice',
            '<b>Renewal of lease of pharmacy premises</b>',
          ),
          '<p style="text-align:justify">TO OUR PROFESSIONAL COSTS of acting in this matter, including taking instructions, perusing the disclosure statement, advising on the permitted use and the Pharmacy Location Rules, negotiating amendments, attending on execution and generally throughout.</p>',
          renderTable(
            'figures lined',
            ['', '$'],
            [
              ['Professional costs', formatNumber(feeCents)],
              ['Title and company searches', '64.00'],
              ['Registration fee (not subject to GST)', '175.70'],
              ['GST on taxable supplies', formatNumber(gstCents)],
              ['Total of this bill', formatNumber(totalCents)],
              ['Less applied from moneys held in trust', '(1,000.00)'],
              ['<b>Balance now due to us</b>', `<b>${formatNumber(amountCents)}</b>`],
            ],
          ),
          `<p>With compliments,<br><i>${data.person}</i>, Principal<br>E. &amp; O. E.</p>`,
          footer,
        ],
        [
          renderCentred('- 2 -'),
          `<p><b>Payment.</b> This bill is payable on or before ${data.formatDue('d MMMM yyyy')}. Funds may be remitted to our office account with ${data.bank}, BSB ${data.bsb}, account numbered ${data.account}, quoting ${invoiceNumber}. Please telephone to confirm these details before any transfer.</p>`,
          '<p><b>Your rights.</b> If you dispute our costs you may discuss them with us, request an itemised bill within 30 days, or apply for a costs assessment within 12 months after this bill was given.</p>',
          '<p><b>Interest.</b> We may charge interest on costs unpaid for 30 days at the Cash Rate Target plus 2 per cent.</p>',
          footer,
        ],
      ],
    };
  },
};
