const { groupDigits, renderBlock, renderLines, renderPairs, renderRight } = require('../../markup');

module.exports = {
  trade: 'Window Cleaning',
  build: (data) => {
    const invoiceNumber = `${data.drawInteger(41, 260)}`;
    const rate = data.drawInteger(9, 18) * 500;
    const total = rate * 3 + 4000;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.person],
        amountCents: total,
        gstCents: [0, null],
      },
      style: 'font:12pt/1.4 Liberation Serif;padding:0 12mm',
      pages: [
        [
          renderRight(
            `<b>${data.person}</b>`,
            data.street,
            data.suburb,
            `Mob. ${data.mobile}`,
            `A.B.N ${data.abn.replace(/ /g, '')}`,
          ),
          `<p>${data.formatIssued('do MMMM yyyy')}</p>`,
          renderLines('The Manager', 'Harbour Lane Cafe', data.payer.address),
          `<p style="text-align:center"><b><u>INVOICE No. ${invoiceNumber}</u></b></p>`,
          '<p>For cleaning of shopfront windows inside and out, as arranged:</p>',
          renderBlock(
            'margin-left:50px',
            renderPairs(
              {
                [data.formatOffset(-29, 'EEEE do MMM')]: `$${rate / 100}`,
                [data.formatOffset(-15, 'EEEE do MMM')]: `$${rate / 100}`,
                [data.formatOffset(-1, 'EEEE do MMM')]: `$${rate / 100}`,
                'Awning and mirrors (extra)': '$40',
                '<b>Total owing</b>': `<b><u>$${total / 100}</u></b>`,
              },
              'figures',
            ),
          ),
          '<p>No GST has been charged as I am not registered.</p>',
          `<p>Payment within ${data.termDays} days would be appreciated. My bank details are ${data.bank}, BSB ${data.bsb.replace('-', ' ')}, Acct No ${groupDigits(data.account, 3)}.</p>`,
          `<p>I will be back on ${data.formatOffset(13, 'do MMMM')} at the usual time.</p>`,
          `<p>Many thanks,<br><i>${data.person.split(' ')[0]}</i></p>`,
        ],
      ],
    };
  },
};
