import { View } from 'react-native';

import { usePalette } from '../styles/palette';

export function Divider({ style }) {
  const palette = usePalette();
  return <View style={[{ height: 1, backgroundColor: palette.divider }, style]} />;
}
