const {
  formatMoney,
  renderBox,
  renderColumns,
  renderFilled,
  renderPairs,
  renderSlip,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Sports Network',
  build: (data) => {
    const invoiceNumber = `V${data.drawDigits(3)}${data.serial}`;
    const packageCents = data.drawInteger(90, 210) * 1100;
    const newCharges = packageCents + 24200 + 8250;
    const amountCents = newCharges + data.previous;
    const period = `${data.formatOffset(1, 'dd MMM')} - ${data.formatOffset(30, 'dd MMM')}`;
    return {
      expected: { invoiceNumber, amountCents, gstCents: newCharges / 11 },
      style: 'font:10.5pt Liberation Sans Narrow;--accent:#111',
      pages: [
        [
          renderFilled(
            `<h1>${data.name.toUpperCase()} <span style="color:#ff5a1f">VENUES</span></h1>`,
            'Statement / Tax Invoice',
          ),
          renderColumns(
            `${data.payer.name}<br>${data.payer.address}`,
            renderPairs({
              'Account No': data.customerNumber,
              'Bill No': invoiceNumber,
              'Date of issue': data.formatIssued('dd MMM yyyy'),
              'Venue tier': 'Hotel, band C',
            }),
          ),
          renderStrip(
            {
              'Opening balance': formatMoney(data.previous + newCharges),
              '- Payments': formatMoney(newCharges),
              '= Overdue': formatMoney(data.previous),
              '+ This month': formatMoney(newCharges),
              '= Total to pay': `<h2>${formatMoney(amountCents)}</h2>`,
            },
            'grid shaded centred',
          ),
          `<p><b>This month's charges are due ${data.formatDue('dd MMM yyyy')}.</b> Please pay the overdue amount now to avoid losing your channels.</p>`,
          renderTable(
            'figures lined',
            ['Subscription (billed in advance)', 'Period', 'Incl. GST'],
            [
              ['Live sport, public viewing licence', period, formatMoney(packageCents)],
              ['Racing channels 1 and 2', period, '$242.00'],
              ['Additional decoder x 3', period, '$82.50'],
              ['<b>Total this month</b>', '', formatMoney(newCharges)],
              ['GST included in this month’s charges', '', formatMoney(newCharges / 11)],
            ],
          ),
          renderBox(
            '<b>Fight night is coming.</b> Book the main event from $660.00 and get a free poster kit.',
          ),
          renderSlip(
            renderColumns(
              `<b>BPAY</b><br>Biller code ${data.drawDigits(5)}<br>Reference ${data.customerNumber}9`,
              `<b>Bank transfer</b><br>BSB ${data.bsb.replace('-', ' ')}<br>Account No ${data.account}`,
              `<b>Cheque</b><br>Payable to ${data.company}<br>Locked Bag 41, ${data.suburb}`,
              `<b>Total to pay</b><br>${formatMoney(amountCents)}`,
            ),
            `<small>ABN ${data.abn}. Venue support ${data.phone}, 7 days.</small>`,
          ),
        ],
      ],
    };
  },
};
