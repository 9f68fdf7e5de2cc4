import { StyleSheet, Text } from 'react-native';

import { usePalette } from '../styles/palette';
import { textStyles } from '../styles/textStyles';

/** `variant` is a key of textStyles and `color` is a key of the palette. */
export function AppText({ variant = 'body', color = 'text', align, isTabular, style, ...props }) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        textStyles[variant],
        { color: palette[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'], letterSpacing: -0.3 },
});
