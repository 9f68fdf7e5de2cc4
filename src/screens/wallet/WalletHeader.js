import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeaderBar } from '../../components/HeaderBar';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { PressableSurface } from '../../components/PressableSurface';
import { useUnreadCount } from '../../hooks/useNotifications';
import { useSession } from '../../hooks/useSession';
import { layoutTokens } from '../../styles/layoutTokens';
import { ROLE_LABELS } from '../../utils/roles';

export function WalletHeader() {
  const navigation = useNavigation();
  const { business, role } = useSession();
  const unreadCount = useUnreadCount();

  return (
    <HeaderBar style={styles.bar}>
      <PressableSurface
        aria-label={`Switch business. ${business.name}, ${ROLE_LABELS[role]}`}
        onPress={() => navigation.navigate('BusinessPicker')}
        style={styles.switcher}
      >
        <InitialsAvatar name={business.name} isSolid />
        <View style={styles.shrinkable}>
          <View style={styles.nameRow}>
            <AppText
              variant="section"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.shrinkable}
            >
              {business.name}
            </AppText>
            <Icon name="chevron-down" size={16} />
          </View>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {ROLE_LABELS[role]}
          </AppText>
        </View>
      </PressableSurface>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Inbox')}
        style={styles.bell}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  switcher: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: layoutTokens.gap,
  },
  shrinkable: { flexShrink: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  bell: { marginRight: -8 },
});
