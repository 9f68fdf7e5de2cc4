const {
  formatMoney,
  renderBox,
  renderColumns,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Insurance Brokers',
  build: (data) => ({
    expected: { invoiceNumber: `I0${data.serial}2`, amountCents: data.total + data.deposit },
    style: 'font-size:9pt',
    pages: [
      [
        renderColumns(
          `<h2>${data.company}</h2>ABN ${data.abn} AFSL ${data.drawDigits(6)}`,
          renderBox(
            '<b>TAX INVOICE</b>',
            `Invoice Date: ${data.formatIssued()}`,
            `Invoice No: I0${data.serial}2`,
            'Our Reference: HARBOURLAN',
          ),
        ),
        renderLines(data.payer.name, data.payer.address),
        renderColumns(
          renderPairs({
            'Class of Policy:': 'Business Pack',
            'Insurer:': `Meridian General Insurance Limited<br>ABN: ${data.drawAbn()}`,
            'The Insured:': data.payer.name,
          }),
          renderBox(
            'RENEWAL',
            `Policy No: ${data.drawDigits(9)}`,
            'Period of Cover:',
            `From ${data.formatOffset(40)}`,
            `to ${data.formatOffset(405)} at 4:00 pm`,
          ),
        ),
        '<p>Public liability $20,000,000. Contents $150,000. Excess $500.00 each claim.</p>',
        renderStrip(
          {
            Premium: formatMoney(data.subtotal - 5000),
            'Fire Levy': '$0.00',
            'Broker Fee': '$50.00',
            GST: formatMoney(data.gst),
            'Stamp Duty': formatMoney(data.deposit),
          },
          'grid centred',
        ),
        renderTotals({ TOTAL: data.total + data.deposit }),
        renderRight('<small>(A processing fee applies for credit card payments)</small>'),
        renderSlip(
          renderColumns(
            renderLines('<b>Direct deposit</b>', `BSB: ${data.bsb}`, `A/c: ${data.account}`),
            renderLines(
              `Please pay within ${data.termDays} days of the invoice date`,
              `<b>AMOUNT DUE ${formatMoney(data.total + data.deposit)}</b>`,
            ),
          ),
        ),
      ],
    ],
  }),
};
