import { createDatePicker } from './datePicker';

export function createPaymentServices() {
  return { datePicker: createDatePicker() };
}
