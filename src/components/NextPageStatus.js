import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '../styles/palette';
import { Button } from './Button';

/** The footer of a paged list. Its button serves when the automatic request failed or was skipped. */
export function NextPageStatus({ query }) {
  const palette = usePalette();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={palette.primary} style={styles.status} />
    );
  }
  if (!query.hasNextPage || query.isPaused) {
    return null;
  }
  return (
    <Button
      label={query.isFetchNextPageError ? "Couldn't load more. Try again" : 'Show more'}
      variant="plain"
      onPress={query.loadMore}
      style={styles.status}
    />
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 52, marginTop: 8 },
});
