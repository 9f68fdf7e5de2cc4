const markup = require('../../markup');

const { formatMoney, groupDigits } = markup;

module.exports = {
  trade: 'Energy',
  build: (data) => {
    const invoiceNumber = `${data.serial}${data.drawDigits(5)}`;
    const names = ['Peak energy', 'Shoulder energy', 'Off peak energy'];
    const rates = [27.42, 22.9, 16.65];
    const quantities = rates.map(() => data.drawInteger(3000, 7000));
    const amounts = rates.map((rate, index) => Math.round(rate * quantities[index]));
    const netCents = amounts.reduce((sum, amount) => sum + amount, 9840);
    const gstCents = Math.round(netCents / 10);
    const amountCents = netCents + gstCents - 7500;
    const previousCents = data.previous + 300000;
    const rows = rates.map((rate, index) => [
      names[index],
      `${quantities[index]} kWh`,
      `${rate} c/kWh`,
      formatMoney(amounts[index]),
    ]);
    const renderBar = () =>
      `<div style="flex:1;background:#f0a23c;height:${data.drawInteger(60, 120)}px"></div>`;
    return {
      expected: { invoiceNumber, amountCents, gstCents, bsb: null, accountNumber: null },
      style: 'font:9pt/1.45 DejaVu Sans;--accent:#006b6e',
      pages: [
        [
          markup.renderColumns(
            `<h1 style="color:var(--accent)">${data.name}</h1>`,
            `Business enquiries ${data.phone}<br>Faults 13 55 50 (24 hrs)`,
          ),
          markup.renderColumns(
            `${data.payer.name}<br>${data.payer.address}<p></p><h2>Your electricity bill</h2>${data.formatOffset(-32, 'd MMM yy')} to ${data.formatOffset(-3, 'd MMM yy')} (30 days)`,
            `<div style="background:var(--accent);color:#fff;padding:14px 18px">Direct debit amount<h1>${formatMoney(amountCents)}</h1>To be debited on<h2>${data.formatDue('d MMM yy')}</h2></div>`,
          ),
          markup.renderStrip({
            'Account number': groupDigits(data.customerNumber, 4),
            NMI: `4103${data.drawDigits(7)}`,
            'Tax invoice': invoiceNumber,
            Issued: data.formatIssued('d MMM yy'),
          }),
          markup.renderStrip({
            'Last bill': formatMoney(previousCents),
            'Payments received': `${formatMoney(previousCents)} CR`,
            'Bill relief': '$75.00 CR',
            'New charges': formatMoney(netCents + gstCents),
          }),
          `<h3>Your monthly usage</h3><div style="display:flex;gap:8px;align-items:end">${Array.from({ length: 12 }, renderBar).join('')}</div>`,
          markup.renderSlip(
            markup.renderColumns(
              `<b>Direct debit</b><br>No action needed. We will debit your account ending ${data.drawDigits(3)}.`,
              `<b>BPAY®</b><br>Biller Code: ${data.drawDigits(6)}<br>Ref: ${data.customerNumber}03`,
              '<b>Card</b><br>A fee of 0.45% applies.',
            ),
            `<small>${data.company} ABN ${data.abn}</small>`,
          ),
        ],
        [
          '<h2>Understanding your bill</h2>Based on actual interval meter reads',
          markup.renderTable(
            'figures banded lined',
            ['Charge', 'Quantity', 'Rate ex GST', 'Amount'],
            [...rows, ['Metering and supply', '30 days', '328 c/day', '$98.40']],
          ),
          markup.renderTotals({
            'Charges before GST': netCents,
            GST: gstCents,
            'Total new charges': netCents + gstCents,
            'Government bill relief (no GST)': '$75.00 CR',
            'Account balance': amountCents,
          }),
          '<p><b>Having trouble paying?</b> Call us about an extension or instalment plan. A dishonoured direct debit incurs a fee of $12.00.</p>',
        ],
      ],
    };
  },
};
