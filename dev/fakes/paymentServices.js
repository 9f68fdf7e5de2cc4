import { isBrowser } from '../runtime';
import { createFakeDatePicker } from './datePicker';
import { createFakeDocumentRenderer } from './documentRenderer';

export function createFakePaymentServices() {
  return { datePicker: createFakeDatePicker(), documentRenderer: createFakeDocumentRenderer() };
}

export function createDevPaymentServices() {
  if (isBrowser) {
    return createFakePaymentServices();
  }
  return require('../../src/services/paymentServices').createPaymentServices();
}
