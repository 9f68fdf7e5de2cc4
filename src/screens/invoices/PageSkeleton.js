import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { layoutTokens } from '../../styles/layoutTokens';

const LINE_WIDTHS = ['100%', '92%', '100%', '68%'];

export function PageSkeleton() {
  return (
    <Card style={styles.page}>
      <View style={styles.paragraph}>
        <Skeleton width="48%" height={20} />
        <Skeleton width="30%" height={10} />
      </View>
      <View style={styles.paragraph}>
        {LINE_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={10} />
        ))}
      </View>
      <Skeleton width="32%" style={styles.total} />
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { height: 440, margin: layoutTokens.gutter, padding: 24, gap: 40, borderRadius: 4 },
  paragraph: { gap: layoutTokens.gap },
  total: { alignSelf: 'flex-end' },
});
