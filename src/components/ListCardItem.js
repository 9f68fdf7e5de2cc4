import { StyleSheet, View } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { Divider } from './Divider';

/** One row of a ListCard, for a virtualised list that renders each row separately. */
export function ListCardItem({ isFirst, isLast, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    item: {
      backgroundColor: palette.surface,
      borderColor: palette.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      paddingHorizontal: layoutTokens.cardPadding,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: layoutTokens.radius.card,
      borderTopRightRadius: layoutTokens.radius.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: layoutTokens.radius.card,
      borderBottomRightRadius: layoutTokens.radius.card,
    },
  });
