import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from './useApi';
import { useUserQuery, useUserQueryKey } from './useUserQuery';

const PATH = '/deletion-requests';
const POLL_INTERVAL_MS = 5_000;

/** `data` is the user's latest request, or null. No live event covers it, so an open one is polled. */
export function useDeletionRequest() {
  return useUserQuery(PATH, {
    fetchData: async (api, signal) => (await api.GET(PATH, { signal })).items[0] ?? null,
    refetchInterval: ({ state }) =>
      state.data && state.data.status !== 'done' ? POLL_INTERVAL_MS : false,
  });
}

export function useCreateDeletionRequest() {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = useUserQueryKey(PATH);
  return useMutation({
    mutationFn: () => api.POST(PATH),
    onSuccess: (request) => queryClient.setQueryData(queryKey, request),
  });
}
