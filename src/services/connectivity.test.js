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

test('counts a failing health check as unreachable', async () => {
  createConnectivity('https://api.billwren.test');

  const { reachabilityTest } = NetInfo.configure.mock.lastCall[0];

  expect(await reachabilityTest({ status: 503 })).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, 'online'],
  [{ isConnected: true, isInternetReachable: null }, 'online'],
  [{ isConnected: null, isInternetReachable: null }, 'online'],
  [{ isConnected: true, isInternetReachable: false }, 'unreachable'],
  [{ isConnected: false, isInternetReachable: false }, 'offline'],
])('maps the state %j to %s', (state, expected) => {
  const listener = jest.fn();
  createConnectivity('https://api.billwren.test').subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
