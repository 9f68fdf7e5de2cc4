import { formatTypedAmount } from '../utils/money';
import { TextField } from './TextField';

/** `value` is the text as shown, such as '1,024.10'; parseAmount turns it into cents. */
export function AmountField({ value, onChangeText, ...props }) {
  return (
    <TextField
      prefix="A$"
      inputMode="decimal"
      autoCorrect={false}
      maxLength={24}
      value={value}
      onChangeText={(text) => onChangeText(formatTypedAmount(text, value ?? ''))}
      {...props}
    />
  );
}
