import { createFakeBiometrics } from './biometrics';
import { createFakeInvoiceServices } from './invoiceServices';
import { createFakePaymentServices } from './paymentServices';
import { createFakePushService } from './pushService';
import { createFakeWalletServices } from './walletServices';

/** A subscription source whose `emit(value)` calls the listeners. */
function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function createMemoryTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

/** Every service as a fake, for Jest. A test calls the handlers of `sockets.at(-1)` as the server. */
export function createFakeServices(server) {
  const sockets = [];
  const sharedFiles = [];

  return {
    apiUrl: 'https://api.billwren.test',
    appVersion: '1.0.0',
    fetch: server.fetch,
    sockets,
    openSocket(url, protocols) {
      sockets.push({ url, protocols, close: () => {} });
      return sockets.at(-1);
    },
    connectivity: createEmitter(),
    appState: createEmitter(),
    links: { ...createEmitter(), getInitialUrl: async () => null },
    systemSettings: { openSettings: async () => {} },
    crashReporter: { reportError: () => {} },
    biometrics: createFakeBiometrics(),
    fileCache: { deleteFiles: async () => void sharedFiles.splice(0) },
    pushService: createFakePushService(),
    screenPrivacy: { setIsProtected: async () => {} },
    share: { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) },
    tokenStore: createMemoryTokenStore(),
    ...createFakeWalletServices(),
    ...createFakeInvoiceServices(),
    ...createFakePaymentServices(),
  };
}
