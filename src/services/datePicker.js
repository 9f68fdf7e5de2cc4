import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { usePalette } from '../styles/palette';
import { parseCalendarDate, toCalendarDate } from '../utils/calendarDate';

const MONDAY = 1;

// The native pickers work in the phone's time zone, so both conversions use that zone and never UTC.
function convertToNativeDates({ value, minimumDate, maximumDate }) {
  return {
    value: parseCalendarDate(value),
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseCalendarDate(maximumDate)) : undefined,
  };
}

function InlineCalendar({ onChange, ...dates }) {
  const palette = usePalette();
  return (
    <DateTimePicker
      {...convertToNativeDates(dates)}
      mode="date"
      display="inline"
      accentColor={palette.primary}
      themeVariant={palette.isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      style={styles.calendar}
    />
  );
}

// The library's Android component reopens its dialog whenever a callback's identity changes.
function DialogCalendar({ onChange, onDismiss, ...dates }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...convertToNativeDates(dates),
      mode: 'date',
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => onChange(toCalendarDate(date)),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

/**
 * `Calendar` takes `value`, `minimumDate` and `maximumDate` as calendar dates, and `onChange`.
 * When `isDialog`, it presents itself while mounted and also takes `onDismiss`.
 */
export function createDatePicker() {
  const isDialog = Platform.OS === 'android';
  return { isDialog, Calendar: isDialog ? DialogCalendar : InlineCalendar };
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
