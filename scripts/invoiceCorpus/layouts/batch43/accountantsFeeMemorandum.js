const { formatNumber, renderColumns, renderPairs, renderSlip } = require('../../markup');

module.exports = {
  trade: 'Partners',
  build(data) {
    const invoiceNumber = `F0${data.serial}`;
    const fees = [data.drawInteger(150, 380) * 1000, data.drawInteger(28, 65) * 1000];
    const gst = (fees[0] + fees[1]) / 10;
    const total = fees[0] + fees[1] + gst + 32900;
    const renderCharge = (text, cents, style = '') =>
      `<tr style="${style}"><td style="padding:6px 20mm 6px 0">${text}<td style="vertical-align:bottom;padding:6px 0">${formatNumber(cents)}`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.company],
        amountCents: total,
        gstCents: gst,
        dueDate: data.formatOffset(14, 'yyyy-MM-dd'),
      },
      style: 'font:10.5pt/1.3 Liberation Serif',
      pages: [
        [
          `<div style="text-align:right"><div style="font:19pt C059;letter-spacing:1px;color:#14324f">${data.name.toUpperCase()}</div>Chartered Accountants &amp; Business Advisers<br><small>Level 2, ${data.street}, ${data.suburb} &nbsp; T ${data.phone}</small></div>`,
          renderColumns(
            `${data.formatIssued('d MMMM yyyy')}<br><br>The Directors<br>${data.payer.name}<br>${data.payer.address}`,
            `<br><br>Client code: HARB${data.drawDigits(4)}<br>Our ref: ${data.person.replace(/[^A-Z]/g, '')}:kb<br>Fee note no: ${invoiceNumber}`,
          ),
          `<center><b>TAX INVOICE</b><br>MEMORANDUM OF PROFESSIONAL FEES<br><small>ABN ${data.abn}</small></center><table class="table figures"><tr><td style="padding:0"><i>For professional services rendered to ${data.formatOffset(-4, 'd MMMM yyyy')}, including:</i><td style="padding:0">$
          ${renderCharge('Preparation of annual financial statements and company income tax return, including review of work in progress, depreciation schedule and Division 7A loan account', fees[0])}
          ${renderCharge('Preparation and lodgement of Business Activity Statement, reconciliation of GST and PAYG withholding, and Taxable Payments Annual Report', fees[1])}
          ${renderCharge('Our fee', fees[0] + fees[1], 'border-top:1px solid')}${renderCharge('Goods and Services Tax', gst)}
          ${renderCharge('Disbursement: ASIC annual review fee paid on your behalf (no GST)', 32900)}
          ${renderCharge('Total now payable', total, 'font-weight:bold;border-top:1px solid;border-bottom:3px double')}</table>
          <p><i>With compliments</i></p><p>Our terms are strictly fourteen (14) days from the date of this account.</p><center><small>Liability limited by a scheme approved under Professional Standards Legislation.</small></center>`,
          renderSlip(
            '<b>REMITTANCE ADVICE</b>',
            renderColumns(
              `Transfer to ${data.company} General Account<br>${data.bank}<br>Branch (BSB) ${data.bsb}<br>Account ${data.account}<br>Please do not pay fees into our trust account.`,
              renderPairs(
                {
                  Client: data.payer.name,
                  'Fee note': invoiceNumber,
                  Amount: `$${formatNumber(total)}`,
                },
                'lined',
              ),
            ),
          ),
        ],
      ],
    };
  },
};
