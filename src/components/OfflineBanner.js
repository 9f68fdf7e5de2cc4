import { isToday } from 'date-fns/isToday';
import { StyleSheet, View } from 'react-native';

import { useConnectionStore } from '../stores/connectionStore';
import { columnStyle, layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { formatTimeOfDay, formatTimestamp } from '../utils/timestamp';
import { AppText } from './AppText';
import { Icon } from './Icon';

function describeOfflineState(isServerUnreachable, updatedAt) {
  const cause = isServerUnreachable ? "We can't reach Billwren." : 'You are offline.';
  if (!updatedAt) {
    return cause;
  }
  const updateTime = isToday(updatedAt) ? formatTimeOfDay(updatedAt) : formatTimestamp(updatedAt);
  return `${cause} Last updated ${updateTime}.`;
}

export function OfflineBanner({ updatedAt }) {
  const styles = useThemedStyles(createStyles);
  const { isServerUnreachable } = useConnectionStore();
  return (
    <View aria-live="polite" style={styles.banner}>
      <View style={styles.content}>
        <Icon name="cloud-offline-outline" size={18} color="onButton" />
        <AppText variant="caption" color="onButton" maxFontSizeMultiplier={1.5} style={styles.text}>
          {describeOfflineState(isServerUnreachable, updatedAt)}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    banner: { backgroundColor: palette.offlineBanner },
    content: {
      ...columnStyle,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: layoutTokens.gutter,
      paddingVertical: 8,
    },
    text: { flex: 1 },
  });
