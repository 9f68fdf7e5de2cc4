const { formatNumber } = require('../../markup');

module.exports = {
  trade: 'Bakery',
  build: (data) => {
    const alignRight = (label, cents) => `${label.padStart(58)}${formatNumber(cents).padStart(14)}`;
    const lines = [
      `${data.company.toUpperCase().padEnd(48)}T A X   I N V O I C E`,
      `A.B.N. ${data.abn}`.padEnd(48) + `NUMBER   ${data.serial}7`,
      `TEL ${data.phone}`.padEnd(48) + `DATE     ${data.formatIssued('ddMMMyy').toUpperCase()}`,
      '',
      `CUST ${data.customerNumber}  ${data.payer.name.toUpperCase()}`,
      '='.repeat(72),
      ...data.items.map(
        (item) =>
          `${data.drawDigits(5)} ${item.name.toUpperCase().padEnd(34)}${String(item.quantity).padStart(6)}${formatNumber(item.price).padStart(12)}${formatNumber(item.amount).padStart(14)}`,
      ),
      '='.repeat(72),
      alignRight('GOODS VALUE', data.subtotal),
      alignRight('GST AMT', data.gst),
      alignRight('** INVOICE TOTAL **', data.total),
      '',
      `TERMS ${data.termDays} DAYS FROM INVOICE. E&OE.`,
      `DIRECT CREDIT TO BSB ${data.bsb.replace('-', '')} ACCT ${data.account}`,
    ];
    return {
      expected: { invoiceNumber: `${data.serial}7` },
      pages: [[`<pre style="font:10pt Nimbus Mono PS">${lines.join('\n')}</pre>`]],
    };
  },
};
