const { formatMoney, renderFooter } = require('../../markup');

module.exports = {
  trade: 'Voice',
  build: (data) => {
    const invoiceNumber = `VO${data.formatIssued('ddMMyy')}`;
    const fee = data.drawInteger(35, 90) * 1000;
    const amountCents = fee + 8000;
    return {
      expected: { invoiceNumber, amountCents, gstCents: [0, null], supplierName: [data.person] },
      pages: [
        [
          `<small>${data.formatOffset(2)}, 09:14 <span style="margin-left:170px">Mail - Accounts Payable</span></small>
        <h2 style="margin-top:24px">invoice for the radio spots</h2><hr>
        <b>${data.person}</b> &lt;hello@${data.domain}&gt;<span style="float:right">${data.formatIssued("d MMMM yyyy 'at' ")}16:42</span><br>To: accounts@harbourlane.example
        <div style="margin:24px 10px;font:10pt/1.5 DejaVu Sans"><p>Hi there,</p><p>Sorry, I'm away from my laptop so I hope it's ok in the email.</p>
        <p>INVOICE<br>Number: ${invoiceNumber}<br>Date: ${data.formatIssued('d/M/yy')}<br>From: ${data.person}, ABN ${data.abn}<br>To: ${data.payer.name}, ABN ${data.payer.abn}</p>
        <p>Voice over, 2 x 30 sec radio, one state, 3 months - $${fee / 100}<br>Home studio + edit - $80<br>Key numbers HLC030${data.drawDigits(3)}A/B</p>
        <p>Total ${formatMoney(amountCents)} (no GST charged)<br>Terms ${data.termDays} days</p>
        <p>Bank - ${data.bank}<br>BSB - ${data.bsb.replace('-', '')}<br>Account - ${data.account}<br>or PayID ${data.mobile}</p>
        <p>If you need it for your records my super member no. is ${data.drawDigits(9)}.</p><p>Cheers<br>${data.person.split(' ')[0]}</p><p>Sent from my phone</p></div>`,
          renderFooter(
            `<small>https://mail.harbourlane.example/inbox/print/${data.drawDigits(16)}<span style="float:right">1/1</span></small>`,
          ),
        ],
      ],
    };
  },
};
