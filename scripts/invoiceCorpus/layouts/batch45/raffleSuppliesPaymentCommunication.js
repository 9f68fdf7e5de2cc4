const { addMonths, endOfMonth, format } = require('date-fns');

const {
  formatNumber,
  renderFooter,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const PRODUCTS = [
  '[RT-100] Raffle ticket books, carton',
  '[BG-06] Bingo books 6 game',
  '[SC-21] Scorecards, box',
  '[DB-12] Dabbers, tray',
  '[WH-60] Wheel paddles, set',
];

module.exports = {
  trade: 'Fundraising Supplies',
  build: (data) => {
    const invoiceNumber = `INV/${data.formatIssued('yyyy')}/0${data.serial.slice(1)}`;
    const rows = data.items.map((item, index) => [
      PRODUCTS[index],
      `${item.quantity}.00 Units`,
      formatNumber(item.price),
      '10% GST',
      `$ ${formatNumber(item.amount)}`,
    ]);
    const lastDayOfNextMonth = endOfMonth(addMonths(data.issueDate, 1));
    return {
      expected: { invoiceNumber, dueDate: format(lastDayOfNextMonth, 'yyyy-MM-dd') },
      style: 'font:10pt URW Gothic;--accent:#714b67',
      pages: [
        [
          `<div style="border-bottom:1px solid;padding-bottom:10px;color:var(--accent);display:flex;justify-content:space-between;align-items:end">
      <svg width="54" height="54"><circle cx="27" cy="27" r="21" fill="none" stroke="#714b67" stroke-width="11" stroke-dasharray="9 4"/></svg><b>Everything for your next draw</b></div>
      <p style="margin:14mm 0 12mm 105mm">${data.payer.name}<br>${data.payer.address}<br>Australia<br>ABN: ${data.payer.abn}</p>
      <h1 style="color:var(--accent);font-weight:normal">Tax Invoice ${invoiceNumber}</h1>`,
          renderStrip({
            'Invoice Date:': data.formatIssued(),
            'Delivery Date:': data.formatOffset(2),
            'Source:': `S0${data.drawDigits(4)}`,
            'Customer Code:': data.customerNumber,
          }),
          renderTable(
            'striped figures',
            ['Description', 'Quantity', 'Unit Price', 'Taxes', 'Amount'],
            rows,
          ),
          renderTotals(
            {
              'Untaxed Amount': data.subtotal,
              [`GST 10% on $ ${formatNumber(data.subtotal)}`]: data.gst,
              Total: data.total,
            },
            (cents) => `$ ${formatNumber(cents)}`,
            'lined',
          ),
          `<p>Payment terms: End of Following Month</p>
      <p>Payment Communication: <b>${invoiceNumber}</b><br>on this account: <b>${data.bsb} ${data.account} - ${data.bank}</b></p>
      <p>Terms &amp; Conditions: https://${data.domain}/terms</p>`,
          renderFooter(
            `<div style="border-top:1px solid;padding-top:6px;text-align:center;font-size:8pt">${data.company} • ${data.street}, ${data.suburb}<br>${data.phone} • ${data.email} • Tax ID: ${data.abn.replace(/ /g, '')}<br>Page: 1 / 1</div>`,
          ),
        ],
      ],
    };
  },
};
