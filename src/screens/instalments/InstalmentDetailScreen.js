import { StyleSheet } from 'react-native';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HeadlineAmount } from '../../components/HeadlineAmount';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { QueryStates } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCard } from '../../components/SkeletonCard';
import { SkeletonList } from '../../components/SkeletonList';
import { StackHeader } from '../../components/StackHeader';
import { UnconfirmedActions } from '../../components/UnconfirmedActions';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDebitSheet } from '../../hooks/useDebitSheet';
import { getPaymentScope, usePayment } from '../../hooks/usePayments';
import { useSession } from '../../hooks/useSession';
import {
  describeInstalmentTiming,
  getInstalmentBadge,
  listUnpaidInstalments,
} from '../../utils/instalments';
import { formatMoney } from '../../utils/money';
import { describeViewerLimit } from '../../utils/payments';
import { FailureNotice } from '../payments/FailureNotice';
import { DebitSheet } from './DebitSheet';
import { PlanProgress } from './PlanProgress';
import { PlanSchedule } from './PlanSchedule';

export function InstalmentDetailScreen({ navigation, route }) {
  const { paymentId, instalmentId } = route.params;
  const query = usePayment(paymentId);
  const sheet = useDebitSheet();
  const { canMoveMoney } = useSession();

  const plan = query.data;
  const instalment = plan?.instalments.find(({ id }) => id === instalmentId);
  const isRemoved = plan?.state === 'cancelled' || !instalment;
  const isPayable =
    !isRemoved && instalment.state !== 'paid' && plan.allowedActions.includes('pay_now');
  const title = isRemoved
    ? 'Instalment'
    : `Instalment ${instalment.seq} of ${plan.instalmentCount}`;
  const openPayment = () => navigation.navigate('PaymentDetail', { paymentId }, { pop: true });

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        isPayable && (
          <PayButtons plan={plan} instalment={instalment} sheet={sheet} disabled={!canMoveMoney} />
        )
      }
      footerNote={!canMoveMoney && describeViewerLimit('pay')}
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryStates
        query={query}
        skeleton={
          <>
            <SkeletonCard height={170} />
            <SkeletonList rowCount={3} />
          </>
        }
        isEmpty={() => isRemoved}
        empty={
          <EmptyState
            icon="calendar-clear-outline"
            tone="neutral"
            title="Nothing to pay"
            message="This instalment is no longer part of a plan, so it won't be debited."
            actionLabel="View payment"
            onAction={openPayment}
          />
        }
      >
        {() => (
          <>
            <UnconfirmedActions scopePrefix={getPaymentScope(paymentId)} />
            <InstalmentSummary plan={plan} instalment={instalment} />
            {plan.failure && <FailureNotice failure={plan.failure} retryVerb="pay it" />}
            <SectionHeader title="Plan" actionLabel="View payment" onAction={openPayment} />
            <PlanSchedule plan={plan} highlightedId={instalmentId} />
          </>
        )}
      </QueryStates>
      <DebitSheet sheet={sheet} />
    </Screen>
  );
}

function InstalmentSummary({ plan, instalment }) {
  const currentDate = useCurrentDate();
  const hasFee = instalment.seq === 1 && plan.feeCents > 0;
  return (
    <Card style={styles.summary}>
      <ListRow
        leading={<InitialsAvatar name={plan.supplierName} />}
        title={plan.supplierName}
        subtitle={plan.invoiceNumber}
        badge={<Badge {...getInstalmentBadge(instalment)} />}
      />
      <HeadlineAmount cents={instalment.amountCents} />
      <AppText variant="caption" color="textSecondary">
        {describeInstalmentTiming(instalment, currentDate)}
        {hasFee && `\nIncludes the ${formatMoney(plan.feeCents)} fee`}
      </AppText>
      <PlanProgress plan={plan} style={styles.progress} />
    </Card>
  );
}

function PayButtons({ plan, instalment, sheet, disabled }) {
  const unpaidInstalments = listUnpaidInstalments(plan);
  return (
    <AdaptiveRow minItemWidth={120}>
      {unpaidInstalments.length > 1 && (
        <Button
          label="Pay the rest"
          variant="secondary"
          disabled={disabled}
          onPress={() => sheet.openSheet(plan, unpaidInstalments)}
        />
      )}
      <Button
        label="Pay now"
        disabled={disabled}
        onPress={() => sheet.openSheet(plan, [instalment])}
      />
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 4 },
  progress: { marginTop: 16 },
});
