const { renderCentred, renderFooter, renderTable } = require('../../markup');

module.exports = {
  trade: 'Football Club',
  build: (data) => ({
    expected: {
      supplierName: [`${data.name} Inc`, data.name],
      invoiceNumber: `SP${data.serial.slice(3)}/26`,
      amountCents: 150000,
      gstCents: [null, 0],
    },
    style: 'font:11pt Liberation Serif',
    pages: [
      [
        renderCentred(
          `<h1>${data.name} Inc.</h1>`,
          `Established 1962 - Reg. No. A00${data.drawDigits(5)}X`,
          `President: ${data.person}`,
          '<h2>INVOICE</h2>',
        ),
        renderTable(
          'grid',
          ['To', 'Number', 'Date'],
          [[data.payer.name, `SP${data.serial.slice(3)}/26`, data.formatIssued('d.M.yy')]],
        ),
        renderTable(
          'grid',
          ['Being for', '$'],
          [
            ['Silver sponsorship, winter season', '1,200'],
            ['Ground signage', '300'],
            ['<b>TOTAL</b>', '<b>1,500</b>'],
          ],
        ),
        `<p>No GST has been charged. The Treasurer would appreciate payment prior to ${data.formatDue('EEEE do MMMM yyyy')}.</p><p>The club banks with ${data.bank}: BSB ${data.bsb}, Account No ${data.account}.</p>`,
        renderFooter(renderCentred(`Australian Business Number ${data.abn}`)),
      ],
    ],
  }),
};
