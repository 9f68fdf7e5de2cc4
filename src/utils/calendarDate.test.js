import {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDate,
  formatDayLabel,
  formatRelativeDay,
} from './calendarDate';

test.each([
  [undefined, 'Fri 15 Jan'],
  ['full', 'Fri 15 Jan 2027'],
  ['short', '15 Jan'],
  ['month', 'January 2027'],
])('formats a date in style %s', (style, expected) => {
  expect(formatCalendarDate('2027-01-15', style)).toBe(expected);
});

test.each([
  ['2027-04-03', '2027-04-05'],
  ['2027-10-02', '2027-10-04'],
  ['2028-02-28', '2028-03-01'],
])('counts two days from %s to %s', (fromDate, toDate) => {
  expect(addCalendarDays(fromDate, 2)).toBe(toDate);
  expect(countDaysBetween(fromDate, toDate)).toBe(2);
});

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-15', 'In 3 days'],
  ['2027-01-09', '3 days ago'],
])('describes %s relative to 12 January as %s', (date, expected) => {
  expect(formatRelativeDay(date, '2027-01-12')).toBe(expected);
});

test('adds the year to a day label from another year', () => {
  expect(formatDayLabel('2026-12-29', '2027-01-12')).toBe('Tue 29 Dec 2026');
});
