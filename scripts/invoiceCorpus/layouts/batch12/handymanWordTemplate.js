const {
  formatNumber,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Handyman Services',
  build: (data) => {
    const invoiceNumber = String(data.drawInteger(100, 480));
    const jobs = [
      'Rehang cool room door',
      'Supply & fit shelving',
      'Patch and paint wall',
      'Replace door closers',
      'Tip run',
    ];
    const rows = data.items.map((item, index) => [
      item.quantity.toFixed(2),
      jobs[index],
      formatNumber(item.price),
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber, supplierName: [data.name, data.person] },
      style: 'font:9pt Liberation Sans',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h2>${data.name}</h2>`,
              '<i>No job too small</i><br><br>',
              data.street,
              data.suburb,
              `Phone ${data.mobile} &nbsp; Fax`,
              `ABN ${data.abn}`,
            ),
            renderRight(
              '<h1 style="color:#888">TAX INVOICE</h1><br>',
              `INVOICE #${invoiceNumber}`,
              `DATE: ${data.formatIssued('MMMM d, yyyy').toUpperCase()}`,
            ),
          ),
          renderColumns(
            renderLines(
              '<b>TO:</b>',
              'Marco',
              data.payer.name,
              data.payer.address,
              '(02) 5550 1180',
            ),
            renderBlock('width:85mm', '<b>FOR:</b>', 'General maintenance as per list'),
          ),
          renderStrip(
            {
              SALESPERSON: data.person.split(' ')[0],
              'P.O. NUMBER': 'Verbal',
              JOB: 'Kitchen',
              'PAYMENT TERMS': `${data.termDays} days`,
              'DUE DATE': '',
            },
            'grid centred',
          ),
          renderTable(
            'grid',
            ['QUANTITY', 'DESCRIPTION', 'UNIT PRICE', 'TOTAL'],
            [...rows, ...Array(7).fill(['&nbsp;', '', '', ''])],
          ),
          renderTotals(
            {
              SUBTOTAL: data.subtotal,
              'SALES TAX (GST)': data.gst,
              'SHIPPING & HANDLING': '',
              'TOTAL DUE': data.total,
            },
            formatNumber,
            'grid',
          ),
          `<p>Make all checks payable to ${data.name}<br>Or direct deposit ${data.person} Bsb ${data.bsb.replace('-', '')} Acc ${data.account}<br>If you have any questions concerning this invoice, contact ${data.person}, ${data.mobile}</p>`,
          renderFooter(renderCentred('<b>THANK YOU FOR YOUR BUSINESS!</b>')),
        ],
      ],
    };
  },
};
