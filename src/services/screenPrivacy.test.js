import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createScreenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const expectedCallCount = Platform.select({ android: 1, ios: 0 });

test('marks the window secure on Android only', async () => {
  await createScreenPrivacy().setIsProtected(true);

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(expectedCallCount);
});

test('clears the mark on Android only', async () => {
  await createScreenPrivacy().setIsProtected(false);

  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(expectedCallCount);
});
