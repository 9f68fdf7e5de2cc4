const {
  formatMoney,
  groupDigits,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderItems,
  renderLines,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Studio',
  build: (data) => {
    const invoiceNumber = `0${data.serial.slice(0, 4)}`;
    const services = [
      'Logo refresh',
      'Menu design',
      'Social templates',
      'Cup artwork',
      'Loyalty card',
    ].map((name) => ({ name, amount: data.drawInteger(4, 30) * 5000 }));
    const subtotal = services.reduce((sum, service) => sum + service.amount, 0);
    const net = subtotal - subtotal / 10;
    const gst = net / 10;
    const renderCaption = (text) =>
      `<span style="letter-spacing:2.5px;font-size:8pt;color:#d8f24a">${text}</span>`;
    return {
      expected: { invoiceNumber, supplierName: [data.name], amountCents: net + gst, gstCents: gst },
      style: 'font:10pt/1.5 URW Gothic;background:#17171a;color:#f4f4f0',
      pages: [
        [
          renderBlock(
            'position:absolute;left:2mm;top:8mm;writing-mode:vertical-rl;transform:rotate(180deg);font:bold 60pt/1 URW Gothic;color:#d8f24a',
            'tax invoice',
          ),
          renderBlock(
            'margin-left:36mm;padding:8mm 6mm 0 0',
            renderRight(
              `<h1>${data.name.toLowerCase()}.</h1>`,
              renderCaption('BRAND + PRINT + DIGITAL'),
            ),
            '<br>',
            renderColumns(
              renderLines(renderCaption('ISSUED TO'), 'Elena Russo', 'Harbour Lane Cafe'),
              renderLines(renderCaption('NO.'), `#${invoiceNumber}`),
              renderLines(renderCaption('ISSUED'), data.formatIssued('dd.MM.yy')),
              renderLines(renderCaption('DUE'), data.formatDue('dd.MM.yy')),
            ),
            renderItems(services, 'lined', [
              renderCaption('WHAT WE MADE'),
              renderCaption('INVESTMENT'),
            ]),
            renderTotals({
              'sub total': subtotal,
              'locals discount 10%': `-${formatMoney(subtotal / 10)}`,
              gst,
            }),
            renderBlock(
              'background:#d8f24a;color:#111;border-radius:40px;padding:10px 24px;margin:18px 0 40px;font-size:17pt;display:flex;justify-content:space-between',
              'to pay',
              formatMoney(net + gst),
            ),
            renderLines(
              renderCaption('PAY TO'),
              data.name,
              `bsb ${data.bsb.replace('-', ' ')}`,
              `acc ${groupDigits(data.account, 3)}`,
            ),
          ),
          renderFooter(
            renderCentred(`<small>hello@${data.domain} &nbsp;/&nbsp; abn ${data.abn}</small>`),
          ),
        ],
      ],
    };
  },
};
