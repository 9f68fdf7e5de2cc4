import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import { createConnectivity } from './connectivity';

/** The adapters that need no optional native module. */
export function createPlatformServices(configuredApiUrl) {
  const apiUrl = configuredApiUrl.replace(/\/+$/, '');
  return {
    apiUrl,
    appVersion: Constants.expoConfig.version,
    fetch: (request) => fetch(request),
    openSocket: (url, protocols) => new WebSocket(url, protocols),
    connectivity: createConnectivity(apiUrl),
    appState: { subscribe: subscribeToAppState },
    links: { getInitialUrl: () => Linking.getInitialURL(), subscribe: subscribeToLinks },
    systemSettings: { openSettings: () => Linking.openSettings() },
  };
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function subscribeToLinks(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
