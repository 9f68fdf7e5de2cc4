const { formatMoney, groupDigits, renderBlock, renderFooter } = require('../../markup');

module.exports = {
  trade: 'Kids Shows',
  build: (data) => {
    const showCount = data.drawInteger(2, 5);
    const feeCents = showCount * 32000 + 18000;
    const amountCents = feeCents - 15000;
    return {
      expected: {
        invoiceNumber: null,
        amountCents,
        gstCents: [0, null],
        supplierName: [data.name, data.person],
      },
      style: 'font:13pt/1.5 URW Gothic;text-align:center',
      pages: [
        [
          `<h1 style="color:#e0570f;margin-top:10mm">★ ${data.name} ★</h1><i>Magic, balloons and face painting with ${data.person}</i>`,
          `<p><b>INVOICE</b><br>written ${data.formatIssued('EEEE d MMMM yyyy')}</p>`,
          `<p>For the lovely people at<br>${data.payer.name}<br>${data.payer.address}</p>`,
          renderBlock(
            'border:3px dotted #e0570f;border-radius:18px;padding:14px;margin:0 16mm',
            '<b>Holiday program at the camp kitchen</b>',
            `${showCount} magic shows at $320 each = ${formatMoney(showCount * 32000)}`,
            'Face painting afternoon = $180.00',
            `Full fee ${formatMoney(feeCents)} (no GST charged)`,
            `Booking fee received ${data.formatOffset(-35, 'd MMMM')}, $150.00, thank you!`,
            `<h2 style="margin-top:12px">Remainder: ${formatMoney(amountCents)}</h2>`,
          ),
          `<p>Kindly settle up on or before ${data.formatDue('EEEE do MMMM')}.</p>`,
          `<p>Account: ${data.person}<br>BSB: ${data.bsb.replace('-', ' ')}<br>Number: ${groupDigits(data.account, 3)}<br>or PayID ${data.mobile}</p>`,
          renderFooter(
            `<small>Australian Business Number ${data.abn}<br>WWC${data.drawDigits(7)}E · Public liability cover $20,000,000</small>`,
          ),
        ],
      ],
    };
  },
};
