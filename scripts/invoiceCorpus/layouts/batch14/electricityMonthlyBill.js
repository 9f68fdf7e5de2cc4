const {
  formatMoney,
  groupDigits,
  renderBlock,
  renderBox,
  renderColumns,
  renderFilled,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Energy',
  build: (data) => {
    const invoiceNumber = `${data.serial}${data.drawDigits(5)}`;
    const accountReference = groupDigits(data.customerNumber, 4);
    const [peak, offPeak] = [data.drawInteger(1400, 2600), data.drawInteger(700, 1500)];
    const subtotal = peak * 38 + offPeak * 22 + 6450;
    const gst = Math.round(subtotal / 10);
    const [total, dueDate] = [subtotal + gst, data.formatDue('d MMM yyyy')];
    const period = `${data.formatOffset(-32, 'd MMM yyyy')} to ${data.formatOffset(-3, 'd MMM yyyy')}`;
    return {
      expected: {
        invoiceNumber,
        bsb: null,
        accountNumber: null,
        amountCents: total,
        gstCents: gst,
      },
      style: 'font-size:9.5pt;--accent:#0a6b7a',
      pages: [
        [
          renderColumns(
            `<h1 style="color:var(--accent)">${data.name}</h1>`,
            renderRight(
              '<h2>Your business electricity bill</h2>',
              `Tax invoice ${invoiceNumber}`,
              `Issued ${data.formatIssued('d MMM yyyy')}`,
            ),
          ),
          renderColumns(
            renderBlock(
              'margin:40px',
              data.payer.name.toUpperCase(),
              data.payer.address.toUpperCase(),
            ),
            renderLines(
              renderPairs({
                'Account number': accountReference,
                NMI: `4103${data.drawDigits(7)}`,
                Enquiries: '1300 975 707',
                'Faults (24 hours)': '1800 160 401',
              }),
              '<br>',
              renderFilled(
                'Amount due',
                `<h1>${formatMoney(total)}</h1>`,
                'Due date',
                `<h2>${dueDate}</h2>`,
              ),
            ),
          ),
          renderBox(
            '<h3>Could you save money on another plan?</h3>',
            'Based on your past usage, our Business Saver plan may cost you up to $412 less per year than your current plan. The Australian Energy Regulator requires us to include this information. Compare plans at energymadeeasy.gov.au.',
          ),
          `<p><b>Billing period</b> ${period} (30 days). This bill is based on an actual meter read.</p>`,
          renderSlip(
            renderColumns(
              renderLines(
                '<b>Direct debit</b>',
                'Set up in My Account',
                '<b>Visa or Mastercard</b>',
                'A 0.45% fee applies',
              ),
              renderBox(
                '<b>BPAY®</b>',
                `Biller Code: ${data.drawDigits(6)}`,
                `Ref: ${accountReference} ${data.drawDigits(2)}`,
              ),
              renderPairs(
                {
                  'Account number': accountReference,
                  'Due date': dueDate,
                  'Amount due': formatMoney(total),
                },
                'lined',
              ),
            ),
            `<small>${data.company} ABN ${data.abn}</small>`,
          ),
        ],
        [
          '<h2>Account summary</h2>',
          renderTable(
            'figures lined',
            [],
            [
              ['Previous balance', formatMoney(data.previous)],
              [
                `Payment received ${data.formatOffset(-14, 'd MMM yyyy')}`,
                `${formatMoney(data.previous)} cr`,
              ],
              ['Balance brought forward', '$0.00'],
            ],
          ),
          '<h2>Understand your bill</h2>',
          renderTable(
            'figures banded',
            ['Usage and supply', 'Units', 'Price ex GST', 'Amount'],
            [
              ['Peak', `${peak} kWh`, '38.00 c/kWh', formatMoney(peak * 38)],
              ['Off-peak', `${offPeak} kWh`, '22.00 c/kWh', formatMoney(offPeak * 22)],
              ['Daily supply', '30 days', '215.00 c/day', '$64.50'],
            ],
          ),
          renderTotals({
            'Total charges': subtotal,
            'Total GST': gst,
            'Total new charges (including GST)': total,
          }),
          '<h3>Need help?</h3><p>Having trouble paying? Call us about a payment plan. A $12.00 late payment fee may apply. Interpreter service 131 450. If we cannot resolve a complaint, contact the Energy & Water Ombudsman NSW.</p>',
        ],
      ],
    };
  },
};
