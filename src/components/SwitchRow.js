import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { playSelectionHaptic } from '../utils/haptics';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn, isDisabled }) {
  const styles = useThemedStyles(createStyles);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.onTrack, isDisabled && styles.disabledTrack]}>
      <Animated.View style={[styles.thumb, slideStyle]} />
    </View>
  );
}

/** The whole row is the switch: one large target, and one stop for a screen reader. */
export function SwitchRow({ title, subtitle, leading, value, onValueChange, disabled }) {
  function handleToggle() {
    playSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      accessibilityHint={subtitle}
      label={title}
      title={title}
      subtitle={subtitle}
      leading={leading}
      disabled={disabled}
      onPress={handleToggle}
      trailing={<SwitchIndicator isOn={value} isDisabled={disabled} />}
    />
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 2,
      borderRadius: layoutTokens.radius.pill,
      backgroundColor: palette.inputBorder,
    },
    onTrack: { backgroundColor: palette.button },
    disabledTrack: { opacity: 0.45 },
    thumb: {
      width: 26,
      height: 26,
      borderRadius: layoutTokens.radius.pill,
      backgroundColor: palette.onButton,
      boxShadow: palette.raisedShadow,
    },
  });
