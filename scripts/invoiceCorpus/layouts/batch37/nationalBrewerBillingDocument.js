const { addMonths, endOfMonth, format } = require('date-fns');

const markup = require('../../markup');

const { formatNumber } = markup;

module.exports = {
  trade: 'Breweries',
  build: (data) => {
    const invoiceNumber = `90${data.drawDigits(3)}${data.serial}`;
    const products = { 'DRAUGHT 49.5L': 36240, 'MID 3.5% 49.5L': 26810, 'CIDER 49.5L': 33120 };
    const items = Object.entries(products).map(([name, price]) => ({
      name,
      price,
      quantity: data.drawInteger(2, 9),
    }));
    const kegCount = items.reduce((sum, item) => sum + item.quantity, 0);
    const grossCents = items.reduce((sum, item) => sum + item.quantity * item.price, 0);
    const netCents = grossCents - kegCount * 2500 + kegCount * 890;
    const gstCents = netCents / 10;
    const amountCents = netCents + gstCents;
    const rows = items.map((item, index) => [
      `0000${index + 1}0`,
      `1${data.drawDigits(5)}`,
      item.name,
      `${item.quantity} KEG`,
      formatNumber(item.price),
      '25.00-',
      formatNumber(item.quantity * (item.price - 2500)),
    ]);
    const dueDate = format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd');
    return {
      expected: { invoiceNumber, amountCents, gstCents, dueDate },
      style: 'font:9.5pt Liberation Sans Narrow',
      pages: [
        [
          `<div style="text-align:right;font:bold 20pt C059;color:#0d3b2e">${data.name.toUpperCase()}</div><h2>Tax Invoice</h2><hr>`,
          markup.renderColumns(
            `<b>Bill-to party</b><br>${data.payer.name}<br>${data.payer.address}<br>ABN ${data.payer.abn}<p><b>Ship-to party</b> ${data.customerNumber}<br>Cellar drop before 10:00</p>`,
            markup.renderBox(
              '<b>Information</b>',
              markup.renderPairs({
                'Number/Date': `${invoiceNumber} / ${data.formatIssued('dd.MM.yyyy')}`,
                'Delivery note no./Date': `80${data.drawDigits(7)} / ${data.formatOffset(-1, 'dd.MM.yyyy')}`,
                'Order number/Date': `2${data.drawDigits(7)} / ${data.formatOffset(-3, 'dd.MM.yyyy')}`,
                'Payer account': data.customerNumber,
                'Terms of payment': '30 days EOM',
                Currency: 'AUD',
              }),
            ),
          ),
          markup.renderTable(
            'lined',
            ['Item', 'Material', 'Description', 'Quantity', 'List price', 'Deal/unit', 'Net value'],
            rows,
          ),
          markup.renderTotals(
            {
              'Items total': grossCents - kegCount * 2500,
              'Delivery charge': kegCount * 890,
              'Net amount': netCents,
              'Output tax (GST) 10.000 %': gstCents,
              'Final amount': amountCents,
            },
            formatNumber,
          ),
          markup.renderTable(
            'grid centred',
            ['Returnables', 'Opening', 'Delivered', 'Returned', 'Balance'],
            [['Keg 49.5L', 31, kegCount, 12, 19 + kegCount]],
          ),
          '<p>Prices include excise. Kegs remain our property at all times and may not be refilled.</p>',
          markup.renderFooter(
            `<hr><small>${markup.renderColumns(`${data.company}<br>ABN ${data.abn}<br>${data.street}, ${data.suburb}`, `Credit services ${data.phone}<br>${data.email}`, `Bank: ${data.bank}<br>BSB/Account: ${data.bsb} / ${data.account}`, `BPAY Biller Code ${data.drawDigits(5)}<br>Ref ${data.customerNumber}6`)}</small>`,
          ),
        ],
      ],
    };
  },
};
