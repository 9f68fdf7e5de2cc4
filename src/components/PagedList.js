import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { listContentStyle } from '../styles/layoutTokens';
import { usePalette } from '../styles/palette';
import { Button } from './Button';
import { QueryStates } from './QueryStates';

/**
 * The result of `usePagedBusinessQuery` as a FlashList, with its loading, empty, error and offline
 * states, pull to refresh and paging. `data` defaults to the query's items.
 */
export function PagedList({ query, data = query.items, skeleton, empty, ...listProps }) {
  const refreshProps = usePullToRefresh(query.refetch);
  const hasItems = data.length > 0;

  return (
    <FlashList
      {...listProps}
      {...refreshProps}
      data={data}
      contentContainerStyle={{ ...listContentStyle, ...listProps.contentContainerStyle }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the first row in place, which hides a new row above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.loadMore}
      ListHeaderComponent={hasItems ? listProps.ListHeaderComponent : null}
      ListFooterComponent={<NextPageStatus query={query} />}
      ListEmptyComponent={
        <QueryStates query={query} skeleton={skeleton}>
          {() => empty}
        </QueryStates>
      }
    />
  );
}

// The button serves when the automatic request failed, or was skipped during a refetch.
function NextPageStatus({ query }) {
  const palette = usePalette();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={palette.primary} style={styles.status} />
    );
  }
  if (!query.hasNextPage || query.isPaused) {
    return null;
  }
  return (
    <Button
      label={query.isFetchNextPageError ? "Couldn't load more. Try again" : 'Show more'}
      variant="plain"
      onPress={query.loadMore}
      style={styles.status}
    />
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 52, marginTop: 8 },
});
