const {
  formatMoney,
  renderColumns,
  renderPairs,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

const DESCRIPTIONS = [
  'Black salon towels, wash and fold (bag)',
  'Capes and gowns',
  'Bleach-damaged towel replacement',
];

module.exports = {
  trade: 'Towel Service',
  build: (data) => {
    const invoiceNumber = `000${data.serial}`;
    const rows = data.items.map((item, index) => [
      data.formatOffset(index * 6 - 27, 'd/MM/yyyy'),
      DESCRIPTIONS[index] ?? 'Weekly exchange',
      formatMoney(item.amount + item.gst),
      'GST',
    ]);
    return {
      expected: { invoiceNumber, supplierName: [data.name, data.holdingCompany] },
      style: 'font:8.5pt DejaVu Sans',
      pages: [
        [
          renderColumns(
            `<h2>${data.name}</h2>${data.street}<br>${data.suburb}<br>Phone ${data.phone}<br>A.B.N. ${data.abn}`,
            `<h2>Tax Invoice</h2>${renderPairs({ 'Invoice No.:': invoiceNumber, 'Date:': data.formatIssued('d/MM/yyyy'), 'Card ID:': `CUS${data.drawDigits(6)}` }, 'grid')}`,
          ),
          `<p style="border:1px solid;border-radius:8px;padding:10px;width:45%"><b>Bill To:</b><br>${data.payer.name}<br>${data.payer.address}</p>
        <div style="min-height:270px">${renderTable('grid shaded', ['DATE', 'DESCRIPTION', 'AMOUNT', 'CODE'], rows)}</div>`,
          renderColumns(
            `Your Order #: Standing<br>Customer ABN: ${data.payer.abn}<br>Terms: Net ${data.termDays}
        <table class="grid" style="margin-top:10px"><tr><th>CODE<th>RATE<th>GST<th>SALE AMOUNT<tr><td>GST<td>10%<td>${formatMoney(data.gst)}<td>${formatMoney(data.subtotal)}</table>`,
            renderTotals({
              'Freight:': 0,
              'GST:': data.gst,
              'Total Inc GST:': data.total,
              'Amount Applied:': 0,
              'Balance Due:': data.total,
            }),
          ),
          renderSlip(`<h3>How to pay</h3><div style="display:flex;gap:30px"><p><b>by direct deposit</b><br>${data.holdingCompany}<br>${data.bsb} ${data.account}<br>(BSB / account)</p>
        <p><b>by credit card</b><br>Call ${data.phone}<br>Quote ref ${data.drawDigits(13)}<br>A 1.8% surcharge applies</p><p><b>by mail</b><br>Detach and mail your cheque to<br>${data.street}<br>${data.suburb}</p></div>
        <b>Invoice #: ${invoiceNumber} &emsp;&emsp; Amount Due: ${formatMoney(data.total)}</b><span style="float:right">Page 1 of 1</span>`),
        ],
      ],
    };
  },
};
