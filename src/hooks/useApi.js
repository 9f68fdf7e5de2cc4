import { useMemo } from 'react';

import { createApiClient } from '../api/createApiClient';
import { useServices } from '../context/ServicesContext';
import { useConnectionStore } from '../stores/connectionStore';
import { eraseSession, suspendSession, useSessionStore } from '../stores/sessionStore';

/** An API client bound to the session and the business of the current render. */
export function useApi() {
  const services = useServices();
  const token = useSessionStore((state) => state.token);
  const businessId = useSessionStore((state) => state.businessId);

  return useMemo(() => {
    function handleUnauthorized(error) {
      // A late 401 for an earlier session must not end the current one.
      if (!token || token !== useSessionStore.getState().token) {
        return;
      }
      if (error.code === 'account_deleted') {
        eraseSession(services, 'deleted');
      } else {
        suspendSession(services, 'expired');
      }
    }

    const { apiUrl, fetch } = services;
    return createApiClient({
      apiUrl,
      fetch,
      token,
      businessId,
      isServerUnreachable: () => useConnectionStore.getState().isServerUnreachable,
      onUnauthorized: handleUnauthorized,
    });
  }, [services, token, businessId]);
}
