import { extractTextFromImage, isSupported } from 'expo-text-extractor';

import { findPrefillFields } from '../utils/invoicePrefill';

export const onDeviceOcr = {
  /** Resolves to the `InvoiceFields` values that an image shows unmistakably. It takes no PDF. */
  async readFields(imageUri, { payerAbn }) {
    if (!isSupported) {
      return {};
    }
    return findPrefillFields(await extractTextFromImage(imageUri), payerAbn);
  },
};
