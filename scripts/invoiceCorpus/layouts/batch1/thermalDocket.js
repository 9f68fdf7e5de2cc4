const { formatNumber, renderCentred, renderTable, renderTotals } = require('../../markup');

module.exports = {
  trade: 'Produce',
  build: (data) => ({
    expected: {
      invoiceNumber: `02-${data.serial}`,
      gstCents: data.items[0].gst,
      amountCents: data.subtotal + data.items[0].gst,
    },
    size: [80, 190],
    style: 'font:8pt/1.3 DejaVu Sans Mono;color:#444',
    pages: [
      [
        renderCentred(
          `<b>${data.name.toUpperCase()}</b>`,
          data.suburb,
          `ABN ${data.abn}`,
          `PH ${data.phone}`,
          '<br>** TAX INVOICE **',
        ),
        `<p>Docket: 02-${data.serial}<br>${data.formatIssued('dd/MM/yy')} 06:42 Till 2<br>Acct: ${data.customerNumber} HARBOUR LANE CAFE</p>`,
        renderTable(
          'figures',
          [],
          data.items.map((item, index) => [
            `${index === 0 ? '*' : ''}${item.name}`,
            formatNumber(item.amount + (index === 0 ? item.gst : 0)),
          ]),
        ),
        renderTotals({
          TOTAL: data.subtotal + data.items[0].gst,
          'ON ACCOUNT': data.subtotal + data.items[0].gst,
          '* GST INCL': data.items[0].gst,
        }),
        renderCentred(
          `<br>STRICTLY ${data.termDays} DAYS`,
          `BSB ${data.bsb}`,
          `ACC ${data.account}`,
          'NO RETURNS AFTER 2 DAYS',
        ),
      ],
    ],
  }),
};
