import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before any way of going back discards a form's edits. */
export function UnsavedChangesGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="They haven't been saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
