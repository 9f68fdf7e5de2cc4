import { formatTypedAmount } from '../utils/money';
import { TextField } from './TextField';

/** The decimal keypad offers only the region's separator, and an amount needs a full stop. */
function getKeyboardProps() {
  const isSeparatorFullStop = (0.5).toLocaleString().includes('.');
  return isSeparatorFullStop
    ? { inputMode: 'decimal' }
    : { keyboardType: 'numbers-and-punctuation' };
}

/** `value` is the text as shown, such as '1,024.10'; parseAmount turns it into cents. */
export function AmountField({ value, onChangeText, ...props }) {
  return (
    <TextField
      prefix="A$"
      {...getKeyboardProps()}
      autoCorrect={false}
      maxLength={24}
      value={value}
      onChangeText={(text) => onChangeText(formatTypedAmount(text, value ?? ''))}
      {...props}
    />
  );
}
