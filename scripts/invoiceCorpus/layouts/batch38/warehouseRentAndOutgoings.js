const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderPairs,
  renderRight,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Commercial Realty',
  build: (data) => {
    const rent = data.drawInteger(240, 520) * 1000;
    const outgoings = data.drawInteger(3000, 7000) * 10;
    const water = data.drawInteger(3000, 12000);
    const credit = data.drawInteger(5, 20) * 1000;
    const gst = (rent + outgoings) / 10;
    const total = gst * 11 + water;
    const ownerAbn = data.drawAbn();
    const period = `${data.formatDue('dd/MM/yy')} to ${data.formatOffset(data.termDays + 29, 'dd/MM/yy')}`;
    const renderCharge = (code, description, amount, tax, paid) => [
      `${code} &nbsp; ${description}`,
      ...[amount, tax, paid, amount + tax - paid].map(formatMoney),
    ];
    return {
      // The agent issues the invoice for the owner, so either party is an acceptable supplier.
      expected: {
        invoiceNumber: data.serial,
        supplierName: [data.company, data.holdingCompany],
        supplierAbn: [data.abn, ownerAbn].map((abn) => abn.replace(/ /g, '')),
        amountCents: total - credit,
        gstCents: gst,
      },
      style: 'font:8.5pt/1.45 DejaVu Serif',
      pages: [
        [
          renderBlock(
            'border-left:14px solid #d4a017;padding-left:14px',
            `<h2>${data.company}</h2>`,
            `Licensed Real Estate Agent, Lic. ${data.drawDigits(7)}`,
            `${data.street}, ${data.suburb} (w) ${data.phone}`,
            `ABN: ${data.abn}`,
          ),
          renderColumns(
            renderBlock('margin:30px 40px', data.payer.name, data.payer.address),
            renderRight(
              '<h2>Tax Invoice</h2>',
              `Tax Invoice #: ${data.serial}`,
              `Printed: ${data.formatIssued()}`,
              `Tenant Ref: ${data.customerNumber}`,
            ),
          ),
          renderPairs({
            '<b>Premises</b>': 'Unit 7, 22 Industry Close (warehouse and 3 car spaces)',
            '<b>On behalf of</b>': `${data.holdingCompany} (Owner) ABN ${ownerAbn}`,
            '<b>Lease expiry</b>': data.formatOffset(540),
            '<b>Next CPI review</b>': data.formatOffset(175),
          }),
          renderTable(
            'figures lined shaded',
            ['Account / Description', 'Amount', 'GST', 'Received', 'Outstanding'],
            [
              renderCharge('100', `Rent ${period}`, rent, rent / 10, credit),
              renderCharge('210', 'Budgeted outgoings', outgoings, outgoings / 10, 0),
              renderCharge('340', 'Water usage (GST free)', water, 0, 0),
              renderCharge('', '<b>Totals</b>', rent + outgoings + water, gst, credit),
            ],
          ),
          renderRight(
            `<h3>Please pay ${formatMoney(total - credit)} on or before ${data.formatDue()}</h3>`,
          ),
          '<p>Rent is payable in advance. Interest is charged on late payments in accordance with your lease. Please allow three business days for funds to clear.</p>',
          `<div style="position:absolute;bottom:0;width:100%;border-top:1px dashed #333;padding-top:10px"><b>Payment details</b>
          ${renderStrip({ 'Account name': `${data.name} Trust A/c`, Bank: data.bank, BSB: data.bsb, 'Account no.': data.account, 'Your reference': data.customerNumber }, 'grid')}</div>`,
        ],
      ],
    };
  },
};
