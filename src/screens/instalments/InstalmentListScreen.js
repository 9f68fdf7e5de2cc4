import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { HeadlineAmount } from '../../components/HeadlineAmount';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { TabHeader } from '../../components/TabHeader';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useInstalmentPlans } from '../../hooks/useInstalments';
import { PlanCard } from './PlanCard';

const STATUS_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'completed', label: 'Completed' },
];

export function InstalmentListScreen({ navigation }) {
  const [status, setStatus] = useState('upcoming');
  const query = useInstalmentPlans(status);
  const currentDate = useCurrentDate();
  const isUpcoming = status === 'upcoming';

  function openPlan(plan) {
    navigation.navigate('PaymentDetail', { paymentId: plan.id });
  }

  function openInstalment({ id, paymentId }) {
    navigation.navigate('InstalmentDetail', { paymentId, instalmentId: id });
  }

  const header = (
    <TabHeader title="Instalments">
      <SegmentedControl
        label="Plans"
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
    </TabHeader>
  );
  const emptyState = isUpcoming ? (
    <EmptyState
      icon="calendar-outline"
      title="No instalments to pay"
      message="Spread an invoice over up to 120 days. Your supplier is still paid in full."
      actionLabel="Pay an invoice"
      onAction={() => navigation.navigate('InvoiceCapture')}
    />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      title="No completed plans yet"
      message="A plan moves here when its last instalment is paid."
      actionLabel="See upcoming"
      onAction={() => setStatus('upcoming')}
    />
  );

  return (
    <Screen header={header} hasTabBar isScrollable={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        key={status}
        query={query}
        skeleton={<PlanSkeletons />}
        empty={emptyState}
        ListHeaderComponent={
          isUpcoming ? <AmountDue cents={query.data?.pages[0].dueIn30DaysCents} /> : null
        }
        keyExtractor={(plan) => plan.id}
        renderItem={({ item }) => (
          <PlanCard
            plan={item}
            currentDate={currentDate}
            onOpenPlan={openPlan}
            onOpenInstalment={openInstalment}
          />
        )}
      />
    </Screen>
  );
}

function AmountDue({ cents }) {
  return (
    <View accessible style={styles.amountDue}>
      <AppText variant="caption" color="textSecondary">
        Due in the next 30 days
      </AppText>
      <HeadlineAmount cents={cents} size="medium" />
    </View>
  );
}

function PlanSkeletons() {
  return (
    <>
      <Skeleton width={140} height={12} />
      <Skeleton width={170} height={28} />
      <SkeletonList rowCount={3} />
      <SkeletonList rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  amountDue: { marginBottom: 12 },
});
