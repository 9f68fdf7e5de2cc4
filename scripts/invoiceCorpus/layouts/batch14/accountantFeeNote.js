const {
  formatMoney,
  formatNumber,
  renderCentred,
  renderColumns,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Partners',
  build: (data) => {
    const invoiceNumber = `F${data.serial}`;
    const fees = [data.drawInteger(45, 95) * 1000, data.drawInteger(30, 80) * 1000, 21000];
    const subtotal = fees.reduce((sum, cents) => sum + cents, 0);
    const [gst, disbursement] = [subtotal / 10, 32900];
    const total = subtotal + gst + disbursement;
    const descriptions = [
      'Review of the ledger, and preparation and lodgement of the quarterly Business Activity Statement.',
      'Reconciliation of payroll and superannuation, and advice on casual loading under the Restaurant Industry Award.',
      'Attending to the annual company statement and solvency resolution.',
    ];
    return {
      expected: {
        invoiceNumber,
        amountCents: total,
        gstCents: gst,
        dueDate: data.formatOffset(14, 'yyyy-MM-dd'),
      },
      style: 'font:10.5pt/1.35 P052',
      pages: [
        [
          renderCentred(
            `<h1 style="font-weight:normal;letter-spacing:2px">${data.name.toUpperCase()}</h1>`,
            '<small>CHARTERED ACCOUNTANTS</small>',
            '<hr>',
          ),
          renderColumns(
            renderLines('The Directors', data.payer.name, data.payer.address),
            renderRight(
              data.formatIssued('d MMMM yyyy'),
              `Our ref: HARB${data.drawDigits(2)}:${data.person[0]}K`,
              `Tax Invoice No. ${invoiceNumber}`,
            ),
          ),
          renderCentred('<h3>MEMORANDUM OF FEES</h3>'),
          `<p>To our professional services for the period ended ${data.formatOffset(-5, 'd MMMM yyyy')}, including:</p>`,
          renderTable(
            'figures',
            [],
            fees.map((cents, index) => [descriptions[index], formatNumber(cents)]),
          ),
          renderTotals(
            {
              'Our fee': subtotal,
              'Add: Goods and Services Tax': gst,
              'Disbursement: ASIC review fee (no GST)': disbursement,
              'Total now payable': formatMoney(total),
            },
            formatNumber,
          ),
          '<p><i>With compliments.</i> Our terms are strictly fourteen (14) days from the date of this account.</p>',
          renderSlip(
            '<b>Please detach and return with your payment</b>',
            renderColumns(
              renderLines(
                '☐ Electronic transfer',
                `BSB No. ${data.bsb} &ensp; Account No. ${data.account}`,
                '☐ Visa &ensp; ☐ Mastercard',
                'Card No. ____ ____ ____ ____ &ensp; Expiry __/__',
              ),
              renderPairs({
                Client: 'Harbour Lane Cafe',
                'Invoice No.': invoiceNumber,
                'Amount Due': formatMoney(total),
              }),
            ),
            renderCentred(
              `<small>${data.company} ABN ${data.abn} | ${data.street}, ${data.suburb} | ${data.phone}</small>`,
              '<small>Liability limited by a scheme approved under Professional Standards Legislation.</small>',
            ),
          ),
        ],
      ],
    };
  },
};
