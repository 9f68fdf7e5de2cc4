const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderFilled,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Handyman Services',
  build: (data) => {
    const invoiceNumber = data.serial.slice(0, 3);
    return {
      expected: { invoiceNumber },
      style: 'font:11pt/1.3 Nimbus Sans Narrow;--accent:#2f9e5b',
      pages: [
        [
          renderColumns(
            '<div style="width:70px;height:70px;background:var(--accent);clip-path:polygon(50% 0,100% 45%,100% 100%,0 100%,0 45%)"></div>',
            renderRight(
              '<h1>TAX INVOICE</h1>',
              `<b>${data.name.toUpperCase()}</b>`,
              `A.B.N ${data.abn.replace(/ /g, '')}`,
              data.mobile,
              data.email,
            ),
          ),
          '<hr>',
          renderColumns(
            renderPairs({ '<b>Bill To:</b>': `${data.payer.name}<br>${data.payer.address}` }),
            renderPairs(
              {
                'Invoice No:': invoiceNumber,
                'Date:': data.formatIssued(),
                'Terms:': `NET ${data.termDays}`,
                'Due Date:': data.formatDue(),
              },
              'figures',
            ),
          ),
          renderTable(
            'banded striped figures',
            ['Description', 'Quantity', 'Rate', 'Amount'],
            data.items.map((item) => [
              item.name,
              item.quantity,
              formatMoney(item.price),
              formatMoney(item.amount),
            ]),
          ),
          renderColumns(
            renderLines(
              '<h3>Payment Instructions</h3>',
              'Direct deposit',
              data.bank,
              `Bsb:${data.bsb.replace('-', '')}`,
              `Acc:${data.account}`,
              'Cash also accepted',
            ),
            renderLines(
              renderTotals({
                Subtotal: data.subtotal,
                'GST 10%': data.gst,
                Total: data.total,
                Paid: 0,
              }),
              renderFilled(`<h2>Balance Due&emsp;&emsp;${formatMoney(data.total)}</h2>`),
            ),
          ),
          '<h3>Comments</h3><p>Rehung cool room door and replaced closer. All rubbish taken away. Workmanship guaranteed for 90 days.</p>',
          '<p><small>By signing this document, the customer agrees to the services and conditions described in this document.</small></p>',
          renderColumns(
            ...[data.name, data.payer.name].map((name) =>
              renderBlock(
                'width:70mm;text-align:center',
                `<b>${name}</b><br><br><br><hr>`,
                '(&emsp;/&emsp;/&emsp;)',
              ),
            ),
          ),
          renderFooter(renderRight('1 / 1')),
        ],
      ],
    };
  },
};
