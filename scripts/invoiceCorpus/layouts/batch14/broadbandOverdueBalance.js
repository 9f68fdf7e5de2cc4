const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderFilled,
  renderLines,
  renderPairs,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Telecom',
  build: (data) => {
    const invoiceNumber = `${data.customerNumber}-${data.drawInteger(12, 60)}`;
    const calls = data.drawInteger(20, 290) * 11;
    const charges = 12100 + 3300 + 4950 + calls;
    const overdue = 20350 + data.drawInteger(20, 290) * 11;
    const renderTile = (label, cents) =>
      renderBlock(
        'border:2px solid var(--accent);border-radius:8px;padding:12px;text-align:center',
        label,
        `<h2>${formatMoney(cents)}</h2>`,
      );
    return {
      expected: { invoiceNumber, amountCents: charges + overdue, gstCents: charges / 11 },
      style: 'font:9.5pt/1.4 URW Gothic;--accent:#c2410c',
      pages: [
        [
          renderFilled(`<h1>${data.name}</h1>`, `Tax Invoice | ${data.company} | ABN ${data.abn}`),
          renderColumns(
            renderLines(data.payer.name, data.payer.address),
            renderPairs({
              'Account No.': data.customerNumber,
              'Bill No.': invoiceNumber,
              'Date of Issue': data.formatIssued('dd MMM yy'),
              'Billing Enquiries': data.phone,
            }),
          ),
          renderColumns(
            renderTile('Last bill', overdue),
            renderTile('We received', 0),
            renderTile('Overdue', overdue),
            renderTile('New charges', charges),
          ),
          renderFilled(
            renderColumns(
              renderLines('Total amount payable', `<h1>${formatMoney(charges + overdue)}</h1>`),
              renderLines('New charges due', `<h1>${data.formatDue('dd MMM yy')}</h1>`),
            ),
          ),
          '<p>Please pay the overdue amount now to avoid a $15 late fee or restriction of your services. If you have paid it in the last few days, thank you.</p>',
          renderTable(
            'figures lined',
            ['Summary of new charges', 'Inc GST'],
            [
              ['Internet', '$121.00'],
              ['Voice', formatMoney(3300 + calls)],
              ['Mobile', '$49.50'],
              ['<b>Total new charges</b>', formatMoney(charges)],
              ['GST included in new charges', formatMoney(charges / 11)],
            ],
          ),
          renderSlip(
            '<h3>Ways to pay</h3>',
            renderColumns(
              renderLines(
                '<b>BPAY</b>',
                `Biller Code ${data.drawDigits(5)}`,
                `Ref ${data.customerNumber}4`,
              ),
              renderLines(
                '<b>EFT</b>',
                `BSB ${data.bsb}`,
                `Account ${data.account}`,
                `Description ${data.customerNumber}`,
              ),
              renderLines('<b>Card</b>', 'Call 1300 975 711', 'Surcharges apply'),
            ),
          ),
        ],
        [
          renderColumns(
            '<h2>Your services in detail</h2>',
            `Account ${data.customerNumber} | Page 2 of 2`,
          ),
          renderTable(
            'figures striped',
            ['Service', 'From', 'To', 'Inc GST'],
            [
              ...[
                [`Business nbn 100/40, AVC000${data.drawDigits(9)}`, 12100],
                [`Hosted phone 02 5550 ${data.drawDigits(4)}`, 3300],
                [`Mobile 40GB ${data.mobile}`, 4950],
              ].map(([name, cents]) => [
                name,
                data.formatIssued(),
                data.formatOffset(29),
                formatMoney(cents),
              ]),
              [
                'Calls to 13/1300 and mobiles',
                data.formatOffset(-30),
                data.formatOffset(-1),
                formatMoney(calls),
              ],
            ],
          ),
          renderTotals({ 'Total for services': charges }),
          '<p><small>Plan fees are billed in advance and calls in arrears. Billing disputes must be raised within 60 days. Our payment assistance policy is on our website.</small></p>',
        ],
      ],
    };
  },
};
