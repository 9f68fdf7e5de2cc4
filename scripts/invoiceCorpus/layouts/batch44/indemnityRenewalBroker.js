const {
  formatMoney,
  renderBox,
  renderColumns,
  renderPairs,
  renderSlip,
  renderStrip,
} = require('../../markup');

module.exports = {
  trade: 'Insurance Brokers',
  build: (data) => {
    const invoiceNumber = `I00${data.serial}`;
    const premiumCents = data.drawInteger(9000, 32000) * 10;
    const feeCents = data.drawInteger(8, 22) * 1000;
    const gstCents = (premiumCents + feeCents) / 10;
    const dutyCents = Math.round(premiumCents * 0.055);
    const amountCents = premiumCents + feeCents + gstCents + dutyCents;
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        dueDate: data.formatOffset(21, 'yyyy-MM-dd'),
      },
      style: 'font:8.5pt Liberation Sans',
      pages: [
        [
          renderColumns(
            `<h1 style="color:#0b6560;font-family:DejaVu Serif">${data.name}</h1>${data.company}<br>ABN ${data.abn} &nbsp; AFSL ${data.drawDigits(6)}`,
            `${data.street}<br>${data.suburb}<br>Tel: ${data.phone}`,
          ),
          '<hr>',
          renderColumns(
            `<div style="width:360px">Your policy expires at 4.00pm on ${data.formatOffset(21)}. To maintain cover, please pay on or before that date.<p>${data.payer.name}<br>${data.payer.address}</p></div>`,
            renderBox(
              '<h2>RENEWAL TAX INVOICE</h2><small>This document will be a tax invoice<br>for GST when you make payment</small>',
              renderPairs({
                'Invoice Date:': data.formatIssued('d/MM/yyyy'),
                'Invoice No:': invoiceNumber,
                'Our Reference:': `HARBOUR ${data.drawDigits(4)}`,
                'Account Manager:': data.person,
              }),
            ),
          ),
          renderBox(
            renderPairs({
              '<b>Class of Policy:</b>':
                'Allied Health Professional Indemnity &amp; Public Liability',
              '<b>Insurer:</b>': `Meridian Cross Underwriting Ltd ABN ${data.drawAbn()}`,
              '<b>The Insured:</b>': data.payer.name,
              '<b>Policy No:</b>': `AHP-${data.drawDigits(8)}`,
              '<b>Period of Cover:</b>': `${data.formatOffset(21)} to ${data.formatOffset(386)}`,
              '<b>Limit:</b>': '$20,000,000 any one claim, excess $1,000',
            }),
          ),
          '<p><b>Your Premium:</b></p>',
          `<section>${renderStrip({ Premium: formatMoney(premiumCents), 'UW Levy': '$0.00', 'Fire Levy': '$0.00', GST: formatMoney(gstCents), 'Stamp Duty': formatMoney(dutyCents), 'Broker Fee': formatMoney(feeCents) }, 'grid shaded centred')}</section>`,
          `<h2 style="text-align:right">TOTAL &emsp; ${formatMoney(amountCents)}</h2><p>Or pay by 10 monthly instalments of ${formatMoney(Math.round(amountCents * 0.109))} through premium funding.</p>`,
          '<p><b>Your duty of disclosure.</b> Before you renew, you must tell the insurer anything that you know, or could reasonably be expected to know, may affect its decision to insure you and on what terms. This is a claims made policy. We receive commission from the insurer.</p>',
          renderSlip(
            renderColumns(
              `<b>BPAY</b><br>Biller Code: ${data.drawDigits(5)}<br>Ref: 40${data.drawDigits(14)}<p><b>EFT to our trust account</b><br>BSB: ${data.bsb} Account: ${data.account}<br>Reference: ${invoiceNumber}</p>`,
              `<b>Pay by card</b><br>Surcharge applies<br>Ref: ${data.customerNumber}`,
              renderPairs(
                {
                  'Invoice No:': invoiceNumber,
                  'Due Date:': data.formatOffset(21, 'd/MM/yyyy'),
                  '<b>AMOUNT DUE</b>': `<b>${formatMoney(amountCents)}</b>`,
                },
                'grid',
              ),
            ),
          ),
        ],
      ],
    };
  },
};
