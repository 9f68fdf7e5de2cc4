const { addMonths, format, setDate } = require('date-fns');

const {
  formatNumber,
  renderColumns,
  renderRight,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Plaza',
  build: (data) => {
    const invoiceNumber = `0${data.serial}3`;
    const trustName = `${data.name} Unit Trust`;
    const legalName = `${data.holdingCompany} as trustee for ${trustName}`;
    const dueDate = setDate(addMonths(data.issueDate, 1), 1);
    const charges = {
      'Base rent': data.drawInteger(5200, 9800) * 100,
      'Outgoings estimate': data.drawInteger(9000, 16000) * 10,
      'Promotion levy': data.drawInteger(1500, 3000) * 10,
    };
    const netCents = Object.values(charges).reduce((sum, cents) => sum + cents, 0);
    const gstCents = netCents / 10;
    const amountCents = netCents + gstCents + data.previous;
    const formatAmounts = (cents) => [cents, cents / 10, cents + cents / 10].map(formatNumber);
    const rows = Object.entries(charges).map(([label, cents]) => [
      `${label}, ${format(dueDate, 'MMM yyyy')}`,
      ...formatAmounts(cents),
    ]);
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        dueDate: format(dueDate, 'yyyy-MM-dd'),
        supplierName: [data.name, data.holdingCompany, trustName, legalName],
      },
      style: 'font:11pt Liberation Sans Narrow;--accent:#444',
      pages: [
        [
          renderColumns(
            '<h1>Tenant Tax Invoice</h1>',
            renderRight(`<h2>${data.name}</h2>`, 'Centre Management', data.phone),
          ),
          renderColumns(
            `<b>Lessee</b><br>${data.payer.name}<br>${data.payer.address}<br>ABN ${data.payer.abn}`,
            `<table class="grid"><tr><td>Tenancy account</td><td>${data.customerNumber}</td></tr>
              <tr><td>Premises</td><td>Shop 14 (Pharmacy), 186 m²</td></tr>
              <tr><td>Tax invoice ref.</td><td>${invoiceNumber}</td></tr>
              <tr><td>Run date</td><td>${data.formatIssued()}</td></tr></table>`,
          ),
          `<p><b>Lessor:</b> ${legalName}, ABN ${data.abn}</p>`,
          renderTable(
            'figures banded lined',
            ['Charge', 'Net', 'GST', 'Gross'],
            [...rows, ['<b>Current charges</b>', ...formatAmounts(netCents)]],
          ),
          renderTotals({
            'Arrears, previously invoiced': data.previous,
            'Unallocated receipts': 0,
            'Total now owing': amountCents,
          }),
          `<p>Rent is payable monthly in advance. Your quarterly turnover figures and public liability certificate are still to be lodged. Next rent review: ${data.formatOffset(200)}.</p>`,
          renderSlip(
            '<b>Detach and return with payment</b>',
            `<table class="table grid centred"><tr><th>Tenancy account</th><th>Deposit to BSB</th><th>Deposit to A/c</th><th>Payable on</th><th>Remit $</th></tr>
            <tr><td>${data.customerNumber}</td><td>${data.bsb}</td><td>${data.account}</td><td>${format(dueDate, 'dd/MM/yyyy')}</td><td>${formatNumber(amountCents)}</td></tr></table>`,
          ),
        ],
      ],
    };
  },
};
