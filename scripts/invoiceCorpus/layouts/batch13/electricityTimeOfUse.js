const {
  formatMoney,
  groupDigits,
  renderBlock,
  renderColumns,
  renderFilled,
  renderFooter,
  renderLines,
  renderRight,
  renderSlip,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Energy',
  build: (data) => {
    const [peakUsage, offPeakUsage] = [data.drawInteger(1400, 3800), data.drawInteger(600, 1900)];
    const charges = [
      ['Peak usage', peakUsage, 'kWh', 38.72],
      ['Off peak usage', offPeakUsage, 'kWh', 21.45],
      ['Supply charge', 31, 'days', 184.3],
    ];
    const subtotal = charges.reduce(
      (sum, [, quantity, , rate]) => sum + Math.round(quantity * rate),
      0,
    );
    const gst = Math.round(subtotal / 10);
    const invoiceNumber = `7${data.drawDigits(11)}`;
    const reference = groupDigits(`${data.customerNumber}${data.drawDigits(8)}`, 4);
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, `${data.name} Retail Pty Ltd`],
        amountCents: subtotal + gst,
        gstCents: gst,
      },
      style: 'font:9.5pt/1.4 Liberation Sans;--accent:#0a4fa8',
      pages: [
        [
          renderColumns(
            `<h1 style="color:var(--accent)">${data.name}</h1>`,
            renderRight('<h2>Your electricity bill</h2>', 'Tax Invoice'),
          ),
          renderColumns(
            renderBlock(
              'margin:30px 0 0 40px',
              data.payer.name.toUpperCase(),
              data.payer.address.toUpperCase(),
            ),
            renderBlock(
              'width:70mm;background:#eef3fa;padding:12px',
              '<h3>Your details</h3>',
              renderStacked('Issue date', data.formatIssued('d MMM yyyy')),
              renderStacked('Account number', groupDigits(data.customerNumber, 4)),
              renderStacked('Tax invoice number', invoiceNumber),
              renderStacked('National Metering Identifier (NMI)', `41${data.drawDigits(9)}`),
            ),
          ),
          renderColumns(
            renderBlock(
              'width:95mm',
              '<h3>Could you save money on another plan?</h3>',
              `Based on your past usage, our Business Value plan may cost you up to $${data.drawInteger(120, 640)} less per year than your current plan. The Australian Energy Regulator requires us to include this information.`,
              '<br><h3>Need help?</h3>',
              'Enquiries and complaints 1300 975 707<br>Faults and emergencies 13 00 88 (24 hours)<br>Energy and Water Ombudsman 1800 160 401',
            ),
            renderFilled(
              'Amount due',
              `<h1 style="width:66mm">${formatMoney(subtotal + gst)}</h1>`,
              '<br>Bill due date',
              `<h2>${data.formatDue('d MMM yyyy')}</h2>`,
            ),
          ),
          renderSlip(
            '<h3>How to pay</h3>',
            renderColumns(
              renderLines('<b>BPAY®</b>', `Biller Code: ${data.serial}`, `Ref: ${reference}`),
              renderLines(
                '<b>Post Billpay</b>',
                `Billpay Code: ${data.drawDigits(4)}`,
                'Pay at any post office',
              ),
              renderLines(
                '<b>Electronic transfer</b>',
                `BSB: ${data.bsb}`,
                `Account: ${data.account}`,
                `Description: ${data.customerNumber}`,
              ),
              renderLines(
                '<b>Visa or Mastercard</b>',
                'Call 1300 975 708',
                'A 0.65% fee may apply',
              ),
            ),
            `<small>${data.name} Retail Pty Ltd ABN ${data.abn}</small>`,
          ),
        ],
        [
          '<h2>Understand your bill</h2>',
          `<p>Bill period: ${data.formatOffset(-33, 'd MMM yyyy')} to ${data.formatOffset(-3, 'd MMM yyyy')} (31 days). Based on an actual meter read.</p>`,
          renderTable(
            'figures lined',
            ['Previous balance and payments', 'Amount'],
            [
              ['Previous balance', formatMoney(data.previous)],
              [
                `${data.formatOffset(-14, 'd MMM yy')} payment, thank you`,
                `${formatMoney(data.previous)}cr`,
              ],
              ['Balance brought forward', '$0.00'],
            ],
          ),
          renderTable(
            'figures banded lined',
            ['New charges and credits', 'Units', 'Price', 'Amount'],
            charges.map(([name, quantity, unit, rate]) => [
              name,
              `${quantity} ${unit}`,
              `$${(rate / 100).toFixed(4)}`,
              formatMoney(Math.round(quantity * rate)),
            ]),
          ),
          renderTotals({
            'Total new charges (excluding GST)': subtotal,
            'Total GST': gst,
            'Total new charges (including GST)': subtotal + gst,
          }),
          renderFooter(
            '<small>If you do not pay by the due date, a late payment fee of $12.00 may apply. Interpreter service 131 450. Page 2 of 2</small>',
          ),
        ],
      ],
    };
  },
};
