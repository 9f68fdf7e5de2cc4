const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderLines,
  renderPairs,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Refrigeration',
  build: (data) => ({
    expected: { invoiceNumber: data.serial.slice(1), amountCents: data.total - data.deposit },
    style: '--accent:#4f90bb',
    pages: [
      [
        renderLines(
          `<b>${data.company}</b>`,
          data.street,
          data.suburb,
          data.email,
          `ABN ${data.abn.replace(/ /g, '')}`,
        ),
        '<h1 style="color:var(--accent);font-weight:400;margin-top:20px">Tax Invoice</h1>',
        renderColumns(
          renderLines('<b>INVOICE TO</b>', data.payer.name, data.payer.address),
          renderPairs({
            '<b>INVOICE</b>': data.serial.slice(1),
            '<b>DATE</b>': data.formatIssued(),
            '<b>TERMS</b>': `Net ${data.termDays}`,
            '<b>DUE DATE</b>': data.formatDue(),
          }),
        ),
        renderTable(
          'figures shaded',
          ['DATE', 'ACTIVITY', 'GST', 'QTY', 'RATE', 'AMOUNT'],
          data.items.map((item) => [
            data.formatOffset(-3),
            item.name,
            'GST',
            item.quantity,
            formatNumber(item.price),
            formatNumber(item.amount),
          ]),
        ),
        renderColumns(
          renderLines(
            'Our bank details:',
            data.name,
            `BSB ${data.bsb.replace('-', ' ')}`,
            `Acc ${data.account}`,
          ),
          renderTotals(
            {
              SUBTOTAL: data.subtotal,
              'GST TOTAL': data.gst,
              TOTAL: data.total,
              PAYMENT: data.deposit,
              'BALANCE DUE': `<big>A${formatMoney(data.total - data.deposit)}</big>`,
            },
            formatNumber,
          ),
        ),
        '<h3>BAS SUMMARY</h3>',
        renderStrip(
          { RATE: 'GST @ 10%', GST: formatNumber(data.gst), NET: formatNumber(data.subtotal) },
          'figures shaded',
        ),
      ],
    ],
  }),
};
