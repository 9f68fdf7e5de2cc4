const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderStrip,
  renderTable,
} = require('../../markup');

const DESTINATIONS = ['DUBBO', 'WAGGA WAGGA', 'ORANGE', 'TAMWORTH', 'ALBURY', 'NOWRA'];

module.exports = {
  trade: 'Freightlines',
  build: (data) => {
    const charges = Array.from({ length: 24 }, () => data.drawInteger(28, 190) * 100);
    const freight = charges.reduce((sum, charge) => sum + charge, 0);
    const levy = Math.round(freight * 0.18);
    const gstCents = Math.round((freight + levy) / 10);
    const amountCents = freight + levy + gstCents;
    const rows = charges.map((charge, index) => [
      data.formatOffset(Math.floor(index / 5) - 6, 'dd/MM'),
      `CN${data.drawDigits(7)}`,
      `INV ${data.drawDigits(4)}`,
      'PYRMONT',
      DESTINATIONS[index % 6],
      'GEN',
      data.drawInteger(1, 9),
      data.drawInteger(12, 480),
      `0.${data.drawDigits(3)}`,
      ...[charge, (charge * 18) / 100, (charge * 118) / 100].map(formatNumber),
    ]);
    const headings = [
      'Date',
      'Con Note',
      'Sender Ref',
      'From',
      'To',
      'Svc',
      'Items',
      'Kg',
      'Cubic',
      'Freight',
      'Fuel',
      'Total ex GST',
    ];
    const renderHeader = (pageNumber) =>
      renderColumns(
        renderLines(
          `<h2>${data.company}</h2>`,
          `ABN ${data.abn} | ${data.phone}`,
          `${data.street}, ${data.suburb}`,
        ),
        renderLines(data.payer.name, data.payer.address),
        renderPairs({
          'Tax Invoice': `F${data.serial}`,
          'Week Ending': data.formatIssued(),
          'Account Code': data.customerNumber,
          Page: `${pageNumber} / 2`,
        }),
      );
    return {
      expected: { invoiceNumber: `F${data.serial}`, amountCents, gstCents },
      size: [297, 210],
      style: 'font:8pt Liberation Sans',
      pages: [
        [
          renderHeader(1),
          renderTable('figures striped', headings, rows.slice(0, 20)),
          renderFooter(renderRight('Continued...')),
        ],
        [
          renderHeader(2),
          renderTable('figures striped', headings, rows.slice(20)),
          renderStrip(
            {
              Consignments: 24,
              Freight: formatMoney(freight),
              'Fuel Levy 18.00%': formatMoney(levy),
              'Sub Total': formatMoney(freight + levy),
              GST: formatMoney(gstCents),
              'Invoice Total': `<b>${formatMoney(amountCents)}</b>`,
            },
            'grid figures',
          ),
          `<p>Our terms are strictly ${data.termDays} days and this invoice must be settled by ${data.formatDue()}. Remit to ${data.bank}, BSB ${data.bsb}, account ${data.account}, quoting account code ${data.customerNumber}. Claims may not be offset against freight charges.</p>`,
          renderFooter(
            'WE ARE NOT COMMON CARRIERS. Insurance is the responsibility of the sender.',
          ),
        ],
      ],
    };
  },
};
