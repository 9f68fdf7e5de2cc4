import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListCardItem } from '../../components/ListCardItem';
import { QueryStates } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { StackHeader } from '../../components/StackHeader';
import { useLedgerEntries } from '../../hooks/useLedgerEntries';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useWallet } from '../../hooks/useWallet';
import { listContentStyle } from '../../styles/layoutTokens';
import { buildActivityItems } from '../../utils/activityItems';
import { formatCalendarDate, formatDayLabel } from '../../utils/calendarDate';
import { LedgerEntryRow } from './LedgerEntryRow';
import { SectionError } from './SectionError';

function NextPageStatus({ query }) {
  if (!query.hasNextPage) {
    return null;
  }
  const hasStalled = query.isPaused || (query.isFetchNextPageError && !query.isFetching);
  return (
    <View style={styles.nextPage}>
      {hasStalled ? (
        <SectionError
          subject="earlier activity"
          query={{ isPaused: query.isPaused, refetch: query.loadMore }}
        />
      ) : (
        <ActivityIndicator aria-label="Loading earlier activity" />
      )}
    </View>
  );
}

function ActivityList({ query }) {
  const currentDate = useWallet().data?.currentDate;
  const refreshProps = usePullToRefresh(query.refetch);
  const items = useMemo(() => buildActivityItems(query.items), [query.items]);

  function renderItem({ item }) {
    if (item.type === 'day') {
      const title = currentDate
        ? formatDayLabel(item.date, currentDate)
        : formatCalendarDate(item.date, 'full');
      return <SectionHeader variant="label" title={title} style={styles.dayHeading} />;
    }
    return (
      <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
        <LedgerEntryRow entry={item.entry} />
      </ListCardItem>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={styles.listContent}
      // The default keeps the first visible row in place, which would hide a new entry above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.loadMore}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...refreshProps}
    />
  );
}

export function ActivityScreen({ navigation }) {
  const query = useLedgerEntries();
  const hasEntries = query.items.length > 0;

  return (
    <Screen
      header={
        <StackHeader
          title="Activity"
          action={
            <IconButton
              icon="share-outline"
              color="primary"
              label="Export statement"
              onPress={() => navigation.navigate('StatementExport')}
            />
          }
        />
      }
      isScrollable={!hasEntries}
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryStates
        query={query}
        skeleton={<SkeletonList rowCount={7} />}
        isEmpty={() => !hasEntries}
        empty={
          <EmptyState
            icon="swap-vertical-outline"
            title="No activity yet"
            message="Every top-up and payment will be listed here, with your balance after each."
            actionLabel="Add funds"
            onAction={() => navigation.navigate('AddFunds')}
          />
        }
      >
        {() => <ActivityList query={query} />}
      </QueryStates>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { ...listContentStyle, paddingTop: 0 },
  dayHeading: { paddingTop: 16, paddingBottom: 8 },
  nextPage: { paddingTop: 16 },
});
