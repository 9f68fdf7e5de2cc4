const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderBox,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Sheet Metal',
  build: (data) => {
    const trustName = `${data.holdingCompany.split(' ')[0]} Family Trust`;
    const renderCells = (width, values) =>
      renderBlock(`width:${width}mm;margin-left:auto`, renderStrip(values, 'grid centred'));
    return {
      expected: {
        invoiceNumber: data.serial,
        supplierName: [
          data.name,
          data.holdingCompany,
          trustName,
          `${data.holdingCompany} ATF ${trustName}`,
        ],
      },
      style: 'font:10pt Liberation Serif',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h2>${data.name}</h2>`,
              `<small>${data.holdingCompany} ATF ${trustName}</small>`,
              data.street,
              data.suburb,
            ),
            renderRight(
              '<h1 style="font-family:Liberation Sans">Tax Invoice</h1>',
              renderCells(62, {
                Date: data.formatIssued('d/MM/yyyy'),
                'Tax Invoice #': data.serial,
              }),
            ),
          ),
          renderBlock(
            'width:85mm',
            renderStrip(
              { 'Tax Invoice To': `${data.payer.name}<br>${data.payer.address}<br><br>` },
              'grid',
            ),
          ),
          renderCells(125, {
            'P.O. No.': 'Verbal',
            Terms: `Net ${data.termDays}`,
            Rep: 'WS',
            Project: `J${data.drawDigits(4)}`,
          }),
          renderTable(
            'grid figures',
            ['Description', 'Qty', 'Rate', 'Tax', 'TAX AMT', 'Amount'],
            [
              ...data.items.map((item) => [
                item.name,
                item.quantity,
                formatNumber(item.price),
                'GST',
                formatNumber(item.gst),
                formatNumber(item.amount),
              ]),
              ['<div style="height:48mm"></div>', '', '', '', '', ''],
            ],
          ),
          renderColumns(
            renderBox(
              '<b>Tax Summary</b>',
              `GST ${formatNumber(data.gst)};`,
              '<br>Bank details for direct credit:',
              `${data.bank} ${data.bsb} ${data.account}`,
              'Please fax or email remittance advice',
            ),
            renderTotals(
              {
                Subtotal: data.subtotal,
                Tax: data.gst,
                Total: data.total,
                'Payments/Credits': 0,
                'Balance Due': data.total,
              },
              formatMoney,
              'grid',
            ),
          ),
          renderFooter(
            renderStrip(
              {
                'Phone #': data.phone,
                'Fax #': `(02) 5550 ${data.drawDigits(4)}`,
                'Company Business Number': data.abn,
              },
              'grid centred',
            ),
          ),
        ],
      ],
    };
  },
};
