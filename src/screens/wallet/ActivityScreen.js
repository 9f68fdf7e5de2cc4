import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListCardItem } from '../../components/ListCardItem';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useLedgerEntries } from '../../hooks/useLedgerEntries';
import { buildActivityItems } from '../../utils/activityItems';
import { formatDayLabel } from '../../utils/calendarDate';
import { LedgerEntryRow } from './LedgerEntryRow';

export function ActivityScreen({ navigation }) {
  const query = useLedgerEntries();
  const currentDate = useCurrentDate();
  const items = useMemo(() => buildActivityItems(query.items), [query.items]);

  function renderItem({ item, index }) {
    if (item.type === 'day') {
      return (
        <SectionHeader
          variant="label"
          title={formatDayLabel(item.date, currentDate)}
          style={[styles.dayHeading, index === 0 && styles.firstDayHeading]}
        />
      );
    }
    return (
      <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
        <LedgerEntryRow entry={item.entry} />
      </ListCardItem>
    );
  }

  const exportButton = (
    <IconButton
      icon="share-outline"
      color="primary"
      label="Export statement"
      onPress={() => navigation.navigate('StatementExport')}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Activity" action={exportButton} />}
      isScrollable={false}
      updatedAt={query.dataUpdatedAt}
    >
      <PagedList
        query={query}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        skeleton={<SkeletonList rowCount={7} />}
        empty={
          <EmptyState
            icon="swap-vertical-outline"
            title="No activity yet"
            message="Every top-up and payment will be listed here, with your balance after each."
            actionLabel="Add funds"
            onAction={() => navigation.navigate('AddFunds')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: 16, paddingBottom: 8 },
  firstDayHeading: { paddingTop: 0 },
});
