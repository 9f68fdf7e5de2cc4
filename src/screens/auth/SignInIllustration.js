import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { lightPalette as colors } from '../../styles/palette';

const MIN_LEGIBLE_HEIGHT = 72;
const INVOICE_LINE_WIDTHS = [78, 60, 70];
const INSTALMENT_OFFSETS = [0, 42, 84];

function Invoice() {
  return (
    <G transform="translate(44 30) rotate(-6)">
      <Rect width={112} height={140} rx={12} fill={colors.surface} />
      <Rect x={16} y={18} width={42} height={9} rx={4.5} fill={colors.primary} />
      {INVOICE_LINE_WIDTHS.map((width, index) => (
        <Rect
          key={width}
          x={16}
          y={44 + index * 16}
          width={width}
          height={6}
          rx={3}
          fill={colors.border}
        />
      ))}
      <Rect x={10} y={100} width={92} height={26} rx={8} fill={colors.primaryTint} />
      <Rect x={18} y={109} width={44} height={8} rx={4} fill={colors.text} />
      <Path
        d="M-12 12V2q0-14 14-14h10M100-12h10q14 0 14 14v10M124 128v10q0 14-14 14h-10M12 152H2q-14 0-14-14v-10"
        fill="none"
        stroke={colors.onButton}
        strokeOpacity={0.7}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

function InstalmentPlan() {
  return (
    <G transform="translate(136 72) rotate(4)">
      <Rect x={-3} y={2} width={154} height={86} rx={16} fill={colors.backdrop} opacity={0.14} />
      <Rect width={150} height={82} rx={14} fill={colors.surface} />
      <Circle cx={30} cy={29} r={16} fill={colors.successTint} />
      <Path
        d="M23 29.5l5 5 9-10.5"
        fill="none"
        stroke={colors.success}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={56} y={19} width={66} height={8} rx={4} fill={colors.text} />
      <Rect x={56} y={34} width={44} height={6} rx={3} fill={colors.border} />
      {INSTALMENT_OFFSETS.map((offset, index) => (
        <Rect
          key={offset}
          x={14 + offset}
          y={60}
          width={38}
          height={7}
          rx={3.5}
          fill={index === 0 ? colors.primary : colors.border}
        />
      ))}
    </G>
  );
}

/** A scanned invoice that becomes a plan. It sits on the brand blue, so it ignores the colour scheme. */
export function SignInIllustration() {
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.frame}
    >
      {height >= MIN_LEGIBLE_HEIGHT && (
        <Svg width="100%" height="100%" viewBox="0 0 300 190" style={StyleSheet.absoluteFill}>
          <Circle cx={160} cy={95} r={92} fill={colors.buttonPressed} />
          <Invoice />
          <InstalmentPlan />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The drawing scales to whatever height the rest of the screen leaves.
  frame: { flexGrow: 1, marginBottom: 4 },
});
