const { addMonths, endOfMonth, format } = require('date-fns');

const { formatNumber, renderFooter, renderTable, renderTotals } = require('../../markup');

const PRODUCTS = [
  'PERM COLOUR 6/0 60ML',
  'PERM COLOUR 7/43 60ML',
  'DEMI GLOSS 9/16 60ML',
  'OXYDANT 20VOL 1L',
  'LIGHTENER PWD 500G',
  'BOND SHMP 300ML',
  'TONER 10/81 60ML',
];

module.exports = {
  trade: 'Professional Australia',
  build: (data) => {
    const invoiceNumber = `90${data.drawDigits(8)}`;
    const dueDate = endOfMonth(addMonths(data.issueDate, 1));
    const items = PRODUCTS.map((name) => ({
      name,
      quantity: data.drawInteger(2, 18),
      price: data.drawInteger(11, 42) * 100,
    }));
    const gross = items.reduce((sum, item) => sum + item.quantity * item.price, 0);
    const [net, gstCents, amountCents] = [80, 8, 88].map((percent) => (gross * percent) / 100);
    const rows = items.map(({ name, quantity, price }, index) => [
      `0000${index + 1}0`,
      `${data.drawDigits(7)}<br>93${data.drawDigits(11)}`,
      `${name}<br>Salon partner discount 20.00-%`,
      `${quantity} PC`,
      formatNumber(price),
      formatNumber((quantity * price * 4) / 5),
    ]);
    const header = `<div style="font:22pt P052;letter-spacing:4px">${data.brand.toUpperCase()}</div><h2 style="text-align:right;border-bottom:2px solid">Tax Invoice</h2>`;
    const footer = renderFooter(
      `<hr><small>${data.company} &middot; ABN ${data.abn} &middot; ${data.street}, ${data.suburb} &middot; Salon care ${data.phone}</small>`,
    );
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        dueDate: format(dueDate, 'yyyy-MM-dd'),
        supplierName: [data.company, data.brand],
      },
      style: 'font:10pt Liberation Sans Narrow',
      pages: [
        [
          header,
          `<div style="display:flex;justify-content:space-between;margin:14px 0"><div><b>Bill-to party</b><br>${data.payer.name}<br>${data.payer.address}<br>Your ABN ${data.payer.abn}</div>
          <div style="border:1px solid;padding:8px;width:40%">Number / Date<br><b>${invoiceNumber} / ${data.formatIssued('dd.MM.yyyy')}</b><br>Delivery note no. / Date<br>80${data.drawDigits(8)} / ${data.formatOffset(-1, 'dd.MM.yyyy')}
          <br>Order number / Date<br>31${data.drawDigits(6)} / ${data.formatOffset(-3, 'dd.MM.yyyy')}<br>Payer account<br>${data.customerNumber}<br>Page 1 of 2</div></div>`,
          `<p>Terms of delivery: DAP Pyrmont &emsp; Currency: AUD &emsp; Business consultant: ${data.person}</p>`,
          renderTable(
            'lined shaded',
            ['Item', 'Material / EAN', 'Description', 'Qty', 'List price', 'Net value'],
            rows,
          ),
          renderTotals({ 'Carried forward': net }, formatNumber),
          footer,
        ],
        [
          `${header}<p>Doc. no./Date ${invoiceNumber} / ${data.formatIssued('dd.MM.yyyy')} &emsp; Page 2 of 2</p>`,
          `<table class="totals figures lined"><tr><td>Gross value<td>${formatNumber(gross)}<tr><td>Discounts<td>${formatNumber(gross - net)}-
          <tr><td>Items total<td>${formatNumber(net)}<tr><td>Output tax GST 10.000 %<td>${formatNumber(gstCents)}<tr><td>Final amount<td>${formatNumber(amountCents)}</table>`,
          `<p><b>Terms of payment</b> &emsp; 30 days from end of month<br>Up to ${format(dueDate, 'dd.MM.yyyy')} without deduction</p>
        <p><b>Bank details</b><br>${data.bank} Sydney, BSB ${data.bsb}, Account ${data.account}<br>Quote payer account ${data.customerNumber} on all remittances.</p>
        <small>For professional salon use only. Resale through online marketplaces is prohibited. Shortages must be reported within 48 hours. Title does not pass until all monies owing are paid.</small>`,
          footer,
        ],
      ],
    };
  },
};
