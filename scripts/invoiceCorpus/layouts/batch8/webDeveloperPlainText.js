const { formatNumber } = require('../../markup');

module.exports = {
  trade: 'Digital',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.person],
      invoiceNumber: `${data.formatIssued('yyyyMMdd')}-01`,
    },
    style: 'font:10pt Liberation Mono',
    pages: [
      [
        `<pre style="font:inherit">TAX INVOICE ${data.formatIssued('yyyyMMdd')}-01
==========================

Seller : ${data.name}
ABN    : ${data.abn}
Buyer  : ${data.payer.name}
Date   : ${data.formatIssued('yyyy-MM-dd')}

| Task           | Cost (AUD) |
|----------------|------------|
| Online menu    | ${formatNumber(data.subtotal).padStart(10)} |
| GST (10%)      | ${formatNumber(data.gst).padStart(10)} |
| TOTAL          | ${formatNumber(data.total).padStart(10)} |

Payment
-------
Deadline : ${data.formatDue('yyyy-MM-dd')}
BSB      : ${data.bsb}
Account  : ${data.account}
PayID    : ${data.abn.replace(/ /g, '')}</pre>`,
      ],
    ],
  }),
};
