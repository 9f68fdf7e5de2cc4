const {
  formatMoney,
  formatNumber,
  renderCentred,
  renderFooter,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Commercial',
  build: (data) => {
    const expenses = [
      'Council rates',
      'Water and sewerage',
      'Building insurance',
      'Common area cleaning',
      'Fire services',
      'Air conditioning maintenance',
      'Audit fee',
    ].map((name) => [name, data.drawInteger(300, 2600) * 800]);
    const buildingTotal = expenses.reduce((sum, [, amount]) => sum + amount, 0);
    const tenantShare = buildingTotal / 8;
    const prepayment = Math.floor((tenantShare * 0.85) / 1200) * 1200;
    const shortfall = tenantShare - prepayment;
    const gst = Math.round(shortfall / 10);
    const invoiceNumber = `OG${data.serial}`;
    return {
      expected: { invoiceNumber, amountCents: shortfall + gst, gstCents: gst },
      style: 'font:11pt/1.45 P052',
      pages: [
        [
          renderRight(
            `<h2 style="letter-spacing:2px">${data.name}</h2>`,
            '<i>Owners and managers of retail property</i>',
          ),
          `<p>${data.formatIssued('d MMMM yyyy')}</p><p>The Directors<br>${data.payer.name}<br>${data.payer.address}</p><p>Dear Tenant,</p>`,
          '<p><b>Annual outgoings reconciliation: Shop 2, 14 Harbour Lane</b></p>',
          `<p>The audit of recoverable outgoings for the past lease year is complete. Your proportion under the lease is 12.5%, being ${formatMoney(tenantShare)}, against which you have contributed ${formatMoney(prepayment)} by monthly estimates (both excluding GST).</p>`,
          '<p>Our tax invoice for the shortfall is enclosed. The auditor’s report may be inspected at our office by appointment. Your monthly contribution will be adjusted from the next rent period.</p>',
          `<p>Yours faithfully,<br><br><br>${data.person}<br>Asset Manager, ${data.mobile}</p>`,
          renderFooter(
            renderCentred(
              `<small>${data.company} · ABN ${data.abn} · ${data.street}, ${data.suburb}</small>`,
            ),
          ),
        ],
        [
          `<h2>Tax Invoice No. ${invoiceNumber}</h2>`,
          `<p>Dated ${data.formatIssued('d MMMM yyyy')} to ${data.payer.name}</p>`,
          renderTable(
            'figures lined',
            ['Outgoing', 'Building actual', 'Your share'],
            expenses.map(([name, amount]) => [
              name,
              formatNumber(amount),
              formatNumber(amount / 8),
            ]),
          ),
          renderTotals({
            'Total share of outgoings': tenantShare,
            'Less estimates already billed': `(${formatMoney(prepayment)})`,
            Shortfall: shortfall,
            'Add GST': gst,
            'Adjustment now payable': shortfall + gst,
          }),
          `<p>Kindly remit by ${data.formatDue('do MMMM yyyy')} to our rent account with ${data.bank} (BSB ${data.bsb}, account number ${data.account}), quoting SHOP2.</p>`,
        ],
      ],
    };
  },
};
