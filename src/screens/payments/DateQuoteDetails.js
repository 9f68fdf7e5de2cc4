import { QueryStates } from '../../components/QueryStates';
import { SkeletonList } from '../../components/SkeletonList';
import { SummaryRows } from '../../components/SummaryRows';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWallet } from '../../hooks/useWallet';
import { formatMoney } from '../../utils/money';
import { QuotedDateRow } from './QuotedDateRow';
import { QuotedSchedule } from './QuotedSchedule';
import { ShortfallNotice } from './ShortfallNotice';

/** The date choice of a reschedule or retry, with what the server would then debit. */
export function DateQuoteDetails({ query, payment, dateLabel, disabled, onChangeDate, children }) {
  const wallet = useWallet().data;
  const isOnline = useIsOnline();

  return (
    <QueryStates query={query} skeleton={<SkeletonList rowCount={3} />}>
      {(quote) => (
        <>
          <QuotedDateRow
            label={dateLabel}
            quote={quote}
            debitDate={quote.date}
            disabled={disabled || !isOnline}
            onChange={onChangeDate}
          />
          <SummaryRows
            rows={[
              {
                label: quote.isDebitImmediate ? 'Debited now' : 'Debited that day',
                value: formatMoney(quote.debitCents),
              },
              wallet && { label: 'Wallet balance now', value: formatMoney(wallet.balanceCents) },
            ]}
          />
          {wallet && !disabled && (
            <ShortfallNotice
              shortfallCents={quote.debitCents - wallet.balanceCents}
              date={quote.date}
              isDebitImmediate={quote.isDebitImmediate}
            />
          )}
          {quote.instalments.length > 1 && (
            <QuotedSchedule
              instalments={quote.instalments}
              instalmentCount={payment.instalmentCount}
              feeCents={payment.feeCents}
              totalLabel="Left to pay"
            />
          )}
          {children?.(quote)}
        </>
      )}
    </QueryStates>
  );
}
