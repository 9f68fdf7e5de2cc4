const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Property',
  build: (data) => {
    const charges = [
      ['Base Rent', data.drawInteger(380000, 790000)],
      ['Outgoings on Account', data.drawInteger(50000, 120000)],
      ['Promotion Levy', 18500],
      ['Storage Licence S4', 22000],
    ];
    const subtotal = charges.reduce((sum, [, amount]) => sum + amount, 0);
    const gst = charges.reduce((sum, [, amount]) => sum + Math.round(amount / 10), 0);
    const trustName = `${data.name} Unit Trust`;
    const invoiceNumber = `R-${data.drawDigits(6)}`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.holdingCompany, trustName, `${data.holdingCompany} ATF ${trustName}`],
        amountCents: subtotal + gst,
        gstCents: gst,
      },
      style: 'font:9pt Liberation Sans',
      pages: [
        [
          renderColumns(
            '<h2>Tax Invoice / Statement</h2>',
            renderRight(
              'Centre Management Office',
              `Level 1, ${data.street}`,
              data.suburb,
              `T ${data.phone}`,
            ),
          ),
          renderColumns(
            renderLines(`<b>${data.payer.name}</b>`, `ABN ${data.payer.abn}`, data.payer.address),
            renderPairs({
              'Tenant Code:': `t00${data.serial}`,
              'Premises:': 'Shop G.04 (86.5 m²)',
              'Document No:': invoiceNumber,
              'Date:': data.formatIssued('dd-MMM-yyyy'),
              'Payable By:': data.formatDue('dd-MMM-yyyy'),
            }),
          ),
          `<p><b>Landlord:</b> ${data.holdingCompany} ATF ${trustName} &nbsp; <b>ABN:</b> ${data.abn}</p>`,
          renderTable(
            'figures lined',
            ['Description', 'From', 'To', 'Net', 'Tax', 'Gross'],
            [
              ['Balance forward', '', '', '', '', formatNumber(subtotal + gst)],
              [
                `Receipt ${data.drawDigits(6)} EFT`,
                '',
                '',
                '',
                '',
                `(${formatNumber(subtotal + gst)})`,
              ],
              ...charges.map(([name, amount]) => [
                name,
                data.formatDue(),
                data.formatOffset(data.termDays + 29),
                formatNumber(amount),
                formatNumber(Math.round(amount / 10)),
                formatNumber(amount + Math.round(amount / 10)),
              ]),
              [
                '<b>Current charges</b>',
                '',
                '',
                ...[subtotal, gst, subtotal + gst].map(
                  (amount) => `<b>${formatNumber(amount)}</b>`,
                ),
              ],
            ],
          ),
          renderTotals({ Arrears: 0, 'Balance Payable': subtotal + gst }),
          `<p>Rent is payable monthly in advance without set-off under clause 4.1 of the Lease. Bank guarantee held: ${formatMoney(charges[0][1] * 3)}. Monthly sales figures are due by the 7th of each month.</p>`,
          renderSlip(
            renderTable(
              'grid shaded',
              ['Account Name', 'Bank', 'BSB', 'Account No', 'Lodgement Ref', 'Amount'],
              [
                [
                  data.holdingCompany,
                  data.bank,
                  data.bsb,
                  data.account,
                  `t00${data.serial}`,
                  formatMoney(subtotal + gst),
                ],
              ],
            ),
          ),
        ],
      ],
    };
  },
};
