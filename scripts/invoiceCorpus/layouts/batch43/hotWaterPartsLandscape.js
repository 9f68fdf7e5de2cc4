const { formatNumber, renderFooter, renderStrip } = require('../../markup');

const PRODUCTS = [
  'ELEMENT SICKLE 3.6KW INCOLOY',
  'THERMOSTAT SURFACE 50-80C',
  'PTR VALVE 15MM 1000KPA',
  'ANODE MAGNESIUM 1100MM',
  'GAS CONTROL NG',
];

module.exports = {
  trade: 'Hot Water Spares',
  build(data) {
    const invoiceNumber = `7${data.serial}A`;
    const subtotal = data.subtotal + 1500;
    const gst = data.gst + 150;
    const rows = data.items.map(
      (item, index) =>
        `<tr><td>${index + 1}<td>HW${data.drawDigits(5)}<td style="text-align:left">${PRODUCTS[index]}<td>${item.quantity}<td>${item.quantity}<td>0<td>EACH<td>${formatNumber(item.price)}<td>NET<td>${formatNumber(item.amount)}`,
    );
    return {
      expected: { invoiceNumber, amountCents: subtotal + gst, gstCents: gst },
      size: [297, 210],
      style: 'font:8pt/1.3 DejaVu Sans Mono',
      pages: [
        [
          `<div style="display:grid;grid-template-columns:1.5fr 1fr 1fr 0.9fr;gap:6mm"><div><b style="font:bold 14pt DejaVu Sans">${data.company}</b><br>${data.street} ${data.suburb}<br>Phone: ${data.phone} Fax: (02) 5550 ${data.drawDigits(4)}<br>ABN: ${data.abn.replace(/ /g, '-')}</div>
          <div><u>Invoice To:</u><br>${data.payer.name}<br>${data.payer.address}<br>ABN: ${data.payer.abn}</div><div><u>Deliver To:</u><br>SITE - 6/40 BAY ST<br>ULTIMO NSW 2007<br>RING 0491 570 ${data.drawDigits(3)} FIRST</div>
          <div style="border:2px solid;text-align:center;padding:8px;font-size:13pt"><b>TAX INVOICE<br>${invoiceNumber}</b><br><small style="font-size:8pt">** REPRINT **</small></div></div>`,
          renderStrip(
            {
              'Debtor Code': 'HARLAN01',
              'Cust Reference': `JOB ${data.drawDigits(4)}`,
              'Our Order': `7${data.serial}`,
              'Ord Date': data.formatOffset(-9, 'dd-MMM-yy').toUpperCase(),
              'Inv Date': data.formatIssued('dd-MMM-yy').toUpperCase(),
              Whse: 'SYD1',
              Carrier: 'METRO COURIER',
              'Con Note': `MC${data.drawDigits(8)}`,
              Terms: `${data.termDays} DAYS FROM INV`,
            },
            'grid shaded centred',
          ),
          `<table class="table figures"><tr style="border-block:1px solid"><th>Ln<th>Item Code<th style="text-align:left">Item Description<th>Ordered<th>Shipped<th>B/Order<th>UOM<th>Item Price<th>Disc<th>Line Total${rows.join('')}</table>BACK ORDER RELEASE - ORDER NOW COMPLETE`,
          renderFooter(
            `<div style="display:flex;gap:12mm;align-items:center"><div style="width:115mm">REMIT TO: ${data.bank.toUpperCase()}<br>B.S.B. ${data.bsb} &nbsp; ACCT NO. ${data.account}<br>PLEASE QUOTE DEBTOR CODE WITH PAYMENT</div>
            ${renderStrip({ Goods: formatNumber(data.subtotal), Freight: '15.00', 'Ex Tax': formatNumber(subtotal), Tax: formatNumber(gst), 'Total Incl GST': `<b>${formatNumber(subtotal + gst)}</b>` }, 'grid shaded centred')}</div>`,
            '<small>Gas and electrical parts must be fitted by a licensed person. Overdue accounts are placed on stop supply at 45 days. Returns attract a 20% restocking fee. Page 1 of 1</small>',
          ),
        ],
      ],
    };
  },
};
