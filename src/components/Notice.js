import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { layoutTokens } from '../styles/layoutTokens';
import { getToneColors, usePalette } from '../styles/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

const TONE_ICONS = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

export function Notice({
  tone = 'primary',
  title,
  message,
  icon,
  actionLabel,
  onAction,
  children,
  style,
}) {
  const { background } = getToneColors(usePalette(), tone);
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(tone === 'danger' && [title, message].filter(Boolean).join(' '));

  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <View style={styles.body}>
        <AppText variant="callout" color={tone} role={isAlert ? 'alert' : undefined}>
          {title && (
            <AppText variant="calloutStrong" color={tone}>
              {title}
            </AppText>
          )}
          {title && message ? ' ' : null}
          {message}
        </AppText>
        {children}
        {actionLabel && (
          <PressableSurface onPress={onAction} style={styles.action}>
            <AppText variant="calloutStrong" color={tone} style={styles.actionLabel}>
              {actionLabel}
            </AppText>
          </PressableSurface>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: layoutTokens.radius.button,
  },
  body: { flex: 1 },
  action: {
    minHeight: layoutTokens.touchTarget,
    justifyContent: 'center',
    marginTop: -8,
    marginBottom: -12,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
