const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFooter,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

const DESCRIPTIONS = [
  'Same-day run, Zone 1',
  'Same-day run, Zone 2',
  'Hospital and aged care run',
  'Timed funeral delivery',
  'Wedding van with driver',
];

module.exports = {
  trade: 'Petal Express',
  build: (data) => {
    const invoiceNumber = `INV-00${data.serial.slice(1)}`;
    const creditCents = Math.min(data.deposit, data.subtotal);
    const amountCents = data.total - creditCents;
    const rows = data.items.map((item, index) => [
      `${index + 1} &emsp; ${DESCRIPTIONS[index]}<br><small class="muted">&emsp;&emsp; Manifest ${data.drawDigits(6)}</small>`,
      `${item.quantity}.00`,
      formatNumber(item.price),
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber, amountCents, supplierName: [data.name] },
      style: 'font:8.5pt/1.45 DejaVu Sans;--accent:#3c3d3a',
      pages: [
        [
          renderColumns(
            `<h3>${data.name}</h3>${data.street}<br>${data.suburb}<br>Australia<br>ABN ${data.abn}<br>${data.mobile}`,
            renderRight(
              '<span style="font-size:26pt">TAX INVOICE</span>',
              `<b># ${invoiceNumber}</b>`,
              '<br><small><b>Balance Due</b></small>',
              `<h2>${formatMoney(amountCents)}</h2>`,
            ),
          ),
          '<br><br>',
          renderColumns(
            `Bill To<br><b>${data.payer.name}</b><br>${data.payer.address}<br>ABN ${data.payer.abn}`,
            renderTotals({
              'Invoice Date :': data.formatIssued('dd MMM yyyy'),
              'Terms :': `Net ${data.termDays}`,
              'Due Date :': data.formatDue('dd MMM yyyy'),
              'P.O.# :': `WK${data.formatIssued('II')}`,
            }),
          ),
          `<p>Subject :<br>Flower deliveries ${data.formatOffset(-14, 'd MMM')} to ${data.formatOffset(-1, 'd MMM')}</p>`,
          renderTable(
            'figures banded lined',
            ['# &emsp; Item &amp; Description', 'Qty', 'Rate', 'Amount'],
            rows,
          ),
          renderTotals(
            {
              'Sub Total': data.subtotal,
              'GST (10%)': data.gst,
              '<b>Total</b>': formatMoney(data.total),
              'Payment Made': `<span style="color:#d22">(-) ${formatNumber(creditCents)}</span>`,
              'Balance Due': formatMoney(amountCents),
            },
            formatNumber,
          ),
          `<p>Notes<br><small>Thanks for your business.<br>EFT to ${data.bank}: ${data.bsb} / ${data.account} (BSB / Account)</small></p>`,
          '<p>Terms &amp; Conditions<br><small>Redelivery is charged at $12.00 plus GST where no safe drop is available. We are not common carriers. Claims for damaged arrangements must be made within 24 hours.</small></p>',
          renderFooter('<div class="muted" style="border-top:1px solid;text-align:right">1</div>'),
        ],
      ],
    };
  },
};
