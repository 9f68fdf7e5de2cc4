const { groupDigits, renderCentred, renderColumns } = require('../../markup');

module.exports = {
  trade: 'Painting & Decorating',
  build: (data) => {
    const invoiceNumber = String(data.drawInteger(600, 1900));
    const [quoted, extras] = [data.drawInteger(24, 78) * 10000, data.drawInteger(3, 12) * 5000];
    const gst = (quoted + extras) / 10;
    const total = quoted + extras + gst;
    const partnership = `R.J. & M.A. ${data.holdingCompany.split(' ')[0]}`;
    const renderLeader = (label, cents) =>
      `<div style="display:flex;margin:5px 0">${label}<span style="flex:1;width:0;overflow:hidden;white-space:nowrap">${'.'.repeat(120)}</span>$ ${(cents / 100).toFixed(2)}</div>`;
    return {
      expected: {
        invoiceNumber,
        supplierName: [partnership, data.name],
        amountCents: total,
        gstCents: gst,
        dueDate: data.formatOffset(7, 'yyyy-MM-dd'),
      },
      style: 'font:bold 12pt C059',
      pages: [
        [
          renderCentred(
            `<h1 style="color:#1740a0;text-shadow:2px 2px #ccc"><i>${partnership}</i></h1>`,
            `T/A ${data.name.toUpperCase()}`,
            `A.B.N ${data.abn} &emsp; LIC NO ${data.drawDigits(6)}C`,
            `${data.street.toUpperCase()} ${data.suburb.toUpperCase()}`,
            `PH/FAX ${data.phone.slice(5)} &emsp; MOB ${data.mobile}`,
          ),
          '<hr>',
          renderColumns(`<u>TAX INVOICE NO ${invoiceNumber}</u>`, data.formatIssued('d-M-yyyy')),
          '<p>HARBOUR LANE CAFE<br>14 HARBOUR LANE PYRMONT</p>',
          '<p style="font-weight:normal">TO WASH DOWN, FILL AND SAND DINING ROOM WALLS AND CEILING. APPLY 1 COAT SEALER AND 2 COATS LOW SHEEN ACRYLIC. ALL DOORS AND SKIRTINGS 2 COATS GLOSS ENAMEL. WORK DONE AT NIGHT AS REQUESTED.</p>',
          renderLeader('LABOUR & MATERIALS AS QUOTED', quoted),
          renderLeader('EXTRA - TOILET CEILING', extras),
          renderLeader('PLUS 10% G.S.T', gst),
          renderLeader('TOTAL', total),
          '<p style="color:#c00;text-align:center">TERMS STRICTLY 7 DAYS<br>PLEASE NOTE OUR NEW BANK DETAILS</p>',
          renderCentred(
            data.bank.toUpperCase(),
            `B.S.B ${data.bsb.replace('-', ' ')} &emsp; ACC NO ${groupDigits(data.account, 4)}`,
            '<br>THANKING YOU, RON',
          ),
        ],
      ],
    };
  },
};
