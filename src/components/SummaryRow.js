import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export function SummaryRow({ label, value, valueColor }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={valueColor} style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 12,
  },
  text: { flexShrink: 1 },
});
