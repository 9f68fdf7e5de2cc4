import { Platform } from 'react-native';

import { createFakePaymentSheet } from './paymentSheet';
import { showSimulatedPaymentSheet } from './SimulatedPaymentSheet';

export function createFakeWalletServices() {
  return { paymentSheet: createFakePaymentSheet() };
}

export function createDevWalletServices() {
  return {
    paymentSheet: createFakePaymentSheet({
      name: Platform.OS === 'android' ? 'Google Pay' : 'Apple Pay',
      chooseToken: showSimulatedPaymentSheet,
    }),
  };
}
