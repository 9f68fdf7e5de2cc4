import { formatCalendarDate, formatRelativeDay } from './calendarDate';
import { formatMoney } from './money';
import { formatTimestamp } from './timestamp';

const STATE_BADGES = {
  upcoming: { label: 'Upcoming', tone: 'primary' },
  processing: { label: 'Processing', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function listUnpaidInstalments(plan) {
  return plan.instalments.filter((instalment) => instalment.state !== 'paid');
}

export function sumAmounts(instalments) {
  return instalments.reduce((totalCents, instalment) => totalCents + instalment.amountCents, 0);
}

export function describeProgress(plan) {
  return `${plan.paidInstalmentCount} of ${plan.instalmentCount} paid`;
}

export function getInstalmentBadge(instalment) {
  const badge = STATE_BADGES[instalment.state];
  return instalment.paidEarly ? { ...badge, label: 'Paid early' } : badge;
}

/** The caption under an instalment's due date. */
export function describeInstalment(instalment, plan, currentDate) {
  if (instalment.state === 'paid') {
    return getInstalmentBadge(instalment).label;
  }
  if (instalment.state === 'failed') {
    return 'Not paid';
  }
  if (instalment.id === listUnpaidInstalments(plan)[0].id) {
    return formatRelativeDay(instalment.dueDate, currentDate);
  }
  return describePosition(instalment.seq, plan.instalmentCount);
}

export function describeInstalmentTiming(instalment, currentDate) {
  const dueDate = formatCalendarDate(instalment.dueDate);
  if (instalment.state === 'paid') {
    return `Paid: ${formatTimestamp(instalment.paidAt)}`;
  }
  if (instalment.dueDate < currentDate) {
    return `Was due ${dueDate}`;
  }
  return `Due ${dueDate} · ${formatRelativeDay(instalment.dueDate, currentDate).toLowerCase()}`;
}

/** The caption of an instalment in a quote: its fee, and why its date moved. */
export function describeQuotedInstalment(instalment, { instalmentCount, feeCents }) {
  const notes = [
    instalment.seq === 1 && feeCents > 0 && `Includes the ${formatMoney(feeCents)} fee`,
    instalment.movedFromDate && describeMovedDate(instalment.movedFromDate),
  ].filter(Boolean);
  return notes.join(' · ') || describePosition(instalment.seq, instalmentCount);
}

/** Explains why `requestedDate` is not a debit date. A weekday can only have been a holiday. */
function describeMovedDate(requestedDate) {
  const dayName = formatCalendarDate(requestedDate, 'dayName');
  return ['Saturday', 'Sunday'].includes(dayName)
    ? `Moved from ${dayName}`
    : `Moved from the ${formatCalendarDate(requestedDate, 'short')} holiday`;
}

function describePosition(seq, instalmentCount) {
  return seq === instalmentCount && seq > 1
    ? 'Last instalment'
    : `Instalment ${seq} of ${instalmentCount}`;
}
