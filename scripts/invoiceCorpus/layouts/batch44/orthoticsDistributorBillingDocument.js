const {
  formatNumber,
  renderBox,
  renderColumns,
  renderFooter,
  renderTable,
} = require('../../markup');

const DESCRIPTIONS = `Knee support, hinged, size 3; Ankle brace lace-up M;
  Insole heat mouldable, 5 pr; Lumbar support size 4; Electrodes 50x50, 40 pk; Shoulder immobiliser;
  Kinesiology tape clinic roll; Hot/cold pack, 12 pk; Epicondylitis clasp`.split(/;\s+/);

module.exports = {
  trade: 'Orthopaedics Australia',
  build: (data) => {
    const invoiceNumber = `90${data.drawDigits(3)}${data.serial}`;
    const items = data.drawItems(9);
    const netCents = items.reduce((sum, item) => sum + item.amount, 0);
    const gstCents = Math.round(netCents / 10);
    const dueDate = data.formatOffset(30, 'yyyy-MM-dd');
    const issueDate = data.formatIssued('dd.MM.yyyy');
    const rows = items.map((item, index) => [
      `0000${index + 1}0 &emsp; ${data.drawDigits(10)}<br>${DESCRIPTIONS[index]}<br><small>Batch ${data.drawDigits(7)} &emsp; Country of origin: DE</small>`,
      `${item.quantity} EA`,
      `${formatNumber(item.price)} / 1 EA`,
      formatNumber(item.amount),
    ]);
    const headings = ['Item / Material / Description', 'Quantity', 'Price / Unit', 'Value AUD'];
    const logo = `<div style="text-align:right;font:bold 19pt Liberation Sans;letter-spacing:3px;color:#1a3f8f">${data.brand.toUpperCase()}</div>`;
    const footer = renderFooter(
      `<div style="font-size:6.5pt;border-top:1px solid">${renderColumns(`${data.company}<br>${data.street}<br>${data.suburb}`, `T ${data.phone}<br>${data.email}<br>ABN ${data.abn}`, `Bankers: ${data.bank}<br>BSB ${data.bsb}<br>Account ${data.account} (AUD)`)}</div>`,
    );
    return {
      expected: { invoiceNumber, gstCents, amountCents: netCents + gstCents, dueDate },
      style: 'font:9pt Liberation Sans',
      pages: [
        [
          logo,
          renderColumns(
            `<br><br>${data.payer.name}<br>${data.payer.address}<p>Your ABN: ${data.payer.abn}</p>`,
            renderBox(
              '<h2>Tax Invoice</h2>',
              `<small>Number/Date</small><br>${invoiceNumber} / ${issueDate}`,
              `<small>Reference no./Date</small><br>CLINIC STOCK / ${data.formatOffset(-3, 'dd.MM.yyyy')}`,
              `<small>Delivery note no./Date</small><br>80${data.drawDigits(8)} / ${issueDate}`,
              `<small>Customer no.</small><br>${data.customerNumber}`,
            ),
          ),
          '<p>Terms of delivery: DAP Pyrmont &emsp;&emsp; Currency: AUD &emsp;&emsp; Gross weight: 14.280 KG</p>',
          renderTable('figures lined', headings, rows.slice(0, 7)),
          '<p align="right">Continued on page 2</p>',
          footer,
        ],
        [
          logo,
          renderColumns(
            data.payer.name,
            `Doc. no./Date<br>${invoiceNumber} / ${issueDate}`,
            'Page<br>2',
          ),
          renderTable('figures lined', headings, rows.slice(7)),
          `<section>${renderTable(
            'figures',
            [],
            [
              ['Items total', '', '', formatNumber(netCents)],
              ['Output Tax', '10.000 %', formatNumber(netCents), formatNumber(gstCents)],
              ['<b>Final amount</b>', '', '', `<b>${formatNumber(netCents + gstCents)}</b>`],
            ],
          )}</section>`,
          `<p>Terms of payment: Up to ${data.formatOffset(30, 'dd.MM.yyyy')} without deduction</p><p>Our general conditions of sale apply. Please quote your customer and document numbers with payment.</p>`,
          footer,
        ],
      ],
    };
  },
};
