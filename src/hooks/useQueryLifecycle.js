import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isQueryInScope } from '../api/queryCache';
import { useServices } from '../context/ServicesContext';
import { setConnectionStatus } from '../stores/connectionStore';
import { useQueryScope } from './useQueryScope';

/** Connects react-query to the device, and drops the queries of any other user or business. */
export function useQueryLifecycle() {
  const { appState, connectivity } = useServices();
  const queryClient = useQueryClient();
  const scope = useQueryScope();

  useEffect(
    () => onlineManager.setEventListener(() => connectivity.subscribe(setConnectionStatus)),
    [connectivity],
  );

  useEffect(
    () =>
      focusManager.setEventListener((setFocused) =>
        appState.subscribe((status) => setFocused(status !== 'background')),
      ),
    [appState],
  );

  useEffect(() => {
    queryClient.removeQueries({ predicate: (query) => !isQueryInScope(query, scope) });
    queryClient.getMutationCache().clear();
  }, [queryClient, scope]);
}
