import { retryDrafts } from '../stores/invoiceDraftStore';
import { useInvoiceDraft } from './useInvoiceDraft';
import { useIsOnline } from './useIsOnline';

/**
 * Gives the payment options the invoice that Review accepted, also offline. `invoiceId` is null
 * until the server holds those values and has read the file, so that no quote is made for earlier
 * values or without the file's warnings.
 */
export function useReviewedInvoice(routeParams) {
  const { draft, query } = useInvoiceDraft(routeParams);
  const isOnline = useIsOnline();
  const { reviewedFields, failure } = draft;
  const isExtractionPending = Boolean(query.data?.isExtractionPending);

  return {
    invoice: reviewedFields ? { warnings: [], ...query.data, ...reviewedFields } : query.data,
    invoiceId: reviewedFields || isExtractionPending ? null : draft.invoiceId,
    isExtractionPending,
    query,
    saveFailure: isOnline || failure?.isPermanent ? failure : null,
    retrySave: retryDrafts,
  };
}
