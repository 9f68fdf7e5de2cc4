const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Network Support',
  build: (data) => {
    const invoiceNumber = `INV-0${data.serial}`;
    const discount = Math.round(data.subtotal * 0.05);
    const gst = Math.round((data.subtotal - discount) / 10);
    const total = data.subtotal - discount + gst;
    return {
      expected: { invoiceNumber, amountCents: total, gstCents: gst },
      style: 'font:8.5pt/1.4 DejaVu Sans;--accent:#3c3d3a',
      pages: [
        [
          renderColumns(
            renderLines(
              '<div style="width:50px;height:50px;border-radius:50%;border:10px solid #2b8ad6;margin-bottom:8px"></div>',
              `<b>${data.name}</b>`,
              data.street,
              data.suburb,
              'Australia',
              `ABN ${data.abn.replace(/ /g, '')}`,
            ),
            renderRight(
              '<div style="font-size:26pt">Tax Invoice</div>',
              `<b># ${invoiceNumber}</b>`,
              '<br><small><b>Balance Due</b></small>',
              `<h2>${formatMoney(total)}</h2>`,
            ),
          ),
          renderColumns(
            renderLines(
              '<br>Bill To',
              `<b>${data.payer.name}</b>`,
              data.payer.address,
              `ABN ${data.payer.abn.replace(/ /g, '')}`,
            ),
            renderPairs(
              {
                'Invoice Date :': data.formatIssued('dd MMM yyyy'),
                'Terms :': `Net ${data.termDays}`,
                'Due Date :': data.formatDue('dd MMM yyyy'),
                'P.O.# :': `SO-${data.drawDigits(5)}`,
              },
              'figures',
            ),
          ),
          renderLines(
            'Subject :',
            `Support tickets #${data.drawDigits(5)} and #${data.drawDigits(5)}`,
          ),
          renderTable(
            'banded lined figures',
            ['#&emsp;Item & Description', 'Qty', 'Rate', 'Amount'],
            data.items.map((item, index) => [
              `${index + 1}&emsp;${item.name}`,
              `${item.quantity.toFixed(2)}<br><small class="muted">each</small>`,
              formatNumber(item.price),
              formatNumber(item.amount),
            ]),
          ),
          renderTotals(
            {
              'Sub Total': data.subtotal,
              'Discount(5.00%)': `(-) ${formatNumber(discount)}`,
              'GST (10%)': gst,
              '<b>Total</b>': formatMoney(total),
              'Balance Due': formatMoney(total),
            },
            formatNumber,
          ),
          '<p>Notes<br><small>Thanks for your business.</small></p>',
          `<p>Terms & Conditions<br><small>Payment by bank transfer to ${data.company}, ${data.bank}, Branch code (BSB) ${data.bsb}, Account No ${groupDigits(data.account, 4)}. A late fee of $25.00 applies to invoices unpaid 10 days after the due date.</small></p>`,
          renderFooter('<hr>', renderRight('<small class="muted">1</small>')),
        ],
      ],
    };
  },
};
