const { formatMoney, groupDigits, renderTable, renderTotals } = require('../../markup');

module.exports = {
  trade: 'Chalk & Sign',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('yyyy')}-0${data.drawInteger(11, 89)}`;
    const muralCents = data.drawInteger(12, 24) * 5000;
    const totalCents = muralCents + 54000;
    const amountCents = totalCents / 2;
    const rows = [
      ['Bistro menu wall', formatMoney(muralCents)],
      ['Tap list board', '$320.00'],
      ['Footpath A-frame, both sides', '$220.00'],
    ];
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents: null,
        supplierName: [data.name, data.person],
      },
      style: 'font:10.5pt/1.6 URW Gothic',
      pages: [
        [
          `<div style="display:grid;grid-template-columns:62mm 1fr;height:100%">
          <div style="background:#23352d;color:#f5efe0;padding:28px 18px;font-size:9pt">
            <h2>${data.name.toLowerCase()}</h2>by ${data.person}
            <p style="margin-top:110px"><b>BILLED TO</b><br>${data.payer.name}<br>${data.payer.address}</p>
            <p style="margin-top:40px"><b>ISSUED</b><br>${data.formatIssued('MMMM d, yyyy')}</p><p><b>DUE</b><br>${data.formatDue('MMMM d, yyyy')}</p>
            <p style="margin-top:250px"><b>SAY HELLO</b><br>${data.mobile}<br>abn ${data.abn}</p>
          </div>
          <div style="background:#faf6ec;padding:28px">
            <div style="font:italic 46pt P052">Invoice</div>Nº ${invoiceNumber}
            <div style="height:60px"></div>${renderTable('figures lined', ['THE WORK', 'PRICE'], rows)}
            ${renderTotals({ 'Project total': totalCents, '50% paid upfront, thank you': `-${formatMoney(amountCents)}`, Remaining: amountCents })}
            <p style="margin-top:90px"><b style="letter-spacing:1px">PAYMENT INFO</b><br>${data.bank}<br>Account Name: ${data.person}<br>Account No.: ${groupDigits(data.account, 4)}<br>BSB: ${data.bsb}<br>or PayID ${data.mobile}</p>
            <p style="font:italic 26pt P052">thank you!</p>
          </div>
        </div>`,
        ],
      ],
    };
  },
};
