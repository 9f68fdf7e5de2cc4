const {
  formatMoney,
  renderFooter,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Coolrooms',
  build: (data) => {
    const contractValue = data.drawInteger(140, 390) * 10000;
    const [claimValue, retention] = [(contractValue * 4) / 10, contractValue / 50];
    const gst = (claimValue - retention) / 10;
    const amountCents = claimValue - retention + gst;
    const header = `<div style="display:flex;justify-content:space-between;border-bottom:4px solid var(--accent);padding-bottom:8px"><h1 style="color:var(--accent)">${data.name}</h1>
    <div style="text-align:right">${data.street}, ${data.suburb}<br>Tel. ${data.phone}<br>ABN ${data.abn}<br>ARC Licence AU${data.drawDigits(5)}</div></div>`;
    const rows = Object.entries({
      'Carcass room panels and rail': 5,
      'Condensing unit and evaporator': 3,
      'Electrical and controls': 2,
    }).map(([name, tenths]) => [
      name,
      formatMoney((contractValue * tenths) / 10),
      '50%',
      '40%',
      formatMoney((claimValue * tenths) / 10),
    ]);
    return {
      expected: { invoiceNumber: `${data.serial}-2`, amountCents, gstCents: gst },
      style: 'font:10.5pt Liberation Sans Narrow;--accent:#0b7fa8',
      pages: [
        [
          header,
          `<p style="font-size:15pt"><b>PROGRESS CLAIM / TAX INVOICE NO. ${data.serial}-2</b></p>
      <div style="display:flex;justify-content:space-between"><div>${data.payer.name}<br>${data.payer.address}</div>`,
          renderPairs({
            'Claim Date:': data.formatIssued(),
            'Job No.:': data.serial,
            'Quote No.:': data.drawDigits(4),
            'Order No.:': 'Signed quote',
            'Project Manager:': data.person,
          }),
          '</div><h3>Description</h3><p>Supply and install replacement carcass coolroom at rear of shop. Panels erected, rail hung and plant set in position. Room pulled down to 1°C and left running. Door heater and final commissioning to follow.</p>',
          renderTable(
            'banded lined figures',
            ['Cost Centre', 'Contract', 'Prev. Claimed', 'Now Claimed', 'Value'],
            rows,
          ),
          renderTotals({
            'Contract Sum ex GST': contractValue,
            'Works This Period': claimValue,
            'Less Retention 5%': retention,
            'Sub-Total ex GST': claimValue - retention,
            GST: gst,
            'This Claim inc GST': amountCents,
          }),
          renderFooter('Page 1/2'),
        ],
        [
          header,
          `<h2 style="margin-top:20px">How To Pay</h2><p>Please arrange for ${formatMoney(amountCents)} to reach us no later than ${data.formatDue('d MMMM yyyy')}. Retention falls due at the end of the defects liability period.</p>
      <div style="display:flex;gap:50px;background:#eef5f8;padding:14px"><div><h3>Mail</h3>Cheques in favour of<br>${data.company}</div><div><h3>Credit Card</h3>Call ${data.phone}<br>1.4% surcharge</div><div><h3>Direct Deposit</h3>`,
          renderPairs({
            Bank: data.bank,
            'Acc. Name': data.company,
            BSB: data.bsb,
            'Acc. No.': data.account,
          }),
          '</div></div><p><small>This is a payment claim made under the Building and Construction Industry Security of Payment Act 1999 (NSW).</small></p>',
          renderFooter('Page 2/2'),
        ],
      ],
    };
  },
};
