import { DateRow } from '../../components/DateRow';
import { Notice } from '../../components/Notice';
import { formatCalendarDate } from '../../utils/calendarDate';

/** A date choice that shows the server's `debitDate`, and says so when it is not the request. */
export function QuotedDateRow({ quote, debitDate, ...rowProps }) {
  const { requestedDate, minimumDate, maximumDate } = quote;
  return (
    <>
      <DateRow
        {...rowProps}
        value={debitDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
      />
      {requestedDate !== debitDate && (
        <Notice
          message={`${formatCalendarDate(requestedDate)} isn't a business day, so we moved it to ${formatCalendarDate(debitDate)}.`}
        />
      )}
    </>
  );
}
