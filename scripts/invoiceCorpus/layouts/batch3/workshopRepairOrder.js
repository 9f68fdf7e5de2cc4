const {
  formatNumber,
  renderBox,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderStrip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Automotive',
  build: (data) => ({
    expected: {
      supplierName: [data.name, data.holdingCompany],
      invoiceNumber: `R${data.serial}`,
      amountCents: Math.round(data.total / 5) * 5,
    },
    style: 'font:9pt Nimbus Sans Narrow;--accent:#444',
    pages: [
      [
        renderColumns(
          renderLines(
            `<h1>${data.name}</h1>`,
            `${data.holdingCompany} T/As ${data.name}`,
            `MVRL ${data.drawDigits(5)} &nbsp; ABN ${data.abn}`,
            `Ph ${data.phone.slice(5)} Fax 5550 ${data.drawDigits(4)}`,
          ),
          renderBox('<h2>TAX INVOICE</h2>', `No: R${data.serial}`),
        ),
        renderStrip(
          {
            Customer: data.payer.name,
            'Account No': data.customerNumber,
            Date: data.formatIssued(),
            'Payment Due': data.formatDue(),
          },
          'banded',
        ),
        renderStrip(
          {
            Rego: `CX${data.drawDigits(2)}QP`,
            Make: 'Toyota HiAce',
            Odometer: `184 ${data.drawDigits(3)}`,
            'Next Service Due': data.formatOffset(180),
            'Rego Due': data.formatOffset(60),
          },
          'banded',
        ),
        renderItems(data.items, 'banded'),
        renderFooter(
          renderColumns(
            renderBox(
              'Direct credit',
              `${data.bank} &nbsp; ${data.bsb} &nbsp; ${data.account}`,
              'Parts and labour carry a 90 day warranty',
            ),
            renderTotals(
              {
                'Parts total': data.subtotal - data.items[0].amount,
                'Labour total': data.items[0].amount,
                GST: data.gst,
                Rounding: ((Math.round(data.total / 5) * 5 - data.total) / 100).toFixed(2),
                'Inv. total': Math.round(data.total / 5) * 5,
              },
              formatNumber,
              'grid',
            ),
          ),
        ),
      ],
    ],
  }),
};
