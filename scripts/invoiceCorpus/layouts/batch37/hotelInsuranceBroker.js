const markup = require('../../markup');

const { formatMoney } = markup;

module.exports = {
  trade: 'Insurance Brokers',
  build: (data) => {
    const invoiceNumber = `I0${data.serial}`;
    const premium = data.drawInteger(900, 2600) * 1000;
    const levy = (premium * 12) / 100;
    const premiumGst = (premium + levy) / 10;
    const stampDuty = Math.round((premium + levy + premiumGst) * 0.09);
    const gstCents = premiumGst + 8500;
    const amountCents = premium + levy + stampDuty + 85000 + gstCents;
    const supplierName = [data.name, data.holdingCompany];
    const dueDate = data.formatOffset(14, 'yyyy-MM-dd');
    return {
      expected: { invoiceNumber, amountCents, gstCents, supplierName, dueDate },
      style: 'font:9pt Liberation Sans;--accent:#1d2a5b',
      pages: [
        [
          markup.renderColumns(
            `<h2 style="font-family:URW Bookman;color:var(--accent)">${data.name}</h2>${data.holdingCompany} t/as<br>${data.name}<br>ABN ${data.abn} AFSL ${data.drawDigits(6)}`,
            markup.renderRight(data.street, data.suburb, `Tel: ${data.phone}`),
          ),
          markup.renderColumns(
            `You are reminded that the policy below falls due for renewal.<p>${data.payer.name}<br>${data.payer.address}</p>`,
            markup.renderBox(
              '<h3>RENEWAL TAX INVOICE</h3>',
              '<small>This document will be a tax invoice for GST when you make payment</small>',
              markup.renderPairs({
                'Invoice Date:': data.formatIssued('d/MM/yyyy'),
                'Invoice No:': invoiceNumber,
                'Our Reference:': 'HARBOURLN',
              }),
            ),
          ),
          markup.renderBox(
            markup.renderPairs({
              '<b>Class of Policy:</b>':
                'Hotel Package: property, interruption, liability $20,000,000',
              '<b>Insurer:</b>': `Meridian Hospitality Underwriting Ltd<br>ABN: ${data.drawAbn()}`,
              '<b>Policy No:</b>': `HTL-${data.drawDigits(7)}`,
              '<b>Period of Cover:</b>': `From ${data.formatOffset(18)} to ${data.formatOffset(383)} at 4:00 pm`,
            }),
          ),
          '<p><b>Your Premium:</b></p>',
          markup.renderStrip(
            {
              Premium: formatMoney(premium),
              'UW Levy': '$0.00',
              'Fire Levy': formatMoney(levy),
              GST: formatMoney(gstCents),
              'Stamp Duty': formatMoney(stampDuty),
              'Broker Fee': '$850.00',
            },
            'grid centred',
          ),
          markup.renderRight(
            `<h2>TOTAL ${formatMoney(amountCents)}</h2>`,
            '(A processing fee applies to credit card payments)',
          ),
          `<p>Our terms are 14 days from the invoice date. Prefer to pay monthly? Premium funding is available at 10 instalments of ${formatMoney(Math.round(amountCents * 0.107))}.</p>`,
          '<p><small><b>Duty of disclosure.</b> Before you renew you must tell the insurer anything that you know may affect its decision to insure you and on what terms. If you do not, the insurer may cancel the contract or reduce the amount it pays on a claim.</small></p>',
          markup.renderSlip(
            markup.renderColumns(
              `<b>Pay by EFT to our trust account</b><br>BSB: ${data.bsb}<br>Account: ${data.account}<br>Reference: HARBOURLN`,
              `<b>BPAY</b><br>Biller Code: ${data.drawDigits(5)}<br>Ref: 40${data.customerNumber}${data.serial}`,
              markup.renderPairs({
                'Invoice No:': invoiceNumber,
                '<b>AMOUNT DUE</b>': `<b>${formatMoney(amountCents)}</b>`,
              }),
            ),
          ),
        ],
      ],
    };
  },
};
