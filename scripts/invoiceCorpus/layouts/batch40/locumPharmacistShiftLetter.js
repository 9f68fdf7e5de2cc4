const { formatMoney, renderRight, renderTable } = require('../../markup');

module.exports = {
  trade: 'Locum',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('yyyy')}-${data.drawInteger(11, 58)}`;
    const rateCents = data.drawInteger(65, 85) * 100;
    const shiftHours = data.items.map((item) => item.quantity + 4);
    const feeCents = shiftHours.reduce((sum, hours) => sum + hours * rateCents, 0);
    const travelCents = data.drawInteger(60, 240) * 88;
    const amountCents = feeCents + travelCents;
    const rows = shiftHours.map((hours, index) => [
      data.formatOffset(index - 6, 'EEEE d MMM'),
      hours,
      formatMoney(hours * rateCents),
    ]);
    return {
      expected: { invoiceNumber, amountCents, gstCents: [0, null], supplierName: [data.person] },
      style: 'font:11.5pt/1.4 P052;padding:0 10mm',
      pages: [
        [
          renderRight(
            `<b>${data.person}</b>, B.Pharm MPS`,
            data.street,
            data.suburb,
            data.mobile,
            `AHPRA PHA000${data.drawDigits(7)}`,
          ),
          `<p>${data.formatIssued('do MMMM yyyy')}</p><p>The Proprietor<br>${data.payer.name}<br>${data.payer.address}</p>`,
          `<p><b><u>Re: Locum cover, my invoice ${invoiceNumber}</u></b></p>`,
          `<p>Thanks for having me last week. My hours as pharmacist in charge, at the agreed ${formatMoney(rateCents)} an hour, were:</p>`,
          renderTable(
            'figures lined',
            ['Shift', 'Hours', 'Fee'],
            [...rows, [`Mileage, ${travelCents / 88} km at 88c`, '', formatMoney(travelCents)]],
          ),
          `<p>This comes to <b>${formatMoney(amountCents)}</b> in all. I am not registered for GST, so none has been added. My ABN is ${data.abn}.</p>`,
          `<p>I would be grateful for payment within ${data.termDays} days of this letter, into my ${data.bank} account, number ${data.account}, BSB ${data.bsb.replace('-', ' ')}. My super fund member number is ${data.customerNumber} if your bookkeeper needs it.</p>`,
          `<p>Kind regards,</p><p><i>${data.person}</i></p>`,
        ],
      ],
    };
  },
};
