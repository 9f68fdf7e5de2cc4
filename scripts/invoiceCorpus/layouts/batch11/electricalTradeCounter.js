const { addDays, addMonths, endOfMonth, format } = require('date-fns');

const {
  formatNumber,
  renderBlock,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderStrip,
  renderTable,
} = require('../../markup');

const PRODUCTS = [
  'CABLE TPS 2.5MM 2C+E 100M',
  'RCBO 1P+N 20A 30MA 6KA',
  'DOWNLIGHT LED 9W TRI PK10',
  'GPO DOUBLE 10A WHT BX10',
  'CONDUIT MD 25MM GREY BDL',
];

module.exports = {
  trade: 'Electrical Wholesale',
  build: (data) => ({
    expected: {
      invoiceNumber: `21${data.serial}BA`,
      supplierName: [data.name, data.holdingCompany],
      dueDate: [
        endOfMonth(addMonths(data.issueDate, 1)),
        addDays(endOfMonth(data.issueDate), 30),
      ].map((date) => format(date, 'yyyy-MM-dd')),
    },
    style: 'font:8.5pt Liberation Sans;--accent:#c8102e',
    pages: [
      [
        renderColumns(
          renderLines(
            `<h1 style="color:var(--accent)"><i>${data.name}</i></h1>`,
            `${data.holdingCompany} T/A ${data.name}`,
            `ABN: ${data.abn}`,
          ),
          renderRight(
            '<h2>TAX INVOICE</h2>',
            `<h2>21${data.serial}BA</h2>`,
            'Page 1 of 1',
            '*** REPRINT ***',
          ),
        ),
        renderColumns(
          renderLines('<b>Invoice To:</b>', data.payer.name, data.payer.address),
          renderLines('<b>Deliver To:</b>', 'COUNTER PICK UP', `Collected by ${data.person}`),
          renderLines('<b>Branch 214</b>', data.street, data.suburb, `Ph ${data.phone}`),
        ),
        renderStrip(
          {
            Account: 'HARLAN01',
            'Cust Reference': `JOB ${data.drawDigits(4)}`,
            Whse: '214',
            Terr: 'N2',
            Rep: 'CTR',
            'Order Date': data.formatOffset(-6, 'dd-MMM-yy').toUpperCase(),
            'Inv Date': data.formatIssued('dd-MMM-yy').toUpperCase(),
            'Our Order': `21${data.serial}`,
          },
          'grid shaded centred',
        ),
        renderBlock(
          'height:120mm;border-bottom:1px solid',
          renderTable(
            'banded',
            [
              'Item Code',
              'Item Description',
              'Ordered',
              'Shipped',
              'B/O',
              'UOM',
              'Item Price',
              'Disc',
              'Line Total',
            ],
            data.items.map((item, index) => [
              `EL${data.drawDigits(5)}`,
              PRODUCTS[index],
              item.quantity,
              item.quantity,
              0,
              'EACH',
              formatNumber(item.price),
              'Nett',
              formatNumber(item.amount),
            ]),
          ),
        ),
        renderStrip(
          {
            'Total Qty': data.items.reduce((sum, item) => sum + item.quantity, 0),
            Freight: '0.00',
            'Ex Tax': formatNumber(data.subtotal),
            Tax: formatNumber(data.gst),
            'Total Inc Tax': `<b>${formatNumber(data.total)}</b>`,
          },
          'grid centred',
        ),
        renderColumns(
          renderLines(
            '<b>Direct Deposit</b>',
            `${data.bank} BSB: ${data.bsb} Acc: ${data.account}`,
            'Ref: HARLAN01',
          ),
          renderLines(
            '<b>BPAY</b>',
            `Biller Code: ${data.drawDigits(6)}`,
            `Ref: ${data.customerNumber}3`,
          ),
          renderLines('<b>Terms</b>', '30 Days From EOM'),
        ),
        renderFooter(
          'Print name ______________________ Signature ______________________',
          '<small>Cut cable and special buy-ins cannot be credited. 15% restocking fee applies after 14 days. Invoice no. must be quoted on all returns.</small>',
        ),
      ],
    ],
  }),
};
