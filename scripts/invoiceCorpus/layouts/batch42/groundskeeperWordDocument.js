const { groupDigits, renderCentred } = require('../../markup');

const JOBS = [
  'Mow, edge and blow down car park',
  'Mow, hedges along units 1-8',
  'Mow, weed spray around pool fence',
  'Mow, prune palms + tip run',
];

module.exports = {
  trade: 'Mowing',
  build: (data) => {
    const invoiceNumber = String(data.drawInteger(31, 198));
    const amounts = JOBS.map(() => data.drawInteger(18, 44) * 500);
    const amountCents = amounts.reduce((sum, amount) => sum + amount, 0);
    const lines = JOBS.map(
      (job, index) =>
        `<div style="display:flex"><span style="width:100px">${data.formatOffset(index * 7 - 23, 'do MMM')}</span><span style="width:420px">${job}</span>$${amounts[index] / 100}</div>`,
    );
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents: [0, null],
        supplierName: [data.name, data.person],
      },
      style: 'font:12.5pt/1.6 URW Gothic',
      pages: [
        [
          renderCentred(
            `<div style="font:italic bold 30pt URW Bookman;color:#2e7d1e">${data.name}</div>`,
            '<i>No job too small!</i>',
            `${data.person} ~ ${data.mobile}`,
            `A.B.N ${data.abn.replace(/ /g, '-')}`,
          ),
          `<p style="margin-top:40px"><b><u>INVOICE No ${invoiceNumber}</u></b></p><p>Date - ${data.formatIssued('d.M.yy')}</p><p>To - ${data.payer.name} (motel grounds)<br>${data.payer.address}</p><br>`,
          ...lines,
          `<p style="margin-left:340px"><b>Total owing &nbsp; &nbsp; &nbsp; $${amountCents / 100}</b></p><p>Not registered for GST</p>`,
          `<p>Please pay within ${data.termDays} days to<br>${data.person}<br>${data.bank}<br>Bsb ${data.bsb.replace('-', ' ')}<br>Acc no ${groupDigits(data.account, 3)}</p><p>Thankyou!</p>`,
        ],
      ],
    };
  },
};
