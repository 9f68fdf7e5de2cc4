const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

const PARTS = [
  '304 SS splashback 1.2mm No.4',
  'Laser cut bracket 5mm MS',
  'Folded canopy panel',
  'Bench frame, welded',
  'Powdercoat satin black',
];

module.exports = {
  trade: 'Sheetmetal',
  build: (data) => ({
    expected: {
      invoiceNumber: `000${data.serial}`,
      supplierName: [data.company, `${data.name} Pty. Limited`],
      dueDate: data.formatOffset(45, 'yyyy-MM-dd'),
    },
    style: 'font:10pt C059',
    pages: [
      [
        renderBlock(
          'border:2px solid;box-shadow:5px 5px #777;padding:10px;text-align:center',
          `<h2>${data.company.replace('Pty Ltd', 'Pty. Limited')}</h2>`,
          '<i>Laser Cutting - CNC Folding - Fabrication</i>',
          `${data.street}, ${data.suburb} &nbsp; Tel: ${data.phone}`,
          `A.B.N. ${data.abn}`,
        ),
        renderColumns('<h2><u>TAX INVOICE</u></h2>', `<h2>No. 000${data.serial}</h2>`),
        renderColumns(
          renderLines('<b>Customer</b>', data.payer.name, data.payer.address),
          renderPairs({
            'Invoiced on :': data.formatIssued('d-MMM-yyyy'),
            'Works Order :': `W${data.drawDigits(5)}`,
            'Despatch Note :': `000${data.drawDigits(5)}`,
            'Your Order :': data.drawDigits(6),
            'Trading Terms :': '45 days from date of invoice',
          }),
        ),
        renderTable(
          'lined',
          ['Ln', 'Drawing / Rev', 'Part', 'Qty', 'Each', 'Extension'],
          data.items.map((item, index) => [
            index + 1,
            `${data.drawDigits(3)}-${data.drawDigits(3)} B`,
            PARTS[index],
            item.quantity,
            formatMoney(item.price),
            formatMoney(item.amount),
          ]),
        ),
        renderTotals({
          'Sum of lines:': data.subtotal,
          'Plus 10% G.S.T.:': data.gst,
          'Grand Total:': data.total,
        }),
        renderBlock(
          'border:3px solid #a21c1c;color:#a21c1c;padding:10px;margin:12mm 14mm;font:9pt Liberation Sans',
          '<b>NOTICE OF ASSIGNMENT</b>',
          `This debt has been assigned to Larkfield Debtor Finance Pty Ltd (ABN ${data.drawAbn()}), GPO Box 2291, Sydney NSW 2001, who alone can give a valid discharge. Payment must be made to BSB ${data.bsb} Account No. ${data.account}, quoting client ref ${data.drawDigits(5)}. Report any dispute on 1300 975 707 within 7 days.`,
        ),
        renderFooter(
          '<hr>',
          renderColumns(
            `<small>Print Date ${data.formatOffset(2, 'd/MM/yyyy')} 4:12:09PM</small>`,
            '<small>SalesInv_v3.rpt</small>',
            '<small>Page 1 of 1</small>',
          ),
        ),
      ],
    ],
  }),
};
