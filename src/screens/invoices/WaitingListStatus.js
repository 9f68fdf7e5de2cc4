import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { NextPageStatus } from '../../components/NextPageStatus';
import { SkeletonList } from '../../components/SkeletonList';
import { TextButton } from '../../components/TextButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { layoutTokens } from '../../styles/layoutTokens';

function StatusCard({ icon, tone, ...rowProps }) {
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
    </ListCard>
  );
}

function UnloadedStatus({ query }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <StatusCard
        icon="cloud-offline-outline"
        tone="neutral"
        title="Not available offline"
        subtitle="Earlier invoices will show when you're back online."
      />
    );
  }
  if (query.isError) {
    return (
      <StatusCard
        icon="alert-circle-outline"
        tone="danger"
        title="We couldn't load these"
        trailing={<TextButton label="Try again" onPress={() => query.refetch()} />}
      />
    );
  }
  return (
    <LoadingState>
      <SkeletonList rowCount={2} />
    </LoadingState>
  );
}

/** The list's states are compact, because capturing an invoice works in all of them. */
export function WaitingListStatus({ query, hasRows }) {
  if (query.data === undefined) {
    return (
      <View style={hasRows && styles.afterRows}>
        <UnloadedStatus query={query} />
      </View>
    );
  }
  return hasRows ? (
    <NextPageStatus query={query} />
  ) : (
    <StatusCard
      icon="checkmark-done"
      tone="success"
      title="You're all caught up"
      subtitle="Invoices you add or email in wait here until they're paid."
    />
  );
}

const styles = StyleSheet.create({
  afterRows: { marginTop: layoutTokens.gap },
});
