const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderRight,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Healthcare Distribution',
  build: (data) => {
    const products = [
      'Nitrile exam glove M ctn',
      'First aid refill, workplace',
      'Detectable strips blue',
      'Hand rub 500mL ctn 12',
      'Eye wash station',
    ];
    const exemptCents = data.drawInteger(3, 12) * 1895;
    const amountCents = data.total + exemptCents;
    const renderField = (label, value) => renderLines(`<b>${label}</b>`, value);
    return {
      expected: { invoiceNumber: `PSI1${data.serial}`, amountCents },
      style: 'font:8.5pt/1.5 DejaVu Sans',
      pages: [
        [
          renderLines(
            '<span style="font-size:20pt;font-weight:200">Sales - Tax Invoice</span>',
            `PSI1${data.serial}`,
            data.formatIssued('d MMMM yyyy'),
            'Page 1 / 1',
          ),
          renderColumns(
            renderLines(data.payer.name, data.payer.address, 'Australia', `ABN ${data.payer.abn}`),
            renderRight(data.company, data.street, data.suburb),
          ),
          renderStrip({
            'Bill-to Customer No.': data.customerNumber,
            'External Document No.': `PO-${data.drawDigits(5)}`,
            'Order No.': `SO1${data.drawDigits(5)}`,
            Salesperson: data.person,
          }),
          renderStrip({
            'Due Date': data.formatDue('d MMMM yyyy'),
            'Payment Terms': `Net ${data.termDays} days`,
            'Shipment Method': 'Free into store',
            'Prices Including GST': 'No',
          }),
          renderTable(
            'lined',
            [
              'No.',
              'Description',
              'Quantity',
              'Unit Price Excl. GST',
              'GST %',
              'Line Amount Excl. GST',
            ],
            [
              ...data.items.map((item, index) => [
                data.drawDigits(5),
                products[index],
                item.quantity,
                formatNumber(item.price),
                10,
                formatNumber(item.amount),
              ]),
              [
                data.drawDigits(5),
                'Sunscreen SPF50+ 500mL',
                exemptCents / 1895,
                '18.95',
                0,
                formatNumber(exemptCents),
              ],
            ],
          ),
          renderTotals(
            {
              'Total AUD Excl. GST': data.subtotal + exemptCents,
              'GST Amount': data.gst,
              'Total AUD Incl. GST': amountCents,
            },
            formatNumber,
          ),
          '<h3>GST Amount Specification</h3>',
          renderTable(
            'figures lined',
            ['GST Identifier', 'GST %', 'GST Base', 'GST Amount'],
            [
              ['GST10', 10, formatNumber(data.subtotal), formatNumber(data.gst)],
              ['FREE', 0, formatNumber(exemptCents), '0.00'],
              ['Total', '', formatNumber(data.subtotal + exemptCents), formatNumber(data.gst)],
            ],
          ),
          renderFooter(
            renderColumns(
              renderField('ABN', data.abn),
              renderField('Phone No.', data.phone),
              renderField('Bank', data.bank),
              renderField('Bank Branch No.', data.bsb),
              renderField('Account No.', data.account),
            ),
            data.email,
          ),
        ],
      ],
    };
  },
};
