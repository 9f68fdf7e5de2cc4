const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

const MATERIALS = [
  'XLPE/PVC 1C 95mm2 Cu 0.6/1kV',
  'Circular 4C+E 16mm2 orange',
  'Fire rated 2C 1.5mm2 red',
  'Flexible EMC 3C+3E 6mm2',
  'SWA 4C+E 10mm2 black',
];

module.exports = {
  trade: 'Cables Australia',
  build: (data) => {
    const invoiceNumber = `900${data.serial}${data.drawDigits(2)}`;
    const formatDate = (dayCount) => data.formatOffset(dayCount, 'dd.MM.yyyy');
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.company, `${data.brand} Cables`],
        dueDate: data.formatOffset(45, 'yyyy-MM-dd'),
      },
      size: [297, 210],
      style: 'font-size:8pt',
      pages: [
        [
          renderColumns(
            '<h1>Tax Invoice</h1>Original',
            `<h1 style="letter-spacing:4px;color:#59267a">${data.brand.toUpperCase()} CABLES</h1>`,
          ),
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><b>Bill-to party</b><br>${data.payer.name}<br>${data.payer.address}<br>Your ABN: ${data.payer.abn}</div>
          <div><b>Ship-to party</b><br>Project store<br>88 Union Street<br>Pyrmont NSW 2009</div>
          <div>${renderPairs({ 'Number/Date': `${invoiceNumber} / ${formatDate(0)}`, 'Reference no./Date': `PO${data.drawDigits(5)} / ${formatDate(-8)}`, 'Delivery note no./Date': `80${data.drawDigits(6)} / ${formatDate(-1)}`, 'Order number/Date': `30${data.drawDigits(5)} / ${formatDate(-7)}` }, 'grid')}</div>
          <div>${renderPairs({ 'Customer no.': data.customerNumber, Currency: 'AUD', Incoterms: 'DAP Pyrmont', 'Gross weight': `${data.drawInteger(40, 300)}.500 KG` })}</div></div>`,
          renderTable(
            'figures lined shaded',
            ['Item / Material / Description', 'Batch', 'Quantity', 'Price', 'Price unit', 'Value'],
            data.items.map((item, index) => [
              `0000${index + 1}0 &nbsp; ${data.drawDigits(8)} &nbsp; ${MATERIALS[index]}`,
              data.drawDigits(7),
              `${item.quantity * 10} M`,
              formatNumber(item.price * 10),
              '100 M',
              formatNumber(item.amount),
            ]),
          ),
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><b>Terms of payment</b><br>Up to ${formatDate(14)} you receive 2.500 % discount<br>
            Up to ${formatDate(45)} without deduction<br><br>Drums remain the property of the seller. Length tolerance +/- 2%.</div>
          <div>${renderTotals({ 'Items total': data.subtotal, 'Output Tax (GST) 10.000 %': data.gst, 'Final amount': data.total }, formatNumber)}</div></div>`,
          renderFooter(
            '<hr>',
            renderColumns(
              renderLines(data.company, `ABN ${data.abn}`),
              renderLines(data.street, data.suburb),
              renderLines(`T +61 2 ${data.phone.slice(5)}`, data.email),
              renderLines(
                `Bank: ${data.bank}, Sydney`,
                `BSB/Account: ${data.bsb} / ${data.account}`,
              ),
              'Page 1 of 1',
            ),
          ),
        ],
      ],
    };
  },
};
