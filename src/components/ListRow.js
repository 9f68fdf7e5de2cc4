import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { layoutTokens } from '../styles/layoutTokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

// The most characters of title and value that share a line and leave the title readable.
const INLINE_CHARACTER_LIMIT = { narrow: 38, regular: 50 };

function Caption({ children }) {
  return children ? (
    <AppText variant="caption" color="textSecondary">
      {children}
    </AppText>
  ) : null;
}

/** Other props, such as `role` and `aria-checked`, reach the button of a pressable row. */
export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  overline,
  leading,
  value,
  valueColor,
  valueCaption,
  badge,
  trailing,
  hasChevron,
  label,
  onPress,
  style,
  ...buttonProps
}) {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const characterLimit = INLINE_CHARACTER_LIMIT[isNarrow ? 'narrow' : 'regular'];
  const isStacked = isLargeText || title?.length + (value?.length ?? 0) > characterLimit;

  // A narrow row has no room for a decorative tile as well as a title and a value.
  const hasValue = Boolean(value || badge);
  const hasLeading = Boolean(leading) && !(isNarrow && hasValue);

  const content = (
    <>
      {hasLeading && <View style={isStacked && styles.stackedLeading}>{leading}</View>}
      <View style={isStacked ? styles.stackedBody : styles.inlineBody}>
        <View style={!isStacked && styles.inlineText}>
          <Caption>{overline}</Caption>
          <AppText variant={titleVariant}>{title}</AppText>
          <Caption>{subtitle}</Caption>
        </View>
        {hasValue && (
          <View style={isStacked ? styles.stackedValue : styles.inlineValue}>
            {Boolean(value) && (
              <AppText
                variant="bodyStrong"
                color={valueColor}
                isTabular
                numberOfLines={1}
                adjustsFontSizeToFit={isStacked}
              >
                {value}
              </AppText>
            )}
            <Caption>{valueCaption}</Caption>
            {badge}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={!trailing} aria-label={label} role="group" style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface
      aria-label={label}
      onPress={onPress}
      style={[styles.row, style]}
      {...buttonProps}
    >
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: layoutTokens.gap,
  },
  inlineBody: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  inlineText: { flex: 1 },
  inlineValue: { alignItems: 'flex-end' },
  stackedLeading: { alignSelf: 'flex-start' },
  stackedBody: { flex: 1, gap: 4 },
  stackedValue: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
