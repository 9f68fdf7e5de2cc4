const {
  formatNumber,
  renderBox,
  renderColumns,
  renderTable,
  renderTotals,
} = require('../../markup');

const ITEM_NAMES = ['Paracetamol', 'Cetirizine', 'Ibuprofen', 'Loperamide', 'Loratadine'];

module.exports = {
  trade: 'Generics Australia',
  build: (data) => {
    const invoiceNumber = `90${data.drawDigits(8)}`;
    const rebateCents = Math.round(data.subtotal * 0.12);
    const netCents = data.subtotal - rebateCents;
    const gstCents = Math.round(netCents / 10);
    const amountCents = netCents + gstCents;
    const rows = data.items.map((item, index) => [
      `0000${index + 1}0 &nbsp; ${ITEM_NAMES[index]} tabs 20s x24<br><small>Batch ${data.drawDigits(6)} Exp. ${data.formatOffset(700, 'MM.yyyy')}</small>`,
      `${item.quantity} CS`,
      formatNumber(item.price),
      formatNumber(item.amount),
    ]);
    const footer = `<small style="position:absolute;bottom:0;width:100%;border-top:1px solid">${data.company} · ${data.street}, ${data.suburb} · GST Reg. No. (ABN) ${data.abn}</small>`;
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:10.5pt Liberation Sans Narrow',
      pages: [
        [
          `<h1 style="color:#b3123b;text-align:right">${data.name.toLowerCase()}</h1>`,
          renderColumns(
            `<small>Bill-to party</small><br>${data.payer.name}<br>${data.payer.address}<p>Your tax no. ${data.payer.abn}</p>`,
            renderBox(
              '<h2>Tax Invoice</h2>',
              `<table><tr><td>Billing doc. / Date</td><td>${invoiceNumber} / ${data.formatIssued('dd.MM.yyyy')}</td></tr>
              <tr><td>Delivery / Date</td><td>80${data.drawDigits(6)} / ${data.formatOffset(-1, 'dd.MM.yyyy')}</td></tr>
              <tr><td>Sales order / Date</td><td>${data.drawDigits(7)} / ${data.formatOffset(-3, 'dd.MM.yyyy')}</td></tr>
              <tr><td>Payer account</td><td>${data.customerNumber}</td></tr>
              <tr><td>Currency</td><td>AUD</td></tr></table>`,
            ),
          ),
          '<p>Incoterms: DAP Pyrmont &nbsp; Gross weight: 18.400 KG</p>',
          renderTable('figures lined', ['Item / Material', 'Quantity', 'Price', 'Value'], rows),
          `<p style="text-align:right">Carry-over ${formatNumber(data.subtotal)}<br>Page 1 of 2</p>`,
          footer,
        ],
        [
          renderColumns(
            data.payer.name,
            `Doc. no./Date<br>${invoiceNumber} / ${data.formatIssued('dd.MM.yyyy')}`,
            'Page 2 of 2',
          ),
          '<hr>',
          renderTotals(
            {
              'Items total': data.subtotal,
              'Banner group allowance 12.000 %': `${formatNumber(rebateCents)}-`,
              'Net value': netCents,
              'Output tax 10.000 %': gstCents,
              'Final amount': amountCents,
            },
            formatNumber,
          ),
          `<p><b>Terms of payment</b><br>Up to ${data.formatDue('dd.MM.yyyy')} without deduction</p>`,
          `<table><tr><td>House bank</td><td>${data.bank}</td></tr>
              <tr><td>Bank key (BSB)</td><td>${data.bsb.replace('-', '')}</td></tr>
              <tr><td>Bank acct</td><td>${data.account}</td></tr>
              <tr><td>Payment reference</td><td>${data.customerNumber}</td></tr></table>`,
          '<p>Short-dated stock must be reported within 5 working days of delivery.</p>',
          footer,
        ],
      ],
    };
  },
};
