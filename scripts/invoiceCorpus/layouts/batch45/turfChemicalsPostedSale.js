const { formatNumber, renderFooter, renderTable, renderTotals } = require('../../markup');

const PRODUCTS = ['Greens NPK 20 kg', 'Wetter 10 L', 'Fungicide 1 L', 'Iron 20 L', 'Rink chalk'];

module.exports = {
  trade: 'Turf Solutions',
  build: (data) => {
    const invoiceNumber = `PSI1${data.serial}`;
    const rows = data.items.map((item, index) => [
      `T${data.drawDigits(4)} &emsp; ${PRODUCTS[index]}`,
      data.formatOffset(-2, 'dd/MM/yy'),
      item.quantity,
      formatNumber(item.price),
      10,
      formatNumber(item.amount),
    ]);
    const renderGrid = (valuesByLabel) =>
      `<div style="display:grid;grid-template-columns:repeat(4,1fr);gap:12px;margin:18px 0">${Object.entries(
        valuesByLabel,
      )
        .map(([label, value]) => `<div><b>${label}</b><br>${value}</div>`)
        .join('')}</div>`;
    return {
      expected: { invoiceNumber },
      style: 'font:8pt DejaVu Sans',
      pages: [
        [
          `<div style="font-size:19pt">Sales - Tax Invoice</div>Page 1 / 1
      <div style="display:flex;justify-content:space-between;margin:12mm 0"><div>${data.payer.name}<br>Attn: Head Greenkeeper<br>${data.payer.address}<br>ABN ${data.payer.abn}</div>
      <div style="text-align:right"><b style="color:#2d6a2e">${data.company}</b><br>${data.street}<br>${data.suburb}</div></div>`,
          renderGrid({
            'Document No.': invoiceNumber,
            'External Document No.': `GRN${data.drawDigits(3)}`,
            'Order No.': `SO1${data.drawDigits(5)}`,
            'Bill-to Customer No.': `C${data.drawDigits(5)}`,
            'Posting Date': data.formatIssued('d MMMM yyyy'),
            'Pmt. Discount Date': data.formatOffset(3, 'd MMMM yyyy'),
            'Net Due Date': data.formatDue('d MMMM yyyy'),
            Salesperson: data.person,
          }),
          renderTable(
            'lined figures',
            [
              'No. / Description',
              'Shipment Date',
              'Quantity',
              'Unit Price',
              'GST %',
              'Line Amount',
            ],
            rows,
          ),
          renderTotals(
            {
              'Total AUD Excl. GST': data.subtotal,
              '10% GST': data.gst,
              'Total AUD Incl. GST': data.total,
            },
            formatNumber,
          ),
          `<p>A payment discount of ${formatNumber(Math.round(data.total / 50))} (2%) may be claimed only where cleared funds are received by the Pmt. Discount Date.</p>
      <p>Always read the product label. Safety data sheets are available on request. Scheduled poisons cannot be returned.</p>`,
          renderFooter(
            '<hr>',
            renderGrid({
              ABN: data.abn,
              'ABN Division Part No.': '001',
              'Phone No.': data.phone,
              'Giro No.': '',
              Bank: data.bank,
              'Bank Branch No.': data.bsb.replace('-', ''),
              'Bank Account No.': data.account,
              'Payment Method': 'EFT',
            }),
          ),
        ],
      ],
    };
  },
};
