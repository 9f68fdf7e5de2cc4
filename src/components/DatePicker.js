import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

function CalendarForm({ Calendar, value, onSubmit, ...range }) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <>
      <Calendar {...range} value={selectedDate} onChange={setSelectedDate} />
      <Button label="Done" onPress={() => onSubmit(selectedDate)} />
    </>
  );
}

/** Picks a calendar date. A choice calls `onChange` and then `onClose`. */
export function DatePicker({ isVisible, title, onChange, onClose, ...dates }) {
  const { Calendar, isDialog } = useServices().datePicker;

  function handleSubmit(date) {
    onChange(date);
    onClose();
  }

  if (isDialog) {
    return isVisible && <Calendar {...dates} onChange={handleSubmit} onDismiss={onClose} />;
  }
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <CalendarForm {...dates} Calendar={Calendar} onSubmit={handleSubmit} />
    </Sheet>
  );
}
