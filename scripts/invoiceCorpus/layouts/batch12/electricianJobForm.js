const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderBox,
  renderColumns,
  renderRight,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Electrical',
  build: (data) => {
    const invoiceNumber = `E-${data.serial}`;
    const materials = [
      ['RCBO 20A', 2, 4850],
      ['2.5mm TPS per m', data.drawInteger(8, 30), 320],
      ['15A GPO', data.drawInteger(1, 4), 2790],
    ];
    const materialCost = materials.reduce((sum, [, quantity, price]) => sum + quantity * price, 0);
    const hours = data.drawInteger(3, 7);
    const subtotal = materialCost + hours * 11000 + 8000;
    const gst = subtotal / 10;
    const renderCell = (label, value, columnCount = 1) =>
      `<td colspan="${columnCount}"><small>${label}</small><br><b>${value}</b></td>`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name],
        amountCents: subtotal + gst - 10000,
        gstCents: gst,
        dueDate: [data.formatIssued('yyyy-MM-dd'), null],
      },
      style: 'font:9pt Liberation Sans',
      pages: [
        [
          renderBlock(
            'background:#ffd400;padding:10px;display:flex;justify-content:space-between',
            `<h1><i>${data.name}</i></h1>Domestic • Commercial • 24hr Breakdowns`,
            renderRight('<h3>JOB SHEET / TAX INVOICE</h3>', data.mobile),
          ),
          `<table class="table grid"><tr>${renderCell('Our ABN', data.abn)}${renderCell('Contractor Lic.', `${data.drawDigits(6)}C`)}${renderCell('Job / Invoice No.', invoiceNumber)}${renderCell('Date', data.formatIssued('d/M/yy'))}</tr>
<tr>${renderCell('Charge to', data.payer.name, 2)}${renderCell('Cust. ABN', data.payer.abn)}${renderCell('CCEW No.', data.customerNumber)}</tr>
<tr>${renderCell('Work carried out', 'Dishwasher tripping main switch. Ran new dedicated circuit, fitted safety switches and outlets. Tested to AS/NZS 3000, all OK.', 4)}</tr></table>`,
          renderColumns(
            renderTable(
              'grid shaded figures',
              ['Materials', 'Qty', 'Cost'],
              [
                ...materials.map(([name, quantity, price]) => [
                  name,
                  quantity,
                  formatNumber(quantity * price),
                ]),
                ['Total materials', '', formatNumber(materialCost)],
              ],
            ),
            renderTable(
              'grid shaded figures',
              ['Labour', 'Hrs', 'Cost'],
              [
                ['Service call', '', '80.00'],
                ['Tradesman @ $110', hours, formatNumber(hours * 11000)],
                ['Total labour', '', formatNumber(hours * 11000 + 8000)],
              ],
            ),
          ),
          renderStrip(
            {
              'Sub Total': formatMoney(subtotal),
              'G.S.T.': formatMoney(gst),
              Total: formatMoney(subtotal + gst),
              'Paid on site': '$100.00',
              'Bal. Owing': `<b>${formatMoney(subtotal + gst - 10000)}</b>`,
            },
            'grid shaded centred',
          ),
          renderBox(
            'TERMS: C.O.D. &emsp; Balance by: ☐ Cash ☐ Card (1.9% fee) ☒ EFT',
            `EFT to ${data.bank} &nbsp; Branch (BSB) ${data.bsb} &nbsp; Acct. ${data.account}`,
          ),
          '<p><small>I agree that the work above has been completed to my satisfaction. Recovery costs will be added to accounts unpaid after 30 days. Workmanship guaranteed 12 months.</small></p>',
          '<p>Customer signature ______________________________</p>',
        ],
      ],
    };
  },
};
