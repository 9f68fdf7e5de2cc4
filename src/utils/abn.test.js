import { isValidAbn } from './abn';

test.each(['51824753556', '56990417263'])('accepts %s', (digits) => {
  expect(isValidAbn(digits)).toBe(true);
});

test.each([
  ['one wrong digit', '51824753557'],
  ['two transposed digits', '51824753565'],
  ['10 digits', '5182475355'],
  ['12 digits', '518247535560'],
  ['no digits', ''],
])('refuses %s', (_description, digits) => {
  expect(isValidAbn(digits)).toBe(false);
});
