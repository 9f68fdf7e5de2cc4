/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { createDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Returns the props that the platform's picker received, and the calendar's `onChange`. */
function openPicker(dates) {
  const { Calendar, isDialog } = createDatePicker();
  const onChange = jest.fn();
  render(<Calendar {...dates} onChange={onChange} />);
  const [nativeProps] = (isDialog ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
  return { nativeProps, onChange };
}

describe.each([
  ['Australia/Perth', -480],
  ['America/Los_Angeles', 480],
])('in %s', (timeZone, januaryOffsetMinutes) => {
  beforeAll(() => globalThis.setTimeZone(timeZone));

  test('opens on the given day', () => {
    const { value } = openPicker({ value: '2027-01-18' }).nativeProps;

    expect([value.getDate(), value.getTimezoneOffset()]).toEqual([18, januaryOffsetMinutes]);
  });

  test('keeps a date that is saved three times', () => {
    let date = '2027-01-18';

    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      const { nativeProps, onChange } = openPicker({ value: date });
      nativeProps.onValueChange({}, nativeProps.value);
      [date] = onChange.mock.lastCall;
    }

    expect(date).toBe('2027-01-18');
  });

  test('returns the tapped day late in the evening', () => {
    const { nativeProps, onChange } = openPicker({ value: '2027-01-18' });

    nativeProps.onValueChange({}, new Date(2027, 0, 20, 23, 30));

    expect(onChange).toHaveBeenCalledWith('2027-01-20');
  });

  test('allows the whole of the last day', () => {
    const { nativeProps } = openPicker({ value: '2027-01-18', maximumDate: '2027-03-13' });

    expect(nativeProps.maximumDate).toEqual(new Date(2027, 2, 13, 23, 59, 59, 999));
  });
});
