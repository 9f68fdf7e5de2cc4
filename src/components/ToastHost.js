import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../stores/toastStore';
import { layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBLE_DURATION_MS = 3500;
// Clears the tab bar and a footer with one button.
const BOTTOM_CLEARANCE = 92;
const TONE_ICONS = { success: 'checkmark-circle', danger: 'alert-circle', warning: 'alert-circle' };

export function ToastHost() {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.overlay, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}>
      <Animated.View role="status" entering={FadeIn.duration(160)} style={styles.toast}>
        <Icon name={TONE_ICONS[toast.tone] ?? 'information-circle'} color="onInverse" />
        <AppText variant="calloutStrong" color="onInverse" style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      left: layoutTokens.gutter,
      right: layoutTokens.gutter,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 16,
      paddingVertical: 12,
      borderRadius: layoutTokens.radius.sheet,
      backgroundColor: palette.inverse,
      boxShadow: palette.raisedShadow,
    },
    message: { flexShrink: 1 },
  });
