import { TODAY } from '../../dev/fakes/server/common';
import { processingPlan } from '../../dev/fakes/server/paymentExamples';
import { describeInstalment, describeQuotedInstalment } from './instalments';

test('describes the paid, next and last instalments of a plan', () => {
  const actual = processingPlan.instalments.map((instalment) =>
    describeInstalment(instalment, processingPlan, TODAY),
  );

  expect(actual).toEqual(['Paid', 'In 3 days', 'Last instalment']);
});

test('says that an instalment was paid early', () => {
  const instalment = { ...processingPlan.instalments[0], paidEarly: true };

  expect(describeInstalment(instalment, processingPlan, TODAY)).toBe('Paid early');
});

test.each([
  [{ seq: 1 }, 'Includes the A$15.00 fee'],
  [{ seq: 2 }, 'Instalment 2 of 3'],
  [{ seq: 2, movedFromDate: '2027-02-13' }, 'Moved from Saturday'],
  [{ seq: 3, movedFromDate: '2027-01-26' }, 'Moved from the 26 Jan holiday'],
])('describes the quoted instalment %j', (instalment, expected) => {
  const plan = { instalmentCount: 3, feeCents: 1500 };

  expect(describeQuotedInstalment(instalment, plan)).toBe(expected);
});
