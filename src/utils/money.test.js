import {
  createAmountSchema,
  formatMoney,
  formatRoundMoney,
  formatSignedMoney,
  formatTypedAmount,
  parseAmount,
} from './money';

function typeCharacters(characters) {
  return [...characters].reduce((text, character) => formatTypedAmount(text + character, text), '');
}

test.each([
  [0, 'A$0.00'],
  [5, 'A$0.05'],
  [102410, 'A$1,024.10'],
  [100000000, 'A$1,000,000.00'],
  [-118445, '−A$1,184.45'],
])('formats %i cents as %s', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

test.each([
  [20000, '+A$200.00'],
  [-20000, '−A$200.00'],
  [0, 'A$0.00'],
])('signs %i cents as %s', (cents, expected) => {
  expect(formatSignedMoney(cents)).toBe(expected);
});

test.each([
  [500000, 'A$5,000'],
  [500010, 'A$5,000.10'],
])('omits only zero cents from %i', (cents, expected) => {
  expect(formatRoundMoney(cents)).toBe(expected);
});

test.each([
  ['A$1,024.10', 102410],
  ['19.99', 1999],
  [' $ 1 024.1 ', 102410],
  ['AUD 45', 4500],
  ['45.00 aud', 4500],
  ['45.', 4500],
  ['.5', 50],
  ['1.15', 115],
  ['1,000,000', 100000000],
])('parses %j as %i cents', (text, expected) => {
  expect(parseAmount(text)).toEqual({ cents: expected });
});

test.each([
  ['45,50', 'Use a full stop for cents, like 45.50.'],
  ['1.024,10', 'Use a full stop for cents, like 45.50.'],
  ['1,024,10', 'Use a full stop for cents, like 45.50.'],
  ['', 'Enter an amount.'],
  ['-5', 'Enter an amount without a minus sign.'],
  ['1.005', 'Use at most two digits for cents.'],
  ['1e3', 'Enter an amount in dollars, like 1,250.00.'],
  ['45 50', 'Enter an amount in dollars, like 1,250.00.'],
  ['0,450', 'Enter an amount in dollars, like 1,250.00.'],
  ['US$45', 'Enter an amount in dollars, like 1,250.00.'],
  ['9999999999999999999', 'That amount is too large.'],
])('refuses %j', (text, expected) => {
  expect(parseAmount(text)).toEqual({ error: expected });
});

test.each([
  ['1024.10', '1,024.10'],
  ['1000000', '1,000,000'],
  ['1,024.10', '1,024.10'],
  ['A$1,024.10', '1,024.10'],
  ['0.50', '0.50'],
  ['45,50', '45,50'],
])('shows %j, typed key by key, as %j', (characters, expected) => {
  expect(typeCharacters(characters)).toBe(expected);
});

test('regroups after a digit is deleted', () => {
  expect(formatTypedAmount('10,24', '10,245')).toBe('1,024');
});

test.each([
  ['5,000.00', '6,000.00'],
  ['1,050.00', '6,050.00'],
  ['1,000,000', '6,000,000'],
  ['105.50', '605.50'],
])('replacing the first digit of %j with 6 gives %j', (text, expected) => {
  const afterDeletion = formatTypedAmount(text.slice(1), text);

  expect(formatTypedAmount(`6${afterDeletion}`, afterDeletion)).toBe(expected);
});

test('keeps the comma of an amount pasted over another', () => {
  expect(formatTypedAmount('45,50', '4,550')).toBe('45,50');
});

test.each([
  ['9.99', false],
  ['10', true],
  ['50,000', true],
  ['50,000.01', false],
])('validates %j against an inclusive range as %s', (text, expected) => {
  const schema = createAmountSchema({ minCents: 1000, maxCents: 5000000 });

  expect(schema.safeParse(text).success).toBe(expected);
});
