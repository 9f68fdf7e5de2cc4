import { retryDrafts } from '../stores/invoiceDraftStore';
import { useInvoiceDraft } from './useInvoiceDraft';
import { useIsOnline } from './useIsOnline';

/**
 * Gives the payment options the invoice that Review accepted, also offline. `invoiceId` is null
 * until the server holds those values, so that no quote is made for earlier ones.
 */
export function useReviewedInvoice(routeParams) {
  const { draft, query } = useInvoiceDraft(routeParams);
  const isOnline = useIsOnline();
  const { reviewedFields, failure } = draft;

  return {
    invoice: reviewedFields ? { warnings: [], ...query.data, ...reviewedFields } : query.data,
    invoiceId: reviewedFields ? null : draft.invoiceId,
    query,
    saveFailure: isOnline || failure?.isPermanent ? failure : null,
    retrySave: retryDrafts,
  };
}
