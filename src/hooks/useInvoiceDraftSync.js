import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import { removeEmptyDrafts } from '../stores/invoiceDraftStore';
import { startDraftSync } from '../stores/invoiceDraftSync';
import { useApi } from './useApi';
import { useInvoiceCacheUpdate } from './useInvoices';
import { useQueryScope } from './useQueryScope';

/** Runs one sync task while mounted. A business switch does not restart it. */
export function useInvoiceDraftSync() {
  const { invoiceFiles } = useServices();
  const api = useApi();
  const scope = useQueryScope();
  const updateInvoiceCache = useInvoiceCacheUpdate();

  const getApi = useEffectEvent(() => api);
  const handleInvoiceSaved = useEffectEvent((invoice, businessId) => {
    if (businessId === scope.businessId) {
      updateInvoiceCache(invoice);
    }
  });

  useEffect(() => {
    removeEmptyDrafts();
    return startDraftSync({
      invoiceFiles,
      getApi: () => getApi(),
      onInvoiceSaved: (invoice, businessId) => handleInvoiceSaved(invoice, businessId),
    });
  }, [invoiceFiles]);
}
