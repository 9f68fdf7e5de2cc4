const {
  formatNumber,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Garden Care',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('yy')}${data.drawDigits(3)}`;
    const permit = 4800;
    const jobs = [
      'Courtyard tidy, hedge and blow down',
      'Replant street planters',
      'Irrigation repairs',
      'Mulch supplied and spread',
      'Green waste',
    ];
    const rows = data.items.map((item, index) => [jobs[index], 'X', formatNumber(item.amount)]);
    const renderBar = (text) =>
      renderBlock('background:#3b4e87;color:#fff;padding:2px 8px;font-weight:bold', text);
    return {
      expected: { invoiceNumber, supplierName: [data.name], amountCents: data.total + permit },
      style: 'font:9pt DejaVu Sans;--accent:#3b4e87',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h2 style="color:#2c3a65">${data.name}</h2>`,
              data.street,
              data.suburb,
              `Phone: ${data.mobile}`,
              `ABN: ${data.abn.replace(/ /g, '')}`,
              `Website: ${data.domain}`,
            ),
            renderRight(
              '<h1 style="color:#7a8dc5">TAX INVOICE</h1>',
              renderPairs(
                {
                  DATE: data.formatIssued('d/MM/yyyy'),
                  'INVOICE #': invoiceNumber,
                  'CUSTOMER ID': data.drawDigits(3),
                  'DUE DATE': data.formatDue('d/MM/yyyy'),
                },
                'figures grid',
              ),
            ),
          ),
          renderBlock(
            'width:70mm',
            renderBar('BILL TO'),
            'The Manager',
            data.payer.name,
            data.payer.address,
          ),
          renderTable(
            'banded striped figures',
            ['DESCRIPTION', 'TAXED', 'AMOUNT'],
            [
              ...rows,
              ['Council parking permit (at cost)', '', formatNumber(permit)],
              ...Array(8).fill(['', '', '-']),
            ],
          ),
          renderColumns(
            renderBlock(
              'width:105mm;border:1px solid #999',
              renderBar('OTHER COMMENTS'),
              `1. Total payment due in ${data.termDays} days`,
              '2. Please include the invoice number with your payment',
              `3. EFT: ${data.bank} BSB ${data.bsb}`,
              `&emsp; Acct # ${data.account}`,
            ),
            renderTotals(
              {
                Subtotal: data.subtotal + permit,
                Taxable: data.subtotal,
                'Tax rate': '10.000%',
                'Tax due': data.gst,
                Other: '-',
                TOTAL: `$ &emsp; ${formatNumber(data.total + permit)}`,
              },
              formatNumber,
            ),
          ),
          renderCentred(
            '<br>If you have any questions about this invoice, please contact',
            `${data.person.split(' ')[0]}, ${data.mobile}, ${data.email}`,
            '<b><i>Thank You For Your Business!</i></b>',
          ),
          renderFooter('<small class="muted">Invoice Template © 2010-2019</small>'),
        ],
      ],
    };
  },
};
