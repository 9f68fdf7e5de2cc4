const { groupDigits, renderCentred } = require('../../markup');

module.exports = {
  trade: 'Duo',
  build: (data) => {
    const fee = data.drawInteger(9, 18) * 5000;
    const invoiceNumber = `${data.drawInteger(11, 89)}/${data.formatIssued('yy')}`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents: fee + 8000 - 15000,
        gstCents: [0, null],
        dueDate: data.formatOffset(14, 'yyyy-MM-dd'),
      },
      style: 'font:13pt/1.5 URW Bookman',
      pages: [
        [
          renderCentred(
            `<div style="font-size:30pt;color:#7a2c8f"><i>♪ ${data.name} ♪</i></div>`,
            'Hits of the 60s, 70s and 80s for clubs and functions',
            `Bookings ${data.mobile}`,
          ),
          `<p style="margin-top:14mm"><u><b>Account for Performance</b></u> &emsp; (No. ${invoiceNumber})</p>
      <p>${data.formatIssued('EEEE do MMMM yyyy')}</p>
      <p>Venue: ${data.payer.name}<br>${data.payer.address}</p>
      <p>Presentation night, ${data.formatOffset(-2, 'do MMMM')}, 7pm to 11pm</p>
      <p>4 x 45 min sets ................................ $${fee / 100}<br>Own PA and lights ............................ $80<br>Less booking fee you have paid ......... $150</p>
      <p><b>Leaving to pay ............................... $${(fee - 7000) / 100}</b></p>
      <p>We are not registered for GST so none is charged.</p>
      <p>Payment within a fortnight of the date at the top would be appreciated, to ${data.person} at ${data.bank}, B.S.B. ${data.bsb.replace('-', ' ')}, Savings a/c ${groupDigits(data.account, 3)}.</p>
      <p>Thanks for having us!<br>${data.person} (A.B.N ${data.abn})</p>`,
        ],
      ],
    };
  },
};
