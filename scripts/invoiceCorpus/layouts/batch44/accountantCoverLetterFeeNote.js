const {
  formatMoney,
  renderColumns,
  renderFooter,
  renderPairs,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Partners',
  build: (data) => {
    const invoiceNumber = `F${data.serial}`;
    const feeCents = data.drawInteger(180, 460) * 1000;
    const gstCents = feeCents / 10;
    const amountCents = feeCents + gstCents + 32900;
    const clientCode = `HARB0${data.drawDigits(3)}`;
    const letterhead = `<center style="margin-bottom:40px"><div style="font-size:20pt;font-variant:small-caps;letter-spacing:1px">${data.name}</div>Chartered Accountants &amp; Business Advisers<br><small>${data.street}, ${data.suburb} · ${data.phone}</small></center>`;
    const footer = renderFooter(
      `<center style="font-size:7.5pt">${data.company} ATF The ${data.brand} Practice Trust ABN ${data.abn}<br>Liability limited by a scheme approved under Professional Standards Legislation</center>`,
    );
    const recipient = `<p>The Directors<br>${data.payer.name}<br>${data.payer.address}</p>`;
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        supplierName: [data.company, `The ${data.brand} Practice Trust`],
        dueDate: data.formatOffset(14, 'yyyy-MM-dd'),
      },
      style: 'font:10.5pt/1.4 P052',
      pages: [
        [
          letterhead,
          `<p>${data.formatIssued('d MMMM yyyy')}<br>Our ref: ${clientCode}</p>${recipient}<p>Dear Directors</p><p><b>Financial statements and activity statement</b></p>`,
          `<p>The practice’s accounts are ready for signing in the client portal. The company’s activity statement shows ${formatMoney(data.previous)} payable to the ATO, for which a separate payment slip has been sent.</p><p>We have paid the ASIC annual review fee on your behalf. Our account for this work follows. Please call if you wish to discuss it.</p>`,
          `<p>Yours faithfully</p><br><p>${data.person} CA<br>Partner</p><p>Encl.</p>`,
          footer,
        ],
        [
          letterhead,
          '<center><h3>TAX INVOICE</h3></center>',
          renderColumns(
            recipient,
            renderPairs({
              'Fee Note No.': invoiceNumber,
              Date: data.formatIssued('d MMMM yyyy'),
              'Client Code': clientCode,
            }),
          ),
          `<p><b>TO OUR PROFESSIONAL SERVICES</b> for the period ended ${data.formatOffset(-4, 'd MMMM yyyy')}, including:</p><ul><li>Preparation of financial statements and company income tax return</li><li>Review of HICAPS and Medicare receipts and their GST treatment</li><li>Advice on payroll tax and contractor physiotherapist service agreements</li></ul>`,
          renderTotals(
            {
              'Our fee': feeCents,
              'Goods and Services Tax': gstCents,
              'Disbursement: ASIC annual review (not subject to GST)': 32900,
              'Amount now payable': amountCents,
            },
            formatMoney,
            'lined',
          ),
          `<p>Our terms are fourteen (14) days from the date of this account. Funds may be transferred to our ${data.bank} general account (BSB ${data.bsb}, Account ${data.account}) quoting ${clientCode}.</p>`,
          '<p>Please debit my ☐ Visa ☐ Mastercard &nbsp; No. ____ ____ ____ ____ &nbsp; Expiry __/__</p>',
          footer,
        ],
      ],
    };
  },
};
