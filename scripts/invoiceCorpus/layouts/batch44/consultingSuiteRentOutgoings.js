const { addMonths, endOfMonth, format, startOfMonth } = require('date-fns');

const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFilled,
  renderPairs,
  renderSlip,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Commercial Property',
  build: (data) => {
    const invoiceNumber = `1${data.serial}`;
    const periodStart = startOfMonth(addMonths(data.issueDate, 1));
    const period = `${format(periodStart, 'dd/MM/yy')} - ${format(endOfMonth(periodStart), 'dd/MM/yy')}`;
    const charges = {
      'Base Rent': data.drawInteger(32000, 68000) * 10,
      'Budgeted Outgoings': data.drawInteger(4000, 9000) * 10,
      'Car Parking (2 bays)': 44000,
      'Signage Licence': 6500,
    };
    const netCents = Object.values(charges).reduce((sum, cents) => sum + cents, 0);
    const gstCents = netCents / 10;
    const amountCents = netCents + gstCents;
    const ownerAbn = data.drawAbn();
    const formatAmounts = (cents) => [cents, cents / 10, cents + cents / 10].map(formatNumber);
    const rows = Object.entries(charges).map(([name, cents]) => [
      name,
      period,
      ...formatAmounts(cents),
    ]);
    return {
      // The agent issues the invoice on the landlord's behalf, so either identifies the supplier.
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        supplierName: [data.company, data.holdingCompany],
        supplierAbn: [data.abn, ownerAbn].map((abn) => abn.replace(/ /g, '')),
        dueDate: format(periodStart, 'yyyy-MM-dd'),
      },
      style: 'font-size:9pt;--accent:#16283c',
      pages: [
        [
          renderFilled(
            `<h2>${data.company}</h2>`,
            `Licensed Real Estate Agents | ABN ${data.abn} | ${data.street}, ${data.suburb} | ${data.phone}`,
          ),
          renderColumns(
            `<br>${data.payer.name}<br>${data.payer.address}`,
            `<h2>Tax Invoice</h2>${renderPairs({ 'Tax Invoice No': invoiceNumber, 'Date Raised': data.formatIssued(), 'Tenant Code': `HARB${data.drawDigits(2)}`, Manager: data.person })}`,
          ),
          renderPairs({
            '<b>Premises</b>': 'Ground floor consulting suite, 14 Harbour Lane, Pyrmont',
            '<b>On behalf of</b>': `${data.holdingCompany} ABN ${ownerAbn}`,
            '<b>Paid to</b>': format(endOfMonth(data.issueDate), 'dd/MM/yyyy'),
            '<b>Next review</b>': `${format(addMonths(periodStart, 5), 'dd/MM/yyyy')} (CPI)`,
          }),
          `<section>${renderTable('figures banded lined', ['Charge', 'Period', 'Net', 'GST', 'Gross'], [...rows, ['<b>Total this invoice</b>', '', ...formatAmounts(netCents)]])}</section>`,
          `<section>${renderStrip({ '90+ Days': '0.00', '60 Days': '0.00', '30 Days': '0.00', Current: formatNumber(amountCents), 'Total Payable': formatMoney(amountCents) }, 'grid centred')}</section>`,
          `<p>Rent is payable monthly in advance and must reach our trust account by <b>${format(periodStart, 'd MMMM yyyy')}</b>. Interest may be charged under your lease. We will never notify you of new bank details by email.</p>`,
          renderSlip(
            renderColumns(
              `<h3>Electronic Funds Transfer</h3>${data.company} Trust Account<br>BSB No: ${data.bsb} &nbsp; Account No: ${data.account}<br>Lodgement Ref: ${data.customerNumber}`,
              renderPairs({
                Tenant: data.payer.name,
                Remittance: formatMoney(amountCents),
                Cheque: '____________',
              }),
            ),
          ),
        ],
      ],
    };
  },
};
