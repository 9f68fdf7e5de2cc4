import { useState } from 'react';

import { formatCalendarDate } from '../utils/calendarDate';
import { AppText } from './AppText';
import { DatePicker } from './DatePicker';
import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

/** A card that shows the calendar date `value`, and opens the date picker when pressed. */
export function DateRow({ label, value, note, disabled, ...pickerProps }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const dateText = formatCalendarDate(value, 'full');

  return (
    <>
      <ListCard>
        <ListRow
          label={`${label}, ${dateText}. Change`}
          accessibilityHint={note}
          overline={label}
          title={dateText}
          subtitle={note}
          leading={<Icon name="calendar-outline" size={24} color="primary" />}
          trailing={
            <AppText variant="calloutStrong" color={disabled ? 'textSecondary' : 'primary'}>
              Change
            </AppText>
          }
          disabled={disabled}
          onPress={() => setIsPickerVisible(true)}
        />
      </ListCard>
      <DatePicker
        {...pickerProps}
        isVisible={isPickerVisible}
        title={label}
        value={value}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
