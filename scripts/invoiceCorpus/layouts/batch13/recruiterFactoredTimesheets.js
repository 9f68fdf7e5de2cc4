const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderColumns,
  renderFooter,
  renderLines,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Recruitment',
  build: (data) => {
    const shifts = [
      ['Chef de partie', 'Ordinary', 5860],
      ['Chef de partie', 'Saturday', 7120],
      ['Kitchen hand', 'Ordinary', 4390],
      ['Kitchen hand', 'Sunday', 6240],
    ].map(([role, payType, rate]) => ({
      role,
      payType,
      rate,
      hours: data.drawInteger(8, payType === 'Ordinary' ? 70 : 18) / 2,
    }));
    const subtotal = shifts.reduce((sum, shift) => sum + shift.rate * shift.hours, 0);
    const gst = Math.round(subtotal / 10);
    const invoiceNumber = `TMP${data.drawDigits(6)}`;
    return {
      expected: {
        invoiceNumber,
        amountCents: subtotal + gst,
        gstCents: gst,
        dueDate: data.formatOffset(7, 'yyyy-MM-dd'),
      },
      style: 'font:9.5pt/1.4 URW Gothic;--accent:#008577',
      pages: [
        [
          renderColumns(
            renderLines(
              '<small>INVOICE TO</small>',
              `<h3>${data.payer.name}</h3>`,
              'Attn: Accounts Payable',
              data.payer.address,
            ),
            renderBlock(
              'background:var(--accent);color:#fff;border-radius:0 0 0 36px;padding:20px 26px;text-align:right',
              `<h2>${data.name}</h2>`,
              `ABN ${data.abn}`,
              `Labour hire licence LHL-${data.drawDigits(5)}`,
              data.phone,
            ),
          ),
          `<h1>Tax Invoice <span class="muted">${invoiceNumber}</span></h1>`,
          renderStrip({
            Date: data.formatIssued('d/M/yyyy'),
            'Week ending': data.formatOffset(-3, 'd/M/yyyy'),
            'Client ID': data.serial,
            Consultant: data.person,
            Terms: 'Net 7',
          }),
          renderTable(
            'figures banded lined',
            ['Candidate / assignment', 'Timesheet', 'Pay item', 'Hours', 'Rate', 'Charge'],
            shifts.map((shift, index) => [
              `${index < 2 ? 'DUARTE, Ana' : 'PARK, Joon'}<br><small>${shift.role}</small>`,
              `${data.customerNumber.slice(0, 5)}${index < 2 ? 1 : 2}`,
              shift.payType,
              shift.hours.toFixed(2),
              formatNumber(shift.rate),
              formatNumber(shift.rate * shift.hours),
            ]),
          ),
          renderStrip(
            {
              'Total hours': shifts.reduce((sum, shift) => sum + shift.hours, 0).toFixed(2),
              'Total ex GST': formatMoney(subtotal),
              'GST amount': formatMoney(gst),
              'Total payable': `<b>${formatMoney(subtotal + gst)}</b>`,
            },
            'centred shaded',
          ),
          renderBlock(
            'border:2px solid #b00;padding:10px;font-family:Liberation Sans',
            '<b>NOTICE OF ASSIGNMENT</b>',
            `This debt has been assigned to Keystone Debtor Finance Pty Ltd (ABN ${data.drawAbn()}), which alone can give a valid discharge. Payment must be made to BSB ${data.bsb} Account ${data.account}, quoting ${data.serial}.`,
          ),
          renderFooter(
            `<small>Rates include superannuation, payroll tax and workers compensation. This invoice represents wages already paid. A placement fee of 15% applies if a candidate is engaged directly within 12 months. ${data.company}, ${data.street}, ${data.suburb}.</small>`,
          ),
        ],
      ],
    };
  },
};
