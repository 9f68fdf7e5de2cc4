const {
  formatNumber,
  renderBlock,
  renderBox,
  renderColumns,
  renderLines,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Wholesale Meats',
  build: (data) => {
    const invoiceNumber = `M${data.serial}9`;
    const trustName = `${data.holdingCompany.split(' ')[0]} Family Trust`;
    const items = [
      ['BAC01', 'BACON MIDDLE R/LESS', 1390],
      ['CHK14', 'CHICKEN THIGH FILLET S/OFF', 1275],
      ['BEF22', 'BEEF BRISKET PE YG', 1650],
      ['LMB08', 'LAMB SHOULDER B/LESS', 1895],
      ['SML31', 'LEG HAM SHAVED', 2140],
    ].map(([code, name, price]) => {
      const weight = data.drawInteger(250, 1500) / 100;
      return { code, name, price, weight, amount: Math.round(weight * price) };
    });
    const total = items.reduce((sum, item) => sum + item.amount, 0);
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.holdingCompany, trustName],
        amountCents: total,
        gstCents: [0, null],
      },
      style: 'font:8.5pt/1.35 DejaVu Sans Mono',
      pages: [
        [
          renderBlock(
            'text-align:center;font-family:C059;border-bottom:4px double #8b1515;padding-bottom:8px',
            `<h1 style="color:#8b1515">${data.name.toUpperCase()}</h1>`,
            `${data.holdingCompany} ATF ${trustName}`,
            `ABN ${data.abn} &emsp; Food Authority Lic. ${data.drawDigits(5)}`,
            `${data.street}, ${data.suburb} &emsp; Tel ${data.phone}`,
          ),
          renderColumns(
            renderLines(
              'CHARGE TO:',
              data.payer.name.toUpperCase(),
              data.payer.address.toUpperCase(),
            ),
            renderLines('INSTRUCTIONS:', 'BEFORE 7AM, REAR LANE', 'KEEP BELOW 5°C'),
            '<h2>TAX INVOICE /<br>DELIVERY DOCKET</h2>',
          ),
          renderStrip(
            {
              DATE: data.formatIssued('dd/MM/yy'),
              'CUST CODE': 'HARB03',
              'ORDER REF': data.drawDigits(5),
              RUN: 'CITY 2',
              TERMS: `${data.termDays} DAYS NETT`,
              'INV NO.': invoiceNumber,
            },
            'grid centred',
          ),
          renderBlock(
            'height:300px',
            renderTable(
              'lined',
              ['CODE', 'PRODUCT', 'PCS', 'WEIGHT', '$/KG', 'TAX', 'EXTENSION'],
              items.map((item) => [
                item.code,
                item.name,
                data.drawInteger(1, 4),
                `${item.weight.toFixed(2)} KG`,
                formatNumber(item.price),
                'FRE',
                formatNumber(item.amount),
              ]),
            ),
          ),
          renderColumns(
            'RECEIVED IN GOOD ORDER ______________',
            renderTotals({ 'EX TAX': total, GST: 0, 'TOTAL $': total }, formatNumber, 'grid'),
          ),
          renderBox(
            '<b>NOTICE OF ASSIGNMENT</b>',
            `This debt has been assigned to Meridian Debtor Finance Pty Ltd (ABN ${data.drawAbn()}), to whom payment must be made. Only payment to the account below will discharge your liability.`,
            `<b>BSB: ${data.bsb.replace('-', ' ')} &emsp; Account No: ${data.account} &emsp; Client Ref: ${data.drawDigits(4)}HARB03</b>`,
          ),
          '<p><small>NO CLAIMS RECOGNISED UNLESS MADE ON DAY OF DELIVERY</small></p>',
        ],
      ],
    };
  },
};
