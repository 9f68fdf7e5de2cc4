const { formatNumber, renderTable } = require('../../markup');

module.exports = {
  trade: 'Cleaning',
  build: (data) => ({
    expected: { supplierName: [data.name, data.person], invoiceNumber: data.serial.slice(2) },
    pages: [
      [
        renderTable(
          'grid',
          ['TAX INVOICE', '', '', ''],
          [
            ['Business:', data.name, 'Invoice', data.serial.slice(2)],
            ['Contact:', data.person, 'Date', data.formatIssued('d-MMM-yy')],
            ['A.B.N', data.abn, 'Last day to pay', data.formatDue('d-MMM-yy')],
            ['Customer:', data.payer.name, '', ''],
            ...data.items.map((item, index) => [
              data.formatOffset(-7 * index - 1, 'd-MMM'),
              item.name,
              '',
              `$ &nbsp; ${formatNumber(item.amount)}`,
            ]),
            ['', '', 'Total', `$ &nbsp; ${formatNumber(data.subtotal)}`],
            ['', '', '10%', `$ &nbsp; ${formatNumber(data.gst)}`],
            ['', '', 'Final total', `$ &nbsp; ${formatNumber(data.total)}`],
            ['Bank details', 'BSB', 'Account', ''],
            [data.bank, data.bsb.replace('-', ''), data.account, ''],
          ],
        ),
      ],
    ],
  }),
};
