const markup = require('../../markup');

const { formatMoney, formatNumber } = markup;

module.exports = {
  trade: 'Gases',
  build: (data) => {
    const invoiceNumber = `40${data.serial}${data.drawDigits(3)}`;
    const names = ['CO2 FOOD GRADE 22KG', 'CELLAR MIX 55 G', 'LPG 9KG', 'DELIVERY & HANDLING'];
    const amounts = [11840, 9670, 3890, 2450].map((price) => price * data.drawInteger(1, 4));
    const gasCents = amounts.reduce((sum, amount) => sum + amount);
    const rentalCents = data.drawInteger(5, 9) * 2180;
    const gstCents = (gasCents + rentalCents) / 10;
    const amountCents = gstCents * 11;
    const rows = amounts.map((amount, index) => [
      data.formatOffset(index * 6 - 25, 'dd.MM.yy'),
      `69${data.drawDigits(6)}`,
      names[index],
      formatNumber(amount),
      formatNumber(amount / 10),
    ]);
    const formatCharge = (cents) => [cents, cents / 10, (cents * 11) / 10].map(formatMoney);
    const header = `<div style="border-bottom:8px solid #c8102e;display:flex;justify-content:space-between"><h1>${data.name}</h1><h2>Tax Invoice</h2></div>`;
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:9pt Liberation Sans;--accent:#c8102e',
      pages: [
        [
          header,
          `<small>${data.company} ABN ${data.abn} | Emergency 24 hrs ${data.phone}</small>`,
          markup.renderColumns(
            `<p style="margin:40px">${data.payer.name}<br>${data.payer.address}</p>`,
            markup.renderPairs({
              'Account number': data.customerNumber,
              'Tax invoice number': invoiceNumber,
              'Invoice date': data.formatIssued('dd.MM.yyyy'),
              'Your ABN': data.payer.abn,
            }),
          ),
          markup.renderTable(
            'figures banded lined',
            ['Summary of charges', 'Excl. GST', 'GST', 'Incl. GST'],
            [
              ['Gas and delivery', ...formatCharge(gasCents)],
              ['Cylinder service charge', ...formatCharge(rentalCents)],
              ['<b>Total</b>', ...formatCharge(gasCents + rentalCents)],
            ],
          ),
          '<p><b>Is your cellar safe?</b> AS 5034 requires gas monitors to be tested regularly. Ask us about a site check.</p>',
          markup.renderSlip(
            '<h3>Remittance advice</h3>',
            markup.renderColumns(
              `<b>BPAY</b><br>Biller Code: ${data.drawDigits(4)}<br>Ref: ${data.customerNumber}12`,
              `<b>Electronic funds transfer</b><br>BSB ${data.bsb}<br>Bank account ${data.account}<br>Reference: your account number`,
              markup.renderPairs({
                Account: data.customerNumber,
                'Pay by': data.formatDue('dd.MM.yyyy'),
                'Amount payable': formatMoney(amountCents),
              }),
            ),
            `<tt>&lt;000${data.customerNumber}&gt; &lt;${invoiceNumber}&gt; &lt;${String(amountCents).padStart(10, '0')}&gt;</tt>`,
          ),
        ],
        [
          header,
          `<p>Transaction detail for account ${data.customerNumber}, page 2 of 2</p>`,
          markup.renderTable('banded', ['Date', 'Docket no.', 'Product', 'Net', 'GST'], rows),
          `<h3>Cylinder holdings</h3><p>${data.formatOffset(-30)} - ${data.formatIssued()}: ${rentalCents / 2180} beverage cylinders at 21.80 each, net ${formatNumber(rentalCents)}</p>`,
          '<small>Holdings are taken as correct unless disputed within 30 days. Lost cylinders are charged at replacement cost.</small>',
        ],
      ],
    };
  },
};
