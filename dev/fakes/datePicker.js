import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { IconButton } from '../../src/components/IconButton';
import { PressableSurface } from '../../src/components/PressableSurface';
import { usePalette } from '../../src/styles/palette';
import {
  formatCalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../src/utils/calendarDate';

const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const COLUMN_WIDTH = '14.28%';
const ROW_HEIGHT = 44;
const MAX_WEEK_COUNT = 6;

function DayButton({ date, isSelected, disabled, onPress }) {
  const palette = usePalette();
  const unselectedColor = disabled ? 'textSecondary' : 'text';
  return (
    <PressableSurface
      aria-label={formatCalendarDate(date, 'full')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.cell, disabled && styles.disabledCell]}
    >
      <View style={[styles.disc, isSelected && { backgroundColor: palette.button }]}>
        <AppText
          variant={isSelected ? 'value' : 'input'}
          color={isSelected ? 'onButton' : unselectedColor}
        >
          {parseCalendarDate(date).getDate()}
        </AppText>
      </View>
    </PressableSurface>
  );
}

function Calendar({ value, minimumDate, maximumDate, onChange }) {
  const [month, setMonth] = useState(() => startOfMonth(parseCalendarDate(value)));
  const dates = eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(toCalendarDate);

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="value" style={styles.monthName}>
          {formatCalendarDate(dates[0], 'month')}
        </AppText>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          color="primary"
          disabled={dates[0] <= minimumDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          color="primary"
          disabled={dates.at(-1) >= maximumDate}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.dayNames}>
        {DAY_NAMES.map((name) => (
          <AppText key={name} variant="badge" color="textSecondary" style={styles.dayName}>
            {name}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>
        {DAY_NAMES.slice(0, getISODay(month) - 1).map((name) => (
          <View key={name} style={styles.cell} />
        ))}
        {dates.map((date) => (
          <DayButton
            key={date}
            date={date}
            isSelected={date === value}
            disabled={date < minimumDate || date > maximumDate}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
    </View>
  );
}

/** A month grid in place of the native date picker, which a browser and Jest lack. */
export function createFakeDatePicker() {
  return { isDialog: false, Calendar };
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  monthName: { flex: 1, paddingLeft: 8 },
  dayNames: { flexDirection: 'row', paddingVertical: 6 },
  dayName: { width: COLUMN_WIDTH, textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', height: ROW_HEIGHT * MAX_WEEK_COUNT },
  cell: { width: COLUMN_WIDTH, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  disabledCell: { opacity: 0.4 },
  disc: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
});
