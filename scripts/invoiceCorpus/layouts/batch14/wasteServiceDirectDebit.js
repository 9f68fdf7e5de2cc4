const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderBox,
  renderColumns,
  renderLines,
  renderRight,
  renderSlip,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Waste Services',
  build: (data) => {
    const invoiceNumber = `2${data.serial}${data.drawDigits(2)}`;
    const services = [
      ['660L General Waste', 3850],
      ['1100L Cardboard', 2200],
      ['120L Food Organics', 1650],
    ];
    const items = Array.from({ length: 12 }, (_, index) => ({
      name: services[index % 3][0],
      price: services[index % 3][1],
      quantity: data.drawInteger(1, 3),
      date: data.formatOffset(Math.floor(index / 3) * 7 - 26, 'dd/MM/yy'),
    }));
    const subtotal = items.reduce((sum, item) => sum + item.price * item.quantity, 0) + 1200;
    const gst = subtotal / 10;
    return {
      expected: {
        invoiceNumber,
        bsb: null,
        accountNumber: null,
        amountCents: subtotal + gst,
        gstCents: gst,
      },
      style: 'font-size:8.5pt;--accent:#2f6b2f',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h1 style="color:var(--accent)"><i>${data.name}</i></h1>`,
              `${data.company} ABN ${data.abn}`,
              `Locked Bag ${data.drawDigits(3)}, ${data.suburb}`,
              `Customer Service ${data.phone}`,
            ),
            renderRight(
              '<h1>TAX INVOICE</h1>',
              `Service Agreement ${data.drawDigits(3)}-${data.drawDigits(3)}`,
            ),
          ),
          renderBlock(
            'margin:22px 60px',
            data.payer.name.toUpperCase(),
            data.payer.address.toUpperCase(),
          ),
          renderStrip(
            {
              'Account Number': data.customerNumber,
              'Invoice Number': invoiceNumber,
              'Invoice Date': data.formatIssued(),
              'Payment Due': data.formatDue(),
              'Invoice Total': formatMoney(subtotal + gst),
            },
            'banded grid centred',
          ),
          '<b>Site 001: 14 Harbour Lane, Pyrmont</b>',
          renderTable(
            'shaded',
            ['Date', 'Docket', 'Service', 'Lifts', 'Rate', 'Ex GST', 'GST', 'Inc GST'],
            [
              ...items,
              { name: 'Bin rental', price: 1200, quantity: 1, date: data.formatIssued('dd/MM/yy') },
            ].map(({ date, name, quantity, price }) => [
              date,
              data.drawDigits(7),
              name,
              quantity,
              ...[
                price,
                price * quantity,
                (price * quantity) / 10,
                (price * quantity * 11) / 10,
              ].map(formatNumber),
            ]),
          ),
          renderTotals({
            'Charges excluding GST': subtotal,
            GST: gst,
            'Charges including GST': subtotal + gst,
          }),
          `<p>From ${data.formatOffset(45, 'd MMMM yyyy')} rates will rise by 4.2% to reflect the NSW waste levy. Contaminated recycling is charged as general waste.</p>`,
          renderSlip(
            renderColumns(
              renderBlock(
                'width:380px',
                '<h3>DIRECT DEBIT - NO ACTION REQUIRED</h3>',
                `${formatMoney(subtotal + gst)} will be debited from your nominated account ending in ${data.drawDigits(3)} on ${data.formatDue()}. A $15.00 fee applies to dishonoured payments.`,
              ),
              renderBox(
                '<b>BPAY</b>',
                `Biller Code: ${data.drawDigits(6)}`,
                `Ref: ${data.customerNumber}${data.drawDigits(1)}`,
              ),
            ),
          ),
        ],
      ],
    };
  },
};
