import { createPaymentServices } from '../../src/services/paymentServices';
import { isBrowser } from '../runtime';
import { createFakeDatePicker } from './datePicker';

export function createFakePaymentServices() {
  return { datePicker: createFakeDatePicker() };
}

export function createDevPaymentServices() {
  return isBrowser ? createFakePaymentServices() : createPaymentServices();
}
