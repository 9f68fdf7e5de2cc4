import { formatCalendarDate } from './calendarDate';
import { listUnpaidInstalments } from './instalments';
import { formatMoney } from './money';
import { hasActivePayout, PAYMENT_BADGES } from './payments';
import { formatTimestamp } from './timestamp';

const EVENT_STATUSES = { failed: 'failed', cancelled: 'cancelled' };
const PAYOUT_OUTCOME_STATES = ['paid', 'failed'];

/**
 * Returns the payment's history and what is still to come, as `{ title, detail, note, status }`.
 * `status` is 'done', 'noted', 'failed', 'cancelled', 'waiting' or 'upcoming'.
 */
export function buildTimeline(payment, userId) {
  const steps = payment.events.map((event) => buildEventStep(event, userId));
  if (payment.payout) {
    steps.splice(findPayoutIndex(payment), 0, buildPayoutStep(payment));
  }
  return [...steps, ...listUpcomingSteps(payment)];
}

function buildEventStep(event, userId) {
  const detail = [formatTimestamp(event.at), describeActor(event, userId)]
    .filter(Boolean)
    .join(' · ');
  if (event.fromState === event.toState) {
    return { title: event.note, detail, status: 'noted' };
  }
  return {
    title: PAYMENT_BADGES[event.toState].label,
    detail,
    note: event.note,
    status: EVENT_STATUSES[event.toState] ?? 'done',
  };
}

function describeActor({ actorId, actorEmail }, userId) {
  if (!actorId) {
    return null;
  }
  return actorId === userId ? 'by you' : `by ${actorEmail ?? 'a former member'}`;
}

// A completed payout precedes the state change that it causes, which has the same timestamp.
function findPayoutIndex({ events, payout }) {
  if (!payout.completedAt) {
    return events.length;
  }
  const completedTime = Date.parse(payout.completedAt);
  const index = events.findIndex((event) =>
    PAYOUT_OUTCOME_STATES.includes(event.toState)
      ? Date.parse(event.at) >= completedTime
      : Date.parse(event.at) > completedTime,
  );
  return index === -1 ? events.length : index;
}

function buildPayoutStep({ payout, principalCents }) {
  const amount = formatMoney(principalCents);
  const detail = `${formatTimestamp(payout.completedAt ?? payout.createdAt)} · ${amount}`;
  const steps = {
    pending: { title: 'Transfer to the supplier queued', status: 'waiting' },
    sent: { title: 'Transfer is with the bank', status: 'waiting' },
    settled: { title: 'Supplier paid', status: 'done' },
    rejected: { title: 'Transfer returned by the bank', status: 'failed' },
  };
  return { ...steps[payout.status], detail };
}

function listUpcomingSteps(payment) {
  const unpaidInstalments = listUnpaidInstalments(payment);
  const steps = [];
  if (payment.state === 'draft') {
    steps.push({ title: 'Scheduled', detail: 'When an owner or approver confirms' });
  }
  if (payment.state === 'scheduled') {
    const date = formatCalendarDate(unpaidInstalments[0].dueDate);
    steps.push({
      title: hasActivePayout(payment) ? 'Next debit' : 'Supplier is paid',
      detail: `${date}, from 6:00 am Sydney time`,
    });
  }
  const isInProgress = ['scheduled', 'processing'].includes(payment.state);
  if (isInProgress && payment.instalmentCount > 1 && unpaidInstalments.length > 0) {
    const date = formatCalendarDate(unpaidInstalments.at(-1).dueDate);
    steps.push({ title: 'Plan is repaid', detail: date });
  }
  return steps.map((step) => ({ ...step, status: 'upcoming' }));
}
