const {
  formatMoney,
  renderBox,
  renderColumns,
  renderFilled,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Insurance Brokers',
  build: (data) => {
    const premium = data.drawInteger(1600, 5200) * 100;
    const emergencyLevy = Math.round(premium * 0.14);
    const brokerFee = data.drawInteger(12, 35) * 1000;
    const gst = Math.round((premium + emergencyLevy + brokerFee) / 10);
    const stampDuty = Math.round((premium + emergencyLevy) * 0.099);
    const total = premium + emergencyLevy + brokerFee + gst + stampDuty;
    const invoiceNumber = `I0${data.drawDigits(6)}`;
    return {
      expected: {
        invoiceNumber,
        amountCents: total,
        gstCents: gst,
        dueDate: data.formatOffset(14, 'yyyy-MM-dd'),
      },
      style: 'font:9pt/1.35 Liberation Sans;--accent:#14284b',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h2 style="font-family:URW Bookman">${data.company}</h2>`,
              `ABN ${data.abn} &nbsp; AFS Licence No. 2${data.drawDigits(5)}`,
            ),
            renderRight(data.street, data.suburb, `Tel: ${data.phone}`),
          ),
          renderColumns(
            renderLines(
              'You are reminded that the policy below falls due for renewal.',
              `<p>${data.payer.name}<br>${data.payer.address}</p>`,
            ),
            renderBox(
              '<h2>TAX INVOICE</h2>',
              '<small>This document will be a tax invoice<br>for GST when you make payment</small>',
              renderPairs({
                'Invoice Date:': data.formatIssued(),
                'Invoice No:': invoiceNumber,
                'Our Reference:': 'HARBOURLA',
              }),
            ),
          ),
          renderColumns(
            renderPairs({
              '<b>Class of Policy:</b>': 'Business Pack',
              '<b>Insurer:</b>': `Meridian General Insurance Limited<br>ABN: ${data.drawAbn()}`,
              '<b>The Insured:</b>': data.payer.name,
            }),
            renderLines(
              '<b>RENEWAL</b>',
              `Policy No: BPK${data.drawDigits(8)}`,
              `Period of Cover: from ${data.formatOffset(20)}`,
              `to ${data.formatOffset(385)} at 4:00 pm`,
            ),
          ),
          '<h3>Your Premium:</h3>',
          renderStrip(
            {
              Premium: formatMoney(premium),
              'UW Levy': '$0.00',
              'Fire Levy': formatMoney(emergencyLevy),
              GST: formatMoney(gst),
              'Stamp Duty': formatMoney(stampDuty),
              'Broker Fee': formatMoney(brokerFee),
            },
            'grid centred',
          ),
          renderRight(
            `<h2>TOTAL &nbsp; ${formatMoney(total)}</h2>`,
            '(A processing fee applies for credit card payments)',
          ),
          `<p>Prefer to pay monthly? 10 instalments of ${formatMoney(Math.round(total * 0.108))} are available through premium funding. Our terms are 14 days from invoice date.</p>`,
          renderSlip(
            renderColumns(
              renderLines(
                '<b>Direct credit to our trust account</b>',
                `BSB: ${data.bsb} &nbsp; Account: ${data.account}`,
                '<br><b>BPAY</b>',
                `Biller Code: ${data.serial} Ref: 40${data.customerNumber}${data.drawDigits(6)}`,
              ),
              renderPairs({
                'Our Reference:': 'HARBOURLA',
                'Invoice No:': invoiceNumber,
                'Acct Exec:': data.person,
                '<b>AMOUNT DUE</b>': `<b>${formatMoney(total)}</b>`,
              }),
            ),
          ),
        ],
        [
          renderFilled('<h2>Schedule of Insurance</h2>'),
          renderTable(
            'figures lined',
            ['Section', 'Sum insured', 'Excess'],
            [
              ['Contents and stock', '$285,000', '$750'],
              ['Business interruption', '$640,000', 'Nil'],
              ['Public and products liability', '$20,000,000', '$1,000'],
              ['Glass', 'Replacement', '$500'],
              ['Money', '$5,000', '$500'],
              ['Flood', 'Not insured', ''],
            ],
          ),
          '<h3>Your duty of disclosure</h3><p>Before you renew this contract you have a duty under the Insurance Contracts Act 1984 to tell the insurer anything that you know, or could reasonably be expected to know, may affect its decision to insure you and on what terms.</p>',
          `<p>We receive commission of ${formatMoney(premium / 5)} plus GST from the insurer. If the policy is cancelled we retain our commission and fee.</p>`,
        ],
      ],
    };
  },
};
