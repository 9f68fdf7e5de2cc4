const { addMonths, endOfMonth, format, setDate } = require('date-fns');

const {
  formatMoney,
  renderBlock,
  renderCentred,
  renderColumns,
  renderLines,
  renderRight,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Packaging',
  build: (data) => {
    const invoiceNumber = `000${data.serial}`;
    const freight = 2200;
    const monthEnd = endOfMonth(addMonths(data.issueDate, 1));
    // "Net 30th after EOM" reads as the last day of the next month or as its 30th day.
    const dueDates = [monthEnd, setDate(monthEnd, Math.min(30, monthEnd.getDate()))];
    const total = data.total + freight;
    const gst = data.gst + freight / 11;
    return {
      expected: {
        invoiceNumber,
        amountCents: total - data.deposit,
        gstCents: gst,
        dueDate: [...new Set(dueDates.map((date) => format(date, 'yyyy-MM-dd')))],
      },
      style: 'font:8.5pt Liberation Sans',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h2 style="font-family:Liberation Serif">${data.company}</h2>`,
              data.street,
              data.suburb,
              `Ph ${data.phone}`,
              `A.B.N. ${data.abn}`,
              `A.C.N. ${data.abn.slice(3)}`,
            ),
            renderRight('<h1><i>Tax Invoice</i></h1>', `<b>Invoice No.: ${invoiceNumber}</b>`),
          ),
          renderColumns(
            ...['Bill To:', 'Ship To:'].map((label) =>
              renderBlock(
                'width:82mm;height:24mm;border:1px solid;padding:6px',
                `<b>${label}</b>`,
                data.payer.name,
                data.payer.address,
              ),
            ),
          ),
          renderStrip(
            {
              SALESPERSON: data.person,
              'YOUR NO.': data.drawDigits(5),
              'SHIP VIA': 'Our Truck',
              'SHIP DATE': data.formatOffset(1, 'd/MM/yyyy'),
              TERMS: 'Net 30th after EOM',
              DATE: data.formatIssued('d/MM/yyyy'),
              'PG.': '1 of 1',
            },
            'grid shaded centred',
          ),
          renderBlock(
            'border:1px solid;height:105mm;padding:0 4px',
            renderTable(
              'shaded',
              ['QTY.', 'ITEM NO.', 'DESCRIPTION', 'PRICE', 'UNIT', 'DISC %', 'EXTENDED', 'CODE'],
              data.items.map((item) => [
                item.quantity,
                `PK${data.drawDigits(4)}`,
                item.name,
                formatMoney(item.price),
                'CTN',
                '',
                formatMoney(item.amount),
                'GST',
              ]),
            ),
          ),
          renderColumns(
            renderLines(
              'COMMENT: We appreciate your business.',
              renderStrip(
                {
                  CODE: 'GST',
                  RATE: '10%',
                  GST: formatMoney(gst),
                  'SALE AMOUNT': formatMoney(total - gst),
                },
                'grid',
              ),
              `Customer ABN: ${data.payer.abn}`,
            ),
            renderTotals(
              {
                'SALE AMT.': data.subtotal,
                FREIGHT: 2000,
                GST: gst,
                'TOTAL AMT.': total,
                'PAID TODAY': data.deposit,
                'BALANCE DUE': total - data.deposit,
              },
              formatMoney,
              'grid',
            ),
          ),
          renderCentred(
            `<b>DIRECT DEPOSIT: ${data.bank.toUpperCase()} BSB ${data.bsb} A/C NO. ${data.account}</b>`,
            '<small>Goods remain the property of the seller until paid for in full. No claims recognised after 7 days.</small>',
          ),
        ],
      ],
    };
  },
};
