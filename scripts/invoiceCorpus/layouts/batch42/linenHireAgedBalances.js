const {
  formatMoney,
  formatNumber,
  renderColumns,
  renderSlip,
  renderTable,
} = require('../../markup');

const PRODUCTS = {
  'Sheet Queen White': 168,
  'Sheet Single White': 132,
  Pillowcase: 54,
  'Bath Towel': 96,
  'Hand Towel': 47,
  'Face Washer': 31,
  'Bath Mat': 72,
  'Tea Towel': 36,
  'Quilt Cover Queen': 345,
};

module.exports = {
  trade: 'Linen Service',
  build: (data) => {
    const invoiceNumber = `LS${data.serial}7`;
    const lines = Object.entries(PRODUCTS).map(([name, price]) => {
      const counts = [12, 9, 14].map((maximum) => data.drawInteger(2, maximum) * 10);
      const quantity = counts[0] + counts[1] + counts[2];
      const prices = [(price / 100).toFixed(4), formatNumber(quantity * price)];
      return { amount: quantity * price, cells: [name, ...counts, quantity, ...prices] };
    });
    const subtotal = lines.reduce((sum, line) => sum + line.amount, 0);
    const levy = Math.round(subtotal * 0.035);
    const gstCents = Math.round((subtotal + levy) / 10);
    const amountCents = subtotal + levy + gstCents;
    const deliveryHeadings = [-6, -4, -2].map(
      (dayCount) => `${data.formatOffset(dayCount, 'dd/MM')}<br>D${data.drawDigits(6)}`,
    );
    const supplierName = [data.name, data.holdingCompany];
    return {
      expected: { invoiceNumber, amountCents, gstCents, supplierName },
      style: 'font:8.5pt Liberation Sans;--accent:#14594a',
      pages: [
        [
          `<div style="background:var(--accent);color:#fff;padding:14px 18px"><span style="font-size:19pt">${data.name}</span><b style="float:right;font-size:13pt">WEEKLY TAX INVOICE</b><br>A division of ${data.holdingCompany} ABN ${data.abn}</div>`,
          renderColumns(
            `<p style="text-transform:uppercase">Accounts payable<br>${data.payer.name}<br>${data.payer.address}</p>`,
            `<table class="grid"><tr><td>Account No</td><td>${data.customerNumber}</td></tr><tr><td>Invoice No</td><td>${invoiceNumber}</td></tr>
            <tr><td>Week Ending</td><td>${data.formatOffset(-1)}</td></tr><tr><td>Invoice Date</td><td>${data.formatIssued()}</td></tr><tr><td>Route</td><td>R07 / Stop 18</td></tr></table>`,
          ),
          renderTable(
            'figures grid shaded',
            ['Article', ...deliveryHeadings, 'Total Qty', 'Rate', 'Charge'],
            lines.map((line) => line.cells),
          ),
          `<table class="figures totals"><tr><td>Hire &amp; laundering</td><td>${formatMoney(subtotal)}</td></tr><tr><td>Energy surcharge 3.5%</td><td>${formatMoney(levy)}</td></tr>
          <tr><td>GST</td><td>${formatMoney(gstCents)}</td></tr><tr><td>Total this invoice</td><td>${formatMoney(amountCents)}</td></tr></table>`,
          '<p>Linen remains the property of the company. Lost or stained stock is charged at replacement cost. Account position below is for information only; please pay on invoice.</p>',
          `<table class="table grid centred"><tr><th>90+ Days</th><th>60 Days</th><th>30 Days</th><th>Current</th><th>Account Balance</th></tr>
          <tr><td>0.00</td><td>0.00</td><td>${formatNumber(data.previous)}</td><td>${formatNumber(amountCents)}</td><td>${formatNumber(amountCents + data.previous)}</td></tr></table>`,
          renderSlip(
            '<b>REMITTANCE ADVICE</b>',
            `<table class="table lined"><tr><th>Account</th><th>Invoice</th><th>Pay By</th><th>Amount</th></tr>
            <tr><td>${data.customerNumber}</td><td>${invoiceNumber}</td><td>${data.formatDue()}</td><td>${formatMoney(amountCents)}</td></tr></table>`,
            renderColumns(
              `<b>EFT</b> ${data.holdingCompany}<br>BSB ${data.bsb} Account ${data.account}`,
              `<b>BPAY</b> Biller Code ${data.drawDigits(6)}<br>Ref ${data.customerNumber}4`,
              `<b>Enquiries</b><br>${data.phone}`,
            ),
          ),
        ],
      ],
    };
  },
};
