const {
  formatMoney,
  renderBlock,
  renderLines,
  renderRight,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

const ITEM_NAMES = [
  'Vaccine fridge annual service',
  'Data logger calibration',
  'Door seal, supply and fit',
  '24 hour temperature mapping',
  'Alarm battery',
];

module.exports = {
  trade: 'Cold Chain Services',
  build: (data) => {
    const invoiceNumber = `CC${data.serial}`;
    const rows = data.items.map((item, index) => [
      `${ITEM_NAMES[index]} × ${item.quantity}`,
      formatMoney(item.amount + item.gst),
    ]);
    const sidebar = renderBlock(
      'width:46mm;height:240mm;padding:6mm;background:#e9f2f1;display:flex;flex-direction:column;gap:14px',
      renderStacked('Sales invoice', `<b>${invoiceNumber}</b>`),
      renderStacked('Work order', `WO${data.drawDigits(5)}`),
      renderStacked('Dated', data.formatIssued('d MMMM yyyy')),
      renderStacked('Pay no later than', data.formatDue('d MMMM yyyy')),
      renderStacked('Funds payable to', data.company),
      renderStacked('Business number', data.abn.replace(/ /g, '')),
      renderStacked('Bank code (BSB)', data.bsb),
      renderStacked('Bank account', data.account),
      renderStacked('Service desk', data.phone),
    );
    const body = renderLines(
      '<h1 style="color:#17756b">❄ Tax invoice</h1>',
      `<p>Prepared for<br><b>${data.payer.name}</b><br>${data.payer.address}</p>`,
      `<p class="muted">Asset: 381L dispensary refrigerator, S/N ${data.drawDigits(9)}<br>Technician: ${data.person}, ARC licence L${data.drawDigits(6)}</p>`,
      renderTable('figures lined', ['Work performed', 'Incl. tax'], rows),
      renderTotals({ 'Gross payable': data.total }),
      renderRight(`<span class="muted">of which GST ${formatMoney(data.gst)}</span>`),
      `<p>The unit held 2°C to 8°C throughout testing. Recalibration falls due on ${data.formatOffset(365, 'd MMMM yyyy')}. Keep this record for your accreditation assessment.</p>`,
    );
    return {
      expected: { invoiceNumber },
      style: 'font:9.5pt/1.45 DejaVu Sans',
      pages: [
        [
          `<div style="display:grid;grid-template-columns:1fr auto;gap:8mm">${body}${sidebar}</div>`,
        ],
      ],
    };
  },
};
