import { formatCalendarDate, toCalendarDate } from './calendarDate';
import { formatTimeOfDay } from './timestamp';

const SOURCES = {
  camera: { noun: 'Photo', icon: 'image-outline' },
  upload: { noun: 'File', icon: 'document-outline' },
  email: { noun: 'Email', icon: 'mail-outline' },
  manual: { noun: 'Invoice', icon: 'create-outline' },
};

/** Returns the `title` and `icon` of an invoice or draft whose supplier is not known yet. */
export function describeUnnamedInvoice({ source, createdAt }, now = new Date()) {
  const createdDate = toCalendarDate(new Date(createdAt));
  const time =
    createdDate === toCalendarDate(now)
      ? formatTimeOfDay(createdAt)
      : formatCalendarDate(createdDate, 'short');
  return { title: `${SOURCES[source].noun} from ${time}`, icon: SOURCES[source].icon };
}

export function describeWaitingInvoice({
  status,
  source,
  dueDate,
  invoiceNumber,
  isOverdue,
  paymentId,
}) {
  if (status === 'extracting') {
    return 'Reading the details…';
  }
  if (status === 'failed') {
    return "We couldn't read it";
  }
  const origin = source === 'email' ? 'Emailed' : invoiceNumber;
  const dueText = dueDate ? `Due ${formatCalendarDate(dueDate, 'short')}` : 'No due date';
  // The badge says Overdue in place of Draft.
  const detail = isOverdue && paymentId ? 'Draft saved' : origin;
  return [dueText, detail].filter(Boolean).join(' · ');
}

const STATUS_BADGES = {
  extracting: { label: 'Reading', tone: 'primary' },
  needs_review: { label: 'Review', tone: 'warning' },
  failed: { label: 'Add details', tone: 'warning' },
  ready: { label: 'Ready', tone: 'success' },
};

export function getWaitingBadge({ status, isDuplicate, isOverdue, paymentId }) {
  if (isDuplicate) {
    return { label: 'Duplicate', tone: 'warning' };
  }
  if (isOverdue) {
    return { label: 'Overdue', tone: 'warning' };
  }
  return paymentId ? { label: 'Draft', tone: 'neutral' } : STATUS_BADGES[status];
}
