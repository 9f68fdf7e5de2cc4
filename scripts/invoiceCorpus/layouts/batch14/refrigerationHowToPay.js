const {
  formatMoney,
  renderBlock,
  renderBox,
  renderColumns,
  renderLines,
  renderPairs,
  renderSlip,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Refrigeration',
  build: (data) => {
    const invoiceNumber = `000${data.serial}`;
    const descriptions = [
      'Attend site, coolroom not holding temperature. Leak test and recharge R404A',
      'Supply and fit evaporator fan motor',
      'Replace door gaskets to underbench fridge',
      'Clean condenser coils and clear drain',
      'Refrigerant handling and sundries',
    ];
    const rows = data.items.map((item, index) => [
      descriptions[index],
      formatMoney(item.amount + item.gst),
      'GST',
    ]);
    return {
      expected: { invoiceNumber },
      style: 'font-size:9pt;--accent:#5b2a86',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h2>${data.company}</h2>`,
              data.street,
              data.suburb,
              `Ph ${data.phone}`,
              `A.B.N. ${data.abn}`,
              `ARC Authorisation AU${data.drawDigits(5)}`,
            ),
            renderLines(
              '<h1>Tax Invoice</h1>',
              renderPairs({
                'Invoice No.:': invoiceNumber,
                'Date:': data.formatIssued('d/MM/yyyy'),
                'Page:': '1 of 1',
              }),
            ),
          ),
          renderColumns(
            renderBox('<b>Bill To:</b>', data.payer.name, data.payer.address),
            renderBox('<b>Ship To:</b>', 'Harbour Lane Cafe - rear kitchen', data.payer.address),
          ),
          renderStrip(
            {
              SALESPERSON: data.person,
              'YOUR NO.': 'Verbal',
              'SHIP VIA': '',
              'SHIP DATE': data.formatOffset(-2, 'd/MM/yyyy'),
              TERMS: `Net ${data.termDays}`,
            },
            'grid centred shaded',
          ),
          renderBlock(
            'height:240px',
            renderTable('grid figures shaded', ['DESCRIPTION', 'AMOUNT', 'CODE'], rows),
          ),
          renderColumns(
            renderLines(
              'Comment: We appreciate your business.',
              renderTable(
                'grid figures',
                ['CODE', 'RATE', 'GST', 'SALE AMOUNT'],
                [['GST', '10%', formatMoney(data.gst), formatMoney(data.subtotal)]],
              ),
            ),
            renderTotals(
              {
                'Sale Amt.:': data.total,
                'Freight:': 0,
                'GST:': data.gst,
                'Total Inc GST:': data.total,
                'Amount Applied:': 0,
                'Balance Due:': data.total,
              },
              formatMoney,
              'grid',
            ),
          ),
          renderSlip(
            renderColumns(
              '<h2>How to pay</h2>',
              `Invoice no: <b>${invoiceNumber}</b> &emsp; Amount due: <b>${formatMoney(data.total)}</b>`,
            ),
            renderColumns(
              renderLines(
                '<b>by BPAY</b>',
                renderBox(`Biller code: ${data.drawDigits(6)}`, `Ref: ${data.drawDigits(14)}`),
              ),
              renderLines(
                '<b>by bank deposit</b>',
                `Bank: ${data.bank}`,
                `Name: ${data.name}`,
                `BSB: ${data.bsb.replace('-', '')}`,
                `AC#: ${data.account}`,
                `Ref#: ${invoiceNumber}`,
              ),
              renderLines(
                '<b>by mail</b>',
                'Detach this section and',
                'mail your cheque to:',
                data.street,
                data.suburb,
              ),
            ),
          ),
        ],
      ],
    };
  },
};
