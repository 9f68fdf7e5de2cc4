const {
  formatMoney,
  formatNumber,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Fuel Card',
  build: (data) => {
    const purchases = Array.from({ length: 18 }, () => data.drawInteger(600, 1400) * 11);
    const fuel = purchases.reduce((sum, amount) => sum + amount, 0);
    const charges = fuel + 1650;
    const arrears = Math.round(data.previous / 4);
    const invoiceNumber = `00${data.drawDigits(8)}`;
    const header = `<div style="background:var(--accent);color:#fff;padding:14px 18px">
          <div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0"><div><h1>${data.name}</h1></div>
            <div><h2>Tax Invoice / Statement</h2></div></div></div>`;
    return {
      expected: { invoiceNumber, amountCents: charges + arrears, gstCents: charges / 11 },
      style: 'font:9.5pt Liberation Sans Narrow;--accent:#14713d',
      pages: [
        [
          header,
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div>The Fleet Manager<br>${data.payer.name}<br>${data.payer.address}</div>
          <div>${renderPairs({ 'Account No': data.customerNumber, 'Tax Invoice No': invoiceNumber, 'Period Ending': data.formatIssued('dd MMM yyyy'), 'Credit Limit': '$10,000.00', Enquiries: '1300 975 709' }, 'lined')}</div></div>`,
          `<table class="table grid shaded centred">
          <tr><th>Opening Balance<th>Payments Received<th>Current Period<th>Closing Balance<th>Payment Due
          <tr><td>${formatMoney(data.previous)}<td>-${formatMoney(data.previous - arrears)}<td>${formatMoney(charges)}
          <td><b>${formatMoney(charges + arrears)}</b><td>${data.formatDue('dd MMM yyyy')}</table>`,
          renderTable(
            'figures lined',
            ['Product Summary', 'Excl GST', 'GST', 'Incl GST'],
            Object.entries({
              Diesel: fuel,
              'Card fees (3 cards)': 1650,
              '<b>Total this period</b>': charges,
            }).map(([label, amount]) => [
              label,
              formatNumber(amount - amount / 11),
              formatNumber(amount / 11),
              formatNumber(amount),
            ]),
          ),
          `<div style="border:1px solid #444;padding:8px 10px">
          Your closing balance includes ${formatMoney(arrears)} unpaid from your last statement. Please pay the closing balance in full to avoid suspension of your cards.</div>`,
          `<div style="position:absolute;bottom:0;width:100%;border-top:1px dashed #333;padding-top:10px"><h3>Remittance Advice</h3>
          <div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
            <div><b>EFT</b><br>BSB ${data.bsb}<br>Account ${data.account}<br>Reference ${data.customerNumber}</div>
            <div><b>BPAY</b><br>Biller Code ${data.drawDigits(6)}<br>Ref ${data.customerNumber}3</div>
            <div>${renderPairs({ 'Account No': data.customerNumber, 'Amount Payable': formatMoney(charges + arrears) }, 'grid')}</div></div>
          <small>Issued by ${data.company} ABN ${data.abn}, ${data.street}, ${data.suburb}</small></div>`,
        ],
        [
          header,
          '<br><h3>Transaction Detail</h3>',
          renderTable(
            'figures striped',
            ['Card / Rego', 'Date', 'Site', 'Docket', 'Odometer', 'Litres', 'GST', 'Amount'],
            purchases.map((amount, index) => [
              `7034 **** 10${index % 3} / DX4${index % 3}LE`,
              data.formatOffset(index - 22, 'dd/MM'),
              ['Rozelle', 'Ultimo', 'Tempe', 'Ryde'][index % 4],
              data.drawDigits(6),
              48210 + (index % 3) * 21000 + index * 170,
              (amount / 194.9).toFixed(2),
              formatNumber(amount / 11),
              formatNumber(amount),
            ]),
          ),
          renderTotals({ 'Total purchases': fuel }),
          `<div style="position:absolute;bottom:0;width:100%"><div style="text-align:right">Page 2 of 2</div></div>`,
        ],
      ],
    };
  },
};
