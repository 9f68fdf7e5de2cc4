const { formatMoney, renderTable } = require('../../markup');

module.exports = {
  trade: 'Free Range Eggs',
  build: (data) => ({
    expected: {
      supplierName: [data.name, `J & M ${data.person.split(' ').at(-1)}`],
      invoiceNumber: data.serial.slice(2),
      amountCents: data.subtotal + 2200,
      gstCents: 200,
    },
    style: 'font-size:10.5pt',
    pages: [
      [
        renderTable(
          'grid',
          [],
          [
            [`<b>${data.name}</b>`, '', '', '<b>TAX INVOICE</b>'],
            [`J & M ${data.person.split(' ').at(-1)}`, '', 'Inv', data.serial.slice(2)],
            ['ABN', data.abn, 'Date', data.formatIssued('d-MMM-yy')],
            ['To', 'Harbour Lane Cafe', 'Due', data.formatDue('d-MMM-yy')],
            ['<b>Item</b>', '<b>Trays</b>', '<b>Each</b>', '<b>Total</b>'],
            ...data.items.map((item) => [
              'Eggs 700g (GST free)',
              item.quantity,
              formatMoney(item.price),
              formatMoney(item.amount),
            ]),
            ['Delivery', '', '', '$20.00'],
            ['', '', 'GST on delivery', '$2.00'],
            ['', '', '<b>To pay</b>', `<b>${formatMoney(data.subtotal + 2200)}</b>`],
            ['BSB', data.bsb.replace('-', ''), 'Acc No', data.account],
          ],
        ),
      ],
    ],
  }),
};
