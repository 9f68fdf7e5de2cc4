const { formatMoney, groupDigits, renderBlock, renderLines, renderRight } = require('../../markup');

module.exports = {
  trade: 'Piano Tuning',
  build: (data) => {
    const invoiceNumber = `${data.drawInteger(12, 140)}/${data.formatIssued('yy')}`;
    const [tuning, repairs] = [data.drawInteger(20, 28) * 1000, data.drawInteger(8, 30) * 500];
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.person],
        amountCents: tuning + repairs,
        gstCents: [0, null],
        dueDate: data.formatOffset(14, 'yyyy-MM-dd'),
      },
      style: 'font:12pt/1.4 Liberation Serif',
      pages: [
        [
          renderBlock(
            'padding:10mm 12mm',
            renderRight(
              data.street,
              data.suburb,
              `Tel. ${data.phone}`,
              '<br>',
              data.formatIssued('do MMMM, yyyy'),
            ),
            renderLines('Mrs E. Russo', data.payer.name, data.payer.address),
            '<p>Dear Mrs Russo,</p>',
            `<p><b><u>Re: Yamaha U1 upright, serial no. ${data.customerNumber} – Invoice ${invoiceNumber}</u></b></p>`,
            `<p>Thank you for having me in on ${data.formatOffset(-3, 'EEEE do MMMM')}. The piano had dropped well below concert pitch, so I raised it to A440 and tuned it twice. I also replaced a broken bass string and eased three sticking keys.</p>`,
            `<p>My fee is ${formatMoney(tuning)} for the tuning and ${formatMoney(repairs)} for the repairs, making ${formatMoney(tuning + repairs)} in all. No GST has been charged.</p>`,
            `<p>I would be grateful for payment within fourteen days. My account is with ${data.bank}, the BSB is ${data.bsb} and the account number is ${groupDigits(data.account, 3)}. A cheque to the address above is equally welcome.</p>`,
            `<p>As it stands so near the kitchen, I suggest tuning it again about ${data.formatOffset(182, 'MMMM yyyy')}.</p>`,
            '<p>Yours faithfully,</p><br>',
            renderLines(data.person, 'Piano Tuner and Technician', `A.B.N. ${data.abn}`),
          ),
        ],
      ],
    };
  },
};
