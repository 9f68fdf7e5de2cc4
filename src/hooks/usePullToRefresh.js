import { useState } from 'react';

import { useIsOnline } from './useIsOnline';

/** Returns RefreshControl props that spin only for a pull, not for a background refetch. */
export function usePullToRefresh(refetch) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
  }

  // An offline refetch stays paused until the connection returns.
  return { refreshing: isRefreshing && isOnline, onRefresh: handleRefresh };
}
