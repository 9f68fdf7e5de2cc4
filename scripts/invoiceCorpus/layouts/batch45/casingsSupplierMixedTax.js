const { addMonths, endOfMonth, format } = require('date-fns');

const { formatNumber, renderFooter, renderStrip, renderTable } = require('../../markup');

const FOODS = ['SHEEP CASING 22/24', 'SAUSAGE MEAL BEEF 15KG', 'PEPPER RUB 5KG'];
const PRODUCTS = [...FOODS, 'VAC POUCH 250X350', 'FOAM TRAY 8X5', 'TWINE 600M', 'PEACH PAPER'];

module.exports = {
  trade: 'Butcher Supplies',
  build: (data) => {
    const items = data
      .drawItems(7)
      .map((item, index) => ({ ...item, gst: index >= FOODS.length ? item.gst : 0 }));
    const [subtotal, gst] = ['amount', 'gst'].map((key) =>
      items.reduce((sum, item) => sum + item[key], 0),
    );
    const invoiceNumber = `3${data.serial}A`;
    const rows = items.map((item, index) => [
      `${data.drawDigits(5)} &nbsp; ${PRODUCTS[index]}`,
      item.quantity,
      0,
      item.quantity,
      formatNumber(item.price),
      item.gst ? formatNumber(item.gst) : 'FREE',
      formatNumber(item.amount + item.gst),
    ]);
    const lastDayOfNextMonth = endOfMonth(addMonths(data.issueDate, 1));
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.holdingCompany],
        amountCents: subtotal + gst,
        gstCents: gst,
        dueDate: format(lastDayOfNextMonth, 'yyyy-MM-dd'),
      },
      style: 'font:8pt DejaVu Sans Mono;--accent:#8c1c1c',
      pages: [
        [
          `<div style="font:bold italic 21pt URW Bookman;color:var(--accent)">${data.name}</div>
      <div style="display:flex;justify-content:space-between"><div>A division of ${data.holdingCompany}<br>ABN ${data.abn}<br>Tel 02 5550 ${data.drawDigits(4)} Fax 02 5550 ${data.drawDigits(4)}</div><h2>TAX INVOICE<br><small>Customer Copy</small></h2></div>
      <div style="display:flex;gap:60mm;margin:8mm 0"><div><u>Charge To</u><br>${data.payer.name}<br>${data.payer.address}</div><div><u>Consign To</u><br>REAR DOCK BEFORE 10AM<br>${data.payer.address}</div></div>`,
          renderStrip(
            {
              Account: data.customerNumber.slice(0, 6),
              'Cust Ref': 'PHONE',
              Whse: 'SYD',
              'Pick Slip': data.drawDigits(6),
              'Tran Date': data.formatIssued('dd-MMM-yyyy'),
              'Inv Ref': invoiceNumber,
            },
            'grid banded',
          ),
          renderTable(
            'banded figures',
            ['Item / Description', 'Ord', 'B/O', 'Ship', 'Price', 'Tax', 'Line Total'],
            rows,
          ),
          renderFooter(
            renderStrip(
              {
                'Settlement Terms': '30 DAYS EOM',
                'Ex Tax': formatNumber(subtotal),
                'Tax Content': formatNumber(gst),
                'Inc Tax': `<b>${formatNumber(subtotal + gst)}</b>`,
              },
              'grid banded figures',
            ),
            `<b>REMIT TO</b> ${data.holdingCompany}, ${data.street}, ${data.suburb}`,
            `<p>Banker: ${data.bank} &emsp; Bank/Branch: ${data.bsb} &emsp; Account: ${data.account} &emsp; Lodgement Ref: ${data.customerNumber.slice(0, 6)}</p>`,
            '<small>Goods are sold subject to our conditions of sale and a security interest under the PPSA 2009. Natural casings are not returnable.</small>',
          ),
        ],
      ],
    };
  },
};
