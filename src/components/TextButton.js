import { StyleSheet } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

export function TextButton({ label, color = 'primary', disabled, style, ...props }) {
  return (
    <PressableSurface disabled={disabled} style={[styles.button, style]} {...props}>
      <AppText variant="calloutStrong" color={disabled ? 'textSecondary' : color}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layoutTokens.touchTarget,
    minWidth: layoutTokens.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
