const { addMonths, endOfMonth, format, startOfMonth } = require('date-fns');

const {
  formatMoney,
  renderColumns,
  renderFilled,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Commercial Realty',
  build: (data) => {
    const periodStart = startOfMonth(addMonths(data.issueDate, 1));
    const period = [periodStart, endOfMonth(periodStart)]
      .map((date) => format(date, 'dd/MM/yy'))
      .join(' - ');
    const charges = [
      ['Base Rent', data.drawInteger(5200, 8900) * 100],
      ['Outgoings on Account', data.drawInteger(6000, 14000) * 10],
      ['Grease Trap Recovery', 14500],
    ];
    const subtotal = charges.reduce((sum, [, cents]) => sum + cents, 0);
    const gst = subtotal / 10;
    const [ownerAbn, tenantReference] = [data.drawAbn(), data.customerNumber.slice(0, 6)];
    return {
      // The owner supplies the premises and the agent issues the invoice, so either identity is valid.
      expected: {
        invoiceNumber: data.serial,
        supplierName: [data.company, data.holdingCompany],
        supplierAbn: [data.abn, ownerAbn].map((abn) => abn.replace(/ /g, '')),
        amountCents: subtotal + gst,
        gstCents: gst,
        dueDate: format(periodStart, 'yyyy-MM-dd'),
      },
      style: 'font:10.5pt/1.3 Nimbus Sans Narrow;--accent:#222',
      pages: [
        [
          renderColumns(
            renderFilled(`<h1>${data.name}</h1>`),
            renderRight(
              data.company,
              `ABN ${data.abn}`,
              `${data.street}, ${data.suburb}`,
              `(w) ${data.phone}`,
              `Licence ${data.drawDigits(8)}`,
            ),
          ),
          renderColumns(
            renderLines(data.payer.name, data.payer.address),
            renderLines(
              '<h2>Tax Invoice</h2>',
              renderPairs({
                'Invoice #': data.serial,
                Created: data.formatIssued(),
                'Tenant Ref': tenantReference,
              }),
            ),
          ),
          renderPairs({
            '<b>Premises</b>': 'Shop 1, 14 Harbour Lane, Pyrmont',
            '<b>Issued on behalf of</b>': `${data.holdingCompany} ABN ${ownerAbn}`,
            '<b>Rent paid to</b>': format(endOfMonth(data.issueDate), 'dd/MM/yyyy'),
          }),
          renderTable(
            'figures banded lined',
            ['Details', 'Period', 'Net', 'GST', 'Gross'],
            [...charges, ['<b>Total</b>', subtotal]].map(([name, cents], index) => [
              name,
              index < 3 ? period : '',
              ...[cents, cents / 10, cents + cents / 10].map(formatMoney),
            ]),
          ),
          renderTotals({
            'Arrears brought forward': 0,
            [`Total payable by ${format(periodStart, 'd MMMM yyyy')}`]: subtotal + gst,
          }),
          '<p>Rent is payable monthly in advance. Interest accrues on late payments under your lease. We will never advise a change of bank details by email.</p>',
          renderSlip(
            '<h3>Remittance Advice</h3>',
            renderColumns(
              renderPairs({
                'Account Name': `${data.name} Trust Account`,
                'BSB / Account': `${data.bsb} / ${data.account}`,
                Reference: tenantReference,
              }),
              renderPairs(
                {
                  Tenant: data.payer.name,
                  Invoice: data.serial,
                  Amount: formatMoney(subtotal + gst),
                },
                'grid',
              ),
            ),
          ),
        ],
      ],
    };
  },
};
