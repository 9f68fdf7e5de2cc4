import uuid from 'react-native-uuid';

import { FILE_HEADER_BYTES, detectFileType, findFileProblem } from '../utils/invoiceFile';
import { saveDraft, updateDraft, useInvoiceDraftStore } from './invoiceDraftStore';

/**
 * Stores the picked file at `uri` and queues its upload for `business`. Resolves to `{ draftId }`,
 * or to `{ problem }` when the file is not acceptable.
 */
export async function queueInvoiceFile({ uri, source, isPhoto, business }, services) {
  const file = await prepareFile(uri, isPhoto, services);
  const problem = findFileProblem(file);
  if (problem) {
    return { problem };
  }

  const draftId = uuid.v4();
  const fileName = `${draftId}.${file.type}`;
  await services.invoiceFiles.saveFile(file.uri, fileName);
  saveDraft({ id: draftId, businessId: business.id, source, fileName });
  await useInvoiceDraftStore.flush();

  if (file.type !== 'pdf') {
    prefillDraft(draftId, file.uri, business.abn, services.onDeviceOcr);
  }
  return { draftId };
}

async function prepareFile(uri, isPhoto, { invoiceFiles, imageConverter }) {
  const file = await inspectFile(uri, invoiceFiles);
  // A PNG is usually a screenshot, whose text JPEG compression would blur.
  const isUsablePng = file.type === 'png' && !findFileProblem(file);
  const needsConversion = isPhoto ? !isUsablePng && file.type !== 'pdf' : file.type === 'heic';
  return needsConversion
    ? inspectFile(await imageConverter.convertToJpeg(uri), invoiceFiles)
    : file;
}

async function inspectFile(uri, invoiceFiles) {
  const { byteCount, headerBytes } = await invoiceFiles.inspectFile(uri, FILE_HEADER_BYTES);
  return { uri, byteCount, type: detectFileType(headerBytes) };
}

async function prefillDraft(draftId, uri, payerAbn, onDeviceOcr) {
  // The server reads the same file, so a failure here only delays the values.
  const prefill = await onDeviceOcr.readFields(uri, { payerAbn }).catch(() => ({}));
  updateDraft(draftId, { prefill });
}
