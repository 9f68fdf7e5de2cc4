import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { layoutTokens } from '../styles/layoutTokens';
import { usePalette } from '../styles/palette';
import { bareInputStyle, textStyles } from '../styles/textStyles';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';

function selectHighlightColor({ error, isFlagged, isFocused }) {
  if (error) {
    return 'danger';
  }
  if (isFlagged) {
    return 'warningBorder';
  }
  return isFocused ? 'primary' : null;
}

/** `isFlagged` marks a value that is valid but needs checking. Other props reach the TextInput. */
export function TextField({
  label,
  error,
  hint,
  prefix,
  trailing,
  isFlagged,
  isLarge,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const highlightColor = selectHighlightColor({ error, isFlagged, isFocused });
  const isReadOnly = inputProps.editable === false;
  const textStyle = isLarge ? styles.largeText : textStyles.input;
  const maxFontScale = isLarge ? 1.2 : 2;
  useAnnouncement(error && `${label}. ${error}`);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isReadOnly && styles.readOnlyBox,
          highlightColor && [styles.highlightedBox, { borderColor: palette[highlightColor] }],
        ]}
      >
        {Boolean(prefix) && (
          <AppText
            aria-hidden
            variant="input"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScale}
            style={textStyle}
          >
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          placeholderTextColor={palette.textSecondary}
          maxFontSizeMultiplier={maxFontScale}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
          style={[styles.input, textStyle]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {Boolean(error || hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    // The padding shrinks as the border grows, so that highlighting moves nothing.
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 12,
      paddingVertical: 1,
      borderRadius: layoutTokens.radius.input,
      borderWidth: 1,
      borderColor: palette.inputBorder,
      backgroundColor: palette.surface,
    },
    highlightedBox: { borderWidth: 2, paddingHorizontal: 11, paddingVertical: 0 },
    readOnlyBox: { backgroundColor: palette.muted },
    input: { ...bareInputStyle, color: palette.text },
    largeText: { fontFamily: textStyles.amount.fontFamily, fontSize: 32, letterSpacing: -0.8 },
    trailing: { marginLeft: 4 },
  });
