const {
  formatMoney,
  renderCentred,
  renderColumns,
  renderFooter,
  renderItems,
  renderRight,
} = require('../../markup');

module.exports = {
  trade: 'Photography',
  build: (data) => {
    const renderCaptioned = (value, caption) =>
      renderCentred(`<h2>${value}</h2>`, `<small class="muted">${caption}</small>`);
    return {
      expected: { supplierName: [data.name], invoiceNumber: data.serial.slice(1) },
      style: 'font-family:C059',
      pages: [
        [
          renderCentred(
            `<h1 style="font-weight:400"><i>${data.name}</i></h1>`,
            `www.${data.domain}`,
            '<br><br>',
          ),
          renderColumns(
            renderCaptioned(`#${data.serial.slice(1)}`, 'TAX INVOICE'),
            renderCaptioned(data.formatIssued('d MMM yyyy'), 'ISSUED'),
            renderCaptioned(data.formatDue('d MMM yyyy'), 'DUE'),
            renderCaptioned(formatMoney(data.total), 'TO PAY'),
          ),
          `<p>For ${data.payer.name}</p>`,
          renderItems(
            data.items.map((item) => ({ ...item, amount: item.amount + item.gst })),
            'lined',
            ['', ''],
          ),
          renderRight(`All prices include GST (${formatMoney(data.gst)})`),
          renderFooter(
            renderCentred(
              `bsb ${data.bsb.replace('-', ' ')} / acct ${data.account} / abn ${data.abn}`,
            ),
          ),
        ],
      ],
    };
  },
};
