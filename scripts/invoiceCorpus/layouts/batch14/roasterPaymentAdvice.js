const {
  formatNumber,
  renderBlock,
  renderColumns,
  renderLines,
  renderPairs,
  renderSlip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Coffee Roasters',
  build: (data) => {
    const invoiceNumber = `INV-${data.serial}`;
    const [weight, cartonCount] = [data.drawInteger(12, 40), data.drawInteger(1, 4)];
    const gst = cartonCount * 890;
    const subtotal = weight * 3400 + 7600 + cartonCount * 8900;
    const dueDate = data.formatDue('d MMM yyyy');
    const renderField = (label, value) =>
      renderBlock('margin-bottom:9px', `<b>${label}</b>`, value);
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.company, data.brand],
        amountCents: subtotal + gst,
        gstCents: gst,
      },
      style: 'font-size:9pt',
      pages: [
        [
          renderBlock(
            'text-align:right;font:bold 22pt URW Bookman;margin-bottom:36px',
            data.brand.toLowerCase(),
          ),
          renderColumns(
            renderBlock(
              'width:290px',
              '<div style="font-size:24pt">TAX INVOICE</div>',
              renderBlock(
                'margin:10px 0 0 50px',
                data.payer.name,
                'Attention: Accounts',
                data.payer.address,
                'AUSTRALIA',
              ),
            ),
            renderLines(
              renderField('Invoice Date', data.formatIssued('d MMM yyyy')),
              renderField('Invoice Number', invoiceNumber),
              renderField('Reference', `OM${data.drawDigits(6)}`),
              renderField('ABN', data.abn),
            ),
            renderBlock('width:150px', data.company, data.street, data.suburb, data.phone),
          ),
          renderTable(
            'figures lined',
            ['Description', 'Quantity', 'Unit Price', 'GST', 'Amount AUD'],
            [
              [
                'House Espresso Blend 1kg - whole bean',
                `${weight}.00`,
                '34.00',
                'GST Free',
                formatNumber(weight * 3400),
              ],
              ['Swiss Water Decaf 1kg', '2.00', '38.00', 'GST Free', '76.00'],
              [
                '8oz printed cups (ctn 1000)',
                `${cartonCount}.00`,
                '89.00',
                '10%',
                formatNumber(cartonCount * 8900),
              ],
            ],
          ),
          renderTotals(
            { Subtotal: subtotal, 'TOTAL GST 10%': gst, 'TOTAL AUD': subtotal + gst },
            formatNumber,
          ),
          renderBlock(
            'margin-top:28px',
            `<h3>Due Date: ${dueDate}</h3>`,
            'Please pay by direct deposit, using the invoice number as your reference.',
            data.company,
            `BSB: ${data.bsb}`,
            `Acc: ${data.account}`,
            '<p><u style="color:#0078c8">View and pay online now</u></p>',
          ),
          renderSlip(
            renderColumns(
              renderLines(
                '<div style="font-size:22pt">PAYMENT ADVICE</div>',
                renderPairs({
                  'To:': renderLines(data.company, data.street, data.suburb, data.phone),
                }),
              ),
              renderPairs(
                {
                  '<b>Customer</b>': data.payer.name,
                  '<b>Invoice Number</b>': invoiceNumber,
                  '<b>Amount Due</b>': `<b>${formatNumber(subtotal + gst)}</b>`,
                  '<b>Due Date</b>': dueDate,
                  '<b>Amount Enclosed</b>':
                    '<br><small>Enter the amount you are paying above</small>',
                },
                'lined',
              ),
            ),
          ),
        ],
      ],
    };
  },
};
