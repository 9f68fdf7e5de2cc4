const {
  formatNumber,
  renderBlock,
  renderBox,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

const MATERIALS = [
  'SOD HYPOCHLORITE 12.5% 15L',
  'CAUSTIC CLEANER HD 20L',
  'CITRIC ACID ANHYD 25KG',
  'RINSE AID CONC 2X5L',
  'QUAT SANITISER 15L',
];

module.exports = {
  trade: 'Chemicals Australia',
  build: (data) => {
    const invoiceNumber = `90412${data.serial}`;
    const issued = data.formatIssued('dd.MM.yyyy');
    const renderHeader = (pageNumber) =>
      renderColumns(
        renderLines(
          `<h1 style="color:#b01c2e">${data.brand}</h1>`,
          `<p><small><u>${data.company}, ${data.suburb}</u></small></p>`,
          data.payer.name,
          data.payer.address,
          'AUSTRALIA',
        ),
        renderBox(
          renderBlock('background:#ccc;padding:3px', '<h2>Tax Invoice</h2>'),
          renderStacked('Number/Date', `${invoiceNumber} / ${issued}`),
          renderStacked(
            'Reference no./Date',
            `45000${data.serial.slice(0, 2)}118 / ${data.formatOffset(-4, 'dd.MM.yyyy')}`,
          ),
          renderStacked('Delivery note no./Date', `80377104 / ${issued}`),
          renderStacked('Customer no.', data.customerNumber),
          renderStacked('Your ABN', data.payer.abn),
          `Page ${pageNumber} of 2`,
        ),
      );
    const footer = renderFooter(
      '<hr>',
      `<small>${renderColumns(renderLines(data.company, `ABN ${data.abn}`), renderLines(data.street, data.suburb), renderLines(`Tel ${data.phone}`, '24h emergency 1800 160 401'), renderLines(`Bank: ${data.bank}`, `Bank key (BSB): ${data.bsb.replace('-', '')}`, `Bank acct: ${data.account}`))}</small>`,
    );
    return {
      expected: { invoiceNumber, supplierName: [data.company, data.brand] },
      style: 'font:9.5pt Liberation Sans',
      pages: [
        [
          renderHeader(1),
          renderPairs({
            Conditions: 'Currency AUD',
            'Terms of delivery': 'CPT Pyrmont',
            'Terms of payment': `Up to ${data.formatDue('dd.MM.yyyy')} without deduction`,
            'Gross weight': '214.600 KG',
          }),
          renderTable(
            'lined',
            ['Item', 'Material / Description', 'Qty', 'Price', 'Price unit', 'Value'],
            data.items.map((item, index) => [
              `0000${index + 1}0`,
              `${data.drawDigits(8)} ${MATERIALS[index]}<br>Batch ${data.drawDigits(10)}<br>Country of origin: AU`,
              `${item.quantity} EA`,
              formatNumber(item.price),
              '1 EA',
              formatNumber(item.amount),
            ]),
          ),
          renderTotals({ 'Carried forward': data.subtotal }, formatNumber),
          footer,
        ],
        [
          renderHeader(2),
          renderTable(
            'figures lined',
            ['', '', '', 'Value'],
            [
              ['Items total', '', '', formatNumber(data.subtotal)],
              ['Output Tax (GST)', '10.000 %', formatNumber(data.subtotal), formatNumber(data.gst)],
              ['<b>Final amount</b>', '', '', `<b>${formatNumber(data.total)}</b>`],
            ],
          ),
          '<p>Supply is subject to our General Conditions of Sale. Returnable containers remain our property. Please state customer no. and document no. with your payment.</p>',
          footer,
        ],
      ],
    };
  },
};
