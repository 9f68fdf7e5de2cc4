const { addMonths, format, setDate } = require('date-fns');

const { formatNumber, renderColumns, renderRight, renderTable } = require('../../markup');

const PRODUCTS = [
  'ATORVASTATIN TAB 40MG 30',
  'SUNSCREEN SPF50+ 200ML',
  'CREPE BANDAGE 7.5CM',
  'METFORMIN XR 1G 60',
  'SORBOLENE PUMP 500ML',
  'TOOTHBRUSH SOFT 3PK',
  'AMOXICILLIN CAP 500MG 20',
  'HAND WASH 250ML',
];
const HEADINGS = ['DESCRIPTION', 'PDE', 'TOTE', 'ORD', 'SUP', 'W/S PRICE', 'NET VALUE', 'TAX'];
const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

module.exports = {
  trade: 'Pharmaceutical Distributors',
  build: (data) => {
    const invoiceNumber = `71${data.drawDigits(7)}`;
    const items = data.drawItems(26).map(({ quantity }, index) => {
      const price = data.drawInteger(180, 2400);
      const amount = price * quantity;
      const gst = [0, 1, 3, 6].includes(index % 8) ? 0 : Math.round(amount / 10);
      const toteNumber = Math.floor(index / 8) + 1;
      const cells = [PRODUCTS[index % 8], data.drawDigits(6), toteNumber, quantity, quantity];
      const row = [...cells, formatNumber(price), formatNumber(amount), gst ? 'T' : 'F'];
      return { amount, gst, row };
    });
    const [netCents, gstCents] = [sumField(items, 'amount'), sumField(items, 'gst')];
    const exemptItems = items.filter((item) => !item.gst);
    const exemptCents = sumField(exemptItems, 'amount');
    const dueDate = setDate(addMonths(data.issueDate, 1), 25);
    const rows = items.map((item) => item.row);
    const renderHeader = (pageNumber) =>
      renderColumns(
        `<h2>${data.company.toUpperCase()}</h2>A.B.N. ${data.abn}<br>${data.street} ${data.suburb}`,
        `SOLD TO ${data.payer.name}<br>${data.payer.address}`,
        '<h2>TAX INVOICE</h2>',
      ) +
      `<table class="table grid"><tr><th>SHIP-TO A/C</th><th>APPROVAL NO</th><th>PICK SLIP</th><th>DOC NO</th><th>DOC DATE</th><th>RUN/DROP</th><th>PAGE</th></tr>
            <tr><td>${data.customerNumber}</td><td>${data.serial}K</td><td>30418276</td><td>${invoiceNumber}</td><td>${data.formatIssued('dd/MM/yy')}</td><td>214-036</td><td>${pageNumber}/2</td></tr></table>`;
    return {
      expected: {
        invoiceNumber,
        gstCents,
        amountCents: netCents + gstCents,
        dueDate: format(dueDate, 'yyyy-MM-dd'),
      },
      size: [297, 210],
      style: 'font:8pt/1.15 Liberation Mono',
      pages: [
        [
          renderHeader(1),
          renderTable('figures shaded', HEADINGS, rows.slice(0, 19)),
          renderRight(`CARRIED FWD ${formatNumber(sumField(items.slice(0, 19), 'amount'))}`),
        ],
        [
          renderHeader(2),
          renderTable('figures shaded', HEADINGS, rows.slice(19)),
          `<table class="table grid centred"><tr><th>GST FREE (F)</th><th>TAXABLE (T)</th><th>G.S.T. VALUE</th><th>DOCUMENT VALUE</th><th>SETTLEMENT DATE</th></tr>
            <tr><td>${formatNumber(exemptCents)}</td><td>${formatNumber(netCents - exemptCents)}</td><td>${formatNumber(gstCents)}</td><td>${formatNumber(netCents + gstCents)}</td><td>${format(dueDate, 'dd/MM/yy')}</td></tr></table>`,
          `<p>REMIT EFT TO BSB/ACCT ${data.bsb} ${data.account} QUOTING SHIP-TO A/C. CREDIT DEPT ${data.phone}<br>CLAIMS WITHIN 48 HRS. FRIDGE LINES AND S8 ITEMS ARE NOT RETURNABLE.</p>`,
        ],
      ],
    };
  },
};
