import { onlineManager } from '@tanstack/react-query';
import uuid from 'react-native-uuid';

import { ApiError } from '../api/ApiError';
import {
  getDraft,
  isAwaitingSync,
  listDrafts,
  retryDrafts,
  updateDraft,
  useInvoiceDraftStore,
} from './invoiceDraftStore';

// Long enough for 10 MB at 0.5 Mbit/s.
const UPLOAD_TIMEOUT_MS = 180_000;
const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

// These refusals concern the session or the moment, not the request's content.
const TEMPORARY_STATUSES = [401, 408, 429];

/**
 * Sends the drafts of every business to the server, one request at a time, until the returned
 * function is called. `onInvoiceSaved(invoice, businessId)` runs before the draft changes.
 */
export function startDraftSync({ getApi, invoiceFiles, onInvoiceSaved }) {
  let isStopped = false;
  let isSending = false;
  let retryTimer;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  /** Creates the invoice, and discards it if the user discarded its draft during the request. */
  async function postInvoice(draftId, options) {
    const invoice = await getApi().POST('/invoices', options);
    // Sign-out also removes drafts, and stops this task.
    if (getDraft(draftId) || isStopped) {
      return invoice;
    }
    const params = { path: { id: invoice.id } };
    return getApi().POST('/invoices/{id}/discard', { params, businessId: options.businessId });
  }

  async function uploadFile({ id, businessId, fileName, source }) {
    const file = await invoiceFiles.getUploadPart(fileName);
    if (!file) {
      throw new ApiError('refused', { message: 'The file is no longer on this phone.' });
    }
    const body = new FormData();
    body.append('source', source);
    body.append('file', file);
    const options = { body, businessId, idempotencyKey: id, timeoutMs: UPLOAD_TIMEOUT_MS };
    const invoice = await postInvoice(id, options);

    onInvoiceSaved(invoice, businessId);
    updateDraft(id, { invoiceId: invoice.id, fileName: null });
    await useInvoiceDraftStore.flush();
    // The upload has succeeded, whether or not the local copy can be deleted.
    await Promise.allSettled([invoiceFiles.deleteFile(fileName)]);
  }

  async function createInvoice({ id, businessId, reviewedFields, creationRequest }) {
    const request = creationRequest ?? { idempotencyKey: uuid.v4(), body: reviewedFields };
    updateDraft(id, { creationRequest: request });
    await useInvoiceDraftStore.flush();
    const invoice = await postInvoice(id, { ...request, businessId });

    onInvoiceSaved(invoice, businessId);
    const savedChanges = getSavedChanges(id, request.body);
    updateDraft(id, { invoiceId: invoice.id, creationRequest: null, ...savedChanges });
  }

  async function saveReview({ id, businessId, invoiceId, reviewedFields }) {
    const options = { params: { path: { id: invoiceId } }, body: reviewedFields, businessId };
    const invoice = await getApi().PUT('/invoices/{id}', options);

    onInvoiceSaved(invoice, businessId);
    updateDraft(id, getSavedChanges(id, reviewedFields));
  }

  function sendDraft(draft) {
    if (draft.fileName) {
      return uploadFile(draft);
    }
    return draft.invoiceId ? saveReview(draft) : createInvoice(draft);
  }

  function recordFailure(draftId, error) {
    const failure = describeFailure(error);
    if (failure.isPermanent) {
      updateDraft(draftId, { failure, creationRequest: null });
      return;
    }
    updateDraft(draftId, { failure });
    if (!isStopped) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(retryDrafts, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  async function sendNextDraft() {
    const draft = findNextDraft();
    if (!draft || isSending || isStopped || !onlineManager.isOnline()) {
      return;
    }
    isSending = true;
    try {
      await sendDraft(draft);
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch (error) {
      recordFailure(draft.id, error);
    }
    isSending = false;
    sendNextDraft();
  }

  function resumeSync() {
    retryDrafts();
    sendNextDraft();
  }

  const unsubscribeFromDrafts = useInvoiceDraftStore.subscribe(sendNextDraft);
  const unsubscribeFromNetwork = onlineManager.subscribe(resumeSync);
  resumeSync();

  return function stopDraftSync() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromDrafts();
    unsubscribeFromNetwork();
  };
}

// A reviewed draft goes first, because the user is waiting for its quote.
function findNextDraft() {
  const drafts = listDrafts().filter((draft) => isAwaitingSync(draft) && !draft.failure);
  return drafts.find((draft) => draft.reviewedFields) ?? drafts[0];
}

/** Clears the local values, unless the user changed them after `sentFields` was sent. */
function getSavedChanges(draftId, sentFields) {
  const isCurrent =
    JSON.stringify(getDraft(draftId)?.reviewedFields) === JSON.stringify(sentFields);
  return isCurrent ? { reviewedFields: null, edits: {}, prefill: {} } : {};
}

function describeFailure(error) {
  if (!(error instanceof ApiError)) {
    return { message: "Your phone's storage isn't available right now.", isPermanent: false };
  }
  return {
    message: error.fields ? Object.values(error.fields).join(' ') : error.message,
    isPermanent: error.kind === 'refused' && !TEMPORARY_STATUSES.includes(error.status),
  };
}
