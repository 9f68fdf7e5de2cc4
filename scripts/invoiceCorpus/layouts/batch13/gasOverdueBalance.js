const {
  formatMoney,
  renderBlock,
  renderBox,
  renderColumns,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Gas',
  build: (data) => {
    const usage = data.drawInteger(9000, 24000);
    const usageCharge = Math.round(usage * 3.41);
    const gst = Math.round((usageCharge + 5978) / 10);
    const newCharges = usageCharge + 5978 + gst;
    const amountDue = newCharges + data.previous;
    const invoiceNumber = `G${data.drawDigits(8)}`;
    const renderTile = (label, value) =>
      renderBlock(
        'border:2px solid var(--accent);border-radius:10px;padding:10px;text-align:center;width:31mm',
        `<small>${label}</small>`,
        `<h2>${value}</h2>`,
      );
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.holdingCompany],
        amountCents: amountDue,
        gstCents: gst,
        bsb: null,
        accountNumber: null,
      },
      style: 'font:9pt/1.45 URW Gothic;--accent:#d9531e',
      pages: [
        [
          renderColumns(
            renderLines(
              '<h1>Natural gas account</h1>',
              `TAX INVOICE ${invoiceNumber} &nbsp;|&nbsp; Issued ${data.formatIssued('dd MMM yy')}`,
            ),
            renderRight(
              `<h2 style="color:var(--accent)">${data.name.toLowerCase()}</h2>`,
              'Customer care 1300 975 709',
              'Leaks 1800 975 710',
            ),
          ),
          renderColumns(
            renderLines(data.payer.name, data.payer.address),
            renderPairs({
              'Account no.': data.customerNumber,
              DPI: `524${data.drawDigits(8)}`,
              'Next read': data.formatOffset(58, 'dd MMM yy'),
            }),
          ),
          renderColumns(
            renderTile('Last bill', formatMoney(data.previous)),
            renderTile('− You paid', '$0.00'),
            renderTile('+ New charges', formatMoney(newCharges)),
            renderTile('= Total to pay', formatMoney(amountDue)),
          ),
          `<p style="background:#fdeee6;padding:10px"><b>Your account is overdue.</b> Please pay the outstanding ${formatMoney(data.previous)} immediately. Your new charges are due by <b>${data.formatDue('dd MMM yy')}</b>.</p>`,
          renderTable(
            'lined',
            ['Meter', 'Read type', 'Read date', 'Heating value', 'Pressure factor', 'MJ used'],
            [
              [
                `EC${data.drawDigits(6)}`,
                'Actual',
                data.formatOffset(-3, 'dd MMM yy'),
                '38.42',
                '1.0109',
                usage,
              ],
            ],
          ),
          renderTotals({
            [`Consumption ${usage} MJ @ 3.41c`]: usageCharge,
            'Service to property 61 days @ 98.00c': 5978,
            GST: gst,
            'New charges': newCharges,
          }),
          renderSlip(
            renderColumns(
              renderBox(
                '<b>BPAY</b>',
                `Biller Code: ${data.serial}`,
                `Ref: ${data.customerNumber}07`,
              ),
              renderLines(
                '<b>Mail</b>',
                'Send this slip with your cheque to',
                `Locked Bag 14, ${data.suburb}`,
              ),
              renderPairs(
                {
                  Overdue: formatMoney(data.previous),
                  'Current charges': formatMoney(newCharges),
                  '<b>Total amount due</b>': `<b>${formatMoney(amountDue)}</b>`,
                },
                'figures',
              ),
            ),
            `<small>${data.holdingCompany} (ABN ${data.abn}) trading as ${data.name}</small>`,
            `<p style="font:10pt DejaVu Sans Mono">+00${data.customerNumber}&gt; +001624+ &lt;${String(amountDue).padStart(10, '0')}&gt; +444+</p>`,
          ),
        ],
      ],
    };
  },
};
