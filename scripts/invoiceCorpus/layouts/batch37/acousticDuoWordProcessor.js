const { groupDigits, renderLines } = require('../../markup');

module.exports = {
  trade: 'Duo',
  build: (data) => {
    const invoiceNumber = String(data.drawInteger(12, 98));
    const fee = data.drawInteger(8, 14) * 50;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.person, data.name],
        amountCents: (fee * 2 + 50) * 100,
        gstCents: [0, null],
      },
      style: 'font:12pt/1.4 Liberation Serif',
      pages: [
        [
          `<center><h2><u>INVOICE</u></h2></center><p>${data.person}<br>(performing as ${data.name})<br>ABN - ${data.abn.replace(/ /g, '')}<br>Mob - ${data.mobile}</p>`,
          `<p>${data.formatIssued('do MMMM yyyy')}</p><p>Invoice no. ${invoiceNumber}</p>`,
          `<p>To - ${data.payer.name}<br>${data.payer.address}</p>`,
          `<p>For live music:</p><ul><li>${data.formatOffset(-8, 'EEEE do MMM')}, front bar, 3 x 45 min sets - $${fee}</li><li>${data.formatOffset(-1, 'EEEE do MMM')}, beer garden, 3 x 45 min sets - $${fee}</li><li>Own PA supplied - $50</li></ul>`,
          `<p><b>Total owing - $${fee * 2 + 50}</b><br><i>I am not registered for GST</i></p>`,
          `<p>Could you please pay within ${data.termDays} days into the account below</p>`,
          renderLines(
            `Name - ${data.person}`,
            `Bsb - ${data.bsb.replace('-', ' ')}`,
            `Acc - ${groupDigits(data.account, 3)}`,
          ),
          `<p>Super (if you need it): Stagehands Super, member no. ${data.drawDigits(9)}</p><p>Thanks again, great crowd!</p>`,
        ],
      ],
    };
  },
};
