const markup = require('../../markup');

const { formatMoney } = markup;

module.exports = {
  trade: 'Refrigeration',
  build: (data) => {
    const invoiceNumber = `000${data.serial}`;
    const names = [
      'Keg room high temp, attend site',
      'Evaporator fan motor 300mm',
      'R404A refrigerant',
      'Door seal, back bar fridge',
      'Ice machine descale',
    ];
    const rows = data.items.map((item, index) => [
      item.quantity,
      `${210 + index * 15}`,
      names[index],
      formatMoney(item.price),
      formatMoney(item.amount),
      'GST',
    ]);
    return {
      expected: { invoiceNumber, supplierName: [data.name, data.holdingCompany] },
      style: 'font:9pt Liberation Sans',
      pages: [
        [
          markup.renderColumns(
            `<h2><i>${data.name}</i></h2>${data.holdingCompany}<br>${data.street}, ${data.suburb}<br>A.B.N. ${data.abn}<br>ARC Authorisation AU${data.drawDigits(5)}`,
            `<h1>Tax Invoice</h1>${markup.renderPairs({ 'Invoice No.:': invoiceNumber, 'Date:': data.formatIssued('d/MM/yyyy') })}`,
          ),
          markup.renderTable(
            'grid shaded',
            ['Bill To:', 'Ship To:'],
            [
              [
                `${data.payer.name}<br>${data.payer.address}`,
                `Cellar door, rear lane<br>${data.payer.address}`,
              ],
            ],
          ),
          markup.renderStrip(
            {
              SALESPERSON: data.person,
              'YOUR NO.': `PO ${data.drawDigits(4)}`,
              'SHIP VIA': 'Van 2',
              'SHIP DATE': data.formatOffset(-2),
              TERMS: `Net ${data.termDays}`,
              'PG.': '1 of 1',
            },
            'grid shaded centred',
          ),
          markup.renderTable(
            'grid shaded',
            ['QTY.', 'ITEM NO.', 'DESCRIPTION', 'PRICE', 'EXTENDED', 'CODE'],
            [...rows, ['<div style="height:150px"></div>', '', '', '', '', '']],
          ),
          `<table class="grid" style="width:100%"><tr><td>COMMENT<br>We appreciate your business.</td>
          <td>${markup.renderTable('', ['CODE', 'RATE', 'GST', 'SALE AMOUNT'], [['GST', '10%', formatMoney(data.gst), formatMoney(data.subtotal)]])}</td>
          <td>${markup.renderTotals({ 'SALE AMT.': data.subtotal, FREIGHT: 0, GST: data.gst, 'TOTAL AMT.': data.total, 'PAID TODAY': 0, 'BALANCE DUE': data.total })}</td></tr></table>`,
          markup.renderSlip(
            '<h3>How to pay</h3>',
            markup.renderColumns(
              `<b>by credit card</b><br>Call ${data.phone}<br>Quote Ref: ${data.customerNumber}`,
              `<b>by EFT</b><br>${data.holdingCompany}<br>BSB: ${data.bsb} Acct: ${data.account}`,
              `<b>by mail</b><br>Detach this section and mail cheque to<br>${data.street}, ${data.suburb}`,
            ),
            `Invoice #: ${invoiceNumber} &emsp; Amount Due: ${formatMoney(data.total)}`,
          ),
        ],
      ],
    };
  },
};
