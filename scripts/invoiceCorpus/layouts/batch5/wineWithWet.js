const {
  formatMoney,
  renderCentred,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Wines',
  build: (data) => {
    const wet = Math.round(data.subtotal * 0.29);
    const gst = Math.round((data.subtotal + wet) / 10);
    return {
      expected: {
        invoiceNumber: `W${data.serial}`,
        amountCents: data.subtotal + wet + gst,
        gstCents: gst,
      },
      style: 'font-family:Liberation Serif;--accent:#5c1228',
      pages: [
        [
          renderCentred(
            `<h1 style="color:var(--accent)">${data.name}</h1>`,
            '<i>Estate grown since 1982</i>',
            `Liquor licence LIQW8800${data.drawDigits(5)}`,
          ),
          renderColumns(
            renderLines('<u>Licensee</u>', data.payer.name, `ABN ${data.payer.abn}`),
            renderRight(
              `<b>TAX INVOICE No W${data.serial}</b>`,
              `Despatched ${data.formatOffset(-1)}`,
              `Invoiced ${data.formatIssued()}`,
            ),
          ),
          renderItems(data.items, 'banded', ['Wine', 'Cases', 'LUC', 'Wholesale']),
          renderTotals({
            'Wholesale total': data.subtotal,
            'Wine Equalisation Tax 29%': wet,
            'G.S.T. 10%': gst,
            'Total inc. taxes': data.subtotal + wet + gst,
          }),
          `<p>Deduct ${formatMoney(Math.round(data.subtotal / 40))} settlement discount only if you pay on delivery. Otherwise nett ${data.termDays} days.</p>`,
          renderFooter(
            renderCentred(
              `${data.company} ACN ${data.abn.slice(3)} ABN ${data.abn}`,
              `Bankers: ${data.bank} &nbsp; BSB ${data.bsb} &nbsp; Account ${data.account}`,
            ),
          ),
        ],
      ],
    };
  },
};
