const { formatMoney, groupDigits, renderBlock, renderItems, renderRight } = require('../../markup');

const SERVICES = [
  'Van door lettering',
  'Switchboard service stickers',
  'Corflute site signs',
  'Artwork and set-up',
  'Remove old decals',
];

module.exports = {
  trade: 'Signs',
  build: (data) => {
    const invoiceNumber = `HLC-${data.drawDigits(3)}`;
    const renderSection = (heading, ...lines) =>
      renderBlock(
        'margin-bottom:30px',
        `<b style="letter-spacing:1px;color:#f4c95d">${heading}</b>`,
        ...lines,
      );
    return {
      expected: { invoiceNumber, supplierName: [data.name], gstCents: null },
      style: 'font:10pt/1.55 URW Gothic',
      pages: [
        [
          renderBlock(
            'position:absolute;top:0;bottom:0;width:180px;padding:26px 20px;background:#21403a;color:#fff',
            `<h1 style="margin-bottom:60px">${data.name.toLowerCase()}.</h1>`,
            renderSection('ISSUED', data.formatIssued('MMMM d, yyyy')),
            renderSection('PAY BY', data.formatDue('MMMM d, yyyy')),
            renderSection(
              'PAYMENT INFO',
              data.bank,
              data.name,
              `Account No.: ${groupDigits(data.account, 3)}`,
              `BSB: ${data.bsb}`,
              `PayID: ${data.mobile}`,
            ),
            renderSection('FIND US', data.street, data.suburb, `ABN ${data.abn}`),
          ),
          renderBlock(
            'margin-left:255px;padding-top:20px',
            '<span style="font:italic 40pt P052">Tax Invoice</span>',
            `N° ${invoiceNumber}`,
            `<p style="margin:40px 0"><b>BILLED TO</b><br>${data.payer.name}<br>${data.payer.address}</p>`,
            renderItems(
              data.items.map((item, index) => ({
                name: SERVICES[index],
                amount: item.amount + item.gst,
              })),
              'lined',
              ['WHAT WE DID', 'PRICE'],
            ),
            renderRight(
              `<h2>Total &nbsp; ${formatMoney(data.total)}</h2>`,
              'All prices include GST',
            ),
            '<p style="font:italic 26pt P052;margin-top:80px">thank you!</p>',
            'Please hand wash only and keep pressure washers off the vinyl for two weeks.',
          ),
        ],
      ],
    };
  },
};
