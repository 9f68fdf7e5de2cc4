import { StyleSheet, View } from 'react-native';

import { getCardStyle, layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';

export function Card({ style, ...props }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...props} />;
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: { ...getCardStyle(palette), padding: layoutTokens.cardPadding },
  });
