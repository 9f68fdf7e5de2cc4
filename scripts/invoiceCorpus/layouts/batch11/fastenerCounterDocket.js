const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderCentred,
  renderLines,
} = require('../../markup');

const PRODUCTS = [
  'HEX BOLT GAL M12X100 BX50',
  'BATTEN SCR 14GX75 BX500',
  'CHEM ANCHOR 410ML CTN',
  'CUT OFF DISC 125X1 TIN',
  'THREADED ROD M10 316 3M',
];
const SEPARATOR = '<hr style="border:0;border-top:1px dashed">';
const renderEntry = (label, value) =>
  renderBlock('display:flex;justify-content:space-between', label, value);

module.exports = {
  trade: 'Bolts',
  build: (data) => ({
    expected: {
      invoiceNumber: `002-03-${data.serial}`,
      supplierName: [data.name, data.holdingCompany, `${data.brand} Unit Trust`],
      dueDate: null,
      bsb: null,
      accountNumber: null,
    },
    size: [80, 200],
    style: 'font:8pt/1.3 DejaVu Sans Mono',
    pages: [
      [
        renderCentred(
          `<h2>${data.name.toUpperCase()}</h2>`,
          `${data.holdingCompany} ATF`,
          `${data.brand} Unit Trust`,
          data.street,
          data.suburb,
          `PH ${data.phone}`,
          `ABN ${data.abn.replace(/ /g, '')}`,
          '<br><b>TAX INVOICE - ACCOUNT SALE</b>',
        ),
        SEPARATOR,
        renderEntry(`Dkt 002-03-${data.serial}`, data.formatIssued('dd/MM/yy 06:52')),
        renderLines(
          `Acct ${data.customerNumber}`,
          data.payer.name,
          `O/N ${data.drawDigits(4)} &nbsp; Op 17 Till 3`,
        ),
        SEPARATOR,
        ...data.items.map((item, index) =>
          renderLines(
            PRODUCTS[index],
            renderEntry(
              `&nbsp; ${item.quantity} @ ${formatNumber(item.price)} ex`,
              formatNumber(item.amount + item.gst),
            ),
          ),
        ),
        SEPARATOR,
        renderEntry('<h2>TOTAL</h2>', `<h2>${formatMoney(data.total)}</h2>`),
        renderEntry('CHARGED TO ACCOUNT', formatNumber(data.total)),
        renderEntry('CHANGE', '0.00'),
        renderEntry('GST content', formatNumber(data.gst)),
        SEPARATOR,
        renderEntry('Credit available', formatNumber(1500000 - data.total - data.previous)),
        '<p><br>Sign X_________________________</p>',
        renderCentred(
          'Keep this docket for your records.',
          'No other invoice will be issued.',
          'Trade counter open 6am Mon-Sat',
        ),
      ],
    ],
  }),
};
