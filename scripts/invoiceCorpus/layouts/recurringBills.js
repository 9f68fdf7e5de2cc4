// Batch 2: bills and notices from utilities, councils, landlords, insurers and professional firms.
const m = require('../markup');

const { formatMoney, formatNumber } = m;
const NO_BANK_DETAILS = { bsb: null, accountNumber: null };

module.exports = {
  telco: {
    trade: 'Telecom',
    build: (d) => ({
      expected: { invoiceNumber: `T311${d.serial}07`, amountCents: d.total + d.previous },
      style: '--accent:#5b2a86',
      pages: [
        [
          m.renderColumns(`<h1 style="color:var(--accent)">${d.brand.toLowerCase()}</h1>`, m.renderRight('<b>Tax Invoice</b>', `<small>${d.company} ABN ${d.abn}</small>`)),
          m.renderColumns(m.renderLines(d.payer.name.toUpperCase(), d.payer.address), m.renderLines(m.renderStacked('Account number', m.groupDigits(d.customerNumber, 4)), m.renderStacked('Bill number', `T311${d.serial}07`), m.renderStacked('Bill issued', d.formatIssued('dd MMM yy')))),
          m.renderColumns(
            m.renderBox('Overdue', `<h2>${formatMoney(d.previous)}</h2>`, 'Pay now'), '<h1>+</h1>',
            m.renderBox('New charges', `<h2>${formatMoney(d.total)}</h2>`, `Due ${d.formatDue('dd MMM yy')}`), '<h1>=</h1>',
            m.renderFilled('Total to pay', `<h2>${formatMoney(d.total + d.previous)}</h2>`),
          ),
          m.renderItems(d.items.map((item) => ({ ...item, amount: item.amount + item.gst })), 'lined', ['Your services', 'incl. GST']),
          `GST included in new charges ${formatMoney(d.gst)}<p><small>A $15 late fee applies if we don't receive payment by the due date.</small></p>`,
        ],
        ['<h2>Ways to pay</h2>', m.renderColumns(
          m.renderLines('<b>Direct debit</b>', 'Set it up online and payments will be', 'deducted on the due date.'),
          m.renderLines('<b>BPAY</b>', `Biller Code: ${d.drawDigits(6)}`, `Ref: ${d.customerNumber}4`),
          m.renderLines('<b>EFT</b>', `BSB ${d.bsb.replace('-', ' ')}`, `Account ${m.groupDigits(d.account, 3)}`, `Reference ${d.customerNumber}`),
        )],
      ],
    }),
  },
  'council-trade-waste': {
    trade: 'Shire Council',
    build: (d) => ({
      expected: { ...NO_BANK_DETAILS, supplierName: [d.name], invoiceNumber: `${d.serial}3`, amountCents: d.subtotal, gstCents: [0, null] },
      pages: [[
        m.renderColumns(`<h1>${d.name}</h1>`, m.renderRight(`ABN ${d.abn}`, `Locked Bag 12, ${d.suburb}`, `Telephone ${d.phone}`)),
        m.renderCentred('<h2>SUNDRY DEBTOR TAX INVOICE</h2>'),
        m.renderColumns(m.renderLines(d.payer.name, d.payer.address), m.renderPairs({ 'Debtor No': d.customerNumber, 'Assessment No': d.drawDigits(7), 'Invoice No': `${d.serial}3`, 'Date of Notice': d.formatIssued(), 'Last Day to Pay': d.formatDue() }, 'grid')),
        m.renderTable('figures grid shaded', ['Particulars', 'GST', 'Amount'], d.items.map((item) => [item.name, '0.00', formatNumber(item.amount)])),
        m.renderTotals({ 'Total GST': 0, 'TOTAL NOW PAYABLE': d.subtotal }),
        '<p><small>Interest accrues at 10.50% per annum on amounts unpaid 60 days after the due date.</small></p>',
        m.renderSlip(m.renderColumns(m.renderBox('BPAY', `Biller Code: ${d.drawDigits(6)}`, `Ref: ${d.customerNumber}`), m.renderBox('Post Billpay', `Billpay Code: ${d.drawDigits(4)}`), m.renderPairs({ Account: d.customerNumber, Amount: formatMoney(d.subtotal) }))),
      ]],
    }),
  },
  'law-firm-trust': {
    trade: 'Lawyers',
    build: (d) => ({
      expected: { supplierName: [d.name, d.holdingCompany], invoiceNumber: `B${d.serial}`, amountCents: d.total - d.deposit },
      style: 'font:11pt/1.3 P052',
      pages: [
        [
          m.renderCentred(`<h1 style="letter-spacing:3px;font-weight:400">${d.name.toUpperCase()}</h1>`, `${d.street}, ${d.suburb} | DX ${d.drawDigits(4)}`),
          `<p>${d.formatIssued('d MMMM yyyy')}</p>`,
          m.renderColumns(m.renderLines('The Directors', d.payer.name, d.payer.address), m.renderPairs({ 'Our ref:': `JW:${d.drawDigits(6)}`, 'Bill no:': `B${d.serial}` })),
          '<h3>TAX INVOICE - Renewal of retail lease</h3>',
          m.renderTable('figures lined', ['', 'Amount', 'GST', 'Total'], [
            ['Professional fees', formatMoney(d.subtotal - 3000), formatMoney(d.gst - 300), formatMoney(d.total - 3300)],
            ['Disbursements', '$30.00', '$3.00', '$33.00'],
            ['<b>Total this bill</b>', formatMoney(d.subtotal), formatMoney(d.gst), formatMoney(d.total)],
            ['Less monies held in trust', '', '', `(${formatMoney(d.deposit)})`],
            ['<b>Balance to be remitted</b>', '', '', `<b>${formatMoney(d.total - d.deposit)}</b>`],
          ]),
          `<p>Our terms are ${d.termDays} days from the date of this bill. You may apply for a costs assessment within 12 months, or request an itemised bill within 30 days.</p>`,
          m.renderFooter(`<small>${d.holdingCompany} trading as ${d.name} ABN ${d.abn}. Liability limited by a scheme approved under Professional Standards Legislation.</small>`),
        ],
        ['<h2>Remittance</h2>', m.renderColumns(
          m.renderBox('<b>Trust account (retainers only)</b>', `${d.name} Law Practice Trust`, `BSB: 062-${d.drawDigits(3)}`, `Account: ${d.drawDigits(8)}`),
          m.renderBox('<b>Office account (to pay this bill)</b>', d.name, `BSB: ${d.bsb}`, `Account: ${d.account}`),
        )],
      ],
    }),
  },
  'commercial-rent': {
    trade: 'Real Estate',
    build: (d) => ({
      expected: { supplierName: [d.company, d.holdingCompany], invoiceNumber: `${d.serial}9` },
      style: '--accent:#111',
      pages: [[
        m.renderFilled(`<h1>${d.brand}</h1>`, 'Commercial | Industrial | Retail'),
        m.renderColumns(m.renderLines(d.company, `ABN: ${d.abn}`, d.street, d.suburb), m.renderRight('<h2>Tax Invoice</h2>', `Invoice ${d.serial}9`, `Created ${d.formatIssued('d/MM/yyyy')}`)),
        m.renderPairs({ Tenant: d.payer.name, Premises: 'Shop 2, 14 Harbour Lane, Pyrmont', Landlord: d.holdingCompany, 'Rent paid to': d.formatOffset(d.termDays - 1) }),
        m.renderTable('figures lined shaded', ['Details', 'Due', 'Ex GST', 'GST', 'Paid', 'Owing'], [
          [`Rent ${d.formatDue()} to ${d.formatOffset(d.termDays + 30)}`, d.formatDue(), formatMoney(d.subtotal - 4000), formatMoney(d.gst - 400), '$0.00', formatMoney(d.total - 4400)],
          ['Outgoings', d.formatDue(), '$40.00', '$4.00', '$0.00', '$44.00'],
          ['', '', ...[d.subtotal, d.gst, 0, d.total].map((cents) => `<b>${formatMoney(cents)}</b>`)],
        ]),
        m.renderSlip('<b>Pay into our trust account</b>', m.renderStrip({ 'Account name': `${d.name} Trust`, BSB: d.bsb, 'Account no.': d.account, 'Tenant ref': d.customerNumber, 'Total owing': formatMoney(d.total) })),
      ]],
    }),
  },
  'insurance-broker': {
    trade: 'Insurance Brokers',
    build: (d) => ({
      expected: { invoiceNumber: `I0${d.serial}2`, amountCents: d.total + d.deposit },
      style: 'font-size:9pt',
      pages: [[
        m.renderColumns(`<h2>${d.company}</h2>ABN ${d.abn} AFSL ${d.drawDigits(6)}`, m.renderBox('<b>TAX INVOICE</b>', `Invoice Date: ${d.formatIssued()}`, `Invoice No: I0${d.serial}2`, 'Our Reference: HARBOURLAN')),
        m.renderLines(d.payer.name, d.payer.address),
        m.renderColumns(
          m.renderPairs({ 'Class of Policy:': 'Business Pack', 'Insurer:': `Meridian General Insurance Limited<br>ABN: ${d.drawAbn()}`, 'The Insured:': d.payer.name }),
          m.renderBox('RENEWAL', `Policy No: ${d.drawDigits(9)}`, 'Period of Cover:', `From ${d.formatOffset(40)}`, `to ${d.formatOffset(405)} at 4:00 pm`),
        ),
        '<p>Public liability $20,000,000. Contents $150,000. Excess $500.00 each claim.</p>',
        m.renderStrip({ Premium: formatMoney(d.subtotal - 5000), 'Fire Levy': '$0.00', 'Broker Fee': '$50.00', GST: formatMoney(d.gst), 'Stamp Duty': formatMoney(d.deposit) }, 'grid centred'),
        m.renderTotals({ TOTAL: d.total + d.deposit }), m.renderRight('<small>(A processing fee applies for credit card payments)</small>'),
        m.renderSlip(m.renderColumns(m.renderLines('<b>Direct deposit</b>', `BSB: ${d.bsb}`, `A/c: ${d.account}`), m.renderLines(`Please pay within ${d.termDays} days of the invoice date`, `<b>AMOUNT DUE ${formatMoney(d.total + d.deposit)}</b>`))),
      ]],
    }),
  },
  'water-authority': {
    trade: 'Water',
    build: (d) => ({
      expected: { ...NO_BANK_DETAILS, supplierName: [d.name, `${d.name} Corporation`], invoiceNumber: `77${d.serial}01`, amountCents: d.subtotal, gstCents: [0, null] },
      style: '--accent:#0a79b8',
      pages: [[
        m.renderColumns(`<h1 style="color:var(--accent)">${d.name}</h1>`, m.renderPairs({ Faults: '13 20 90', Enquiries: '1300 555 012' })),
        m.renderColumns(
          m.renderStacked('Last bill', formatMoney(d.previous)), m.renderStacked('Payments', formatMoney(d.previous)), m.renderStacked('Balance', '$0.00'), m.renderStacked('This bill', formatMoney(d.subtotal)),
          m.renderFilled('Please pay', `<h1>${formatMoney(d.subtotal)}</h1>`, 'by', `<h2>${d.formatDue('dd/MM/yy')}</h2>`),
        ),
        m.renderLines(d.payer.name, d.payer.address, `<br>Tax invoice no. 77${d.serial}01 &nbsp; Date of issue ${d.formatIssued('d MMMM yyyy')}`, `Account number ${d.customerNumber}`),
        m.renderItems(d.items, 'lined', ['Fixed and usage charges - GST free', '$']),
        `<p>Next meter reading due ${d.formatOffset(90, 'd MMM yyyy')}. Average daily cost $6.12.</p>`,
        m.renderSlip(`BPAY Biller code: ${d.drawDigits(5)} Ref no: ${d.customerNumber}`, `<small>${d.name} Corporation ABN ${d.abn}</small>`),
      ]],
    }),
  },
  'statement-with-ageing': {
    trade: 'Dairy',
    build: (d) => ({
      expected: { invoiceNumber: `ST${d.serial}`, amountCents: d.total + d.previous, gstCents: [null, d.gst] },
      style: 'font:9pt Nimbus Mono PS',
      pages: [[
        m.renderColumns(m.renderLines(`<h2>${d.company}</h2>`, `ABN ${d.abn}`), m.renderPairs({ 'STATEMENT NO': `ST${d.serial}`, 'STATEMENT DATE': d.formatIssued(), 'ACCOUNT NO': d.customerNumber })),
        m.renderBox(d.payer.name, d.payer.address),
        m.renderTable('figures shaded', ['Date', 'Invoice No', 'Debit', 'Balance'], [
          [d.formatOffset(-30), 'Opening balance', '', formatNumber(d.previous)],
          ...d.items.map((item, index) => [d.formatOffset(index * 4 - 25), d.drawDigits(6), formatNumber(item.amount + item.gst), formatNumber(d.items.slice(0, index + 1).reduce((sum, row) => sum + row.amount + row.gst, d.previous))]),
        ]),
        m.renderFooter(
          m.renderStrip({ '90 Days': '0.00', '60 Days': '0.00', '30 Days': formatNumber(d.previous), Current: formatNumber(d.total), 'Total Due': formatNumber(d.total + d.previous) }, 'grid centred'),
          `PAYMENT IS DUE ON ${d.formatDue()}`, `BANK: ${d.bank} &nbsp; BSB: ${d.bsb.replace('-', '')} &nbsp; ACCT: ${d.account}`,
        ),
      ]],
    }),
  },
  'progress-claim': {
    trade: 'Builders',
    build: (d) => {
      const retention = Math.round(d.subtotal / 20);
      const gst = Math.round((d.subtotal - retention) / 10);
      return {
        expected: { invoiceNumber: `PC-${d.serial}-04`, amountCents: d.subtotal - retention + gst, gstCents: gst },
        pages: [[
          '<h1>Payment Claim and Tax Invoice</h1>',
          m.renderTable('grid shaded', ['Respondent', 'Claimant'], [[`${d.payer.name}<br>ABN ${d.payer.abn}`, `${d.company}<br>ABN ${d.abn}`]]),
          m.renderStrip({ 'Claim no.': '4', 'Invoice ref.': `PC-${d.serial}-04`, 'Reference date': d.formatIssued(), 'Due date for payment': d.formatDue() }, 'grid'),
          m.renderTotals({
            'Original contract sum': d.subtotal * 6, 'Approved variations': d.previous, 'Revised contract sum': d.subtotal * 6 + d.previous,
            'Total works completed': d.subtotal * 4, 'Less previously certified': d.subtotal * 3, 'Value of this claim': d.subtotal,
            'Retention withheld (5%)': -retention, 'Net claim': d.subtotal - retention, 'Add 10% GST': gst, 'Claimed amount': d.subtotal - retention + gst,
          }, (cents) => (cents < 0 ? `-${formatMoney(-cents)}` : formatMoney(cents)), 'lined'),
          `<p>Balance to complete: ${formatMoney(d.subtotal * 2 + d.previous)}. A payment schedule must be served within 10 business days.</p>`,
          m.renderPairs({ 'Financial institution': d.bank, 'BSB number': d.bsb, 'Account number': d.account }, 'grid'),
        ]],
      };
    },
  },
  'strata-levy': {
    trade: 'Strata',
    build: (d) => ({
      expected: { supplierName: [d.company], invoiceNumber: `LN${d.serial}`, amountCents: d.total - 2000 },
      pages: [[
        m.renderRight(`<h2>${d.company}</h2>`, `ABN ${d.abn}`, d.email),
        m.renderCentred('<h2>NOTICE OF LEVIES DUE</h2>', 'Tax Invoice'),
        m.renderColumns(m.renderLines(d.payer.name, d.payer.address), m.renderPairs({ 'Notice No.': `LN${d.serial}`, Issued: d.formatIssued(), Lot: '2', 'Strata Plan': d.drawDigits(5) })),
        m.renderTable('figures grid', ['Due Date', 'Details', 'Admin Fund', 'Capital Works', 'Total'], [[d.formatDue(), 'Quarterly levy', formatNumber(d.total - d.deposit), formatNumber(d.deposit), formatNumber(d.total)]]),
        m.renderTotals({ 'Total of this notice': d.total, Arrears: 0, 'Interest on arrears': 0, Prepaid: '$20.00 CR', 'Total amount payable': d.total - 2000 }),
        m.renderRight(`(Levies include GST of ${formatMoney(d.gst)})`),
        m.renderSlip(m.renderPairs({ '<b>BPAY</b>': `Biller code ${d.drawDigits(5)} Ref ${d.customerNumber}`, '<b>EFT</b>': `BSB ${d.bsb} Acct No ${d.account}`, '<b>Phone</b>': 'Call 1300 555 311' }, 'lined')),
      ]],
    }),
  },
  'direct-debit-waste': {
    trade: 'Waste Services',
    build: (d) => ({
      expected: { ...NO_BANK_DETAILS, invoiceNumber: `WS/${d.serial}/26` },
      style: '--accent:#3d7a1f;font-family:DejaVu Sans Condensed',
      pages: [[
        m.renderColumns(m.renderFilled(`<h2>${d.company}</h2>`, `ABN ${d.abn}`), m.renderStrip({ 'Tax Invoice': `WS/${d.serial}/26`, Date: d.formatIssued(), Customer: d.customerNumber }, 'banded')),
        m.renderLines('<b>Service address</b>', d.payer.name, d.payer.address),
        m.renderItems(d.items, 'banded striped'),
        m.renderTotals({ 'Charges excluding GST': d.subtotal, 'Goods and Services Tax': d.gst, 'Charges including GST': d.total }),
        m.renderBox('<b>No action needed</b>', `${formatMoney(d.total)} will be debited from your nominated account (BSB 062-${d.drawDigits(3)}, account ending ${d.drawDigits(3)}) on ${d.formatDue('d MMMM yyyy')}.`),
      ]],
    }),
  },
  'factored-labour-hire': {
    trade: 'Staffing',
    build: (d) => ({
      expected: { invoiceNumber: `${d.serial}0` },
      pages: [[
        m.renderColumns(m.renderLines('<h1>TAX INVOICE</h1>', `Number ${d.serial}0`, `Dated ${d.formatIssued('d MMM yyyy')}`, `Week ending ${d.formatOffset(-3, 'd MMM yyyy')}`), m.renderRight(`<h2>${d.company}</h2>`, `A.B.N. ${d.abn}`, d.street, d.suburb)),
        m.renderPairs({ Client: d.payer.name, 'Client ABN': d.payer.abn, 'Trading terms': `${d.termDays} days nett` }),
        m.renderItems(d.items, 'lined', ['Candidate / shift', 'Hours', 'Rate', 'Total']),
        m.renderTotals({ 'Total hours': `${d.items.reduce((sum, item) => sum + item.quantity, 0)}.00`, Total: d.subtotal, 'GST payable': d.gst, 'Total payable': d.total }),
        m.renderBox(`<b>NOTICE OF ASSIGNMENT</b> This debt has been assigned to Pinnacle Debtor Finance Limited ABN ${d.drawAbn()}, and only payment to the following account will discharge it. ${d.bank} BSB ${d.bsb} Account ${d.account}. Disputes must be raised within 3 days.`),
      ]],
    }),
  },
  'pay-on-time-energy': {
    trade: 'Gas',
    build: (d) => ({
      expected: { invoiceNumber: `${d.serial}5518` },
      style: '--accent:#c8102e',
      pages: [[
        m.renderColumns(m.renderLines(`<h1>${d.name}</h1>`, 'Energy for small business'), m.renderPairs({ 'Your account no.': d.customerNumber, 'Tax invoice': `${d.serial}5518`, 'Issue date': d.formatIssued('d MMM yy') })),
        m.renderColumns(m.renderLines(d.payer.name, d.payer.address), m.renderFilled(m.renderPairs({ 'DUE DATE': `<b>${d.formatDue('d MMM yy')}</b>`, 'AMOUNT DUE': `<b>${formatMoney(d.total)}</b>`, 'If paid after the due date': formatMoney(d.total + 1200) }))),
        m.renderTotals({ 'Opening balance': d.previous, 'Payment received - thank you': `${formatMoney(d.previous)} CR`, 'Balance carried forward': 0, [`New charges (incl. GST of ${formatMoney(d.gst)})`]: d.total, 'Account balance': d.total }, formatMoney, 'lined'),
        m.renderSlip(m.renderColumns(m.renderLines('<b>Bank transfer</b>', `BSB: ${d.bsb}`, `Acc no: ${d.account}`, `Ref: ${d.customerNumber}`), m.renderLines('<b>Mail</b>', 'Make cheques payable to', d.company), m.renderLines('<b>Card</b>', 'A 0.45% fee applies')), `<small>${d.company} ABN ${d.abn}</small>`),
      ]],
    }),
  },
};
