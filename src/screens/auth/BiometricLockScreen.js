import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBiometricCapability, useUnlockPrompt } from '../../hooks/useBiometrics';
import { useSignOut } from '../../hooks/useSignOut';
import { BrandCover } from './BrandCover';

function describeAttempt({ result, usesPasscode }) {
  if (result === 'unavailable') {
    return 'This phone has no screen lock. Sign in with your email instead.';
  }
  if (usesPasscode) {
    return "Use your phone's passcode to continue.";
  }
  return result === 'failed'
    ? "We couldn't confirm it's you. Try again."
    : 'Unlock to see your wallet and payments.';
}

export function BiometricLockScreen({ onUnlock }) {
  const capability = useBiometricCapability();
  const { mutate: promptForUnlock, data: attempt = {}, isPending } = useUnlockPrompt(onUnlock);
  const signOut = useSignOut({ keepsDrafts: true });
  const methodName = attempt.usesPasscode ? 'passcode' : capability?.methodName;
  const message = describeAttempt(attempt);

  useAnnouncement(attempt.result && attempt.result !== 'success' && message);
  useEffect(() => promptForUnlock(), [promptForUnlock]);

  // Android's back button would otherwise reach the hidden screens, and close them.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BrandCover
      footer={
        <>
          <Button
            label={methodName ? `Unlock with ${methodName}` : 'Unlock'}
            variant="onBrand"
            icon="lock-open-outline"
            onPress={() => !isPending && promptForUnlock()}
          />
          <TextButton
            label={signOut.isPending ? 'Signing out…' : 'Sign in with email instead'}
            color="onButton"
            onPress={() => !signOut.isPending && signOut.mutate()}
          />
        </>
      }
    >
      <AppText role="heading" variant="title" color="onButton" align="center">
        Billwren is locked
      </AppText>
      <AppText color="onButton" align="center">
        {message}
      </AppText>
    </BrandCover>
  );
}
