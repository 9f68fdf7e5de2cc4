import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics';

function getDisabledReason({ canMoveMoney, isOnline }) {
  if (!canMoveMoney) {
    return 'Only an owner or approver can change this.';
  }
  return isOnline ? null : 'Go online to save changes.';
}

/** The screen around a settings `form`: saves `buildBody(values)` with `mutation`, then goes back. */
export function WalletSettingsForm({
  form,
  mutation,
  buildBody,
  savedMessage,
  screenProps,
  children,
}) {
  const navigation = useNavigation();
  const { canMoveMoney } = useSession();
  const isOnline = useIsOnline();
  const { isDirty } = useFormState({ control: form.control });
  const disabledReason = getDisabledReason({ canMoveMoney, isOnline });

  // Leaves after the render that lifts the guard; inside onSuccess it would still be active.
  useEffect(() => {
    if (mutation.isSuccess) {
      playSuccessHaptic();
      showToast(savedMessage);
      navigation.goBack();
    }
  }, [mutation.isSuccess, navigation, savedMessage]);

  const handleSave = form.handleSubmit((values) =>
    mutation.mutate(buildBody(values), { onError: playErrorHaptic }),
  );

  return (
    <Screen
      {...screenProps}
      footerNote={disabledReason}
      footer={
        <>
          {mutation.error && <Notice tone="danger" message={mutation.error.message} />}
          <Button
            label="Save"
            disabled={Boolean(disabledReason)}
            isLoading={mutation.isPending}
            onPress={handleSave}
          />
        </>
      }
    >
      {children}
      <UnsavedChangesGuard hasChanges={isDirty && !mutation.isSuccess} />
    </Screen>
  );
}
