import Svg, { Rect } from 'react-native-svg';

import { usePalette } from '../styles/palette';

const LINE_WIDTHS = [28, 20, 28, 14];

export function DocumentThumbnail() {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={42} height={52}>
      <Rect
        x={0.5}
        y={0.5}
        width={41}
        height={51}
        rx={6}
        fill={palette.surface}
        stroke={palette.inputBorder}
      />
      <Rect x={7} y={8} width={15} height={4} rx={2} fill={palette.primary} />
      {LINE_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={7}
          y={18 + index * 7}
          width={width}
          height={3}
          rx={1.5}
          fill={palette.inputBorder}
        />
      ))}
    </Svg>
  );
}
