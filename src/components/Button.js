import { ActivityIndicator, StyleSheet } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { usePalette } from '../styles/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

const VARIANT_COLORS = {
  primary: { fill: 'button', pressedFill: 'buttonPressed', content: 'onButton' },
  secondary: { fill: 'primaryTint', content: 'primary' },
  onBrand: { fill: 'onButton', content: 'button' },
  plain: { content: 'primary' },
  danger: { fill: 'dangerTint', content: 'danger' },
  dangerPlain: { content: 'danger' },
};

function getButtonColors(variant, isDisabled) {
  const colors = VARIANT_COLORS[variant];
  return isDisabled ? { fill: colors.fill && 'muted', content: 'textSecondary' } : colors;
}

export function Button({ label, variant = 'primary', icon, disabled, isLoading, style, ...props }) {
  const palette = usePalette();
  const { fill, pressedFill, content } = getButtonColors(variant, disabled && !isLoading);

  return (
    <PressableSurface
      aria-label={label}
      aria-busy={Boolean(isLoading)}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor: palette[fill] }, style]}
      pressedStyle={pressedFill && { backgroundColor: palette[pressedFill] }}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isLoading && <Icon name={icon} color={content} />}
      <AppText variant="button" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layoutTokens.buttonHeight,
    borderRadius: layoutTokens.radius.button,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
