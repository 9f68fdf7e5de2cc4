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
  renderStacked,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Strata',
  build: (data) => {
    const planNumber = data.drawInteger(41000, 98000);
    const [administrativeLevy, capitalLevy] = [
      data.drawInteger(700, 1900) * 110,
      data.drawInteger(200, 800) * 110,
    ];
    const levyTotal = administrativeLevy + capitalLevy;
    const credit = data.drawInteger(20, 150) * 100;
    const invoiceNumber = data.drawDigits(7);
    const ownersCorporation = `The Owners - Strata Plan ${planNumber}`;
    return {
      // The owners corporation makes the supply and its agent issues the notice, so either identity is acceptable.
      expected: {
        invoiceNumber,
        supplierName: [ownersCorporation, `Strata Plan ${planNumber}`, data.company],
        amountCents: levyTotal - credit,
        gstCents: levyTotal / 11,
        dueDate: data.formatOffset(32, 'yyyy-MM-dd'),
      },
      style: 'font:10pt Liberation Serif',
      pages: [
        [
          renderBlock(
            'font-family:URW Gothic;color:#186a70;border-bottom:2px solid;padding-bottom:6px',
            `<h2>${data.company}</h2>`,
            `${data.street}, ${data.suburb} | ${data.phone}`,
          ),
          renderCentred(
            '<br><h2>NOTICE OF LEVIES DUE</h2>',
            'Section 83, Strata Schemes Management Act 2015',
            `<b>TAX INVOICE</b> issued on behalf of`,
            `<b>${ownersCorporation}</b>`,
            `ABN ${data.abn}`,
          ),
          renderColumns(
            renderLines(data.payer.name, data.payer.address),
            renderPairs({
              'Notice No': invoiceNumber,
              Issued: data.formatIssued(),
              'Lot / Unit': '3 / G03',
              Entitlement: '48 of 1000',
            }),
          ),
          renderTable(
            'figures grid',
            ['Details', 'Due date', 'Admin Fund', 'Capital Works', 'Total'],
            [
              [
                'Quarterly standard levy',
                data.formatOffset(32),
                formatNumber(administrativeLevy),
                formatNumber(capitalLevy),
                formatNumber(levyTotal),
              ],
              ['Arrears', '', '0.00', '0.00', '0.00'],
              ['Less prepaid', '', `-${formatNumber(credit)}`, '0.00', `-${formatNumber(credit)}`],
            ],
          ),
          renderColumns(
            `Levies on this notice include GST of ${formatMoney(levyTotal / 11)}`,
            `<h3>Amount Payable &nbsp; ${formatMoney(levyTotal - credit)}</h3>`,
          ),
          '<small>A contribution not paid within one month of falling due bears simple interest at 10% per annum. An unfinancial owner may not vote at general meetings.</small>',
          renderSlip(
            renderColumns(
              renderLines(
                '<h3>Deposit slip</h3>',
                renderBox(
                  `Biller Code: ${data.serial}`,
                  `Ref: ${data.customerNumber} ${data.drawDigits(5)}`,
                ),
              ),
              renderLines(
                '<b>Pay by bank transfer</b>',
                `Name: Trust Account SP ${planNumber}`,
                `BSB: ${data.bsb}`,
                `Acc No: ${data.account}`,
              ),
              renderRight(
                renderStacked('Due', data.formatOffset(32, 'dd MMM yy')),
                renderStacked('Total', `<h2>${formatMoney(levyTotal - credit)}</h2>`),
              ),
            ),
          ),
        ],
      ],
    };
  },
};
