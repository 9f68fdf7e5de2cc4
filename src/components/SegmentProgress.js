import { StyleSheet, View } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { usePalette } from '../styles/palette';

export function SegmentProgress({ count, completedCount, failedIndex, label, style }) {
  const palette = usePalette();

  function getSegmentColor(index) {
    if (index === failedIndex) {
      return palette.danger;
    }
    return index < completedCount ? palette.primary : palette.border;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={completedCount}
      style={[styles.row, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: getSegmentColor(index) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 5, borderRadius: layoutTokens.radius.pill },
});
