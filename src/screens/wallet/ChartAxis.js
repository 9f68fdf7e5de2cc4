import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatCalendarDate } from '../../utils/calendarDate';

const DAYS_IN_WEEK = 7;
const LABEL_WIDTH = 60;
// In a narrower week chart, "Today" would touch the label before it.
const MIN_WIDTH_FOR_TODAY = 280;

/** Labels every day of a week, or the first, middle and last day of a longer range. */
export function ChartAxis({ balances, points, width }) {
  const lastIndex = balances.length - 1;
  const isWeek = balances.length <= DAYS_IN_WEEK;
  const indexes = isWeek ? [...balances.keys()] : [0, Math.ceil(lastIndex / 2), lastIndex];

  function getLabel(index) {
    if (index === lastIndex && (!isWeek || width >= MIN_WIDTH_FOR_TODAY)) {
      return 'Today';
    }
    return formatCalendarDate(balances[index].date, isWeek ? 'shortDayName' : 'short');
  }

  function getPosition(index) {
    if (index === 0) {
      return styles.first;
    }
    return index === lastIndex ? styles.last : { left: points[index].x - LABEL_WIDTH / 2 };
  }

  return (
    <View style={styles.axis}>
      {width > 0 &&
        indexes.map((index) => (
          <AppText
            key={index}
            variant="axis"
            color="textSecondary"
            align="center"
            allowFontScaling={false}
            style={[styles.label, getPosition(index)]}
          >
            {getLabel(index)}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 16, marginTop: 4 },
  label: { position: 'absolute', width: LABEL_WIDTH },
  first: { left: 0, textAlign: 'left' },
  last: { right: 0, textAlign: 'right' },
});
