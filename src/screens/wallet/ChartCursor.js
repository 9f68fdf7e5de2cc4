import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { layoutTokens } from '../../styles/layoutTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatMoney } from '../../utils/money';

const TOOLTIP_WIDTH = 132;
const MARKER_SIZE = 14;

/** Marks one day. The tooltip is above the plot, where the finger does not cover it. */
export function ChartCursor({ balance, point, chartWidth }) {
  const styles = useThemedStyles(createStyles);
  const tooltipLeft = Math.min(
    Math.max(point.x - TOOLTIP_WIDTH / 2, 0),
    chartWidth - TOOLTIP_WIDTH,
  );

  return (
    <>
      <View style={[styles.guide, { left: point.x }]} />
      <View
        style={[styles.marker, { left: point.x - MARKER_SIZE / 2, top: point.y - MARKER_SIZE / 2 }]}
      />
      <View style={[styles.tooltip, { left: tooltipLeft }]}>
        <AppText variant="axis" color="onInverse" maxFontSizeMultiplier={1.2}>
          {formatCalendarDate(balance.date)}
        </AppText>
        <AppText
          variant="calloutStrong"
          color="onInverse"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {formatMoney(balance.closingCents)}
        </AppText>
      </View>
    </>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    guide: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 1,
      backgroundColor: palette.textSecondary,
    },
    marker: {
      position: 'absolute',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderRadius: layoutTokens.radius.pill,
      borderWidth: 3,
      borderColor: palette.primary,
      backgroundColor: palette.surface,
    },
    tooltip: {
      position: 'absolute',
      bottom: '100%',
      width: TOOLTIP_WIDTH,
      padding: 6,
      alignItems: 'center',
      borderRadius: layoutTokens.radius.input,
      backgroundColor: palette.inverse,
    },
  });
