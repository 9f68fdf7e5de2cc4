const {
  formatNumber,
  renderColumns,
  renderPairs,
  renderSlip,
  renderStrip,
  renderTable,
} = require('../../markup');

const DESCRIPTIONS = `RIGID STRAPPING TAPE 38MM CTN/30; CRUTCH FOREARM ADULT PR;
  RESISTANCE BAND 45M GREEN; WALKER BOOT TALL MED; DRY NEEDLE .30X50 10X100;
  ULTRASOUND GEL 5L CTN/4; WRIST SPLINT LEFT SML`.split(/;\s+/);

module.exports = {
  trade: 'Rehab Supplies',
  build: (data) => {
    const invoiceNumber = `31${data.serial}`;
    const items = data
      .drawItems(7)
      .map((item, index) => ({ ...item, gst: [1, 3, 6].includes(index) ? 0 : item.gst }));
    const netCents = items.reduce((sum, item) => sum + item.amount, 0);
    const gstCents = items.reduce((sum, item) => sum + item.gst, 150);
    const amountCents = netCents + 1500 + gstCents;
    const rows = items.map((item, index) => {
      const backorderCount = index === 2 ? 2 : 0;
      return [
        `${data.drawDigits(6)} &nbsp; ${DESCRIPTIONS[index]}${item.gst ? '' : ' *'}`,
        item.quantity + backorderCount,
        item.quantity,
        backorderCount,
        ...[item.price, item.gst, item.amount + item.gst].map(formatNumber),
      ];
    });
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: "font:9.5pt 'Liberation Sans Narrow';--accent:#00568f",
      pages: [
        [
          renderColumns(
            `<h1 style="color:#00568f">${data.name}</h1>${data.company} &nbsp; ABN ${data.abn}<br>${data.street}, ${data.suburb}<br>Orders ${data.phone} &nbsp; Fax (02) 5550 ${data.drawDigits(4)}`,
            `<h2>TAX INVOICE</h2>${renderStrip({ Number: invoiceNumber, Date: data.formatIssued('dd-MMM-yy').toUpperCase(), Page: '1' }, 'grid centred')}`,
          ),
          renderColumns(
            `<b>Invoice To:</b><br>${data.payer.name.toUpperCase()}<br>${data.payer.address.toUpperCase()}`,
            `<b>Deliver To:</b><br>ATTN PRACTICE MANAGER<br>${data.payer.address.toUpperCase()}`,
            `<b>Carrier:</b> STARTRACK<br><b>Con Note:</b> RHB${data.drawDigits(8)}<br><b>Cartons:</b> 4`,
          ),
          `<section>${renderStrip({ 'Account No': data.customerNumber, 'Customer ABN': data.payer.abn, 'Your Reference': `WEB${data.drawDigits(6)}`, 'Our Order': `52${data.drawDigits(5)}`, Whse: 'SYD', Rep: '014', Terms: `${data.termDays} Days Inv` }, 'grid banded')}</section>`,
          `<div style="height:400px">${renderTable('figures banded', ['Item Code / Description', 'Ordered', 'Shipped', 'B/Order', 'Price Ex', 'GST', 'Line Total'], rows)}* GST-free medical aid or appliance. Back ordered items ETA ${data.formatOffset(12)}, invoiced on despatch.</div>`,
          `<section>${renderStrip({ 'Goods Ex Tax': formatNumber(netCents), Freight: '15.00', 'Tax Amount': formatNumber(gstCents), 'Total Inc Tax': `<b>AUD ${formatNumber(amountCents)}</b>` }, 'grid shaded centred')}</section>`,
          '<small>Title in goods does not pass until paid in full. Returns require an RA number within 14 days and incur a 15% restocking fee. Sterile goods cannot be returned.</small>',
          renderSlip(
            '<b>REMITTANCE ADVICE</b>',
            renderColumns(
              `${renderPairs({ Bank: data.bank, 'Branch (BSB)': data.bsb, 'Bank Account': data.account })}${data.email}`,
              renderPairs(
                {
                  Account: data.customerNumber,
                  Invoice: invoiceNumber,
                  'Pay By': data.formatDue('dd-MMM-yy').toUpperCase(),
                  Amount: formatNumber(amountCents),
                },
                'grid',
              ),
            ),
          ),
        ],
      ],
    };
  },
};
