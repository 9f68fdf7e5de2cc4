const {
  formatMoney,
  renderColumns,
  renderFooter,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Practice Software',
  build: (data) => {
    const invoiceNumber = `${data.drawDigits(2)}C${data.drawDigits(2)}FA7-00${data.drawInteger(12, 60)}`;
    const [seatCount, messageCount] = [data.drawInteger(3, 9), data.drawInteger(300, 1400)];
    const netCents = seatCount * 4500 + messageCount * 10;
    const gstCents = netCents / 10;
    const amountCents = netCents + gstCents;
    const dueDate = data.formatDue('MMMM d, yyyy');
    const rows = [
      [
        `Clinic plan (per practitioner)<br><span class="muted">${data.formatIssued('MMM d')} – ${data.formatOffset(30, 'MMM d, yyyy')}</span>`,
        seatCount,
        'A$45.00',
        '10%',
        `A${formatMoney(seatCount * 4500)}`,
      ],
      [
        `SMS appointment reminders<br><span class="muted">${data.formatOffset(-30, 'MMM d')} – ${data.formatIssued('MMM d, yyyy')}</span>`,
        messageCount,
        'A$0.10',
        '10%',
        `A${formatMoney(messageCount * 10)}`,
      ],
    ];
    return {
      expected: { invoiceNumber, amountCents, gstCents, bsb: null, accountNumber: null },
      size: [216, 279],
      style: 'font:9pt/1.5 Liberation Sans',
      pages: [
        [
          renderColumns(
            '<h1>Tax invoice</h1>',
            '<div style="width:42px;height:42px;border-radius:10px;background:#4c46c9"></div>',
          ),
          renderPairs({
            '<b>Invoice number</b>': `<b>${invoiceNumber}</b>`,
            'Date of issue': data.formatIssued('MMMM d, yyyy'),
            'Date due': dueDate,
          }),
          renderColumns(
            `<b>${data.company}</b><br>${data.street}<br>${data.suburb}<br>Australia<br>${data.email}<br>AU ABN ${data.abn.replace(/ /g, '')}`,
            `<b>Bill to</b><br>${data.payer.name}<br>${data.payer.address}<br>Australia<br>AU ABN ${data.payer.abn.replace(/ /g, '')}`,
            '',
          ),
          `<br><h2>A${formatMoney(amountCents)} due ${dueDate}</h2><u style="color:#4c46c9">Pay online</u><p>Update your card at any time under Settings &gt; Subscription.</p>`,
          renderTable('figures lined', ['Description', 'Qty', 'Unit price', 'Tax', 'Amount'], rows),
          renderTotals(
            {
              Subtotal: netCents,
              'Total excluding tax': netCents,
              [`GST - Australia (10% on A${formatMoney(netCents)})`]: gstCents,
              Total: amountCents,
              'Amount due': amountCents,
            },
            (cents) => `A${formatMoney(cents)}`,
            'lined',
          ),
          renderFooter(
            '<hr>',
            renderColumns(
              `<small>${invoiceNumber} · A${formatMoney(amountCents)} due ${dueDate}</small>`,
              '<small>Page 1 of 1</small>',
            ),
          ),
        ],
      ],
    };
  },
};
