const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Plumbing & Gas',
  build: (data) => {
    const invoiceNumber = `${data.serial.slice(0, 4)}A`;
    return {
      expected: { invoiceNumber },
      style: 'font:9pt/1.4 DejaVu Sans;--accent:#1468a8',
      pages: [
        [
          renderColumns(
            renderBlock(
              'color:var(--accent);width:85mm',
              `<h1><i>${data.name}</i></h1>`,
              '24/7 EMERGENCY SERVICE',
            ),
            renderRight(
              data.street,
              data.suburb,
              data.phone,
              `Lic. No. ${data.drawDigits(6)}C`,
              '<br><h2>Tax Invoice</h2>',
              `ABN: ${data.abn}`,
              `<br>Tax Invoice # ${invoiceNumber}`,
              data.formatIssued('do MMMM yyyy'),
            ),
          ),
          renderBlock('margin:0 0 24px 12mm', data.payer.name, data.payer.address),
          `<h3>JOB ADDRESS:</h3>${data.payer.address.replace('<br>', ', ')}<br><br><h3>WORK COMPLETED:</h3>`,
          `Attended site ${data.formatOffset(-1, 'd/M/yy')} for blocked kitchen floor waste. Cleared grease build-up at approx 6m with jetter and checked line with camera. Tested, all draining OK. Recommend servicing the line every 6 months.`,
          renderItems(data.items, 'banded striped', [
            'DESCRIPTION',
            'QTY',
            'UNIT PRICE',
            'TOTAL PRICE',
          ]),
          renderTotals({
            'SUBTOTAL:': data.subtotal,
            'GST:': data.gst,
            'TOTAL:': data.total,
            'PAID:': 0,
            'BALANCE DUE:': data.total,
          }),
          renderFooter(
            renderBlock(
              'border:1px solid #999;padding:10px 14px',
              '<h2>How to Pay</h2>',
              `We accept payment by: EFT, Cheque or Credit Card. Payment terms are strictly ${data.termDays} days from the date of invoice.`,
              renderColumns(
                renderLines(
                  '<b>Bank Details</b>',
                  `Name: ${data.company}`,
                  `BSB: ${data.bsb}`,
                  `Account: ${data.account}`,
                ),
                renderLines('<b>Credit Card</b>', `Call ${data.phone}`, '1.9% surcharge applies'),
                renderLines(
                  `<b>Tax Invoice # ${invoiceNumber}</b>`,
                  `${formatMoney(data.total)} due`,
                ),
              ),
            ),
          ),
        ],
      ],
    };
  },
};
