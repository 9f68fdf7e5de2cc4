const { addMonths, endOfMonth, format } = require('date-fns');

const {
  formatMoney,
  renderBox,
  renderColumns,
  renderFooter,
  renderStrip,
  renderTotals,
} = require('../../markup');

const NAMES = [
  'Rm 7 - split system not cooling, replace capacitor',
  'Rm 12 - clear blocked condensate drain',
  'Reception - chemical clean indoor head',
  'Replacement remotes and wall brackets',
  'Breakfast room - leak test and regas',
];

module.exports = {
  trade: 'Air & Refrigeration',
  build: (data) => {
    const invoiceNumber = `000${data.serial}`;
    const dueDate = format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd');
    const total = formatMoney(data.total);
    const renderAddress = (label) =>
      `<div style="border:1px solid;border-radius:9px;padding:8px 12px;width:290px;height:90px"><b>${label}</b><br>${data.payer.name}<br>${data.payer.address}</div>`;
    const rows = data.items.map(
      (item, index) =>
        `<tr style="height:26px"><td>${NAMES[index]}</td><td style="text-align:right;border-left:1px solid">${formatMoney(item.amount + item.gst)}</td><td style="border-left:1px solid">GST</td></tr>`,
    );
    const totals = {
      'FREIGHT:': 0,
      'GST:': data.gst,
      'TOTAL INC GST:': total,
      'AMOUNT APPLIED:': 0,
      'BALANCE DUE:': total,
    };
    return {
      expected: { invoiceNumber, dueDate },
      style: 'font:9.5pt Liberation Serif',
      pages: [
        [
          renderColumns(
            `<h2>${data.company}</h2>${data.street}<br>${data.suburb}<br>Ph ${data.phone}<br>A.B.N. ${data.abn}<br>ARC Authorisation AU${data.drawDigits(5)}`,
            `<h1><i>Tax Invoice</i></h1><b>Invoice No.: ${invoiceNumber}</b>`,
          ),
          renderColumns(renderAddress('Bill To:'), renderAddress('Ship To:')),
          renderStrip(
            {
              SALESPERSON: data.person,
              'YOUR NO.': `MNT${data.drawDigits(3)}`,
              'SHIP VIA': '',
              'SHIP DATE': data.formatOffset(-2),
              TERMS: '30 days EOM',
              DATE: data.formatIssued('d/MM/yyyy'),
              'PG.': '1 of 1',
            },
            'grid shaded centred',
          ),
          `<table style="width:100%;border:1px solid"><tr style="background:#e8e8e8;border-bottom:1px solid"><th>DESCRIPTION</th><th style="text-align:right">AMOUNT (inc-GST)</th><th>CODE</th></tr>${rows.join('')}<tr style="height:130px"><td></td><td style="border-left:1px solid"></td><td style="border-left:1px solid"></td></tr></table>`,
          renderColumns(
            `COMMENT: We appreciate your business.${renderStrip({ CODE: 'GST', RATE: '10%', GST: formatMoney(data.gst), 'SALE AMOUNT': formatMoney(data.subtotal) })}Customer ABN: ${data.payer.abn}`,
            renderTotals(totals, formatMoney, 'grid'),
          ),
          renderFooter(
            renderBox(
              '<b>How to pay</b>',
              renderColumns(
                `<b>by direct deposit</b><br>${data.company}<br>BSB ${data.bsb.replace('-', ' ')} &nbsp; Account No. ${data.account}`,
                `<b>by mail</b><br>Detach this section and mail your cheque to<br>PO Box ${data.drawInteger(11, 900)}, ${data.suburb}`,
                `Invoice #: ${invoiceNumber}<br>Amount Due: ${total}`,
              ),
            ),
          ),
        ],
      ],
    };
  },
};
