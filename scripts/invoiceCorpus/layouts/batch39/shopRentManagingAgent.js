const { addMonths, endOfMonth, format, startOfMonth } = require('date-fns');

const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFilled,
  renderPairs,
  renderSlip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Commercial Property',
  build: (data) => {
    const dueDate = startOfMonth(addMonths(data.issueDate, 1));
    const period = `${format(dueDate, 'dd/MM/yy')} - ${format(endOfMonth(dueDate), 'dd/MM/yy')}`;
    const charges = [
      ['Base rent', data.drawInteger(32000, 61000) * 10],
      ['Outgoings (budget)', data.drawInteger(4000, 9000) * 10],
      ['Promotion levy', 12500],
    ];
    const subtotal = charges.reduce((sum, [, amount]) => sum + amount, 0);
    const gstCents = subtotal / 10;
    const amountCents = subtotal + gstCents;
    const ownerAbn = data.drawAbn();
    const rows = [
      ...charges.map(([name, amount]) => [`${name} ${period}`, amount]),
      ['<b>Totals</b>', subtotal],
    ].map(([name, amount]) => [
      name,
      ...[amount, amount / 10, 0, amount + amount / 10].map(formatNumber),
    ]);
    return {
      expected: {
        invoiceNumber: data.serial,
        amountCents,
        gstCents,
        dueDate: format(dueDate, 'yyyy-MM-dd'),
        supplierName: [data.company, data.holdingCompany],
        supplierAbn: [data.abn, ownerAbn].map((abn) => abn.replace(/ /g, '')),
      },
      style: 'font:8.5pt DejaVu Serif;--accent:#17352b',
      pages: [
        [
          renderFilled(
            `<h2>${data.company}</h2>${data.street}, ${data.suburb} | ${data.phone}<br>ABN ${data.abn} | Licence No. ${data.drawDigits(7)}`,
          ),
          renderColumns(
            `<br>${data.payer.name}<br>${data.payer.address}`,
            `<h2>Tenant Tax Invoice</h2>${renderPairs({ 'Tax Invoice No': data.serial, Printed: data.formatIssued(), 'Tenant code': 'HARBO02', Manager: data.person })}`,
          ),
          renderPairs({
            '<b>Premises</b>': 'Ground floor shop, 14 Harbour Lane, Pyrmont',
            '<b>On behalf of</b>': `${data.holdingCompany} (ABN ${ownerAbn})`,
            '<b>Paid to</b>': format(endOfMonth(data.issueDate), 'dd/MM/yyyy'),
            '<b>Next review</b>': `${format(addMonths(dueDate, 5), 'dd/MM/yyyy')} (CPI)`,
          }),
          renderTable(
            'figures lined',
            ['Description', 'Ex GST', 'GST', 'Received', 'Outstanding'],
            rows,
          ),
          `<p>Rent is payable monthly in advance. Please ensure cleared funds reach our trust account on or before <b>${format(dueDate, 'd MMMM yyyy')}</b>. Interest accrues on arrears in accordance with your lease.</p>`,
          renderSlip(
            '<h3>Remittance advice</h3>',
            `<table class="table grid"><tr><th>Account name<th>BSB<th>Account<th>Bank ref<th>Total payable
            <tr><td>${data.name} Trust A/c<td>${data.bsb}<td>${data.account}<td>${data.customerNumber}<td>${formatMoney(amountCents)}</table>`,
          ),
        ],
      ],
    };
  },
};
