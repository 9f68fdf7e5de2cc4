import { StyleSheet, View } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { getToneColors, usePalette } from '../styles/palette';
import { AppText } from './AppText';

export function Badge({ label, tone = 'neutral', style }) {
  const { background } = getToneColors(usePalette(), tone);
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: layoutTokens.radius.pill },
});
