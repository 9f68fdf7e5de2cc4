const { createHash } = require('node:crypto');
const { addDays, format } = require('date-fns');

const PAYER = {
  name: 'Harbour Lane Cafe Pty Ltd',
  abn: '25 640 218 375',
  address: '14 Harbour Lane<br>Pyrmont NSW 2009',
};

const splitList = (text) => text.split(/,\s+/);
const BRANDS = splitList(`Coolabah, Merri Creek, Tasman, Inland, Ellery & Voss, Kestrel, Blue Wren,
  Nguyen Bros, O'Halloran, Southgate, Lillypilly, Ironstone, Papadakis, Apex 24, Wombat Hill,
  McAllister, Quandong, DJR, Five Ways, Zammit, Goulburn Valley, Red Cedar, Singh & Co, Northbank`);
const PEOPLE = splitList(`Priya Raman, Tom Gallagher, Lucy Okafor, Dimitri Kostas, Mei Lin Chow,
  Jack Whitlam, Sofia Marchetti, Ahmed Haddad`);
const SURNAMES = splitList('Calloway, Brandt, Ferraro, Tuckwell, Lindqvist, Abara, Moorcroft');
const STREETS = splitList('Wattle Street, Foundry Road, Station Parade, Enterprise Drive, King St');
const SUBURBS = splitList(`Alexandria NSW 2015, Brunswick VIC 3056, Milton QLD 4064,
  Osborne Park WA 6017, Norwood SA 5067, Mitchell ACT 2911`);
const ITEMS = splitList(`Call-out and inspection, Replacement parts, Labour, Monthly service,
  Consumables, Delivery, Filter cartridge 10", Equipment hire, Installation, Travel, Waste removal,
  Safety check and tag, Coffee beans 1kg, Takeaway cups 8oz, After hours attendance`);
const BANK_PREFIXES = { ANZ: '01', Westpac: '03', CBA: '06', NAB: '08', 'Bendigo Bank': '63' };

/** Returns a function that yields the same numbers, from 0 to 1, for the same seed. */
function createRandom(seed) {
  let drawCount = 0;
  return () =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Prefixes nine digits with the two that satisfy the ABN checksum. */
function completeAbn(nineDigits) {
  const sum = [...nineDigits].reduce((total, digit, index) => total + digit * (3 + 2 * index), 0);
  return `${10 + ((89 - (sum % 89)) % 89)}${nineDigits}`;
}

const formatAbn = (digits) => digits.replace(/(..)(...)(...)(...)/, '$1 $2 $3 $4');

/** Invents one invoice from a supplier in `trade`. Amounts are cents. */
function createInvoiceData(random, trade) {
  const drawInteger = (min, max) => min + Math.floor(random() * (max - min + 1));
  const drawOne = (values) => values[drawInteger(0, values.length - 1)];
  const drawDigits = (count) => Array.from({ length: count }, () => drawInteger(0, 9)).join('');
  const drawAbn = () => formatAbn(completeAbn(drawDigits(9)));
  const drawItems = (count) =>
    Array.from({ length: count }, () => {
      const [quantity, price] = [drawInteger(1, 6), drawInteger(90, 7000) * 5];
      const amount = quantity * price;
      return { name: drawOne(ITEMS), quantity, price, amount, gst: Math.round(amount / 10) };
    });

  const brand = drawOne(BRANDS);
  const bank = drawOne(Object.keys(BANK_PREFIXES));
  const items = drawItems(drawInteger(2, 5));
  const subtotal = items.reduce((sum, item) => sum + item.amount, 0);
  const gst = items.reduce((sum, item) => sum + item.gst, 0);
  const issueDate = addDays(new Date(2026, 5, 1), drawInteger(0, 300));
  const termDays = drawOne([7, 14, 21, 30]);
  const domain = `${`${brand}${trade}`.toLowerCase().replace(/\W/g, '')}.example`;
  return {
    drawInteger,
    drawDigits,
    drawAbn,
    drawItems,
    payer: PAYER,
    brand,
    name: `${brand} ${trade}`,
    company: `${brand} ${trade} Pty Ltd`,
    holdingCompany: `${drawOne(SURNAMES)} Holdings Pty Ltd`,
    person: drawOne(PEOPLE),
    abn: drawAbn(),
    street: `${drawInteger(1, 240)} ${drawOne(STREETS)}`,
    suburb: drawOne(SUBURBS),
    phone: `(02) 5550 ${drawDigits(4)}`,
    mobile: `0491 570 ${drawDigits(3)}`,
    domain,
    email: `accounts@${domain}`,
    bank,
    bsb: `${BANK_PREFIXES[bank]}${drawInteger(2, 7)}-${drawDigits(3)}`,
    account: drawDigits(drawOne([6, 7, 8, 8, 9, 9])),
    customerNumber: `${drawInteger(1, 9)}${drawDigits(7)}`,
    serial: `${drawInteger(1, 9)}${drawDigits(4)}`,
    items,
    subtotal,
    gst,
    total: subtotal + gst,
    deposit: Math.ceil(subtotal / 4000) * 1000,
    previous: drawInteger(9000, 240000),
    termDays,
    issueDate,
    dueDate: addDays(issueDate, termDays),
    formatIssued: (pattern = 'dd/MM/yyyy') => format(issueDate, pattern),
    formatDue: (pattern = 'dd/MM/yyyy') => format(addDays(issueDate, termDays), pattern),
    formatOffset: (dayCount, pattern = 'dd/MM/yyyy') =>
      format(addDays(issueDate, dayCount), pattern),
  };
}

module.exports = { PAYER, createInvoiceData, createRandom };
