const {
  renderBlock,
  renderColumns,
  renderFooter,
  renderItems,
  renderRight,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Photography',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('yyyy')}-0${data.drawInteger(10, 99)}`;
    const fees = [
      'Creative fee, food and interiors',
      'Retouching',
      'Assistant',
      'Lighting kit and props',
      'Digital capture and archive',
    ];
    const items = data.items.map((item, index) => ({ ...item, name: fees[index] }));
    const heading = renderBlock(
      'border-top:4px solid #367da2;padding:8px 0 24px;font-size:24pt;color:#367da2;text-transform:uppercase',
      data.name,
    );
    const sidebar = renderBlock(
      'width:46mm;font-size:8pt;overflow-wrap:anywhere',
      '<h2 style="color:#367da2">TAX INVOICE</h2><br>',
      data.mobile,
      data.domain,
      '<br>',
      data.street,
      data.suburb,
      '<br>ABN',
      data.abn,
    );
    const terms = {
      Licence:
        'Non-exclusive use on the client’s website, menus and organic social media for 24 months, Australia only. Paid advertising is quoted separately.',
      Copyright:
        'Copyright stays with the photographer. No licence is granted until this invoice has been paid in full.',
      Payment: `Fees are payable within ${data.termDays} days of the invoice date by bank transfer to ${data.bank}, BSB ${data.bsb}, account number ${data.account}, in the name of ${data.person}. Late payments attract a $45.00 administration fee.`,
      Archive:
        'The online gallery closes 60 days after delivery. Files can be retrieved after that for $55.00 including GST.',
    };
    return {
      expected: { invoiceNumber, supplierName: [data.name, data.person] },
      pages: [
        [
          heading,
          renderColumns(
            sidebar,
            renderBlock(
              'width:126mm',
              'Attention: Elena Russo',
              'Owner',
              data.payer.name,
              data.payer.address,
              `Date: ${data.formatIssued('d/M/yy')}<br><br>`,
              'Project Title: Seasonal menu shoot',
              `Shoot Date: ${data.formatOffset(-9, 'd/M/yy')}`,
              'P.O. Number: n/a',
              `Invoice Number: ${invoiceNumber}`,
              'Terms: see over',
              renderItems(items, 'banded lined', ['Description', 'Quantity', 'Unit Price', 'Cost']),
              renderTotals({
                Subtotal: data.subtotal,
                'GST &emsp; 10.00%': data.gst,
                Total: data.total,
              }),
              `<p>It was a pleasure to work with you on this project.</p><p>Sincerely yours,</p>${data.person}`,
            ),
          ),
          renderFooter(renderRight('1')),
        ],
        [
          heading,
          renderBlock(
            'margin-left:54mm',
            '<h3>Terms and usage</h3>',
            ...Object.entries(terms).map(([title, text]) => `<p><b>${title}.</b> ${text}</p>`),
          ),
          renderFooter(renderRight('2')),
        ],
      ],
      style: '--accent:#367da2;font:9.5pt/1.5 Liberation Sans',
    };
  },
};
