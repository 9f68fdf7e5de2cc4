import { formatCalendarDate } from './calendarDate';
import { listUnpaidInstalments } from './instalments';
import { formatMoney } from './money';
import { hasActivePayout, PAYMENT_BADGES } from './payments';
import { formatTimestamp } from './timestamp';

const EVENT_STATUSES = { failed: 'failed', cancelled: 'cancelled' };
const PAYOUT_TITLES = {
  pending: 'Transfer to the supplier is queued',
  sent: 'Transfer is with the bank',
};

/**
 * Returns the payment's history and what is still to come, as `{ title, detail, note, status }`.
 * `status` is 'done', 'noted', 'failed', 'cancelled', 'waiting' or 'upcoming'.
 */
export function buildTimeline(payment, userId) {
  return [
    ...payment.events.map((event) => buildEventStep(event, userId)),
    ...listPayoutSteps(payment),
    ...listUpcomingSteps(payment),
  ];
}

function buildEventStep(event, userId) {
  const detail = formatTimestamp(event.at) + describeActor(event, userId);
  if (event.fromState === event.toState) {
    return {
      title: event.note.replace(/\.$/, ''),
      detail,
      status: event.actorId ? 'noted' : 'done',
    };
  }
  return {
    title: PAYMENT_BADGES[event.toState].label,
    detail,
    note: event.note,
    status: EVENT_STATUSES[event.toState] ?? 'done',
  };
}

// An email address rarely fits beside the time, so it takes its own line.
function describeActor({ actorId, actorEmail }, userId) {
  if (!actorId) {
    return '';
  }
  return actorId === userId ? ' · by you' : `\nby ${actorEmail ?? 'a former member'}`;
}

// The server records a completed payout as an event, so only one in progress needs a step.
function listPayoutSteps({ payout, principalCents }) {
  const title = PAYOUT_TITLES[payout?.status];
  if (!title) {
    return [];
  }
  const detail = `${formatTimestamp(payout.createdAt)} · ${formatMoney(principalCents)}`;
  return [{ title, detail, status: 'waiting' }];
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
