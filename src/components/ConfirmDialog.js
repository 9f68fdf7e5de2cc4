import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/** Uses a Sheet, because a native modal would be drawn above the biometric lock. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  errorMessage,
  onConfirm,
  onCancel,
}) {
  return (
    <Sheet isVisible={isVisible} title={title} isDismissible={!isLoading} onClose={onCancel}>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="plain" disabled={isLoading} onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 8, gap: 4 },
});
