import { ListCard } from '../../components/ListCard';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { describeInstalment } from '../../utils/instalments';
import { ScheduleRow } from './ScheduleRow';

export function PlanSchedule({ plan, highlightedId, onOpenInstalment }) {
  const currentDate = useCurrentDate();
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
    </ListCard>
  );
}
