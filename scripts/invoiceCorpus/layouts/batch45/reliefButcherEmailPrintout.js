const { renderPairs } = require('../../markup');

module.exports = {
  trade: 'Relief Butchering',
  build: (data) => {
    const hours = [data.drawInteger(7, 10), data.drawInteger(7, 10), data.drawInteger(5, 8)];
    const amountCents = hours.reduce((sum, hourCount) => sum + hourCount * 5200, 0);
    const initials = data.person.replace(/[^A-Z]/g, '');
    const invoiceNumber = `${initials}0${data.serial.slice(0, 2)}`;
    const shifts = ['breaking and boning', 'sausages and mince', 'counter and clean down'].map(
      (task, index) => `${data.formatOffset(index - 3, 'EEE d/M')} - ${task} - ${hours[index]}hrs`,
    );
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.person],
        amountCents: amountCents - 20000,
        gstCents: [0, null],
        dueDate: data.formatOffset(5, 'yyyy-MM-dd'),
      },
      style: 'font:10pt/1.5 DejaVu Sans',
      pages: [
        [
          `<small>${data.formatOffset(1)}, 07:14 <span style="margin-left:40mm">Mail - Accounts - Inbox</span></small>
      <h2 style="margin-top:10mm">my invoice for the 3 days</h2><hr>`,
          renderPairs({
            '<b>From</b>': `${data.person} &lt;${initials.toLowerCase()}.butcher@mail.example&gt;`,
            '<b>Sent</b>': data.formatIssued("EEE d MMM yyyy '6:52 PM'"),
            '<b>To</b>': data.payer.name,
          }),
          `<hr><p>Hi, printer is playing up so hope this will do for the bookkeeper.</p>
      <p>Invoice ref ${invoiceNumber}<br>Abn ${data.abn.replace(/ /g, '')}<br>For ${data.payer.name}, ${data.payer.address.replace('<br>', ' ')}</p>
      <p>${shifts.join('<br>')}</p>
      <p>${amountCents / 5200}hrs x $52 = $${amountCents / 100} (no gst)<br>minus $200 cash you gave me on the first day<br>Still owing $${(amountCents - 20000) / 100}</p>
      <p>Can you put it through by ${data.formatOffset(5, 'EEEE d MMMM')} please</p>
      <p>${data.bank}<br>Bsb ${data.bsb.replace('-', '')}<br>Acc ${data.account}<br>or payid ${data.mobile}</p>
      <p>Cheers<br>${data.person}</p><p class="muted">Sent from my phone</p>`,
        ],
      ],
    };
  },
};
