import { getInitials } from './text';

test.each([
  ['Harbour Lane Cafe', 'HL'],
  ['Smith & Sons', 'SS'],
  ['  émile ', 'É'],
  ['', ''],
])('takes the initials of %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
