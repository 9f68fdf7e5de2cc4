const {
  formatNumber,
  renderBlock,
  renderCentred,
  renderFooter,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Core Drilling',
  build: (data) => {
    const invoiceNumber = `${data.formatIssued('yy')}/${data.drawInteger(101, 340)}`;
    const renderAccounting = (cents) =>
      `<span style="display:flex;justify-content:space-between;gap:14px"><span>$</span><span>${cents ? formatNumber(cents) : '-'}</span></span>`;
    const descriptions = [
      'Core 102mm thru 200 slab',
      'Wall chase, brick',
      'GPR scan before drilling',
      'Core 52mm inverted',
      'Slurry clean up',
    ];
    const rows = [
      ...data.items.map((item, index) => [
        data.formatOffset(-3, 'd-MMM'),
        descriptions[index],
        item.quantity,
        renderAccounting(item.price),
        renderAccounting(item.amount),
      ]),
      ...Array.from({ length: 7 }, () => ['', '', '', '', renderAccounting(0)]),
      ['', '<b>BANK DETAILS</b>', '', 'Sub total', renderAccounting(data.subtotal)],
      ['', `${data.bank} - ${data.name}`, '', 'Plus 10% G.S.T', renderAccounting(data.gst)],
      [
        'B.S.B',
        data.bsb.replace('-', ' '),
        '',
        '<b>TOTAL OWING</b>',
        `<div style="background:#ff0"><b>${renderAccounting(data.total)}</b></div>`,
      ],
      ['ACC NO', data.account, '', '', ''],
    ];
    return {
      expected: { invoiceNumber, supplierName: [data.name] },
      style: 'font:10.5pt Liberation Sans;--accent:#548235',
      pages: [
        [
          renderBlock(
            'border:3px double #000;padding:10px;text-align:center',
            `<h1>${data.name.toUpperCase()}</h1>`,
            '<i>Coring - Chasing - Scanning - No job too small</i>',
            `A.B.N ${data.abn.replace(/ /g, '-')} &nbsp; &nbsp; ${data.person} ${data.mobile}`,
          ),
          renderTable(
            '',
            ['CLIENT', '', 'TAX INVOICE', invoiceNumber],
            [
              [data.payer.name, '', 'DATE', data.formatIssued('d-MMM-yy')],
              [data.payer.address, '', 'O/N', data.drawDigits(4)],
              ['SITE: Union St basement', '', 'DOCKET', data.drawDigits(4)],
            ],
          ),
          renderTable('grid banded', ['DATE', 'WORK DONE', 'NO.', 'EACH', 'TOTAL'], rows),
          renderCentred(
            `<b style="color:#d00">TERMS STRICTLY ${data.termDays} DAYS FROM DATE OF INVOICE</b>`,
            'No responsibility taken for damage to hidden services',
          ),
          renderFooter(renderCentred('Sheet1')),
        ],
      ],
    };
  },
};
