const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Packaging',
  build: (data) => ({
    expected: { invoiceNumber: `SI-00${data.serial}`, amountCents: data.total - 2200 },
    size: [297, 210],
    pages: [
      [
        renderColumns(
          renderLines('<b>Bill-to Address</b>', data.payer.name, data.payer.address),
          renderLines(`<h2>Sales - Tax Invoice SI-00${data.serial}</h2>`, 'Page 1 / 1'),
          renderRight(`<b>${data.company}</b>`, data.street, data.suburb),
        ),
        renderStrip({
          'Bill-to Customer No.': `C${data.drawDigits(5)}`,
          'Posting Date': data.formatIssued('d. MMMM yyyy'),
          'Due Date': data.formatDue('d. MMMM yyyy'),
          'Order No.': `SO-${data.drawDigits(6)}`,
          Salesperson: data.person,
        }),
        renderItems(data.items, 'lined'),
        renderTotals(
          {
            'Total AUD Excl. GST': data.subtotal,
            '10% GST': data.gst,
            'Total AUD Incl. GST': data.total,
            [`Credit memo CM-${data.drawDigits(4)} applied`]: '-22.00',
            'Remaining Amount': data.total - 2200,
          },
          formatNumber,
        ),
        renderFooter(
          renderStrip({
            'Home Page': data.domain,
            'Phone No.': data.phone,
            ABN: data.abn,
            Bank: data.bank,
            'Bank Branch No.': data.bsb.replace('-', ''),
            'Account No.': data.account,
          }),
        ),
      ],
    ],
  }),
};
