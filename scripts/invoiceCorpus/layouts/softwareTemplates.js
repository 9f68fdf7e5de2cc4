// Batch 1: the templates of accounting, payment and job-management software.
const m = require('../markup');

const { formatMoney, formatNumber } = m;

module.exports = {
  'balance-first': {
    trade: 'Refrigeration',
    build: (d) => ({
      expected: { invoiceNumber: d.serial.slice(1), amountCents: d.total - d.deposit },
      style: '--accent:#4f90bb',
      pages: [[
        m.renderLines(`<b>${d.company}</b>`, d.street, d.suburb, d.email, `ABN ${d.abn.replace(/ /g, '')}`),
        '<h1 style="color:var(--accent);font-weight:400;margin-top:20px">Tax Invoice</h1>',
        m.renderColumns(
          m.renderLines('<b>INVOICE TO</b>', d.payer.name, d.payer.address),
          m.renderPairs({ '<b>INVOICE</b>': d.serial.slice(1), '<b>DATE</b>': d.formatIssued(), '<b>TERMS</b>': `Net ${d.termDays}`, '<b>DUE DATE</b>': d.formatDue() }),
        ),
        m.renderTable('figures shaded', ['DATE', 'ACTIVITY', 'GST', 'QTY', 'RATE', 'AMOUNT'],
          d.items.map((item) => [d.formatOffset(-3), item.name, 'GST', item.quantity, formatNumber(item.price), formatNumber(item.amount)])),
        m.renderColumns(
          m.renderLines('Our bank details:', d.name, `BSB ${d.bsb.replace('-', ' ')}`, `Acc ${d.account}`),
          m.renderTotals({ SUBTOTAL: d.subtotal, 'GST TOTAL': d.gst, TOTAL: d.total, PAYMENT: d.deposit, 'BALANCE DUE': `<big>A${formatMoney(d.total - d.deposit)}</big>` }, formatNumber),
        ),
        '<h3>BAS SUMMARY</h3>',
        m.renderStrip({ RATE: 'GST @ 10%', GST: formatNumber(d.gst), NET: formatNumber(d.subtotal) }, 'figures shaded'),
      ]],
    }),
  },
  'online-subscription': {
    trade: 'Cloud',
    build: (d) => ({
      expected: { invoiceNumber: `7F3A${d.serial}C-0007` },
      style: 'font-size:9pt;font-family:Nimbus Sans',
      pages: [[
        m.renderColumns('<h1>Invoice</h1>', `<h1 class="muted">${d.brand}</h1>`),
        m.renderPairs({ 'Invoice number': `7F3A${d.serial}C-0007`, 'Date of issue': d.formatIssued('MMMM d, yyyy'), 'Date due': d.formatDue('MMMM d, yyyy') }),
        m.renderColumns(
          m.renderLines(`<b>${d.company}</b>`, d.street, d.suburb, 'Australia', `AU ABN ${d.abn.replace(/ /g, '')}`),
          m.renderLines('<b>Bill to</b>', d.payer.name, d.payer.address, `AU ABN ${d.payer.abn}`), '',
        ),
        `<h2>A${formatMoney(d.total)} due ${d.formatDue('MMMM d, yyyy')}</h2><u>Pay online</u>`,
        m.renderItems(d.items, 'lined'),
        m.renderTotals({ Subtotal: d.subtotal, 'Total excluding tax': d.subtotal, [`GST - Australia (10% on A${formatMoney(d.subtotal)})`]: d.gst, Total: d.total, 'Amount due': d.total }, (cents) => `A${formatMoney(cents)}`, 'lined'),
        `<p><b>Pay A${formatMoney(d.total)} with a bank transfer</b><br>Bank transfers can take up to 2 business days.</p>`,
        m.renderPairs({ 'Bank name': d.bank, 'BSB code': d.bsb.replace('-', ''), 'Account number': d.account, Reference: `7F3A${d.serial}C-0007` }),
        m.renderFooter(`<small>7F3A${d.serial}C-0007 · A${formatMoney(d.total)} due ${d.formatDue('MMMM d, yyyy')}</small>`),
      ]],
    }),
  },
  'card-terminal': {
    trade: 'Florist',
    build: (d) => ({
      expected: { supplierName: [d.name], invoiceNumber: `0${d.serial}` },
      pages: [[
        m.renderColumns(
          m.renderLines(`<b>${d.name}</b>`, `${d.street}, ${d.suburb}`, `${d.email} | ${d.mobile}`, `ABN: ${d.abn}`),
          m.renderRight(`<b>Invoice #0${d.serial}</b>`, '<br><b>Issue date</b>', d.formatIssued('d MMM yyyy')),
        ),
        '<hr style="border:3px solid #999"><h1>Window display for spring</h1>We appreciate your business.',
        m.renderColumns(
          m.renderLines('<b>Customer</b>', d.person, d.payer.name),
          m.renderLines('<b>Invoice details</b>', `PDF created ${d.formatOffset(2, 'd MMMM yyyy')}`, formatMoney(d.total), `Service date ${d.formatOffset(-4, 'd MMMM yyyy')}`),
          m.renderLines('<b>Payment</b>', `Due ${d.formatDue('d MMMM yyyy')}`, formatMoney(d.total)),
        ),
        m.renderItems(d.items, 'lined', ['Items', 'Quantity', 'Price', 'Amount']),
        m.renderColumns(m.renderLines('Subtotal', 'GST'), m.renderRight(formatMoney(d.subtotal), formatMoney(d.gst))),
        m.renderColumns('<h2>Total Due</h2>', `<h2>${formatMoney(d.total)}</h2>`),
        m.renderFooter(`Prefer EFT? ${d.bsb} / ${d.account} (${d.bank})`),
      ]],
    }),
  },
  'job-card': {
    trade: 'Electrical',
    build: (d) => ({
      expected: { supplierName: [d.name, d.holdingCompany], invoiceNumber: d.serial },
      style: '--accent:#d9661f;font-family:DejaVu Sans;font-size:9pt',
      pages: [[
        m.renderColumns(
          `<h1 style="color:var(--accent)">${d.brand.toUpperCase()}<br>ELECTRICAL</h1>`,
          m.renderRight(d.street, d.suburb, d.mobile, `Licence ${d.drawDigits(6)}C`, '<br><b>Tax Invoice</b>', `ABN: ${d.abn}`, `Tax Invoice # ${d.serial}`, d.formatIssued('do MMMM yyyy')),
        ),
        m.renderLines(d.payer.name, d.payer.address),
        '<p><b>WORK COMPLETED:</b><br>Attended site and traced a fault to the 32A oven circuit. Next test due in 12 months.</p>',
        m.renderItems(d.items, 'banded lined', ['DESCRIPTION', 'QTY', 'UNIT PRICE', 'TOTAL PRICE']),
        m.renderTotals({ 'SUBTOTAL:': d.subtotal, 'GST:': d.gst, 'TOTAL:': d.total, 'PAID:': 0, 'BALANCE DUE:': d.total }),
        m.renderFooter('<h2>How to Pay</h2>', m.renderColumns(
          m.renderLines('<b>Bank Details</b>', `Name: ${d.holdingCompany}`, `BSB: ${d.bsb}`, `Account Number: ${d.account}`),
          m.renderLines('<b>Cheque</b>', d.street, d.suburb),
          m.renderRight(`Tax Invoice # ${d.serial}`, `${formatMoney(d.total)} due by ${d.formatDue('do MMMM yyyy')}`),
        )),
      ]],
    }),
  },
  'boxed-service-form': {
    trade: 'Pest Control',
    build: (d) => ({
      expected: { invoiceNumber: `000${d.serial}`, amountCents: d.total - d.deposit },
      style: 'font-family:Liberation Serif',
      pages: [[
        m.renderColumns(m.renderBox(`<h2>${d.company}</h2>`, d.street, d.suburb, `A.B.N. ${d.abn}`, `A.C.N. ${d.abn.slice(3)}`), '<h1><i>Tax Invoice</i></h1>'),
        m.renderColumns(m.renderBox('Bill To:', d.payer.name, d.payer.address), m.renderBox('Ship To:', d.payer.name, d.payer.address), m.renderPairs({ 'Invoice No.:': `000${d.serial}` })),
        m.renderStrip({ SALESPERSON: d.person, 'YOUR NO.': d.drawDigits(6), 'SHIP VIA': 'Van', 'SHIP DATE': d.formatOffset(-2), TERMS: `Net ${d.termDays}`, DATE: d.formatIssued(), 'PG.': '1 of 1' }, 'grid centred'),
        m.renderItems(d.items, 'grid', ['DESCRIPTION', 'QTY.', 'PRICE', 'EXTENDED']),
        m.renderColumns(
          m.renderTable('grid figures', ['CODE', 'RATE', 'GST', 'SALE AMOUNT'], [['GST', '10%', formatMoney(d.gst), formatMoney(d.subtotal)], ['FRE', '0%', '$0.00', '$0.00']]),
          m.renderTotals({ 'SALE AMT.': d.subtotal, FREIGHT: 0, GST: d.gst, 'TOTAL AMT.': d.total, 'PAID TODAY': d.deposit, 'BALANCE DUE': d.total - d.deposit }, formatMoney, 'grid'),
        ),
        `<p>EFT: ${d.bank} B.S.B. ${d.bsb} A/C No. ${m.groupDigits(d.account, 4)}</p>`,
      ]],
    }),
  },
  'dark-sidebar': {
    trade: 'Creative',
    build: (d) => ({
      expected: { invoiceNumber: `${d.formatIssued('yy')}-${d.serial.slice(2)}` },
      style: '--accent:#20252e;font-family:URW Gothic',
      pages: [[m.renderColumns(
        m.renderBlock('width:190px;height:900px;background:var(--accent);color:#fff;padding:20px;line-height:1.6',
          `<h2>${d.name}</h2>`, `ABN ${d.abn}`, d.suburb, '<br><small>INVOICE NO</small>', `${d.formatIssued('yy')}-${d.serial.slice(2)}`,
          '<br><small>ISSUED</small>', d.formatIssued('dd.MM.yyyy'), '<br><small>DUE</small>', d.formatDue('dd.MM.yyyy'),
          '<br><small>BSB</small>', d.bsb, '<br><small>ACCOUNT</small>', d.account),
        m.renderBlock('width:420px', '<h1 style="letter-spacing:8px">TAX INVOICE</h1>', m.renderStacked('PREPARED FOR', d.payer.name),
          m.renderItems(d.items, 'lined', ['Deliverable', 'Fee']), m.renderTotals({ Fees: d.subtotal, 'GST (10%)': d.gst, 'Your investment': d.total })),
      )]],
    }),
  },
  'rounded-summary': {
    trade: 'Bookkeeping',
    build: (d) => ({
      expected: { supplierName: [d.name, d.person], invoiceNumber: `INV${d.serial}`, amountCents: d.total - d.deposit },
      style: '--accent:#2f7d5b',
      pages: [[
        m.renderColumns('', m.renderRight('<h1>TAX INVOICE</h1>', `<b>${d.name}</b>`, d.person, `ABN ${d.abn}`, d.mobile)),
        m.renderColumns(
          m.renderStacked('BILL TO', `${d.payer.name}<br>${d.payer.address}`),
          m.renderPairs({ 'Invoice Number:': `INV${d.serial}`, 'P.O./S.O. Number:': d.drawDigits(5), 'Invoice Date:': d.formatIssued('MMMM d, yyyy'), 'Payment Due:': d.formatDue('MMMM d, yyyy'), 'Amount Due (AUD):': formatMoney(d.total - d.deposit) }),
        ),
        m.renderItems(d.items, 'banded', ['Services', 'Hours', 'Rate', 'Amount']),
        m.renderTotals({ 'Subtotal:': d.subtotal, [`GST 10% (${d.abn}):`]: d.gst, 'Total:': d.total, [`Payment on ${d.formatIssued('MMMM d, yyyy')} using a bank payment:`]: d.deposit, 'Amount Due (AUD):': d.total - d.deposit }),
        `<p><b>Notes / Terms</b><br>${d.person}<br>BSB - ${d.bsb.replace('-', '')}<br>ACC - ${d.account}</p>`,
      ]],
    }),
  },
  'enterprise-landscape': {
    trade: 'Packaging',
    build: (d) => ({
      expected: { invoiceNumber: `90${d.serial}114` },
      size: [297, 210],
      style: 'font-family:Liberation Sans Narrow',
      pages: [[
        m.renderColumns(m.renderLines(`<h2>${d.company.toUpperCase()}</h2>`, `ABN ${d.abn} · ${d.street}, ${d.suburb}`), '<h1>TAX INVOICE</h1>'),
        m.renderStrip({ 'Sold-to party': d.customerNumber, 'Sales<br>order': d.drawDigits(9), 'Delivery<br>number': d.drawDigits(9), 'Document<br>number': `90${d.serial}114`, 'Document<br>date': d.formatIssued('dd.MM.yyyy'), 'Net due<br>date': d.formatDue('dd.MM.yyyy'), Currency: 'AUD' }, 'grid shaded'),
        m.renderLines(d.payer.name.toUpperCase(), `ABN ${d.payer.abn}`),
        m.renderTable('figures lined', ['Material', 'Description', 'Qty', 'Net value', 'GST', 'Gross value'], [
          ...d.items.map((item) => [d.drawDigits(7), item.name, item.quantity, formatNumber(item.amount), formatNumber(item.gst), formatNumber(item.amount + item.gst)]),
          ['', '<b>Totals</b>', '', formatNumber(d.subtotal), formatNumber(d.gst), `<b>${formatNumber(d.total)}</b>`],
        ]),
        m.renderFooter(m.renderStrip({ Bank: d.bank, 'Branch (BSB)': d.bsb, 'Bank account': d.account, SWIFT: 'EXAMAU2S', Remittances: d.email }, 'grid')),
      ]],
    }),
  },
  'thermal-docket': {
    trade: 'Produce',
    build: (d) => ({
      expected: { invoiceNumber: `02-${d.serial}`, gstCents: d.items[0].gst, amountCents: d.subtotal + d.items[0].gst },
      size: [80, 190],
      style: 'font:8pt/1.3 DejaVu Sans Mono;color:#444',
      pages: [[
        m.renderCentred(`<b>${d.name.toUpperCase()}</b>`, d.suburb, `ABN ${d.abn}`, `PH ${d.phone}`, '<br>** TAX INVOICE **'),
        `<p>Docket: 02-${d.serial}<br>${d.formatIssued('dd/MM/yy')} 06:42 Till 2<br>Acct: ${d.customerNumber} HARBOUR LANE CAFE</p>`,
        m.renderTable('figures', [], d.items.map((item, index) => [`${index === 0 ? '*' : ''}${item.name}`, formatNumber(item.amount + (index === 0 ? item.gst : 0))])),
        m.renderTotals({ TOTAL: d.subtotal + d.items[0].gst, 'ON ACCOUNT': d.subtotal + d.items[0].gst, '* GST INCL': d.items[0].gst }),
        m.renderCentred(`<br>STRICTLY ${d.termDays} DAYS`, `BSB ${d.bsb}`, `ACC ${d.account}`, 'NO RETURNS AFTER 2 DAYS'),
      ]],
    }),
  },
  'emailed-body': {
    trade: 'Window Cleaning',
    build: (d) => ({
      expected: { supplierName: [d.name, d.person], invoiceNumber: d.serial.slice(2) },
      style: 'font-size:11pt',
      pages: [[
        m.renderPairs({ 'From:': `${d.person} &lt;${d.email}&gt;`, 'Sent:': d.formatIssued('EEEE, d MMMM yyyy'), 'To:': d.payer.name, 'Subject:': `Tax invoice ${d.serial.slice(2)}` }),
        `<hr><p>Hi team,</p><p>The windows and awning are all done. That comes to ${formatMoney(d.total)} including ${formatMoney(d.gst)} GST.
         Could you pop it into ${d.bsb} ${d.account} with ${d.bank} by ${d.formatDue('EEEE d MMMM')}? Next visit is ${d.formatOffset(42, 'd MMMM')}.</p>`,
        m.renderLines('Thanks,', d.person, `<b>${d.name}</b>`, `ABN ${d.abn}`, d.mobile),
      ]],
    }),
  },
  'carbon-book': {
    trade: 'Handyman',
    build: (d) => {
      const write = (text) => `<span style="font:17pt Z003;color:#23368c">${text}</span>`;
      return {
        expected: { supplierName: [d.name], invoiceNumber: d.serial.slice(3), dueDate: null },
        size: [148, 210],
        pages: [[
          m.renderColumns('<h2>TAX INVOICE / STATEMENT</h2>', `<h2 style="color:#c22">No. ${d.serial.slice(3)}</h2>`),
          m.renderPairs({ Date: write(d.formatIssued('d/M/yy')), To: write('Harbour Lane Cafe'), From: write(d.name), ABN: write(d.abn), 'Order No.': '' }, 'lined'),
          m.renderTable('grid figures', ['Description', 'Price'], d.items.map((item) => [write(item.name), write(formatNumber(item.amount + item.gst))])),
          m.renderTotals({ 'TOTAL INCLUSIVE OF G.S.T.': write(formatMoney(d.total)), 'Total includes G.S.T. of': write(formatMoney(d.gst)) }),
          `<p>${write(`BSB ${d.bsb} &nbsp; Acc ${d.account}`)}</p>`,
        ]],
      };
    },
  },
  'long-order': {
    trade: 'Beverages',
    build: (d) => {
      const items = d.drawItems(44);
      const sumAmounts = (part) => part.reduce((sum, item) => sum + item.amount, 0);
      const gst = Math.round((sumAmounts(items) + 2500) / 10);
      const total = sumAmounts(items) + 2500 + gst;
      const heading = m.renderColumns(`<h2>${d.company}</h2>ABN ${d.abn}`, m.renderRight(`Tax Invoice PSI-${d.serial}`, `Posted ${d.formatIssued('d-MMM-yy')}`, `Account ${d.customerNumber}`));
      return {
        expected: { invoiceNumber: `PSI-${d.serial}`, amountCents: total, gstCents: gst },
        style: 'font-size:9pt',
        pages: [
          [heading, m.renderLines('Deliver to', d.payer.name), m.renderItems(items.slice(0, 32), 'striped'), m.renderTotals({ 'Carried forward': sumAmounts(items.slice(0, 32)) })],
          [heading, m.renderTotals({ 'Brought forward': sumAmounts(items.slice(0, 32)) }), m.renderItems(items.slice(32), 'striped'),
            m.renderStrip({ Goods: formatNumber(sumAmounts(items)), Freight: '25.00', 'GST amount': formatNumber(gst), 'Invoice value': formatNumber(total) }, 'grid centred'),
            `<p>Settlement is required no later than ${d.formatDue('d-MMM-yy')}. Deposit to ${d.bank}, BSB No. ${d.bsb}, Account No. ${d.account}, quoting account ${d.customerNumber}.</p>`],
        ],
      };
    },
  },
};
