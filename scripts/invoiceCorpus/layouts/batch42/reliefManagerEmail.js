const { formatMoney, renderFooter } = require('../../markup');

module.exports = {
  trade: 'Motel Relief',
  build: (data) => {
    const invoiceNumber = `RM0${data.drawInteger(21, 89)}`;
    const [dayCount, distance] = [data.drawInteger(5, 12), data.drawInteger(12, 48) * 10];
    const amountCents = dayCount * 34000 + distance * 88;
    const dueDate = [data.formatIssued('yyyy-MM-dd'), null];
    return {
      expected: {
        invoiceNumber,
        amountCents,
        dueDate,
        gstCents: [0, null],
        supplierName: [data.person],
      },
      style: 'font:10.5pt/1.4 Liberation Sans',
      pages: [
        [
          `<small>${data.formatOffset(2, 'dd/MM/yyyy')}, 09:14<span style="margin-left:190px">Mail - Reception - Inbox</span></small>`,
          `<h2 style="margin-top:24px">Invoice for relief management</h2><hr><b>From:</b> ${data.person} &lt;${data.person.toLowerCase().replace(/ /g, '.')}@mail.example&gt;<br><b>Sent:</b> ${data.formatIssued('EEEE, d MMMM yyyy')} 7:42 PM<br><b>To:</b> Reception &lt;stay@harbourlane.example&gt;<hr>`,
          `<p>Hi both,</p><p>Hope you had a good break. The float balanced at $300.00 and the handover notes are in the diary. The printer at home has died so my invoice is below, hope that's OK.</p>
        <p>INVOICE ${invoiceNumber}<br>From ${data.person}, ABN ${data.abn}<br>For ${data.payer.name}, ${data.payer.address.replace('<br>', ', ')}</p>
        <p>Relief management ${data.formatOffset(-dayCount, 'd/M')} to ${data.formatOffset(-1, 'd/M')}<br>${dayCount} days @ $340 = ${formatMoney(dayCount * 34000)}<br>Travel ${distance}km @ 88c = ${formatMoney(distance * 88)}</p>
        <p>Total ${formatMoney(amountCents)} (no GST charged), payable on receipt please</p>
        <p>Note I have changed banks since last time:<br>${data.bank}<br>bsb ${data.bsb.replace('-', '')}<br>account ${data.account}</p>
        <p>I have pencilled you in for the week of ${data.formatOffset(120, 'd MMMM')}.</p><p>Cheers,<br>${data.person.split(' ')[0]}<br>${data.mobile}</p><p>Sent from my tablet</p>`,
          renderFooter('<small>about:blank<span style="float:right">1/1</span></small>'),
        ],
      ],
    };
  },
};
