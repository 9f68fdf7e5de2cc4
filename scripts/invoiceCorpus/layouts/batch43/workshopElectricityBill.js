const { formatMoney, renderColumns, renderPairs, renderSlip } = require('../../markup');

module.exports = {
  trade: 'Energy',
  build(data) {
    const invoiceNumber = `1${data.drawDigits(6)}${data.serial}`;
    const [peakUsage, offPeakUsage] = [data.drawInteger(1800, 4200), data.drawInteger(300, 900)];
    const subtotal = peakUsage * 38 + offPeakUsage * 22 + 6450;
    const gst = Math.round(subtotal / 10);
    const overdue = Math.round(data.previous / 4);
    const total = subtotal + gst + overdue;
    const formatDate = (dayCount) => data.formatOffset(dayCount, 'd MMM yy');
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, `${data.name} Retail Pty Ltd`],
        amountCents: total,
        gstCents: gst,
        bsb: null,
        accountNumber: null,
      },
      style: 'font:9.5pt/1.4 Liberation Sans;--accent:#0b5c8f',
      pages: [
        [
          renderColumns(
            `<h1 style="font-family:URW Gothic;color:var(--accent)">${data.name}</h1>`,
            `<b>Business enquiries</b> 133 ${data.drawDigits(3)}<br><b>Faults 24 hrs</b> 13 55 ${data.drawDigits(2)}<br><b>Ombudsman</b> 1800 555 ${data.drawDigits(3)}`,
          ),
          renderColumns(
            `<p>${data.payer.name}<br>${data.payer.address}</p><h2>Your business electricity bill</h2>${formatDate(-32)} to ${formatDate(-3)} (30 days)`,
            renderPairs({
              'Account number': data.customerNumber,
              'Tax invoice': invoiceNumber,
              'Issue date': formatDate(0),
              NMI: `4103${data.drawDigits(7)}`,
            }),
          ),
          `<div style="display:flex;gap:4mm;margin:8mm 0">${[
            ['Overdue', formatMoney(overdue), 'Please pay now'],
            ['+ New charges', formatMoney(subtotal + gst), `Due ${formatDate(data.termDays)}`],
            ['= Total amount due', formatMoney(total), 'Includes GST'],
          ]
            .map(
              ([label, amount, note]) =>
                `<div style="flex:1;background:#e3f1f9;border-radius:10px;padding:5mm">${label}<h1>${amount}</h1>${note}</div>`,
            )
            .join('')}</div>
          <div style="border:1px solid var(--accent);padding:4mm"><h3>Could you save money on another plan?</h3>Based on your past usage, our Business Saver plan may cost you up to $412 less per year than your current plan. The Australian Energy Regulator requires us to include this information.</div>`,
          renderSlip(
            renderColumns(
              `<b>BPAY</b><br>Biller Code: ${data.drawDigits(6)}<br>Ref: ${data.customerNumber}${data.drawDigits(4)}`,
              `<b>Direct debit or card</b><br>${data.domain}/pay<br>Card fee of 0.45% applies`,
              `<b>Post Billpay</b><br>Code: ${data.drawDigits(4)}<br>$2.95 counter fee`,
            ),
            `<small>${data.name} Retail Pty Ltd ABN ${data.abn} &emsp; Page 1 of 2</small>`,
          ),
        ],
        [
          '<h2>Understand your bill</h2>',
          `<table class="table figures lined"><tr><th colspan=2>Previous balance and payments<tr><td>Opening balance<td>${formatMoney(overdue + 80000)}
          <tr><td>Payment received ${formatDate(-12)}<td>$800.00 cr<tr><th>Balance carried forward<td>${formatMoney(overdue)}</table>
          <table class="table figures banded lined"><tr><th>New charges (actual read)<th>Units<th>Rate ex GST<th>Amount
          <tr><td>Peak<td>${peakUsage} kWh<td>38.000c<td>${formatMoney(peakUsage * 38)}
          <tr><td>Off peak<td>${offPeakUsage} kWh<td>22.000c<td>${formatMoney(offPeakUsage * 22)}
          <tr><td>Supply charge<td>30 days<td>215.000c<td>$64.50</table>
          <table class="figures totals"><tr><td>Charges before GST<td>${formatMoney(subtotal)}<tr><td>GST<td>${formatMoney(gst)}
          <tr><td>Total new charges<td>${formatMoney(subtotal + gst)}<tr><td>Total amount due<td>${formatMoney(total)}</table>`,
          '<small style="position:absolute;bottom:0">Having trouble paying? Call us about a payment plan. Interpreter service 131 450. A $12.00 late payment fee may apply. Page 2 of 2</small>',
        ],
      ],
    };
  },
};
