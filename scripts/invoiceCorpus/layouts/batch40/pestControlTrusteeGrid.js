const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderColumns,
  renderFooter,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

const ITEM_NAMES = [
  'Cabins 1-12 general spray',
  'Rodent station refill',
  'Camp kitchen gel treatment',
  'Termite monitor check',
  'Wasp nest removal',
];

module.exports = {
  trade: 'Pest Management',
  build: (data) => {
    const trustName = `${data.person.split(' ').at(-1)} Family Trust`;
    const legalName = `${data.holdingCompany} ATF ${trustName}`;
    const rows = data.items.map((item, index) => [
      ITEM_NAMES[index],
      data.formatOffset(-index - 1, 'd/M/yy'),
      item.quantity,
      formatNumber(item.price),
      formatNumber(item.gst),
      formatNumber(item.amount),
    ]);
    return {
      expected: {
        invoiceNumber: data.serial,
        supplierName: [data.name, data.holdingCompany, trustName, legalName],
      },
      style: 'font:9pt DejaVu Sans',
      pages: [
        [
          renderColumns(
            `<h2>${data.name}</h2>${legalName}<br>${data.street}<br>${data.suburb}<br>PMT Licence ${data.drawDigits(7)}`,
            `<h1 style="text-align:right">Tax Invoice</h1>${renderStrip({ Date: data.formatIssued(), 'Tax Inv. #': data.serial }, 'grid centred')}`,
          ),
          `<table class="grid" style="width:85mm"><tr><th>Tax Invoice To</th></tr><tr><td>${data.payer.name}<br>${data.payer.address}</td></tr></table>`,
          `<table class="table grid centred"><tr><th>Cust. ABN</th><th>P.O. No.</th><th>Terms</th><th>Rep</th><th>Account #</th></tr>
            <tr><td>${data.payer.abn}</td><td>${data.drawDigits(4)}</td><td>Net ${data.termDays}</td><td>KW</td><td>${data.customerNumber}</td></tr></table>`,
          renderBlock(
            'height:90mm',
            renderTable(
              'grid figures',
              ['Description', 'Serviced', 'Qty', 'Rate', 'Tax Amt', 'Amount'],
              rows,
            ),
          ),
          renderColumns(
            `<b>Tax Summary</b><br>GST ${formatNumber(data.gst)};<p>Next treatment is due ${data.formatOffset(90)}.</p>`,
            renderTotals(
              {
                Subtotal: data.subtotal,
                Tax: data.gst,
                'Payments/Credits': 0,
                'Balance Payable': data.total,
              },
              formatMoney,
              'grid',
            ),
          ),
          renderFooter(
            `<table class="table grid centred"><tr><th>Phone #</th><th>Company ABN</th><th>Bank</th><th>B.S.B.</th><th>Bank Acct #</th></tr>
            <tr><td>${data.phone}</td><td>${data.abn}</td><td>${data.bank}</td><td>${data.bsb}</td><td>${data.account}</td></tr></table>`,
          ),
        ],
      ],
    };
  },
};
