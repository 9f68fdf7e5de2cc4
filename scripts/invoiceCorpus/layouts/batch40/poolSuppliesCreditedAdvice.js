const {
  formatNumber,
  renderColumns,
  renderLines,
  renderPairs,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

const ITEM_NAMES = [
  'Liquid chlorine 200L',
  'Dry acid 25kg',
  'Stabiliser 10kg',
  'Filter glass 15kg',
  'Photometer reagents',
];

module.exports = {
  trade: 'Pool Supplies',
  build: (data) => {
    const invoiceNumber = `PS-${data.serial}`;
    const depositCents = Math.min(data.deposit, data.subtotal);
    const amountCents = data.total - depositCents;
    const rows = data.items.map((item, index) => [
      ITEM_NAMES[index],
      `${item.quantity}.00`,
      formatNumber(item.price),
      '10%',
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber, amountCents },
      style: 'font:9pt/1.4 Liberation Sans',
      pages: [
        [
          `<div style="text-align:right;font:bold 22pt URW Gothic;color:#0a93b8">${data.name}</div>`,
          renderColumns(
            `<h1 style="font-weight:400;width:75mm">TAX INVOICE</h1><p>${data.payer.name}<br>Attention: Park Office<br>${data.payer.address}<br>ABN: ${data.payer.abn}</p>`,
            `<b>Issued</b><br>${data.formatIssued('d MMM yyyy')}<p><b>Account Number</b><br>${data.customerNumber}</p><p><b>Our Invoice Ref</b><br>${invoiceNumber}</p><p><b>Reference</b><br>PO-${data.drawDigits(4)}</p><b>ABN</b><br>${data.abn}`,
            renderLines(data.company, data.street, data.suburb, 'AUSTRALIA'),
          ),
          renderTable(
            'figures lined',
            ['Description', 'Quantity', 'Unit Price', 'GST', 'Amount AUD'],
            rows,
          ),
          renderTotals(
            {
              Subtotal: data.subtotal,
              'TOTAL GST 10%': data.gst,
              'TOTAL AUD': data.total,
              'Less Amount Credited': depositCents,
              'LEFT TO PAY AUD': amountCents,
            },
            formatNumber,
          ),
          `<p><b>Payment expected: ${data.formatDue('d MMM yyyy')}</b><br>Drum deposits are credited when empties are collected.<br>EFT details (BSB / Acct): ${data.bsb} / ${data.account}</p>`,
          renderSlip(
            renderColumns(
              `<h1 style="font-weight:400">PAYMENT ADVICE</h1>To: ${data.company}<br>${data.street}<br>${data.suburb}`,
              renderPairs(
                {
                  Customer: data.payer.name,
                  'Account Number': data.customerNumber,
                  'Our Invoice Ref': invoiceNumber,
                  'Left to Pay': formatNumber(amountCents),
                  'Amount Enclosed': '',
                },
                'lined',
              ),
            ),
          ),
        ],
      ],
    };
  },
};
