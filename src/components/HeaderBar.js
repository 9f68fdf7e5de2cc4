import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnStyle, layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';

/** The surface under the status bar that every header is drawn on. */
export function HeaderBar({ hasBorder = true, style, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, hasBorder && styles.border, { paddingTop: insets.top }]}>
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    bar: { backgroundColor: palette.surface },
    border: { borderBottomWidth: 1, borderBottomColor: palette.border },
    content: { ...columnStyle, paddingHorizontal: layoutTokens.gutter, paddingVertical: 8 },
  });
