const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderFooter,
  renderPairs,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Audit Partners',
  build: (data) => {
    const fee = data.drawInteger(42, 95) * 10000;
    const subtotal = fee - 200000 + 8500;
    const amountCents = subtotal + subtotal / 10;
    const invoiceNumber = `F${data.serial}`;
    const letterhead = `<div style="text-align:center;letter-spacing:3px;font-size:17pt">${data.name.toUpperCase()}</div><center><i>Chartered Accountants and Registered Company Auditors</i></center><hr>`;
    const footer = renderFooter(
      `<center><small>${data.company} ABN ${data.abn} · ${data.street}, ${data.suburb}<br>Liability limited by a scheme approved under Professional Standards Legislation</small></center>`,
    );
    return {
      expected: { invoiceNumber, amountCents, gstCents: subtotal / 10 },
      style: 'font:11pt/1.45 C059',
      pages: [
        [
          letterhead,
          `<div style="display:flex;justify-content:space-between;margin:10mm 0"><div>The Directors<br>${data.payer.name}<br>${data.payer.address}</div>`,
          renderPairs({
            'Fee Note': invoiceNumber,
            Rendered: data.formatIssued('d MMMM yyyy'),
            'Client Code': `HARB${data.drawDigits(2)}`,
            Partner: data.person,
          }),
          `</div><center><h3>MEMORANDUM OF FEES</h3>(Tax Invoice)</center><p>TO OUR PROFESSIONAL SERVICES in connection with:</p>
      <p>Audit of the financial report for the year, including attendance at the bar stocktake, verification of cash floats and testing of gaming machine clearances.</p>
      <p>Review of disclosures required by the Registered Clubs Act 1976 and preparation of our management letter to the Board.</p>
      <p>Attendance at the Annual General Meeting, and sundry telephone attendances upon the Honorary Treasurer.</p>`,
          renderTotals(
            {
              'Our fee': fee,
              'Less interim fee previously rendered': '(2,000.00)',
              'Out of pocket expenses': 8500,
              '': subtotal,
              'Goods and Services Tax': subtotal / 10,
              'Now rendered': formatMoney(amountCents),
            },
            formatNumber,
          ),
          '<p style="text-align:right"><i>Payment arrangements overleaf</i></p>',
          footer,
        ],
        [
          letterhead,
          `<h3 style="margin-top:12mm">Payment arrangements</h3>
      <p>In accordance with our letter of engagement, this fee is payable ${data.termDays} days from the date on which it is rendered. Queries should be raised with the engagement partner on ${data.phone}.</p>
      <p>The sum of ${formatMoney(amountCents)} may be remitted to our practice account with ${data.bank}, branch (BSB) ${data.bsb}, account ${groupDigits(data.account, 4)}, citing ${invoiceNumber}. Our bank details will never be changed by email.</p>`,
          footer,
        ],
      ],
    };
  },
};
