import { formatAbn, formatAccountNumber, formatBsb } from './identifiers';

test.each([
  ['062184', '062-184'],
  ['062 184', '062-184'],
  ['062', '062'],
  ['0621845', '062-1845'],
])('formats BSB %j as %j', (text, expected) => {
  expect(formatBsb(text)).toBe(expected);
});

test('groups an ABN', () => {
  expect(formatAbn('56990417263')).toBe('56 990 417 263');
});

test.each([
  ['400218776', '400 218 776'],
  ['00458832', '0045 8832'],
  ['1234567890', '123 456 7890'],
])('formats account number %j as %j', (text, expected) => {
  expect(formatAccountNumber(text)).toBe(expected);
});
