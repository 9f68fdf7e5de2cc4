const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderPairs,
  renderTotals,
} = require('../../markup');

const SERVICES = [
  'Front radar static calibration',
  'Pre and post repair scan report',
  'Four wheel alignment',
  'Blind spot module coding',
  'A/C evacuate and regas R1234yf',
];

module.exports = {
  trade: 'Vehicle Diagnostics',
  build(data) {
    const invoiceNumber = `INV-0${data.serial}`;
    const deposit = Math.floor(data.total / 400) * 100;
    const balance = data.total - deposit;
    const rows = data.items.map(
      (item, index) =>
        `<tr><td>${index + 1}<td style="text-align:left">${SERVICES[index]}<br><small class="muted">VIN JTMW43FV60D${data.customerNumber.slice(2)}</small><td>${item.quantity}.00<td>${formatNumber(item.price)}<td>${formatNumber(item.gst)}<td>${formatNumber(item.amount)}`,
    );
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name],
        amountCents: balance,
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      style: 'font:9pt/1.45 URW Gothic;--accent:#3c3d3a',
      pages: [
        [
          renderColumns(
            `<div style="width:17mm;height:17mm;border-radius:50%;border:5mm solid #2f7de1;box-sizing:border-box;margin-bottom:8px"></div><b>${data.name}</b><br>${data.street}<br>${data.suburb}<br>Australia<br>ABN ${data.abn.replace(/ /g, '')}`,
            `<div style="text-align:right"><div style="font-size:27pt">Tax Invoice</div><b># ${invoiceNumber}</b><p><small>Balance Due</small><br><b style="font-size:13pt">${formatMoney(balance)}</b></p></div>`,
          ),
          renderColumns(
            `<br>Bill To<br><b>${data.payer.name}</b><br>${data.payer.address}<br>ABN ${data.payer.abn.replace(/ /g, '')}`,
            renderPairs(
              {
                'Invoice Date :': data.formatIssued('dd MMM yyyy'),
                'Terms :': 'Due on Receipt',
                'P.O.# :': data.drawDigits(6),
                'Claim No :': `M${data.drawDigits(9)}`,
              },
              'figures',
            ),
          ),
          `<p>Subject :<br>2022 Toyota RAV4 Hybrid, FGH20R, 41,882 km</p><table class="table figures banded lined"><tr><th>#<th style="text-align:left">Item &amp; Description<th>Qty<th>Rate<th>GST<th>Amount${rows.join('')}</table>`,
          renderTotals({
            'Sub Total': formatNumber(data.subtotal),
            'GST (10%)': formatNumber(data.gst),
            '<b>Total</b>': `<b>${formatMoney(data.total)}</b>`,
            'Credits Applied': `<span style="color:#d33">(-) ${formatNumber(deposit)}</span>`,
            'Balance Due': balance,
          }),
          `<p style="margin-top:14mm">Notes<br><small>Calibration certificates emailed separately for your assessor.<br>Account Name: ${data.name}<br>Account Number: ${data.account}<br>BSB: ${data.bsb}</small></p>
          <p>Terms &amp; Conditions<br><small>Calibration is valid at the time of service only. Any later change to ride height, alignment or bumper position voids the result. Queries must be raised within 14 days.</small></p>`,
        ],
      ],
    };
  },
};
