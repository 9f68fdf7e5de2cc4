// Batch 3: invoices that small businesses design themselves, in word processors and spreadsheets.
const { addMonths, format, setDate } = require('date-fns');

const m = require('../markup');

const { formatMoney, formatNumber } = m;

module.exports = {
  'dot-leaders': {
    trade: 'Piano Tuning',
    build: (d) => {
      const renderLeader = (label, value) => `${label.padEnd(52 - value.length, '.')}${value}`;
      return {
        expected: { supplierName: [d.person, d.name], invoiceNumber: `${d.serial.slice(3)}/26` },
        style: 'font:11pt/1.6 Liberation Mono',
        pages: [[
          m.renderCentred(d.person.toUpperCase(), `(trading as ${d.name})`, `A.B.N.: ${d.abn.replace(/ /g, '-')}`, `<br>T A X &nbsp; I N V O I C E<br><br>`),
          m.renderLines(renderLeader('Invoice', `${d.serial.slice(3)}/26`), renderLeader('Date', d.formatIssued('d.M.yyyy')), renderLeader('For', 'Harbour Lane Cafe'), '<br>',
            ...d.items.map((item) => renderLeader(item.name, formatMoney(item.amount))), renderLeader('Plus G.S.T.', formatMoney(d.gst)), renderLeader('AMOUNT OWING', formatMoney(d.total)), '<br>',
            renderLeader('B.S.B.', d.bsb), renderLeader('Account', d.account), `Terms: Nett ${d.termDays} days`),
        ]],
      };
    },
  },
  'deposit-request': {
    trade: 'Joinery',
    build: (d) => ({
      expected: { invoiceNumber: `J${d.serial}-D`, amountCents: d.deposit },
      style: 'font-family:URW Bookman',
      pages: [[
        m.renderColumns(`<h1>${d.name}</h1>`, m.renderRight('Tax Invoice', `<b>J${d.serial}-D</b>`, d.formatIssued('d MMMM yyyy'))),
        m.renderLines(`Customer: ${d.payer.name}`, `Quote: Q${d.drawDigits(4)}`),
        m.renderItems(d.items, 'lined', ['Scope', 'Price']),
        m.renderTotals({ 'Job value': d.subtotal, GST: d.gst, 'Job total': d.total, 'Balance on completion': d.total - d.deposit, 'Deposit required now': d.deposit }),
        `<p>We will book your job once the deposit arrives. Kindly pay before ${d.formatDue('d MMMM yyyy')}.</p>`,
        m.renderFooter(m.renderCentred(`${d.company} • ABN ${d.abn} • BSB ${d.bsb} • ACC ${d.account} • ${d.mobile}`)),
      ]],
    }),
  },
  'changed-bank-details': {
    trade: 'Meats',
    build: (d) => ({
      expected: { supplierName: [d.name, d.holdingCompany], invoiceNumber: d.serial, dueDate: format(setDate(addMonths(d.issueDate, 1), 20), 'yyyy-MM-dd') },
      pages: [[
        m.renderCentred(`<h1 style="color:#8b1a1a">${d.name.toUpperCase()}</h1>`, 'Wholesale Butchers Since 1974', `${d.holdingCompany} ABN ${d.abn}`),
        m.renderColumns(m.renderLines('SOLD TO:', d.payer.name), m.renderTable('grid centred', ['Date', 'Run', 'Inv #'], [[d.formatIssued('dd-MM-yy'), '4', d.serial]])),
        m.renderItems(d.items, 'grid', ['Product', 'Kg', '$/Kg', 'Value']),
        m.renderTotals({ Nett: d.subtotal, Tax: d.gst, Gross: d.total }, formatNumber),
        `<p style="color:#c00"><b>WE HAVE CHANGED BANKS.</b> Do not use our old account (BSB 083-${d.drawDigits(3)} Acc ${d.drawDigits(8)}).</p>`,
        `<p>New details: BSB ${d.bsb} Acc ${d.account}</p><p>Accounts are payable by the 20th of the following month.</p>`,
      ]],
    }),
  },
  'boxed-digits': {
    trade: 'Fire Protection',
    build: (d) => {
      const renderDigitBoxes = (digits) => `<table class="grid"><tr>${[...digits].map((digit) => `<td>${digit}</td>`).join('')}</tr></table>`;
      return {
        expected: { invoiceNumber: `FP ${d.serial}` },
        pages: [[
          '<h1>Tax invoice</h1>',
          m.renderTable('grid', [], [["Supplier's name", d.company], ["Supplier's ABN", d.abn], ["Recipient's name", d.payer.name], ["Recipient's ABN", d.payer.abn], ['Invoice identifier', `FP ${d.serial}`], ['Date of supply', d.formatOffset(-6)], ['Date of invoice', d.formatIssued()], ['Payment required by', d.formatDue()]]),
          m.renderItems(d.items, 'grid shaded'),
          m.renderTotals({ 'Total price (excluding GST)': d.subtotal, 'Total GST payable': d.gst, 'Total price (including GST)': d.total }, formatMoney, 'grid'),
          '<h3>Electronic funds transfer</h3>',
          m.renderPairs({ 'BSB (must be 6 digits)': renderDigitBoxes(d.bsb.replace('-', '')), 'Account number': renderDigitBoxes(d.account) }),
        ]],
      };
    },
  },
  'value-over-caption': {
    trade: 'Photography',
    build: (d) => {
      const renderCaptioned = (value, caption) => m.renderCentred(`<h2>${value}</h2>`, `<small class="muted">${caption}</small>`);
      return {
        expected: { supplierName: [d.name], invoiceNumber: d.serial.slice(1) },
        style: 'font-family:C059',
        pages: [[
          m.renderCentred(`<h1 style="font-weight:400"><i>${d.name}</i></h1>`, `www.${d.domain}`, '<br><br>'),
          m.renderColumns(renderCaptioned(`#${d.serial.slice(1)}`, 'TAX INVOICE'), renderCaptioned(d.formatIssued('d MMM yyyy'), 'ISSUED'), renderCaptioned(d.formatDue('d MMM yyyy'), 'DUE'), renderCaptioned(formatMoney(d.total), 'TO PAY')),
          `<p>For ${d.payer.name}</p>`,
          m.renderItems(d.items.map((item) => ({ ...item, amount: item.amount + item.gst })), 'lined', ['', '']),
          m.renderRight(`All prices include GST (${formatMoney(d.gst)})`),
          m.renderFooter(m.renderCentred(`bsb ${d.bsb.replace('-', ' ')} / acct ${d.account} / abn ${d.abn}`)),
        ]],
      };
    },
  },
  'sole-trader-no-gst': {
    trade: 'Music',
    build: (d) => {
      const dollars = Math.round(d.subtotal / 1000) * 10;
      return {
        expected: { supplierName: [d.person], invoiceNumber: d.serial.slice(4), amountCents: dollars * 100, gstCents: [null, 0] },
        style: 'font:12pt/1.5 Liberation Serif',
        pages: [[
          `<h2>Invoice ${d.serial.slice(4)}</h2>`,
          m.renderLines(`Name: ${d.person}`, `ABN: ${d.abn.replace(/ /g, '')}`, `Phone: ${d.mobile}`, `Date: ${d.formatIssued('do MMM yyyy')}`, '<br>', 'To: Harbour Lane Cafe', '<br>'),
          m.renderLines(`Acoustic sets on ${d.formatOffset(-8, 'd/M')} and ${d.formatOffset(-1, 'd/M')}, 2 x $${dollars / 2}`, `<b>Total = $${dollars}</b> (no GST)`, '<br>'),
          m.renderLines(`Please pay in ${d.termDays} days to:`, d.bank, `Bsb# ${d.bsb.replace('-', '')}`, `Acc# ${d.account}`, `or PayID ${d.mobile}`),
        ]],
      };
    },
  },
  'workshop-repair-order': {
    trade: 'Automotive',
    build: (d) => ({
      expected: { supplierName: [d.name, d.holdingCompany], invoiceNumber: `R${d.serial}`, amountCents: Math.round(d.total / 5) * 5 },
      style: 'font:9pt Nimbus Sans Narrow;--accent:#444',
      pages: [[
        m.renderColumns(m.renderLines(`<h1>${d.name}</h1>`, `${d.holdingCompany} T/As ${d.name}`, `MVRL ${d.drawDigits(5)} &nbsp; ABN ${d.abn}`, `Ph ${d.phone.slice(5)} Fax 5550 ${d.drawDigits(4)}`), m.renderBox('<h2>TAX INVOICE</h2>', `No: R${d.serial}`)),
        m.renderStrip({ Customer: d.payer.name, 'Account No': d.customerNumber, Date: d.formatIssued(), 'Payment Due': d.formatDue() }, 'banded'),
        m.renderStrip({ Rego: `CX${d.drawDigits(2)}QP`, Make: 'Toyota HiAce', Odometer: `184 ${d.drawDigits(3)}`, 'Next Service Due': d.formatOffset(180), 'Rego Due': d.formatOffset(60) }, 'banded'),
        m.renderItems(d.items, 'banded'),
        m.renderFooter(m.renderColumns(
          m.renderBox('Direct credit', `${d.bank} &nbsp; ${d.bsb} &nbsp; ${d.account}`, 'Parts and labour carry a 90 day warranty'),
          m.renderTotals({ 'Parts total': d.subtotal - d.items[0].amount, 'Labour total': d.items[0].amount, GST: d.gst, Rounding: ((Math.round(d.total / 5) * 5 - d.total) / 100).toFixed(2), 'Inv. total': Math.round(d.total / 5) * 5 }, formatNumber, 'grid'),
        )),
      ]],
    }),
  },
  'card-surcharge': {
    trade: 'Catering Hire',
    build: (d) => ({
      expected: { invoiceNumber: `2026${d.serial}` },
      style: '--accent:#e9b949',
      pages: [[
        m.renderBlock('background:var(--accent);padding:18px', m.renderColumns(`<h1>${d.name}</h1>`, m.renderRight('TAX INVOICE', `Ref. 2026${d.serial}`))),
        m.renderColumns(m.renderStacked('Hirer', d.payer.name), m.renderStacked('Event date', d.formatOffset(35, 'EEE d MMM yyyy')), m.renderStacked('Invoiced', d.formatIssued('EEE d MMM yyyy')), m.renderStacked('Final payment', d.formatDue('EEE d MMM yyyy'))),
        m.renderItems(d.items, 'lined'),
        m.renderTotals({ 'Hire charges': d.subtotal, 'GST component': d.gst, 'Total by bank transfer': d.total, 'Card fee 1.5%': Math.round(d.total * 0.015), 'Total by card': d.total + Math.round(d.total * 0.015) }),
        '<p>Replacement value of the goods on hire: $18,400.00</p>',
        m.renderColumns(m.renderStacked('Pay to', d.company), m.renderStacked('BSB / Account', `${d.bsb} / ${d.account}`), m.renderStacked('ABN', d.abn)),
      ]],
    }),
  },
  'cover-letter': {
    trade: 'Accountants',
    build: (d) => ({
      expected: { invoiceNumber: `${d.serial}6` },
      style: 'font:11pt/1.4 Nimbus Roman',
      pages: [
        [m.renderRight(`<h2>${d.name}</h2>`, 'Chartered Accountants', d.street, d.suburb), `<p>${d.formatIssued('d MMMM yyyy')}</p>`, m.renderLines('Ms R Dunn', d.payer.name, d.payer.address),
          `<p>Dear Rachel,</p><p>We have lodged your activity statement. The ATO will issue its own notice for ${formatMoney(d.previous)} shortly. Our fee note is attached.</p><p>Yours sincerely,<br>${d.person}</p>`,
          m.renderFooter(`<small>${d.company} ABN ${d.abn}</small>`)],
        [`<h2>Memorandum of Fees No. ${d.serial}6</h2>Tax invoice`, m.renderItems(d.items, '', ['For professional services', '']),
          m.renderTotals({ 'Our fee': d.subtotal, 'Add: GST': d.gst, 'WITH COMPLIMENTS': d.total }),
          `<p>Payment would be appreciated within ${{ 7: 'seven', 14: 'fourteen', 21: 'twenty-one', 30: 'thirty' }[d.termDays]} (${d.termDays}) days. Funds may be transferred to our ${d.bank} account number ${m.groupDigits(d.account, 3)} (BSB ${d.bsb}).</p>`],
      ],
    }),
  },
  'freight-forwarder': {
    trade: 'Logistics',
    build: (d) => ({
      expected: { invoiceNumber: `S000${d.serial}/A`, amountCents: d.total + d.previous },
      style: 'font-size:8pt',
      pages: [[
        m.renderRight(`<h2>${d.company.toUpperCase()}</h2>`, `ABN: ${d.abn}`),
        `<h1>TAX INVOICE S000${d.serial}/A</h1>`,
        m.renderColumns(m.renderLines(d.payer.name.toUpperCase(), 'ATTENTION: ACCOUNTS PAYABLE'), m.renderPairs({ 'INVOICE DATE': d.formatIssued('dd-MMM-yy'), 'CUSTOMER ID': 'HARLANSYD', SHIPMENT: `S000${d.drawDigits(5)}`, 'DUE DATE': d.formatDue('dd-MMM-yy'), TERMS: `${d.termDays} days from Inv. Date` }, 'grid')),
        m.renderStrip({ SHIPPER: 'Andes Green Coffee Ltd', 'COMMERCIAL INVOICE NO': `AG-${d.drawDigits(4)}`, 'GOODS VALUE': 'USD 8,410.00', ETA: d.formatOffset(4, 'dd-MMM-yy') }, 'grid shaded'),
        m.renderTable('figures shaded', ['CHARGES', 'GST IN AUD', 'CHARGES IN AUD'], [...d.items.map((item) => [item.name, `10%=${formatNumber(item.gst)}`, formatNumber(item.amount)]), ['Customs duty paid on your behalf', 'Exempt', formatNumber(d.previous)]]),
        m.renderFooter(m.renderTotals({ SUBTOTAL: d.subtotal + d.previous, 'ADD GST': d.gst, 'TOTAL AUD': d.total + d.previous }, formatNumber, 'grid'),
          m.renderTable('grid', ['Transfer Funds To:', ''], [[`Bank ${d.bsb.replace('-', '')} &nbsp; SWIFT EXAMAU3M`, `Account ${d.account}`]])),
      ]],
    }),
  },
  'invoice-with-account-summary': {
    trade: 'Laundry',
    build: (d) => ({
      expected: { invoiceNumber: `L-${d.serial}` },
      pages: [[
        m.renderColumns(m.renderLines('<b>Invoice to</b>', d.payer.name, d.payer.address, `ABN ${d.payer.abn}`), m.renderLines('<b>Remit to</b>', d.company, d.street, `ABN ${d.abn}`), m.renderRight('<h2>Tax Invoice</h2>', `L-${d.serial}`, d.formatIssued('yyyy-MM-dd'))),
        m.renderItems(d.items, 'striped'),
        m.renderTotals({ 'Taxable supplies': d.subtotal, 'GST-free supplies': 0, 'GST @ 10%': d.gst, 'Due for this invoice': d.total }),
        `<p>Pay by: ${d.formatDue('yyyy-MM-dd')}</p><h3>Other open invoices, for your information</h3>`,
        m.renderTable('figures lined', ['Invoice', 'Due date', 'Outstanding'], [[`L-${d.drawDigits(5)}`, d.formatOffset(-9, 'yyyy-MM-dd'), formatMoney(d.previous)], [`L-${d.drawDigits(5)}`, d.formatOffset(-2, 'yyyy-MM-dd'), formatMoney(d.deposit)]]),
        m.renderBox(`Branch number: ${d.bsb}`, `Account number: ${d.account}`),
      ]],
    }),
  },
  'pictured-letterhead': {
    trade: 'Signs',
    build: (d) => ({
      expected: { invoiceNumber: `SG${d.serial}` },
      pages: [[
        `<canvas id="letterhead" width="1800" height="330" style="width:100%"></canvas><script>
          const context = letterhead.getContext('2d');
          context.fillStyle = '#143d59'; context.fillRect(0, 0, 1800, 330); context.fillStyle = '#fff';
          context.font = 'bold 84px Liberation Sans'; context.fillText(${JSON.stringify(d.company)}, 50, 130);
          context.font = '38px Liberation Sans'; context.fillText('ABN ${d.abn}', 50, 210);
          context.fillText('Direct deposit: BSB ${d.bsb} Account ${d.account}', 50, 275);</script>`,
        m.renderColumns(m.renderLines('Attention: Accounts', d.payer.name), m.renderPairs({ 'Tax Invoice Nº': `SG${d.serial}`, Date: d.formatIssued(), 'Please pay by': d.formatDue() })),
        m.renderItems(d.items, 'lined'),
        m.renderTotals({ 'Sub-total': d.subtotal, 'Tax (10%)': d.gst, 'Grand total': d.total }),
      ]],
    }),
  },
};
