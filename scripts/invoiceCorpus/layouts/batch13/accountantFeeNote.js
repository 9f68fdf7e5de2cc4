const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderColumns,
  renderLines,
  renderPairs,
  renderSlip,
  renderStacked,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Partners',
  build: (data) => {
    const fees = [data.drawInteger(36, 84) * 5000, data.drawInteger(6, 14) * 5000, 35000];
    const subtotal = fees.reduce((sum, amount) => sum + amount, 0);
    const total = subtotal + subtotal / 10;
    const invoiceNumber = `1${data.serial}`;
    const narrations = [
      'Preparation of annual financial statements and company income tax return, including depreciation schedules, Division 7A loan calculations and franking account reconciliation.',
      'Review and electronic lodgement of quarterly Business Activity Statements, including reconciliation of GST collected and paid.',
      'Acting as registered office and attending to the ASIC annual review and solvency resolution.',
    ];
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.holdingCompany],
        amountCents: total,
        gstCents: subtotal / 10,
      },
      style: 'font:9.5pt/1.5 DejaVu Serif',
      pages: [
        [
          renderBlock(
            'margin-left:105mm;border-left:5px solid #b08d3c;padding-left:12px',
            `<h2>${data.name}</h2>`,
            'Chartered Accountants',
            `<small>${data.street}<br>${data.suburb}</small>`,
          ),
          `<p>Private &amp; Confidential<br>${data.payer.name}<br>${data.payer.address}</p>`,
          renderColumns(
            '<h2>Tax Invoice</h2>',
            renderStacked('Fee Note', invoiceNumber),
            renderStacked('Client Code', 'HARB0012'),
            renderStacked('Date', data.formatIssued('d MMMM yyyy')),
          ),
          `<p><i>For professional services rendered to ${data.formatOffset(-4, 'd MMMM yyyy')}:</i></p>`,
          ...narrations.map((narration, index) =>
            renderColumns(
              renderBlock('width:130mm;text-align:justify', narration),
              formatNumber(fees[index]),
            ),
          ),
          renderTotals({
            'Our fee': subtotal,
            'Plus: Goods and Services Tax': subtotal / 10,
            'Fee including GST': total,
          }),
          renderSlip(
            renderColumns(
              renderLines(
                '<b>Remittance Advice</b>',
                `Terms: strictly ${data.termDays} days`,
                `Cheques payable to ${data.name}`,
                `Direct deposit: BSB ${data.bsb} A/c No ${data.account}`,
              ),
              renderPairs(
                { Client: 'HARB0012', 'Fee Note': invoiceNumber, 'Amount Due': formatMoney(total) },
                'grid',
              ),
            ),
            `<small>${data.holdingCompany} ABN ${data.abn} t/a ${data.name}. Tax Agent No. ${data.customerNumber}. Liability limited by a scheme approved under Professional Standards Legislation.</small>`,
          ),
        ],
      ],
    };
  },
};
