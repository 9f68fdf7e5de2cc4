const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderLines,
  renderRight,
  renderSlip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Hospitality Association',
  build: (data) => {
    const supplierName = `${data.name} Inc.`;
    const subscription = data.drawInteger(45, 120) * 1100;
    const total = subscription + 16500;
    const invoiceNumber = `MR${data.formatIssued('yy')}-${data.serial}`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [supplierName],
        amountCents: total,
        gstCents: total / 11,
      },
      size: [148, 210],
      style: 'font:8pt/1.35 URW Bookman;--accent:#7a1f35',
      pages: [
        [
          renderBlock(
            'text-align:center;color:var(--accent);border-bottom:3px double;padding-bottom:6px',
            `<h2>${supplierName}</h2>`,
            `ABN ${data.abn} &nbsp; Reg. No. A00${data.drawDigits(5)}K`,
          ),
          renderColumns(
            renderLines('<b>Membership Renewal Notice</b>', data.payer.name, data.payer.address),
            renderRight(
              `Tax Invoice # ${invoiceNumber}`,
              `Member # ${data.drawDigits(6)}`,
              data.formatIssued('d MMMM yyyy'),
            ),
          ),
          `<p>Dear Member, thank you for your support this year. To keep your access to the wages helpline and member rates, please renew no later than ${data.formatDue('EEEE d MMMM yyyy')}.</p>`,
          renderTable(
            'figures lined',
            ['12 months', 'Fee inc GST'],
            [
              ['Business member, 6 to 15 employees', formatMoney(subscription)],
              ['Workplace relations service', '$165.00'],
              ['<b>Renewal total</b>', `<b>${formatMoney(total)}</b>`],
            ],
          ),
          `<small>The total price includes ${formatMoney(total / 11)} GST. Subscriptions may be tax deductible. Resignation requires one month’s written notice.</small>`,
          renderSlip(
            `☐ EFT to ${data.bsb} / ${data.account} (BSB / account), ref member number`,
            '☐ Visa &nbsp; ☐ Mastercard &nbsp; No. ____ ____ ____ ____ &nbsp; Exp __/__',
            '☐ I would like to add a $50.00 gift to the apprentice scholarship',
            `<p>Total enclosed $__________ &nbsp; Signature ______________</p>`,
            `<small>${data.email} · ${data.phone}</small>`,
          ),
        ],
      ],
    };
  },
};
