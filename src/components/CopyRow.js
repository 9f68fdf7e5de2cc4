import { StyleSheet, View } from 'react-native';

import { useClipboard } from '../hooks/useClipboard';
import { layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { PressableSurface } from './PressableSurface';

/** `copyValue` replaces `value` on the clipboard, such as digits without their separators. */
export function CopyRow({ label, value, copyValue = value }) {
  const styles = useThemedStyles(createStyles);
  const { copyText } = useClipboard();

  return (
    <ListRow
      overline={label}
      title={value}
      titleVariant="section"
      trailing={
        <PressableSurface
          aria-label={`Copy ${label}`}
          onPress={() => copyText(copyValue, label)}
          style={styles.target}
        >
          <View style={styles.pill}>
            <Icon name="copy-outline" size={16} color="primary" />
            <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.3}>
              Copy
            </AppText>
          </View>
        </PressableSurface>
      }
    />
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    target: { minHeight: layoutTokens.touchTarget, justifyContent: 'center' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: layoutTokens.radius.pill,
      backgroundColor: palette.primaryTint,
    },
  });
