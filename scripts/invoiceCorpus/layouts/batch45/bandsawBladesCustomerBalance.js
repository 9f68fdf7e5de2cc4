const {
  formatMoney,
  formatNumber,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const PRODUCTS = [
  'Bandsaw blades 2240 x 16 4TPI, bundle',
  'Mincer plate #32 and knife, reground',
  'Boning knives 6" curved',
  'Chain mesh glove, medium',
  'Slicer blade hollow grind',
];

module.exports = {
  trade: 'Saw & Knife',
  build: (data) => {
    const credit = data.items[0].price;
    const rows = data.items.map((item, index) => [
      PRODUCTS[index],
      item.quantity,
      formatNumber(item.price),
      formatNumber(item.gst),
      formatNumber(item.amount),
    ]);
    return {
      expected: {
        invoiceNumber: data.serial,
        supplierName: [data.name, data.holdingCompany],
        amountCents: data.total - credit,
      },
      style: 'font:10pt Liberation Serif',
      pages: [
        [
          `<div style="float:right;width:70mm;font-family:Liberation Sans"><h1 style="text-align:right">Tax Invoice</h1>
      ${renderStrip({ Date: data.formatIssued(), 'Tax Invoice #': data.serial }, 'grid centred')}</div>
      <h2>${data.name}</h2>${data.street}<br>${data.suburb}
      <div style="clear:both;border:1px solid;border-radius:8px;width:85mm"><div style="border-bottom:1px solid;padding:5px">Tax Invoice To</div>
      <div style="padding:5px 5px 20px">${data.payer.name}<br>${data.payer.address}</div></div>`,
          renderStrip(
            {
              'P.O. No.': 'Verbal',
              Terms: `Net ${data.termDays}`,
              'Account #': data.customerNumber,
              Rep: 'GW',
              Via: 'Van 2',
            },
            'grid centred',
          ),
          `<div style="height:85mm">${renderTable('grid figures', ['Description', 'Qty', 'Rate', 'Tax Amt', 'Amount'], rows)}</div>
      <div style="display:flex;gap:16px"><div style="flex:1;border:1px solid;padding:8px">Funds transfer details:<br>${data.holdingCompany}<br>
      ${data.bank} Branch No. ${data.bsb.replace('-', ' ')}<br>Cheque A/c ${data.account}<br><br>Credit for returned blades has been applied.</div>`,
          renderTotals(
            {
              Subtotal: data.subtotal,
              'Tax Total': data.gst,
              Total: data.total,
              'Payments/Credits': `-${formatMoney(credit)}`,
              '<b>Balance Outstanding</b>': data.total - credit,
              '<small>Customer Total Balance</small>': `<small>${formatMoney(data.total - credit + data.previous)}</small>`,
            },
            formatMoney,
            'grid',
          ),
          '</div>',
          renderStrip(
            { 'Phone #': data.phone, 'Company Business Number': data.abn, 'E-mail': data.email },
            'grid centred',
          ),
          `<small>${data.holdingCompany} trading as ${data.name}. Title in goods does not pass until paid for in full.</small>`,
        ],
      ],
    };
  },
};
