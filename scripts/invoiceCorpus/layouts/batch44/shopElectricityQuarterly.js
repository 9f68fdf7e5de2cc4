const {
  formatMoney,
  groupDigits,
  renderColumns,
  renderFilled,
  renderPairs,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Energy',
  build: (data) => {
    const invoiceNumber = `4${data.drawDigits(5)}${data.serial}`;
    const [peakKwh, offPeakKwh] = [data.drawInteger(1400, 3200), data.drawInteger(900, 2100)];
    const netCents = peakKwh * 38 + offPeakKwh * 22 + 91 * 165;
    const gstCents = Math.round(netCents / 10);
    const amountCents = netCents + gstCents - 7500;
    const accountReference = groupDigits(`${data.customerNumber}27`, 4);
    const dueDate = data.formatOffset(19, 'd MMM yyyy');
    const rows = [
      ['Peak usage', `${peakKwh} kWh`, '$0.3800', formatMoney(peakKwh * 38)],
      ['Off peak usage', `${offPeakKwh} kWh`, '$0.2200', formatMoney(offPeakKwh * 22)],
      ['Daily supply', '91 days', '$1.6500', '$150.15'],
    ];
    const renderBar = (dayCount) =>
      `<div style="text-align:center"><div style="width:52px;background:#f2b88a;height:${data.drawInteger(50, 120)}px"></div>${data.formatOffset(dayCount, 'MMM yy')}</div>`;
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        bsb: null,
        accountNumber: null,
        dueDate: data.formatOffset(19, 'yyyy-MM-dd'),
      },
      style: 'font-size:9.5pt;--accent:#c4500e',
      pages: [
        [
          renderColumns(
            `<h1 style="color:#c4500e">${data.name}</h1>`,
            `<h2>Your business electricity bill</h2>Tax invoice issued ${data.formatIssued('d MMM yyyy')}`,
          ),
          `<section>${renderColumns(`<br>${data.payer.name.toUpperCase()}<br>${data.payer.address}`, renderPairs({ 'Account number': accountReference, NMI: `410${data.drawDigits(8)}`, 'Enquiries and complaints': data.phone, 'Faults (24 hours)': `(02) 5550 ${data.drawDigits(4)}`, Ombudsman: `(02) 5550 ${data.drawDigits(4)}` }))}</section>`,
          renderColumns(
            `<div style="width:350px"><h2>Could you save money on another plan?</h2>Based on your past usage, you are on the best plan we can offer you.<p>Billing period: ${data.formatOffset(-93, 'd MMM yyyy')} to ${data.formatOffset(-3, 'd MMM yyyy')} (91 days)</p>This bill is based on an actual meter reading. See over for details.</div>`,
            renderFilled(
              `Amount due<h1>${formatMoney(amountCents)}</h1><br>Bill due date<h2>${dueDate}</h2>`,
            ),
          ),
          renderSlip(
            '<h2>How to pay</h2>',
            `<section>${renderColumns(`<b>BPAY®</b><br>Biller Code: ${data.drawDigits(6)}<br>Ref: ${accountReference}`, `<b>Direct debit or card</b><br>${data.domain}/pay<br>A 0.45% card fee may apply`, `<b>Post Billpay</b><br>Billpay Code: ${data.drawDigits(4)}<br>Ref: ${accountReference}`)}</section>`,
            `<p style="font-family:Liberation Mono">&lt;000000${data.customerNumber}27&gt; &lt;${String(amountCents).padStart(10, '0')}&gt; +444+</p><small>${data.company} ABN ${data.abn} &emsp; Page 1 of 2</small>`,
          ),
        ],
        [
          `<h2>Understanding your bill</h2>Invoice number ${invoiceNumber} &emsp; Plan: Business Saver &emsp; Meter ${data.drawDigits(7)}`,
          renderTotals({
            'Previous bill': data.previous,
            [`Payment received ${data.formatOffset(-74, 'd MMM')}`]: `${formatMoney(data.previous)} CR`,
            'Balance brought forward': 0,
          }),
          `<section>${renderTable('figures banded lined', ['New charges', 'Quantity', 'Rate ex GST', 'Amount'], rows)}</section>`,
          `<section>${renderTotals({ 'Total charges': netCents, GST: gstCents, 'Total new charges including GST': netCents + gstCents, 'Energy Bill Relief (no GST)': '$75.00 CR', 'Amount due': amountCents })}</section>`,
          `<h3>Compare your usage</h3><div style="display:flex;gap:20px;align-items:end">${[-364, -273, -182, -91, 0].map(renderBar).join('')}</div><p>Average daily cost ${formatMoney(Math.round((netCents + gstCents) / 91))}. Next scheduled read ${data.formatOffset(88, 'd MMM yyyy')}.</p>`,
          '<p><small>A late payment fee of $12.00 may apply. Page 2 of 2</small></p>',
        ],
      ],
    };
  },
};
