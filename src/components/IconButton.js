import { StyleSheet, View } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

const MAX_BADGE_COUNT = 99;

export function IconButton({ icon, label, variant, badgeCount, color, style, ...props }) {
  const styles = useThemedStyles(createStyles);

  return (
    <PressableSurface
      aria-label={label}
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}
    >
      {variant === 'filled' ? (
        <View style={styles.disc}>
          <Icon name={icon} size={22} color="onButton" />
        </View>
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="badge" color="onButton" maxFontSizeMultiplier={1.1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </PressableSurface>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      width: layoutTokens.touchTarget,
      height: layoutTokens.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    disabled: { opacity: 0.35 },
    disc: {
      width: 32,
      height: 32,
      borderRadius: layoutTokens.radius.pill,
      backgroundColor: palette.button,
      alignItems: 'center',
      justifyContent: 'center',
    },
    badge: {
      position: 'absolute',
      top: 0,
      right: -2,
      minWidth: 21,
      paddingHorizontal: 4,
      paddingVertical: 0.5,
      borderRadius: layoutTokens.radius.pill,
      borderWidth: 2,
      borderColor: palette.surface,
      backgroundColor: palette.countBadge,
      alignItems: 'center',
    },
  });
