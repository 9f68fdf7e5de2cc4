import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '../styles/palette';

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} style={style} />;
}
