const { formatMoney } = require('../../markup');

module.exports = {
  trade: 'Relief Chef',
  build: (data) => {
    const rate = data.drawInteger(45, 62) * 100;
    const shifts = [-6, -5, -3, -2, -1].map((dayCount) => ({
      date: data.formatOffset(dayCount, 'EEE dd/MM'),
      hours: data.drawInteger(6, 9),
    }));
    const totalHours = shifts.reduce((sum, shift) => sum + shift.hours, 0);
    const groceries = data.drawInteger(240, 1300) * 5;
    const total = totalHours * rate + groceries;
    const lines = [
      'INVOICE',
      '=======',
      '',
      `Name:   ${data.person}`,
      `ABN:    ${data.abn.replace(/ /g, '')}`,
      `Ph:     ${data.mobile}`,
      `Date:   ${data.formatIssued('d/M/yyyy')}`,
      '',
      'Bill to Harbour Lane Cafe (att Marco)',
      '',
      `Relief chef, week ending ${data.formatOffset(-1, 'd/M')}`,
      '',
      ...shifts.map(
        (shift) =>
          `${shift.date}   6am - ${shift.hours === 6 ? 12 : shift.hours - 6}pm`.padEnd(30) +
          `${shift.hours} hrs`,
      ),
      '',
      `Total hours ${totalHours} x $${rate / 100}/hr = ${formatMoney(totalHours * rate)}`,
      `Reimburse herbs + cream (receipt in till) ${formatMoney(groceries)}`,
      '-'.repeat(48),
      `ALL UP ${formatMoney(total)}`,
      '(no gst)',
      '-'.repeat(48),
      '',
      `Pls pay by ${data.formatOffset(7, 'EEEE do MMM')}`,
      `PayID ${data.mobile}`,
      '',
      'Cheers',
      data.person.split(' ')[0],
    ];
    return {
      expected: {
        invoiceNumber: null,
        supplierName: [data.person],
        bsb: null,
        accountNumber: null,
        amountCents: total,
        gstCents: [0, null],
        dueDate: data.formatOffset(7, 'yyyy-MM-dd'),
      },
      pages: [[`<pre style="font:10.5pt/1.35 DejaVu Sans Mono">${lines.join('\n')}</pre>`]],
    };
  },
};
