import { imageConverter } from '../../src/services/imageConverter';
import { invoicePicker } from '../../src/services/invoicePicker';
import { isBrowser, isExpoGo } from '../runtime';
import { browserInvoiceFiles } from './browserInvoiceFiles';
import { createFakeInvoiceDevice } from './invoiceDevice';
import { createFakeOnDeviceOcr } from './onDeviceOcr';

export function createFakeInvoiceServices() {
  return { ...createFakeInvoiceDevice(), onDeviceOcr: createFakeOnDeviceOcr() };
}

export function createDevInvoiceServices() {
  return {
    imageConverter,
    invoicePicker,
    invoiceFiles: isBrowser
      ? browserInvoiceFiles
      : require('../../src/services/invoiceFiles').invoiceFiles,
    onDeviceOcr:
      isBrowser || isExpoGo
        ? createFakeOnDeviceOcr()
        : require('../../src/services/onDeviceOcr').onDeviceOcr,
  };
}
