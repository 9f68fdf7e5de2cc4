import { buildStatementFileName, listStatementPeriods } from './statementPeriods';

test.each([
  ['2027-01-12', 'This month', '2027-01-01', '2027-01-12'],
  ['2027-01-12', 'Last month', '2026-12-01', '2026-12-31'],
  ['2028-03-31', 'Last month', '2028-02-01', '2028-02-29'],
  ['2027-01-12', 'Last quarter', '2026-10-01', '2026-12-31'],
  ['2027-06-30', 'This financial year', '2026-07-01', '2027-06-30'],
  ['2027-07-01', 'This financial year', '2027-07-01', '2027-07-01'],
])('on %s, "%s" runs from %s to %s', (currentDate, label, from, to) => {
  expect(listStatementPeriods(currentDate)).toContainEqual({ label, from, to });
});

test('keeps path characters of a business name out of the file name', () => {
  const actual = buildStatementFileName('../A/B & Co.', { from: '2027-01-01', to: '2027-01-12' });

  expect(actual).toBe('a-b-co-statement-2027-01-01-to-2027-01-12.csv');
});
