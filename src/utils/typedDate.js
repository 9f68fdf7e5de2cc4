import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { toCalendarDate } from './calendarDate';
import { stripInvisibleCharacters } from './text';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

// date-fns reads a two-digit year as the one within 50 years of this date.
const REFERENCE_DATE = new Date(2050, 0, 1);

// A numeric date is day first unless it starts with a four-digit year.
const DATE_PATTERNS = [
  { shape: /^\d{1,2} \d{1,2} \d{4}$/, format: 'd M yyyy' },
  { shape: /^\d{1,2} \d{1,2} \d{2}$/, format: 'd M yy' },
  { shape: /^\d{4} \d{1,2} \d{1,2}$/, format: 'yyyy M d' },
  { shape: /^\d{1,2} [a-z]+ \d{4}$/, format: 'd MMMM yyyy' },
  { shape: /^\d{1,2} [a-z]+ \d{2}$/, format: 'd MMMM yy' },
  { shape: /^[a-z]+ \d{1,2} \d{4}$/, format: 'MMMM d yyyy' },
  { shape: /^\d{8}$/, format: 'ddMMyyyy' },
  { shape: /^\d{6}$/, format: 'ddMMyy' },
];

const YEARLESS_SHAPE = /^(\d{1,2} (\d{1,2}|[a-z]+)|[a-z]+ \d{1,2})$/;

/** Reads a typed date. Returns `{ date }` as YYYY-MM-DD, or `{ error }` in the user's words. */
export function parseTypedDate(text) {
  const tokens = normaliseDateText(text);
  const pattern = DATE_PATTERNS.find(({ shape }) => shape.test(tokens));
  if (!pattern) {
    return {
      error: YEARLESS_SHAPE.test(tokens) ? 'Add the year.' : 'Enter a date like 26/01/2027.',
    };
  }

  const date = parse(tokens, pattern.format, REFERENCE_DATE);
  if (!isValid(date)) {
    return { error: "That date doesn't exist. Enter the day, then the month." };
  }
  if (date.getFullYear() < MIN_YEAR || date.getFullYear() > MAX_YEAR) {
    return { error: 'Check the year.' };
  }
  return { date: toCalendarDate(date) };
}

/** Reduces text to day, month and year tokens that single spaces separate. */
function normaliseDateText(text) {
  return stripInvisibleCharacters(text)
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/(\d)([a-z])/g, '$1 $2')
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(the|of)\b/g, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./\u2010-\u2015-]+/g, ' ')
    .trim();
}
