const { formatMoney, renderColumns, renderFooter, renderTable } = require('../../markup');

const REPAIRS = [
  '18" diamond cut, gutter rash (BMW X3)',
  'Straighten buckle (Audi A3)',
  'Respray gloss black (Ranger)',
];

module.exports = {
  trade: 'Mag Repairs',
  build(data) {
    const invoiceNumber = `HL${data.formatIssued('ddMMyy')}`;
    const prices = REPAIRS.map(() => data.drawInteger(24, 70) * 500);
    const total = prices[0] * 2 + prices[1] + prices[2] * 4;
    const rows = [2, 1, 4].map((quantity, index) => [
      `${quantity} x ${REPAIRS[index]}`,
      `$${prices[index] / 100} ea`,
      `$${(quantity * prices[index]) / 100}`,
    ]);
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name],
        amountCents: total,
        gstCents: null,
        dueDate: data.formatOffset(7, 'yyyy-MM-dd'),
      },
      size: [216, 279],
      style: 'font:10pt/1.4 DejaVu Serif;--accent:#6a3d9a',
      pages: [
        [
          renderColumns(
            '<div style="border:1px dashed #aaa;color:#999;padding:9mm">Your logo here</div>',
            `<div style="text-align:right"><div style="font:bold 30pt URW Gothic;color:#b9a3d1">TAX INVOICE</div>INVOICE #${invoiceNumber}<br>DATE: ${data.formatIssued('MMMM d, yyyy').toUpperCase()}</div>`,
          ),
          renderColumns(
            `<b>TO:</b><br>${data.payer.name}<br>${data.payer.address}<br>ABN ${data.payer.abn}`,
            `<div style="width:75mm"><b>FOR:</b><br>Wheel repairs<br>P.O. # verbal - Steve</div>`,
          ),
          renderTable(
            'grid banded figures',
            ['DESCRIPTION', 'RATE', 'AMOUNT'],
            [
              ...rows,
              ['Pick up &amp; drop off', '', 'N/C'],
              ...Array(6).fill(['&nbsp;', '', '']),
              ['<i>All prices include GST</i>', '<b>TOTAL</b>', `<b>${formatMoney(total)}</b>`],
            ],
          ),
          `<p>Make all checks payable to ${data.name}<br>Payment is due within 7 days.<br>Direct deposit: ${data.bsb} / ${data.account} (${data.bank})</p><p>If you have any questions concerning this invoice, contact ${data.person.split(' ')[0]}, ${data.mobile}</p>`,
          renderFooter(
            `<center><b>THANK YOU FOR YOUR BUSINESS!</b><br><small>${data.street}, ${data.suburb} | ABN: ${data.abn}</small></center>`,
          ),
        ],
      ],
    };
  },
};
