const {
  groupDigits,
  renderBlock,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Flowers',
  build: (data) => {
    const invoiceNumber = `0${data.drawInteger(110, 480)}`;
    const items = [
      ['Weekly counter arrangement', 8500, 4],
      ['Bud vases for tables', 1200, data.drawInteger(8, 20)],
      ['Grazing table foliage', 14000, data.drawInteger(1, 3)],
    ];
    const subtotal = items.reduce((sum, [, price, quantity]) => sum + price * quantity, 0);
    const gst = subtotal / 10;
    const renderHeading = (text) => `<b style="letter-spacing:2px;font-size:9pt">${text}</b>`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name],
        amountCents: subtotal + gst,
        gstCents: gst,
      },
      style: 'font:10.5pt/1.6 URW Gothic;color:#4a3b36',
      pages: [
        [
          renderBlock(
            'background:#f6ebe4;padding:44px 30px;font:38pt P052;letter-spacing:9px;text-align:right',
            'INVOICE',
          ),
          '<br>',
          renderColumns(
            renderLines(renderHeading('ISSUED TO:'), 'Harbour Lane Cafe', data.payer.address),
            renderPairs(
              {
                [renderHeading('INVOICE NO:')]: `#${invoiceNumber}`,
                [renderHeading('DATE:')]: data.formatIssued('dd.MM.yyyy'),
                [renderHeading('DUE DATE:')]: data.formatDue('dd.MM.yyyy'),
              },
              'figures',
            ),
          ),
          '<br>',
          renderTable(
            'figures lined',
            ['DESCRIPTION', 'UNIT PRICE', 'QTY', 'TOTAL'].map(renderHeading),
            items.map(([name, price, quantity]) => [
              name,
              price / 100,
              quantity,
              `$${(price * quantity) / 100}`,
            ]),
          ),
          renderTotals({
            [renderHeading('SUBTOTAL')]: subtotal,
            'Tax (10% GST)': gst,
            [renderHeading('TOTAL')]: subtotal + gst,
          }),
          renderFooter(
            renderColumns(
              renderLines(
                renderHeading('PAY TO:'),
                data.bank,
                `Account Name: ${data.name}`,
                `BSB: ${data.bsb.replace('-', ' ')}`,
                `Account No.: ${groupDigits(data.account, 4)}`,
              ),
              '<div style="font:italic 34pt P052;margin-top:50px">thank you!</div>',
            ),
            renderBlock(
              'background:#f6ebe4;padding:14px;text-align:center;font-size:8.5pt',
              `${data.name.toLowerCase()} &ensp;•&ensp; abn ${data.abn} &ensp;•&ensp; ${data.mobile}`,
            ),
          ),
        ],
      ],
    };
  },
};
