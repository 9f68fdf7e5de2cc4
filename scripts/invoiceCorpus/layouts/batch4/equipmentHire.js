const {
  formatMoney,
  renderBox,
  renderColumns,
  renderFilled,
  renderItems,
  renderPairs,
  renderRight,
  renderSlip,
  renderStrip,
} = require('../../markup');

module.exports = {
  trade: 'Hire',
  build: (data) => ({
    expected: { invoiceNumber: `${data.serial}41-003` },
    style: 'font:9pt Liberation Sans Narrow;--accent:#b3261e',
    pages: [
      [
        renderColumns(
          renderFilled(`<h1>${data.name.toUpperCase()}</h1>`),
          renderRight('<h2>TAX INVOICE</h2>', `${data.company} ABN ${data.abn}`),
        ),
        renderColumns(
          renderBox('HIRER', data.payer.name, data.payer.address),
          renderBox('BRANCH 204', data.street, data.suburb, data.phone),
          renderPairs(
            {
              'Tax Inv No': `${data.serial}41-003`,
              'Inv Date': data.formatIssued('dd MMM yyyy'),
              'Hire Schedule': data.drawDigits(7),
              'Acct No': data.customerNumber,
              'Due Back': data.formatOffset(45, 'dd MMM yyyy'),
            },
            'grid',
          ),
        ),
        renderItems(data.items, 'banded', ['Equipment', 'Days', 'Day rate', 'Charge']),
        renderStrip(
          {
            'Hire charges': formatMoney(data.subtotal - 1500),
            'Damage waiver': '$15.00',
            'Total ex GST': formatMoney(data.subtotal),
            GST: formatMoney(data.gst),
            'Total inc GST': formatMoney(data.total),
          },
          'grid centred shaded',
        ),
        renderSlip(
          '<b>REMITTANCE ADVICE</b>',
          renderColumns(
            renderPairs({ Bank: data.bank, BSB: data.bsb, 'Acct No': data.account }),
            renderPairs({
              'Acct No': data.customerNumber,
              'Payable by': data.formatDue('dd MMM yyyy'),
              'Amount paid': '$ __________',
            }),
          ),
        ),
      ],
    ],
  }),
};
