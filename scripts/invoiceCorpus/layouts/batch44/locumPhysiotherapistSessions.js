const { formatMoney, groupDigits, renderTable } = require('../../markup');

module.exports = {
  trade: 'Physiotherapy',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('yyyy')}/${data.drawInteger(11, 48)}`;
    const hourlyRate = data.drawInteger(14, 19) * 500;
    const hours = Array.from({ length: 5 }, () => data.drawInteger(8, 17) / 2);
    const hourCount = hours.reduce((sum, value) => sum + value, 0);
    const amountCents = hourCount * hourlyRate + 3600;
    const rows = hours.map((value, index) => [
      data.formatOffset(index * 2 - 10, 'EEE d/M'),
      index === 3 ? 'Hydro class + patient list' : 'Locum cover, patient list',
      value,
      formatMoney(value * hourlyRate),
    ]);
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents: [0, null],
        supplierName: [data.person],
        dueDate: data.formatOffset(14, 'yyyy-MM-dd'),
      },
      style: 'font:11.5pt/1.4 Liberation Serif;padding:0 10mm',
      pages: [
        [
          `<center><h2>${data.person}</h2>B.Phty (Hons), APAM<br>AHPRA Reg. PHY000${data.drawDigits(7)} &nbsp; Provider No. ${data.drawDigits(7)}K<br>${data.street}, ${data.suburb} &nbsp; M: ${data.mobile}</center><hr>`,
          `<p><b><u>INVOICE ${invoiceNumber}</u></b></p><p>Date: ${data.formatIssued('do MMMM yyyy')}<br>My ABN: ${data.abn}</p>`,
          `<p>To: The Practice Manager<br>${data.payer.name} (ABN ${data.payer.abn})<br>${data.payer.address}</p>`,
          `<p>For locum physiotherapy services at the agreed rate of ${formatMoney(hourlyRate)} per hour:</p>`,
          renderTable(
            'grid',
            ['Day', 'Details', 'Hours', 'Fee'],
            [
              ...rows,
              ['', 'Parking (receipts available)', '', '$36.00'],
              ['', '<b>Total owing</b>', hourCount, `<b>${formatMoney(amountCents)}</b>`],
            ],
          ),
          '<p>No GST has been charged as I am not registered for GST.</p>',
          `<p>Payment within 14 days would be appreciated, to:</p><p style="margin-left:48px">${data.person}<br>${data.bank} Everyday<br>BSB – ${data.bsb.replace('-', ' ')}<br>Acct no – ${groupDigits(data.account, 3)}</p>`,
          `<p>Many thanks,<br>${data.person.split(' ')[0]}</p>`,
        ],
      ],
    };
  },
};
