const { formatMoney, renderFilled, renderPairs, renderSlip, renderStrip } = require('../../markup');

module.exports = {
  trade: 'Insurance Brokers',
  build: (data) => {
    const premium = data.drawInteger(38, 120) * 10000;
    const levy = (premium * 18) / 100;
    const gst = (premium + levy + 35000) / 10;
    const stampDuty = Math.round((premium + levy) * 0.099);
    const amountCents = premium + levy + 35000 + gst + stampDuty;
    const invoiceNumber = `I00${data.serial}`;
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents: gst,
        dueDate: data.formatOffset(21, 'yyyy-MM-dd'),
      },
      style: 'font:9pt Liberation Sans;--accent:#12304f',
      pages: [
        [
          renderFilled(
            `<span style="font:20pt P052">${data.name}</span>`,
            `ABN ${data.abn} | AFSL 2${data.drawDigits(5)} | ${data.street}, ${data.suburb} | ${data.phone}`,
          ),
          `<div style="display:flex;justify-content:space-between;margin:8mm 0"><div><h2>RENEWAL DEBIT NOTE</h2>This document will be a tax invoice for GST when you make payment.<p>${data.payer.name}<br>${data.payer.address}</p></div>`,
          renderPairs(
            {
              'Debit Note No': `<b>${invoiceNumber}</b>`,
              Date: data.formatIssued(),
              'Client Account': data.customerNumber,
              'Your Broker': data.person,
            },
            'grid',
          ),
          '</div>',
          renderPairs({
            'Class of Risk': 'Licensed Club Package',
            Insurer: `Meridian Mutual Underwriting Ltd ABN ${data.drawAbn()}`,
            'Policy No': `LCP${data.drawDigits(7)}`,
            Period: `${data.formatOffset(21)} to ${data.formatOffset(386)} at 4pm`,
            'Public Liability': '$20,000,000',
            Excess: '$2,500 each and every claim',
          }),
          renderStrip(
            {
              Premium: formatMoney(premium),
              ESL: formatMoney(levy),
              'Broker Fee': '$350.00',
              'GST (all)': formatMoney(gst),
              'Stamp Duty': formatMoney(stampDuty),
              'Total Cost': `<b>${formatMoney(amountCents)}</b>`,
            },
            'grid shaded centred',
          ),
          `<p><b>To keep cover in force, payment is required on or before ${data.formatOffset(21)}.</b> Premium funding is available at 10 monthly instalments of ${formatMoney(Math.round(amountCents * 0.108))}.</p>
      <p><small>DUTY OF DISCLOSURE. Before you renew, you have a duty under the Insurance Contracts Act 1984 to tell the insurer anything that may affect its decision to insure you and on what terms. We receive commission from the insurer.</small></p>`,
          renderSlip(`<div style="display:flex;justify-content:space-between"><div><b>BPAY</b><br>Biller Code ${data.drawDigits(5)}<br>Ref 40${data.customerNumber}${data.drawDigits(6)}</div>
      <div><b>Electronic transfer</b><br>${data.company} Trust A/c<br>BSB: ${data.bsb} &nbsp; Trust A/c No: ${data.account}</div><div>Debit Note ${invoiceNumber}<br>Remittance<h2>${formatMoney(amountCents)}</h2></div></div>`),
        ],
      ],
    };
  },
};
