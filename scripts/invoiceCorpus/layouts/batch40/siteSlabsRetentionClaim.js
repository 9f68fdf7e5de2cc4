const { formatMoney, renderColumns } = require('../../markup');

module.exports = {
  trade: 'Concreting',
  build: (data) => {
    const invoiceNumber = `${data.serial.slice(0, 3)}B`;
    const slabCount = data.drawInteger(3, 8);
    const workCents = slabCount * 218000 + 96000;
    const retentionCents = workCents / 20;
    const netCents = workCents - retentionCents;
    const gstCents = netCents / 10;
    const amountCents = netCents + gstCents;
    const renderLeader = (label, value) =>
      `<div style="display:flex;margin:5px 0">${label}<span style="flex:1;border-bottom:1px dotted;margin:0 4px 4px"></span>${value}</div>`;
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:11pt C059',
      pages: [
        [
          '<h2><u>TAX INVOICE - PROGRESS CLAIM 2</u></h2>',
          renderColumns(
            `TO: ${data.payer.name}<br>${data.payer.address}`,
            `Our Inv: ${invoiceNumber}<br>Dated: ${data.formatIssued('d/M/yyyy')}<br>As per quote ${data.drawDigits(3)}`,
          ),
          '<p><b>JOB: New drive-through van sites, river end</b><br>Agreed price $34,800.00 plus GST. Claim 1 ($6,540.00) has been paid.</p>',
          renderLeader(
            `Box, mesh and pour ${slabCount} annexe slabs @ $2,180`,
            formatMoney(slabCount * 218000),
          ),
          renderLeader('Line pump hire', '$960.00'),
          '<br>',
          renderLeader('Value of work this stage', formatMoney(workCents)),
          renderLeader('Less 5% held till completion', `(${formatMoney(retentionCents)})`),
          renderLeader('Nett', formatMoney(netCents)),
          renderLeader('Goods &amp; Services Tax', formatMoney(gstCents)),
          renderLeader('<b>NOW CLAIMED</b>', `<b>${formatMoney(amountCents)}</b>`),
          `<p>Strictly ${data.termDays} days from above date. Keep vans off the slabs for 28 days.</p>`,
          `<p>Cheques made out to ${data.company}, ${data.street}, ${data.suburb}<br>or direct deposit ${data.bank} B.S.B ${data.bsb} A/C No ${data.account}</p>`,
          `<p>Any queries ring ${data.person.split(' ')[0]} on ${data.mobile}<br>Lic ${data.drawDigits(6)}C &nbsp; A.B.N. ${data.abn}</p>`,
          '<small>This is a payment claim made under the Building and Construction Industry Security of Payment Act 1999 (NSW).</small>',
        ],
      ],
    };
  },
};
