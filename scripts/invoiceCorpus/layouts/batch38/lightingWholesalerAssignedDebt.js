const { formatNumber, renderPairs, renderTable, renderTotals } = require('../../markup');

const PRODUCTS = [
  'LED panel 1200x300 30W',
  'Exit sign, blade, lithium',
  'Weatherproof batten 36W',
  'Highbay 150W 5000K',
  'Emergency spitfire D40',
];

module.exports = {
  trade: 'Lighting',
  build: (data) => {
    const invoiceNumber = `PSI-${data.serial}8`;
    return {
      expected: { invoiceNumber, supplierName: [data.name, data.holdingCompany] },
      style: 'font:8pt/1.4 DejaVu Sans',
      pages: [
        [
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><h1 style="font-weight:normal">Sales - Tax Invoice</h1>Page 1 / 1</div>
          <div style="text-align:right"><h2 style="color:#997000">${data.name}</h2></div></div>`,
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><b>${data.payer.name}</b><br>${data.payer.address}<br>Australia</div>
          <div style="text-align:right">${data.street}<br>${data.suburb}<br>Phone No. ${data.phone}</div></div>`,
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div>${renderPairs({ 'Bill-to Customer No.': `C${data.drawDigits(5)}`, ABN: data.payer.abn, 'External Document No.': `PO ${data.drawDigits(4)}`, 'Invoice No.': invoiceNumber, 'Order No.': `SO-${data.drawDigits(6)}`, 'Prices Including GST': 'No' })}</div>
          <div>${renderPairs({ 'Document Date': data.formatIssued('d MMMM yyyy'), 'Shipment Date': data.formatOffset(-1, 'dd/MM/yy'), 'Due Date': data.formatDue('d MMMM yyyy'), 'Payment Terms': `Net ${data.termDays} days`, Salesperson: data.person })}</div></div>`,
          renderTable(
            'lined',
            [
              'No.',
              'Description',
              'Quantity',
              'Unit',
              'Unit Price Excl. GST',
              'GST %',
              'Line Amount',
            ],
            data.items.map((item, index) => [
              data.drawDigits(6),
              PRODUCTS[index],
              item.quantity,
              'Each',
              formatNumber(item.price),
              10,
              formatNumber(item.amount),
            ]),
          ),
          renderTotals(
            {
              'Total AUD Excl. GST': data.subtotal,
              '10% GST': data.gst,
              'Total AUD Incl. GST': data.total,
            },
            formatNumber,
          ),
          '<br><h3>GST Amount Specification</h3>',
          `<table class="table figures">
          <tr><th>GST Identifier<th>GST %<th>Line Amount<th>Invoice Discount Amount<th>GST Base<th>GST Amount
          <tr><td>GST10<td>10<td>${formatNumber(data.subtotal)}<td>0.00
          <td>${formatNumber(data.subtotal)}<td>${formatNumber(data.gst)}</table>`,
          `<div style="border:1px solid #444;padding:8px 10px"><b>NOTICE OF ASSIGNMENT</b><br>
          This debt has been assigned to and must be paid to Meridian Cashflow Finance Pty Ltd (ABN ${data.drawAbn()}), GPO Box ${data.drawDigits(4)}, Sydney NSW 2001, who alone can give a valid discharge. Any claim or dispute must be notified to them within 7 days.<br>
          <b>EFT payments: BSB ${data.bsb} &nbsp; Account No. ${data.account} &nbsp; Client ref ${data.drawDigits(4)}</b></div>`,
          `<div style="position:absolute;bottom:0;width:100%">
          <div style="text-align:center">
            <small>${data.holdingCompany} trading as ${data.name} | ABN ${data.abn} | ${data.domain}</small></div></div>`,
        ],
      ],
    };
  },
};
