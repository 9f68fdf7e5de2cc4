const {
  formatMoney,
  groupDigits,
  renderBlock,
  renderColumns,
  renderFooter,
  renderItems,
  renderStacked,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Interiors',
  build: (data) => {
    const project = data.drawInteger(2510, 2690);
    const invoiceNumber = `${project}/03`;
    const trust = `${data.holdingCompany.split(' ')[0]} Family Trust`;
    const services = [
      'Design development',
      'Joinery documentation',
      'Finishes schedule',
      'Site meetings',
      'Samples and printing',
    ];
    const items = data.items.map((item, index) => ({
      ...item,
      name: `3.${index + 1} &nbsp; ${services[index]}`,
    }));
    const letterhead = renderBlock(
      'text-align:right;letter-spacing:3px;font-size:13pt;margin-bottom:20mm',
      data.name.toUpperCase(),
    );
    const footer = renderFooter(
      `<small class="muted">${data.holdingCompany} ATF ${trust} trading as ${data.name}<br>ABN ${data.abn} | Level 1, ${data.street}, ${data.suburb} | T ${data.phone}</small>`,
    );
    return {
      expected: {
        invoiceNumber,
        supplierName: [
          data.name,
          data.holdingCompany,
          trust,
          `${data.holdingCompany} ATF ${trust}`,
        ],
      },
      style: 'font:9pt/1.6 Liberation Sans',
      pages: [
        [
          letterhead,
          renderBlock(
            'width:125mm',
            `<p>${data.formatIssued('d MMMM yyyy')}</p>`,
            'Elena Russo',
            data.payer.name,
            data.payer.address,
            '<p>Dear Elena</p>',
            `<b>Project ${project}: courtyard and dining room</b>`,
            '<p>Please find attached our account for Stage 3. The drawings are now with the three joiners, and we expect their prices within 10 days.</p>',
            `<p>The construction budget stands at ${formatMoney(data.drawInteger(80, 140) * 100000)} excluding GST. Thank you for settling our last invoice, ${project}/02, for ${formatMoney(data.previous)}.</p>`,
            `<p>Warm regards</p><br>${data.person}<br>Director<p>Encl.</p>`,
          ),
          footer,
        ],
        [
          letterhead,
          '<h3>TAX INVOICE</h3>',
          renderColumns(
            renderStacked('Client', data.payer.name),
            renderStacked('Project', project),
            renderStacked('Invoice', invoiceNumber),
            renderStacked('Date', data.formatIssued('dd.MM.yyyy')),
          ),
          renderItems(items, 'lined', ['Stage 3 fees and disbursements', 'Amount']),
          renderTotals({
            'Net fee': data.subtotal,
            'Goods and Services Tax': data.gst,
            'Total this invoice': data.total,
          }),
          renderColumns(
            renderStacked('Terms', `${data.termDays} days from date of invoice`),
            renderStacked('Bank', data.bank),
            renderStacked('BSB', data.bsb),
            renderStacked('Account', groupDigits(data.account, 3)),
          ),
          '<small>Copyright in all drawings remains with the designer. Work may be suspended while fees are overdue.</small>',
          footer,
        ],
      ],
    };
  },
};
