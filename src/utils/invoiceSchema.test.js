import { invoiceSchema } from './invoiceSchema';

const VALID_TEXT = {
  supplierName: 'Coolabah Dairy',
  supplierAbn: '',
  invoiceNumber: 'CD-10877',
  bsb: '062184',
  accountNumber: '10458832',
  amountCents: '235.00',
  gstCents: '',
  dueDate: '',
};

function getFirstMessage(overrides, name) {
  const { error } = invoiceSchema.safeParse({ ...VALID_TEXT, ...overrides });
  return error?.issues.find((issue) => issue.path[0] === name)?.message;
}

test.each([
  ['supplierName', "  O'Brien &\n Sons ", "O'Brien & Sons"],
  ['supplierAbn', '51 824 753 556', '51824753556'],
  ['supplierAbn', '  ', null],
  ['bsb', ' 062–184 ', '062184'],
  ['accountNumber', '00 1234-56', '00123456'],
  ['amountCents', '$1,024.1', 102410],
  ['amountCents', '1', 100],
  ['amountCents', 'A$1,000,000', 100_000_000],
  ['gstCents', '5.00', 500],
  ['gstCents', '300', 30000],
  ['gstCents', '0', 0],
  ['gstCents', '', null],
  ['dueDate', '04/03/2027', '2027-03-04'],
  ['dueDate', '', null],
  ['bsb', '\u202D062\u2212184\u202C', '062184'],
  ['accountNumber', '1045\u200B8832', '10458832'],
  ['amountCents', '\u202A$1,024.10\u202C', 102410],
  ['dueDate', '\u200E4/\u200E03/\u200E2027', '2027-03-04'],
])('converts %s %p to %p', (name, text, expected) => {
  const actual = invoiceSchema.parse({ ...VALID_TEXT, [name]: text });

  expect(actual[name]).toBe(expected);
});

test.each([
  ['supplierName', ' ', "Enter the supplier's name."],
  ['supplierName', 'a'.repeat(201), 'Use up to 200 characters.'],
  ['supplierAbn', '51 824 753', 'An ABN has 11 digits.'],
  ['supplierAbn', '51 824 753 557', "This isn't a valid ABN. Correct it or clear it."],
  ['invoiceNumber', '', 'Enter the invoice number.'],
  ['bsb', '06218', 'A BSB has 6 digits.'],
  ['bsb', '0621845', 'A BSB has 6 digits.'],
  ['bsb', 'O62184', 'Use digits only.'],
  ['accountNumber', '12345', 'An account number has 6 to 9 digits.'],
  ['accountNumber', '1234567890', 'An account number has 6 to 9 digits.'],
  ['amountCents', '45,50', 'Use a full stop for cents, like 45.50.'],
  ['amountCents', '0.99', 'Enter an amount from A$1 to A$1,000,000.'],
  ['amountCents', '1,000,000.01', 'Enter an amount from A$1 to A$1,000,000.'],
])('refuses %s %p', (name, text, expected) => {
  expect(getFirstMessage({ [name]: text }, name)).toBe(expected);
});
