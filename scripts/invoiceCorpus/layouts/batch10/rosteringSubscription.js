const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Rostering',
  build: (data) => {
    const invoiceNumber = `${data.drawDigits(2)}C${data.drawDigits(1)}F${data.drawDigits(2)}A-00${data.drawInteger(10, 48)}`;
    const userCount = data.drawInteger(8, 40);
    const subtotal = 4900 + userCount * 650;
    const gst = subtotal / 10;
    const amountCents = subtotal + gst - 1430;
    const dueDate = data.formatDue('MMMM d, yyyy');
    const period = `<br><span class="muted">${data.formatIssued('MMM d')} – ${data.formatOffset(30, 'MMM d, yyyy')}</span>`;
    return {
      expected: { invoiceNumber, amountCents, gstCents: gst, bsb: null, accountNumber: null },
      size: [216, 279],
      style: 'font:9pt/1.5 Liberation Sans',
      pages: [
        [
          renderColumns('<h1>Invoice</h1>', `<h1 class="muted">${data.name}</h1>`),
          renderBlock(
            'margin-left:-8px',
            renderPairs({
              '<b>Invoice number</b>': `<b>${invoiceNumber}</b>`,
              'Date of issue': data.formatIssued('MMMM d, yyyy'),
              'Date due': dueDate,
            }),
          ),
          renderBlock(
            'width:140mm',
            renderColumns(
              renderLines(
                `<b>${data.company}</b>`,
                data.street,
                data.suburb,
                'Australia',
                `+61 2 ${data.phone.slice(5)}`,
                `AU ABN ${data.abn.replace(/ /g, '')}`,
              ),
              renderLines(
                '<b>Bill to</b>',
                data.payer.name,
                data.payer.address,
                'Australia',
                `AU ABN ${data.payer.abn.replace(/ /g, '')}`,
              ),
            ),
          ),
          `<h2 style="margin-top:28px">A${formatMoney(amountCents)} due ${dueDate}</h2><p><u style="color:#635bff"><b>Pay online</b></u></p>`,
          renderTable(
            'figures lined',
            ['Description', 'Qty', 'Unit price', 'Tax', 'Amount'],
            [
              [`Venue plan${period}`, 1, 'A$49.00', '10%', 'A$49.00'],
              [
                `Active team members${period}`,
                userCount,
                'A$6.50',
                '10%',
                `A${formatMoney(userCount * 650)}`,
              ],
            ],
          ),
          renderTotals(
            {
              Subtotal: subtotal,
              'Total excluding tax': subtotal,
              [`GST - Australia (10% on A${formatMoney(subtotal)})`]: gst,
              Total: subtotal + gst,
              'Applied balance': '-A$14.30',
              'Amount due': amountCents,
            },
            (cents) => `A${formatMoney(cents)}`,
            'lined',
          ),
          renderFooter(
            '<hr>',
            `<small>${renderColumns(`${invoiceNumber} · A${formatMoney(amountCents)} due ${dueDate}`, 'Page 1 of 1')}</small>`,
          ),
        ],
      ],
    };
  },
};
