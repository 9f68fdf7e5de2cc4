const markup = require('../../markup');

const { formatMoney, formatNumber } = markup;

module.exports = {
  trade: 'Waste & Recycling',
  build: (data) => {
    const invoiceNumber = `${data.serial}${data.drawDigits(2)}`;
    const services = Object.entries({
      'General waste 1100L': 4860,
      'Glass 240L': 1390,
      'Cardboard 660L': 1820,
    });
    const items = [-27, -20, -13, -6].flatMap((dayCount) =>
      services.map(([name, price]) => ({
        dayCount,
        name,
        price,
        quantity: data.drawInteger(1, 6),
      })),
    );
    const netCents = items.reduce((sum, item) => sum + item.quantity * item.price, 1950);
    const gstCents = netCents / 10;
    const amountCents = netCents + gstCents;
    const rows = items.map(({ dayCount, name, price, quantity }) => [
      `${data.formatOffset(dayCount, 'dd/MM')} &emsp;${name}`,
      `WO${data.drawDigits(7)}`,
      quantity,
      formatNumber(price),
      formatNumber(price * quantity),
    ]);
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:9.5pt DejaVu Serif;--accent:#3a7d2c',
      pages: [
        [
          `<div style="display:grid;grid-template-columns:1fr 52mm;gap:16px;font-size:8pt"><div>
          <h1 style="color:var(--accent)">${data.name}</h1>${data.company}<br>PO Box ${data.drawInteger(10, 900)}, ${data.suburb}
          <p style="margin:30px 0">${data.payer.name}<br>${data.payer.address}<br>Customer ABN ${data.payer.abn}</p>
          <b>Site ${data.customerNumber}-001, bin room</b>
          ${markup.renderTable('figures banded', ['Service', 'Docket', 'Lifts', 'Rate', 'Net'], [...rows, ['Fuel and environment levy', '', '', '', '19.50']])}
          ${markup.renderTotals({ 'Services ex GST': netCents, 'Goods and Services Tax': gstCents, 'Current charges': amountCents })}
          <p>Contaminated recycling is charged as general waste. Rates rise with the state landfill levy on 1 July.</p>
          </div><div style="background:#e9f2e4;padding:12px;line-height:1.6"><h2>Tax Invoice</h2>
          ${Object.entries({
            'Our ABN': data.abn,
            'Customer no.': data.customerNumber,
            'Invoice no.': invoiceNumber,
            Date: data.formatIssued('dd-MM-yyyy'),
            'Previous invoice': formatMoney(data.previous),
            'Paid, thank you': `${formatMoney(data.previous)}-`,
            'Please pay': `<h2>${formatMoney(amountCents)}</h2>`,
            By: data.formatDue('dd-MM-yyyy'),
            'Missed service?': data.phone,
          })
            .map(([label, value]) => markup.renderStacked(label, `<b>${value}</b>`))
            .join('<br>')}
          </div></div>`,
          markup.renderSlip(
            '<b>Payment by electronic transfer</b>',
            markup.renderStrip(
              {
                Bank: data.bank,
                BSB: data.bsb,
                Account: data.account,
                'Lodgement ref': data.customerNumber,
                Amount: formatMoney(amountCents),
              },
              'grid',
            ),
          ),
        ],
      ],
    };
  },
};
