import { useNavigation } from '@react-navigation/native';

import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { describePayment } from '../../utils/payments';

/** Opens a single failed payment, or the Payments tab, which lists failed payments first. */
export function FailedPaymentsCard({ payments, currentDate }) {
  const navigation = useNavigation();
  const [payment] = payments;
  const rowProps =
    payments.length === 1
      ? {
          title: `Payment to ${payment.supplierName} failed`,
          subtitle: describePayment(payment, currentDate),
          onPress: () => navigation.navigate('PaymentDetail', { paymentId: payment.id }),
        }
      : {
          title: 'Some payments failed',
          subtitle: 'They wait until you retry them',
          onPress: () => navigation.navigate('Payments'),
        };

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="alert-circle-outline" tone="danger" />}
        hasChevron
        {...rowProps}
      />
    </ListCard>
  );
}
