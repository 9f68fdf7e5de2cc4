const { formatMoney, renderBlock, renderColumns, renderTable } = require('../../markup');

module.exports = {
  trade: 'Glass Repairs',
  build: (data) => {
    const invoiceNumber = String(data.drawInteger(11, 99));
    const [glass, labour] = [data.drawInteger(18, 48) * 1100, data.drawInteger(10, 24) * 1100];
    const total = glass + labour;
    const renderInk = (text) =>
      `<span style="font:italic 11pt URW Bookman;color:#1d2f8f">${text}</span>`;
    const renderField = (label, value) =>
      renderBlock(
        'border-bottom:1px dotted #555;padding-top:6px',
        `${label} &nbsp; ${renderInk(value)}`,
      );
    const entries = [
      ['1', '6.38 lam to front door', glass / 100, '00'],
      ['', 'Remove broken + reglaze', labour / 100, '00'],
      ['', '&nbsp;', '', ''],
      ['', `${data.termDays} days please`, '', ''],
      ['', `BSB ${data.bsb.replace('-', ' ')}`, '', ''],
      ['', `A/c ${data.account}`, '', ''],
    ];
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name],
        amountCents: total,
        gstCents: total / 11,
      },
      size: [148, 210],
      style: 'font:8pt Liberation Sans;background:#fffdf0',
      pages: [
        [
          renderColumns(
            '<h2>TAX INVOICE / STATEMENT*</h2><small>* Delete as appropriate</small>',
            renderBlock('font:18pt C059;color:#c22', invoiceNumber),
          ),
          renderColumns('ORIGINAL', renderField('Date', data.formatIssued('d . M . yy'))),
          renderField('To', 'Harbour Lane Cafe, Pyrmont'),
          renderField('ABN (of recipient)', ''),
          renderField('Order No.', 'Marco'),
          renderField('From', data.name),
          renderField('ABN (of supplier)', data.abn),
          renderTable(
            'grid',
            ['QTY', 'DESCRIPTION', '$', 'c'],
            [
              ...entries.map((cells) => cells.map(renderInk)),
              ...Array(4).fill(['&nbsp;', '', '', '']),
              ['', '<b>TOTAL INCLUSIVE OF G.S.T.</b>', renderInk(total / 100), renderInk('00')],
            ],
          ),
          renderColumns(
            renderField('Total includes G.S.T. of', formatMoney(total / 11)),
            'E. & O.E.',
          ),
        ],
      ],
    };
  },
};
