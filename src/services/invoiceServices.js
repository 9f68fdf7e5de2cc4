import { imageConverter } from './imageConverter';
import { invoiceFiles } from './invoiceFiles';
import { invoicePicker } from './invoicePicker';
import { onDeviceOcr } from './onDeviceOcr';

export function createInvoiceServices() {
  return { imageConverter, invoiceFiles, invoicePicker, onDeviceOcr };
}
