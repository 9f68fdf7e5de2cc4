const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderBox,
  renderColumns,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Mobile Sharpening',
  build: (data) => {
    const items = [
      ['Chef knives', 1100],
      ['Serrated / bread', 1320],
      ['Slicer blade', 3850],
    ].map(([name, price], index) => ({
      name,
      price,
      quantity: data.drawInteger(1, [14, 4, 2][index]),
    }));
    const total = items.reduce((sum, item) => sum + item.price * item.quantity, 0);
    const renderEntry = (text) =>
      `<span style="font:italic 11pt URW Bookman;color:#1c2f8f">${text}</span>`;
    const invoiceNumber = data.serial.slice(0, 4);
    return {
      expected: {
        invoiceNumber,
        supplierName: [data.name],
        amountCents: total,
        gstCents: null,
        dueDate: null,
      },
      size: [148, 210],
      style: 'font:9pt/1.4 DejaVu Serif',
      pages: [
        [
          renderBlock(
            'border:3px double #222;padding:8px;text-align:center',
            `<h2>${data.name.toUpperCase()}</h2>`,
            '<i>Knives - Scissors - Slicers - We come to you!</i>',
            `Call ${data.person.split(' ')[0]} ${data.mobile}`,
            `ABN ${data.abn}`,
          ),
          renderColumns('<h2>TAX INVOICE</h2>', `<h2 style="color:#c11">No. ${invoiceNumber}</h2>`),
          renderColumns(
            `To ${renderEntry('Harbour Lane Cafe')}`,
            `Date ${renderEntry(data.formatIssued('d / M / yy'))}`,
          ),
          renderTable(
            'grid',
            ['Qty', 'Particulars', '@', '$'],
            [
              ...items.map(({ quantity, name, price }) =>
                [quantity, name, formatNumber(price), formatNumber(price * quantity)].map(
                  renderEntry,
                ),
              ),
              ...Array.from({ length: 4 }, () => ['&nbsp;', '', '', '']),
              [
                '',
                '<small>Total price includes GST</small>',
                '<b>TOTAL</b>',
                renderEntry(formatMoney(total)),
              ],
            ],
          ),
          '<p>☐ Paid cash &emsp; ☐ Paid card &emsp; ☒ On account</p>',
          renderBox(
            '<b>Internet banking</b>',
            `B.S.B. ${data.bsb} &emsp; A/c No. ${data.account}`,
            'Please put your shop name in the description',
          ),
          `<p>Next visit: ${renderEntry(data.formatOffset(42, 'd / M / yy'))}</p>`,
        ],
      ],
    };
  },
};
