const {
  formatMoney,
  formatNumber,
  renderCentred,
  renderFilled,
  renderFooter,
  renderPairs,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Bookkeeping',
  build: (data) => {
    const invoiceNumber = `BK${data.serial.slice(0, 4)}`;
    const tasks = [
      'Bank reconciliation',
      'Payroll and STP lodgement',
      'Enter supplier invoices',
      'Superannuation batch',
      'Prepare BAS, check GST codes',
      'Payment run',
    ];
    const hours = Array.from({ length: 16 }, () => data.drawInteger(2, 11) / 4);
    const totalHours = hours.reduce((sum, value) => sum + value, 0);
    const subtotal = totalHours * 8000 + 7000;
    const gst = subtotal / 10;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents: subtotal + gst,
        gstCents: gst,
      },
      style: 'font:10pt DejaVu Serif;--accent:#5d3a6e',
      pages: [
        [
          renderFilled(
            `<h2>${data.name}</h2>`,
            `${data.person}, Registered BAS Agent No. 2${data.drawDigits(7)}`,
          ),
          renderStrip(
            {
              'Tax Invoice No': invoiceNumber,
              Raised: data.formatIssued('dd-MMM-yy'),
              'Period Ending': data.formatOffset(-1, 'dd-MMM-yy'),
              'Payment Required By': data.formatDue('dd-MMM-yy'),
            },
            'grid centred shaded',
          ),
          renderPairs({
            Client: data.payer.name,
            'Client ABN': data.payer.abn,
            Address: data.payer.address,
          }),
          renderTable(
            'lined figures',
            ['Professional services', 'Hrs', 'Rate', 'Fee'],
            [
              [
                'Bookkeeping per attached timesheet',
                totalHours.toFixed(2),
                '80.00',
                formatNumber(totalHours * 8000),
              ],
              ['Software subscription on-charged', '', '', '70.00'],
            ],
          ),
          renderTotals({ 'Fees ex GST': subtotal, 'Add GST': gst, 'Fees inc GST': subtotal + gst }),
          '<br><h3>Remit to</h3>',
          renderStrip(
            { Bank: data.bank, Name: data.person, BSB: data.bsb, Account: data.account },
            'grid',
          ),
          renderFooter(
            renderCentred(
              `<small>${data.person} t/as ${data.name} | ABN ${data.abn} | ${data.mobile}</small>`,
              '<small>Liability limited by a scheme approved under Professional Standards Legislation</small>',
            ),
          ),
        ],
        [
          `<h2>Timesheet: ${data.payer.name}</h2>`,
          renderTable(
            'grid shaded',
            ['Date', 'Task', 'Hours', 'Value'],
            [
              ...hours.map((value, index) => [
                data.formatOffset(index * 2 - 31, 'dd-MMM-yy'),
                tasks[index % 6],
                value.toFixed(2),
                formatMoney(value * 8000),
              ]),
              ['', '<b>Total</b>', totalHours.toFixed(2), formatMoney(totalHours * 8000)],
            ],
          ),
          renderFooter(renderCentred('Page 2 of 2')),
        ],
      ],
    };
  },
};
