const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderColumns,
  renderFilled,
  renderRight,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Bookkeeping',
  build: (data) => {
    const invoiceNumber = `00${data.serial}`;
    const services = [
      'BAS preparation',
      'Payroll and STP',
      'Bank reconciliation',
      'Accounts payable',
      'Super lodgement',
    ];
    const renderField = (label, value) =>
      `<span style="color:var(--accent)">${label}</span><br>${value}<br><br>`;
    return {
      expected: { invoiceNumber },
      size: [216, 279],
      style: 'font:9.5pt/1.35 URW Gothic;--accent:#1b7f8c',
      pages: [
        [
          renderFilled(
            renderColumns(
              `<h1 style="font-weight:400">${data.name}</h1>`,
              renderRight(data.person, data.mobile.replace(/ /g, '')),
              renderRight(data.street, data.suburb),
            ),
          ),
          renderColumns(
            renderField('Billed To', `${data.payer.name}<br>${data.payer.address}`),
            renderField('Date of Issue', data.formatIssued()) +
              renderField('Due Date', data.formatDue()),
            renderField('Invoice Number', invoiceNumber) +
              renderField('Reference', data.formatOffset(-20, 'MMM-yy')),
            renderRight(
              renderField(
                'Amount Due (AUD)',
                `<span style="font-size:24pt">${formatMoney(data.total)}</span>`,
              ),
            ),
          ),
          renderBlock(
            'border-top:3px solid var(--accent)',
            renderTable(
              'figures lined',
              ['Description', 'Rate', 'Qty', 'Line Total'],
              data.items.map((item, index) => [
                `${services[index]}<br><small>${data.person} – ${data.formatOffset(index * 3 - 20, 'MMM d, yyyy')}</small>`,
                `${formatMoney(item.price)}<br><small>+GST</small>`,
                item.quantity,
                formatMoney(item.amount),
              ]),
            ),
          ),
          renderTotals(
            {
              Subtotal: data.subtotal,
              [`GST (10%)<br><small>#${data.abn.replace(/ /g, '')}</small>`]: data.gst,
              Total: data.total,
              'Amount Paid': 0,
              'Amount Due (AUD)': formatMoney(data.total),
            },
            formatNumber,
          ),
          renderField('Notes', `Tax invoice. Registered BAS Agent No. 2${data.drawDigits(7)}`),
          renderField(
            'Terms',
            `Please transfer to account ${data.account}, BSB ${data.bsb} (${data.bank}) within ${data.termDays} days.`,
          ),
        ],
      ],
    };
  },
};
