const markup = require('../../markup');

const { formatMoney, formatNumber } = markup;

module.exports = {
  trade: 'Brewing Co',
  build: (data) => {
    const invoiceNumber = `INV-0${data.serial}`;
    const products = Object.entries({
      'Pacific Ale 4.4% 50L keg': 34100,
      'Hazy IPA 6.2% 30L keg': 31350,
      'Ginger Beer 24 x 375mL': 8580,
    });
    const items = products.map(([name, price]) => ({
      name,
      price,
      quantity: data.drawInteger(1, 5),
    }));
    const amountCents = items.reduce((sum, item) => sum + item.price * item.quantity, 0);
    const gstCents = amountCents / 11;
    const rows = items.map((item, index) => [
      index + 1,
      `<div style="text-align:left">${item.name}<br><small class="muted">Batch ${data.drawDigits(4)}, BB ${data.formatOffset(150)}. Excise paid</small></div>`,
      `${item.quantity}.00`,
      formatNumber(item.price),
      formatNumber(item.price * item.quantity),
    ]);
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:8.5pt/1.5 DejaVu Sans;--accent:#3c3d3a',
      pages: [
        [
          markup.renderColumns(
            `<div style="width:70px;line-height:70px;border-radius:50%;background:#d98e04;color:#fff;text-align:center;font-size:28pt">${data.brand[0]}</div><p><b>${data.company}</b><br>ABN ${data.abn}<br>Producer licence LIQW${data.drawDigits(9)}<br>${data.street}<br>${data.suburb}</p>`,
            markup.renderRight(
              '<span style="font-size:26pt">Tax Invoice</span>',
              `<b># ${invoiceNumber}</b>`,
              '<br><small>Balance Due</small>',
              `<h2>${formatMoney(amountCents)}</h2>`,
            ),
          ),
          markup.renderColumns(
            `Bill To<br><b>${data.payer.name}</b><br>${data.payer.address}<br>ABN ${data.payer.abn}`,
            markup.renderPairs(
              {
                'Invoice Date :': data.formatIssued('dd MMM yyyy'),
                'Terms :': `Net ${data.termDays}`,
                'Due Date :': data.formatDue('dd MMM yyyy'),
                'P.O.# :': `SO-${data.drawDigits(5)}`,
                'Sales person :': data.person,
              },
              'figures',
            ),
          ),
          markup.renderTable(
            'figures banded lined',
            ['#', 'Item & Description', 'Qty', 'Rate', 'Amount'],
            rows,
          ),
          markup.renderTotals(
            {
              'Sub Total<br><small>(Tax Inclusive)</small>': amountCents,
              'GST (10%)': gstCents,
              Total: formatMoney(amountCents),
              'Balance Due': formatMoney(amountCents),
            },
            formatNumber,
          ),
          `<p>Notes<br><small>3 empties collected. Keep cold. Cheers!</small></p>`,
          `<p>Terms & Conditions<br><small>Kegs remain the property of the brewery and unreturned kegs are charged at $150.00 each. Please pay by bank transfer to BSB: ${data.bsb}, Account: ${data.account} and send remittances to ${data.email}.</small></p>`,
        ],
      ],
    };
  },
};
