import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { HeadlineAmount } from './HeadlineAmount';
import { IconTile } from './IconTile';
import { SuccessTick } from './SuccessTick';

const STATUS_TILES = {
  pending: { icon: 'time', tone: 'primary' },
  failure: { icon: 'close-circle', tone: 'danger' },
};

/** The outcome of a money action. `status` is 'success', 'pending' or 'failure'. */
export function ResultPanel({ status = 'success', title, message, cents, children }) {
  useAnnouncement(title);

  return (
    <View style={styles.panel}>
      <View style={styles.summary}>
        {status === 'success' ? (
          <SuccessTick />
        ) : (
          <IconTile {...STATUS_TILES[status]} size={72} iconSize={54} isRound />
        )}
        <AppText role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        {cents !== undefined && <HeadlineAmount cents={cents} align="center" />}
        {Boolean(message) && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12 },
  summary: { alignItems: 'center', gap: 4, paddingVertical: 12 },
  title: { marginTop: 12 },
});
