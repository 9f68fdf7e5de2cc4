const { formatMoney, renderFooter, renderPairs, renderRight } = require('../../markup');

module.exports = {
  trade: 'Words',
  build: (data) => {
    const invoiceNumber = `HLC${data.formatIssued('yy')}/${data.serial.slice(0, 2)}`;
    const dayCount = data.drawInteger(2, 7);
    const fee = dayCount * 85000 + 42500;
    const gstCents = fee / 10;
    const amountCents = fee + gstCents;
    return {
      expected: { invoiceNumber, amountCents, gstCents, supplierName: [data.person, data.name] },
      style: 'font:12pt/1.4 Liberation Serif',
      pages: [
        [
          renderRight(
            `<h2>${data.person}</h2>`,
            '<i>copywriter + editor</i>',
            data.street,
            data.suburb,
          ),
          `<p>${data.formatIssued('EEEE d MMMM yyyy')}</p><p>Accounts<br>${data.payer.name}<br>${data.payer.address}</p>
        <p><b><u>Tax invoice ${invoiceNumber}</u></b></p><p>Hi team,</p>
        <p>For writing the website copy and launch emails under your job number ${data.drawDigits(4)}, as per my estimate of ${data.formatOffset(-33, 'd MMMM')}:</p>
        <div style="margin:0 50px">${renderPairs({ [`${dayCount} days @ $850 a day`]: formatMoney(dayCount * 85000), 'Extra round of client changes (half day)': '$425.00', 'Plus 10% GST': formatMoney(gstCents), '<b>All up</b>': `<b>${formatMoney(amountCents)}</b>` }, 'table figures')}</div>
        <p>I would be grateful for payment by ${data.formatDue('EEEE do MMMM')}. My account is with ${data.bank}, BSB ${data.bsb}, number ${data.account}. Copyright passes to you once the invoice is paid.</p>
        <p>Thanks again, it was a fun one.</p><p style="font:italic 17pt P052">${data.person.split(' ')[0]}</p>`,
          renderFooter(
            `<center><small>${data.person} trading as ${data.name} &bull; ABN ${data.abn} &bull; ${data.mobile}</small></center>`,
          ),
        ],
      ],
    };
  },
};
