const { endOfMonth, addMonths, format } = require('date-fns');

const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Wine & Spirits',
  build: (data) => {
    const invoiceNumber = `PSI${data.serial}2`;
    const items = [
      ['Prosecco NV King Valley 12x750ml', 12600],
      ['Pinot Gris 2025 Orange 12x750ml', 14400],
      ['Dry Rose 2025 McLaren Vale 12x750ml', 13200],
      ['Shiraz 2023 Hilltops 6x750ml', 9600],
    ].map(([name, price]) => ({ name, price, quantity: data.drawInteger(1, 5) }));
    const subtotal = items.reduce((sum, item) => sum + item.price * item.quantity * 0.9, 0);
    const wet = Math.round(subtotal * 0.29);
    const exclusive = Math.round(subtotal) + wet + 1500;
    const gst = Math.round(exclusive / 10);
    return {
      expected: {
        invoiceNumber,
        amountCents: exclusive + gst,
        gstCents: gst,
        dueDate: format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd'),
      },
      style: 'font:8pt/1.4 DejaVu Sans',
      pages: [
        [
          renderColumns(
            renderLines('<h1>Sales - Tax Invoice</h1>', 'Page 1 / 1'),
            renderRight(`<h2 style="color:#6d1a36">${data.company}</h2>`, data.street, data.suburb),
          ),
          renderLines(`<b>${data.payer.name}</b>`, data.payer.address),
          renderColumns(
            renderPairs({
              'Bill-to Customer No.': `C${data.customerNumber.slice(0, 5)}`,
              'Customer ABN': data.payer.abn,
              'Liquor Licence No.': `LIQO6600${data.drawDigits(5)}`,
              'Invoice No.': invoiceNumber,
              'Order No.': `SO${data.drawDigits(6)}`,
              'Document Date': data.formatIssued('d MMMM yyyy'),
              'Shipment Date': data.formatIssued('d MMMM yyyy'),
              'Payment Terms': '30 days EOM',
            }),
            renderPairs({
              'Phone No.': data.phone,
              'Fax No.': `(02) 5550 ${data.drawDigits(4)}`,
              ABN: data.abn,
              Bank: data.bank,
              'Bank Branch No.': data.bsb,
              'Account No.': data.account,
              Salesperson: data.person,
            }),
          ),
          renderTable(
            'lined',
            ['No.', 'Description', 'Qty', 'UOM', 'Unit Price', 'Disc. %', 'LUC', 'Amount'],
            items.map(({ name, price, quantity }) => [
              `W${data.drawDigits(4)}`,
              name,
              quantity,
              'Case',
              formatNumber(price),
              10,
              formatNumber(Math.round((price * 0.9 * 1.29) / (name.includes('12x') ? 12 : 6))),
              formatNumber(Math.round(price * quantity * 0.9)),
            ]),
          ),
          renderTotals(
            {
              'Total Wholesale': Math.round(subtotal),
              'WET 29%': wet,
              Freight: 1500,
              'Total AUD Excl. GST': exclusive,
              '10% GST': gst,
              'Total AUD Incl. GST': exclusive + gst,
            },
            formatNumber,
          ),
          renderFooter(
            '<small>LUC = landed unit cost including WET, excluding GST. Goods remain our property until paid for and are subject to a security interest under the PPSA 2009. Accounts outside trading terms will be placed on stop supply. It is against the law to sell or supply alcohol to a person under the age of 18 years.</small>',
          ),
        ],
      ],
    };
  },
};
