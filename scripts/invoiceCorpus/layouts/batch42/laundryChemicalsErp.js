const {
  formatNumber,
  renderColumns,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

const NAMES = [
  'Laundry emulsion 15L',
  'Oxygen destainer 15L',
  'Washroom cleaner conc. 2x5L',
  'Fabric softener sour 15L',
  'Glass cleaner 3x5L',
];

module.exports = {
  trade: 'Hygiene Systems',
  build: (data) => {
    const invoiceNumber = `91004${data.serial}`;
    const rows = data.items.map((item, index) => [
      `0000${index + 1}0`,
      `71${data.drawDigits(5)}`,
      `${NAMES[index]}<br><small>Batch ${data.drawDigits(8)} / Origin AU</small>`,
      `${item.quantity} EA`,
      `${formatNumber(item.price)} / 1 EA`,
      formatNumber(item.amount),
    ]);
    const renderParty = (label) =>
      `<p><b>${label} ${data.customerNumber}</b><br>${data.payer.name}<br>${data.payer.address}</p>`;
    return {
      expected: { invoiceNumber },
      style: 'font:8pt/1.2 DejaVu Sans',
      pages: [
        [
          renderColumns(
            '<h1>Tax Invoice</h1>Original',
            `<div style="font:bold 24pt URW Gothic;color:#0066b3">${data.name}</div>`,
          ),
          renderColumns(
            `${renderParty('Bill-to party')}${renderParty('Ship-to party')}Your tax no. ${data.payer.abn}`,
            `<div style="border:1px solid #444;padding:8px 10px"><b>Information</b><hr>${renderPairs(
              {
                'Document Number': invoiceNumber,
                'Document Date': data.formatIssued('dd.MM.yyyy'),
                'Purchase Order No./Date': `LAUNDRY / ${data.formatOffset(-4, 'dd.MM.yyyy')}`,
                'Sales Order No.': `30${data.drawDigits(7)}`,
                'Delivery Note No./Date': `80${data.drawDigits(7)} / ${data.formatOffset(-1, 'dd.MM.yyyy')}`,
                Payer: data.customerNumber,
                Currency: 'AUD',
                Incoterms: 'DAP Pyrmont',
              },
            )}</div>`,
          ),
          renderTable(
            'lined shaded',
            ['Item', 'Material', 'Description', 'Quantity', 'Price / Unit', 'Value'],
            rows,
          ),
          renderTotals(
            {
              'Items total': data.subtotal,
              'Output Tax &nbsp; 10.000 %': data.gst,
              'Final amount': data.total,
            },
            formatNumber,
            'lined',
          ),
          `<p><b>Terms of payment</b><br>Up to ${data.formatDue('dd.MM.yyyy')} without deduction</p><p>Dispensing equipment on site remains our property. Safety data sheets are available at ${data.domain}. Emergency 1800 555 ${data.drawDigits(3)}. Output tax is Australian GST.</p>`,
          '<div style="position:absolute;bottom:0;width:100%"><hr>',
          `<small>${renderColumns(
            `${data.company}<br>${data.street}<br>${data.suburb}`,
            `ABN ${data.abn}<br>T ${data.phone}<br>${data.email}`,
            `Bank: ${data.bank}<br>Bank key (BSB): ${data.bsb.replace('-', '')}<br>Bank account: ${data.account}`,
          )}</small></div>`,
        ],
      ],
    };
  },
};
