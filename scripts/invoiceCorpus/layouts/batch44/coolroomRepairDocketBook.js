const { formatNumber, renderColumns, renderTable } = require('../../markup');

module.exports = {
  trade: 'Refrigeration',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 4);
    const prices = [12000, data.drawInteger(14, 32) * 1000, data.drawInteger(8, 19) * 1000, 22000];
    const amountCents = prices.reduce((sum, price) => sum + price, 0);
    const gstCents = Math.round(amountCents / 11);
    const renderEntry = (text) =>
      `<span style="font:italic 10.5pt URW Bookman;color:#1f3596">${text}</span>`;
    const renderField = (label, text) =>
      `<div style="border-bottom:1px dotted;margin:7px 0">${label} &nbsp; ${renderEntry(text)}</div>`;
    const rows = [
      'Call out - flower coolroom at 11°C',
      'Replace evap fan motor',
      'Door gasket',
      '2 hrs labour, clear drain, set 4°C',
    ].map((name, index) => [renderEntry(name), renderEntry(formatNumber(prices[index]))]);
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        supplierName: [data.name],
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      size: [148, 210],
      style: 'font:8.5pt Liberation Sans',
      pages: [
        [
          renderColumns(
            '<h2>TAX INVOICE / STATEMENT*</h2><small>(* delete as appropriate) &nbsp; ORIGINAL</small>',
            `<span style="font:17pt Liberation Serif;color:#c22">Nº ${invoiceNumber}</span>`,
          ),
          `<div style="border:2px solid #543b87;color:#543b87;text-align:center;padding:5px;width:72%"><b>${data.name.toUpperCase()}</b><br>ABN ${data.abn} &nbsp; ARC AU${data.drawDigits(5)}<br>${data.suburb} &nbsp; ${data.mobile}</div>`,
          renderField('Date', data.formatIssued('d / M / yy')),
          renderField('To', data.payer.name),
          renderField('Address', data.payer.address.replace('<br>', ', ')),
          renderField('ABN (of recipient)', data.payer.abn),
          renderField('Order No.', 'verbal'),
          renderTable(
            'grid figures',
            ['DESCRIPTION', '$'],
            [
              ...rows,
              ['&nbsp;', ''],
              ['&nbsp;', ''],
              ['<b>TOTAL INCLUSIVE OF G.S.T.</b>', renderEntry(formatNumber(amountCents))],
              ['Total includes G.S.T. of', renderEntry(formatNumber(gstCents))],
            ],
          ),
          renderField('Terms', 'C.O.D.'),
          renderEntry(
            `Direct dep. ${data.bank}<br>BSB ${data.bsb.replace('-', ' ')} &nbsp; A/c ${data.account}`,
          ),
        ],
      ],
    };
  },
};
