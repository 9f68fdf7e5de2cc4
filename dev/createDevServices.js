import Constants from 'expo-constants';

import { createBiometrics } from '../src/services/biometrics';
import { createFileCache } from '../src/services/fileCache';
import { createPlatformServices } from '../src/services/platformServices';
import { createScreenPrivacy } from '../src/services/screenPrivacy';
import { createShareService } from '../src/services/shareService';
import { createTokenStore } from '../src/services/tokenStore';
import { createFakeBiometrics } from './fakes/biometrics';
import { createBrowserShareService, createBrowserTokenStore } from './fakes/browserServices';
import { createDevInvoiceServices } from './fakes/invoiceServices';
import { createDevPaymentServices } from './fakes/paymentServices';
import { createFakePushService, pollControlApi } from './fakes/pushService';
import { showSimulatedPrompt } from './fakes/SimulatedBiometricPrompt';
import { createDevWalletServices } from './fakes/walletServices';
import { isBrowser } from './runtime';

/** The server runs on the machine that serves the bundle, unless a setting says otherwise. */
function getServerUrls() {
  // Expo Go has a hostUri; a native debug build does not.
  const phoneHost = Constants.expoConfig.hostUri?.split(':')[0] ?? 'localhost';
  const host = isBrowser ? window.location.hostname : phoneHost;
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:8080`,
    controlUrl: process.env.EXPO_PUBLIC_CONTROL_URL ?? `http://${host}:8090`,
    // The browser tests set this before the page loads, so that one export serves any ports.
    ...globalThis.billwrenServerUrls,
  };
}

/** The real adapters, except where the runtime lacks a module or a vendor account is needed. */
export function createDevServices() {
  const { apiUrl, controlUrl } = getServerUrls();
  const pushService = createFakePushService({
    onRegister: (pushToken) => pollControlApi({ controlUrl, pushToken, pushService }),
  });

  return {
    ...createPlatformServices(apiUrl),
    crashReporter: { reportError: (error) => console.info('Crash report:', error) },
    biometrics: isBrowser ? createFakeBiometrics(showSimulatedPrompt) : createBiometrics(),
    fileCache: isBrowser ? { deleteFiles: async () => {} } : createFileCache(),
    pushService,
    screenPrivacy: createScreenPrivacy(),
    share: isBrowser ? createBrowserShareService() : createShareService(),
    tokenStore: isBrowser ? createBrowserTokenStore() : createTokenStore(),
    ...createDevWalletServices(),
    ...createDevInvoiceServices(),
    ...createDevPaymentServices(),
  };
}
