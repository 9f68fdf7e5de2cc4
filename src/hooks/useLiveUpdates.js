import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { subscribeToServerEvents } from '../api/serverEvents';
import { useServices } from '../context/ServicesContext';
import { useSessionStore } from '../stores/sessionStore';
import { useBusinesses } from './useBusinesses';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useQueryScope } from './useQueryScope';

// One transaction publishes several events; they cause one refetch.
const EVENT_BATCH_MS = 50;

/** Refetches the active business's queries whenever the server reports a change. */
export function useLiveUpdates() {
  const { apiUrl, openSocket } = useServices();
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);
  const { userId, businessId } = useQueryScope();
  const businesses = useBusinesses();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const isActiveBusiness = useEffectEvent((event) => event.businessId === businessId);
  // The server closes the socket when the session or a membership ends; this request reveals which.
  const checkAccess = useEffectEvent(() => businesses.refetch());
  const refreshQueries = useEffectEvent(async () => {
    const queryKey = [userId, businessId];
    // Invalidation alone joins a first fetch that is in flight, whose response may predate the change.
    await queryClient.cancelQueries({ queryKey, type: 'active' });
    await queryClient.invalidateQueries({ queryKey });
  });
  // The socket opens during the first load. Cancelling those requests would delay the first screen.
  const refreshAfterLoading = useEffectEvent(async () => {
    const queryKey = [userId, businessId];
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    await queryClient.invalidateQueries({ queryKey });
  });

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }
    let batchTimer = null;

    function scheduleRefresh() {
      batchTimer ??= setTimeout(() => {
        batchTimer = null;
        refreshQueries();
      }, EVENT_BATCH_MS);
    }

    const unsubscribe = subscribeToServerEvents({
      apiUrl,
      openSocket,
      token,
      onOpen: () => refreshAfterLoading(),
      onEvent: (event) => isActiveBusiness(event) && scheduleRefresh(),
      onClose: () => checkAccess(),
    });
    return () => {
      clearTimeout(batchTimer);
      unsubscribe();
    };
  }, [apiUrl, openSocket, token, isOnline, isForeground]);
}
