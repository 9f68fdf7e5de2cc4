const {
  formatMoney,
  renderFooter,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Salon Software',
  build: (data) => {
    const invoiceNumber = `${data.drawDigits(2)}C${data.drawDigits(2)}FA${data.drawDigits(1)}-00${data.drawInteger(11, 48)}`;
    const [staffCount, messageCount] = [data.drawInteger(3, 9), data.drawInteger(300, 1200)];
    const subtotal = staffCount * 3900 + messageCount * 10;
    const gstCents = subtotal / 10;
    const amountCents = subtotal + gstCents;
    const formatAmount = (cents) => `A${formatMoney(cents)}`;
    return {
      expected: { invoiceNumber, amountCents, gstCents, bsb: null, accountNumber: null },
      size: [216, 279],
      style: 'font:9pt/1.55 Liberation Sans',
      pages: [
        [
          '<h1>Tax invoice</h1>',
          renderPairs({
            '<b>Invoice number</b>': `<b>${invoiceNumber}</b>`,
            'Date of issue': data.formatIssued('MMMM d, yyyy'),
            'Date due': data.formatDue('MMMM d, yyyy'),
          }),
          `<div style="display:grid;grid-template-columns:1fr 1fr;margin:24px 0"><div><b>${data.company}</b><br>${data.street}<br>${data.suburb}<br>Australia<br>${data.email}</div>
        <div><b>Bill to</b><br>${data.payer.name}<br>${data.payer.address}<br>Australia<br>AU ABN ${data.payer.abn.replace(/ /g, '')}</div></div>
        <h2>${formatAmount(amountCents)} due ${data.formatDue('MMMM d, yyyy')}</h2><u style="color:#635bff">Pay online</u>`,
          renderTable(
            'figures lined',
            ['Description', 'Qty', 'Unit price', 'Tax', 'Amount'],
            [
              [
                `Elevate plan (per bookable staff)<br>${data.formatIssued('MMM d')} – ${data.formatOffset(30, 'MMM d, yyyy')}`,
                staffCount,
                'A$39.00',
                '10%',
                formatAmount(staffCount * 3900),
              ],
              [
                `SMS reminders<br>${data.formatOffset(-30, 'MMM d')} – ${data.formatIssued('MMM d, yyyy')}`,
                messageCount,
                'A$0.10',
                '10%',
                formatAmount(messageCount * 10),
              ],
            ],
          ),
          renderTotals(
            {
              Subtotal: subtotal,
              'Total excluding tax': subtotal,
              [`GST - Australia (10% on ${formatAmount(subtotal)})`]: gstCents,
              Total: amountCents,
              'Amount due': amountCents,
            },
            formatAmount,
            'lined',
          ),
          renderFooter(
            `<p>AU ABN ${data.abn.replace(/ /g, '')}. Update your card under Setup &gt; Billing to avoid interruption to online bookings.</p><hr><small>${invoiceNumber} &middot; ${formatAmount(amountCents)} due ${data.formatDue('MMMM d, yyyy')}<span style="float:right">Page 1 of 1</span></small>`,
          ),
        ],
      ],
    };
  },
};
