const {
  formatMoney,
  formatNumber,
  groupDigits,
  renderBlock,
  renderSlip,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Water',
  build: (data) => {
    const [previousReading, usage] = [data.drawInteger(2000, 8000), data.drawInteger(40, 180)];
    const charges = [
      ['Water service (25mm meter)', 4186],
      ['Wastewater service', 24310],
      ['Commercial trade waste agreement', 3795],
      [`Water usage ${usage} kL at $2.67 a kL`, usage * 267],
    ];
    const total = charges.reduce((sum, [, amount]) => sum + amount, 0);
    const paymentNumber = `${groupDigits(data.customerNumber, 4)} ${data.drawDigits(3)}`;
    const supplierName = `${data.name} Corporation`;
    return {
      expected: {
        invoiceNumber: null,
        supplierName: [supplierName],
        amountCents: total,
        gstCents: [0, null],
        bsb: null,
        accountNumber: null,
      },
      style: 'font:9pt/1.4 DejaVu Sans;--accent:#0083b8',
      pages: [
        [
          '<div style="display:flex;gap:9mm">',
          renderBlock(
            'width:48mm;flex:none;background:#e2f3fa;padding:12px;height:195mm',
            `<h2 style="color:var(--accent)">${supplierName}</h2>`,
            `<small>ABN ${data.abn}</small>`,
            '<p><b>Account enquiries</b><br>1300 975 711<br>Mon to Fri 8am to 5.30pm</p>',
            '<p><b>Leaks and faults</b><br>1800 975 709</p>',
            `<p><b>Date of issue</b><br>${data.formatIssued('d MMMM yyyy')}</p>`,
            '<p><b>Average daily use</b></p>',
            `<div style="display:flex;gap:6px;align-items:end">${[52, 70, 44, 63].map((height) => `<div style="width:30px;height:${height}px;background:var(--accent)"></div>`).join('')}</div>`,
          ),
          renderBlock(
            'flex:1',
            renderStrip(
              {
                'Last bill': formatMoney(data.previous),
                Payments: formatMoney(data.previous),
                Balance: '$0.00',
                'This bill': formatMoney(total),
              },
              'banded centred',
            ),
            `<p style="margin:28px 0">${data.payer.name}<br>${data.payer.address}</p>`,
            '<h2>Your quarterly bill</h2>',
            `Account for commercial property, ${data.formatOffset(-92, 'd MMM yy')} - ${data.formatOffset(-2, 'd MMM yy')}`,
            renderTable(
              'figures lined',
              ['Fixed and usage charges - GST free', '$'],
              charges.map(([name, amount]) => [name, formatNumber(amount)]),
            ),
            renderTotals({ 'Total amount due': total }),
            renderTable(
              'shaded',
              ['Meter no.', 'This reading', 'Last reading', 'Use (kL)'],
              [[`BDTH${data.drawDigits(4)}`, previousReading + usage, previousReading, usage]],
            ),
            '<small>Interest is charged on overdue amounts at 8.35% a year. Tell us if you cannot pay on time.</small>',
          ),
          '</div>',
          renderSlip(
            renderStrip(
              {
                'Payment number': paymentNumber,
                'Please pay by': data.formatDue('dd/MM/yy'),
                'Total amount due': formatMoney(total),
              },
              'grid centred',
            ),
            `BPAY Biller code ${data.serial} Ref no ${paymentNumber}`,
            '<small>Direct debit: register online with your BSB and account number.</small>',
          ),
        ],
      ],
    };
  },
};
