import { TODAY } from '../../dev/fakes/server/common';
import * as examples from '../../dev/fakes/server/paymentExamples';
import { buildPaymentListItems, describePayment, describeSupplierPayment } from './payments';

test.each([
  ['Not enough funds', examples.failedPayment],
  ['Returned by the bank', examples.rejectedPayment],
  ['14 Jan · 3 instalments', examples.scheduledPlan],
  ['1 of 3 paid', examples.processingPlan],
  ['Thu 7 Jan', examples.cancelledPayment],
])('describes a payment as "%s"', (expected, payment) => {
  expect(describePayment(payment, TODAY)).toBe(expected);
});

test('shows no future date for a payment that was paid early', () => {
  const payment = { ...examples.paidPayment, firstDate: '2027-01-20' };

  expect(describePayment(payment, TODAY)).toBe('Paid early');
});

test('groups payments by attention, progress and month', () => {
  const { failedPayment, draftPayment, processingPlan, paidPayment, paidPlan } = examples;
  const payments = [failedPayment, draftPayment, processingPlan, paidPayment, paidPlan];

  const actual = buildPaymentListItems(payments, TODAY).map((item) => item.title ?? item.payment);

  expect(actual).toEqual([
    ...['Needs you', failedPayment, draftPayment],
    ...['Coming up', processingPlan],
    ...['January', paidPayment],
    ...['November 2026', paidPlan],
  ]);
});

test.each([
  ['2027-01-26', 'success', 'Acme is paid in full on Thu 14 Jan, 12 days before the due date.'],
  ['2027-01-14', 'success', 'Acme is paid in full on Thu 14 Jan, the day it is due.'],
  ['2027-01-13', 'warning', 'Acme is paid in full on Thu 14 Jan, 1 day after the due date.'],
  [null, 'success', 'Acme is paid in full on Thu 14 Jan.'],
])('compares the payout date with the due date %s', (dueDate, tone, message) => {
  const quote = { firstDate: '2027-01-14', isDebitImmediate: false };

  const actual = describeSupplierPayment(quote, { supplierName: 'Acme', dueDate });

  expect(actual).toEqual({ tone, message });
});
