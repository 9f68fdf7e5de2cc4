import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

const RESULTS_BY_ERROR = {
  system_cancel: 'interrupted',
  app_cancel: 'interrupted',
  lockout: 'unavailable',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
  user_fallback: 'unavailable',
};

export function createBiometrics() {
  return { getCapability, authenticate: authenticateUser };
}

/** `methodName` completes the sentence "Unlock with ...". */
async function getCapability() {
  const [isEnrolled, types] = await Promise.all([
    LocalAuthentication.isEnrolledAsync(),
    LocalAuthentication.supportedAuthenticationTypesAsync(),
  ]);
  const hasFace = types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION);
  if (Platform.OS === 'ios') {
    return { isEnrolled, methodName: hasFace ? 'Face ID' : 'Touch ID' };
  }
  return { isEnrolled, methodName: hasFace ? 'face or fingerprint' : 'fingerprint' };
}

/**
 * Resolves to 'success', 'failed', 'interrupted' (by the system) or 'unavailable' (this method cannot
 * be used now). A cancellation is 'failed', because both systems keep their prompt open after an
 * unrecognised scan and report only the user's cancellation of it.
 */
async function authenticateUser({ allowsPasscode }) {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage: 'Unlock Billwren',
    cancelLabel: 'Cancel',
    fallbackLabel: 'Use passcode',
    disableDeviceFallback: !allowsPasscode,
    requireConfirmation: false,
  });
  return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
}
