const { formatMoney } = require('../../markup');

module.exports = {
  trade: 'Chef Services',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('yyyy')}/${data.drawInteger(11, 68)}`;
    const shifts = ['prep for wedding', 'wedding, offsite', 'cover for breakfast service'].map(
      (name, index) => ({
        name,
        date: data.formatOffset(index - 4, 'EEE d/M'),
        hours: data.drawInteger(10, 20) / 2,
      }),
    );
    const labour = shifts.reduce((sum, shift) => sum + shift.hours * 5800, 0);
    const gst = labour / 10;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.person],
        amountCents: labour + gst,
        gstCents: gst,
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      style: 'font:11pt/1.5 Liberation Sans',
      pages: [
        [
          '<div style="font-size:24pt">Tax invoice</div>',
          `<p>To: ${data.payer.name}<br>ABN: ${data.payer.abn}<br>Attn: Kitchen manager</p>`,
          `<p>From: ${data.person}<br>ABN: ${data.abn}<br>Ph: ${data.mobile.replace(/ /g, '')}</p>`,
          `<p>Invoice number - ${invoiceNumber}<br>Date - ${data.formatIssued('d/M/yy')}</p>`,
          '<b>Chef hours @ $58/hr plus GST</b>',
          `<ul>${shifts.map(({ date, name, hours }) => `<li>${date} - ${name} - ${hours} hrs = ${formatMoney(hours * 5800)}</li>`).join('')}</ul>`,
          `<p>Hours total ${labour / 5800} = ${formatMoney(labour)}<br>+ GST = ${formatMoney(gst)}<br><b>Grand total = ${formatMoney(labour + gst)}</b></p>`,
          '<p>Payable on receipt thanks</p>',
          `<p>Bsb ${data.bsb.replace('-', '')}<br>Acc ${data.account}<br>Or PayID ${data.mobile}</p>`,
          `<p>Super (same as before): Hostplus, member no. ${data.drawDigits(9)}</p>`,
        ],
      ],
    };
  },
};
