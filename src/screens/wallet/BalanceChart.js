import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { buildChartLayout, findNearestIndex } from '../../utils/chartLayout';
import { playSelectionHaptic } from '../../utils/haptics';
import { formatMoney, formatRoundMoney } from '../../utils/money';
import { ChartAxis } from './ChartAxis';
import { ChartCursor } from './ChartCursor';
import { ChartPlot } from './ChartPlot';

const CHART_HEIGHT = 104;
const DRAG_ACTIVATION_DISTANCE = 6;
const SCROLL_ACTIVATION_DISTANCE = 12;
const HOLD_DURATION_MS = 200;

function describeChart(balances, thresholdCents) {
  const values = balances.map((balance) => balance.closingCents);
  const alert = thresholdCents > 0 ? ` Alert at ${formatRoundMoney(thresholdCents)}.` : '';
  return (
    `Balance over ${balances.length} days, from ${formatMoney(values[0])} to ${formatMoney(values.at(-1))}. ` +
    `Lowest ${formatMoney(Math.min(...values))}, highest ${formatMoney(Math.max(...values))}.${alert}`
  );
}

/** Starts on a sideways drag or a hold. A vertical drag fails both, and so scrolls the screen. */
function createCursorGesture(points, onSelect) {
  const selectNearestDay = (event) => onSelect(findNearestIndex(points, event.x));
  const createPan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart(selectNearestDay)
      .onUpdate(selectNearestDay)
      .onEnd(() => onSelect(null));

  return Gesture.Race(
    createPan()
      .withTestId('balance-chart-drag')
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE]),
    createPan().activateAfterLongPress(HOLD_DURATION_MS),
  );
}

/** Holds the selected day, so that a drag re-renders the cursor and nothing else. */
function CursorLayer({ balances, points, width }) {
  const [selectedIndex, setSelectedIndex] = useState(null);
  const gesture = useMemo(() => createCursorGesture(points, setSelectedIndex), [points]);

  useEffect(() => {
    if (selectedIndex !== null) {
      playSelectionHaptic();
    }
  }, [selectedIndex]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {balances[selectedIndex] && (
          <ChartCursor
            balance={balances[selectedIndex]}
            point={points[selectedIndex]}
            chartWidth={width}
          />
        )}
      </View>
    </GestureDetector>
  );
}

export function BalanceChart({ balances, thresholdCents }) {
  const [width, setWidth] = useState(0);
  const isEmpty = balances.every((balance) => balance.closingCents === 0);
  const layout = buildChartLayout({
    values: balances.map((balance) => balance.closingCents),
    thresholdCents,
    width,
    height: CHART_HEIGHT,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(balances, thresholdCents)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.plotArea}>
        {isEmpty && (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.emptyMessage}
          >
            Add funds to see your trend
          </AppText>
        )}
        {width > 0 && (
          <>
            <ChartPlot
              key={balances.length}
              layout={layout}
              width={width}
              height={CHART_HEIGHT}
              thresholdCents={thresholdCents}
              isBelowThreshold={balances.at(-1).closingCents < thresholdCents}
            />
            <CursorLayer balances={balances} points={layout.points} width={width} />
          </>
        )}
      </View>
      <ChartAxis balances={balances} points={layout.points} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  plotArea: { height: CHART_HEIGHT },
  emptyMessage: { position: 'absolute', top: 44, left: 0, right: 0 },
});
