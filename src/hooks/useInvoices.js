import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isLocalOnly, useInvoiceDraftStore } from '../stores/invoiceDraftStore';
import { useApi } from './useApi';
import { useBusinessCache, useBusinessQuery, usePagedBusinessQuery } from './useBusinessQuery';
import { useQueryScope } from './useQueryScope';

// A live event normally reports the result; polling covers a dropped event connection.
const EXTRACTION_POLL_INTERVAL_MS = 3000;

export function useInvoice(invoiceId) {
  return useBusinessQuery('/invoices/{id}', {
    params: { path: { id: invoiceId } },
    enabled: Boolean(invoiceId),
    refetchInterval: ({ state }) =>
      state.data?.isExtractionPending ? EXTRACTION_POLL_INTERVAL_MS : false,
  });
}

/** Returns a function that caches an invoice from a response and refetches what depends on it. */
export function useInvoiceCacheUpdate() {
  const cache = useBusinessCache();
  return function updateInvoiceCache(invoice) {
    cache.setData('/invoices/{id}', { path: { id: invoice.id } }, invoice);
    cache.invalidate();
  };
}

export function useWaitingInvoices() {
  return usePagedBusinessQuery('/invoices');
}

/** Lists the active business's drafts that have no invoice on the server yet. */
export function useLocalDrafts() {
  const { businessId } = useQueryScope();
  return useInvoiceDraftStore(
    useShallow((state) =>
      Object.values(state.drafts).filter(
        (draft) => draft.businessId === businessId && isLocalOnly(draft),
      ),
    ),
  );
}

export function useWaitingInvoiceCounts() {
  const firstPage = useWaitingInvoices().data?.pages[0];
  const localCount = useLocalDrafts().length;
  return {
    waitingCount: (firstPage?.waitingCount ?? 0) + localCount,
    overdueCount: firstPage?.overdueCount ?? 0,
  };
}

/** `mutate({ invoiceId, action })`, where `action` is 'discard' or 'mark-paid-externally'. */
export function useCloseInvoice() {
  const api = useApi();
  const updateInvoiceCache = useInvoiceCacheUpdate();
  return useMutation({
    mutationFn: ({ invoiceId, action }) =>
      api.POST(`/invoices/{id}/${action}`, { params: { path: { id: invoiceId } } }),
    onSuccess: updateInvoiceCache,
  });
}

/** Returns a stable image source with the session's headers, which the page images require. */
export function useInvoicePageSource(invoiceId, pageNumber) {
  const api = useApi();
  return useMemo(
    () => api.getFileSource(`/invoices/${invoiceId}/pages/${pageNumber}`),
    [api, invoiceId, pageNumber],
  );
}
