import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import { setLockEnabled } from '../stores/sessionStore';
import { useApi } from './useApi';
import { useUserQuery } from './useUserQuery';

const MAX_BIOMETRIC_ATTEMPTS = 3;

/** `{ isEnrolled, methodName }` once known; read again when the app returns to the foreground. */
export function useBiometricCapability() {
  const { biometrics } = useServices();
  return useUserQuery('biometric-capability', {
    fetchData: () => biometrics.getCapability(),
    networkMode: 'always',
    meta: { isPersisted: false },
  }).data;
}

/** `mutate()` prompts once. `data` is `{ result, usesPasscode }`, with the result of `authenticate`. */
export function useUnlockPrompt(onUnlock) {
  const { biometrics } = useServices();
  const failureCountRef = useRef(0);

  async function promptForUnlock() {
    if (failureCountRef.current < MAX_BIOMETRIC_ATTEMPTS) {
      const result = await biometrics.authenticate({ allowsPasscode: false });
      if (result === 'failed') {
        failureCountRef.current += 1;
      } else if (result === 'unavailable') {
        failureCountRef.current = MAX_BIOMETRIC_ATTEMPTS;
      }
      if (failureCountRef.current < MAX_BIOMETRIC_ATTEMPTS) {
        return { result, usesPasscode: false };
      }
    }
    return { result: await biometrics.authenticate({ allowsPasscode: true }), usesPasscode: true };
  }

  return useMutation({
    mutationFn: promptForUnlock,
    onSuccess: ({ result }) => result === 'success' && onUnlock(),
  });
}

/** `mutate(isEnabled)`. The user passes the prompt first, which proves that they can unlock later. */
export function useUpdateLockSetting(options) {
  const { biometrics } = useServices();
  const api = useApi();
  return useMutation({
    mutationFn: async (isEnabled) => {
      if (isEnabled && (await biometrics.authenticate({ allowsPasscode: false })) !== 'success') {
        throw new Error("We couldn't confirm it's you, so the lock is still off.");
      }
      await api.PATCH('/me', { body: { biometricEnabled: isEnabled } });
      setLockEnabled(isEnabled);
    },
    ...options,
  });
}
