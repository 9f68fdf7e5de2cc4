import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { SummaryRows } from '../../components/SummaryRows';
import { formatMoney } from '../../utils/money';
import { describeSupplierPayment } from '../../utils/payments';
import { QuotedDateRow } from './QuotedDateRow';
import { QuotedSchedule } from './QuotedSchedule';
import { ShortfallNotice } from './ShortfallNotice';

/** The server's quote: date, schedule, total, and what the user should know before confirming. */
export function QuoteDetails({ quote, invoice, isPlan, disabled, onChangeDate }) {
  const { instalments, feeCents, firstDate } = quote;
  const hasSeveralDebits = instalments.length > 1;

  return (
    <>
      {Boolean(quote.refusalMessage) && <Notice tone="danger" message={quote.refusalMessage} />}
      <QuotedDateRow
        label={isPlan ? 'First payment' : 'Payment date'}
        quote={quote}
        debitDate={firstDate}
        disabled={disabled}
        onChange={onChangeDate}
      />
      {hasSeveralDebits ? (
        <QuotedSchedule
          instalments={instalments}
          instalmentCount={instalments.length}
          feeCents={feeCents}
          totalLabel="Total you pay"
        />
      ) : (
        <SummaryRows
          rows={[
            { label: 'Fee', value: feeCents > 0 ? formatMoney(feeCents) : 'None' },
            { label: 'Total you pay', value: formatMoney(quote.totalCents) },
          ]}
        />
      )}
      <ShortfallNotice
        shortfallCents={quote.shortfallCents}
        date={firstDate}
        isDebitImmediate={quote.isDebitImmediate}
      />
      {!quote.refusalMessage && <Notice {...describeSupplierPayment(quote, invoice)} />}
      {isPlan && !quote.refusalMessage && (
        <AppText variant="caption" color="textSecondary" align="center">
          {hasSeveralDebits
            ? `You have ${formatMoney(quote.instalmentAvailableCents)} of your instalment limit available.`
            : 'A 30-day term is a single payment, the same as paying in full.'}
        </AppText>
      )}
    </>
  );
}
