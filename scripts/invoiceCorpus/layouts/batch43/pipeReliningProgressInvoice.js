const {
  formatMoney,
  renderColumns,
  renderPairs,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Pipe Relining',
  build(data) {
    const stageValue = data.drawInteger(30, 90) * 10000;
    const retention = stageValue * 0.05;
    const subtotal = stageValue - retention;
    const gst = subtotal / 10;
    const total = subtotal + gst;
    const header = renderColumns(
      `<b style="font-size:19pt;color:var(--accent)">${data.name}</b><br>No-dig drain repairs`,
      `<div style="text-align:right">${data.street}, ${data.suburb}<br>Tel. ${data.phone}<br>ABN ${data.abn}<br>Licence # ${data.drawDigits(6)}C</div>`,
    );
    return {
      expected: { invoiceNumber: data.serial, amountCents: total, gstCents: gst },
      style: 'font:8.5pt/1.5 DejaVu Sans;--accent:#00707a',
      pages: [
        [
          header,
          renderColumns(
            `${data.payer.name}<br>${data.payer.address}`,
            renderStrip(
              {
                'PLEASE PAY BY': data.formatDue(),
                AMOUNT: formatMoney(total),
                'INVOICE DATE': data.formatIssued(),
              },
              'banded centred',
            ),
          ),
          `<h2 style="border-bottom:2px solid var(--accent)">TAX INVOICE NO. ${data.serial}</h2>`,
          renderPairs({
            '<b>Job No.:</b>': data.drawDigits(4),
            '<b>Order No.:</b>': `PO-${data.drawDigits(5)}`,
            '<b>Site:</b>': 'Strata Plan 48213, 7-11 Marine Pde',
            '<b>Claim No.:</b>': 2,
          }),
          '<h3 style="margin-top:8mm">Description</h3>Attended site, high pressure cleaned 100mm earthenware line from boundary trap to IO at rear of block. Installed structural liner, reinstated 3 junctions by robotic cutter. Post-works CCTV supplied by link. Stack B remains to be completed.',
          `<table class="table figures lined"><tr><th>Cost Centre<th>Contract Value<th>Prev. Claimed<th>% To Date<th>This Claim
          <tr><td>Drainage - Relining<td>${formatMoney(stageValue * 4)}<td>${formatMoney(stageValue * 2)}<td>75.00%<td>${formatMoney(stageValue)}</table>`,
          renderTotals(
            {
              'This claim': stageValue,
              'Less Retention (5%)': -retention,
              'Sub-Total ex GST': subtotal,
              GST: gst,
              'Total inc GST': total,
              'Amount Applied': 0,
              'Balance Due': total,
            },
            (cents) => (cents < 0 ? `(${formatMoney(-cents)})` : formatMoney(cents)),
          ),
          '<center style="position:absolute;bottom:0;width:100%">Page 1/2</center>',
        ],
        [
          header,
          `<p>Retention held to date ${formatMoney(retention * 3)} ex GST, for release at practical completion.</p><h2 style="background:#e4e4e4;padding:6px">How To Pay <small style="float:right">INVOICE NO. ${data.serial}</small></h2>`,
          renderColumns(
            `<b>Mail</b><br>Detach this section and mail cheque to:<br>${data.company}<br>${data.street}<br>${data.suburb}`,
            `<b>Credit Card (MasterCard or Visa)</b><br>Call ${data.phone}<br>Card No. ____ ____ ____ ____<br>Expiry Date __ / __`,
            `<b>Direct Deposit</b>${renderPairs({ Bank: data.bank, 'Acc. Name': data.name, BSB: data.bsb, 'Acc. No.': data.account })}`,
          ),
          `<p style="border-top:1px solid"><b>NAME:</b> ${data.payer.name} &emsp; <b>DUE DATE:</b> ${data.formatDue()} &emsp; <b>AMOUNT DUE:</b> ${formatMoney(total)}</p>`,
          '<center style="position:absolute;bottom:0;width:100%">Page 2/2</center>',
        ],
      ],
    };
  },
};
