const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const PRODUCTS = [
  'Custom print 8oz double wall cup',
  'Kraft carry bag twist handle',
  'Bagasse clamshell 9x6',
  'Greaseproof 1 colour print',
  'Sipper lid 90mm',
];

module.exports = {
  trade: 'Packaging',
  build: (data) => {
    const invoiceNumber = `INV-AU${data.serial}`;
    const deposit = Math.round(data.total * 0.3);
    const amountCents = data.total - deposit;
    return {
      expected: { invoiceNumber, amountCents },
      style: 'font:9pt DejaVu Sans;color:#333',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h3>${data.company}</h3>`,
              data.street,
              data.suburb,
              'Australia',
              `ABN ${data.abn.replace(/ /g, '')}`,
            ),
            renderRight(
              '<span style="font-size:26pt">Tax Invoice</span>',
              `<span style="font-size:15pt">#${invoiceNumber}</span>`,
              data.formatIssued('d/M/yyyy'),
            ),
          ),
          renderColumns(
            renderLines('<b>Bill To</b>', data.payer.name, data.payer.address),
            renderLines('<b>Ship To</b>', 'Harbour Lane Cafe', data.payer.address),
            renderBlock(
              'background:#e3e3e3;padding:10px;width:62mm',
              '<h2>TOTAL</h2>',
              renderRight(
                `<span style="font-size:24pt">${formatMoney(data.total)}</span>`,
                `<b>Due Date:</b> ${data.formatDue('d/M/yyyy')}`,
              ),
            ),
          ),
          renderStrip(
            {
              Terms: `Net ${data.termDays}`,
              'PO #': data.drawDigits(4),
              'Created From': `Sales Order #SO${data.drawDigits(6)}`,
              'Sales Rep': data.person,
              'Tracking #': `CPX${data.drawDigits(7)}`,
            },
            'shaded',
          ),
          renderTable(
            'shaded',
            ['Quantity', 'Item', 'Rate', 'Amount', 'Tax Amt', 'Gross Amt'],
            data.items.map((item, index) => [
              item.quantity,
              `<b>PK-${data.drawDigits(4)}</b><br>${PRODUCTS[index]}`,
              ...[item.price, item.amount, item.gst, item.amount + item.gst].map(formatMoney),
            ]),
          ),
          renderTotals({
            Subtotal: data.subtotal,
            'Tax Total (10%)': data.gst,
            Total: data.total,
            'Deposit Applied': `(${formatMoney(deposit)})`,
            'Amount Remaining': amountCents,
          }),
          renderSlip(
            '<h2>Remittance Slip</h2>',
            renderColumns(
              renderPairs({
                Customer: `C${data.drawDigits(5)} Harbour Lane Cafe`,
                'Invoice #': invoiceNumber,
                'Amount Due': formatMoney(amountCents),
                'Amount Paid': '____________',
              }),
              renderLines(
                '<b>Make Payment To</b>',
                data.company,
                data.bank,
                `BSB# ${data.bsb}`,
                `Account# ${data.account}`,
              ),
            ),
          ),
        ],
      ],
    };
  },
};
