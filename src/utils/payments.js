import { countDaysBetween, formatCalendarDate, formatDayLabel } from './calendarDate';
import { describeProgress } from './instalments';
import { formatCount } from './text';

export const PAYMENT_BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  scheduled: { label: 'Scheduled', tone: 'primary' },
  processing: { label: 'Processing', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const FAILURE_LABELS = {
  insufficient_funds: 'Not enough funds',
  bank_rejected: 'Returned by the bank',
};

const OPEN_SECTION_TITLES = {
  failed: 'Needs you',
  draft: 'Needs you',
  scheduled: 'Coming up',
  processing: 'Coming up',
};

/** True once the supplier's transfer has started, unless the bank returned it. */
export function hasActivePayout(payment) {
  return Boolean(payment.payout) && payment.payout.status !== 'rejected';
}

/** The caption of a payment in a list. */
export function describePayment(payment, currentDate) {
  const isPlan = payment.instalmentCount > 1;
  if (payment.state === 'failed') {
    return FAILURE_LABELS[payment.failure.reason];
  }
  if (payment.state === 'processing') {
    return isPlan ? describeProgress(payment) : 'On its way';
  }
  if (payment.state === 'paid' && payment.firstDate > currentDate) {
    return 'Paid early';
  }
  if (isPlan && payment.paidInstalmentCount > 0 && payment.state === 'scheduled') {
    return describeProgress(payment);
  }
  if (isPlan) {
    const date = formatCalendarDate(payment.firstDate, 'short');
    return `${date} · ${formatCount(payment.instalmentCount, 'instalment')}`;
  }
  // The section title of a closed payment already gives the year.
  return formatDayLabel(payment.firstDate, currentDate).replace(/ \d{4}$/, '');
}

/** Flattens payments, in the server's order, into section titles and rows for one list. */
export function buildPaymentListItems(payments, currentDate) {
  const titles = payments.map((payment) => getSectionTitle(payment, currentDate));
  return payments.flatMap((payment, index) => {
    const isFirst = titles[index] !== titles[index - 1];
    const isLast = titles[index] !== titles[index + 1];
    const row = { type: 'payment', key: payment.id, payment, isFirst, isLast };
    const title = { type: 'title', key: `title-${payment.id}`, title: titles[index] };
    return isFirst ? [title, row] : [row];
  });
}

function getSectionTitle(payment, currentDate) {
  const month = formatCalendarDate(payment.firstDate, 'month');
  return OPEN_SECTION_TITLES[payment.state] ?? month.replace(` ${currentDate.slice(0, 4)}`, '');
}

/** Says when the supplier is paid under `quote`, as the `tone` and `message` of a notice. */
export function describeSupplierPayment(quote, { supplierName, dueDate }) {
  const day = quote.isDebitImmediate
    ? 'as soon as the payment is confirmed'
    : `on ${formatCalendarDate(quote.firstDate)}`;
  const sentence = `${supplierName} is paid in full ${day}`;
  if (!dueDate) {
    return { tone: 'success', message: `${sentence}.` };
  }
  const dayCount = countDaysBetween(quote.firstDate, dueDate);
  if (dayCount === 0) {
    return { tone: 'success', message: `${sentence}, the day it is due.` };
  }
  const days = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0
    ? { tone: 'success', message: `${sentence}, ${days} before the due date.` }
    : { tone: 'warning', message: `${sentence}, ${days} after the due date.` };
}

/** Says why a viewer's controls are disabled. `verbPhrase` completes "can ...". */
export function describeViewerLimit(verbPhrase) {
  return `Only an owner or approver can ${verbPhrase}`;
}
