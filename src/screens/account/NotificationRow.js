import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { PressableSurface } from '../../components/PressableSurface';
import { layoutTokens } from '../../styles/layoutTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { formatTimestamp } from '../../utils/timestamp';

const KIND_APPEARANCES = {
  debit_failed: { icon: 'alert-circle-outline', tone: 'danger', actionLabel: 'Fix this' },
  low_balance: { icon: 'wallet-outline', tone: 'warning', actionLabel: 'Add funds' },
  shortfall_expected: {
    icon: 'trending-down-outline',
    tone: 'warning',
    actionLabel: 'See payment',
  },
  review_needed: { icon: 'document-text-outline', tone: 'primary', actionLabel: 'Review' },
  email_rejected: { icon: 'mail-outline', tone: 'warning', actionLabel: 'Upload it' },
  payment_paid: { icon: 'checkmark-outline', tone: 'success', actionLabel: 'View' },
};
// A newer server may send a kind that this version does not know.
const DEFAULT_APPEARANCE = { icon: 'notifications-outline', tone: 'primary' };

export function NotificationRow({ notification, onPress }) {
  const styles = useThemedStyles(createStyles);
  const { kind, title, body, needsAction, readAt, createdAt } = notification;
  const { icon, tone, actionLabel } = KIND_APPEARANCES[kind] ?? DEFAULT_APPEARANCE;
  const time = formatTimestamp(createdAt);
  const label = [title, body, time, !readAt && 'Unread', needsAction && actionLabel];

  return (
    <PressableSurface
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={needsAction || tone === 'success' ? tone : 'neutral'} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {!readAt && <View style={styles.unreadDot} />}
        </View>
        <AppText variant="callout" color="textSecondary">
          {body}
        </AppText>
        <View style={styles.detailLine}>
          <AppText variant="caption" color="textSecondary">
            {time}
          </AppText>
          {needsAction && (
            <AppText variant="calloutStrong" color="primary">
              {actionLabel}
            </AppText>
          )}
        </View>
      </View>
    </PressableSurface>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: layoutTokens.gap, paddingVertical: 14 },
    text: { flex: 1, gap: 2 },
    titleLine: { flexDirection: 'row', gap: 8 },
    title: { flex: 1 },
    unreadDot: {
      width: 9,
      height: 9,
      marginTop: 6,
      borderRadius: 5,
      backgroundColor: palette.primary,
    },
    detailLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 8,
      marginTop: 4,
    },
  });
