const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Sourdough',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 4);
    const items = [
      ['Country white', 'Sliced 18mm, 1.2kg', 820, false],
      ['Milk buns', 'Pack of 6', 690, false],
      ['Croissant', 'Plain, butter', 290, true],
      ['Banana bread', '2kg loaf', 2400, true],
    ].map(([name, detail, price, isTaxable]) => ({
      name,
      detail,
      price,
      isTaxable,
      quantity: data.drawInteger(4, 36),
    }));
    const sumItems = (isTaxable) =>
      items
        .filter((item) => item.isTaxable === isTaxable)
        .reduce((sum, item) => sum + item.price * item.quantity, 0);
    const [taxable, exempt] = [sumItems(true), sumItems(false)];
    const total = taxable + exempt + taxable / 10;
    const rows = items.map((item, index) => [
      data.formatOffset(index - 5),
      `<b>${item.name}</b>`,
      item.detail,
      item.isTaxable ? 'GST' : 'GST free',
      item.quantity,
      formatNumber(item.price),
      formatNumber(item.price * item.quantity),
    ]);
    const renderTile = (background, label, value) =>
      renderBlock(
        `background:${background};padding:22px 12px;width:92px;text-align:center`,
        label,
        `<b>${value}</b>`,
      );
    return {
      expected: { invoiceNumber, amountCents: total, gstCents: taxable / 10 },
      style: 'font-size:9.5pt;--accent:#4f90bb',
      pages: [
        [
          renderLines(
            `<b>${data.company}</b>`,
            data.street,
            data.suburb,
            `+61 ${data.mobile.slice(1)}`,
            data.email,
            `ABN ${data.abn.replace(/ /g, '')}`,
          ),
          renderBlock(
            'font-size:20pt;color:var(--accent);margin-top:24px',
            `Tax Invoice ${invoiceNumber}`,
          ),
          renderColumns(
            renderLines('<b>INVOICE TO</b>', data.payer.name, data.payer.address),
            renderBlock(
              'display:flex',
              renderTile('#dce9f1', 'DATE', data.formatIssued()),
              renderTile('#4f90bb;color:#fff', 'PLEASE PAY', `A${formatMoney(total)}`),
              renderTile('#dce9f1', 'DUE DATE', data.formatDue()),
            ),
          ),
          renderTable(
            'banded',
            ['DATE', 'ACTIVITY', 'DESCRIPTION', 'GST', 'QTY', 'RATE', 'AMOUNT'],
            rows,
          ),
          renderColumns(
            '<small>Standing order changes by 1pm the day before, please.</small>',
            renderTotals(
              {
                SUBTOTAL: taxable + exempt,
                'GST TOTAL': taxable / 10,
                TOTAL: total,
                'TOTAL DUE': `<h2>A${formatMoney(total)}</h2>`,
              },
              formatNumber,
            ),
          ),
          renderRight('THANK YOU.'),
          '<b>BAS SUMMARY</b>',
          renderTable(
            'banded figures',
            ['RATE', 'GST', 'NET'],
            [
              ['GST @ 10%', formatNumber(taxable / 10), formatNumber(taxable)],
              ['GST @ 0%', '0.00', formatNumber(exempt)],
            ],
          ),
          renderFooter(
            renderCentred(
              `<small>Direct deposit: ${data.bank} | BSB ${data.bsb} | Account No. ${data.account}</small>`,
            ),
          ),
        ],
      ],
    };
  },
};
