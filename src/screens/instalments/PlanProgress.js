import { SegmentProgress } from '../../components/SegmentProgress';
import { describeProgress } from '../../utils/instalments';

export function PlanProgress({ plan, style }) {
  const hasFailed = plan.instalments.some((instalment) => instalment.state === 'failed');
  return (
    <SegmentProgress
      count={plan.instalmentCount}
      completedCount={plan.paidInstalmentCount}
      failedIndex={hasFailed ? plan.paidInstalmentCount : undefined}
      label={describeProgress(plan)}
      style={style}
    />
  );
}
