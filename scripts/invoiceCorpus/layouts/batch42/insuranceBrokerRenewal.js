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
    const premium = data.drawInteger(780000, 1900000);
    const levy = Math.round(premium * 0.18);
    const [underwriterFee, brokerFee] = [25000, data.drawInteger(7, 15) * 5000];
    const gstCents = Math.round((premium + levy + underwriterFee + brokerFee) / 10);
    const stampDuty = Math.round((premium + levy) * 1.1 * 0.09);
    const amountCents = premium + levy + underwriterFee + brokerFee + gstCents + stampDuty;
    const amounts = {
      Premium: premium,
      ESL: levy,
      'U/W Fee': underwriterFee,
      'Broker Fee': brokerFee,
      'Total GST': gstCents,
      'Stamp Duty': stampDuty,
      'Invoice Total': amountCents,
    };
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:9pt/1.25 Liberation Sans;--accent:#1d2f5e',
      pages: [
        [
          renderColumns(
            `<h2 style="font:bold 17pt P052;color:var(--accent)">${data.company}</h2>ABN ${data.abn} &nbsp; AFS Licence No. 2${data.drawDigits(5)}`,
            `${data.street}<br>${data.suburb}<br>Tel ${data.phone}`,
          ),
          '<hr>',
          renderColumns(
            `<p>Your policy falls due for renewal as shown below.<br>To maintain cover, please pay by ${data.formatDue()}.</p><p style="margin-left:30px">${data.payer.name}<br>${data.payer.address}</p>`,
            renderBox(
              '<h3>RENEWAL TAX INVOICE</h3><small>This document will be a tax invoice<br>for GST when you make payment</small>',
              renderPairs({
                'Invoice Date:': data.formatIssued(),
                'Invoice No:': invoiceNumber,
                'Our Reference:': 'HARBOURL',
                'Account Manager:': data.person,
              }),
            ),
          ),
          renderBox(
            renderPairs({
              '<b>Class of Policy:</b>': 'Motel Business Package',
              '<b>Insurer:</b>': `Southern Meridian Insurance Limited, ABN ${data.drawAbn()}`,
              '<b>Policy No:</b>': `MTL${data.drawDigits(7)}BPK`,
              '<b>Period of Cover:</b>': `From ${data.formatDue()} to ${data.formatOffset(data.termDays + 365)} at 4:00 pm`,
              '<b>Sums Insured:</b>':
                'Contents $650,000; Gross Profit $900,000; Liability $20,000,000',
            }),
          ),
          renderStrip(
            Object.fromEntries(
              Object.entries(amounts).map(([label, cents]) => [label, formatMoney(cents)]),
            ),
            'grid centred banded',
          ),
          `<p>Prefer to pay monthly? Premium funding is available at 10 instalments of ${formatMoney(Math.round(amountCents * 0.107))}.</p><p><b>Your duty of disclosure.</b> Before you renew, you must tell the insurer anything that you know, or could reasonably be expected to know, may affect its decision to insure you. We receive commission of ${formatMoney(Math.round(premium * 0.15))} from the insurer.</p>`,
          renderSlip(
            renderColumns(
              `<b>EFT</b> to our Broking Trust Account<br>BSB: ${data.bsb} Acct: ${data.account}<br>Ref: HARBOURL<br><br><b>BPAY</b> Biller Code: ${data.drawDigits(5)}<br>Ref: 40${data.drawDigits(14)}`,
              `<table class="grid"><tr><td>Our Reference:</td><td>HARBOURL</td></tr><tr><td>Invoice No:</td><td>${invoiceNumber}</td></tr>
              <tr><td>Due Date:</td><td>${data.formatDue()}</td></tr><tr><th>AMOUNT DUE</th><th>${formatMoney(amountCents)}</th></tr></table>`,
            ),
          ),
        ],
      ],
    };
  },
};
