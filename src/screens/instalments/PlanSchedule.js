import { ListCard } from '../../components/ListCard';
import { SummaryRow } from '../../components/SummaryRow';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { describeInstalment, listUnpaidInstalments, sumAmounts } from '../../utils/instalments';
import { formatMoney } from '../../utils/money';
import { ScheduleRow } from './ScheduleRow';

export function PlanSchedule({ plan, highlightedId, onOpenInstalment }) {
  const currentDate = useCurrentDate();
  const unpaidInstalments = listUnpaidInstalments(plan);
  return (
    <ListCard>
      {plan.instalments.map((instalment) => (
        <ScheduleRow
          key={instalment.id}
          instalment={instalment}
          caption={describeInstalment(instalment, plan, currentDate)}
          isHighlighted={instalment.id === highlightedId}
          onPress={onOpenInstalment && (() => onOpenInstalment(instalment))}
        />
      ))}
      {unpaidInstalments.length > 1 && (
        <SummaryRow label="Left to pay" value={formatMoney(sumAmounts(unpaidInstalments))} />
      )}
    </ListCard>
  );
}
