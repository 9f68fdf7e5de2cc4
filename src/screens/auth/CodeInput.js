import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { layoutTokens } from '../../styles/layoutTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { CODE_LENGTH, extractSignInCode } from '../../utils/signInInput';

/** One input drawn as six boxes, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ value, onChangeCode, hasError, autoFocus }) {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === activeIndex && styles.active, hasError && styles.invalid]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      {/* There is no maxLength: it would cut a pasted sentence before the code is taken from it. */}
      <TextInput
        aria-label="6-digit code"
        value={value}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={autoFocus}
        caretHidden
        onChangeText={(text) => onChangeCode(extractSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', gap: 8 },
    box: {
      flex: 1,
      height: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: layoutTokens.radius.button,
      borderWidth: 1,
      borderColor: palette.inputBorder,
      backgroundColor: palette.screen,
    },
    active: { borderWidth: 2, borderColor: palette.primary },
    invalid: { borderColor: palette.danger },
    // iOS sends no touches to a view whose opacity is 0.01 or less, which would disable pasting.
    input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
  });
