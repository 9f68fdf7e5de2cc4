const {
  formatMoney,
  renderColumns,
  renderPairs,
  renderSlip,
  renderStrip,
} = require('../../markup');

module.exports = {
  trade: 'Insurance Brokers',
  build(data) {
    const invoiceNumber = `I00${data.serial}`;
    const premium = data.drawInteger(180, 640) * 1000;
    const brokerFee = data.drawInteger(12, 30) * 1000;
    const stampDuty = Math.round((premium + 9000) * 0.099);
    const gst = (premium + 9000 + brokerFee) / 10;
    const total = premium + 9000 + brokerFee + stampDuty + gst;
    const policyNumber = `TRD${data.drawDigits(7)}LIA`;
    return {
      expected: { invoiceNumber, amountCents: total, gstCents: gst },
      style: 'font:9pt/1.35 Liberation Sans;--accent:#4a2358',
      pages: [
        [
          renderColumns(
            `<h2 style="color:var(--accent)">${data.company}</h2>ABN ${data.abn} &nbsp; AFS Licence No. ${data.drawDigits(6)}`,
            `${data.street}<br>${data.suburb}<br>Tel: ${data.phone}`,
          ),
          '<hr><p>Your policy expires shortly. To renew cover, please check the attached schedule and pay the amount shown.</p>',
          renderColumns(
            `<br>${data.payer.name}<br>${data.payer.address}`,
            `<h2>RENEWAL TAX INVOICE</h2>${renderPairs({ 'Invoice Date:': data.formatIssued(), 'Invoice No:': invoiceNumber, 'Our Reference:': 'HARBOURL', 'Account Manager:': data.person })}`,
          ),
          `<div style="border:1px solid;padding:4px">${renderPairs({
            '<b>Class of Policy:</b>': 'Public &amp; Products Liability - Plumbing',
            '<b>Insurer:</b>': `Meridian Pacific Underwriting Ltd<br>ABN: ${data.drawAbn()}`,
            '<b>The Insured:</b>': data.payer.name,
            '<b>Policy No:</b>': policyNumber,
            '<b>Period of Cover:</b>': `From ${data.formatOffset(35)} to ${data.formatOffset(400)} at 4:00 pm`,
          })}</div><h3 style="margin-top:8mm">Your Premium</h3>`,
          renderStrip(
            {
              Premium: formatMoney(premium),
              'UW Fee': '$90.00',
              'Fire Levy': '$0.00',
              GST: formatMoney(gst),
              'Stamp Duty': formatMoney(stampDuty),
              'Broker Fee': formatMoney(brokerFee),
            },
            'grid shaded centred',
          ),
          `<h2 style="text-align:right">TOTAL &emsp; ${formatMoney(total)}</h2><p>Prefer to pay monthly? Premium funding is available at 10 instalments of ${formatMoney(Math.round(total * 0.108))}. Ask us for a quote.</p>`,
          renderSlip(
            renderColumns(
              `<b>BPAY</b> Biller Code: ${data.drawDigits(5)}<br>Ref: 40${data.customerNumber}${data.drawDigits(6)}<p><b>EFT</b> to our Insurance Broking Trust A/c<br>BSB: ${data.bsb} &nbsp; A/c: ${data.account}</p>`,
              renderPairs(
                {
                  'Our Reference': 'HARBOURL',
                  'Invoice No': invoiceNumber,
                  'Pay By': data.formatDue(),
                  '<b>AMOUNT DUE</b>': `<b>${formatMoney(total)}</b>`,
                },
                'grid',
              ),
            ),
          ),
        ],
        [
          `<h2>Schedule of Insurance</h2><p>Policy No: ${policyNumber}</p>`,
          `<table class="table lined"><tr><td>Occupation<td>Plumbing, gasfitting and drainage<tr><td>Estimated turnover<td>$1,150,000
          <tr><td>Payments to subcontractors<td>$85,000<tr><td>Limit of liability<td>$20,000,000 any one occurrence
          <tr><td>Goods in care, custody or control<td>$250,000<tr><td>Excess<td>$1,000 each claim, $5,000 water damage</table>`,
          '<h3>Your duty of disclosure</h3><p>Before you renew this contract of insurance you have a duty under the Insurance Contracts Act 1984 to tell the insurer anything that you know may affect its decision to insure you and on what terms.</p><h3>Cancellation</h3><p>If cover is cancelled before expiry we will refund only the net return premium received from the insurer. Our fee is not refundable.</p>',
          '<center style="position:absolute;bottom:0;width:100%">Page 2 of 2</center>',
        ],
      ],
    };
  },
};
