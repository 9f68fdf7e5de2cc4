import { createBiometrics } from './biometrics';
import { createCrashReporter } from './crashReporter';
import { createFileCache } from './fileCache';
import { createInvoiceServices } from './invoiceServices';
import { createPaymentServices } from './paymentServices';
import { createPlatformServices } from './platformServices';
import { createPushService } from './pushService';
import { createScreenPrivacy } from './screenPrivacy';
import { createShareService } from './shareService';
import { createTokenStore } from './tokenStore';
import { createWalletServices } from './walletServices';

export function createServices({ apiUrl, bugsnagApiKey }) {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// address at build time; got "${apiUrl}"`,
    );
  }
  return {
    // First: configuring NetInfo removes its listeners, and starting Bugsnag adds some.
    ...createPlatformServices(apiUrl),
    crashReporter: createCrashReporter(bugsnagApiKey),
    biometrics: createBiometrics(),
    fileCache: createFileCache(),
    pushService: createPushService(),
    screenPrivacy: createScreenPrivacy(),
    share: createShareService(),
    tokenStore: createTokenStore(),
    ...createWalletServices(),
    ...createInvoiceServices(),
    ...createPaymentServices(),
  };
}
