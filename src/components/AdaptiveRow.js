import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';

/** Lays children out in equal columns, which wrap below `minItemWidth` times the font scale. */
export function AdaptiveRow({ children, minItemWidth = 140, gap = layoutTokens.gap, style }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, { gap }, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.item, { flexBasis: minItemWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { flexGrow: 1, flexShrink: 1 },
});
