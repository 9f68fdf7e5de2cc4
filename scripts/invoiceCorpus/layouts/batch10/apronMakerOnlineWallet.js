const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderLines,
  renderPairs,
  renderRight,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Aprons',
  build: (data) => {
    const invoiceNumber = `0${data.serial.slice(0, 3)}`;
    const total = data.subtotal + 1895;
    const products = [
      'Canvas bib apron - olive',
      'Denim waist apron',
      'Logo embroidery',
      'Leather strap set',
      'Linen tea towels',
    ];
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents: total,
        gstCents: null,
        bsb: null,
        accountNumber: null,
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      style: 'font:9pt/1.5 DejaVu Sans;color:#2c2e2f',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h2>${data.name}</h2>`,
              data.person,
              `${data.street}, ${data.suburb}`,
              `Phone: +61 ${data.mobile.slice(1)}`,
              `Tax ID: ${data.abn.replace(/ /g, '')}`,
              data.email,
            ),
            renderRight(
              '<h1 class="muted" style="font-weight:400">INVOICE</h1>',
              renderPairs({
                'Invoice No#': `: ${invoiceNumber}`,
                'Invoice Date': `: ${data.formatIssued('d MMM yyyy')}`,
                Reference: `: ${data.drawDigits(8)}`,
                'Due Date': ': Upon receipt',
              }),
              renderBlock(
                'margin-top:14px;border:1px solid #ccc;padding:12px;text-align:center',
                `<h2>${formatMoney(total)} AUD</h2>`,
                '<small>AMOUNT DUE</small>',
              ),
            ),
          ),
          renderBlock(
            'width:120mm',
            renderColumns(
              renderStacked('BILL TO', `${data.payer.name}<br>hello@harbourlane.example`),
              renderStacked('SHIP TO', `${data.payer.address}<br>Australia`),
            ),
          ),
          renderTable(
            'figures shaded lined',
            ['#&emsp;ITEMS & DESCRIPTION', 'QTY/HRS', 'PRICE', 'AMOUNT($)'],
            data.items.map((item, index) => [
              `${index + 1}&emsp;${products[index]}`,
              item.quantity,
              formatMoney(item.price),
              formatMoney(item.amount),
            ]),
          ),
          renderTotals({
            Subtotal: data.subtotal,
            Shipping: 1895,
            TOTAL: `${formatMoney(total)} AUD`,
          }),
          renderColumns(
            renderStacked(
              'NOTES TO CUSTOMER',
              `Thanks for your order! Tracking no. 33${data.drawDigits(10)}`,
            ),
            renderStacked('TERMS AND CONDITIONS', 'Custom items cannot be returned.'),
          ),
        ],
      ],
    };
  },
};
