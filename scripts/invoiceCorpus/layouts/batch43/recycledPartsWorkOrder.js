const {
  formatMoney,
  renderColumns,
  renderFooter,
  renderPairs,
  renderTotals,
} = require('../../markup');

const PARTS = [
  'Left Headlamp',
  'Right Guard',
  'Door Mirror RH',
  'Radiator Support',
  'Left Taillight',
];

module.exports = {
  trade: 'Auto Recyclers',
  build(data) {
    const invoiceNumber = `1${data.serial}/1`;
    const prices = data.items.map(() => data.drawInteger(8, 70) * 1000);
    const subtotal = prices.reduce((sum, price) => sum + price, 2500);
    const gst = subtotal / 10;
    const rows = prices.map(
      (price, index) =>
        `<tr><td><b>${PARTS[index]}</b> &nbsp; 2019 MITSUBISHI TRITON<br><small>MR, 11/18-, GLX, white W32, grade A, 1 hr damage allowed<br>Stock# C${data.drawDigits(5)} &nbsp; Tag# 000${data.drawDigits(7)} &nbsp; Odo 8${data.drawDigits(4)}</small><td>90 days<td>${formatMoney(price)}`,
    );
    const trustName = `${data.holdingCompany.split(' ')[0]} Family Trust`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [
          data.name,
          data.holdingCompany,
          trustName,
          `${data.holdingCompany} ATF ${trustName}`,
        ],
        amountCents: subtotal + gst,
        gstCents: gst,
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      style: 'font:9pt/1.3 DejaVu Sans',
      pages: [
        [
          `<div style="border:3px double;padding:8px;text-align:center"><h1 style="color:#1d6b2f">${data.name}</h1>${data.holdingCompany} ATF ${trustName}<br>${data.street}, ${data.suburb} | Tel ${data.phone} | LMCT ${data.drawDigits(5)}</div>`,
          renderColumns(
            `<h2>TAX INVOICE</h2><b>Sold To</b><br>${data.payer.name}<br>${data.payer.address}<br>Cust. ABN ${data.payer.abn}`,
            renderPairs(
              {
                'Our ABN': data.abn,
                Invoice: invoiceNumber,
                'Work Order': `2${data.drawDigits(5)}`,
                'Sale Date': `${data.formatIssued()} 2:17 PM`,
                'Cust PO': `EST ${data.drawDigits(5)}`,
                'Sale Type': 'C.O.D.',
              },
              'striped',
            ),
          ),
          `<table class="table lined figures"><tr><th>Part Details<th>Warranty<th>Price ex${rows.join('')}</table>`,
          renderTotals({
            Delivery: 2500,
            'Taxable Amt': subtotal,
            'Tax (GST)': gst,
            'Invoice Amt': subtotal + gst,
            Payments: 0,
            'Amt Owing': subtotal + gst,
          }),
          renderFooter(
            `<p style="border:1px solid;padding:6px"><b>WE HAVE CHANGED BANKS.</b> Please update your records: ${data.bank}, BSB ${data.bsb.replace('-', ' ')}, A/C ${data.account}. Ring the office to confirm before paying.</p>`,
            '<div style="font-size:6.5pt">Our goods come with guarantees that cannot be excluded under the Australian Consumer Law. Parts only warranty, no labour. Panels are not guaranteed to colour match. Parts that have been painted, cut or had our markings removed will not be credited. Returns within 14 days with this invoice.</div><p>Customer signature: ..............................................</p>',
          ),
        ],
      ],
    };
  },
};
