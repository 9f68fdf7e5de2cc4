const { formatMoney, groupDigits } = require('../../markup');

module.exports = {
  trade: 'Signs',
  build: (data) => {
    const invoiceNumber = `HL${data.serial.slice(0, 3)}B`;
    const netCents = data.drawInteger(120, 340) * 1000;
    const gstCents = netCents / 10;
    const amountCents = netCents + gstCents - 50000;
    const renderLeader = (label, cents) =>
      `<div style="display:flex;width:80%;margin-left:8%">${label}<span style="flex:1;border-bottom:1px dotted;margin:0 4px 5px"></span>${formatMoney(cents)}</div>`;
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        supplierName: [data.name, data.person],
        dueDate: data.formatOffset(7, 'yyyy-MM-dd'),
      },
      style: 'font:11pt/1.45 C059;padding:0 8mm',
      pages: [
        [
          `<div style="text-align:right"><h1 style="font-family:URW Bookman;color:#7d1d1d">${data.name}</h1><i>Traditional signwriting and gold leaf</i><br>${data.street}, ${data.suburb}<br>${data.person} (Prop.) ${data.mobile}<br>A.B.N. ${data.abn.replace(/ /g, '-')}</div>`,
          `<p>${data.formatIssued('d MMMM, yyyy')}</p><p>${data.payer.name}<br>${data.payer.address}</p><p>Dear Sam,</p>`,
          `<p><b>Re: Shop window and delivery van – Tax Invoice No ${invoiceNumber}</b></p>`,
          `<p>The lettering on the front window and both van doors was finished on ${data.formatOffset(-2, 'EEEE do')}, as per my quote of ${data.formatOffset(-34, 'd MMMM')}. I touched up the A-frame at no charge.</p>`,
          renderLeader('Labour and materials as quoted', netCents),
          renderLeader('Add 10% G.S.T.', gstCents),
          renderLeader('Job total', netCents + gstCents),
          renderLeader(`Less deposit rec’d ${data.formatOffset(-25, 'd/M')} with thanks`, 50000),
          `<b>${renderLeader('Leaves', amountCents)}</b>`,
          `<p>Would you kindly pay the balance of ${formatMoney(amountCents)} within seven days. My account is with ${data.bank}, BSB ${data.bsb}, account number ${groupDigits(data.account, 4)}. Please don’t wash the glass for three weeks while the enamel hardens.</p>`,
          `<p>Regards,</p><p>${data.person}</p>`,
        ],
      ],
    };
  },
};
