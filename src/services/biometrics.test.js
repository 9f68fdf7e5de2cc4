import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { createBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;

test.each([
  [[FACIAL_RECOGNITION], { ios: 'Face ID', android: 'face or fingerprint' }],
  [[FINGERPRINT], { ios: 'Touch ID', android: 'fingerprint' }],
])("names the hardware types %j in the platform's words", async (types, expectedNames) => {
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);

  const actual = await createBiometrics().getCapability();

  expect(actual).toEqual({ isEnrolled: false, methodName: expectedNames[Platform.OS] });
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'authentication_failed' }, 'failed'],
  [{ success: false, error: 'user_cancel' }, 'failed'],
  [{ success: false, error: 'system_cancel' }, 'interrupted'],
  [{ success: false, error: 'lockout' }, 'unavailable'],
  [{ success: false, error: 'user_fallback' }, 'unavailable'],
  [{ success: false, error: 'not_enrolled' }, 'unavailable'],
  [{ success: false, error: 'unknown: -1004, not interactive' }, 'failed'],
])('maps the result %j to %s', async (libraryResult, expected) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(libraryResult);

  expect(await createBiometrics().authenticate({ allowsPasscode: false })).toBe(expected);
});

test.each([true, false])(
  'offers the passcode only when allowsPasscode is true (%s)',
  async (allowsPasscode) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

    await createBiometrics().authenticate({ allowsPasscode });

    const [options] = LocalAuthentication.authenticateAsync.mock.lastCall;
    expect(options.disableDeviceFallback).toBe(!allowsPasscode);
  },
);
