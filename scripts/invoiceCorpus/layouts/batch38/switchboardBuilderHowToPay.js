const {
  formatMoney,
  groupDigits,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const DESCRIPTIONS = [
  '24 pole DB chassis, 250A',
  'Meter panel, pre-wired',
  'Escutcheon, powder coat X15',
  'Traffolyte label set',
  'CT chamber links',
];

module.exports = {
  trade: 'Switchboards',
  build: (data) => {
    const invoiceNumber = `000${data.serial}`;
    return {
      expected: { invoiceNumber },
      style: 'font-size:9pt',
      pages: [
        [
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><h2>${data.company}</h2>${data.street}<br>${data.suburb}<br>Phone: ${data.phone}<br>${data.email}<br>ABN: ${data.abn}</div>
          <div><h1>Tax Invoice</h1></div></div>`,
          `<table class="table grid shaded centred"><tr><th>Purchase order no<th>Invoice date<th>Invoice no<th>Due date
          <tr><td>J${data.drawDigits(4)}<td>${data.formatIssued()}<td>${invoiceNumber}<td>${data.formatDue()}</table>`,
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div style="width:320px">
            <div style="border:1px solid #444;padding:8px 10px"><b>Bill to:</b><br>${data.payer.name}<br>${data.payer.address}</div></div>
          <div style="width:320px">
            <div style="border:1px solid #444;padding:8px 10px"><b>Ship to:</b><br>${data.payer.name}<br>Customer pick up<br>
              Call 1 hr prior</div></div></div>`,
          `<div style="height:280px">
          ${renderTable(
            'grid shaded',
            [
              'QTY',
              'ITEM NO',
              'DESCRIPTION',
              'UNIT PRICE<br>(ex-GST)',
              'DISC %',
              'TOTAL PRICE<br>(inc-GST)',
              'CODE',
            ],
            data.items.map((item, index) => [
              item.quantity,
              `SB-${data.drawDigits(3)}`,
              DESCRIPTIONS[index],
              formatMoney(item.price),
              '',
              formatMoney(item.amount + item.gst),
              'GST',
            ]),
          )}</div>`,
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div>We appreciate your business.
            ${renderStrip({ Code: 'GST', Rate: '10%', GST: formatMoney(data.gst), 'Sale Amount': formatMoney(data.subtotal) })}</div>
          <div>${renderTotals({ 'Freight:': 0, 'GST:': data.gst, 'Total (inc-GST):': data.total, 'Paid to Date:': 0, 'Balance Due:': data.total }, formatMoney, 'grid')}</div></div>`,
          `<div style="position:absolute;bottom:0;width:100%;border-top:1px dashed #333;padding-top:10px">
          <div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0"><div><h2>How to pay</h2></div>
            <div>Invoice no: ${invoiceNumber}</div><div>Due: ${data.formatDue()}</div>
            <div><b>Amount due: ${formatMoney(data.total)}</b></div></div>
          <div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
            <div><b>by BPAY</b><br>Biller code: ${data.drawDigits(6)}<br>Ref: ${groupDigits(data.drawDigits(14), 4)}</div>
            <div><b>by bank deposit</b><br>Bank: ${data.bank}<br>Name: ${data.name}<br>BSB: ${data.bsb.replace('-', '')}<br>
              AC#: ${data.account}<br>Ref#: ${invoiceNumber}</div>
            <div style="width:200px"><b>by mail</b><br>Detach this section and mail your cheque to...<br>${data.street}<br>${data.suburb}</div></div>
          <div style="text-align:center"><small>Page 1 of 1</small></div></div>`,
        ],
      ],
    };
  },
};
