const { renderBlock, renderCentred, renderFooter, renderPairs } = require('../../markup');

module.exports = {
  trade: 'Patch & Paint',
  build: (data) => {
    const subtotal = data.drawInteger(45, 160) * 1000;
    const total = subtotal + subtotal / 10;
    const invoiceNumber = String(data.drawInteger(210, 890));
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name, data.person],
        amountCents: total - 20000,
        gstCents: subtotal / 10,
      },
      style: 'font:10.5pt/1.4 Liberation Sans',
      pages: [
        [
          renderBlock(
            'border-bottom:4px solid #000;font-size:13pt',
            `<b>Accounts - ${data.payer.name}</b>`,
          ),
          renderPairs({
            '<b>From:</b>': `${data.person} &lt;${data.email}&gt;`,
            '<b>Sent:</b>': `${data.formatIssued('EEEE, d MMMM yyyy')} 7:42 PM`,
            '<b>To:</b>': 'Accounts',
            '<b>Subject:</b>': `Tax invoice ${invoiceNumber} - patching at 6/41 Miller St`,
          }),
          '<br><p>Hi Karen,</p><p>Invoice below for the patching after your boys did the rewire. Sorry no attachment, laptop is playing up.</p>',
          `<p>TAX INVOICE ${invoiceNumber}<br>${data.formatIssued('d.M.yy')}<br>For ${data.payer.name}, your job ${data.drawDigits(4)}</p>`,
          '<p>- fill and set wall chases in kitchen and hall<br>- patch 9 old downlight holes<br>- sand, seal and 2 coats ceiling white</p>',
          `<p>As quoted $${subtotal / 100}<br>Gst $${subtotal / 1000}<br>Total $${total / 100}</p>`,
          `<p>Dave already sent $200 for materials so that leaves <b>$${(total - 20000) / 100}</b> to pay. Due by ${data.formatDue('EEEE do MMMM')} please.</p>`,
          `<p>Same account as last time, ${data.bank} bsb ${data.bsb.replace('-', '')} acct ${data.account}</p>`,
          `<p>Thanks<br>${data.person}<br><b>${data.name}</b><br>ABN ${data.abn}<br>${data.mobile}</p><p>Sent from my phone</p>`,
          renderFooter(renderCentred('1')),
        ],
      ],
    };
  },
};
