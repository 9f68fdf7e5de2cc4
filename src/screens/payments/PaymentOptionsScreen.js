import { QueryStates } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { StackHeader } from '../../components/StackHeader';
import { usePayment } from '../../hooks/usePayments';
import { useReviewedInvoice } from '../../hooks/useReviewedInvoice';
import { showToast } from '../../stores/toastStore';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics';
import { PaymentOptionsForm } from './PaymentOptionsForm';

const OUTCOME_MESSAGES = {
  draft: 'Draft saved',
  scheduled: 'Payment scheduled',
  processing: 'Payment on its way',
  paid: 'Payment sent',
};

export function PaymentOptionsScreen({ navigation, route }) {
  const { paymentId } = route.params;
  const reviewedInvoice = useReviewedInvoice(route.params);
  const paymentQuery = usePayment(paymentId);
  const header = <StackHeader title="How do you want to pay?" step={paymentId ? undefined : 3} />;

  // Only the tabs stay under the payment, so that going back cannot re-enter this flow.
  function showPayment(payment) {
    if (payment.state === 'failed') {
      playErrorHaptic();
    } else {
      playSuccessHaptic();
      showToast(OUTCOME_MESSAGES[payment.state]);
    }
    const [rootRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [rootRoute, { name: 'PaymentDetail', params: { paymentId: payment.id } }],
    });
  }

  if (!reviewedInvoice.invoice || (paymentId && !paymentQuery.data)) {
    return (
      <Screen header={header}>
        <QueryStates
          query={reviewedInvoice.invoice ? paymentQuery : reviewedInvoice.query}
          skeleton={<SkeletonList rowCount={4} />}
        />
      </Screen>
    );
  }
  return (
    <PaymentOptionsForm
      header={header}
      reviewedInvoice={reviewedInvoice}
      draftPayment={paymentQuery.data}
      onSubmitted={showPayment}
    />
  );
}
