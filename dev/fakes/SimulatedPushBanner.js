import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../src/components/BrandMark';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';

const VISIBLE_DURATION_MS = 8_000;

/** Stands in for the system's notification banner. */
export function SimulatedPushBanner({ pushService }) {
  const [push, setPush] = useState(null);

  useEffect(
    () => pushService.onReceive((newPush) => setPush(newPush.wasTapped ? null : newPush)),
    [pushService],
  );

  useEffect(() => {
    if (!push) {
      return undefined;
    }
    const timer = setTimeout(() => setPush(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  return (
    push && (
      <View style={styles.banner}>
        <ListCard>
          <ListRow
            label={`Simulated push: ${push.title}`}
            overline="Simulated push"
            title={push.title}
            subtitle={push.body}
            leading={<BrandMark size={36} />}
            onPress={() => pushService.tapPush(push)}
          />
        </ListCard>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: 60, left: 12, right: 12 },
});
