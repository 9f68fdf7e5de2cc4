import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { formatCalendarDate } from '../../utils/calendarDate';
import {
  describeInstalment,
  describeProgress,
  getInstalmentBadge,
  listUnpaidInstalments,
  sumAmounts,
} from '../../utils/instalments';
import { formatMoney } from '../../utils/money';
import { PlanProgress } from './PlanProgress';

/** A plan with its unpaid instalments or, once it is repaid, with all of them. */
export function PlanCard({ plan, currentDate, onOpenPlan, onOpenInstalment }) {
  const unpaidInstalments = listUnpaidInstalments(plan);
  const isRepaid = unpaidInstalments.length === 0;
  const instalments = isRepaid ? plan.instalments : unpaidInstalments;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<InitialsAvatar name={plan.supplierName} />}
        title={plan.supplierName}
        subtitle={`${plan.invoiceNumber} · ${describeProgress(plan)}`}
        value={formatMoney(sumAmounts(instalments))}
        valueCaption={isRepaid ? 'repaid' : 'left to pay'}
        onPress={() => onOpenPlan(plan)}
      />
      <PlanProgress plan={plan} style={styles.progress} />
      {instalments.map((instalment, index) => (
        <Fragment key={instalment.seq}>
          {index > 0 && <Divider />}
          <ListRow
            title={formatCalendarDate(instalment.dueDate, isRepaid ? 'full' : 'weekday')}
            titleVariant="body"
            subtitle={describeInstalment(instalment, plan, currentDate)}
            value={formatMoney(instalment.amountCents)}
            badge={instalment.state === 'failed' && <Badge {...getInstalmentBadge(instalment)} />}
            accessibilityHint={`Instalment ${instalment.seq} for ${plan.supplierName}`}
            hasChevron
            onPress={() => onOpenInstalment(instalment)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: 2, marginBottom: 12 },
  progress: { marginTop: 2, marginBottom: 4 },
});
