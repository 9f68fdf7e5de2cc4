const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFooter,
  renderTable,
} = require('../../markup');

const PRODUCTS = [
  ['COPY PAPER A4 80GSM CTN5', 3450, 10],
  ['COFFEE BEANS 1KG', 3290, 0],
  ['TONER CART CYAN HY', 14900, 10],
  ['UHT MILK FULL CREAM 1L CTN10', 2380, 0],
  ['EASEL PAD SELF STICK', 5620, 10],
  ['HAND TOWEL SLIM CTN16', 4760, 10],
];

module.exports = {
  trade: 'Office Products',
  build: (data) => {
    const invoiceNumber = `${data.serial}${data.drawDigits(2)}-01`;
    const items = PRODUCTS.map(([name, price, taxPercent]) => {
      const quantity = data.drawInteger(1, 5);
      return {
        name,
        price,
        quantity,
        net: price * quantity,
        gst: (price * quantity * taxPercent) / 100,
      };
    });
    const sumField = (field) => items.reduce((sum, item) => sum + item[field], 0);
    const [net, gstCents] = [sumField('net'), sumField('gst')];
    const rows = items.map((item) => [
      `${data.drawDigits(7)} &ensp; ${item.name}${item.gst ? '' : ' *'}`,
      item.quantity,
      item.quantity,
      ...[item.price, item.net, item.gst, item.net + item.gst].map(formatNumber),
    ]);
    return {
      expected: { invoiceNumber, amountCents: net + gstCents, gstCents },
      size: [297, 210],
      style: 'font:9.5pt Liberation Sans Narrow;--accent:#a3182a',
      pages: [
        [
          renderColumns(
            `<h2 style="color:var(--accent)">${data.company}</h2>ACN ${data.abn.slice(3)} &ensp; ABN ${data.abn}<br>${data.street}, ${data.suburb}<br>Tel ${data.phone}`,
            `<b>Sold to</b><br>${data.payer.name}<br>${data.payer.address}`,
            '<h2>TAX INVOICE / DELIVERY DOCKET</h2>Customer copy &ensp; Run 14 &ensp; Drop 22',
          ),
          `<table class="table grid centred"><tr><th>Account No<th>Cost Centre<th>Web Order<th>Order Date<th>Inv Date<th>Inv No<th>Trading Terms
          <tr><td>${data.customerNumber}<td>STUDIO<td>W${data.drawDigits(7)}<td>${data.formatOffset(-2, 'dd/MM/yy')}<td>${data.formatIssued('dd/MM/yy')}<td>${invoiceNumber}<td>${data.termDays} days from invoice</table>`,
          renderTable(
            'banded figures',
            [
              'Code / Description',
              'Ordered',
              'Supplied',
              'Unit ex GST',
              'Ext ex GST',
              'GST',
              'Ext inc GST',
            ],
            rows,
          ),
          '* denotes GST free supply',
          renderFooter(
            renderColumns(
              `<b>Direct credit</b><br>BSB/Account: ${data.bsb} / ${data.account}<br>Ref: ${data.customerNumber}`,
              `<b>BPAY</b><br>Biller Code: ${data.drawDigits(6)}<br>Ref: ${data.customerNumber}4`,
              'Received in good order by<br><br>______________________',
              `<table class="figures totals grid"><tr><td>Taxable goods<td>${formatMoney(gstCents * 10)}<tr><td>GST free goods<td>${formatMoney(net - gstCents * 10)}
              <tr><td>GST payable<td>${formatMoney(gstCents)}<tr><td>Invoice value<td>${formatMoney(net + gstCents)}</table>`,
            ),
          ),
        ],
      ],
    };
  },
};
