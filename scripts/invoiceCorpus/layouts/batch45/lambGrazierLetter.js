const { formatMoney, renderRight } = require('../../markup');

module.exports = {
  trade: 'Pastoral Co',
  build: (data) => {
    const [headCount, weight] = [data.drawInteger(10, 12), data.drawInteger(230, 280)];
    const amountCents = weight * 920 + 13200;
    const invoiceNumber = data.serial.slice(0, 3);
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name],
        amountCents,
        gstCents: 1200,
        dueDate: data.formatOffset(10, 'yyyy-MM-dd'),
      },
      style: 'font:12pt/1.5 P052;padding:0 10mm',
      pages: [
        [
          renderRight(
            '"Glenview"',
            data.street,
            data.suburb,
            `PIC N${data.drawDigits(7)}`,
            `<br>${data.formatIssued('do MMMM, yyyy')}`,
          ),
          `<p>The Proprietor<br>${data.payer.name}<br>${data.payer.address}</p><p>Dear Sir,</p>
      <p><u>Re: Dressed lambs, our tax invoice numbered ${invoiceNumber}</u></p>
      <p>The ${headCount} second cross lambs went through the works last week (NVD ${data.drawDigits(8)}) and the carcases should be in your coolroom by now. The kill sheet has them at ${weight} kg all told.</p>
      <p style="margin-left:12mm">${weight} kg at $9.20 (meat, GST free) &emsp; ${formatMoney(weight * 920)}<br>Hire of our chiller trailer &emsp; $120.00<br>GST on the hire only &emsp; $12.00</p>
      <p>That comes to <b>${formatMoney(amountCents)}</b>, and we would be obliged if you could settle within ten days of this letter. Cheques should be drawn in favour of ${data.name} (ABN ${data.abn}), or if it is easier our account with ${data.bank} is number ${data.account} and the BSB is ${data.bsb}.</p>
      <p>The next draft will be ready about ${data.formatOffset(35, 'do MMMM')}. Ring after dark on ${data.phone} if you want any.</p>
      <p>Yours faithfully,<br><br>Margaret<br>for ${data.name}</p>`,
        ],
      ],
    };
  },
};
