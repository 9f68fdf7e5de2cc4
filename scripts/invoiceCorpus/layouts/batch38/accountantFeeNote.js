const {
  formatMoney,
  formatNumber,
  renderCentred,
  renderColumns,
  renderLines,
  renderPairs,
  renderSlip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Partners',
  build: (data) => {
    const fees = [data.drawInteger(30, 70) * 5000, data.drawInteger(6, 14) * 5000];
    const gst = (fees[0] + fees[1]) / 10;
    const total = gst * 11 + 32900;
    return {
      expected: {
        invoiceNumber: data.serial,
        supplierName: [data.name, data.holdingCompany, `${data.brand} Practice Trust`],
        amountCents: total,
        gstCents: gst,
        dueDate: data.formatOffset(14, 'yyyy-MM-dd'),
      },
      style: 'font:10.5pt/1.35 P052',
      pages: [
        [
          renderCentred(
            `<h1 style="font-weight:normal;letter-spacing:2px">${data.name.toUpperCase()}</h1>`,
            'Chartered Accountants & Business Advisers',
            `<small>${data.street}, ${data.suburb} · Telephone ${data.phone}</small>`,
          ),
          '<hr>',
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div>${data.formatIssued('d MMMM yyyy')}<br><br>The Directors<br>${data.payer.name}<br>${data.payer.address}</div>
          <div style="text-align:right">Client Code: HARB0001<br>Partner: ${data.person}<br>Fee No: ${data.serial}</div></div>`,
          renderCentred('<h3>TAX INVOICE</h3>', '<i>Memorandum of Professional Fees</i>'),
          renderTable(
            'figures',
            ['To our professional services, including:', '$'],
            [
              [
                'Preparation of financial statements and company income tax return; review of Division 7A loan account; lodgement of the Taxable Payments Annual Report for subcontractors.',
                formatNumber(fees[0]),
              ],
              [
                'Preparation of the quarterly Business Activity Statement, including reconciliation of GST and PAYG withholding.',
                formatNumber(fees[1]),
              ],
              ['<b>Our fee</b>', formatNumber(fees[0] + fees[1])],
              ['Add: Goods and Services Tax', formatNumber(gst)],
              ['Disbursement: ASIC annual review fee paid on your behalf (GST free)', '329.00'],
              [
                '<b>Total of this account</b>',
                `<b style="border-top:1px solid;border-bottom:3px double">${formatMoney(total)}</b>`,
              ],
            ],
          ),
          '<p>With compliments. Our terms are fourteen (14) days from the date of this account.</p>',
          renderSlip(
            '<b>Remittance Advice</b> - please return with your payment',
            renderColumns(
              renderLines(
                '☐ Direct credit',
                `${data.bank}, BSB ${data.bsb}, Account ${data.account}`,
                `☐ Cheque payable to ${data.name}`,
                '☐ Card no. ____ ____ ____ ____ Expiry __ / __',
              ),
              renderPairs({ Client: 'HARB0001', Invoice: data.serial, Amount: formatMoney(total) }),
            ),
            renderCentred(
              `<small>${data.holdingCompany} ATF ${data.brand} Practice Trust ABN ${data.abn}<br>Liability limited by a scheme approved under Professional Standards Legislation.</small>`,
            ),
          ),
        ],
      ],
    };
  },
};
