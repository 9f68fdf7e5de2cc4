import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { playSuccessHaptic } from '../utils/haptics';
import { IconTile } from './IconTile';

export function SuccessTick({ size = 72 }) {
  const scale = useSharedValue(0.5);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    playSuccessHaptic();
    scale.set(withSpring(1, { duration: 350, dampingRatio: 0.6 }));
  }, [scale]);

  return (
    <Animated.View style={[{ alignSelf: 'center' }, scaleStyle]}>
      <IconTile icon="checkmark-circle" tone="success" size={size} iconSize={size * 0.75} isRound />
    </Animated.View>
  );
}
