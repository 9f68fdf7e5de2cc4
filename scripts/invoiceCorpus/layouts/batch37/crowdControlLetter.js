const { formatMoney, renderFooter, renderTable } = require('../../markup');

module.exports = {
  trade: 'Venue Security',
  build: (data) => {
    const invoiceNumber = `${data.drawInteger(101, 480)}/${data.formatIssued('yy')}`;
    const shifts = [-10, -9, -3, -2].map((dayCount) => ({
      dayCount,
      guardCount: data.drawInteger(1, 4),
    }));
    const netCents = shifts.reduce((sum, shift) => sum + shift.guardCount * 6 * 5850, 0);
    const gstCents = netCents / 10;
    const amountCents = netCents + gstCents;
    const trustName = `${data.person.split(' ').at(-1)} Family Trust`;
    const rows = shifts.map(({ dayCount, guardCount }) => [
      data.formatOffset(dayCount, 'EEE d MMM'),
      '2000 - 0200',
      guardCount,
      guardCount * 6,
      formatMoney(guardCount * 6 * 5850),
    ]);
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        supplierName: [
          data.name,
          data.holdingCompany,
          trustName,
          `${data.holdingCompany} ATF ${trustName}`,
        ],
      },
      style: 'font:11pt/1.4 C059',
      pages: [
        [
          `<p style="text-align:right">${data.street}<br>${data.suburb}<br>${data.formatIssued('d MMMM yyyy')}</p>`,
          `<p>The Publican<br>${data.payer.name} (ABN ${data.payer.abn})<br>${data.payer.address}</p>`,
          `<p>Dear Sir/Madam,</p><p><b><u>RE: TAX INVOICE ${invoiceNumber} - CROWD CONTROLLERS</u></b></p>`,
          '<p>Licensed guards were supplied for the fortnight as per your sign-on register, at the agreed rate of $58.50 per hour plus GST.</p>',
          renderTable('grid centred', ['Night', 'Shift', 'Guards', 'Hours', 'Cost'], rows),
          `<p>This comes to ${formatMoney(netCents)} plus GST of ${formatMoney(gstCents)}, making a total of <b>${formatMoney(amountCents)}</b>.</p>`,
          `<p>As wages have already been paid we would appreciate settlement no later than ${data.formatDue('EEEE d MMMM')}. Our account is with ${data.bank}, BSB ${data.bsb}, account number ${data.account}.</p>`,
          `<p>Yours faithfully,</p><p><br>${data.person}<br>Operations Manager, ${data.mobile}</p>`,
          renderFooter(
            `<hr><center><small>${data.holdingCompany} ATF ${trustName} trading as ${data.name}<br>ABN ${data.abn} &ensp; Master Licence No. 000${data.drawDigits(6)}</small></center>`,
          ),
        ],
      ],
    };
  },
};
