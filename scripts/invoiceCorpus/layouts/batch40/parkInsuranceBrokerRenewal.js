const {
  formatMoney,
  renderBox,
  renderColumns,
  renderPairs,
  renderRight,
  renderSlip,
  renderStrip,
} = require('../../markup');

module.exports = {
  trade: 'Insurance Brokers',
  build: (data) => {
    const invoiceNumber = `I00${data.serial}`;
    const premiumCents = data.drawInteger(600, 1900) * 1000;
    const levyCents = (premiumCents * 18) / 100;
    const gstCents = (premiumCents + levyCents + 45000) / 10;
    const dutyCents = Math.round((premiumCents + levyCents) * 0.099);
    const amountCents = premiumCents + levyCents + 45000 + gstCents + dutyCents;
    const amounts = {
      Premium: premiumCents,
      ESL: levyCents,
      'Broker Fee': 45000,
      'Total G.S.T.': gstCents,
      'Stamp Duty': dutyCents,
      'Gross Due': amountCents,
    };
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:9pt DejaVu Serif',
      pages: [
        [
          renderColumns(
            `<h2>${data.company}</h2>ABN ${data.abn} &nbsp; AFSL ${data.drawDigits(6)}`,
            renderRight(data.street, data.suburb, data.phone),
          ) + '<hr>',
          renderColumns(
            `${data.payer.name}<br>${data.payer.address}`,
            renderBox(
              '<b>RENEWAL TAX INVOICE</b>',
              `<h2>${invoiceNumber}</h2>`,
              `Processed ${data.formatIssued()}`,
              'Client code HARBLAN',
              '<small>This will be a tax invoice for GST on payment</small>',
            ),
          ),
          renderPairs(
            {
              'Class of risk': 'Caravan and Holiday Park Package',
              Insurer: `Meridian Underwriting Ltd, ABN ${data.drawAbn()}`,
              'Policy no.': `CPK${data.drawDigits(8)}`,
              Period: `${data.formatOffset(30)} to ${data.formatOffset(395)} at 4pm`,
              'Sums insured': 'Buildings and cabins $3,400,000; liability $20,000,000',
              Excess: '$2,500 each claim; flood is excluded',
            },
            'table lined',
          ),
          renderStrip(
            Object.fromEntries(
              Object.entries(amounts).map(([label, cents]) => [label, formatMoney(cents)]),
            ),
            'grid shaded centred',
          ),
          `<p><b>Premium to be received by ${data.formatDue()}.</b> Or fund it over 10 monthly instalments of ${formatMoney(Math.round(amountCents * 0.108))}; ask us for a contract.</p>`,
          '<p><small>Your duty of disclosure: before you renew, you must tell the insurer anything you know that may affect its decision to insure you. We retain our fee and commission if the policy is cancelled.</small></p>',
          renderSlip(
            '<b>Remittance</b>',
            renderColumns(
              renderBox(
                `<b>BPAY</b><br>Biller ${data.drawDigits(5)}<br>Ref ${data.drawDigits(14)}`,
              ),
              `<b>EFT to our broking trust</b><br>BSB No. ${data.bsb}<br>Trust A/c No. ${data.account}`,
              `Quote ref: ${invoiceNumber}<br><b>Please remit ${formatMoney(amountCents)}</b>`,
            ),
          ),
        ],
      ],
    };
  },
};
