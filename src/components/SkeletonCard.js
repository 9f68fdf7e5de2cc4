import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

export function SkeletonCard({ height = 140 }) {
  return (
    <Card style={[styles.card, { height }]}>
      <Skeleton width="36%" />
      <Skeleton width="62%" height={28} />
      <Skeleton height="auto" radius={10} style={styles.remainder} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, overflow: 'hidden' },
  remainder: { flex: 1 },
});
