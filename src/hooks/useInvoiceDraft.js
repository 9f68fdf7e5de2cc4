import { useShallow } from 'zustand/react/shallow';

import { BLANK_DRAFT, findDraft, useInvoiceDraftStore } from '../stores/invoiceDraftStore';
import { useInvoice } from './useInvoices';
import { useQueryScope } from './useQueryScope';

/**
 * Resolves a route's `draftId` or `invoiceId` to the draft and the query of its server invoice. An
 * unknown ID gives a blank draft. `draft` omits `edits`, so that typing does not re-render a screen.
 */
export function useInvoiceDraft({ draftId, invoiceId = null }) {
  const { businessId } = useQueryScope();
  const draft = useInvoiceDraftStore(
    useShallow((state) => {
      const blankDraft = { ...BLANK_DRAFT, id: draftId ?? invoiceId, businessId, invoiceId };
      return { ...(findDraft(state, { draftId, invoiceId }) ?? blankDraft), edits: undefined };
    }),
  );
  return { draft, query: useInvoice(draft.invoiceId) };
}

export function useDraftEdits(draftId) {
  return useInvoiceDraftStore((state) => (state.drafts[draftId] ?? BLANK_DRAFT).edits);
}

export function useIsFieldEdited(draftId, name) {
  return useInvoiceDraftStore((state) => state.drafts[draftId]?.edits[name] !== undefined);
}
