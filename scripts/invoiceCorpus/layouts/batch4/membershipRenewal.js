const { formatMoney, renderCentred } = require('../../markup');

module.exports = {
  trade: 'Traders Association',
  build: (data) => ({
    expected: {
      supplierName: [data.name, `${data.name} Inc`],
      invoiceNumber: `M27-${data.serial}`,
    },
    style: 'font:11pt/1.4 P052',
    pages: [
      [
        renderCentred(
          `<h2>${data.name} Inc.</h2>`,
          `<small>PO Box 88, ${data.suburb} – ABN ${data.abn}</small>`,
          '<br><h3>Membership Renewal / Tax Invoice</h3>',
        ),
        `<p>${data.formatIssued('d MMMM yyyy')}</p><p>Dear Member,</p><p>Membership number ${data.drawDigits(5)} for ${data.payer.name} expires on ${data.formatOffset(50, 'd MMMM yyyy')}. Your subscription for the coming year is ${formatMoney(data.total)} (GST of ${formatMoney(data.gst)} included), and falls due on ${data.formatDue('d MMMM yyyy')}.</p>`,
        `<p>Please quote invoice number M27-${data.serial} when you pay. Our account is with ${data.bank}: BSB ${data.bsb}, account no. ${data.account}.</p><p>Optional donation to the street festival: $50</p><p>${data.person}<br>Honorary Treasurer</p>`,
      ],
    ],
  }),
};
