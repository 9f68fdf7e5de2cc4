import { QueryStates } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { usePayment } from '../../hooks/usePayments';

/** Renders `children(payment)`, or a screen with the query's state until the payment is loaded. */
export function PaymentLoader({ paymentId, header, children }) {
  const query = usePayment(paymentId);
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen header={header}>
      <QueryStates query={query} skeleton={<SkeletonList rowCount={4} />} />
    </Screen>
  );
}
