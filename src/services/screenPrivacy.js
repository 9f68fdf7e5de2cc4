import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

/**
 * Android takes the app-switcher image before JavaScript can draw a cover, so there the window is
 * marked secure, which also blocks screenshots. On iOS the lock's cover is drawn in time.
 */
export function createScreenPrivacy() {
  return {
    async setIsProtected(isProtected) {
      if (Platform.OS === 'android') {
        await (isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
      }
    },
  };
}
