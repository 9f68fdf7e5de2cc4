const {
  renderBox,
  renderColumns,
  renderFilled,
  renderFooter,
  renderItems,
  renderStacked,
  renderTotals,
} = require('../../markup');

const ITEM_NAMES = [
  'Dispense workstation licence',
  'Point of sale lane',
  'eScript SMS bundle',
  'Dose packing module',
  'Offsite backup',
];

module.exports = {
  trade: 'Health IT',
  build: (data) => {
    const invoiceNumber = `SUB${data.formatIssued('yyMM')}-${data.serial}`;
    const items = data.items.map((item, index) => ({ ...item, name: ITEM_NAMES[index] }));
    return {
      expected: { invoiceNumber, bsb: null, accountNumber: null },
      style: 'font:9pt/1.5 DejaVu Sans;--accent:#123f52',
      pages: [
        [
          renderFilled('<h2>Monthly maintenance and subscription</h2>', 'Tax Invoice'),
          renderColumns(
            renderStacked('SITE ACCOUNT', data.customerNumber),
            renderStacked('BILLING NUMBER', invoiceNumber),
            renderStacked('BILL RUN', data.formatIssued('yyyy-MM-dd')),
            renderStacked('DEBIT DATE', data.formatDue('yyyy-MM-dd')),
          ),
          `<p><b>Licensee</b><br>${data.payer.name} (ABN ${data.payer.abn})<br>${data.payer.address}</p>`,
          `<p>Cover period ${data.formatIssued('d MMM')} to ${data.formatOffset(29, 'd MMM yyyy')}</p>`,
          renderItems(items, 'striped', ['Entitlement', 'Units', 'Monthly', 'Charge']),
          renderTotals({
            'Recurring charges': data.subtotal,
            'Tax (AU GST)': data.gst,
            'To be debited': data.total,
          }),
          '<br>',
          renderBox(
            '<b>You pay by direct debit</b>',
            `We will draw on your nominated account, BSB XXX-X${data.drawDigits(2)}, account XXXXX${data.drawDigits(3)}, on the debit date. Our direct debit user ID is ${data.drawDigits(6)}. A dishonoured debit costs $11.00.`,
          ),
          '<p>The monthly PBS update installs overnight on the 1st. Please leave your server switched on.</p>',
          renderFooter(
            `<small class="muted">Issued by ${data.company}, ABN ${data.abn}, ${data.street}, ${data.suburb}<br>Help desk ${data.phone} · ${data.email}</small>`,
          ),
        ],
      ],
    };
  },
};
