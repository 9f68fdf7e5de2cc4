import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { playSelectionHaptic } from '../utils/haptics';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

const SLIDE_DURATION_MS = 180;
const COMPACT_SEGMENT_WIDTH = 70;
const COMPACT_MAX_FONT_SCALE = 1.2;

export function SegmentedControl({ label, options, value, onChange, isCompact, style }) {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const compactWidth =
    options.length * COMPACT_SEGMENT_WIDTH * Math.min(fontScale, COMPACT_MAX_FONT_SCALE);
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * segmentPercent}%`, { duration: SLIDE_DURATION_MS }),
  }));

  function handleSelect(option) {
    if (option.value !== value) {
      playSelectionHaptic();
      onChange(option.value);
    }
  }

  return (
    <View style={[isCompact && { width: compactWidth }, style]}>
      <View style={[styles.track, isCompact && styles.compactTrack]}>
        <View style={styles.rail}>
          <Animated.View style={[styles.thumb, { width: `${segmentPercent}%` }, slideStyle]} />
        </View>
      </View>
      <View role="tablist" aria-label={label} style={styles.segments}>
        {options.map((option) => (
          <PressableSurface
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => handleSelect(option)}
            style={styles.segment}
          >
            <AppText
              variant={isCompact ? 'captionStrong' : 'calloutStrong'}
              color={option.value === value ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : 1.4}
            >
              {option.label}
            </AppText>
          </PressableSurface>
        ))}
      </View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    track: {
      position: 'absolute',
      top: 2,
      bottom: 2,
      left: 0,
      right: 0,
      padding: 3,
      borderRadius: layoutTokens.radius.button,
      backgroundColor: palette.track,
    },
    compactTrack: { top: 5, bottom: 5 },
    rail: { flex: 1 },
    thumb: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: 9,
      backgroundColor: palette.raised,
      boxShadow: palette.raisedShadow,
    },
    segments: { flexDirection: 'row', paddingHorizontal: 3 },
    segment: {
      flex: 1,
      minHeight: layoutTokens.touchTarget,
      paddingVertical: 8,
      justifyContent: 'center',
    },
  });
