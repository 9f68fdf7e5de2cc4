const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderStrip,
  renderTable,
} = require('../../markup');

const PRODUCTS = [
  'THERMAL RCPT PRN USB/ETH',
  '8-PORT GBE POE+ SWITCH',
  'WIFI6 CEILING AP',
  'UPS 850VA LINE INT',
  '2D SCANNER KIT BLK',
];

module.exports = {
  trade: 'Technology Distribution',
  build: (data) => {
    const formatDate = (dayCount) => data.formatOffset(dayCount, 'dd-MMM-yyyy').toUpperCase();
    const gstCents = data.gst + 195;
    const amountCents = data.subtotal + 1950 + gstCents;
    return {
      expected: {
        invoiceNumber: [`26${data.serial} RI`, `26${data.serial}`],
        supplierName: [data.company, data.brand],
        amountCents,
        gstCents,
      },
      size: [297, 210],
      style: 'font:8pt Liberation Sans',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h1 style="letter-spacing:3px">${data.brand.toUpperCase()}</h1>`,
              'TAX INVOICE - ORIGINAL',
            ),
            renderLines(
              '<b>BILL TO</b> 0044172',
              data.payer.name,
              data.payer.address,
              `Customer Tax ID ${data.payer.abn.replace(/ /g, '')}`,
            ),
            renderLines(
              '<b>REMIT TO</b>',
              data.company,
              `Tax ID (ABN) ${data.abn.replace(/ /g, '')}`,
              `${data.bank}, Sydney`,
              `Branch/BSB ${data.bsb.replace('-', '')} Acct ${data.account}`,
            ),
            renderPairs({
              'Invoice . . . . . .': `26${data.serial} RI`,
              'Date . . . . . . . .': formatDate(0),
              'Order Nbr . . . .': `${data.drawDigits(7)} SO`,
              'Brn/Plt . . . . . .': '2100',
            }),
          ),
          renderStrip(
            {
              'CUSTOMER P.O.': `WEB-${data.drawDigits(6)}`,
              'REQUEST DATE': formatDate(-2),
              'SHIP DATE': formatDate(-1),
              'F.O.B.': 'ORIGIN',
              'CON NOTE': data.drawDigits(12),
              TERMS: `${data.termDays} NET`,
              'NET DUE DATE': formatDate(data.termDays),
              CURR: 'AUD',
            },
            'grid centred',
          ),
          renderTable(
            'shaded',
            [
              'LINE',
              'SKU',
              'VENDOR PART',
              'DESCRIPTION',
              'SHIPPED',
              'UM',
              'TAX',
              'UNIT PRICE',
              'EXTENDED PRICE',
            ],
            data.items.map((item, index) => [
              `${index + 1}.000`,
              data.drawDigits(7),
              `C31-${data.drawDigits(5)}`,
              `${PRODUCTS[index]}<br><small>S/N FROM X5${data.drawDigits(9)}</small>`,
              item.quantity,
              'EA',
              'Y',
              `${formatNumber(item.price)}00`,
              formatNumber(item.amount),
            ]),
          ),
          renderFooter(
            renderStrip(
              {
                'SPECIAL INSTRUCTIONS': `RA number required for all returns. Call ${data.phone}`,
                MERCHANDISE: formatNumber(data.subtotal),
                'SHIPPING/HANDLING': '19.50',
                'TAX RATE': '10.000 %',
                'SALES TAX (GST)': formatNumber(gstCents),
                'TOTAL ORDER': `<b>${formatNumber(amountCents)}</b>`,
              },
              'grid figures',
            ),
            '<small>These items may be subject to export controls. We retain a purchase money security interest under the PPSA 2009. R42565 AU0001</small>',
          ),
        ],
      ],
    };
  },
};
