const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderPairs,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const DESCRIPTIONS = `Wet foam brick ctn/20; Glass cylinder vase 12x25cm; Wreath ring 40cm pk/2;
  Florist wire 22g x 18in 2kg; Flower food sachet bx/1000; Parafilm stem tape green;
  Ceramic pot matte white 14cm; Posy box mini pk/50`.split(/;\s+/);

module.exports = {
  trade: 'Floral Sundries',
  build: (data) => {
    const invoiceNumber = `PSI1${data.serial}`;
    const items = data
      .drawItems(8)
      .map((item) => ({ ...item, net: Math.round(item.amount * 0.9) }));
    const netCents = items.reduce((sum, item) => sum + item.net, 0);
    const gstCents = Math.round(netCents / 10);
    const rows = items.map((item, index) => [
      `FS-${data.drawDigits(5)}`,
      DESCRIPTIONS[index],
      data.formatOffset(-1, 'dd/MM/yy'),
      item.quantity,
      'Carton',
      formatNumber(item.price),
      '10',
      'GST10',
      formatNumber(item.net),
    ]);
    return {
      expected: {
        invoiceNumber,
        gstCents,
        amountCents: netCents + gstCents,
        supplierName: [data.name, data.holdingCompany],
      },
      size: [297, 210],
      style: 'font:8pt DejaVu Sans',
      pages: [
        [
          renderColumns(
            `<h1>Sales - Tax Invoice</h1>Page 1 of 1<p><b>${data.payer.name}</b><br>${data.payer.address}<br>Australia</p>`,
            renderPairs({
              'Bill-to Customer No.': `C${data.customerNumber}`,
              ABN: data.payer.abn,
              'Invoice No.': invoiceNumber,
              'Order No.': `SO${data.drawDigits(6)}`,
              'Posting Date': data.formatIssued(),
              'Due Date': data.formatDue(),
              'Prices Including GST': 'No',
            }),
            `<h2 style="color:#8b2f63">${data.name}</h2>${renderPairs({ 'Phone No.': data.phone, 'E-Mail': data.email, ABN: data.abn, Bank: data.bank, 'Bank Branch No.': data.bsb.replace('-', ''), 'Account No.': data.account })}`,
          ),
          `<section>${renderTable('striped', ['No.', 'Description', 'Shipment Date', 'Quantity', 'Unit of Measure', 'Unit Price', 'Disc. %', 'GST Identifier', 'Amount'], rows)}</section>`,
          renderColumns(
            `<b>GST Amount Specification</b>${renderStrip({ 'GST %': '10', 'Line Amount': formatNumber(netCents), 'Inv. Disc. Amount': '0.00', 'GST Base': formatNumber(netCents), 'GST Amount': formatNumber(gstCents) }, 'lined')}Payment Terms &emsp; Net ${data.termDays} days<br>Shipment Method &emsp; Free into store`,
            renderTotals(
              {
                'Total AUD Excl. GST': netCents,
                '10% GST': gstCents,
                'Total AUD Incl. GST': netCents + gstCents,
              },
              formatNumber,
            ),
          ),
          renderFooter(
            `<small>${data.holdingCompany} t/as ${data.name}, ${data.street}, ${data.suburb}. Glassware breakages must be reported within 48 hours. Goods are subject to a security interest registered on the PPSR.</small>`,
          ),
        ],
      ],
    };
  },
};
