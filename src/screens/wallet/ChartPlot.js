import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { usePalette } from '../../styles/palette';
import { positionThresholdLabel } from '../../utils/chartLayout';
import { formatRoundMoney } from '../../utils/money';

const LABEL_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 6.5;

/** Sits beside the threshold line. With no line, it sits in the corner and points to the threshold. */
function ThresholdLabel({ layout, thresholdCents, isBelowThreshold }) {
  const text = `Alert at ${formatRoundMoney(thresholdCents)}`;
  const hasLine = layout.thresholdY !== null;
  const color = hasLine || isBelowThreshold ? 'warning' : 'textSecondary';
  const position = hasLine
    ? positionThresholdLabel(layout, {
        width: text.length * LABEL_CHARACTER_WIDTH,
        height: LABEL_HEIGHT,
      })
    : styles.corner;

  return (
    <View style={[styles.label, position]}>
      <AppText variant="axis" color={color} allowFontScaling={false}>
        {text}
      </AppText>
      {!hasLine && (
        <Icon name={isBelowThreshold ? 'arrow-up' : 'arrow-down'} size={12} color={color} />
      )}
    </View>
  );
}

export function ChartPlot({ layout, width, height, thresholdCents, isBelowThreshold }) {
  const palette = usePalette();
  const { points, linePath, areaPath, thresholdY } = layout;
  const lastPoint = points.at(-1);

  return (
    <Animated.View entering={FadeIn.duration(220)}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="balanceFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.button} stopOpacity={palette.isDark ? 0.4 : 0.24} />
            <Stop offset="1" stopColor={palette.button} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={areaPath} fill="url(#balanceFill)" />
        {thresholdY !== null && (
          <Line
            x1={points[0].x}
            x2={lastPoint.x}
            y1={thresholdY}
            y2={thresholdY}
            stroke={palette.warningBorder}
            strokeDasharray="3 4"
          />
        )}
        <Path
          d={linePath}
          fill="none"
          stroke={palette.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={lastPoint.x}
          cy={lastPoint.y}
          r={5}
          fill={palette.primary}
          stroke={palette.surface}
          strokeWidth={2}
        />
      </Svg>
      {thresholdCents > 0 && (
        <ThresholdLabel
          layout={layout}
          thresholdCents={thresholdCents}
          isBelowThreshold={isBelowThreshold}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: 2 },
  corner: { right: 0, bottom: 2 },
});
