const { formatMoney, renderBlock, renderRight, renderTotals } = require('../../markup');

module.exports = {
  trade: 'Painting',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('yy')}/${data.drawInteger(12, 96)}`;
    const quoted = data.drawInteger(40, 78) * 11000;
    const extras = data.drawInteger(2, 6) * 11000;
    const deposit = data.drawInteger(2, 4) * 50000;
    const amountCents = quoted + extras - deposit;
    const gstCents = (quoted + extras) / 11;
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        supplierName: [data.name],
        dueDate: data.formatOffset(14, 'yyyy-MM-dd'),
      },
      style: 'font:12pt/1.4 P052;padding:0 35px',
      pages: [
        [
          renderRight(`<b>${data.name}</b>`, data.street, data.suburb, `Telephone ${data.phone}`),
          `<p>${data.formatIssued('do MMMM, yyyy')}</p><p>The Manager<br>${data.payer.name}<br>${data.payer.address}</p><p>Dear Sir/Madam,</p>`,
          `<p><b><u>Re: Tax Invoice ${invoiceNumber} - Repaint of Rooms 17 to 20</u></b></p>
        <p>The above rooms are now finished as per our quotation of ${data.formatOffset(-44, 'do MMMM')}. Walls and ceilings had two coats of low sheen, and doors and frames were done in enamel. Leftover paint is in the linen store.</p>`,
          renderTotals({
            'Price as quoted': quoted,
            'Extra - water damaged ceiling, Room 19': extras,
            'Total for job': quoted + extras,
            [`Less deposit received ${data.formatOffset(-20, 'd/M/yy')} with thanks`]: deposit,
            'Leaving a balance of': amountCents,
          }),
          `<p>The total for the job includes G.S.T. of ${formatMoney(gstCents)}.</p>
        <p>We would be grateful for settlement within fourteen days, either by cheque or to our ${data.bank} account, B.S.B. ${data.bsb}, account number ${data.account}.</p>
        <p>Yours faithfully,</p><p style="font:italic 18pt C059">${data.person}</p>`,
          renderBlock(
            'margin-top:40px;text-align:center;font-size:9pt;border-top:1px solid',
            `Contractor Licence ${data.drawDigits(6)}C &nbsp; A.B.N. ${data.abn}`,
          ),
        ],
      ],
    };
  },
};
