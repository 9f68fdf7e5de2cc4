import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

export function EmptyState({ icon, tone = 'primary', title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingTop: 24,
    paddingBottom: 48,
  },
  title: { marginTop: 20 },
  message: { marginTop: 6, maxWidth: 320 },
  action: { marginTop: 20, minWidth: 180 },
});
