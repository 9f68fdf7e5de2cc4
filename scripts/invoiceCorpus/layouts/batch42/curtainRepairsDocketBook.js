const { formatMoney, formatNumber, renderTable, renderTotals } = require('../../markup');

const JOBS = ['Reline blockout curtains', 'Re-cover bedheads', 'Hem + rehook sheers'];

module.exports = {
  trade: 'Soft Furnishings',
  build: (data) => {
    const invoiceNumber = String(data.drawInteger(1041, 4890));
    const lines = JOBS.map((name) => ({
      name,
      quantity: data.drawInteger(2, 6),
      price: data.drawInteger(4, 22) * 550,
    }));
    const amountCents = lines.reduce((sum, line) => sum + line.quantity * line.price, 0);
    const gstCents = amountCents / 11;
    const renderEntry = (text) =>
      `<span style="font:italic 11pt C059;color:#1c2f8a">${text}</span>`;
    const renderRuled = (label, text) =>
      `<div style="border-bottom:1px dotted;margin:7px 0">${label} &nbsp; ${renderEntry(text)}</div>`;
    const rows = lines.map((line) =>
      [
        line.quantity,
        line.name,
        formatNumber(line.price),
        formatNumber(line.quantity * line.price),
      ].map(renderEntry),
    );
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        supplierName: [data.name],
        dueDate: data.formatOffset(7, 'yyyy-MM-dd'),
      },
      size: [148, 210],
      style: 'font:8.5pt Liberation Sans Narrow',
      pages: [
        [
          `<b style="font-size:13pt">TAX INVOICE / <s>STATEMENT</s></b><span style="float:right;font:16pt Liberation Mono;color:#c11">${invoiceNumber}</span><br>ORIGINAL`,
          renderRuled('DATE', data.formatIssued('d / M / yy')),
          renderRuled('TO', `${data.payer.name}, ${data.payer.address.replace('<br>', ', ')}`),
          renderRuled('ABN (of Recipient)', data.payer.abn),
          renderRuled('FROM', data.name),
          renderRuled('ABN (of Supplier)', data.abn),
          renderRuled('ORDER No.', 'verbal'),
          renderTable(
            'grid',
            ['QTY', 'DESCRIPTION', 'PRICE', 'TOTAL'],
            [
              ...rows,
              ['&nbsp;', '', '', ''],
              ['', renderEntry('7 days please'), '', ''],
              ['', renderEntry(`BSB ${data.bsb}`), '', ''],
              ['', renderEntry(`A/c ${data.account}`), '', ''],
              ['', renderEntry(`Ph ${data.mobile}`), '', ''],
            ],
          ),
          renderTotals(
            { 'TOTAL INCLUSIVE OF G.S.T.': amountCents, 'TOTAL INCLUDES G.S.T. OF': gstCents },
            (cents) => renderEntry(formatMoney(cents)),
            'grid',
          ),
        ],
      ],
    };
  },
};
