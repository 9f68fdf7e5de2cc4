import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { HeadlineAmount } from '../../components/HeadlineAmount';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { describeProgress } from '../../utils/instalments';
import { PAYMENT_BADGES } from '../../utils/payments';

export function PaymentHeadline({ payment }) {
  const { label, tone } = PAYMENT_BADGES[payment.state];
  const isPartPaid = payment.instalmentCount > 1 && payment.state === 'processing';

  return (
    <View accessible style={styles.headline}>
      <InitialsAvatar name={payment.supplierName} size={52} />
      <AppText variant="bodyStrong" align="center" style={styles.name}>
        {payment.supplierName}
      </AppText>
      <HeadlineAmount cents={payment.totalCents} align="center" />
      <Badge tone={tone} label={isPartPaid ? `${label} · ${describeProgress(payment)}` : label} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: 2, marginBottom: 4 },
  name: { marginTop: 6 },
});
