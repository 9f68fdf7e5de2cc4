const {
  formatMoney,
  groupDigits,
  renderColumns,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Creates',
  build: (data) => {
    const invoiceNumber = `0${data.serial.slice(0, 2)}`;
    const rows = [
      ['1 x Instagram Reel', data.drawInteger(8, 30) * 5000],
      ['3 x story frames + link', 30000],
      ['Paid usage (30 days)', 25000],
    ];
    const amountCents = rows.reduce((sum, [, amount]) => sum + amount, 0);
    const formatDollars = (cents) => formatMoney(cents).slice(0, -3);
    return {
      expected: { invoiceNumber, amountCents, gstCents: [0, null], supplierName: [data.person] },
      style: 'font:11pt/1.6 URW Gothic;color:#4b3630',
      pages: [
        [
          `<div style="background:#f7ece4;height:100%;box-sizing:border-box;padding:45px">
        <div style="font:italic 54pt P052">Invoice</div>
        ${renderColumns(`<b style="letter-spacing:2px">ISSUED TO:</b><br>${data.payer.name}<br>${data.payer.address}`, renderRight(`<b>#${invoiceNumber}</b>`, data.formatIssued('do MMMM yyyy')))}
        <br>${renderTable(
          'lined figures',
          ['DELIVERABLES', 'FEE'],
          rows.map(([name, amount]) => [name, formatDollars(amount)]),
        )}
        ${renderTotals({ Subtotal: amountCents, 'Tax (0%)': 0, Total: amountCents }, formatDollars)}
        <br>${renderColumns(`<b style="letter-spacing:2px">PAY TO:</b><br>${data.person}<br>${data.bank}<br>BSB: ${data.bsb.replace('-', ' ')}<br>Account No.: ${groupDigits(data.account, 4)}<br>ABN: ${data.abn}`, '<div style="font:italic 30pt P052;margin-top:70px">thank you!</div>')}
        <p style="font-size:9pt">Content went live ${data.formatOffset(-4, 'do MMMM')}. Payment within ${data.termDays} days of invoice date please x<br>I am not registered for GST.<br>${data.mobile}</p></div>`,
        ],
      ],
    };
  },
};
