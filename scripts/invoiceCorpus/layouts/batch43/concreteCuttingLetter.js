const { formatMoney, groupDigits } = require('../../markup');

module.exports = {
  trade: 'Concrete Cutting',
  build(data) {
    const invoiceNumber = `${data.formatIssued('yy')}-${data.serial.slice(0, 3)}`;
    const [sawingPrice, coringPrice] = [
      data.drawInteger(45, 140) * 1000,
      data.drawInteger(18, 48) * 1000,
    ];
    const subtotal = sawingPrice + coringPrice + 9000;
    const gst = subtotal / 10;
    const balance = subtotal + gst - 30000;
    const renderCharge = (label, cents) =>
      `<div style="display:flex;margin:3px 12mm">${label}<span style="flex:1;border-bottom:1px dotted;margin:0 4px 5px"></span>${formatMoney(cents)}</div>`;
    return {
      expected: { invoiceNumber, supplierName: [data.name], amountCents: balance, gstCents: gst },
      style: 'font:11.5pt/1.4 P052;padding:0 8mm',
      pages: [
        [
          `<center style="border-bottom:3px double;padding-bottom:6px"><b style="font-size:21pt;font-variant:small-caps">${data.name}</b><br><i>Road sawing ~ Core drilling ~ Wall chasing</i><br><small>${data.street}, ${data.suburb} &nbsp; Mobile ${data.mobile}</small></center>
          <p style="text-align:right">${data.formatIssued('EEEE, d MMMM yyyy')}</p><p>The Accounts Dept<br>${data.payer.name}<br>${data.payer.address}</p>
          <p><b><u>RE: TAX INVOICE ${invoiceNumber} - 9 Darling St, your order ${data.drawDigits(4)}</u></b></p>
          <p>Our charges for work carried out on ${data.formatOffset(-5, 'd MMMM')} as directed by your plumber on site are as follows:</p>`,
          renderCharge('Saw cut garage slab for new drain', sawingPrice),
          renderCharge('Core holes 127mm through footing', coringPrice),
          renderCharge('Slurry control and clean up', 9000),
          renderCharge('Add 10% G.S.T.', gst),
          renderCharge('<b>Total for job</b>', subtotal + gst),
          `<p>Thank you for the $300.00 paid on the day. This leaves <b>${formatMoney(balance)}</b> to pay, which we would appreciate by ${data.formatDue('do MMMM yyyy')}.</p>
          <p>Payment can be made to our ${data.bank} cheque account, number ${groupDigits(data.account, 3)}, BSB ${data.bsb}.</p>
          <p>Yours faithfully,</p><p style="margin-top:12mm">${data.person}<br>for ${data.name}<br>A.B.N. ${data.abn}</p>`,
        ],
      ],
    };
  },
};
