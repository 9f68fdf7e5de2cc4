const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderPairs,
  renderTable,
  renderTotals,
} = require('../../markup');

const SERVICES = [
  'Preparation of the financial statements and company income tax return, including the depreciation schedule for the room refurbishment.',
  'Review and lodgement of the quarterly Business Activity Statement, including reconciliation of booking agent commissions.',
  'Advice on the turnover rent clause of the motel lease, and telephone attendances on the lessor’s agent.',
];

module.exports = {
  trade: 'Partners',
  build: (data) => {
    const invoiceNumber = `F${data.serial}`;
    const fees = [
      data.drawInteger(48, 84) * 5000,
      data.drawInteger(7, 14) * 5000,
      data.drawInteger(6, 18) * 5000,
    ];
    const subtotal = fees[0] + fees[1] + fees[2];
    const gstCents = subtotal / 10;
    const amountCents = subtotal + gstCents + 32900;
    const trust = `${data.brand} Practice Trust`;
    const legalName = `${data.holdingCompany} ATF ${trust}`;
    const supplierName = [data.name, data.holdingCompany, legalName, trust];
    const letterhead = `<div style="text-align:center;color:#5a1f2b;margin-bottom:44px"><div style="font-size:23pt">${data.name}</div>Chartered Accountants &amp; Business Advisers</div>`;
    const footer = `<div style="position:absolute;bottom:0;width:100%;text-align:center;font-size:8.4pt">${legalName} trading as ${data.name} | ABN ${data.abn}<br>${data.street}, ${data.suburb} | ${data.phone}<br>Liability limited by a scheme approved under Professional Standards Legislation.</div>`;
    const rows = SERVICES.map((service, index) => [
      `<div style="margin:0 50px 12px 0">${service}</div>`,
      formatNumber(fees[index]),
    ]);
    return {
      expected: { invoiceNumber, amountCents, gstCents, supplierName },
      style: 'font:10.5pt/1.45 C059',
      pages: [
        [
          letterhead,
          renderColumns(
            `The Directors<br>${data.payer.name}<br>${data.payer.address}`,
            `${data.formatIssued('d MMMM yyyy')}<br>Client code: HARB0021<br>Fee note no. ${invoiceNumber}`,
          ),
          `<h3 style="text-align:center;margin:30px">TAX INVOICE<br>MEMORANDUM OF FEES</h3>To our professional services for the period ended ${data.formatOffset(-5, 'd MMMM yyyy')}:`,
          renderTable('figures', ['', '$'], rows),
          renderTotals(
            {
              'Our fee': subtotal,
              'Add: Goods and Services Tax': gstCents,
              'Disbursement: ASIC annual review fee (GST free)': 32900,
              'Total payable': formatMoney(amountCents),
            },
            formatNumber,
            'lined',
          ),
          '<p><i>Please see overleaf for terms and payment options.</i></p>',
          footer,
        ],
        [
          letterhead,
          `<h3>Terms and payment options</h3><p>This account falls due on ${data.formatDue('d MMMM yyyy')}. Interest of 1.5% per month may be charged on overdue amounts. Funds may be transferred to our general account with ${data.bank} (BSB ${data.bsb}, Account No. ${data.account}), quoting HARB0021. Please do not pay tax liabilities to this account.</p><p>We will never advise a change of bank details by email.</p><hr style="margin-top:60px"><h3>Remittance advice</h3>`,
          renderPairs({
            Client: data.payer.name,
            'Fee note': invoiceNumber,
            Amount: formatMoney(amountCents),
            'Card number': '____ ____ ____ ____',
            Expiry: '__ / __',
            Signature: '____________________',
          }),
          footer,
        ],
      ],
    };
  },
};
