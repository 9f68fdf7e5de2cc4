const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderPairs,
  renderTotals,
} = require('../../markup');

const MATERIALS = [
  '2K HS Clearcoat 5L',
  'Hardener Medium 2.5L',
  'WB Tinter Fine Silver 1L',
  'Primer Surfacer Grey 3L',
  'Gun Wash 20L',
];

module.exports = {
  trade: 'Coatings Australia',
  build(data) {
    const invoiceNumber = `91${data.drawDigits(3)}${data.serial}`;
    const discount = Math.round(data.subtotal * 0.12);
    const netValue = data.subtotal - discount + 1850;
    const gst = Math.round(netValue / 10);
    const formatDate = (dayCount) => data.formatOffset(dayCount, 'dd.MM.yyyy');
    const rows = data.items.map(
      (item, index) =>
        `<tr><td>0000${index + 1}0<td style="text-align:left">5${data.drawDigits(7)} &nbsp; ${MATERIALS[index]}<br><small>Batch ${data.drawDigits(10)} &nbsp; UN1263 Class 3 PG III</small><td>${item.quantity} PC<td>${formatNumber(item.price)} AUD / 1 PC<td>${formatNumber(item.amount)}`,
    );
    const footer = renderFooter(
      `<div style="display:flex;justify-content:space-between;font-size:6.5pt;border-top:1px solid;padding-top:4px"><div>${data.company}<br>ABN ${data.abn}</div><div>${data.street}<br>${data.suburb}</div><div>Customer Service 1800 555 ${data.serial.slice(2)}<br>Emergency 1800 555 033 (24h)</div><div>${data.bank}, SWIFT on request<br>Bank key (BSB) ${data.bsb.replace('-', '')}<br>Bank acct ${data.account}</div></div>`,
    );
    return {
      expected: { invoiceNumber, amountCents: netValue + gst, gstCents: gst },
      style: 'font:9pt/1.3 Liberation Sans',
      pages: [
        [
          '<div style="text-align:right;font:bold 17pt DejaVu Sans;color:#0063a6;margin-bottom:10mm">Automotive Refinish</div>',
          renderColumns(
            `<small>Bill-to party</small><br>${data.payer.name}<br>${data.payer.address}<p><small>Ship-to party</small><br>${data.payer.name}<br>Rear roller door<br>${data.payer.address}</p>`,
            `<div style="border:1px solid"><h2 style="background:#ccc;padding:4px 8px">Tax Invoice</h2>${renderPairs(
              {
                'Number / Date': `${invoiceNumber} / ${formatDate(0)}`,
                'Reference no. / Date': `STOCK ${data.drawDigits(3)} / ${formatDate(-2)}`,
                'Delivery note / Date': `80${data.drawDigits(8)} / ${formatDate(-1)}`,
                'Order number / Date': `10${data.drawDigits(8)} / ${formatDate(-2)}`,
                'Customer no.': data.customerNumber,
                'Your tax no.': data.payer.abn.replace(/ /g, ''),
              },
            )}</div>`,
          ),
          `<p>Terms of delivery: DAP Pyrmont &emsp; Currency: AUD &emsp; Gross weight: 31.420 KG</p><table class="table figures"><tr style="border-block:1px solid"><th>Item<th style="text-align:left">Material / Description<th>Qty<th>Price<th>Value${rows.join('')}</table><p style="text-align:right">Continued on page 2</p>`,
          footer,
        ],
        [
          renderColumns(
            data.payer.name,
            `Doc. no. / Date<br>${invoiceNumber} / ${formatDate(0)}`,
            'Page<br>2',
          ),
          '<hr>',
          renderTotals(
            {
              'Items total': data.subtotal,
              'Customer discount 12.000 %': `${formatNumber(discount)}-`,
              'DG surcharge': 1850,
              'Net value': netValue,
              'Output Tax (GST) 10.000 %': gst,
              'Final amount': netValue + gst,
            },
            formatNumber,
          ),
          `<hr><p>Terms of payment: Up to ${formatDate(data.termDays)} without deduction</p><p>Mixing bank and scales remain our property under your supply agreement. Safety data sheets are available at ${data.domain}. Our General Conditions of Sale apply to this delivery.</p>`,
          footer,
        ],
      ],
    };
  },
};
