import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { PressableSurface } from '../../components/PressableSurface';
import { Skeleton } from '../../components/Skeleton';
import { getCardStyle, layoutTokens } from '../../styles/layoutTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { formatAbn } from '../../utils/identifiers';
import { formatMoney } from '../../utils/money';
import { ROLE_LABELS } from '../../utils/roles';

export function BusinessOption({ business, isActive, isBalanceLoading, onPress }) {
  const styles = useThemedStyles(createStyles);
  const abn = `ABN ${formatAbn(business.abn)}`;
  const role = ROLE_LABELS[business.role];
  const balance = isBalanceLoading ? 'loading' : formatMoney(business.balanceCents);
  const label = [business.name, abn, role, `wallet balance ${balance}`, isActive && 'open now'];

  return (
    <PressableSurface
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, isActive && styles.activeCard]}
    >
      <ListRow
        title={business.name}
        titleVariant="value"
        overline={role}
        subtitle={abn}
        leading={<InitialsAvatar name={business.name} size={44} isSolid={isActive} />}
        trailing={
          isActive ? (
            <Icon name="checkmark-circle" size={24} color="primary" />
          ) : (
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          )
        }
      />
      <Divider />
      <View style={styles.balance}>
        <AppText color="textSecondary">Wallet balance</AppText>
        {isBalanceLoading ? (
          <Skeleton width={96} height={16} />
        ) : (
          <AppText variant="section" isTabular>
            {balance}
          </AppText>
        )}
      </View>
    </PressableSurface>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: { ...getCardStyle(palette), paddingHorizontal: layoutTokens.cardPadding, paddingTop: 4 },
    activeCard: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
    balance: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 8,
      minHeight: 52,
      paddingVertical: 14,
    },
  });
