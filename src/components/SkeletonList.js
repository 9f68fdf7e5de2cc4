import { StyleSheet, View } from 'react-native';

import { ListCard } from './ListCard';
import { Skeleton } from './Skeleton';

export function SkeletonList({ rowCount = 4 }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={12} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '80%' : '64%'} />
            <Skeleton width="48%" height={10} />
          </View>
          <Skeleton width={64} />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  lines: { flex: 1, gap: 8 },
});
