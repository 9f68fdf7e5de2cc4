import { useIsOnline } from '../hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/**
 * Renders the state of a react-query result: content, empty, offline, error or loading.
 * Cached data takes precedence over a failed refetch.
 */
export function QueryStates({ query, skeleton, isEmpty, empty, children }) {
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return isEmpty?.(query.data) ? empty : children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Not available offline"
        message="This will load by itself when you are back online."
      />
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return <LoadingState>{skeleton}</LoadingState>;
}
