import { formatTimestamp } from './timestamp';

test.each([
  ['2027-01-12T06:00', 'Today, 6:00 am'],
  ['2027-01-05T14:14', 'Tue 5 Jan, 2:14 pm'],
])('formats the local time %s as %s', (timestamp, expected) => {
  expect(formatTimestamp(timestamp, '2027-01-12T09:41')).toBe(expected);
});
