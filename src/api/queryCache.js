import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// The cache is one AsyncStorage value, and Android cannot read a value above 2 MB.
const MAX_PERSISTED_QUERY_COUNT = 60;
const FAILED_REFETCH_INTERVAL_MS = 10_000;

/** `businessId` is null for data that belongs to the user rather than to a business. */
export function buildQueryKey({ userId, businessId }, path, params = {}) {
  return [userId, businessId, path, params];
}

export function isQueryInScope(query, scope) {
  const [userId, businessId] = query.queryKey;
  return userId === scope.userId && (businessId === null || businessId === scope.businessId);
}

/** Nothing expires by time, for offline use: the cache is emptied when the user or business changes. */
export function createQueryClient({ retry = shouldRetryQuery } = {}) {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry, refetchInterval: getRefetchInterval },
      // The default mode pauses an offline mutation and sends it on reconnect, without a tap.
      mutations: { gcTime: Infinity, networkMode: 'always', retry: false },
    },
  });
}

function shouldRetryQuery(failureCount, error) {
  return failureCount < 1 && error.kind !== 'refused' && error.kind !== 'timeout';
}

// Cached data stays on screen after a failed refetch, and no later event may come to replace it.
function getRefetchInterval({ state: { data, error } }) {
  const isOutdated = data !== undefined && error?.isOutcomeUnknown;
  return isOutdated ? FAILED_REFETCH_INTERVAL_MS : false;
}

/** Options for PersistQueryClientProvider. A different `appVersion` discards the stored cache. */
export function createPersistOptions(appVersion) {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'billwren.queries',
      serialize: serializeCache,
    }),
    buster: appVersion,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // The default drops a query whose last refetch failed, which is when its data is needed.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}

function serializeCache(cache) {
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: keepFirstPage(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

function keepFirstPage(data) {
  return data?.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}
