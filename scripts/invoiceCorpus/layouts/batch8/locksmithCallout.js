const {
  formatNumber,
  groupDigits,
  renderBox,
  renderCentred,
  renderColumns,
  renderItems,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Locksmiths',
  build: (data) => ({
    expected: { supplierName: [data.name, `${data.name} P/L`], invoiceNumber: data.serial },
    pages: [
      [
        renderCentred(
          `<h1>${data.name.toUpperCase()} P/L</h1>`,
          `24 HOURS ${data.phone} &nbsp; A.B.N: ${data.abn}`,
        ),
        renderColumns(
          '<b>TAX INVOICE / STATEMENT</b>',
          `<span style="color:#b00;font-size:16pt">${data.serial}</span>`,
        ),
        `<p>Name ...... ${data.payer.name} ............ Date ...... ${data.formatIssued('d / M / yy')} ......</p>`,
        renderItems(data.items, 'grid', ['PARTICULARS', '$']),
        renderColumns(
          renderBox(
            '☐ CASH ☐ CARD ☒ ACCOUNT',
            `TERMS NETT CASH ${data.termDays} DAYS`,
            'A FEE OF $25 APPLIES TO RETURNED CHEQUES',
          ),
          renderTotals(
            { 'GOODS &amp; LABOUR': data.subtotal, '+ G.S.T': data.gst, 'TOTAL $': data.total },
            formatNumber,
            'grid',
          ),
        ),
        renderCentred(
          `DIRECT DEPOSITS: B.S.B ${data.bsb.replace('-', ' - ')} ACCOUNT No ${groupDigits(data.account, 2)}`,
        ),
      ],
    ],
  }),
};
