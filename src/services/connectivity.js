import NetInfo from '@react-native-community/netinfo';

/**
 * `subscribe` reports 'online', 'offline' (the phone has no network) or 'unreachable' (it has one,
 * but the API is down or the network has no route to it).
 */
export function createConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async (response) => response.status < 500,
    reachabilityShortTimeout: 3_000,
    reachabilityLongTimeout: 30_000,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });

  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(getStatus(state))),
  };
}

// Each value is null until it is known, and an unknown state must not block requests.
function getStatus({ isConnected, isInternetReachable }) {
  if (isConnected === false) {
    return 'offline';
  }
  return isInternetReachable === false ? 'unreachable' : 'online';
}
