import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Button } from '../../components/Button';
import { useSession } from '../../hooks/useSession';
import { useShareRemittanceAdvice } from '../../hooks/useShareRemittanceAdvice';
import { listUnpaidInstalments } from '../../utils/instalments';

/** Returns which footer `payment` has, or null. `allowedActions` is the server's decision. */
export function getFooterKind({ state, allowedActions }) {
  if (state === 'paid') {
    return 'share';
  }
  const kinds = ['confirm', 'retry', 'reschedule', 'pay_now'];
  return kinds.find((kind) => allowedActions.includes(kind)) ?? null;
}

export function getPayLabel(payment) {
  return listUnpaidInstalments(payment).length > 1 ? 'Pay the rest' : 'Pay now';
}

export function PaymentFooter({ payment, onCancel, onPay }) {
  const navigation = useNavigation();
  const remittance = useShareRemittanceAdvice();
  const shortfallCents = payment.failure?.shortfallCents ?? 0;
  const { canMoveMoney } = useSession();
  const paymentId = payment.id;

  const cancelButton = { label: 'Cancel payment', variant: 'dangerPlain', onPress: onCancel };
  const retryButton = {
    label: 'Retry',
    onPress: () => navigation.navigate('PaymentRetry', { paymentId }),
  };
  const addFundsButton = {
    label: 'Add funds',
    onPress: () => navigation.navigate('AddFunds', { amountCents: shortfallCents }),
  };
  const buttonsByKind = {
    confirm: [
      { ...cancelButton, label: 'Cancel draft' },
      {
        label: canMoveMoney ? 'Review & pay' : 'Edit draft',
        disabled: false,
        onPress: () =>
          navigation.navigate('PaymentOptions', { paymentId, invoiceId: payment.invoiceId }),
      },
    ],
    reschedule: [
      cancelButton,
      {
        label: 'Edit date',
        variant: 'secondary',
        onPress: () => navigation.navigate('PaymentReschedule', { paymentId }),
      },
    ],
    retry:
      shortfallCents > 0
        ? [{ ...retryButton, variant: 'secondary' }, addFundsButton]
        : [retryButton],
    pay_now: [{ label: getPayLabel(payment), onPress: onPay }],
    share: [
      {
        label: 'Share remittance advice',
        icon: 'share-outline',
        disabled: false,
        isLoading: remittance.isPending,
        onPress: () => remittance.mutate(payment),
      },
    ],
  };

  return (
    <AdaptiveRow minItemWidth={120}>
      {buttonsByKind[getFooterKind(payment)].map((button) => (
        <Button key={button.label} disabled={!canMoveMoney} style={styles.button} {...button} />
      ))}
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 4 },
});
