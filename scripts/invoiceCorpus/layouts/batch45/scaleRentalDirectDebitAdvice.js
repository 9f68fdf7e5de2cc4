const { formatMoney, formatNumber, renderTable } = require('../../markup');

module.exports = {
  trade: 'Weighing Systems',
  build: (data) => {
    const invoiceNumber = `RA${data.drawDigits(4)}-0${data.drawInteger(11, 48)}`;
    const rental = data.drawInteger(80, 190) * 100;
    const charges = {
      'Label printing scale 15 kg, counter 1': rental,
      'Label printing scale 15 kg, counter 2': rental,
      'Overhead rail scale 300 kg': 9500,
      'Trade verification plan': 2800,
    };
    const subtotal = rental * 2 + 12300;
    const amountCents = subtotal + subtotal / 10;
    const rows = Object.entries(charges).map(([name, cents]) => [
      name,
      `S/N ${data.drawDigits(7)}`,
      formatNumber(cents),
      formatNumber(cents / 10),
      formatNumber(cents + cents / 10),
    ]);
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.holdingCompany],
        amountCents,
        gstCents: subtotal / 10,
        bsb: null,
        accountNumber: null,
      },
      style: 'font:9pt DejaVu Serif',
      pages: [
        [
          `<div style="display:flex;gap:9mm;height:100%"><div style="flex:0 0 44mm;background:#e9ece6;padding:6mm 4mm;font-size:8pt"><h2>${data.name}</h2>
      <p>${data.street}<br>${data.suburb}<br>${data.phone}</p><p><b>Agreement</b><br>${invoiceNumber.split('-')[0]}</p><p><b>Tax invoice identifier</b><br>${invoiceNumber}</p>
      <p><b>Produced</b><br>${data.formatIssued('dd MMM yyyy')}</p><p><b>Drawing date</b><br>${data.formatDue('dd MMM yyyy')}</p><p><b>Agreement expires</b><br>${data.formatOffset(540, 'dd MMM yyyy')}</p></div>
      <div style="flex:1"><h2>Periodic Rental Tax Invoice</h2><p>Hirer: ${data.payer.name}<br>ABN ${data.payer.abn}<br>${data.payer.address}</p>`,
          renderTable(
            'lined figures',
            ['Equipment', 'Asset', 'Rental', 'GST', 'Gross'],
            [
              ...rows,
              [
                '<b>Instalment</b>',
                '',
                ...[subtotal, subtotal / 10, amountCents].map(
                  (cents) => `<b>${formatNumber(cents)}</b>`,
                ),
              ],
            ],
          ),
          `<p style="border:2px solid;padding:10px">No action is needed. We will draw <b>${formatMoney(amountCents)}</b> on the drawing date from your nominated account, BSB ${data.bsb}, account ending ${data.account.slice(-3)}, under Direct Debit User ID ${data.drawDigits(6)}.</p>
      <p>A dishonour fee of $27.50 applies to returned drawings. Equipment remains the property of the owner and must be kept insured.</p>
      <p style="margin-top:70mm"><small>The owner is ${data.holdingCompany} ABN ${data.abn}, trading as ${data.name}.</small></p></div></div>`,
        ],
      ],
    };
  },
};
