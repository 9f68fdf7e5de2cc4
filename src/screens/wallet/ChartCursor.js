import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { layoutTokens } from '../../styles/layoutTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatMoney } from '../../utils/money';

const TOOLTIP_WIDTH = 208;
const MARKER_SIZE = 14;

/** Marks one day. The tooltip replaces the line of text above the plot, clear of the finger. */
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
      <View style={styles.tooltipStrip}>
        <View style={[styles.tooltip, { left: tooltipLeft }]}>
          <AppText variant="caption" color="onInverse" allowFontScaling={false}>
            {formatCalendarDate(balance.date)}
          </AppText>
          <AppText variant="captionStrong" color="onInverse" isTabular allowFontScaling={false}>
            {formatMoney(balance.closingCents)}
          </AppText>
        </View>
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
    tooltipStrip: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: '100%',
      backgroundColor: palette.surface,
    },
    tooltip: {
      width: TOOLTIP_WIDTH,
      paddingVertical: 4,
      flexDirection: 'row',
      justifyContent: 'center',
      gap: 8,
      borderRadius: layoutTokens.radius.pill,
      backgroundColor: palette.inverse,
    },
  });
