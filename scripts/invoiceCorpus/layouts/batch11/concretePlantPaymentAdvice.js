const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderColumns,
  renderLines,
  renderPairs,
  renderSlip,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Premix',
  build: (data) => {
    const rate = data.drawInteger(235, 290) * 100;
    const volumes = Array.from({ length: 4 }, () => data.drawInteger(12, 32) * 2);
    const subtotal = volumes.reduce((sum, volume) => sum + (volume * rate) / 10, 0) + 10500;
    const gstCents = subtotal / 10;
    const amountCents = subtotal + gstCents;
    return {
      expected: {
        invoiceNumber: `CQ/${data.serial}`,
        amountCents,
        gstCents,
        dueDate: data.formatOffset(30, 'yyyy-MM-dd'),
        supplierName: [data.name, data.holdingCompany],
      },
      style: 'font:9pt Liberation Sans;--accent:#3d4a42',
      pages: [
        [
          renderBlock(
            'display:flex;justify-content:space-between;background:#f3c614;padding:14px',
            `<h1>${data.name}</h1>`,
            '<h2>Tax Invoice</h2>',
          ),
          renderColumns(
            renderBlock(
              'margin:10mm',
              `031-${data.drawDigits(4)} (0${data.drawDigits(4)})`,
              data.payer.name.toUpperCase(),
              data.payer.address.toUpperCase(),
            ),
            renderPairs(
              {
                'Account Number': data.customerNumber,
                'Document Number': `CQ/${data.serial}`,
                'Document Date': data.formatIssued(),
                'Customer ABN': data.payer.abn,
                'Credit Enquiries': `02 5550 ${data.drawDigits(4)}`,
              },
              'lined',
            ),
          ),
          '<b>Job 0012: COURTYARD SLAB, PYRMONT &nbsp; Plant: 2214</b>',
          renderTable(
            'banded',
            ['Del Date', 'Docket', 'Truck', 'Product', 'Qty', 'Rate', 'Excl GST'],
            [
              ...volumes.map((volume) => [
                data.formatOffset(-2, 'dd/MM'),
                data.drawDigits(8),
                data.drawDigits(3),
                'N25 20MM 100 SLUMP',
                `${(volume / 10).toFixed(2)} M3`,
                formatNumber(rate),
                formatNumber((volume * rate) / 10),
              ]),
              ['', '', '', 'WAITING TIME', '30 MIN', '3.50', '105.00'],
            ],
          ),
          renderTotals({
            'Job total excl GST': subtotal,
            'GST payable': gstCents,
            'Total incl GST': amountCents,
          }),
          `<p>A settlement discount of ${formatMoney(Math.round(amountCents * 0.025))} (2.5%) will be credited to your next statement if payment is received by ${data.formatOffset(7)}. Otherwise terms are net 30 days.</p>`,
          '<small>This is a payment claim made under the Building and Construction Industry Security of Payment Act 1999 (NSW).</small>',
          renderSlip(
            '<h3>Payment Advice</h3>',
            renderColumns(
              renderLines('<b>By EFT</b>', `BSB ${data.bsb}`, `Account Number ${data.account}`),
              renderLines(
                '<b>By mail</b>',
                `Cheques payable to ${data.holdingCompany}`,
                `Locked Bag 88, ${data.suburb}`,
              ),
            ),
            renderStrip(
              {
                'Account Number': data.customerNumber,
                Document: `CQ/${data.serial}`,
                'Pay By': data.formatOffset(30),
                Amount: formatMoney(amountCents),
              },
              'grid',
            ),
            `<small>${data.holdingCompany} ABN ${data.abn} trading as ${data.name}</small>`,
          ),
        ],
      ],
    };
  },
};
