import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildQueryKey } from '../api/queryCache';
import { useApi } from './useApi';
import { useQueryScope } from './useQueryScope';

/**
 * Reads `path` for the active business. Other options go to `useQuery`.
 * `fetchData(api, signal)` replaces the GET; its inputs belong in `params`, which is part of the key.
 */
export function useBusinessQuery(path, { params, fetchData, ...options } = {}) {
  const api = useApi();
  const scope = useQueryScope();
  return useQuery({
    queryKey: buildQueryKey(scope, path, params),
    queryFn: ({ signal }) =>
      fetchData ? fetchData(api, signal) : api.GET(path, { params, signal }),
    ...options,
  });
}

/** Reads a `{ items, nextCursor }` list. Adds the flattened `items` and `loadMore` to the result. */
export function usePagedBusinessQuery(path, { params, ...options } = {}) {
  const api = useApi();
  const scope = useQueryScope();
  const query = useInfiniteQuery({
    // The suffix keeps the pages apart from a plain query of the same path.
    queryKey: [...buildQueryKey(scope, path, params), 'pages'],
    queryFn: ({ pageParam, signal }) =>
      api.GET(path, {
        params: { ...params, query: { ...params?.query, cursor: pageParam ?? undefined } },
        signal,
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  async function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) {
      return;
    }
    // Fetching a page would cancel a refetch in flight, and leave the earlier pages out of date.
    if (query.isFetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, items, loadMore };
}

/** Writes to the cache of the business that was active when the caller rendered. */
export function useBusinessCache() {
  const queryClient = useQueryClient();
  const scope = useQueryScope();

  return useMemo(
    () => ({
      setData: (path, params, dataOrUpdater) =>
        queryClient.setQueryData(buildQueryKey(scope, path, params), dataOrUpdater),
      /** With no `paths`, invalidates every query of the business. */
      invalidate: (...paths) =>
        queryClient.invalidateQueries({
          queryKey: [scope.userId, scope.businessId],
          predicate: ({ queryKey: [, , path] }) => paths.length === 0 || paths.includes(path),
        }),
    }),
    [queryClient, scope],
  );
}
