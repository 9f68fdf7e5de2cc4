import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';

import { setConnectionStatus } from '../../src/stores/connectionStore';
import { resetUserStores } from '../../src/stores/createUserStore';
import { clearPendingRoute } from '../../src/stores/pendingRouteStore';
import { hideToast } from '../../src/stores/toastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  __esModule: true,
  // Also makes navigation immediate.
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

// @react-navigation/stack reads the deprecated InteractionManager, which would warn in every file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => {} }));

// FlashList renders nothing until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

configure({ asyncUtilTimeout: 10_000 });

function runInAct(callback) {
  return globalThis.IS_REACT_ACT_ENVIRONMENT ? act(() => void callback()) : callback();
}

// react-query, the navigators and FlashList update components from timers, outside the act() of the
// event that caused the update. The mocked requestAnimationFrame is also a timer.
const setNodeTimeout = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...parameters) =>
  setNodeTimeout(() => runInAct(() => callback(...parameters)), delayMs);

beforeEach(async () => {
  resetUserStores();
  clearPendingRoute();
  hideToast();
  setConnectionStatus('online');
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

// The library's own hook lets pending responses update the screen, outside act(), before it unmounts.
afterEach(cleanupAsync);
