import { useNavigation } from '@react-navigation/native';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatDayLabel } from '../../utils/calendarDate';
import { LedgerEntryRow } from './LedgerEntryRow';
import { WalletSection } from './WalletSection';

export function RecentActivitySection({ query, currentDate }) {
  const navigation = useNavigation();

  return (
    <WalletSection
      title="Recent activity"
      query={query}
      renderRow={(entry) => (
        <LedgerEntryRow
          key={entry.id}
          entry={entry}
          dayLabel={formatDayLabel(entry.date, currentDate)}
        />
      )}
      onSeeAll={() => navigation.navigate('Activity')}
      emptyRow={
        <ListRow
          leading={<IconTile icon="wallet-outline" />}
          title="Make your first top-up"
          subtitle="By card or bank transfer"
          hasChevron
          onPress={() => navigation.navigate('AddFunds')}
        />
      }
    />
  );
}
