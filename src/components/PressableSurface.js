import { Pressable, StyleSheet } from 'react-native';

/** A button that dims while pressed, unless `pressedStyle` gives other feedback. */
export function PressableSurface({ style, pressedStyle = styles.pressed, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={Boolean(disabled)}
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
