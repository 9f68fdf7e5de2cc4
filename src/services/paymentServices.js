import { createDatePicker } from './datePicker';
import { createDocumentRenderer } from './documentRenderer';

export function createPaymentServices() {
  return { datePicker: createDatePicker(), documentRenderer: createDocumentRenderer() };
}
