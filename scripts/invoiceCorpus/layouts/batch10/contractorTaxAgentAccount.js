const {
  formatMoney,
  renderBlock,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderStacked,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Consulting',
  build: (data) => {
    const invoiceNumber = `INV${data.drawDigits(3)}${data.serial}`;
    const services = [
      'Relief chef - weekend service',
      'Menu costing',
      'Kitchen staff training',
      'Food safety plan review',
      'Stocktake',
    ];
    return {
      expected: { invoiceNumber, supplierName: [data.person, data.name] },
      style: 'font:10pt/1.5 Liberation Sans;--accent:#33286b',
      pages: [
        [
          renderBlock(
            'border-top:10px solid var(--accent);padding-top:24px',
            `<h1>TAX INVOICE: ${invoiceNumber}</h1>`,
          ),
          renderColumns(
            renderLines('<b>To</b>', data.payer.name, 'Attn: Accounts', data.payer.address),
            renderLines(
              '<b>From</b>',
              data.person,
              `Trading as ${data.name}`,
              data.suburb,
              `ABN: ${data.abn.replace(/ /g, '')}`,
            ),
          ),
          renderColumns(
            renderStacked('Invoice Date', data.formatIssued('dd MMMM yyyy')),
            renderStacked('PO Number', 'N/A'),
            renderStacked('Due Date', data.formatDue('dd MMMM yyyy')),
          ),
          renderTable(
            'figures lined',
            ['Service', 'Date', 'Price', 'Quantity', 'Total (ex GST)'],
            data.items.map((item, index) => [
              services[index],
              data.formatOffset(index - 8),
              formatMoney(item.price),
              item.quantity.toFixed(1),
              formatMoney(item.amount),
            ]),
          ),
          renderTotals({
            Subtotal: data.subtotal,
            'Total GST': data.gst,
            'Total to pay': data.total,
          }),
          renderBlock(
            'background:#f0eef9;border-radius:8px;padding:16px;margin-top:26px',
            '<h3>Please make payment to:</h3>',
            renderStrip({
              'Account Name': data.person,
              BSB: data.bsb,
              'Account Number': data.account,
              Reference: invoiceNumber,
            }),
            '<small>This account is managed by my tax agent. Please update any bank details that you have saved for me.</small>',
          ),
          renderFooter(
            renderCentred(
              `<small class="muted">Sent on behalf of ${data.person}. Questions about this invoice? Call ${data.mobile}.</small>`,
            ),
          ),
        ],
      ],
    };
  },
};
