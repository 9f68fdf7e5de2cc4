const { renderBlock, renderLines } = require('../../markup');

module.exports = {
  trade: 'Trio',
  build: (data) => {
    const invoiceNumber = `0${data.drawInteger(10, 89)}`;
    const fee = data.drawInteger(5, 12) * 5000;
    const total = fee * 3 + 5000;
    const formatDollars = (cents) => `$${cents / 100}`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.person, `The ${data.name}`],
        amountCents: total,
        gstCents: null,
        dueDate: null,
      },
      style: 'font:11pt/1.45 Liberation Sans',
      pages: [
        [
          renderBlock(
            'padding:10mm',
            renderBlock('font-size:26pt', `Invoice ${invoiceNumber}`),
            renderBlock('font-size:15pt;color:#666', 'Sunday sessions @ Harbour Lane'),
            `<p>${data.formatIssued('EEE d MMM yyyy')}</p>`,
            `<p><b>To:</b><br>${data.payer.name}<br>ABN: ${data.payer.abn}<br>${data.payer.address}</p>`,
            `<p><b>From:</b><br>${data.person} (The ${data.name})<br>ABN: ${data.abn.replace(/ /g, '')}<br>${data.mobile.replace(/ /g, '')}</p>`,
            '<b>For:</b>',
            `<ul>${[-15, -8, -1].map((dayCount) => `<li>${data.formatOffset(dayCount, 'd/M')} - live music, 3 x 45 min sets - ${formatDollars(fee)}</li>`).join('')}<li>PA hire - $50</li></ul>`,
            `<p><b style="background:#ff0">Total owing = ${formatDollars(total)}</b></p>`,
            renderLines(
              '<b>Bank deets:</b>',
              data.person,
              `BSB - ${data.bsb.replace('-', '')}`,
              `Acc - ${data.account}`,
            ),
            `<p><b>Super (not included above):</b><br>Media and Arts Super<br>Member no. ${data.customerNumber}</p>`,
            '<p>Thanks for having us!</p>',
          ),
        ],
      ],
    };
  },
};
