const { formatNumber, renderPairs, renderTable, renderTotals } = require('../../markup');

const PRODUCTS = ['DRAUGHT 4.5%', 'MID 3.5%', 'OLD ALE', 'PALE ALE', 'LAGER', 'GINGER BEER'];

module.exports = {
  trade: 'Breweries',
  build: (data) => {
    const invoiceNumber = `90${data.drawDigits(8)}`;
    const items = PRODUCTS.map((name) => ({
      name,
      quantity: data.drawInteger(1, 4),
      price: data.drawInteger(2400, 3900) * 10,
    }));
    const subtotal = items.reduce((sum, item) => sum + item.quantity * (item.price - 1200), 0);
    const gst = (subtotal + 6500) / 10;
    const amountCents = subtotal + 6500 + gst - 13200;
    const rows = items.map((item, index) => [
      `0000${index + 1}0`,
      data.drawDigits(6),
      `${item.name} 49.5L`,
      `${item.quantity} KEG`,
      formatNumber(item.price),
      '12.00-',
      formatNumber(item.quantity * (item.price - 1200)),
    ]);
    const renderHeader = (
      pageNumber,
    ) => `<div style="display:flex;justify-content:space-between"><div><h1>${data.brand.toUpperCase()} BREWERIES</h1>${data.company} ABN ${data.abn}<br>${data.street}, ${data.suburb}</div>
    <div style="border:1px solid;width:68mm"><div style="background:#ccc;padding:4px 8px"><b>Tax Invoice</b></div>${renderPairs({ 'Billing Doc. / Date': `${invoiceNumber} / ${data.formatIssued('dd.MM.yyyy')}`, 'Payer Account': data.customerNumber, Page: `${pageNumber} of 2` })}</div></div>`;
    return {
      expected: { invoiceNumber, amountCents, gstCents: gst, bsb: null, accountNumber: null },
      style: 'font:8pt Liberation Sans',
      pages: [
        [
          renderHeader(1),
          `<p><b>Sold-to Party</b><br>${data.payer.name}<br>${data.payer.address}<br>ABN ${data.payer.abn}<br>Liquor Licence LIQC3002${data.drawDigits(5)}</p>`,
          `<p style="border:1px solid;padding:6px">Sales Order 11${data.drawDigits(7)} &emsp; Delivery Note 80${data.drawDigits(8)} &emsp; Goods Issue ${data.formatOffset(-1, 'dd.MM.yyyy')} &emsp; Plant AU12 &emsp; Incoterms DAP Cellar</p>`,
          renderTable(
            'shaded lined',
            [
              'Item',
              'Material',
              'Description',
              'Qty',
              'List incl. Excise',
              'Allowance',
              'Net Value',
            ],
            rows,
          ),
          `<p style="text-align:right">Carried forward ${formatNumber(subtotal)}</p>`,
          '<p>Kegs remain the property of the brewery. The Liquor Act prohibits the sale of liquor to persons under 18.</p>',
        ],
        [
          renderHeader(2),
          renderTotals(
            {
              'Brought forward': subtotal,
              'Logistics Charge': 6500,
              'Output Tax 10.00 %': gst,
              'Gross Value': subtotal + 6500 + gst,
              [`Ullage Credit Memo 95${data.drawDigits(6)}`]: '132.00-',
              'Final Amount AUD': amountCents,
            },
            formatNumber,
            'lined',
          ),
          `<p><b>Terms of payment</b><br>Up to ${data.formatDue('dd.MM.yyyy')} without deduction</p>`,
          '<p><b>Returnables</b><br>Kegs on site 21, empties collected 9</p>',
          `<p><b>BPAY</b> Biller Code: ${data.drawDigits(6)} Ref: ${data.customerNumber}7<br>Credit Services ${data.phone} or ${data.email}</p>`,
        ],
      ],
    };
  },
};
