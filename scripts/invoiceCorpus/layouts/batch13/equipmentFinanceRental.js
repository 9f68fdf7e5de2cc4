const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderBox,
  renderCentred,
  renderColumns,
  renderFooter,
  renderPairs,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Equipment Finance',
  build: (data) => {
    const rental = data.drawInteger(2200, 8900) * 10;
    const subtotal = rental + 1850 + 400;
    const gst = subtotal / 10;
    const invoiceNumber = `RNT/${data.drawDigits(7)}`;
    const instalmentNumber = data.drawInteger(4, 44);
    return {
      expected: {
        invoiceNumber,
        amountCents: subtotal + gst,
        gstCents: gst,
        bsb: null,
        accountNumber: null,
      },
      style: 'font:8.5pt/1.5 DejaVu Sans Mono',
      pages: [
        [
          renderCentred(
            '<h2>RENTAL TAX INVOICE</h2>',
            'FOR YOUR RECORDS - PAYMENT BY DIRECT DEBIT',
          ),
          renderColumns(
            renderBlock(
              'margin:24px',
              data.payer.name,
              `ABN ${data.payer.abn}`,
              data.payer.address,
            ),
            renderPairs({
              'Agreement No': `: 0${data.customerNumber}-001`,
              'Invoice Ref': `: ${invoiceNumber}`,
              'Tax Point': `: ${data.formatIssued('dd.MM.yyyy')}`,
              'Rental Due': `: ${data.formatDue('dd.MM.yyyy')}`,
            }),
          ),
          '<hr>',
          renderPairs({
            Equipment: '3 group espresso machine and 2 grinders',
            'Serial No': `LM${data.drawDigits(6)}`,
            'Supplied by': 'Crema Machinery Pty Ltd',
            'Minimum term': '48 months',
          }),
          '<hr>',
          renderTable(
            'figures',
            ['Charge', 'Excl GST', 'GST', 'Incl GST'],
            [
              [`Rental ${instalmentNumber} of 48`, rental],
              ['Equipment protection', 1850],
              ['Account keeping fee', 400],
              ['<b>Total instalment AUD</b>', subtotal],
            ].map(([name, amount]) => [
              name,
              formatNumber(amount),
              formatNumber(amount / 10),
              formatNumber(amount + amount / 10),
            ]),
          ),
          renderBox(
            'The total will be drawn on the rental due date from YOUR account:',
            `${data.payer.name} &nbsp; BSB 062-XXX &nbsp; A/C XXXXX${data.drawDigits(3)}`,
            'Please ensure cleared funds are available. Dishonour fee $35.00.',
          ),
          `<p>Remaining rentals after this instalment: ${formatMoney((48 - instalmentNumber) * rental)} excl GST. This is not a payout figure. Title to the equipment remains with the Owner and is registered on the PPSR.</p>`,
          renderFooter(
            renderCentred(
              `<small>${data.company} ABN ${data.abn} Australian Credit Licence 3${data.drawDigits(5)}<br>GPO Box 2210 ${data.suburb} &nbsp; Client Services 1300 975 710</small>`,
            ),
          ),
        ],
      ],
    };
  },
};
