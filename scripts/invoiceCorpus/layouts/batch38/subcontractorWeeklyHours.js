const { formatMoney, groupDigits, renderCentred, renderLines } = require('../../markup');

module.exports = {
  trade: 'Electrical',
  build: (data) => {
    const rate = data.drawInteger(11, 16) * 500;
    const hours = Array.from({ length: 3 }, () => data.drawInteger(12, 20) / 2);
    const hourCount = hours.reduce((sum, value) => sum + value, 0);
    const total = hourCount * rate + 3600;
    const invoiceNumber = `0${data.drawInteger(11, 89)}`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.person],
        amountCents: total,
        gstCents: [0, null],
        dueDate: data.formatOffset(7, 'yyyy-MM-dd'),
      },
      style: 'font:12pt/1.5 Liberation Serif;padding:0 30px',
      pages: [
        [
          renderCentred('<h1><u>INVOICE</u></h1>'),
          `<p>From: ${data.person}<br>${data.street}, ${data.suburb}<br>Mob ${data.mobile}<br>Abn ${data.abn.replace(/ /g, '')}<br>Elec lic ${data.drawDigits(6)}C</p>`,
          `<p>To: ${data.payer.name}<br>${data.payer.address}</p>`,
          `<p>Inv no. ${invoiceNumber}<br>${data.formatIssued('do MMMM yyyy')}</p>`,
          '<p><b>Days worked</b></p>',
          renderLines(
            ...hours.map(
              (value, index) =>
                `${data.formatOffset(index - 3, 'EEE d/M')} - ${['Union St rough in', 'Union St, pulling sub mains', 'Glebe board change with Dave'][index]} - ${value}hrs`,
            ),
          ),
          `<p>${hourCount} hours @ $${rate / 100} = ${formatMoney(hourCount * rate)}<br>Parking 2 days = $36</p>`,
          `<p><b>All up ${formatMoney(total)}</b><br>(not registered for GST)</p>`,
          `<p>Please pay within 7 days to<br>${data.person}<br>Bsb ${data.bsb.replace('-', ' ')}<br>Acc ${groupDigits(data.account, 4)}</p>`,
          '<p>Cheers</p>',
        ],
      ],
    };
  },
};
