import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MoneyActionButton } from '../../components/MoneyActionButton';
import { MoneyActionNotice } from '../../components/MoneyActionNotice';
import { Sheet } from '../../components/Sheet';
import { usePaymentAction } from '../../hooks/usePayments';
import { showToast } from '../../stores/toastStore';
import { playSuccessHaptic } from '../../utils/haptics';

export function CancelPaymentSheet({ payment, isVisible, onClose }) {
  const action = usePaymentAction(payment.id, 'cancel', { onSuccess: handleSuccess });

  function handleClose() {
    action.resetStatus();
    onClose();
  }

  function handleSuccess() {
    playSuccessHaptic();
    showToast('Payment cancelled');
    onClose();
  }

  function handleConfirm() {
    action.submitRequest({ description: `Cancelling the payment to ${payment.supplierName}` });
  }

  return (
    <Sheet
      isVisible={isVisible}
      isDismissible={!action.isPending}
      title="Cancel this payment?"
      onClose={handleClose}
    >
      <AppText color="textSecondary" align="center">
        {`${payment.supplierName} won't be paid, and nothing will leave your wallet. The invoice goes back to your waiting list.`}
      </AppText>
      <MoneyActionNotice action={action} />
      <View style={styles.actions}>
        <MoneyActionButton
          action={action}
          label="Yes, cancel it"
          variant="danger"
          onPress={handleConfirm}
        />
        <Button
          label={action.isUnconfirmed ? 'Check later' : 'Keep payment'}
          variant="plain"
          disabled={action.isPending}
          onPress={handleClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 8, gap: 4 },
});
