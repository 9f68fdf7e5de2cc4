const { formatMoney, renderTable, renderTotals } = require('../../markup');

const PRODUCTS = [
  '440W N-type module, black frame',
  'Rail 4400mm mill finish',
  'Smart meter 3 phase',
  'Tin roof interface kit',
  'DC isolator 1200V 32A',
];

module.exports = {
  trade: 'Solar Distribution',
  build: (data) => {
    const freight = 8500;
    const gst = data.gst + freight / 10;
    const total = data.subtotal + freight + gst;
    const deposit = Math.round(total / 5);
    const invoiceNumber = `AUSI${data.serial}2`;
    const renderPageFooter = (pageNumber) =>
      `<div style="position:absolute;bottom:0;width:100%">${invoiceNumber}<span style="float:right">${pageNumber} of 2</span></div>`;
    return {
      expected: { invoiceNumber, gstCents: gst, amountCents: total - deposit },
      style: 'font-size:9pt',
      pages: [
        [
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><h3>${data.company}</h3>${data.street}<br>${data.suburb}<br>Australia<br>ABN # ${data.abn.replace(/ /g, '')}</div>
          <div style="text-align:right"><span style="font-size:28pt">Tax Invoice</span><br>
            <span style="font-size:16pt">#${invoiceNumber}</span><br>${data.formatIssued('d/M/yyyy')}</div></div>`,
          `<div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
          <div><b>Bill To</b><br>${data.payer.name}<br>${data.payer.address}</div>
          <div><b>Ship To</b><br>Warehouse, rear dock<br>${data.payer.address}</div>
          <div style="background:#e3e3e3;padding:12px;width:240px"><b>TOTAL</b>
            <div style="text-align:right"><span style="font-size:26pt">${formatMoney(total)}</span><br>
              <b>Due Date:</b> ${data.formatDue('d/M/yyyy')}</div></div></div>`,
          `<table class="table shaded"><tr><th>Terms<th>PO #<th>Created From<th>Sales Rep<th>Tracking #
          <tr><td>Net ${data.termDays}<td>${data.drawDigits(5)}<td>Sales Order #SO${data.drawDigits(6)}
          <td>${data.person}<td>CPX${data.drawDigits(9)}</table>`,
          renderTable(
            'shaded lined',
            ['Quantity', 'Item', 'Rate', 'Tax Amt', 'Amount', 'Gross Amt'],
            data.items.map((item, index) => [
              item.quantity,
              `<b>PV-${data.drawDigits(5)}</b><br>${PRODUCTS[index]}`,
              formatMoney(item.price),
              formatMoney(item.gst),
              formatMoney(item.amount),
              formatMoney(item.amount + item.gst),
            ]),
          ),
          renderTotals({
            Subtotal: data.subtotal,
            'Shipping Cost': freight,
            'Tax Total (10%)': gst,
            Total: total,
            'Deposit Applied': `(${formatMoney(deposit)})`,
            'Amount Remaining': total - deposit,
          }),
          renderPageFooter(1),
        ],
        [
          '<h3>Serial numbers</h3>',
          renderTable(
            'lined',
            ['Item', 'Serial / Lot'],
            Array.from({ length: data.items[0].quantity }, () => [
              PRODUCTS[0],
              `LR${data.drawDigits(14)}`,
            ]),
          ),
          '<h3>Payment</h3>',
          `<p>Please transfer the amount remaining to our ${data.bank} account, BSB ${data.bsb.replace('-', ' ')}, account number ${data.account}, quoting customer ID C${data.customerNumber}. We will never advise a change of bank details by email. If in doubt call us on ${data.phone}.</p>`,
          '<h3>Conditions of sale</h3><p>Inspect all pallets before signing. Transit damage must be noted on the consignment note and reported within 48 hours. We retain a purchase money security interest in the goods under the Personal Property Securities Act 2009 (Cth). Overdue accounts are placed on stop supply.</p>',
          renderPageFooter(2),
        ],
      ],
    };
  },
};
