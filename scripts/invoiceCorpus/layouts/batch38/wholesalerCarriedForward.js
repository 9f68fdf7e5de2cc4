const { addMonths, endOfMonth, format } = require('date-fns');

const {
  formatMoney,
  formatNumber,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const PRODUCTS = [
  'CABLE FLAT 2.5MM 2C+E WHT',
  'RCBO 1P+N 20A 30MA 6KA',
  'GPO DOUBLE 10A 250V WE',
  'CONDUIT CORRO 25MM X 50M',
  'DOWNLIGHT LED 9W TRI 90MM',
];

module.exports = {
  trade: 'Electrical Supplies',
  build: (data) => {
    const items = data.drawItems(31);
    const sumAmounts = (rows) => rows.reduce((sum, item) => sum + item.amount, 0);
    const subtotal = sumAmounts(items);
    const gst = Math.round(subtotal / 10);
    const invoiceNumber = `${data.drawInteger(201, 780)}-${data.serial}4`;
    const renderHeader = (pageNumber) =>
      `<div>
          <div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
            <div><h1 style="color:#003c8f"><i>${data.name.toUpperCase()}</i></h1>${data.company} A.B.N. ${data.abn}<br>
              Branch: ${data.street}, ${data.suburb} Ph: ${data.phone}</div>
            <div style="text-align:right"><h2>TAX INVOICE</h2>
              ${renderStrip({ NUMBER: invoiceNumber, DATE: data.formatIssued('dd/MM/yy'), PAGE: `${pageNumber} of 2` }, 'grid centred')}</div></div>
          <div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
            <div><b>CHARGE TO:</b><br>${data.payer.name}<br>${data.payer.address}</div>
            <div><b>DELIVER TO:</b><br>SITE SHED GATE 2<br>88 UNION ST PYRMONT</div><div></div></div>
          <table class="table grid banded"><tr><th>ACCOUNT No.<th>CUSTOMER ORDER No.<th>DELIVERY DOCKET<th>ORDER DATE<th>SERVED BY<th>VIA
          <tr><td>${data.customerNumber}<td>JOB ${data.formatIssued('yyMM')}<td>77${data.serial}<td>${data.formatOffset(-2, 'dd/MM/yy')}<td>${data.person}<td>OUR VAN</table></div>`;
    const renderProducts = (rows, offset) =>
      renderTable(
        'figures shaded',
        ['PART No. / DESCRIPTION', 'ORD', 'SUPP', 'B/O', 'NETT PRICE', 'PER', 'VALUE EX GST'],
        rows.map((item, index) => [
          `EL${data.drawDigits(6)} &nbsp; ${PRODUCTS[(index + offset) % PRODUCTS.length]}`,
          item.quantity,
          item.quantity,
          0,
          formatNumber(item.price),
          'EA',
          formatNumber(item.amount),
        ]),
      );
    const carriedAmount = sumAmounts(items.slice(0, 24));
    const dueDate = format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd');
    return {
      expected: { invoiceNumber, amountCents: subtotal + gst, gstCents: gst, dueDate },
      style: 'font:9pt Liberation Sans Narrow;--accent:#003c8f',
      pages: [
        [
          renderHeader(1),
          renderProducts(items.slice(0, 24), 0),
          renderTotals({ 'CARRIED FORWARD': carriedAmount }, formatNumber),
          `<div style="position:absolute;bottom:0;width:100%"><div style="text-align:right">Continued...</div></div>`,
        ],
        [
          renderHeader(2),
          renderTotals({ 'BROUGHT FORWARD': carriedAmount }, formatNumber),
          renderProducts(items.slice(24), 24),
          `<div style="position:absolute;bottom:0;width:100%">
          <div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
            <div style="border:1px solid #444;padding:8px 10px"><b>REMIT TO:</b> Locked Bag ${data.drawDigits(3)}, ${data.suburb}<br>
              EFT: ${data.bank} BSB ${data.bsb} ACCT ${data.account}<br>TERMS: STRICTLY 30 DAYS EOM</div>
            <div>${renderStrip({ 'GOODS VALUE': formatNumber(subtotal), FREIGHT: '0.00', GST: formatNumber(gst), 'INVOICE TOTAL': formatMoney(subtotal + gst) }, 'grid banded centred')}</div></div>
          <small>Title does not pass until payment is received in full. Claims must be made within 7 days quoting this invoice number. Cut cable and buy-ins are not returnable. A 15% restocking fee may apply.</small></div>`,
        ],
      ],
    };
  },
};
