const {
  formatNumber,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderStrip,
  renderTable,
} = require('../../markup');

const EQUIPMENT = [
  'Deck oven module, 2 tray',
  'Prover cabinet assembly',
  'Steam generator kit',
  'Stand with castors',
  'Extraction hood',
];

module.exports = {
  trade: 'Bakery Machinery',
  build: (data) => {
    const subtotal = data.subtotal * 10;
    const prepayment = (subtotal * 3) / 10;
    const gstCents = Math.round((subtotal - prepayment) / 10);
    const amountCents = subtotal - prepayment + gstCents;
    const invoiceNumber = `AUMF-CIV-0${data.serial}`;
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:9pt DejaVu Serif',
      pages: [
        [
          renderColumns(
            renderLines(`<b>${data.payer.name}</b>`, data.payer.address, 'AUS'),
            renderLines(
              '<h1>Tax invoice</h1>',
              renderPairs({
                Number: invoiceNumber,
                Date: data.formatIssued('d/MM/yyyy'),
                Page: '1 of 2',
                'Sales order': `AUMF-SO-0${data.drawDigits(5)}`,
                Requisition: `CAPEX ${data.drawDigits(3)}`,
                'Our ref.': data.person,
                Payment: `Net ${data.termDays} days`,
                'Invoice account': data.customerNumber,
                'Tax exempt number': data.payer.abn,
              }),
            ),
          ),
          renderTable(
            'lined',
            ['Item number', 'Description', 'Quantity', 'Unit', 'Unit price', 'Amount'],
            [
              ...data.items.map((item, index) => [
                `FG-${data.drawDigits(5)}`,
                `${EQUIPMENT[index]}<br><small>Site: 1 Warehouse: FG Serial number: ${data.drawDigits(7)}</small>`,
                `${item.quantity}.00`,
                'ea',
                formatNumber(item.price * 10),
                formatNumber(item.amount * 10),
              ]),
              [
                'PREPAY',
                `Less 30% prepayment, invoice AUMF-CIV-0${Number(data.serial) - 412}`,
                '-1.00',
                'ea',
                formatNumber(prepayment),
                `-${formatNumber(prepayment)}`,
              ],
            ],
          ),
          renderFooter(
            renderCentred(
              '<hr>',
              `<b>${data.company}</b> &nbsp; ABN ${data.abn}`,
              `${data.street}, ${data.suburb} &nbsp; Telephone ${data.phone}`,
            ),
          ),
        ],
        [
          renderColumns(`<b>${data.company}</b>`, `Tax invoice ${invoiceNumber}`, 'Page 2 of 2'),
          renderStrip(
            {
              'Sales subtotal amount': formatNumber(subtotal - prepayment),
              'Total discount': '0.00',
              'Total charges': '0.00',
              'Net amount': formatNumber(subtotal - prepayment),
              GST: formatNumber(gstCents),
              'Round-off': '0.00',
              Total: `${formatNumber(amountCents)}&nbsp;AUD`,
            },
            'figures lined',
          ),
          `<p>Payment per ${data.formatDue('d/MM/yyyy')}</p>`,
          renderTable(
            'grid',
            ['Currency', 'Bank', 'Routing (BSB)', 'Bank account number'],
            [
              ['AUD', data.bank, data.bsb, data.account],
              ['USD (export customers only)', data.bank, '', `${data.drawDigits(6)}USD01`],
            ],
          ),
          '<p>Warranty runs for 12 months from commissioning or 15 months from despatch, whichever ends first. Title does not pass until the contract price is paid in full.</p>',
        ],
      ],
    };
  },
};
