import { useQuery } from '@tanstack/react-query';

import { buildQueryKey } from '../api/queryCache';
import { useApi } from './useApi';
import { useQueryScope } from './useQueryScope';

export function useUserQueryKey(path) {
  const { userId } = useQueryScope();
  return buildQueryKey({ userId, businessId: null }, path);
}

/** Like `useBusinessQuery`, for data that belongs to the user and survives a business switch. */
export function useUserQuery(path, { fetchData, ...options } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: useUserQueryKey(path),
    queryFn: ({ signal }) => (fetchData ? fetchData(api, signal) : api.GET(path, { signal })),
    ...options,
  });
}
