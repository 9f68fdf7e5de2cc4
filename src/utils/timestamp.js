import { format } from 'date-fns/format';

import { formatDayLabel, toCalendarDate } from './calendarDate';

// A timestamp is an ISO 8601 string or epoch milliseconds, and is shown in the phone's time zone.

export function formatTimeOfDay(timestamp) {
  return format(new Date(timestamp), 'h:mm aaa');
}

export function formatTimestamp(timestamp, now = Date.now()) {
  const dayLabel = formatDayLabel(
    toCalendarDate(new Date(timestamp)),
    toCalendarDate(new Date(now)),
  );
  return `${dayLabel}, ${formatTimeOfDay(timestamp)}`;
}
