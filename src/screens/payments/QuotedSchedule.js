import { ListCard } from '../../components/ListCard';
import { SummaryRow } from '../../components/SummaryRow';
import { describeQuotedInstalment, sumAmounts } from '../../utils/instalments';
import { formatMoney } from '../../utils/money';
import { ScheduleRow } from '../instalments/ScheduleRow';

/** The instalments of a quote. `instalmentCount` also counts those that are already paid. */
export function QuotedSchedule({ instalments, instalmentCount, feeCents, totalLabel }) {
  // QuotedDateRow explains a move of the first date.
  const rows = [{ ...instalments[0], movedFromDate: undefined }, ...instalments.slice(1)];

  return (
    <ListCard>
      {rows.map((instalment, index) => (
        <ScheduleRow
          key={instalment.seq}
          instalment={instalment}
          caption={describeQuotedInstalment(instalment, { instalmentCount, feeCents })}
          isHighlighted={index === 0}
        />
      ))}
      <SummaryRow label={totalLabel} value={formatMoney(sumAmounts(instalments))} />
    </ListCard>
  );
}
