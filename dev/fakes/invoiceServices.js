import { imageConverter } from '../../src/services/imageConverter';
import { invoicePicker } from '../../src/services/invoicePicker';
import { isBrowser, isExpoGo } from '../runtime';
import { browserInvoiceFiles } from './browserInvoiceFiles';
import { createFakeInvoiceDevice } from './invoiceDevice';
import { createFakeOnDeviceOcr } from './onDeviceOcr';

// expo-image-picker always grants camera access in a browser, so a stored flag simulates a denial.
const browserInvoicePicker = {
  ...invoicePicker,
  requestCameraAccess: async () => localStorage.getItem('isCameraDenied') !== 'true',
};

export function createFakeInvoiceServices() {
  return { ...createFakeInvoiceDevice(), onDeviceOcr: createFakeOnDeviceOcr() };
}

export function createDevInvoiceServices() {
  return {
    imageConverter,
    invoicePicker: isBrowser ? browserInvoicePicker : invoicePicker,
    invoiceFiles: isBrowser
      ? browserInvoiceFiles
      : require('../../src/services/invoiceFiles').invoiceFiles,
    onDeviceOcr:
      isBrowser || isExpoGo
        ? createFakeOnDeviceOcr()
        : require('../../src/services/onDeviceOcr').onDeviceOcr,
  };
}
