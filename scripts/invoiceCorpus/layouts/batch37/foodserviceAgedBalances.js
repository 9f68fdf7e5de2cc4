const markup = require('../../markup');

const { formatNumber } = markup;
const PRODUCTS = `CHIPS 10MM STRAIGHT CUT 6X2KG, SCHNITZEL CHICKEN 250G X20, PARTY PIES 48S *,
  SQUID SALT & PEPPER 5KG, MOZZARELLA SHRED 2KG, HAM LEG SLICED 1KG, OIL COTTONSEED 20LT,
  GRAVY MIX 7.5KG, NUTS BEER SALTED 1KG *, NAPKIN 2PLY 1000S *, CLING WRAP 45CM *`.split(/,\s+/);

module.exports = {
  trade: 'Foodservice',
  build: (data) => {
    const invoiceNumber = `I${data.serial}${data.drawDigits(3)}.SYD`;
    const items = PRODUCTS.map((name) => {
      const [quantity, price] = [data.drawInteger(1, 5), data.drawInteger(180, 950) * 10];
      return { name, quantity, price, gst: name.endsWith('*') ? (quantity * price) / 10 : 0 };
    });
    const netCents = items.reduce((sum, item) => sum + item.quantity * item.price, 0);
    const gstCents = items.reduce((sum, item) => sum + item.gst, 0);
    const amountCents = netCents + gstCents;
    const rows = items.map(({ name, quantity, price, gst }) => [
      `${data.drawDigits(5)} &ensp;${name}`,
      quantity,
      quantity,
      ...[price, quantity * price, gst, quantity * price + gst].map(formatNumber),
    ]);
    const supplierName = [data.name, data.holdingCompany];
    const balanceText = formatNumber(amountCents + data.previous);
    return {
      expected: { invoiceNumber, amountCents, gstCents, supplierName },
      style: 'font:7.5pt DejaVu Sans;--accent:#14507a',
      pages: [
        [
          markup.renderColumns(
            `<h1 style="color:var(--accent)">${data.name}</h1>${data.holdingCompany} T/A ${data.name}<br>ABN ${data.abn}<br>Ph ${data.phone} Fax 02 5550 ${data.drawDigits(4)}`,
            markup.renderRight('<h2>TAX INVOICE</h2>', `<h3>${invoiceNumber}</h3>`, 'Page 1 of 1'),
          ),
          markup.renderColumns(
            `<b>Charge To</b><br>${data.payer.name}<br>${data.payer.address}<br>ABN ${data.payer.abn}`,
            markup.renderBox('<b>Delivery Instructions</b>', 'BISTRO KITCHEN, NOT BEFORE 0630'),
          ),
          markup.renderStrip(
            {
              Account: data.customerNumber.slice(0, 6),
              Date: data.formatIssued('dd-MMM-yy'),
              'Sales Order': data.drawDigits(8),
              Terms: `${data.termDays} DAYS FROM INV`,
            },
            'banded grid',
          ),
          markup.renderTable(
            'figures banded striped',
            ['Code / Product', 'Ord', 'Supp', 'Price', 'Excl Value', 'GST', 'Value'],
            rows,
          ),
          markup.renderColumns(
            '* Taxable supply<br><br>Temp on delivery: Frozen ____ Chilled ____<br><br>Received by ______________________',
            markup.renderTotals({
              'Total Ex GST': netCents,
              'GST Amount': gstCents,
              'Total This Invoice': amountCents,
            }),
          ),
          markup.renderFooter(
            'Account position, for information only. Please pay on invoice.',
            markup.renderStrip(
              {
                Current: balanceText,
                '30 Days': '0.00',
                '60+': '0.00',
                'Acct Balance': balanceText,
              },
              'grid centred',
            ),
            `Direct credit: ${data.bank} &ensp; BSB No. ${data.bsb} &ensp; Account No. ${data.account} &ensp; Remittances: ${data.email}`,
            '<small>No credits on chilled or frozen goods once signed for. Goods are subject to our registered security interest under the PPSA.</small>',
          ),
        ],
      ],
    };
  },
};
