import { View } from 'react-native';

import { usePalette } from '../styles/palette';

export function Skeleton({ width = '100%', height = 14, radius = 7, style }) {
  const palette = usePalette();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: palette.track }, style]}
    />
  );
}
