const {
  formatMoney,
  renderColumns,
  renderFilled,
  renderPairs,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Fire Systems',
  build: (data) => {
    const stageValue = data.drawInteger(40, 160) * 10000;
    const claim = stageValue * 0.75;
    const retention = claim / 20;
    const gst = (claim - retention) / 10;
    const total = claim - retention + gst;
    const header = `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><h1 style="color:#b3261e">${data.name}</h1></div>
          <div style="text-align:right">${data.street}<br>${data.suburb}<br>Tel. ${data.phone}<br>ABN ${data.abn}<br>
            Licence # ${data.drawDigits(6)}C</div></div>`;
    const renderClaimRow = (name, value, previous, current) => [
      name,
      formatMoney(value),
      formatMoney(previous),
      `${((previous + current) / value) * 100}%`,
      formatMoney(current),
    ];
    return {
      expected: { invoiceNumber: data.serial, amountCents: total, gstCents: gst },
      style: 'font:8.5pt/1.45 DejaVu Sans;--accent:#b3261e',
      pages: [
        [
          header,
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div>Accounts Payable<br>${data.payer.name}<br>${data.payer.address}</div>
          <div>${renderStrip({ 'PLEASE PAY BY': data.formatDue(), AMOUNT: formatMoney(total), 'INVOICE DATE': data.formatIssued() }, 'banded centred')}</div></div>`,
          `<h2>TAX INVOICE NO. ${data.serial}</h2>`,
          `<p><b>Order No.:</b> SC-${data.drawDigits(4)}<br><b>Job No.:</b> ${data.drawDigits(5)}<br>
          <b>Site:</b> Union Street Apartments<br><b>Claim No.:</b> 2<br><b>Project Manager:</b> ${data.person}</p>`,
          '<br><h3>Description</h3>Progress claim for dry fire works. Detector bases fitted to Levels 1 to 3, panel mounted and loops tested. Commissioning to follow once permanent power is available.',
          renderTable(
            'figures lined shaded',
            ['Cost Centre', 'Contract Value', 'Previously Claimed', 'Complete', 'This Claim'],
            [
              renderClaimRow('Detection', stageValue * 2, stageValue, stageValue / 2),
              renderClaimRow('Occupant warning', stageValue, stageValue / 4, stageValue / 4),
              renderClaimRow('Commissioning', stageValue / 2, 0, 0),
            ],
          ),
          renderTotals({
            'Contract Total ex GST': stageValue * 3.5,
            'Claimed to Date ex GST': stageValue * 2,
            'This Claim ex GST': claim,
            'Less Retention (5%)': `-${formatMoney(retention)}`,
            'Sub-Total ex GST': claim - retention,
            GST: gst,
            'Total inc GST': total,
            'Amount Applied': 0,
            'Balance Due': total,
          }),
          '<div style="position:absolute;bottom:0;right:0">Page 1/2</div>',
        ],
        [
          header,
          '<p>This is a payment claim made under the Building and Construction Industry Security of Payment Act 1999 (NSW). Materials remain our property until paid for in full.</p>',
          renderFilled(renderColumns('<h3>How To Pay</h3>', `<b>INVOICE NO. ${data.serial}</b>`)),
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><b>Mail</b><br>Detach this section and mail cheque to:<br>${data.company}<br>${data.street}<br>${data.suburb}</div>
          <div><b>Direct Deposit</b>
            ${renderPairs({ Bank: data.bank, 'Acc. Name': data.name, BSB: data.bsb, 'Acc. No.': data.account })}</div></div>`,
          `<div><b>Credit Card (MasterCard or Visa)</b><br>Please call ${data.phone} to pay over the phone. A 1.5% surcharge applies.</div>`,
          renderColumns(`DUE DATE: ${data.formatDue()}`, `AMOUNT DUE: ${formatMoney(total)}`),
          '<div style="position:absolute;bottom:0;right:0">Page 2/2</div>',
        ],
      ],
    };
  },
};
