import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';

export function AuthHeading({ icon, tone, title, children }) {
  // A small phone needs the height for the keyboard.
  const isCompact = useIsNarrowScreen();
  return (
    <View style={styles.heading}>
      {!isCompact && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={64} />
        </View>
      )}
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText variant="input" color="textSecondary" style={styles.message}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8, marginBottom: 16 },
  icon: { marginTop: 16, marginBottom: 16 },
  message: { lineHeight: 23 },
});
