import { IconTile } from '../../components/IconTile';
import { SwitchRow } from '../../components/SwitchRow';
import { useBiometricCapability, useUpdateLockSetting } from '../../hooks/useBiometrics';
import { useSessionStore } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';

export function LockSettingRow() {
  const capability = useBiometricCapability();
  const isLockEnabled = useSessionStore((state) => state.isLockEnabled);
  const updateSetting = useUpdateLockSetting({
    onError: (error) => showToast(error.message, { tone: 'danger' }),
  });
  const methodName = capability?.methodName ?? 'face or fingerprint';
  // A lock that is already on can still be turned off after the enrolment is removed.
  const needsEnrolment = capability?.isEnrolled === false && !isLockEnabled;

  return (
    <SwitchRow
      title={`Unlock with ${methodName}`}
      subtitle={
        needsEnrolment
          ? `Set up ${methodName} in your phone's settings first`
          : 'After 5 minutes away'
      }
      leading={
        <IconTile icon="finger-print-outline" tone={needsEnrolment ? 'neutral' : 'primary'} />
      }
      value={isLockEnabled}
      disabled={!capability || needsEnrolment || updateSetting.isPending}
      onValueChange={(isEnabled) => updateSetting.mutate(isEnabled)}
    />
  );
}
