const {
  formatMoney,
  groupDigits,
  renderColumns,
  renderFilled,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Energy',
  build: (data) => {
    const invoiceNumber = `7${data.drawDigits(11)}`;
    const accountReference = groupDigits(`${data.customerNumber}06`, 4);
    const [peakUsage, offPeakUsage] = [data.drawInteger(900, 1700), data.drawInteger(300, 700)];
    const subtotal = peakUsage * 41 + offPeakUsage * 24 + 5580;
    const gstCents = Math.round(subtotal / 10);
    const amountCents = subtotal + gstCents - 7500;
    return {
      expected: { invoiceNumber, amountCents, gstCents, bsb: null, accountNumber: null },
      style: 'font-size:9.5pt;--accent:#5b2a86',
      pages: [
        [
          `<h1 style="color:var(--accent)">${data.name}</h1><h2>Your business electricity bill</h2>${data.formatOffset(-32, 'd MMM yyyy')} to ${data.formatOffset(-3, 'd MMM yyyy')} (30 days)`,
          renderColumns(
            `<p>${data.payer.name}<br>${data.payer.address}</p><h3>Need help?</h3>Enquiries ${data.phone}<br>Faults and emergencies 13 00 00<br>Energy and Water Ombudsman 1800 555 010`,
            `<p><b>Account number</b><br>${accountReference}</p><p><b>National Metering Identifier (NMI)</b><br>410${data.drawDigits(8)}</p><b>Issue date</b><br>${data.formatIssued('d MMM yyyy')}`,
            renderFilled(
              'Amount due',
              `<h1>${formatMoney(amountCents)}</h1><br>`,
              'Bill due date',
              `<h2>${data.formatDue('d MMM yyyy')}</h2>`,
            ),
          ),
          `<div style="border:2px solid var(--accent);border-radius:10px;padding:14px"><h3>Could you save money on another plan?</h3>Based on your past usage, our Business Saver plan may cost you up to $${data.drawInteger(120, 480)}.00 less per year than your current plan.</div>`,
          renderSlip(
            renderColumns(
              `<b>BPAY</b><br>Biller Code: ${data.drawDigits(5)}<br>Ref: ${accountReference} 3`,
              `<b>Direct debit</b><br>Have your BSB and account<br>number ready and call us.`,
              `<b>Post Billpay</b><br>Billpay Code: ${data.drawDigits(4)}<br>Ref: ${accountReference}`,
            ),
            `<small>${data.company} ABN ${data.abn}</small><p style="font-family:DejaVu Sans Mono">&lt;${String(amountCents).padStart(10, '0')}&gt; &lt;${data.drawDigits(6)}&gt; &lt;0000${data.customerNumber}06&gt;</p>`,
          ),
        ],
        [
          `<h2>Understand your bill</h2>Tax invoice ${invoiceNumber} &emsp; Page 2 of 2`,
          renderTable(
            'figures banded lined',
            ['Charges (actual read)', 'Units', 'Price', 'Amount'],
            [
              ['Peak', `${peakUsage} kWh`, '$0.4100', formatMoney(peakUsage * 41)],
              ['Off peak', `${offPeakUsage} kWh`, '$0.2400', formatMoney(offPeakUsage * 24)],
              ['Supply charge', '30 days', '$1.8600', '$55.80'],
            ],
          ),
          renderTotals({
            'Previous balance': data.previous,
            'Payment received, thank you': `${formatMoney(data.previous)} cr`,
            'New charges': subtotal,
            'Total GST': gstCents,
            'New charges including GST': subtotal + gstCents,
            'Government bill relief (no GST)': '$75.00 cr',
            'Account balance': amountCents,
          }),
          `<p>Your next meter read is on or about ${data.formatOffset(27, 'd MMM yyyy')}. A $12.00 fee may apply to late payments.</p>`,
        ],
      ],
    };
  },
};
