const {
  formatNumber,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderRight,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Catering Equipment',
  build: (data) => {
    const invoiceNumber = `INV/${data.formatIssued('yyyy')}/00${data.serial.slice(0, 3)}`;
    const deposit = Math.round(data.total * 0.3);
    const formatAmount = (cents) => `$ ${formatNumber(cents)}`;
    const header = renderBlock(
      'border-bottom:1px solid',
      renderColumns(
        '<h2 style="color:var(--accent)">◆◆</h2>',
        renderRight(data.company, data.street, data.suburb, 'Australia'),
      ),
    );
    const renderPageFooter = (pageNumber) =>
      renderFooter(
        '<hr>',
        renderCentred(
          `<small>+61 2 ${data.phone.slice(5)} | ${data.email} | ABN: ${data.abn.replace(/ /g, '')}</small>`,
          `<small class="muted">Page: ${pageNumber} / 2</small>`,
        ),
      );
    return {
      expected: { invoiceNumber, amountCents: data.total - deposit },
      style: 'font:10.5pt/1.45 Liberation Sans;--accent:#714b67',
      pages: [
        [
          header,
          renderBlock(
            'margin:24px 0 24px 105mm',
            data.payer.name,
            data.payer.address,
            'Australia',
            `ABN: ${data.payer.abn.replace(/ /g, '')}`,
          ),
          `<h1 style="color:var(--accent);font-weight:400">Tax Invoice ${invoiceNumber}</h1>`,
          renderStrip({
            'Invoice Date:': data.formatIssued(),
            'Due Date:': data.formatDue(),
            'Delivery Date:': data.formatOffset(-1),
            'Source:': `S0${data.drawDigits(4)}`,
          }),
          renderTable(
            'figures lined striped',
            ['Description', 'Quantity', 'Unit Price', 'Taxes', 'Amount'],
            data.items.map((item) => [
              `[CE_${data.drawDigits(4)}] ${item.name}`,
              `${item.quantity}.00 Units`,
              formatNumber(item.price),
              '10% GST',
              formatAmount(item.amount),
            ]),
          ),
          renderTotals(
            {
              'Untaxed Amount': data.subtotal,
              'GST 10%': data.gst,
              '<b>Total</b>': data.total,
              [`<i>Paid on ${data.formatIssued()}</i>`]: deposit,
              'Amount Due': data.total - deposit,
            },
            formatAmount,
            'lined',
          ),
          `<p>Payment terms: ${data.termDays} Days</p><p>Payment Communication: <b>${invoiceNumber}</b><br>on this account: <b>${data.account} - ${data.bank} (BSB ${data.bsb})</b></p>`,
          renderPageFooter(1),
        ],
        [
          header,
          '<br><h3>STANDARD TERMS AND CONDITIONS OF SALE</h3>',
          `<ol><li>Invoices are payable by the due date shown. In the event of non-payment, ${data.company} may charge interest of 1.5% per month on the sum remaining due.</li><li>If a payment is outstanding more than sixty (60) days after the due date, the account may be referred to a debt recovery agent at the client’s cost.</li><li>Returns require prior authorisation and attract a restocking fee of 15%, minimum $55.00 including GST.</li><li>Equipment carries a 12 month parts and labour warranty from the delivery date.</li><li>Our goods come with guarantees that cannot be excluded under the Australian Consumer Law.</li></ol>`,
          renderPageFooter(2),
        ],
      ],
    };
  },
};
