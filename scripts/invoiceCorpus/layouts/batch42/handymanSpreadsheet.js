const { formatNumber, renderCentred, renderFooter, renderTable } = require('../../markup');

const JOBS = [
  ['Rm 3', 'Rehang sliding door'],
  ['Rm 5', 'Patch wall behind bed'],
  ['Rm 16', 'Reseal shower screen'],
  ['Laundry', 'New shelving'],
  ['Pool', 'Replace gate latch'],
];

module.exports = {
  trade: 'Property Maintenance',
  build: (data) => {
    const invoiceNumber = `HL-${data.formatIssued('yyMM')}`;
    const lines = JOBS.map(([room, job], index) => {
      const [hours, materials] = [data.drawInteger(2, 8) / 2, data.drawInteger(60, 1400) * 10];
      const amount = hours * 6500 + materials;
      const cells = [data.formatOffset(index * 4 - 19, 'd-MMM'), room, job, hours];
      return {
        amount,
        cells: [...cells, formatNumber(materials), `$ &nbsp; ${formatNumber(amount)}`],
      };
    });
    const subtotal = lines.reduce((sum, line) => sum + line.amount, 0);
    const gstCents = subtotal / 10;
    const amountCents = subtotal + gstCents;
    const rows = [
      ['Invoice to', '', data.payer.name, '', 'Inv #', invoiceNumber],
      [
        '',
        '',
        data.payer.address.replace('<br>', ', '),
        '',
        'Date',
        data.formatIssued('d/MM/yyyy'),
      ],
      ['', '', '', '', 'Hourly rate', '$ &nbsp; 65.00'],
      ['&nbsp;'],
      ['Date', 'Where', 'Work done', 'Hrs', 'Materials', 'Total'].map(
        (heading) => `<b>${heading}</b>`,
      ),
      ...lines.map((line) => line.cells),
      ...Array.from({ length: 4 }, () => ['', '', '', '', '', '$ &nbsp; &nbsp; -']),
      ['', '', '', '', 'Sub total', `$ &nbsp; ${formatNumber(subtotal)}`],
      ['Bank', data.bank, '', '', 'plus gst', `$ &nbsp; ${formatNumber(gstCents)}`],
      [
        'BSB',
        data.bsb,
        '',
        '',
        '<b>TO PAY</b>',
        `<b style="background:#ff0">$ &nbsp; ${formatNumber(amountCents)}</b>`,
      ],
      ['Acct', data.account],
      ['Name', '', data.person],
    ].map((cells) => Array.from({ length: 6 }, (_, index) => cells[index] ?? ''));
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        dueDate: null,
        supplierName: [data.name, data.person],
      },
      style: 'font:9.5pt Liberation Sans',
      pages: [
        [
          renderCentred('<small>Sheet1</small>'),
          `<h3 style="margin-top:24px">TAX INVOICE</h3><b>${data.person} T/A ${data.name}</b><br>ABN ${data.abn.replace(/ /g, '')} &nbsp; &nbsp; Mob ${data.mobile.replace(/ /g, '')}`,
          renderTable('grid', [], rows),
          'Hardware receipts left with reception',
          renderFooter(renderCentred('<small>Page 1</small>')),
        ],
      ],
    };
  },
};
