import { extractSignInCode, parseSignInLink } from './signInInput';

test.each([
  ['48', '48'],
  ['481 207', '481207'],
  [' 481-207\n', '481207'],
  ['Valid for 10 minutes: 048120', '048120'],
  ['4812079', '481207'],
  ['abc', ''],
])('extracts the code from %j', (text, expected) => {
  expect(extractSignInCode(text)).toBe(expected);
});

test.each([
  'billwren://sign-in?email=a%2Bb%40example.com&code=048120',
  'billwren://sign-in/?code=048120&email=A%2Bb@example.com',
  'exp://192.168.1.5:8081/--/sign-in?email=a%2Bb%40example.com&code=048120',
])('parses the link %s', (url) => {
  expect(parseSignInLink(url)).toEqual({ email: 'a+b@example.com', code: '048120' });
});

test.each([
  null,
  'billwren://',
  'billwren://other?email=a%40example.com&code=048120',
  'billwren://sign-in?email=a%40example.com&code=0481',
  'billwren://sign-in?email=%E0%A4%A&code=048120',
])('ignores the URL %s', (url) => {
  expect(parseSignInLink(url)).toBeNull();
});
