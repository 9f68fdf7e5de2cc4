import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryStates } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { StackHeader } from '../../components/StackHeader';
import { UnconfirmedActions } from '../../components/UnconfirmedActions';
import { useDebitSheet } from '../../hooks/useDebitSheet';
import { getPaymentScope, usePayment } from '../../hooks/usePayments';
import { useSession } from '../../hooks/useSession';
import { listUnpaidInstalments } from '../../utils/instalments';
import { describeViewerLimit } from '../../utils/payments';
import { DebitSheet } from '../instalments/DebitSheet';
import { PlanSchedule } from '../instalments/PlanSchedule';
import { CancelPaymentSheet } from './CancelPaymentSheet';
import { FailureNotice } from './FailureNotice';
import { getFooterKind, getPayLabel, PaymentFooter } from './PaymentFooter';
import { PaymentHeadline } from './PaymentHeadline';
import { PaymentRecords } from './PaymentRecords';
import { PaymentTimeline } from './PaymentTimeline';

const VIEWER_NOTES = {
  confirm: describeViewerLimit('confirm or cancel'),
  reschedule: describeViewerLimit('change this payment'),
  retry: describeViewerLimit('retry'),
  pay_now: describeViewerLimit('pay'),
};

export function PaymentDetailScreen({ navigation, route }) {
  const { paymentId } = route.params;
  const query = usePayment(paymentId);
  const debitSheet = useDebitSheet();
  const { canMoveMoney } = useSession();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);

  const payment = query.data;
  const footerKind = payment && getFooterKind(payment);
  const openDebitSheet = () => debitSheet.openSheet(payment, listUnpaidInstalments(payment));

  function openInstalment(instalment) {
    navigation.push('InstalmentDetail', { paymentId, instalmentId: instalment.id });
  }

  function renderPayment() {
    const hasSchedule = payment.mode === 'instalments' && payment.state !== 'cancelled';
    const canPayEarly = footerKind === 'reschedule' && payment.allowedActions.includes('pay_now');
    return (
      <>
        <PaymentHeadline payment={payment} />
        <UnconfirmedActions scopePrefix={getPaymentScope(paymentId)} />
        {payment.failure && <FailureNotice failure={payment.failure} />}
        <PaymentTimeline payment={payment} />
        {hasSchedule && (
          <>
            <SectionHeader title="Instalments" />
            <PlanSchedule
              plan={payment}
              highlightedId={listUnpaidInstalments(payment)[0]?.id}
              onOpenInstalment={payment.state === 'draft' ? undefined : openInstalment}
            />
          </>
        )}
        {canPayEarly && (
          <Button
            label={getPayLabel(payment)}
            icon="flash-outline"
            variant="secondary"
            disabled={!canMoveMoney}
            onPress={openDebitSheet}
          />
        )}
        <PaymentRecords payment={payment} />
        <CancelPaymentSheet
          payment={payment}
          isVisible={isCancelSheetOpen}
          onClose={() => setIsCancelSheetOpen(false)}
        />
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title="Payment" />}
      footer={
        footerKind && (
          <PaymentFooter
            payment={payment}
            onCancel={() => setIsCancelSheetOpen(true)}
            onPay={openDebitSheet}
          />
        )
      }
      footerNote={!canMoveMoney && VIEWER_NOTES[footerKind]}
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      {query.error?.status === 404 ? (
        <EmptyState
          icon="receipt-outline"
          tone="neutral"
          title="Payment not found"
          message="It may belong to another of your businesses."
          actionLabel="See all payments"
          onAction={() => navigation.popTo('Tabs', { screen: 'Payments' })}
        />
      ) : (
        <QueryStates query={query} skeleton={<PaymentSkeleton />}>
          {renderPayment}
        </QueryStates>
      )}
      <DebitSheet sheet={debitSheet} />
    </Screen>
  );
}

function PaymentSkeleton() {
  return (
    <>
      <Skeleton width={52} height={52} radius={16} style={styles.centred} />
      <Skeleton width={140} height={14} style={styles.centred} />
      <Skeleton width={190} height={36} style={styles.centred} />
      <SkeletonList rowCount={3} />
      <SkeletonList rowCount={1} />
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'center' },
});
