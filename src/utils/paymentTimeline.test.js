import { createId } from '../../dev/fakes/server/common';
import * as examples from '../../dev/fakes/server/paymentExamples';
import { buildTimeline } from './paymentTimeline';

const { failedPayment, paidPayment, processingPlan, scheduledPlan } = examples;
const USER_ID = createId(1);

const listTitles = (payment) => buildTimeline(payment, USER_ID).map((step) => step.title);

test('lists each state and the payout in order', () => {
  expect(listTitles(paidPayment)).toEqual([
    'Draft',
    'Scheduled',
    'Processing',
    'A$1,300.00 sent to Banksia Greens',
    'Paid',
  ]);
});

test('names the user, another member, and nobody for the system', () => {
  const steps = buildTimeline(failedPayment, USER_ID);

  const actors = steps.map((step) => step.detail.split(/ · |\n/)[1]);

  expect(actors).toEqual(['by bookkeeper@example.com', 'by you', undefined, undefined]);
});

test('names no address for a deleted member', () => {
  const events = [{ ...failedPayment.events[0], actorEmail: null }];

  const [step] = buildTimeline({ ...failedPayment, events }, USER_ID);

  expect(step.detail).toMatch(/by a former member$/);
});

test('shows a payout that waits for the bank', () => {
  const payout = { ...processingPlan.payout, status: 'sent', completedAt: null };

  expect(listTitles({ ...processingPlan, payout })).toContain('Transfer is with the bank');
});

test('ends with what is still to come', () => {
  expect(buildTimeline(scheduledPlan, USER_ID).slice(-2)).toMatchObject([
    { title: 'Supplier is paid', detail: expect.stringMatching(/^Thu 14 Jan/), status: 'upcoming' },
    { title: 'Plan is repaid', detail: 'Mon 15 Mar', status: 'upcoming' },
  ]);
});
