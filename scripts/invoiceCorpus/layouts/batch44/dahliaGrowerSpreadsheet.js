const { formatNumber, renderFooter, renderTable } = require('../../markup');

const VARIETIES = `Dahlias - Cafe au Lait; Dahlias - ball mix; Garden roses; Zinnias; Cosmos;
  Amaranth`.split(/;\s+/);

module.exports = {
  trade: 'Flower Farm',
  build: (data) => {
    const invoiceNumber = String(data.drawInteger(120, 480));
    const partnership = `R & J ${data.holdingCompany.split(' ')[0]}`;
    const items = VARIETIES.map((name) => ({
      name,
      counts: [0, 1, 2, 3].map(() => data.drawInteger(1, 9)),
      price: data.drawInteger(8, 24) * 100,
    }));
    const countBunches = (item) => item.counts.reduce((sum, count) => sum + count, 0);
    const netCents = items.reduce((sum, item) => sum + countBunches(item) * item.price, -2000);
    const gstCents = netCents / 10;
    const renderCurrency = (cents) =>
      `<div style="display:flex;justify-content:space-between;gap:8px"><span>$</span><span>${formatNumber(cents)}</span></div>`;
    const buildSummaryRow = (label, cents) => [label, ...Array(6).fill(''), renderCurrency(cents)];
    const rows = items.map((item) => [
      item.name,
      ...item.counts,
      countBunches(item),
      renderCurrency(item.price),
      renderCurrency(countBunches(item) * item.price),
    ]);
    return {
      expected: {
        invoiceNumber,
        gstCents,
        amountCents: netCents + gstCents,
        supplierName: [data.name, partnership],
        dueDate: null,
      },
      style: 'font:9.5pt Liberation Sans',
      pages: [
        [
          `<center><small>Florist invoices ${data.formatIssued('yyyy')}.xlsx</small></center><br><h1 style="font-family:URW Bookman;color:#548235">${data.name}</h1>`,
          renderTable(
            '',
            [],
            [
              [partnership, '', '<b>TAX INVOICE</b>', ''],
              [`ABN ${data.abn.replace(/ /g, '')}`, '', 'No.', invoiceNumber],
              [data.street, '', 'Date', data.formatIssued('d-MMM-yy')],
              [data.suburb, '', 'Ph', data.mobile.replace(/ /g, '')],
              ['&nbsp;'],
              [`Sold to: ${data.payer.name}`],
              [data.payer.address],
            ],
          ),
          renderTable(
            'grid shaded',
            [
              'Bunches delivered',
              ...[-22, -15, -8, -1].map((dayCount) => data.formatOffset(dayCount, 'd-MMM')),
              'Total',
              'Each',
              'Total $',
            ],
            [
              ...rows,
              buildSummaryRow('less 2 bunches rain damaged', -2000),
              buildSummaryRow('&nbsp;', netCents),
              buildSummaryRow('plus gst', gstCents),
              buildSummaryRow('<b style="background:#ff0">TO PAY</b>', netCents + gstCents),
            ],
          ),
          `<section>${renderTable('', ['Bank', 'Name', 'BSB', 'Account'], [[data.bank, partnership, data.bsb, data.account]])}</section>`,
          '<p style="color:#c00">Please leave our buckets out for next delivery - you have 11</p>',
          renderFooter('<center>Page 1</center>'),
        ],
      ],
    };
  },
};
