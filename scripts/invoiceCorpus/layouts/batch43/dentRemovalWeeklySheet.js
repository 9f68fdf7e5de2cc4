const { formatMoney, groupDigits } = require('../../markup');

const VEHICLES = ['Kia Sportage', 'Hilux SR5', 'VW Golf', 'Subaru XV', 'Tesla Model 3', 'MG ZS'];
const REPAIRS = [
  'bonnet hail',
  'LHR door',
  'roof + cant rail',
  'tailgate crease',
  'RHF guard',
  'push to paint',
];

module.exports = {
  trade: 'Dent Removal',
  build(data) {
    const invoiceNumber = `${data.drawInteger(120, 890)}`;
    const prices = VEHICLES.map(() => data.drawInteger(8, 60) * 1100);
    const total = prices.reduce((sum, price) => sum + price, 0);
    const rows = prices.map(
      (price, index) =>
        `<tr><td>${data.formatOffset(Math.floor(index / 2) - 3, 'd-MMM')}<td>${data.drawDigits(5)}<td>${VEHICLES[index]}<td>C${'KRXTWB'[index]}${data.drawDigits(2)}PL<td>${REPAIRS[index]}<td style="text-align:right"><span style="float:left">$</span>${formatMoney(price).slice(1)}`,
    );
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents: total,
        gstCents: total / 11,
      },
      style: 'font:10.5pt Liberation Sans',
      pages: [
        [
          `<style>td{border:1px solid #cfcfcf;height:16px;padding:2px 5px}</style><table style="width:100%">
          <tr><td colspan=4 style="font:italic bold 20pt URW Bookman;color:#1f4e9c">${data.name}<td colspan=2><b>TAX INVOICE</b>
          <tr><td colspan=4>${data.person} - mobile PDR and hail<td>Inv #<td>${invoiceNumber}
          <tr><td>abn<td colspan=3>${data.abn.replace(/ /g, '')}<td>Date<td>${data.formatIssued('d/M/yyyy')}
          <tr><td>mob<td colspan=3>${data.mobile}<td><td><tr>${'<td>'.repeat(6)}
          <tr><td>Shop<td colspan=5>${data.payer.name}<tr><td><td colspan=5>${data.payer.address.replace('<br>', ', ')}<tr>${'<td>'.repeat(6)}
          <tr style="background:#ff0;font-weight:bold"><td>Day<td>Job no<td>Car<td>Rego<td>Panel<td>Price${rows.join('')}${`<tr>${'<td>'.repeat(6)}`.repeat(6)}
          <tr><td><td><td><td><td><b>TOTAL</b><td style="text-align:right;border-bottom:3px double"><b>${formatMoney(total)}</b>
          <tr><td><td><td><td><td>includes gst of<td style="text-align:right">${formatMoney(total / 11)}<tr>${'<td>'.repeat(6)}
          <tr><td colspan=2><b>Bank</b><td><b>BSB</b><td colspan=2><b>Acc</b><td>
          <tr><td colspan=2>${data.bank}<td>${data.bsb.replace('-', ' ')}<td colspan=2>${groupDigits(data.account, 4)}<td>
          <tr><td colspan=6 style="color:#d00">STRICTLY ${data.termDays} DAY ACCOUNT THANKS</table>`,
        ],
      ],
    };
  },
};
