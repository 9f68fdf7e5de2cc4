const {
  formatMoney,
  formatNumber,
  renderFooter,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

const INSTRUMENTS = [
  'Multifunction tester',
  'Insulation tester 1kV',
  'Clamp meter',
  'Portable appliance tester',
  'Loop impedance tester',
];

module.exports = {
  trade: 'Calibration',
  build: (data) => {
    const credit = Math.round(data.items[0].price / 2);
    const invoiceNumber = `INV-0${data.serial}`;
    return {
      expected: {
        invoiceNumber,
        amountCents: data.total - credit,
        supplierName: [data.name, data.holdingCompany],
      },
      style: 'font:8.5pt/1.5 DejaVu Sans;--accent:#3c3d3a',
      pages: [
        [
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><div style="width:60px;height:60px;border-radius:50%;background:#e08a1e;margin-bottom:12px"></div>
            <b>${data.name}</b><br>${data.street}<br>${data.suburb}<br>Australia<br>ABN ${data.abn}</div>
          <div style="text-align:right"><span style="font-size:26pt">Tax Invoice</span><br><b># ${invoiceNumber}</b><br>
            <br><small>Balance Due</small><h2>${formatMoney(data.total - credit)}</h2></div></div>`,
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><br>Bill To<br><b>${data.payer.name}</b><br>${data.payer.address}<br>ABN ${data.payer.abn}</div>
          <div>${renderPairs({ 'Invoice Date :': data.formatIssued('dd MMM yyyy'), 'Terms :': `Net ${data.termDays}`, 'Due Date :': data.formatDue('dd MMM yyyy'), 'P.O.# :': `SO-${data.drawDigits(5)}` }, 'figures')}</div></div>`,
          '<p>Subject :<br>Annual calibration of test instruments</p>',
          renderTable(
            'banded lined',
            ['#', 'Item & Description', 'Qty', 'Rate', 'Amount'],
            data.items.map((item, index) => [
              index + 1,
              `${INSTRUMENTS[index]}<br><small class="muted">Traceable certificate ${data.drawDigits(6)}. Next cal due ${data.formatOffset(363)}</small>`,
              item.quantity.toFixed(2),
              formatNumber(item.price),
              formatNumber(item.amount),
            ]),
          ),
          renderTotals(
            {
              'Sub Total': data.subtotal,
              'GST (10%)': data.gst,
              '<b>Total</b>': `<b>${formatMoney(data.total)}</b>`,
              'Credits Applied': `<span style="color:#d22">(-) ${formatNumber(credit)}</span>`,
              'Balance Due': formatMoney(data.total - credit),
            },
            formatNumber,
          ),
          `<p>Notes<br><small>Payment by EFT to ${data.holdingCompany} t/a ${data.name}<br>${data.bank} | BSB ${data.bsb} | A/c No ${data.account}</small></p>`,
          '<p>Terms & Conditions<br><small>Instruments not collected within 90 days may be sold to recover costs. Repairs carry a 3 month warranty.</small></p>',
          renderFooter('<hr>', renderRight('1')),
        ],
      ],
    };
  },
};
