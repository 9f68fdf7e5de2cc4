const { addMonths, endOfMonth, format } = require('date-fns');

const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderPairs,
  renderTable,
} = require('../../markup');

const PRODUCTS =
  `DWV PIPE 100MM X 6M SN6|DWV BEND 100X45 F&amp;F|CU TUBE TYPE B 20MM X 6M|PRESS ELBOW WATER 15MM|
  TEMPERING VALVE 20MM HP|BALL VALVE GAS AGA 25MM|PEX PIPE 16MM X 50M BLK|PLV 500KPA 20MM|MINI STOP 1/4 TURN CP|
  SOLVENT CEMENT N 500ML|FLEXI CONN S/S 450MM`.split(/\|\s*/);

module.exports = {
  trade: 'Plumbing Supplies',
  build(data) {
    const invoiceNumber = `4${data.drawDigits(3)}${data.serial}`;
    const items = data.drawItems(33);
    const sumField = (field, count) =>
      items.slice(0, count).reduce((sum, item) => sum + item[field], 0);
    const [subtotal, gst] = [sumField('amount'), sumField('gst')];
    const rows = items.map((item, index) => [
      `${data.drawDigits(7)} &emsp; ${PRODUCTS[index % PRODUCTS.length]}`,
      `${item.quantity}.00 EA`,
      ...[item.price, item.amount, item.gst, item.amount + item.gst].map(formatNumber),
    ]);
    const headings = [
      'Code &emsp;&emsp;&emsp; Description',
      'Quantity',
      'Unit Price',
      'Price Excl GST',
      'GST Amt',
      'Total Price',
    ];
    const renderHeader = (pageNumber) =>
      renderColumns(
        `<h1 style="color:var(--accent)">${data.brand.toLowerCase()}</h1>${data.company}<br>A.B.N. ${data.abn}<p>${data.payer.name.toUpperCase()}<br>${data.payer.address.toUpperCase()}</p>`,
        `<b>Supplying branch 2${data.serial.slice(2)}</b><br>${data.street}<br>${data.suburb}<br>Ph ${data.phone.replace(/[()]/g, '')}`,
        `<h2>Tax Invoice</h2>${renderPairs({ Number: invoiceNumber, Date: data.formatIssued('dd/MM/yy'), Account: data.customerNumber, 'Order No.': 'LOT 18 ROUGH IN', Page: `${pageNumber} of 2` }, 'grid')}`,
      );
    const dueDate = format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd');
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.company, data.brand],
        amountCents: subtotal + gst,
        gstCents: gst,
        dueDate,
      },
      style: 'font:9.5pt/1.3 Liberation Sans Narrow;--accent:#003057',
      pages: [
        [
          renderHeader(1),
          `Picked up by: DAVE &emsp; Delivery docket: ${data.drawDigits(8)} &emsp; Served by: ${data.person}`,
          renderTable('figures banded', headings, rows.slice(0, 26)),
          `<p style="text-align:right"><b>Carried forward &emsp; ${formatNumber(sumField('amount', 26) + sumField('gst', 26))}</b></p>`,
        ],
        [
          renderHeader(2),
          renderTable('figures banded', headings, rows.slice(26)),
          renderTable(
            'figures grid',
            ['Terms', 'Total Excl GST', 'Total GST', 'Invoice Total'],
            [['30 DAYS EOM', ...[subtotal, gst, subtotal + gst].map(formatNumber)]],
          ),
          renderFooter(
            renderColumns(
              `<b>BPAY</b><br>Biller Code: ${data.drawDigits(5)}<br>Ref: ${data.customerNumber}4`,
              `<b>EFT</b><br>BSB ${data.bsb} Account ${data.account}<br>Quote your account number as the reference`,
              `<b>Credit enquiries</b><br>1800 555 ${data.drawDigits(3)}<br>${data.email}`,
            ),
            '<small>Goods remain our property until paid for in full. Claims must be made within 7 days of delivery. Buy-ins and cut lengths are not returnable. E&amp;OE.</small>',
          ),
        ],
      ],
    };
  },
};
