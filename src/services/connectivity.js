import NetInfo from '@react-native-community/netinfo';

/** "Online" means that the API answers, so a network with no route to it counts as offline. */
export function createConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    // Any status proves the connection; a failing server is reported by the request that meets it.
    reachabilityTest: async () => true,
    reachabilityShortTimeout: 3_000,
    reachabilityLongTimeout: 30_000,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });

  return {
    subscribe: (listener) =>
      // Each value is null until it is known, and an unknown state must not block requests.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
