const { formatMoney, formatNumber, renderCentred, renderTable } = require('../../markup');

const PRODUCTS = {
  'BREAST FILLET S/OFF': 1090,
  'THIGH FILLET': 1240,
  'WHOLE BIRD SZ 16': 620,
  'WING NIBBLES': 540,
};

module.exports = {
  trade: 'Poultry',
  build: (data) => {
    const items = Object.entries(PRODUCTS).map(([name, price]) => ({
      name,
      price,
      weight: data.drawInteger(2, 9) * 5,
    }));
    const amountCents = items.reduce((sum, item) => sum + item.price * item.weight, 0);
    const invoiceNumber = `V07-${data.serial}`;
    const renderLine = (label, value) =>
      `<div style="display:flex;justify-content:space-between"><span>${label}</span><span>${value}</span></div>`;
    const rule = '<hr style="border:0;border-top:1px dashed">';
    return {
      expected: { invoiceNumber, amountCents, gstCents: [0, null] },
      size: [104, 220],
      style: 'font:8.5pt/1.4 Liberation Mono',
      pages: [
        [
          renderCentred(
            `<h2>${data.company.toUpperCase()}</h2>`,
            `${data.street}, ${data.suburb}`,
            `ABN:${data.abn.replace(/ /g, '')} PH:${data.phone}`,
            '<b>DELIVERY DOCKET / TAX INVOICE</b>',
          ),
          rule,
          renderLine(`Docket ${invoiceNumber}`, `${data.formatIssued('dd/MM/yy')} 05:42`),
          renderLine(`Acct ${data.customerNumber}`, 'Route 07'),
          `${data.payer.name}<br>${data.payer.address}${rule}`,
          ...items.map(
            (item) =>
              `${item.name} #${renderLine(`&nbsp; ${item.weight}.00 KG @ ${formatNumber(item.price)}`, formatNumber(item.weight * item.price))}`,
          ),
          rule,
          renderLine('GST Incl', '0.00'),
          renderLine('<b>DOCKET VALUE</b>', `<b>${formatMoney(amountCents)}</b>`),
          renderLine('Tendered', 'ON ACCOUNT'),
          renderLine('Pay docket by', data.formatDue('dd/MM/yy')),
          `# = GST free${rule}LEDGER POSITION (information only)`,
          renderTable(
            'figures',
            ['Current', '7 Days', '14+', 'Ledger'],
            [[amountCents, data.previous, 0, amountCents + data.previous].map(formatNumber)],
          ),
          `Tubs out 6 &nbsp; Tubs in 4 &nbsp; Temp 2.1C${rule}EFT ${data.bank}<br>B:${data.bsb} A:${data.account}<br>Please pay on docket, no statement is sent.<p>Sign X______________________</p>`,
        ],
      ],
    };
  },
};
