import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';

import { addCalendarDays, parseCalendarDate, toCalendarDate } from './calendarDate';

const MAX_NAME_LENGTH = 40;

const getMonthStart = (date) => toCalendarDate(startOfMonth(parseCalendarDate(date)));
const getQuarterStart = (date) => toCalendarDate(startOfQuarter(parseCalendarDate(date)));

/** The Australian financial year starts on 1 July. */
function getFinancialYearStart(date) {
  const year = Number(date.slice(0, 4));
  return date >= `${year}-07-01` ? `${year}-07-01` : `${year - 1}-07-01`;
}

function getPreviousPeriod(currentDate, getPeriodStart) {
  const to = addCalendarDays(getPeriodStart(currentDate), -1);
  return { from: getPeriodStart(to), to };
}

/** Returns the periods that a bookkeeper exports, each with inclusive `from` and `to` dates. */
export function listStatementPeriods(currentDate) {
  return [
    { label: 'This month', from: getMonthStart(currentDate), to: currentDate },
    { label: 'Last month', ...getPreviousPeriod(currentDate, getMonthStart) },
    { label: 'Last quarter', ...getPreviousPeriod(currentDate, getQuarterStart) },
    { label: 'This financial year', from: getFinancialYearStart(currentDate), to: currentDate },
  ];
}

export function buildStatementFileName(businessName, { from, to }) {
  const nameWords =
    businessName
      .slice(0, MAX_NAME_LENGTH)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return `${[...nameWords, 'statement', from, 'to', to].join('-')}.csv`;
}
