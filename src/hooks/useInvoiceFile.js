import { useMutation } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../stores/toastStore';
import { FILE_HEADER_BYTES, detectFileType } from '../utils/invoiceFile';
import { useApi } from './useApi';
import { useBusinessQuery } from './useBusinessQuery';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const MIME_TYPES = { pdf: 'application/pdf', jpg: 'image/jpeg', png: 'image/png' };

/** Returns the URI of a capture that is waiting for upload, or undefined while it is looked up. */
export function useStoredFileUri(fileName) {
  const { invoiceFiles } = useServices();
  return useBusinessQuery('stored-file', {
    params: { fileName },
    fetchData: () => invoiceFiles.getFileUri(fileName),
    networkMode: 'always',
    gcTime: 0,
    meta: { isPersisted: false },
  }).data;
}

/** `mutate(invoice)` downloads the original file and opens the system's share sheet. */
export function useShareInvoiceFile() {
  const api = useApi();
  const { share } = useServices();

  async function shareInvoiceFile({ id, invoiceNumber }) {
    const buffer = await api.GET('/invoices/{id}/file', {
      params: { path: { id } },
      parseAs: 'arrayBuffer',
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    const content = new Uint8Array(buffer);
    const type = detectFileType(content.subarray(0, FILE_HEADER_BYTES));
    // An invoice number can hold path separators.
    const baseName = ['invoice', ...(invoiceNumber.match(/[a-z\d]+/gi) ?? [])].join('-');
    await share.shareFile({ fileName: `${baseName}.${type}`, mimeType: MIME_TYPES[type], content });
  }

  return useMutation({
    mutationFn: shareInvoiceFile,
    onError: (error) =>
      showToast(error instanceof ApiError ? error.message : "We couldn't open that file.", {
        tone: 'danger',
      }),
  });
}
