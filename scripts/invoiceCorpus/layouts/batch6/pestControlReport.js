const {
  renderColumns,
  renderItems,
  renderLines,
  renderRight,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Pest Control',
  build: (data) => ({
    expected: { invoiceNumber: `${data.serial}-1`, dueDate: data.formatIssued('yyyy-MM-dd') },
    pages: [
      [
        renderColumns(
          renderLines(
            `<h2>${data.company}</h2>`,
            `Licence ${data.drawDigits(7)}`,
            `Ph ${data.phone}`,
            `ABN: ${data.abn.replace(/ /g, '')}`,
          ),
          renderRight('<h2>Service Report &amp; Invoice</h2>', `#${data.serial}-1`),
        ),
        renderColumns(
          renderStacked('Site', data.payer.name),
          renderStacked('Work order', data.drawDigits(6)),
          renderStacked('Invoiced on', data.formatIssued('EEE d MMM yyyy')),
          renderStacked('Next service due', data.formatOffset(90, 'EEE d MMM yyyy')),
        ),
        renderTable(
          'lined',
          ['Area', 'Activity', 'Batch'],
          [
            ['Kitchen', 'Nil', '204-118'],
            ['Bin store', 'Low', '204-119'],
          ],
        ),
        renderItems(data.items, 'banded'),
        renderTotals({
          'Price excl. tax': data.subtotal,
          Tax: data.gst,
          'Price incl. tax': data.total,
          Payments: 0,
          Owing: data.total,
        }),
        '<p>Payment is due on receipt of this invoice.</p>',
        renderColumns(
          renderStacked('Bank', data.bank),
          renderStacked('BSB number', data.bsb),
          renderStacked('A/C number', data.account),
          renderStacked('PayID', data.mobile),
        ),
      ],
    ],
  }),
};
