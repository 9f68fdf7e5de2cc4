const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderTable,
} = require('../../markup');

const NAMES = [
  'Quarterly general pest treatment',
  'Bed bug inspection',
  'Rodent bait station service',
  'Spider treatment, carports',
  'Kitchen gel baiting',
];

module.exports = {
  trade: 'Pest Solutions',
  build: (data) => {
    const invoiceNumber = `000${data.serial.slice(0, 3)}-R-0004`;
    const total = formatMoney(data.total);
    const renderSection = (...lines) =>
      renderBlock('border-top:1px solid #ccc;padding-top:12px;width:210px', ...lines);
    const rows = data.items.map((item, index) => [
      NAMES[index],
      1,
      formatMoney(item.amount + item.gst),
      formatMoney(item.amount + item.gst),
    ]);
    return {
      expected: { invoiceNumber, supplierName: [data.name], bsb: null, accountNumber: null },
      style: 'font:9pt/1.6 Liberation Sans;color:#30363b',
      pages: [
        [
          renderColumns(
            `<b>${data.name}</b><br>${data.street}, ${data.suburb} Australia<br>${data.email} | ${data.mobile}<br>ABN: ${data.abn}`,
            renderRight(
              `<b>Tax Invoice #${invoiceNumber}</b>`,
              '<br><b>Issue date</b>',
              data.formatIssued('d MMM yyyy'),
            ),
          ),
          '<div style="height:5px;background:#6b7680;margin:26px 0"></div><h1>Accommodation pest program</h1><p>Thanks again. Treatment sheets are in the folder at reception. Next visit is booked for three months from now.</p>',
          renderColumns(
            renderSection('<b>Customer</b>', data.payer.name, data.payer.address),
            renderSection(
              '<b>Invoice Details</b>',
              `PDF created ${data.formatOffset(1, 'd MMMM yyyy')}`,
              total,
              `Service date ${data.formatOffset(-1, 'd MMMM yyyy')}`,
            ),
            renderSection('<b>Payment</b>', `Due ${data.formatDue('d MMMM yyyy')}`, total),
          ),
          renderTable(
            'figures lined',
            ['Items', 'Quantity', 'Price', 'Amount'],
            [
              ...rows,
              ['Subtotal', '', '', total],
              ['Included GST', '', '', formatMoney(data.gst)],
              ['<h2>Total Due</h2>', '', '', `<h2>${total}</h2>`],
            ],
          ),
          renderFooter(
            renderColumns(
              renderLines(
                '<b>Pay online</b>',
                `To pay your invoice go to https://pay.example/u/Kq${data.drawDigits(4)}Tz`,
                'Or open the camera on your mobile device and place the QR code in the camera’s view.',
              ),
              'Page 1 of 1',
            ),
          ),
        ],
      ],
    };
  },
};
