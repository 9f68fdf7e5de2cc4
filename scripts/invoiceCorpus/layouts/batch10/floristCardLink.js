const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Flowers',
  build: (data) => {
    const invoiceNumber = `000${data.serial.slice(0, 3)}`;
    const products = [
      'Counter arrangement',
      'Table posies',
      'Native bunch (large)',
      'Vase hire',
      'Local delivery',
    ];
    const renderSummary = (title, ...lines) =>
      renderBlock(
        'width:55mm;border-top:1px solid #ccc;padding-top:10px',
        `<b>${title}</b>`,
        ...lines,
      );
    return {
      expected: { invoiceNumber, bsb: null, accountNumber: null },
      style: 'font:9pt/1.5 Liberation Sans',
      pages: [
        [
          renderColumns(
            renderLines(
              `<b>${data.name}</b>`,
              `${data.street}, ${data.suburb} Australia`,
              `${data.email} | ${data.mobile}`,
              `ABN: ${data.abn.replace(/ /g, '')}`,
            ),
            renderRight(
              `<b>Tax Invoice #${invoiceNumber}</b>`,
              '<br><b>Issue date</b>',
              data.formatIssued('d MMM yyyy'),
            ),
          ),
          '<div style="height:6px;background:#7d8f83;margin:20px 0 28px"></div><h1>Weekly cafe flowers</h1><p>We appreciate your business.</p>',
          renderColumns(
            renderSummary(
              'Customer',
              data.payer.name,
              'hello@harbourlane.example',
              data.payer.address,
            ),
            renderSummary(
              'Invoice Details',
              `PDF created ${data.formatOffset(2, 'd MMMM yyyy')}`,
              formatMoney(data.total),
              `Date of service ${data.formatOffset(-2, 'd MMMM yyyy')}`,
            ),
            renderSummary(
              'Payment',
              `Due ${data.formatDue('d MMMM yyyy')}`,
              formatMoney(data.total),
            ),
          ),
          renderTable(
            'figures lined',
            ['Items', 'Quantity', 'Price', 'Amount'],
            [
              ...data.items.map((item, index) => [
                products[index],
                1,
                formatMoney(item.amount + item.gst),
                formatMoney(item.amount + item.gst),
              ]),
              [
                'Subtotal<br>GST included',
                '',
                '',
                `${formatMoney(data.total)}<br>${formatMoney(data.gst)}`,
              ],
            ],
          ),
          renderColumns('<h2>Total Due</h2>', `<h2>${formatMoney(data.total)}</h2>`),
          renderFooter(
            renderColumns(
              renderLines(
                '<b>Pay online</b>',
                `To pay your invoice go to https://pay.example/u/${data.drawDigits(4)}xKq`,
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
