const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderBox,
  renderCentred,
  renderColumns,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Council',
  build: (data) => {
    const supplierName = `${data.brand} Shire Council`;
    const diningFee = data.drawInteger(6, 22) * 8650;
    const total = 39000 + 21500 + diningFee + 9350;
    return {
      expected: {
        invoiceNumber: data.serial,
        supplierName: [supplierName],
        amountCents: total,
        gstCents: 850,
        dueDate: data.formatOffset(30, 'yyyy-MM-dd'),
      },
      style: 'font:9.5pt Liberation Sans',
      pages: [
        [
          renderColumns(
            renderLines(
              'All communications to be addressed to',
              'The General Manager',
              `PO Box 42, ${data.suburb}`,
              `DX ${data.drawDigits(4)}`,
            ),
            renderRight(
              `<h2 style="font-family:C059">${supplierName.toUpperCase()}</h2>`,
              `A.B.N. ${data.abn}`,
              `Telephone ${data.phone}`,
            ),
          ),
          '<hr>',
          renderCentred('<h2>SUNDRY DEBTOR TAX INVOICE</h2>'),
          renderColumns(
            renderBlock('padding:14px 40px', data.payer.name, data.payer.address),
            renderPairs(
              {
                'Debtor No.': `${data.drawDigits(4)}.01`,
                'Invoice No.': data.serial,
                Date: data.formatIssued(),
                'Licence Ref.': `FP/${data.drawDigits(4)}/2021`,
              },
              'grid',
            ),
          ),
          renderTable(
            'figures grid shaded',
            ['Particulars', 'Charge', 'GST', 'Total'],
            [
              ['Annual administration charge, Food Act 2003 *', 39000, 0],
              ['Food premises routine inspection *', 21500, 0],
              ['Footway dining approval, s125 Roads Act 1993 *', diningFee, 0],
              ['Supply and fix boundary markers', 8500, 850],
            ]
              .map(([name, charge, gst]) => [
                name,
                formatNumber(charge),
                formatNumber(gst),
                formatNumber(charge + gst),
              ])
              .concat([
                [
                  '<b>INVOICE TOTAL</b>',
                  formatNumber(total - 850),
                  '8.50',
                  `<b>${formatMoney(total)}</b>`,
                ],
              ]),
          ),
          '<small>* Exempt from GST under Division 81</small>',
          '<p><b>PAYMENT IS REQUIRED WITHIN 30 DAYS OF THE DATE OF THIS INVOICE.</b> Unpaid accounts may be referred for recovery without further notice. Receipts will not be issued unless requested.</p>',
          renderSlip(
            '<b>REMITTANCE ADVICE</b> - please detach and return',
            renderColumns(
              renderBox(`Biller Code: ${data.drawDigits(6)}`, `Ref: ${data.customerNumber}`),
              renderLines(
                `EFT: ${supplierName} General Fund`,
                `BSB ${data.bsb} Account No. ${data.account}`,
                `Remittances to ${data.email}`,
              ),
              renderLines(
                `Invoice ${data.serial}`,
                `Amount ${formatMoney(total)}`,
                'Amount paid $ ............',
              ),
            ),
          ),
        ],
      ],
    };
  },
};
