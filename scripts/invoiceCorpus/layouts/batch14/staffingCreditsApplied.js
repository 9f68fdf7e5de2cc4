const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Hospitality Staff',
  build: (data) => {
    const invoiceNumber = `INV-00${data.serial.slice(0, 4)}`;
    const roles = [
      ['Food & Beverage Attendant', 4850],
      ['Kitchen Hand', 4600],
      ['Chef de Partie', 6200],
    ];
    const shifts = Array.from({ length: 12 }, (_, index) => ({
      role: roles[index % 3][0],
      rate: roles[index % 3][1],
      hours: data.drawInteger(4, 8),
      date: data.formatOffset(Math.floor(index / 3) - 6, 'EEE dd MMM'),
    }));
    const subtotal = shifts.reduce((sum, shift) => sum + shift.rate * shift.hours, 0);
    const [gst, credit] = [subtotal / 10, 10670];
    const balance = subtotal + gst - credit;
    return {
      expected: { invoiceNumber, amountCents: balance, gstCents: gst },
      style: 'font:8.5pt/1.35 DejaVu Sans;--accent:#3c3d3a',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h3>${data.company}</h3>`,
              data.street,
              data.suburb,
              'Australia',
              `ABN ${data.abn}`,
            ),
            renderRight(
              '<div style="font-size:26pt">Tax Invoice</div>',
              `<b># ${invoiceNumber}</b>`,
              '<br><small><b>Balance Due</b></small>',
              `<h2>${formatMoney(balance)}</h2>`,
            ),
          ),
          renderColumns(
            renderLines(
              'Bill To',
              `<b>${data.payer.name}</b>`,
              data.payer.address,
              `ABN ${data.payer.abn}`,
            ),
            renderPairs(
              {
                'Invoice Date :': data.formatIssued('dd MMM yyyy'),
                'Terms :': `Net ${data.termDays}`,
                'Due Date :': data.formatDue('dd MMM yyyy'),
                'P.O.# :': `HL-${data.drawDigits(4)}`,
              },
              'figures',
            ),
          ),
          renderTable(
            'banded lined',
            ['#', 'Item & Description', 'Qty', 'Rate', 'Amount'],
            shifts.map(({ role, date, hours, rate }, index) => [
              index + 1,
              `${role}<br><small class="muted">${date}, timesheet ${data.drawDigits(6)}</small>`,
              `${hours}.00<br><small>hrs</small>`,
              formatNumber(rate),
              formatNumber(hours * rate),
            ]),
          ),
          renderFooter(renderRight('1')),
        ],
        [
          renderTotals(
            {
              'Sub Total': subtotal,
              'GST (10%)': gst,
              '<b>Total</b>': formatMoney(subtotal + gst),
              'Credits Applied': `<span style="color:#d22">(-) ${formatNumber(credit)}</span>`,
              'Balance Due': formatMoney(balance),
            },
            formatNumber,
          ),
          '<h3>Notes</h3><p>Thanks for your business. The credit is for the short shift on your last booking.</p>',
          `<p>Please transfer funds to our ${data.bank} account, BSB ${data.bsb}, account number ${data.account}, and email your remittance to ${data.email}.</p>`,
          '<h3>Terms & Conditions</h3><p>Minimum shift 4 hours. Rates include superannuation, payroll tax and workers compensation. Cancellations within 24 hours are charged in full. A placement fee of $2,500 + GST applies if our staff are employed directly within 6 months.</p>',
          renderFooter(renderRight('2')),
        ],
      ],
    };
  },
};
