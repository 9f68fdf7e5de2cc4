import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SignOutDialog } from '../../components/SignOutDialog';
import { TabHeader } from '../../components/TabHeader';
import { useServices } from '../../context/ServicesContext';
import { useCards } from '../../hooks/useCards';
import { useDeletionRequest } from '../../hooks/useDeletionRequest';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSession } from '../../hooks/useSession';
import { useWallet } from '../../hooks/useWallet';
import { ROLE_LABELS } from '../../utils/roles';
import { formatCount } from '../../utils/text';
import {
  describeAutoRefill,
  describeCard,
  describeLowBalanceAlert,
} from '../../utils/walletSummaries';
import { LockSettingRow } from './LockSettingRow';

function describeCards(cards) {
  if (cards.length === 0) {
    return 'None saved';
  }
  return cards.length === 1 ? describeCard(cards[0]) : formatCount(cards.length, 'card');
}

/** Every row works without its data: until that loads, the subtitle says what the row is for. */
export function SettingsMenuScreen({ navigation }) {
  const { appVersion } = useServices();
  const { user, business, businesses, role } = useSession();
  const wallet = useWallet();
  const cards = useCards();
  const deletionRequest = useDeletionRequest();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isNarrowScreen = useIsNarrowScreen();
  const canSwitch = businesses.length > 1;

  function renderLink({ route, icon, tone, ...rowProps }) {
    return (
      <ListRow
        {...rowProps}
        leading={<IconTile icon={icon} tone={tone} />}
        hasChevron
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <Screen
      header={<TabHeader title="Settings" />}
      hasTabBar
      updatedAt={wallet.dataUpdatedAt}
      onRefresh={() => Promise.all([wallet.refetch(), cards.refetch(), deletionRequest.refetch()])}
    >
      <ListCard>
        <ListRow
          title={business.name}
          subtitle={[user.email, ROLE_LABELS[role]].join(isNarrowScreen ? '\n' : ' · ')}
          leading={<InitialsAvatar name={business.name} isSolid />}
          trailing={
            canSwitch && (
              <AppText variant="calloutStrong" color="primary">
                Switch
              </AppText>
            )
          }
          onPress={canSwitch ? () => navigation.navigate('BusinessPicker') : undefined}
        />
      </ListCard>

      <SectionHeader title="Wallet" variant="label" />
      <ListCard>
        {renderLink({
          route: 'AutoRefill',
          icon: 'sync-outline',
          title: 'Auto refill',
          subtitle: wallet.data ? describeAutoRefill(wallet.data) : 'Top up when funds run low',
        })}
        {renderLink({
          route: 'LowBalanceAlert',
          icon: 'notifications-outline',
          title: 'Low-balance alert',
          subtitle: wallet.data ? describeLowBalanceAlert(wallet.data) : 'By push or email',
        })}
        {renderLink({
          route: 'SavedCards',
          icon: 'card-outline',
          title: 'Saved cards',
          subtitle: cards.data ? describeCards(cards.data.items) : 'For top-ups and auto refill',
        })}
        {renderLink({
          route: 'StatementExport',
          icon: 'download-outline',
          title: 'Export statement',
          subtitle: 'For your accounting software',
        })}
      </ListCard>

      <SectionHeader title="Security and privacy" variant="label" />
      <ListCard>
        <LockSettingRow />
        {renderLink({
          route: 'DataDeletion',
          icon: 'trash-outline',
          tone: 'danger',
          title: 'Request data deletion',
          subtitle: deletionRequest.data
            ? 'Requested · see its status'
            : 'Remove your personal data',
        })}
      </ListCard>

      <ListCard>
        <Button label="Sign out" variant="dangerPlain" onPress={() => setIsSigningOut(true)} />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        Billwren {appVersion}
      </AppText>
      <SignOutDialog isVisible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
