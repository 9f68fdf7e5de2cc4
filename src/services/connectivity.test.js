import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("probes the API instead of the library's default third-party address", () => {
  createConnectivity('https://api.billwren.test');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://api.billwren.test/health',
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps the state %j to isOnline %s', (state, expected) => {
  const listener = jest.fn();
  createConnectivity('https://api.billwren.test').subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
