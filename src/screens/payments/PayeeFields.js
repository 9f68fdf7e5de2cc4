import { useController } from 'react-hook-form';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { TextField } from '../../components/TextField';
import { formatBsb } from '../../utils/identifiers';

export function PayeeFields({ control, editable }) {
  return (
    <AdaptiveRow minItemWidth={120}>
      <DigitsField
        control={control}
        name="bsb"
        label="BSB"
        format={formatBsb}
        editable={editable}
      />
      <DigitsField
        control={control}
        name="accountNumber"
        label="Account number"
        editable={editable}
      />
    </AdaptiveRow>
  );
}

function DigitsField({ control, name, format, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      autoComplete="off"
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) => field.onChange(format ? format(text) : text)}
    />
  );
}
