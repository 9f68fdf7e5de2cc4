const { renderBlock, renderItems, renderTotals } = require('../../markup');

module.exports = {
  trade: 'Photography',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('yyyy')}-${data.serial.slice(0, 3)}`;
    const services = [
      'Menu shoot',
      'Retouching',
      'Prop styling',
      'Social media reels',
      'Usage licence, 12 months',
    ];
    const renderField = (label, value) =>
      `<p><small style="letter-spacing:1px;color:#8a6d4b">${label}</small><br>${value}</p>`;
    return {
      expected: { invoiceNumber, supplierName: [data.person] },
      style: 'font:10.5pt/1.45 P052',
      pages: [
        [
          `<div style="display:flex;gap:10mm;height:100%">`,
          renderBlock(
            'width:48mm;background:#f5efe6;padding:8mm 6mm',
            `<h2>${data.person}</h2><i>food & interiors photographer</i>`,
            renderField('ABN', data.abn),
            renderField('CONTACT', `${data.mobile}<br>${data.suburb}`),
            '<br>',
            renderField('INVOICE ID', invoiceNumber),
            renderField('ISSUED', data.formatIssued('do MMM yyyy')),
            renderField('DUE', data.formatDue('do MMM yyyy')),
            '<br><b>Payment details</b>',
            renderField('ACCOUNT NAME', data.person),
            renderField('BSB', data.bsb.replace('-', ' ')),
            renderField('ACCOUNT NUMBER', data.account),
          ),
          renderBlock(
            'flex:1;padding-top:8mm',
            '<h1 style="font-weight:400">Tax invoice</h1>',
            renderField(
              'TO',
              `${data.payer.name}<br>${data.payer.address}<br>ABN ${data.payer.abn}`,
            ),
            renderField('PROJECT', 'New season menu'),
            renderItems(
              data.items.map((item, index) => ({ ...item, name: services[index] })),
              'lined',
              ['Item', 'Qty', 'Rate', 'Total'],
            ),
            renderTotals({ 'Sub total': data.subtotal, GST: data.gst, 'Total AUD': data.total }),
            '<p><small>High resolution files are released once payment has cleared. Copyright remains with the photographer.</small></p>',
          ),
          '</div>',
        ],
      ],
    };
  },
};
