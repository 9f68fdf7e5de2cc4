const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderBox,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Pest Control',
  build: (data) => {
    const invoiceNumber = `IV000000${data.serial}`;
    const renderPanel = (title, ...lines) =>
      renderBlock('width:54mm;font-size:8pt', `<h3>${title}</h3>`, ...lines);
    return {
      expected: { invoiceNumber },
      style: 'font:9pt/1.4 Liberation Sans;--accent:#5b2a86',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h2 style="color:var(--accent)">${data.company}</h2>`,
              `${data.street}, ${data.suburb}`,
              `Phone: ${data.phone}`,
              data.email,
              `ABN: ${data.abn}`,
            ),
          ),
          renderColumns(
            '<h1>Tax invoice</h1>',
            ...Object.entries({
              'Purchase order no': data.drawDigits(6),
              'Invoice number': invoiceNumber,
              'Issue date': data.formatIssued(),
              'Due date': data.formatDue(),
            }).map(([label, value]) => renderRight(`<b>${label}</b>`, value)),
          ),
          renderBlock(
            'background:#f3f3f5;padding:10px',
            '<b>Bill to</b>',
            data.payer.name,
            data.payer.address,
          ),
          renderTable(
            'figures lined',
            ['Description', 'Tax', 'Amount ($)<br><small><i>including tax</i></small>'],
            data.items.map((item) => [item.name, 'GST', formatNumber(item.amount + item.gst)]),
          ),
          renderColumns(
            renderLines(
              '<b>Notes</b>',
              `Next treatment due ${data.formatOffset(90)}.`,
              `Pest licence ${data.drawDigits(7)}`,
            ),
            renderTotals({
              Tax: data.gst,
              'Total Amount (inc. tax)': data.total,
              'Total paid': 0,
              'Balance due': data.total,
            }),
          ),
          renderFooter(
            renderBlock(
              'border-top:2px solid;border-bottom:1px solid #aaa',
              renderColumns('<b>How to pay</b>', `<b>Due date: ${data.formatDue()}</b>`),
            ),
            renderColumns(
              renderPanel(
                'BPAY',
                renderBox(
                  `Biller code: <b>${data.drawDigits(6)}</b>`,
                  `Ref: <b>${data.drawDigits(14)}</b>`,
                ),
                'Contact your bank or financial institution to make this payment from your cheque, savings or transaction account.',
              ),
              renderPanel(
                'Bank deposit via EFT',
                renderPairs({
                  Bank: data.bank,
                  Name: data.company.toUpperCase(),
                  BSB: data.bsb.replace('-', ''),
                  'AC#': data.account,
                  'Ref#': invoiceNumber,
                }),
              ),
              renderPanel(
                'Mail a cheque',
                'Cheques payable to:',
                data.company,
                'Mail to:',
                `PO Box ${data.drawInteger(10, 900)}`,
                data.suburb,
              ),
            ),
            renderBlock(
              'font-size:7.5pt',
              renderColumns(
                'Page 1 of 1',
                `Invoice no: ${invoiceNumber}`,
                `Due date: ${data.formatDue()}`,
                `Balance due: ${formatMoney(data.total)}`,
              ),
            ),
          ),
        ],
      ],
    };
  },
};
