const { formatMoney, renderTable } = require('../../markup');

const JOBS = [
  'Glebe - dig up stormwater',
  'Glebe - lay pipe, backfill',
  'Balmain HWS changeover',
  'Rozelle rough in',
];

module.exports = {
  trade: 'Labouring',
  build(data) {
    const invoiceNumber = `0${data.drawInteger(11, 68)}`;
    const hourlyRate = data.drawInteger(42, 60) * 100;
    const hourCounts = JOBS.map(() => data.drawInteger(10, 19) / 2);
    const totalHours = hourCounts.reduce((sum, hours) => sum + hours, 0);
    const total = totalHours * hourlyRate + 3640;
    const rows = JOBS.map((job, index) => [
      data.formatOffset(index - 4, 'EEE d/M'),
      job,
      hourCounts[index],
    ]);
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.person],
        amountCents: total,
        gstCents: [0, null],
        dueDate: null,
      },
      style: 'font:12pt/1.5 Liberation Sans;padding:0 10mm',
      pages: [
        [
          `<center><u><b style="font-size:18pt">Invoice ${invoiceNumber}</b></u></center>
          <p>To: ${data.payer.name}<br>${data.payer.address}</p>
          <p>From: ${data.person}<br>${data.street} ${data.suburb}<br>Ph ${data.mobile.replace(/ /g, '')}<br>My ABN is ${data.abn}</p>
          <p>Date - ${data.formatIssued('do MMMM yyyy')}</p>`,
          renderTable('grid', ['Day', 'Job', 'Hrs'], rows),
          `<p>${totalHours} hrs @ $${hourlyRate / 100} = ${formatMoney(totalHours * hourlyRate)}<br>Plus parking + 2 bags rapid set $36.40 (receipts in the ute)</p>
          <p><b>Total owing = ${formatMoney(total)}</b><br>(not registered for GST)</p>
          <p>Same bank as last time<br>${data.person}<br>bsb ${data.bsb.replace('-', '')}<br>acc ${data.account}<br>or PayID ${data.mobile}</p><p>Cheers</p>`,
        ],
      ],
    };
  },
};
