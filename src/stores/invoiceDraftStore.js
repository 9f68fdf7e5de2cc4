import { formatCount } from '../utils/text';
import { createUserStore } from './createUserStore';

/**
 * The part of an invoice that only this phone holds.
 *
 * @typedef {object} InvoiceDraft
 * @property {string} id Also the idempotency key of the file's upload.
 * @property {string} businessId
 * @property {string | null} invoiceId Null until the server has created the invoice.
 * @property {'camera' | 'upload' | 'manual'} source
 * @property {string | null} createdAt
 * @property {string | null} fileName The stored file, until it is uploaded.
 * @property {object} prefill `InvoiceFields` values from on-device OCR.
 * @property {Object<string, string>} edits The text that the user typed or confirmed, by field name.
 * @property {object | null} reviewedFields The `InvoiceFields` that Continue accepted, until saved.
 * @property {{ idempotencyKey: string, body: object } | null} creationRequest
 *   A manual entry's first request, which is repeated unchanged until its outcome is known.
 * @property {{ message: string, isPermanent: boolean } | null} failure Of the latest request.
 */
export const BLANK_DRAFT = {
  invoiceId: null,
  source: 'manual',
  createdAt: null,
  fileName: null,
  prefill: {},
  edits: {},
  reviewedFields: null,
  creationRequest: null,
  failure: null,
};

export const useInvoiceDraftStore = createUserStore('invoiceDrafts', () => ({ drafts: {} }), {
  getSignOutWarning: (state) => {
    const unsentCount = Object.values(state.drafts).filter(
      (draft) => isLocalOnly(draft) || isAwaitingSync(draft),
    ).length;
    return unsentCount > 0
      ? `${formatCount(unsentCount, 'invoice')} on this phone ${unsentCount === 1 ? 'has' : 'have'} not been sent yet.`
      : null;
  },
  onClear: (state, { invoiceFiles }) =>
    Promise.all(
      Object.values(state.drafts)
        .filter((draft) => draft.fileName)
        .map((draft) => invoiceFiles.deleteFile(draft.fileName)),
    ),
});

function hasContent(draft) {
  return (
    Boolean(draft.fileName || draft.reviewedFields) ||
    Object.values(draft.edits).some((text) => text !== '' || draft.invoiceId !== null)
  );
}

/** Reports whether the draft holds an invoice that the server does not know about. */
export function isLocalOnly(draft) {
  return draft.invoiceId === null && hasContent(draft);
}

export function isAwaitingSync(draft) {
  return Boolean(draft.fileName || draft.reviewedFields) && !draft.failure?.isPermanent;
}

export function isFileRefused(draft) {
  return Boolean(draft.fileName && draft.failure?.isPermanent);
}

/**
 * Finds a draft by either of the IDs that a route can carry. After a lost upload response an invoice
 * can have two drafts; the one that was opened by `invoiceId` holds the edits made there.
 */
export function findDraft({ drafts }, { draftId, invoiceId }) {
  if (draftId) {
    return drafts[draftId];
  }
  return drafts[invoiceId] ?? Object.values(drafts).find((draft) => draft.invoiceId === invoiceId);
}

export function getDraft(draftId) {
  return useInvoiceDraftStore.getState().drafts[draftId];
}

export function listDrafts() {
  return Object.values(useInvoiceDraftStore.getState().drafts);
}

/** Creates or changes the draft `id`. A new draft also needs `businessId`. */
export function saveDraft({ id, ...changes }) {
  const draft = getDraft(id) ?? { ...BLANK_DRAFT, id, createdAt: new Date().toISOString() };
  useInvoiceDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [id]: { ...draft, ...changes } },
  }));
}

/** Does nothing when the draft was removed, as it can be while a request is in flight. */
export function updateDraft(draftId, changes) {
  if (getDraft(draftId)) {
    saveDraft({ id: draftId, ...changes });
  }
}

function keepDrafts(predicate) {
  const entries = listDrafts()
    .filter(predicate)
    .map((draft) => [draft.id, draft]);
  useInvoiceDraftStore.setState({ drafts: Object.fromEntries(entries) });
}

export async function removeDraft(draftId, invoiceFiles) {
  const fileName = getDraft(draftId)?.fileName;
  keepDrafts((draft) => draft.id !== draftId);
  if (fileName) {
    await invoiceFiles.deleteFile(fileName);
  }
}

/** A saved draft remains so that open routes can resolve its ID; this removes such drafts. */
export function removeEmptyDrafts() {
  keepDrafts(hasContent);
}

/** Lets the sync task send again whatever failed for a temporary reason. */
export function retryDrafts() {
  listDrafts()
    .filter((draft) => draft.failure?.isPermanent === false)
    .forEach((draft) => updateDraft(draft.id, { failure: null }));
}
