const markup = require('../../markup');

const { formatMoney } = markup;

module.exports = {
  trade: 'Sound & Lighting',
  build: (data) => {
    const invoiceNumber = `000${data.serial.slice(0, 3)}`;
    const names = [
      'Powered speaker hire',
      'Sound tech, band room',
      'LED wash lights',
      'Foldback wedges',
      'Bump in / bump out',
    ];
    const items = data.items.map((item, index) => ({ ...item, name: names[index] }));
    const depositCents = Math.min(data.deposit, data.subtotal);
    const amountCents = data.total - depositCents;
    return {
      expected: {
        invoiceNumber,
        amountCents,
        supplierName: [data.name],
        bsb: null,
        accountNumber: null,
      },
      style: 'font:9.5pt/1.5 Liberation Sans',
      pages: [
        [
          markup.renderColumns(
            `<b>${data.name}</b><br>${data.email} | ${data.mobile}<br>ABN: ${data.abn}`,
            markup.renderRight(
              `<b>Tax Invoice #${invoiceNumber}</b>`,
              '<br><b>Issue date</b>',
              data.formatIssued('d MMM yyyy'),
            ),
          ),
          '<div style="border-top:5px solid #70767c;margin:24px 0"></div><h1>Beer garden live music weekend</h1><p>Thanks for booking with us. Deposit received, with the remainder payable by card at the link below.</p>',
          markup.renderStrip({
            Customer: `${data.payer.name}<br>${data.payer.address}`,
            'Invoice Details': `PDF created ${data.formatOffset(2, 'd MMMM yyyy')}<br>${formatMoney(data.total)}<br>Service date ${data.formatOffset(4, 'd MMMM yyyy')}`,
            Deposit: `Due ${data.formatOffset(1, 'd MMM yyyy')}<br>${formatMoney(depositCents)}`,
            Balance: `Due ${data.formatDue('d MMM yyyy')}<br>${formatMoney(amountCents)}`,
          }),
          markup.renderItems(items, 'lined', ['Items', 'Quantity', 'Price', 'Amount']),
          markup.renderTable(
            'figures',
            ['', ''],
            [
              ['Subtotal', formatMoney(data.subtotal)],
              ['GST', formatMoney(data.gst)],
              ['<h2>Total</h2>', `<h2>${formatMoney(data.total)}</h2>`],
            ],
          ),
          markup.renderTable(
            'figures lined',
            ['', ''],
            [
              [
                `<b>Deposit</b><br>Paid • ${data.formatOffset(1, 'd MMM yyyy')} (Visa ${data.drawDigits(4)})`,
                formatMoney(depositCents),
              ],
              [
                `<b>Balance</b><br>Unpaid • Due on ${data.formatDue('d MMM yyyy')}`,
                formatMoney(amountCents),
              ],
            ],
          ),
          markup.renderFooter(
            markup.renderColumns(
              `<b>Pay online</b><br>To pay your invoice go to https://pay.example/u/${data.drawDigits(8)}`,
              'Page 1 of 1',
            ),
          ),
        ],
      ],
    };
  },
};
