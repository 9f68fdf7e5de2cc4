import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a 'YYYY-MM-DD' string of a Sydney date. It is parsed and formatted in the
// same zone, the phone's, so it reads the same everywhere.

const DATE_PATTERNS = {
  weekday: 'EEE d MMM',
  full: 'EEE d MMM yyyy',
  short: 'd MMM',
  medium: 'd MMM yyyy',
  month: 'MMMM yyyy',
  dayName: 'EEEE',
  shortDayName: 'EEE',
};

const ADJACENT_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function toCalendarDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function formatCalendarDate(calendarDate, style = 'weekday') {
  return format(parseCalendarDate(calendarDate), DATE_PATTERNS[style]);
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Returns a positive count when `toDate` is after `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(parseCalendarDate(toDate), parseCalendarDate(fromDate));
}

export function formatRelativeDay(calendarDate, currentDate) {
  const dayCount = countDaysBetween(currentDate, calendarDate);
  return (
    ADJACENT_DAY_NAMES[dayCount] ?? (dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`)
  );
}

export function formatDayLabel(calendarDate, currentDate) {
  const isSameYear = calendarDate.slice(0, 4) === currentDate.slice(0, 4);
  return (
    ADJACENT_DAY_NAMES[countDaysBetween(currentDate, calendarDate)] ??
    formatCalendarDate(calendarDate, isSameYear ? 'weekday' : 'full')
  );
}
