const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderLines,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Guest Networks',
  build: (data) => {
    const invoiceNumber = `${data.customerNumber}-${data.drawInteger(14, 61)}`;
    const roomCount = data.drawInteger(18, 36);
    const charges = {
      [`In-room TV package, ${roomCount} rooms`]: roomCount * 2310,
      'Managed guest Wi-Fi': 21890,
      'Business fibre 250/100': 16390,
      'SIP trunk, 4 channels': 6600,
    };
    const newCharges = Object.values(charges).reduce((sum, amount) => sum + amount, 0);
    const overdue = data.drawInteger(40, 190) * 110;
    const amountCents = newCharges + overdue;
    const gstCents = newCharges / 11;
    const renderTile = (label, cents) =>
      renderBlock(
        'background:#e3f3f4;padding:12px;border-radius:8px;text-align:center',
        label,
        `<b style="font-size:13pt">${formatMoney(cents)}</b>`,
      );
    const sidebar = renderBlock(
      'background:#0b5d66;color:#fff;padding:20px 14px;height:940px;display:flex;flex-direction:column;gap:16px;font-size:8pt',
      `<h2>${data.name}</h2>`,
      `Account no.<br><b>${data.customerNumber}</b>`,
      `Bill no.<br><b>${invoiceNumber}</b>`,
      `Date of issue<br><b>${data.formatIssued('dd MMM yy')}</b>`,
      `Service period<br><b>${data.formatIssued('dd MMM')} - ${data.formatOffset(29, 'dd MMM yy')}</b>`,
      `Billing enquiries<br><b>135 550</b>`,
      `${data.company}<br>ABN ${data.abn}`,
    );
    const content = renderLines(
      `<h1>Tax Invoice</h1><p style="margin:24px 0">${data.payer.name}<br>${data.payer.address}</p>`,
      `<div style="display:flex;justify-content:space-between;align-items:center">${renderTile('Last bill', newCharges)} - ${renderTile('Paid', newCharges - overdue)} + ${renderTile('New charges', newCharges)} = ${renderTile('Total to pay', amountCents)}</div>`,
      `<p>Your account has an overdue amount of ${formatMoney(overdue)}, which is payable now. New charges are due <b>${data.formatDue('dd MMM yy')}</b>.</p>`,
      renderTable(
        'figures lined',
        ['Monthly services, billed in advance', 'inc GST'],
        Object.entries(charges).map(([name, amount]) => [name, formatMoney(amount)]),
      ),
      renderTotals({ 'GST included in new charges': gstCents, 'Total new charges': newCharges }),
      '<h3 style="margin-top:120px">Ways to pay</h3><hr>',
      renderColumns(
        `<b>Bank transfer</b><br>BSB ${data.bsb}<br>Account no. ${data.account}<br>Description ${data.customerNumber}`,
        `<b>BPAY</b><br>Biller code ${data.drawDigits(6)}<br>Ref ${data.customerNumber}9`,
        '<b>Card</b><br>Call 135 550',
      ),
      '<small>Programming is licensed for viewing in guest rooms only.</small>',
    );
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:9pt/1.4 URW Gothic',
      pages: [
        [
          `<div style="display:grid;grid-template-columns:170px 1fr;gap:20px">${sidebar}${content}</div>`,
        ],
      ],
    };
  },
};
