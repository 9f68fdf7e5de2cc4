const { formatNumber, renderColumns, renderFooter, renderRight } = require('../../markup');

const PRODUCTS = [
  'Pull-up banner base 850mm',
  'Foam board 5mm A0, pack',
  'Snap frame A1 silver',
  'SAV gloss 1370mm roll',
  'A-frame corflute insert',
];

module.exports = {
  trade: 'Display Wholesale',
  build: (data) => {
    const invoiceNumber = `PSI-1${data.serial}`;
    const rows = data.items.map(
      (
        item,
        index,
      ) => `<tr><td>${data.drawDigits(4)}W<td>${PRODUCTS[index]}<td>${data.formatOffset(-1, 'dd/MM/yy')}
        <td>${item.quantity}<td>Each<td>${formatNumber(item.price)}<td>10<td style="text-align:right">${formatNumber(item.amount)}</tr>`,
    );
    const renderGrid = (valuesByLabel) =>
      `<div style="display:grid;grid-template-columns:repeat(4,auto);gap:12px;margin:26px 0">${Object.entries(
        valuesByLabel,
      )
        .map(([label, value]) => `<div><b>${label}</b><br>${value}</div>`)
        .join('')}</div>`;
    return {
      expected: { invoiceNumber },
      style: 'font:8pt/1.5 DejaVu Sans',
      pages: [
        [
          `<div style="font-size:19pt;color:#1a6aa3">Sales - Tax Invoice</div>${data.formatIssued('d MMMM yyyy')}<br>Page 1 / 1`,
          renderColumns(
            `${data.payer.name}<br>${data.payer.address}<br>Australia<br>ABN ${data.payer.abn}`,
            renderRight(data.company, data.street, data.suburb),
          ),
          renderGrid({
            'Bill-to Customer No.': `C${data.customerNumber.slice(3)}`,
            'External Document No.': `PO${data.drawDigits(5)}`,
            'Order No.': `SO-${data.drawDigits(6)}`,
            'Document No.': invoiceNumber,
            Salesperson: data.person,
            'Due Date': data.formatDue('d MMMM yyyy'),
            'Payment Terms': `Net ${data.termDays} days`,
            'Shipment Method': 'Metro courier',
          }),
          `<table class="table lined"><tr><th>No.<th>Description<th>Shipment Date<th>Quantity<th>Unit
          <th>Unit Price Excl. GST<th>GST %<th>Line Amount Excl. GST</tr>${rows.join('')}</table>`,
          `<table class="figures totals"><tr><td>Total AUD Excl. GST<td>${formatNumber(data.subtotal)}
          <tr><td>10% GST<td>${formatNumber(data.gst)}<tr><td>Total AUD Incl. GST<td>${formatNumber(data.total)}</table>`,
          '<p><b>GST Amount Specification</b></p>',
          `<table class="table lined figures"><tr><th>GST Identifier<th>GST %<th>GST Base<th>GST Amount
          <tr><td>GST10<td>10<td>${formatNumber(data.subtotal)}<td>${formatNumber(data.gst)}</table>`,
          renderFooter(
            renderGrid({
              ABN: data.abn,
              'Home Page': data.domain,
              'Phone No.': data.phone,
              ACN: data.abn.slice(3),
              Bank: data.bank,
              'Bank Branch No.': data.bsb.replace('-', ''),
              'Account No.': data.account,
              'Payment Reference': invoiceNumber,
            }),
          ),
        ],
      ],
    };
  },
};
