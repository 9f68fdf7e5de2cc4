import { FlashList } from '@shopify/flash-list';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { listContentStyle } from '../styles/layoutTokens';
import { NextPageStatus } from './NextPageStatus';
import { QueryStates } from './QueryStates';

/**
 * The result of `usePagedBusinessQuery` as a FlashList, with its loading, empty, error and offline
 * states, pull to refresh and paging. `data` defaults to the query's items.
 */
export function PagedList({ query, data = query.items, skeleton, empty, ...listProps }) {
  const refreshProps = usePullToRefresh(query.refetch);
  const contentStyle = { ...listContentStyle, ...listProps.contentContainerStyle };

  // FlashList cannot stretch its empty component to the height of the screen.
  if (data.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.fill]}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <QueryStates query={query} skeleton={skeleton}>
          {() => empty}
        </QueryStates>
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...listProps}
      {...refreshProps}
      data={data}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the first row in place, which hides a new row above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.loadMore}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
