import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { TextButton } from './TextButton';

export function SectionHeader({ title, variant = 'title', actionLabel, onAction, style }) {
  const isLabel = variant === 'label';
  return (
    <View style={[styles.header, style]}>
      <AppText
        role="heading"
        variant={isLabel ? 'captionStrong' : 'section'}
        color={isLabel ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
      {actionLabel && (
        <TextButton
          label={actionLabel}
          aria-label={`${actionLabel}: ${title}`}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 6 },
  title: { flex: 1 },
  // The touch target overlaps the gaps around the header instead of enlarging it.
  action: { marginVertical: -11 },
});
