const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderRight,
  renderStacked,
  renderTable,
  renderTotals,
} = require('../../markup');

const ITEM_NAMES = [
  'Power head 15A RCBO',
  'Sullage hose 10m roll',
  'Annexe matting 5m',
  'Site marker post, solar',
  'Backflow tap assembly',
];

module.exports = {
  trade: 'RV Wholesale',
  build: (data) => {
    const invoiceNumber = `PSI-0${data.serial}`;
    const depositCents = Math.min(data.deposit, data.subtotal);
    const amountCents = data.total - depositCents;
    const rows = data.items.map((item, index) => [
      `${data.drawDigits(6)} &nbsp; ${ITEM_NAMES[index]}`,
      item.quantity,
      'Each',
      formatNumber(item.price),
      '10',
      formatNumber(item.amount),
    ]);
    return {
      expected: { invoiceNumber, amountCents },
      style: 'font:8.5pt/1.4 DejaVu Sans;--accent:#3d5a2a',
      pages: [
        [
          `<h1 style="color:var(--accent);font-weight:400">Sales - Tax Invoice</h1>${data.formatIssued('d. MMMM yyyy')}<br>Page 1 / 1`,
          renderColumns(
            `${data.payer.name}<br>${data.payer.address}<br>Australia`,
            renderRight(`<b>${data.company}</b>`, data.street, data.suburb),
          ),
          `<table class="table"><tr><th>Bill-to Customer No.</th><th>External Document No.</th><th>Posted Invoice No.</th><th>Order No.</th></tr>
            <tr><td>C${data.customerNumber}</td><td>PARK-${data.drawDigits(3)}</td><td>${invoiceNumber}</td><td>SO-0${data.drawDigits(5)}</td></tr></table>`,
          `<table class="table"><tr><th>Posting Date</th><th>Shipment Date</th><th>Net Due Date</th><th>Customer ABN</th></tr>
            <tr><td>${data.formatIssued()}</td><td>${data.formatOffset(1)}</td><td>${data.formatDue()}</td><td>${data.payer.abn}</td></tr></table>`,
          renderTable(
            'figures banded',
            ['No. / Description', 'Quantity', 'Unit', 'Price Excl. GST', 'GST %', 'Line Amount'],
            rows,
          ),
          renderTotals(
            {
              'Total AUD Excl. GST': data.subtotal,
              '10% GST': data.gst,
              'Total AUD Incl. GST': data.total,
              'Prepayment Received': -depositCents,
              'Remaining Amount': amountCents,
            },
            formatNumber,
            'lined',
          ),
          '<p><b>GST Amount Specification</b></p>',
          `<table class="table lined figures"><tr><th>GST Identifier</th><th>GST %</th><th>GST Base</th><th>GST Amount</th></tr>
            <tr><td>GST10</td><td>10</td><td>${formatNumber(data.subtotal)}</td><td>${formatNumber(data.gst)}</td></tr></table>`,
          renderFooter(
            '<hr>',
            renderColumns(
              renderStacked('Phone No.', data.phone),
              renderStacked('ABN', data.abn),
              renderStacked('Bank', data.bank),
              renderStacked('Bank Branch No.', data.bsb),
              renderStacked('Bank Account No.', data.account),
            ),
          ),
        ],
      ],
    };
  },
};
