const { formatNumber, renderCentred, renderTotals } = require('../../markup');

module.exports = {
  trade: 'Sharpening',
  build: (data) => ({
    expected: {
      supplierName: [data.name],
      invoiceNumber: data.serial.slice(1),
      amountCents: 8800,
      gstCents: 800,
    },
    size: [80, 170],
    style: 'font:8pt Liberation Mono',
    pages: [
      [
        renderCentred(
          `<b>${data.name}</b>`,
          `ABN${data.abn.replace(/ /g, '')}`,
          data.mobile,
          '*** TAX INVOICE ***',
        ),
        `<p>Docket ${data.serial.slice(1)}<br>${data.formatIssued('dd-MM-yyyy')} 10:42<br>Cust: Harbour Lane Cafe</p>`,
        renderTotals(
          {
            '8 x Knife @ 9.00': 7200,
            '1 x Slicer blade': 1600,
            TOTAL: 8800,
            'GST in total': 800,
            'ON ACCOUNT': 8800,
          },
          formatNumber,
        ),
        renderCentred(
          '<br>',
          `Please pay in ${data.termDays} days`,
          `BSB${data.bsb.replace('-', '')}`,
          `ACC${data.account}`,
        ),
      ],
    ],
  }),
};
